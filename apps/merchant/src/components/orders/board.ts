// What the board shows, and in which order. Pure, so that each rule can be tested without a screen.
import {
  isCooking,
  isForLater,
  isOnBoard,
  isoOf,
  isPacked,
  linesIn,
  linesUp,
  matchesSearch,
  MINUTE,
  oldestFirst,
  orderHeading,
  plainText,
  type Order,
} from '@roq/domain';
import type { Segment } from '@/state/board';

export const STAGES = ['New', 'In the kitchen', 'Ready'] as const;
export type Stage = (typeof STAGES)[number];

export function isNew(order: Order): boolean {
  return order.state === 'new';
}

/** "Table 7", "Takeout · Mina". */
export function placeOf(order: Order): string {
  return orderHeading({ ...order, round: null });
}

export function stageOf(order: Order): Stage {
  if (isNew(order)) return 'New';
  return isCooking(order) && !isPacked(order) ? 'In the kitchen' : 'Ready';
}

export function inSegment(orders: Order[], segment: Segment): Order[] {
  return orders.filter(
    (order) => isOnBoard(order) && (segment === 'all' || order.channel === segment),
  );
}

export function soonestDue(a: Order, b: Order): number {
  const due = ({ dueAt, createdAt }: Order): number => Date.parse(dueAt ?? createdAt);
  return due(a) - due(b) || oldestFirst(a, b);
}

/** New orders lead, since they are what is ringing. */
function boardOrder(a: Order, b: Order): number {
  return Number(isNew(b)) - Number(isNew(a)) || soonestDue(a, b);
}

/** The ids of the orders that it is not yet time to cook. */
export function idsForLater(orders: Order[], prepMinutes: number, now: number): string[] {
  return orders.filter((order) => isForLater(order, prepMinutes, now)).map(({ id }) => id);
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
export function arrangeCards(before: Order[], now: Order[], sequence = boardOrder): Order[] {
  const known = new Set(before.map(({ id }) => id));
  return [...[...before].sort(sequence), ...now.filter(({ id }) => !known.has(id))];
}

/** When an order's clock started: for what is cooking, or else for what waits to be taken away. */
export function waitingSince(order: Order, prepMinutes: number): string {
  if (isNew(order)) return order.createdAt;
  const [cooking, up] = [linesIn(order, 'waiting'), linesUp(order)];
  const [sent] = (cooking.length > 0 ? cooking : up).map(({ since }) => since).sort();
  if (!sent) return order.history.at(-1)?.at ?? order.createdAt;
  if (!order.dueAt || cooking.length === 0) return sent;
  // An order for later has waited only since it was time to cook it.
  const begun = order.history.find(({ state }) => state === 'preparing')?.at ?? order.dueAt;
  const start = Math.min(Date.parse(order.dueAt) - prepMinutes * MINUTE, Date.parse(begun));
  return start > Date.parse(sent) ? isoOf(start) : sent;
}
