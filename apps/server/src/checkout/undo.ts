// Taking back an order's last step. It lives above the areas, since a step can be any of theirs.
import { Refusal, totalOf, type Order, type OrderLine } from '@roq/domain';
import { Billing } from '../bills/billing';
import type { Fields, StoreWriter } from '../db/store-writer';
import { handRoundTo } from '../floor/moving';
import { formerly } from '../kitchen/changing';
import { describeLines } from '../kitchen/marking';
import { replacing, resized } from '../kitchen/removing';
import { countOnDay } from '../orders/progress';
import { pushChange, pushStage } from '../orders/pushes';
import { historyWith, newsAbout, type Before } from '../orders/steps';
import { countPortions, returnPortions } from '../orders/stock';
import { restoredLines, stepToUndo, withUndo } from '../orders/undoing';
import { bringBack } from '../tables/relocate';
import { reopenBill } from './reopening';

type Changes = Partial<Fields<'order'>>;

async function withoutAdded(billing: Billing, order: Order, lineNos: number[]): Promise<Changes> {
  const { writer } = billing;
  const added = order.lines.filter(({ lineNo }) => lineNos.includes(lineNo));
  billing.requireUnpaid(added);
  await returnPortions(writer, added);
  const changes = added.reduce(
    (news, line) =>
      newsAbout(writer, { ...order, changes: news }, [line], 'removed', describeLines([line])),
    order.changes,
  );
  return { lines: order.lines.filter((line) => !added.includes(line)), changes };
}

/** Its portions stay on the bills that they have been put on since. */
async function withLineBack(
  billing: Billing,
  order: Order,
  former: OrderLine,
  returnedPortions = 0,
): Promise<Changes> {
  const { writer } = billing;
  const present = order.lines.find(({ lineNo }) => lineNo === former.lineNo);
  const keepsItsBills = !present && former.shares.every((share) => billing.isOpen(share));
  const from = present ?? { ...former, qty: 0, shares: [] };
  if (from.priceCents !== former.priceCents) billing.requireUnpaid([from]);
  const { shares } = keepsItsBills ? former : resized(billing, order, from, former.qty);
  await countPortions(writer, [{ itemId: former.itemId, qty: returnedPortions }]);
  return {
    lines: replacing(order, { ...former, shares }),
    removedLines: former.qty > from.qty ? order.removedLines.slice(0, -1) : order.removedLines,
    changes: present
      ? newsAbout(writer, order, [former], 'changed', formerly(present, former))
      : newsAbout(writer, order, [former], 'added'),
  };
}

function linesBefore(billing: Billing, order: Order, before: Before): Promise<Changes> | Changes {
  if (before.addedLineNos) return withoutAdded(billing, order, before.addedLineNos);
  return before.line ? withLineBack(billing, order, before.line, before.returnedPortions) : {};
}

async function moveBack(
  writer: StoreWriter,
  order: Order,
  sittingId: string,
  steps: Order['steps'],
): Promise<void> {
  const [sitting] = await writer.findAll('sitting', [sittingId]);
  if (!sitting || sitting.joinedIntoId) {
    const cause = sitting ? 'has joined another' : 'is no longer seated';
    throw new Refusal('cannot_undo', `Its party ${cause}. Move it to the right table.`);
  }
  await handRoundTo(writer, order, sittingId, (changes) =>
    writer.update('order', order, { ...changes, steps }),
  );
  await bringBack(writer, sittingId);
  // "New party" set it aside to take its table.
  await bringBack(writer, sittingId, 'set_aside');
}

export async function undoOrder(
  writer: StoreWriter,
  order: Order,
  shownStepNo?: number,
): Promise<void> {
  if (order.state === 'cancelled') {
    throw new Refusal('cannot_undo', 'A cancelled order stays cancelled. Enter it again.');
  }
  const { before, stepNo, kind, text } = stepToUndo(writer, order, shownStepNo);
  if (kind === 'handed_over' && before.paidBillId) {
    for (const billId of [before.paidBillId, ...(before.paidWithBillIds ?? [])]) {
      await reopenBill(writer, billId, 'Checked out by mistake');
    }
    return;
  }
  const steps = withUndo(writer, order.steps, stepNo);
  if (before.sittingId) return moveBack(writer, order, before.sittingId, steps);

  const billing = await Billing.ofOrder(writer, order);
  const changes = await linesBefore(billing, order, before);
  const lines = restoredLines(changes.lines ?? order.lines, before);
  // An accepted order never becomes new again.
  const states = before.state === order.state || before.state === 'new' ? [] : [before.state];
  const undone = writer.update('order', order, {
    ...changes,
    lines,
    totalCents: totalOf(lines),
    state: states[0],
    history: historyWith(writer, order, states),
    dueAt: before.dueAt,
    steps,
    archivedAt: null,
  });
  if (!order.archivedAt) for (const state of states) pushStage(writer, undone, state);
  if (changes.lines) pushChange(writer, undone, `Taken back: ${text}.`);
  if (before.serviceDate) await countOnDay(writer, undone, before.serviceDate);
  const owesAgain = billing.sitting?.endedAt && billing.openBills.length > 0;
  if (order.sittingId && (order.archivedAt || owesAgain)) await bringBack(writer, order.sittingId);
  await billing.settle();
}
