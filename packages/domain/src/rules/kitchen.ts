// How an order's state and its lines' states follow each other, and when an order is late.
import type { LineState, OrderLine } from '../schemas/line';
import type { Order, OrderState } from '../schemas/order';
import { MINUTE } from './time';

export const DEFAULT_STATION = 'Kitchen';

const SOON = 5 * MINUTE;
const NEW_FOR_TOO_LONG = 2 * MINUTE;
const UP_FOR_TOO_LONG = 3 * MINUTE;

export function linesIn({ lines }: Pick<Order, 'lines'>, ...states: LineState[]): OrderLine[] {
  return lines.filter(({ state }) => states.includes(state));
}

export function isCooked({ state }: Pick<OrderLine, 'state'>): boolean {
  return state === 'done' || state === 'served';
}

export function isServed({ lines }: Pick<Order, 'lines'>): boolean {
  return lines.every(({ state }) => state === 'served');
}

/** A party's served round is on its bill, and no longer on the board. */
export function isOnBoard(order: Order): boolean {
  return order.sittingId === null || !isServed(order);
}

export function isPacked(order: Order): boolean {
  return order.channel === 'delivery' && order.state === 'preparing' && order.lines.every(isCooked);
}

/** What a floor device lists until it is served. */
export function linesUp(order: Order): OrderLine[] {
  return order.channel === 'dine_in' ? linesIn(order, 'done') : [];
}

/** Promised for so far ahead that it is not yet time to cook. */
export function isForLater({ state, dueAt }: Order, prepMinutes: number, now: number): boolean {
  // The margin keeps an order that was just accepted out of "Later" on a clock that lags.
  const startAt = Date.parse(dueAt ?? '') - (prepMinutes + 1) * MINUTE;
  return state === 'accepted' && startAt > now;
}

/** The states that an order must pass through to agree with its lines. */
export function statesAfterLines({
  channel,
  state,
  lines,
}: Pick<Order, 'channel' | 'state' | 'lines'>): OrderState[] {
  if (state === 'ready' || state === 'completed') return lines.every(isCooked) ? [] : ['preparing'];
  if (state !== 'accepted' && state !== 'preparing') return [];
  const prepared = lines.filter(({ station }) => station !== null);
  const started: OrderState[] =
    state === 'accepted' && prepared.some(isCooked) ? ['preparing'] : [];
  // Somebody has to bag a takeout of drinks, and to send a delivery out.
  const readyByItself = channel === 'dine_in' || (channel === 'takeout' && prepared.length > 0);
  return readyByItself && lines.every(isCooked) ? [...started, 'ready'] : started;
}

/** The state that a line has once its order's button has moved the order to `state`. */
export function lineStateAfter(line: OrderLine, state: OrderState): LineState {
  if (state === 'completed') return 'served';
  if (isCooked(line)) return line.state;
  if (state === 'ready' || state === 'out_for_delivery') return 'done';
  const needsNothing = line.station === null && line.state === 'waiting';
  return needsNothing && state !== 'new' && state !== 'cancelled' ? 'done' : line.state;
}

export type Timeliness = 'onTime' | 'soon' | 'late';

export function timelinessOf(order: Order, now: number): Timeliness {
  const age = (at: string): number => now - Date.parse(at);
  if (order.state === 'new') return age(order.createdAt) >= NEW_FOR_TOO_LONG ? 'late' : 'onTime';
  if (linesUp(order).some(({ since }) => age(since) >= UP_FOR_TOO_LONG)) return 'late';
  if (!order.dueAt || linesIn(order, 'waiting').length === 0) return 'onTime';
  if (age(order.dueAt) > 0) return 'late';
  return age(order.dueAt) >= -SOON ? 'soon' : 'onTime';
}
