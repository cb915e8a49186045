// Taking portions off an order, at any time until they are paid for.
import {
  alreadyUpdated,
  isCooked,
  isCooking,
  narrow,
  pricedLineSchema,
  Refusal,
  takeShares,
  tidyShares,
  type LineRemoval,
  type Order,
  type OrderLine,
} from '@roq/domain';
import { billClosed, type Billing } from '../bills/billing';
import { inTakingOrder, tooMany } from '../bills/portions';
import type { StoreWriter } from '../db/store-writer';
import { changeDish } from '../menu/dishes';
import { pushChange } from '../orders/pushes';
import { newsAbout, takeStep } from '../orders/steps';
import { countPortions, isReturnable, meansSoldOut } from '../orders/stock';
import { lineOf } from './marking';

export function billForMore(billing: Billing, order: Order, { shares }: OrderLine): string {
  return shares.find((share) => billing.isOpen(share))?.billId ?? billing.receivingBill(order).id;
}

/** The line with another quantity. Portions come from, or go on, bills that are open. */
export function resized(
  billing: Billing,
  order: Order,
  line: OrderLine,
  qty: number,
  fromBillId?: string,
): OrderLine {
  if (qty > line.qty) {
    const billId = billForMore(billing, order, line);
    const more = { billId, qty: qty - line.qty, compReason: null };
    return { ...line, qty, shares: tidyShares([...line.shares, more]) };
  }
  const open = line.shares.filter((share) => billing.isOpen(share));
  const from = open.filter(({ billId }) => billId === (fromBillId ?? billId));
  const moved = takeShares(line.shares, inTakingOrder(from), line.qty - qty);
  if (moved) return { ...line, qty, shares: moved.left };
  throw open.length === 0 ? billClosed() : tooMany(line, from);
}

export function replacing(order: Order, line: OrderLine): OrderLine[] {
  const others = order.lines.filter(({ lineNo }) => lineNo !== line.lineNo);
  return line.qty === 0 ? others : [...others, line].sort((a, b) => a.lineNo - b.lineNo);
}

export function removalOf(
  writer: StoreWriter,
  line: OrderLine,
  qty: number,
  reason: string,
): Order['removedLines'][number] {
  const byMemberId = writer.actor?.member.id as string;
  const cooked = isCooked(line);
  return { ...narrow(pricedLineSchema, line), qty, reason, at: writer.at, byMemberId, cooked };
}

export async function removeLine(
  billing: Billing,
  order: Order,
  removal: LineRemoval,
): Promise<void> {
  const { writer } = billing;
  const line = lineOf(order, removal.lineNo);
  const { reason, soldOut, qty = line.qty, expectedQty = line.qty } = removal;
  if (expectedQty !== line.qty) throw alreadyUpdated(order);
  const lines = replacing(order, resized(billing, order, line, line.qty - qty, removal.billId));
  if (lines.length === 0 && isCooking(order)) {
    throw new Refusal('last_line', 'This is the only line. Cancel the order instead.');
  }

  const returnedPortions = isReturnable(line) && !soldOut && !meansSoldOut(reason) ? qty : 0;
  await countPortions(writer, [{ itemId: line.itemId, qty: -returnedPortions }]);
  const [dish] = await writer.findAll('menuItem', soldOut && line.itemId ? [line.itemId] : []);
  if (dish) await changeDish(writer, 'staff', dish.id, { onSale: false });

  const what = `${qty}× ${line.name}`;
  const step = writer.step('removed', `Removed ${what}`, { cents: qty * line.priceCents, reason });
  // A ready order cannot be cancelled, so one that is left with nothing to pay is archived.
  const paid = billing.arePaid(lines);
  const isFinished =
    !isCooking(order) && (lines.length === 0 || (paid && order.state !== 'out_for_delivery'));
  const changed = takeStep(writer, order, step, {
    lines,
    paid,
    states: isFinished ? ['archived'] : [],
    removedLines: [...order.removedLines, removalOf(writer, line, qty, reason)],
    changes:
      qty < line.qty
        ? newsAbout(writer, order, [line], 'changed', String(line.qty))
        : newsAbout(writer, order, [line], 'removed', what),
    before: { line, returnedPortions },
  });
  pushChange(writer, changed, `${qty < line.qty ? what : line.name} was removed: ${reason}`);
}
