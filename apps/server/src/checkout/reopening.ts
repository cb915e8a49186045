// Taking a checkout back.
import { alreadyUpdated, Refusal, undoableStep, type Order } from '@roq/domain';
import { Billing } from '../bills/billing';
import { readBill } from '../bills/records';
import type { StoreWriter } from '../db/store-writer';
import { isRecent } from '../orders/undoing';
import { historyWith, restoredLines, withUndo } from '../orders/steps';
import { bringBack } from '../tables/relocate';

/** As it was before it was handed over, and with no push. */
function unarchive(writer: StoreWriter, order: Order): void {
  const step = undoableStep(order.steps);
  // Otherwise it was serving or removing its last line that archived it, and that stands.
  const handover = step?.kind === 'handed_over' ? step : undefined;
  const state = handover?.before.state ?? 'ready';
  writer.update('order', order, {
    state,
    history: historyWith(writer, order, [state]),
    archivedAt: null,
    writeOffReason: null,
    ...(handover && {
      lines: restoredLines(order.lines, handover.before),
      steps: withUndo(writer, order.steps, handover.stepNo),
    }),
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
  for (const order of orders) if (order.archivedAt) unarchive(writer, order);
  if (bill.sittingId) await bringBack(writer, bill.sittingId);
  await billing.settle();
}
