import { useTicketsMissingSpend } from '@/api/floor';
import { useOpenBills, useOpenOrders, useSittings, useTickets } from '@/api/lists';
import { looseEnds, type LooseEnd } from './looseEnds';

/** Undefined until every list has come, so that a day is never wrongly called settled. */
export function useLooseEnds(lastDay: string): LooseEnd[] | undefined {
  const bills = useOpenBills().data;
  const orders = useOpenOrders().data;
  const sittings = useSittings().data;
  const tickets = useTickets().data;
  const missingSpend = useTicketsMissingSpend();
  if (!bills || !orders || !sittings || !tickets) return undefined;
  return looseEnds({ bills, orders, sittings, tickets, missingSpend }, lastDay);
}
