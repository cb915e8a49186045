// Taking a checkout back.
import { alreadyUpdated, Refusal, undoableStep, type Order } from '@roq/domain';
import { Billing } from '../bills/billing';
import { readBill } from '../bills/records';
import type { StoreWriter } from '../db/store-writer';
import { historyWith } from '../orders/steps';
import { isRecent, restoredLines, withUndo } from '../orders/undoing';
import { bringBack } from '../tables/relocate';

/** The order as it was before the bill's checkout served it or handed it over, with no push. */
function restore(writer: StoreWriter, order: Order, billId: string): void {
  let { state, lines, steps } = order;
  for (let step; (step = undoableStep(steps)); steps = withUndo(writer, steps, step.stepNo)) {
    if (step.kind !== 'handed_over' && step.before.paidBillId !== billId) break;
    state = step.before.state;
    lines = restoredLines(lines, step.before);
  }
  // Then it was serving or removing its last line that archived it, and that stands.
  if (state === 'archived') state = order.channel === 'delivery' ? 'out_for_delivery' : 'ready';
  if (state === order.state && steps === order.steps) return;
  writer.update('order', order, {
    state,
    lines,
    steps,
    history: historyWith(writer, order, state === order.state ? [] : [state]),
    archivedAt: null,
    writeOffReason: null,
  });
}

export async function reopenBill(writer: StoreWriter, id: string, reason: string): Promise<void> {
  const bill = await writer.find('bill', id);
  if (!bill.closedAt) throw alreadyUpdated(await readBill(writer, id));
  if (writer.actor?.member.role !== 'owner' && !isRecent(writer, bill.closedAt)) {
    throw new Refusal('forbidden', 'Only the owner can reopen a bill from an earlier service.');
  }
  const billing = await Billing.ofBill(writer, bill);
  const orders = billing.ordersOn(bill);
  if (orders.length === 0) throw new Refusal('cannot_undo', 'Nothing is left on this bill.');

  const step = writer.step('reopened', 'Reopened', { cents: bill.totalCents, reason });
  writer.update('bill', bill, {
    state: 'open',
    payments: [],
    tipCents: 0,
    coveredCents: 0,
    writeOffReason: null,
    closedAt: null,
    closedOn: null,
    lines: null,
    steps: [...bill.steps, step],
  });
  for (const order of orders) restore(writer, order, id);
  if (bill.sittingId) await bringBack(writer, bill.sittingId);
  await billing.settle();
}
