import {
  isSetAside,
  sumOfTotals,
  ticketsMissingSpend,
  type Bill,
  type Order,
  type QueueTicket,
  type Sitting,
  type Table,
} from '@roq/domain';
import { useOpenBills, useOpenOrders, useSittings, useTables, useTickets } from './lists';
import { useStore } from './store';

/** An open sitting, with its open orders and bills. */
export interface SeatedParty {
  sitting: Sitting;
  orders: Order[];
  bills: Bill[];
  owedCents: number;
}

export interface FloorTable {
  table: Table;
  party: SeatedParty | null;
}

interface Floor {
  data: FloorTable[] | undefined;
  /** The parties that gave up their table, and still owe. */
  setAside: SeatedParty[];
  error: Error | null;
  refetch: () => unknown;
}

function partiesOf(sittings: Sitting[], orders: Order[], bills: Bill[]): SeatedParty[] {
  const parties = new Map<string | null, Omit<SeatedParty, 'owedCents'>>(
    sittings.map((sitting) => [sitting.id, { sitting, orders: [], bills: [] }]),
  );
  for (const order of orders) parties.get(order.sittingId)?.orders.push(order);
  for (const bill of bills) parties.get(bill.sittingId)?.bills.push(bill);
  return [...parties.values()].map((party) => ({ ...party, owedCents: sumOfTotals(party.bills) }));
}

function seat(tables: Table[], parties: SeatedParty[]): FloorTable[] {
  const partyAt = new Map(
    parties.flatMap((party) => party.sitting.tableIds.map((id) => [id, party] as const)),
  );
  return tables.map((table) => ({ table, party: partyAt.get(table.id) ?? null }));
}

/** Every table with its party. It waits for all its lists, so that no table is wrongly free. */
export function useFloor(): Floor {
  const tables = useTables();
  const sittings = useSittings();
  const orders = useOpenOrders();
  const bills = useOpenBills();
  const parties =
    sittings.data && orders.data && bills.data && partiesOf(sittings.data, orders.data, bills.data);
  return {
    data: parties && tables.data && seat(tables.data, parties),
    setAside: parties?.filter(({ sitting }) => isSetAside(sitting)) ?? [],
    error: tables.error ?? sittings.error ?? orders.error ?? bills.error,
    refetch: () => Promise.all([tables, sittings, orders, bills].map(({ refetch }) => refetch())),
  };
}

/** The served parties whose spend needs the keypad. Those who order at a table get it from the bill. */
export function useTicketsMissingSpend(): QueueTicket[] {
  const missing = useTickets(ticketsMissingSpend).data ?? [];
  const { dineIn } = useStore().services;
  const ordering = useSittings((all) =>
    all.filter(({ rounds }) => dineIn || rounds > 0).map(({ id }) => id),
  ).data;
  return missing.filter(({ sittingId }) => !sittingId || ordering?.includes(sittingId) === false);
}
