import { hasCode } from '@roq/client';
import { isCooking, MINUTE, type Order } from '@roq/domain';
import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';
import { serverNow } from '@/state/clock';
import { forgetDepartures, noteDepartures, useDepartures } from '@/state/departures';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { changeLogOf } from '@/sync/records';
import { shownList } from './lists';

/**
 * Calls back now, and at each change of the open orders. It does not wait for a render or a timer,
 * which a phone suspends in the background.
 */
export function watchOpenOrders(handler: (orders: Order[], before: Order[]) => void): () => void {
  let before: Order[] = [];
  function look(): void {
    const orders = shownList('order');
    if (!orders || orders === before) return;
    const earlier = before;
    before = orders;
    handler(orders, earlier);
  }
  look();
  return queryClient.getQueryCache().subscribe(({ type }) => type === 'updated' && look());
}

function noteWhatLeftTheKitchen(orders: Order[], before: Order[]): void {
  const open = new Set(orders.map(({ id }) => id));
  const left = before.filter((order) => isCooking(order) && !open.has(order.id));
  // A flood of junk that has been heard of must not cost a request for each order.
  const real = left.filter((order) => !changeLogOf('order').newest(order).junk);
  noteDepartures(real.map(({ id }) => id));
}

/** Past this, nobody is still cooking it. */
const WORTH_TELLING = 60 * MINUTE;

/** The order if the kitchen must be told to stop. Otherwise it is forgotten. */
async function readCancellation(id: string): Promise<Order | null> {
  const order = await api.orders.get({ params: { id } }).catch((error: unknown) => {
    if (hasCode(error, 'not_found')) return null;
    throw error;
  });
  const age = serverNow() - Date.parse(order?.archivedAt ?? '');
  if (order?.state === 'cancelled' && !order.junk && age < WORTH_TELLING) return order;
  forgetDepartures([id]);
  return null;
}

/**
 * The orders that were cancelled elsewhere, until someone here has seen them. They are found by
 * their absence from the list, so one that was cancelled while this device was offline counts too.
 */
export function useCancellations(): Order[] {
  useEffect(() => watchOpenOrders(noteWhatLeftTheKitchen), []);
  const ids = useDepartures((departures) => departures.ids);
  return useQueries({
    queries: ids.map((id) => ({
      queryKey: keys.cancellation(id),
      queryFn: () => readCancellation(id),
      refetchInterval: MINUTE,
      refetchIntervalInBackground: true,
      gcTime: 0,
    })),
    combine: ordersOf,
  });
}

function ordersOf(results: { data?: Order | null }[]): Order[] {
  return results.flatMap(({ data }) => data ?? []);
}
