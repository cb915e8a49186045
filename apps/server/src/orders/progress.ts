// What an order's own buttons do before its checkout.
import {
  alreadyUpdated,
  canMoveOrder,
  isoOf,
  localTime,
  MINUTE,
  ORDER_STATE_LABELS,
  Refusal,
  type Order,
  type OrderState,
} from '@roq/domain';
import { Billing } from '../bills/billing';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { alertStaff } from './pushes';
import { cannot, promisedTime, takeStep } from './steps';
import { meansSoldOut, returnPortions } from './stock';

const SLOW_TYPING = 5 * MINUTE;

export async function orderInState(
  reader: StoreReader,
  id: string,
  expectedState: OrderState,
): Promise<Order> {
  const order = await reader.find('order', id);
  if (order.state !== expectedState) throw alreadyUpdated(order);
  return order;
}

export function requireMove(order: Order, next: OrderState): void {
  if (canMoveOrder(order, next)) return;
  throw cannot(order, `become ${ORDER_STATE_LABELS[next].toLowerCase()}`);
}

/** With no `writer.actor`, it is the customer who cancels. The kitchen is not told of junk. */
export async function cancelOrder(
  writer: StoreWriter,
  order: Order,
  cancelReason: string,
  junk = false,
): Promise<Order> {
  const billing = await Billing.ofOrder(writer, order);
  billing.requireUnpaid(order.lines);
  const step = writer.step('advanced', 'Cancelled', {
    cents: order.totalCents,
    reason: cancelReason,
  });
  const cancelled = takeStep(writer, order, step, {
    states: ['cancelled'],
    before: null,
    cancelReason,
    junk,
    lines: order.lines.map((line) => ({ ...line, shares: [] })),
  });
  if (!junk) alertStaff(writer, 'order_cancelled', cancelled, writer.actor?.sessionId);
  if (!meansSoldOut(cancelReason)) await returnPortions(writer, order.lines);
  await billing.settle();
  return writer.latest(cancelled);
}

/** An accepted order never becomes new again, so that step cannot be taken back. */
export function advanceOrder(writer: StoreWriter, order: Order, next: OrderState): Order {
  return takeStep(writer, order, writer.step('advanced', ORDER_STATE_LABELS[next]), {
    states: [next],
    ...(next === 'accepted' && { before: null, dueAt: order.dueAt ?? promisedTime(writer) }),
  });
}

export function checkedDueTime({ now }: Pick<StoreReader, 'now'>, dueAt: string): string {
  const due = Date.parse(dueAt);
  if (due < now - SLOW_TYPING) throw new Refusal('invalid_request', 'dueAt: That time has passed.');
  return isoOf(due);
}

/** An order with no sitting counts, with its bills, on the day that it is due. */
export async function countOnDay(
  writer: StoreWriter,
  order: Order,
  serviceDate: string,
): Promise<Order> {
  if (order.sittingId || order.serviceDate === serviceDate) return order;
  for (const bill of (await Billing.ofOrder(writer, order)).bills) {
    writer.update('bill', bill, { serviceDate });
  }
  return writer.update('order', order, { serviceDate });
}

export function reschedule(writer: StoreWriter, order: Order, asked: string): Promise<Order> {
  if (order.archivedAt) throw cannot(order, 'get another time');
  const dueAt = checkedDueTime(writer, asked);
  const text = `Due ${localTime(dueAt, writer.zone).format('ddd HH:mm')}`;
  const changed = takeStep(writer, order, writer.step('rescheduled', text), {
    dueAt,
    before: { serviceDate: order.serviceDate },
  });
  return countOnDay(writer, changed, writer.serviceDateAt(Date.parse(dueAt)));
}
