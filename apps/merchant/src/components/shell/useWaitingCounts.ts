import type { Order } from '@roq/domain';
import { useTicketsMissingSpend } from '@/api/floor';
import { useOpenOrders, usePendingReservations } from '@/api/lists';
import { isNew } from '@/components/orders/board';
import type { Destination } from './destinations';

type WaitingCounts = Partial<Record<Destination['href'], { count: number; meaning: string }>>;

const countNew = (orders: Order[]): number => orders.filter(isNew).length;
const countAll = (records: unknown[]): number => records.length;

/** The badge on each tab. */
export function useWaitingCounts(): WaitingCounts {
  const orders = useOpenOrders(countNew).data ?? 0;
  const parties = useTicketsMissingSpend().length;
  const requests = usePendingReservations(countAll).data ?? 0;
  return {
    '/orders': { count: orders, meaning: 'new' },
    '/queue': { count: parties, meaning: 'with no spend' },
    '/reservations': { count: requests, meaning: 'to answer' },
  };
}
