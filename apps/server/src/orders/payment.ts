// Closing a bill, and archiving the orders that are then finished. Every checkout comes here.
import { billIdsOf, billLinesOf, isCooking, type Bill, type Order } from '@roq/domain';
import type { Billing } from '../bills/billing';
import { closeBill, type Closing } from '../bills/records';
import type { StoreWriter } from '../db/store-writer';
import { alertStaff } from './pushes';
import { takeStep, type Before } from './steps';

interface Handover extends Pick<Before, 'paidBillId' | 'paidWithBillIds'> {
  /** It was never collected, so it skips "completed", and with it the customer's push. */
  reason?: string;
  writtenOff?: boolean;
}

export function archive(
  writer: StoreWriter,
  order: Order,
  { reason, writtenOff, ...before }: Handover,
): Order {
  const text = writtenOff ? 'Written off' : reason ? 'Archived' : 'Checked out';
  return takeStep(writer, order, writer.step('handed_over', text, { reason }), {
    states: reason || order.state === 'completed' ? ['archived'] : ['completed', 'archived'],
    writeOffReason: writtenOff ? reason : null,
    before,
  });
}

/** `handedOver` are the orders that are leaving with this payment, in whatever state. */
export function payBill(
  billing: Billing,
  bill: Bill,
  closing: Closing,
  handedOver: Order[] = [],
): void {
  const { writer, sitting } = billing;
  const orders = billing.ordersOn(bill);
  closeBill(writer, bill, billLinesOf(bill.id, orders), closing);
  if (sitting) writer.update('sitting', sitting, { lastActiveAt: writer.at, billShown: false });

  const states = new Map(billing.bills.map((each) => [each.id, writer.latest(each).state]));
  for (const order of orders) {
    const billStates = billIdsOf(order).map((id) => states.get(id));
    if (billStates.includes('open')) continue;
    const writtenOff = !billStates.includes('paid');
    const isLeaving = handedOver.some(({ id }) => id === order.id);
    const isReady = order.state === 'ready' || order.state === 'completed';
    if (!writtenOff && !isReady && !isLeaving) continue;
    // `billing.bills` are as they were when this checkout began.
    const paidWithBillIds = billing.bills
      .filter(
        ({ id, state }) => state === 'open' && id !== bill.id && billIdsOf(order).includes(id),
      )
      .map(({ id }) => id);
    const reason = closing.writeOffReason;
    archive(writer, order, { reason, writtenOff, paidBillId: bill.id, paidWithBillIds });
    if (isCooking(order)) alertStaff(writer, 'order_cancelled', order, writer.actor?.sessionId);
  }
}
