// Making two bills of one, and one of two.
import {
  billLinesOf,
  billTotals,
  countOf,
  portionsOf,
  Refusal,
  splitTotals,
  sumsOfLines,
  takeShares,
  tidyShares,
  type Bill,
  type BillTotals,
  type Discount,
  type Order,
  type Portions,
} from '@roq/domain';
import type { Billing } from './billing';
import { inTakingOrder, lineOn, reshare, sharesOn, tooMany } from './portions';

/** A side of a split keeps its share of a fixed discount and of the fee, if it is repriced later. */
function termsOf(
  { charges, discount }: Bill,
  totals: BillTotals,
): Pick<Bill, 'charges' | 'discount'> {
  return {
    charges: { ...charges, deliveryFeeCents: totals.deliveryFeeCents },
    discount: discount?.cents ? { ...discount, cents: totals.discountCents } : discount,
  };
}

/** Answers with the new bill. */
export function split(billing: Billing, bill: Bill, wanted: Portions[]): Bill {
  const { writer } = billing;
  const partId = writer.nextId();
  const orders = billing.ordersOn(bill);
  for (const { qty, onTheHouse, ...place } of wanted) {
    const { order, line, shares } = lineOn(billing, bill, place);
    const moved = takeShares(line.shares, inTakingOrder(shares, onTheHouse), qty);
    if (!moved) throw tooMany(line, shares);
    const changed = tidyShares([...moved.left, ...sharesOn(partId, moved.taken)]);
    reshare(writer, order, (each) => (each.lineNo === line.lineNo ? changed : each.shares));
  }
  const reshared = orders.map((order) => writer.latest(order));
  if (billLinesOf(bill.id, reshared).length === 0) {
    throw new Refusal('invalid_request', 'That is the whole bill. Leave something on it.');
  }

  const { subtotalCents, compCents } = sumsOfLines(billLinesOf(partId, reshared));
  const [rest, part] = splitTotals(bill, subtotalCents, writer.store.currency);
  const step = writer.step('split', `Split off ${countOf(portionsOf(wanted), 'dish', 'dishes')}`, {
    cents: part.totalCents,
  });
  writer.update('bill', bill, {
    ...rest,
    ...termsOf(bill, rest),
    compCents: bill.compCents - compCents,
    steps: [...bill.steps, step],
  });
  const fields = { ...bill, ...part, ...termsOf(bill, part), compCents, steps: [step] };
  const added = writer.insert(
    'bill',
    { ...fields, splitFromId: bill.id, openedAt: writer.at },
    partId,
  );
  billing.bills.push(added);
  return added;
}

/** The part of a bill that is these orders', split off if others are on it too. */
export function partFor(billing: Billing, bill: Bill, orders: Order[]): Bill {
  const onIt = billing.ordersOn(bill);
  const own = onIt.filter((order) => orders.some(({ id }) => id === order.id));
  if (own.length === onIt.length) return bill;
  const lines = billLinesOf(bill.id, own);
  return split(
    billing,
    bill,
    lines.map((line) => ({ ...line, onTheHouse: line.compReason !== null })),
  );
}

/** Nobody's discount is lost, and none spreads to the other's dishes. */
function jointDiscount(a: Bill, b: Bill): Discount | null {
  if (a.discount?.percent && a.discount.percent === b.discount?.percent) return a.discount;
  const cents = a.discountCents + b.discountCents;
  const reasons = new Set([a, b].flatMap(({ discount }) => discount?.reason ?? []));
  return cents > 0 ? { percent: null, cents, reason: [...reasons].join(', ') } : null;
}

/** `billing` is the one that `bill` belongs to. Both bills are open. */
export function mergeBills(billing: Billing, bill: Bill, into: Bill): void {
  const { writer } = billing;
  for (const order of billing.ordersOn(bill)) {
    reshare(writer, order, ({ shares }) =>
      sharesOn(into.id, shares, ({ billId }) => billId === bill.id),
    );
  }
  const terms = {
    channel: into.channel,
    charges: { ...into.charges, deliveryFeeCents: into.deliveryFeeCents + bill.deliveryFeeCents },
    discount: jointDiscount(into, bill),
    subtotalCents: into.subtotalCents + bill.subtotalCents,
  };
  const carried = bill.steps.filter(({ kind }) => kind !== 'split');
  const step = writer.step('merged', 'Put together with another bill', { cents: bill.totalCents });
  writer.update('bill', into, {
    ...terms,
    ...billTotals(terms, writer.store.currency),
    compCents: into.compCents + bill.compCents,
    splitFromId: bill.splitFromId && into.splitFromId,
    steps: [...into.steps, ...carried, step],
  });
  writer.remove('bill', bill);
}
