import { readAllPages } from '@roq/client';
import { MINUTE, type Order, type QueueTicket, type Records, type RecordType } from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConnection } from '@/state/connection';
import { api } from '@/sync/client';
import { addEarlyOrders, useEarlyOrders } from '@/sync/earlyOrders';
import { useFailedLists } from '@/sync/failedLists';
import { listSources } from '@/sync/listSources';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { changeLogOf } from '@/sync/records';

export const POLL_EVERY = 10_000;

/** A list as it is now, for an event's handler: it renders nothing when the list changes. */
export function shownList<Type extends RecordType>(type: Type): Records[Type][] | undefined {
  return queryClient.getQueryData(keys.list(type));
}

async function readList<Type extends RecordType>(
  type: Type,
  signal: AbortSignal,
): Promise<Records[Type][]> {
  const log = changeLogOf(type);
  const mark = log.mark();
  const { readPage } = listSources[type];
  const { items } = await readAllPages(async (cursor) => {
    const page = await readPage({ query: { cursor }, signal });
    if (type === 'order' && page.nextCursor) {
      addEarlyOrders(changeLogOf('order'), page.items as Order[]);
    }
    return page;
  });
  return log.reconcile(items, mark, shownList(type));
}

/**
 * Every page of a list, kept current by events. With `select`, the component renders only when
 * that part changes.
 */
export function useLiveList<Type extends RecordType, Selected = Records[Type][]>(
  type: Type,
  select?: (records: Records[Type][]) => Selected,
): UseQueryResult<NoInfer<Selected>> {
  const socketLive = useConnection((connection) => connection.socketLive);
  const failed = useFailedLists((types) => types.includes(type));
  return useQuery({
    queryKey: keys.list(type),
    queryFn: ({ signal }) => readList(type, signal),
    select,
    // Each screen that comes into view refetches what is stale, and a menu can be long.
    ...(socketLive && !listSources[type].polled && { staleTime: MINUTE }),
    refetchInterval: (listSources[type].polled || !socketLive || failed) && POLL_EVERY,
    // The alarm comes from the orders, and must ring in a hidden browser tab too.
    refetchIntervalInBackground: type === 'order',
    // Rows that mount as a list scrolls must not each ask again for what the socket keeps fresh.
    refetchOnMount: ({ state }) => state.isInvalidated || !socketLive,
  });
}

type ListHook<Type extends RecordType> = <Selected = Records[Type][]>(
  select?: (records: Records[Type][]) => Selected,
) => UseQueryResult<NoInfer<Selected>>;

export const useOpenOrders: ListHook<'order'> = (select) => useLiveList('order', select);
export const useOpenBills: ListHook<'bill'> = (select) => useLiveList('bill', select);
export const useSittings: ListHook<'sitting'> = (select) => useLiveList('sitting', select);
export const useTickets: ListHook<'ticket'> = (select) => useLiveList('ticket', select);
export const useTables: ListHook<'table'> = (select) => useLiveList('table', select);
export const useMenuItems: ListHook<'menuItem'> = (select) => useLiveList('menuItem', select);
export const useCategories: ListHook<'category'> = (select) => useLiveList('category', select);
export const useOptionGroups: ListHook<'optionGroup'> = (select) =>
  useLiveList('optionGroup', select);
export const usePendingReservations: ListHook<'reservation'> = (select) =>
  useLiveList('reservation', select);

/** For the alarm: it has what has come so far, while the list is loading or failing. */
export function useOrdersSoFar<Selected>(select: (orders: Order[]) => Selected): Selected {
  const early = useEarlyOrders();
  return useOpenOrders(select).data ?? select(early);
}

/** One record, also after it has left its list. It starts from the list's copy, if there is one. */
function useLiveRecord<Type extends RecordType>(
  type: Type,
  id: string,
  read: (request: { params: { id: string }; signal: AbortSignal }) => Promise<Records[Type]>,
): UseQueryResult<Records[Type]> {
  return useQuery<Records[Type]>({
    queryKey: keys.record(type, id),
    queryFn: async ({ signal }) => changeLogOf(type).newest(await read({ params: { id }, signal })),
    initialData: () => shownList(type)?.find((record) => record.id === id),
    refetchInterval: POLL_EVERY,
    gcTime: POLL_EVERY,
  });
}

export function useOrder(id: string): UseQueryResult<Order> {
  return useLiveRecord('order', id, api.orders.get);
}

export function useTicket(id: string): UseQueryResult<QueueTicket> {
  return useLiveRecord('ticket', id, api.tickets.get);
}
