// What the board shows, and in which order. Pure, so that each rule can be tested without a screen.
import {
  isCooking,
  matchesSearch,
  oldestFirst,
  orderHeading,
  plainText,
  type Channel,
  type Order,
} from '@roq/domain';

export type Segment = Channel | 'all';

export const STAGES = ['New', 'In the kitchen', 'Ready'] as const;
export type Stage = (typeof STAGES)[number];

export function isNew(order: Order): boolean {
  return order.state === 'new';
}

export function stageOf(order: Order): Stage {
  if (isNew(order)) return 'New';
  return isCooking(order) ? 'In the kitchen' : 'Ready';
}

export function inSegment(orders: Order[], segment: Segment): Order[] {
  return segment === 'all' ? orders : orders.filter((order) => order.channel === segment);
}

/** New orders lead, since they are what is ringing. Otherwise the oldest comes first. */
function boardOrder(a: Order, b: Order): number {
  return Number(isNew(b)) - Number(isNew(a)) || oldestFirst(a, b);
}

/** "#12", " 12 " and "１２" all name order 12. Null for anything but a number. */
export function typedOrderNumber(typed: string): string | null {
  return /^(?:#|no\.?)?\s*0*(\d{1,9})$/i.exec(plainText(typed))?.[1] ?? null;
}

/** By number, table or name. A whole number finds that order or that table, not 12 for "2". */
export function searchOrders(orders: Order[], query: string): Order[] {
  const number = typedOrderNumber(query);
  if (number !== null && query.includes('#'))
    return orders.filter((order) => order.number === number);
  return orders.filter((order) =>
    number === null
      ? matchesSearch(query, orderHeading(order), order.customerName, order.deliveryAddress)
      : order.number === number || plainText(order.table ?? '').match(/\d+/)?.[0] === number,
  );
}

/**
 * Lays the cards out as they were in `before`, so that none moves under a finger. An order that
 * has come since goes last.
 */
export function arrangeCards(before: Order[], now: Order[]): Order[] {
  const known = new Set(before.map(({ id }) => id));
  return [...[...before].sort(boardOrder), ...now.filter(({ id }) => !known.has(id))];
}

/** A cooking order has waited since it was placed, and a finished one since it was finished. */
export function waitingSince(order: Order): string {
  return (!isCooking(order) && order.history.at(-1)?.at) || order.createdAt;
}
