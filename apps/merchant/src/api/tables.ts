import {
  billOf,
  MINUTE,
  type ResponseOf,
  type Routes,
  type Table,
  type TableBill,
} from '@roq/domain';
import { api } from './client';
import { useOpenOrders, useTables } from './lists';
import { queryClient } from './queryClient';
import { keys } from './queryKeys';
import { putRecords } from './records';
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

type Checkout = ResponseOf<Routes['tables']['checkout']>;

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
    onError: ({ code }) => {
      void queryClient.invalidateQueries({ queryKey: keys.list('order') });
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
