import { BILL_STATE_LABELS, formatMoney, type ResponseOf, type Routes } from '@roq/domain';

export function billText(bill: ResponseOf<Routes['customer']['bill']>, currency: string): string {
  const row = (name: string, cents: number): string => `${name}  ${formatMoney(cents, currency)}`;
  const adjustments = Object.entries({
    Discount: -bill.discountCents,
    Service: bill.serviceCents,
    Delivery: bill.deliveryFeeCents,
    Tax: bill.taxCents,
  });
  return [
    ...bill.lines.map(({ qty, name, totalCents }) => row(`${qty}× ${name}`, totalCents)),
    ...adjustments.filter(([, cents]) => cents !== 0).map(([name, cents]) => row(name, cents)),
    row('Total', bill.totalCents),
    BILL_STATE_LABELS[bill.state],
  ].join('\n');
}
