// The arithmetic of a bill, for screens, checkout, History and reports alike.
import type { Bill, BillLine, PaymentMethod } from '../schemas/bill';
import type { Order } from '../schemas/order';
import { smallestShownCents } from './currency';
import { CHANNEL_LABELS } from './orders';
import { tableLabel } from './text';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};

export const BILL_STATE_LABELS: Record<Bill['state'], string> = {
  open: 'Open',
  paid: 'Paid',
  written_off: 'Written off',
};

/** Only these are takings. */
export const COUNTED_BILL_STATE = 'paid' satisfies Bill['state'];

type Terms = Pick<Bill, 'channel' | 'charges' | 'discount' | 'subtotalCents'>;
type Charged = Pick<Bill, 'discountCents' | 'serviceCents' | 'deliveryFeeCents' | 'taxCents'>;
export type BillTotals = Charged & Pick<Bill, 'subtotalCents' | 'totalCents'>;

export function sumOf<Item>(items: Item[], amount: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + amount(item), 0);
}

export function sumOfTotals(bills: { totalCents: number }[]): number {
  return sumOf(bills, ({ totalCents }) => totalCents);
}

/** Half up, to a multiple of `unit`. In BigInt, since the product can pass 2^53. */
function percentOf(cents: number, percent: number, unit: number): number {
  if (percent === 0) return 0;
  const divisor = BigInt(100_000 * unit);
  const scaled = BigInt(cents) * BigInt(Math.round(percent * 1000));
  return Number((scaled + divisor / BigInt(2)) / divisor) * unit;
}

function withTotal(subtotalCents: number, charged: Charged): BillTotals {
  const { discountCents, serviceCents, deliveryFeeCents, taxCents } = charged;
  const totalCents = subtotalCents - discountCents + serviceCents + deliveryFeeCents + taxCents;
  return { subtotalCents, discountCents, serviceCents, deliveryFeeCents, taxCents, totalCents };
}

/** Each step rounds once, to the smallest unit that the currency shows. */
export function billTotals(
  { channel, charges, discount, subtotalCents }: Terms,
  currency: string,
): BillTotals {
  const unit = smallestShownCents(currency);
  const asked = discount?.cents ?? percentOf(subtotalCents, discount?.percent ?? 0, unit);
  const discountCents = Math.min(asked, subtotalCents);
  const rest = subtotalCents - discountCents;
  const serviceCents = channel === 'dine_in' ? percentOf(rest, charges.servicePercent, unit) : 0;
  const deliveryFeeCents = channel === 'delivery' ? charges.deliveryFeeCents : 0;
  const taxCents = percentOf(rest + serviceCents + deliveryFeeCents, charges.taxPercent, unit);
  return withTotal(subtotalCents, { discountCents, serviceCents, deliveryFeeCents, taxCents });
}

export function sumsOfLines(lines: BillLine[]): Pick<Bill, 'subtotalCents' | 'compCents'> {
  const subtotalCents = sumOfTotals(lines);
  const compCents = sumOf(lines, ({ priceCents, qty }) => priceCents * qty) - subtotalCents;
  return { subtotalCents, compCents };
}

/** By largest remainder, so the parts sum to `cents`. Of equal remainders the first is served first. */
export function shareOut(cents: number, weights: number[], currency: string): number[] {
  const shown = smallestShownCents(currency);
  const unit = cents % shown === 0 ? shown : 1;
  const counted = weights.some((weight) => weight > 0) ? weights : weights.map(() => 1);
  const whole = BigInt(sumOf(counted, (weight) => weight));
  const parts = counted.map((weight) => {
    const scaled = BigInt(cents / unit) * BigInt(weight);
    return { units: Number(scaled / whole), remainder: Number(scaled % whole) };
  });
  const spare = cents / unit - sumOf(parts, ({ units }) => units);
  for (const part of [...parts].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) {
    part.units++;
  }
  return parts.map(({ units }) => units * unit);
}

/** 1000 by 3 gives 334, 333 and 333. */
export function splitEvenly(cents: number, ways: number, currency: string): number[] {
  return shareOut(cents, new Array<number>(ways).fill(1), currency);
}

/** The totals of the bill that stays, and of the part with `partSubtotalCents` of its lines. */
export function splitTotals(
  whole: BillTotals,
  partSubtotalCents: number,
  currency: string,
): [rest: BillTotals, part: BillTotals] {
  const subtotals = [whole.subtotalCents - partSubtotalCents, partSubtotalCents] as const;
  const totalsOf = (side: 0 | 1): BillTotals => {
    const share = (cents: number): number => shareOut(cents, [...subtotals], currency)[side] ?? 0;
    // Rounding to a shown unit must not discount either side below nothing.
    const atLeast = whole.discountCents - subtotals[side === 0 ? 1 : 0];
    return withTotal(subtotals[side], {
      discountCents: Math.min(Math.max(share(whole.discountCents), atLeast), subtotals[side]),
      serviceCents: share(whole.serviceCents),
      deliveryFeeCents: share(whole.deliveryFeeCents),
      taxCents: share(whole.taxCents),
    });
  };
  return [totalsOf(0), totalsOf(1)];
}

/** "Table 4", or "Takeout #12". It names no customer, since bills outlive an erasure. */
export function billHeading({
  channel,
  number,
  table,
}: Pick<Order, 'channel' | 'number' | 'table'>): string {
  return table === null ? `${CHANNEL_LABELS[channel]} #${number}` : tableLabel(table);
}
