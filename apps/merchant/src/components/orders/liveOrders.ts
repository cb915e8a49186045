import type { Order } from '@roq/domain';
import { useStore } from '@/api/store';
import { useFromNow } from '@/api/time';
import { changeLogOf } from '@/sync/records';
import { idsForLater } from './board';

/** The ids of the orders that it is not yet time to cook. Renders only when they change. */
export function useLater(orders: Order[]): string[] {
  const { prepMinutes } = useStore();
  const ids = useFromNow((now) => idsForLater(orders, prepMinutes, now).join());
  return ids ? ids.split(',') : [];
}

/** Gives an order as it is now, even once closed, for a card that has kept its place. */
export function latestOf(orders: Order[]): (order: Order) => Order {
  const open = new Map(orders.map((order) => [order.id, order]));
  return (order) => open.get(order.id) ?? changeLogOf('order').newest(order);
}
