// The alarm waits for no list: an order counts as soon as a page or the socket has brought it.
import type { Order } from '@roq/domain';
import { create } from 'zustand';
import { onLeavingStore } from '@/state/account';
import type { ChangeLog } from './changeLog';
import { queryClient } from './queryClient';
import { keys } from './queryKeys';

const NONE: Order[] = [];

/** The open orders that are known while their list has never loaded. */
export const useEarlyOrders = create<Order[]>(() => NONE);
onLeavingStore(() => useEarlyOrders.setState(NONE, true));

export function addEarlyOrders(log: ChangeLog<Order>, orders: Order[]): void {
  const list = queryClient.getQueryData<Order[]>(keys.list('order'));
  if (!list) {
    const known = useEarlyOrders.getState();
    return useEarlyOrders.setState(log.reconcile([...known, ...orders], Infinity, known), true);
  }
  const shown = new Set(list.map(({ id }) => id));
  const missing = orders.filter(({ id }) => !shown.has(id));
  if (missing.length === 0) return;
  queryClient.setQueryData(
    keys.list('order'),
    log.reconcile([...list, ...missing], Infinity, list),
  );
}
