// A bill in words, for the waiter's screen, the guest's, the printer and a shared copy alike.
import { PAYMENT_METHOD_LABELS, type Bill, type BillLine, type Payment } from '@roq/domain';

export interface AmountRow {
  label: string;
  cents: number;
}

function withRate(label: string, percent: number | null | undefined): string {
  return percent ? `${label}, ${percent}%` : label;
}

/** From the lines to the total. A bill with no discount or charge has none. */
export function chargeRows(bill: Bill, discountLabel = 'Discount'): AmountRow[] {
  const { charges, discount } = bill;
  const rows = [
    { label: withRate(discountLabel, discount?.percent), cents: -bill.discountCents },
    { label: withRate('Service', charges.servicePercent), cents: bill.serviceCents },
    { label: 'Delivery', cents: bill.deliveryFeeCents },
    { label: withRate('Tax', charges.taxPercent), cents: bill.taxCents },
  ].filter(({ cents }) => cents !== 0);
  return rows.length > 0 ? [{ label: 'Subtotal', cents: bill.subtotalCents }, ...rows] : [];
}

export function paymentRows(payments: Payment[], tipCents: number): AmountRow[] {
  const rows = payments.map(({ method, cents }) => ({
    label: PAYMENT_METHOD_LABELS[method],
    cents,
  }));
  return tipCents > 0 ? [...rows, { label: 'Tip', cents: tipCents }] : rows;
}

/** As a guest reads it: like dishes of all rounds together, and none of the staff's reasons. */
export function guestRows(lines: BillLine[]): (AmountRow & { qty: number })[] {
  const rows = new Map<string, AmountRow & { qty: number }>();
  for (const { name, options, priceCents, compReason, qty, totalCents } of lines) {
    const notes = compReason === null ? options : [...options, 'on the house'];
    const label = notes.length > 0 ? `${name} (${notes.join(', ')})` : name;
    const key = `${priceCents} ${label}`;
    const before = rows.get(key) ?? { qty: 0, cents: 0 };
    rows.set(key, { label, qty: before.qty + qty, cents: before.cents + totalCents });
  }
  return [...rows.values()];
}

export function keyOfLine({ orderId, lineNo, compReason }: BillLine): string {
  return JSON.stringify([orderId, lineNo, compReason]);
}
