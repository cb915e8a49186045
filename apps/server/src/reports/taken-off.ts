// Everything that was taken off a day's bills, with who and why.
import { billHeading, type Order, type Step, type TakenOff } from '@roq/domain';
import { stepBehind } from '../bills/reasons';
import type { BillWithLines, DayRecords } from './day-records';

/** A discount or a dish on the house can still change while its bill is open, so it waits. */
function offBill(bill: BillWithLines, partyBills: BillWithLines[]): TakenOff[] {
  const { state, heading, discount, discountCents, steps } = bill;
  const entry = (
    kind: TakenOff['kind'],
    step: Step | undefined,
    details: Pick<TakenOff, 'what' | 'cents' | 'reason'>,
  ): TakenOff => {
    const { at = bill.closedAt ?? bill.openedAt, byEmail = null } = step ?? {};
    return { kind, at, heading, ...details, byEmail, billId: bill.id, orderId: null };
  };
  // A split leaves the step on the bill where it was taken.
  const partySteps = [...partyBills.flatMap((each) => each.steps), ...steps];

  const entries = steps
    .filter(({ kind }) => kind === 'reopened')
    .map((step) => {
      const { cents = 0, reason = '' } = step;
      return entry('reopened', step, { what: null, cents, reason });
    });
  if (state === 'open') return entries;

  if (discount && discountCents > 0) {
    const { percent, reason } = discount;
    const what = percent ? `${percent}%` : null;
    entries.push(
      entry('discount', stepBehind(partySteps, 'discounted', reason), {
        what,
        cents: discountCents,
        reason,
      }),
    );
  }
  for (const { name, qty, priceCents, compReason: reason } of bill.lines ?? []) {
    if (reason === null) continue;
    const details = { what: `${qty}× ${name}`, cents: qty * priceCents, reason };
    entries.push(entry('on_the_house', stepBehind(partySteps, 'comped', reason, name), details));
  }
  if (state === 'written_off' && bill.totalCents > 0) {
    const details = { what: null, cents: bill.totalCents, reason: bill.writeOffReason ?? '' };
    entries.push(
      entry(
        'written_off',
        steps.findLast(({ kind }) => kind === state),
        details,
      ),
    );
  }
  return entries;
}

function offOrder(order: Order, emails: DayRecords['emails']): TakenOff[] {
  const place = { heading: billHeading(order), billId: null, orderId: order.id };
  const entries = order.removedLines.map(
    ({ cooked, at, qty, name, priceCents, reason, byMemberId }): TakenOff => ({
      ...place,
      kind: cooked ? 'removed_after_cooking' : 'removed',
      at,
      what: `${qty}× ${name}`,
      cents: qty * priceCents,
      reason,
      byEmail: emails.get(byMemberId) ?? null,
    }),
  );
  const last = order.history.at(-1);
  if (last?.state !== 'cancelled') return entries;
  const cancellation: TakenOff = {
    ...place,
    kind: 'cancelled',
    at: last.at,
    what: null,
    cents: order.totalCents,
    reason: order.cancelReason ?? '',
    byEmail: emails.get(last.byMemberId) ?? null,
  };
  return [...entries, cancellation];
}

/** The earliest first. */
export function takenOffOn({ bills, orders, emails }: DayRecords): TakenOff[] {
  const byParty = new Map<string | null, BillWithLines[]>();
  const partyOf = ({ sittingId, orderId }: BillWithLines): string | null => sittingId ?? orderId;
  for (const bill of bills)
    byParty.set(partyOf(bill), [...(byParty.get(partyOf(bill)) ?? []), bill]);
  return [
    ...bills.flatMap((bill) => offBill(bill, byParty.get(partyOf(bill)) ?? [])),
    ...orders.flatMap((order) => offOrder(order, emails)),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}
