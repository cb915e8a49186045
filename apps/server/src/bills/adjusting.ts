// Taking something off an open bill.
import {
  billTotals,
  formatMoney,
  portionsOf,
  Refusal,
  takeShares,
  tidyShares,
  type Bill,
  type compRequestSchema,
  type discountRequestSchema,
} from '@roq/domain';
import type { z } from 'zod';
import type { Billing } from './billing';
import { lineOn, reshare, tooMany } from './portions';

export function discount(
  { writer }: Billing,
  bill: Bill,
  { percent, cents, reason = '' }: z.infer<typeof discountRequestSchema>,
): void {
  const { currency } = writer.store;
  if ((cents ?? 0) > bill.subtotalCents) {
    const most = formatMoney(bill.subtotalCents, currency);
    throw new Refusal('invalid_request', `A discount can be at most the subtotal, ${most}.`);
  }
  const given =
    percent || cents ? { percent: percent ?? null, cents: cents ?? null, reason } : null;
  const totals = billTotals({ ...bill, discount: given }, currency);
  const text = given ? `Discount${percent ? ` of ${percent}%` : ''}` : 'Discount taken off';
  const step = writer.step('discounted', text, {
    cents: totals.discountCents,
    reason: reason || undefined,
  });
  writer.update('bill', bill, { ...totals, discount: given, steps: [...bill.steps, step] });
}

export function putOnTheHouse(
  billing: Billing,
  bill: Bill,
  { qty, reason, ...place }: z.infer<typeof compRequestSchema>,
): void {
  const { writer } = billing;
  const { order, line, shares } = lineOn(billing, bill, place);
  const givesAway = qty > 0;
  const from = shares.filter(({ compReason }) => (compReason === null) === givesAway);
  const count = givesAway ? qty : portionsOf(from);
  const moved = takeShares(line.shares, from, count);
  if (!moved) throw tooMany(line, from);
  if (count === 0) return;

  const compReason = givesAway ? reason : null;
  const changed = tidyShares([...moved.left, { billId: bill.id, qty: count, compReason }]);
  reshare(writer, order, (each) => (each.lineNo === line.lineNo ? changed : each.shares));
  const step = writer.step(
    givesAway ? 'comped' : 'uncomped',
    `${count}× ${line.name} ${givesAway ? 'on the house' : 'charged again'}`,
    { cents: count * line.priceCents, reason },
  );
  writer.update('bill', bill, { steps: [...bill.steps, step] });
}
