import {
  billOf,
  MINUTE,
  type ResponseOf,
  type Routes,
  type Table,
  type TableBill,
} from '@roq/domain';
import { toast } from '@/lib/toast';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { putRecords } from '@/sync/records';
import { useOpenOrders, useTables } from './lists';
import { useFromNow } from './time';
import { useAction, type Action } from './useAction';

export interface FloorTable extends TableBill {
  table: Table;
}

interface Floor {
  data: FloorTable[] | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Every table with its bill. It waits for the orders too, so that no table is wrongly free. */
export function useFloor(): Floor {
  const tables = useTables();
  const { data: orders, error, refetch } = useOpenOrders();
  const minute = useFromNow((now) => Math.ceil(now / MINUTE) * MINUTE);
  return {
    data: orders && tables.data?.map((table) => ({ table, ...billOf(table, orders, minute) })),
    error: tables.error ?? error,
    refetch: () => Promise.all([tables.refetch(), refetch()]),
  };
}

export type Checkout = ResponseOf<Routes['tables']['checkout']>;

export type PartyBill = Pick<Checkout, 'ticket' | 'ticketBillCents'>;

/** What a table's checkout says of its queue party, for a round that was checked out by itself. */
export async function fetchPartyBill(ticketId: string): Promise<PartyBill> {
  const params = { id: ticketId };
  const [ticket, bill] = await Promise.all([
    api.tickets.get({ params }),
    api.tickets.bill({ params }),
  ]);
  putRecords('ticket', [ticket]);
  return { ticket, ticketBillCents: bill.totalCents };
}

/** Names the rounds and the total that were on screen, so that nothing unseen is checked out. */
export function useCheckOutTable(): Action<FloorTable, Checkout> {
  return useAction({
    send: ({ table, rounds, totalCents }: FloorTable) =>
      api.tables.checkout({
        params: { id: table.id },
        body: { orderIds: rounds.map(({ id }) => id), expectedTotalCents: totalCents },
      }),
    onSuccess: ({ table, orders, ticket }) => {
      putRecords('order', orders);
      putRecords('table', [table]);
      if (ticket) putRecords('ticket', [ticket]);
    },
    onError: ({ code, details }) => {
      void queryClient.invalidateQueries({ queryKey: keys.list('order') });
      // With no rounds left there is no bill to show the refusal on, and it would pass for a success.
      if (Array.isArray(details?.orders) && details.orders.length === 0) {
        toast.error('Already updated', { detail: 'Another device has closed or moved this bill.' });
      }
      return code !== 'unreachable';
    },
  });
}

export function useMoveParty(id: string): Action<string, ResponseOf<Routes['tables']['move']>> {
  return useAction({
    send: (toTableId: string) => api.tables.move({ params: { id }, body: { toTableId } }),
    onSuccess: ({ from, to, orders }) => {
      putRecords('order', orders);
      putRecords('table', [from, to]);
    },
  });
}

export function useFreeTable(id: string): Action<void, Table> {
  return useAction({ send: () => api.tables.free({ params: { id } }), saves: 'table' });
}

export function useRotateTableCode(id: string): Action<void, Table> {
  return useAction({ send: () => api.tables.rotateCode({ params: { id } }), saves: 'table' });
}
