// How a bill is about to be paid. All of it is optional.
import { sumOf, type Payment, type PaymentMethod } from '@roq/domain';

/** One way for the whole bill, or several payments. */
export type Tender = PaymentMethod | Payment[] | undefined;

export function paymentsOf(tender: Tender, totalCents: number): Payment[] | undefined {
  return typeof tender === 'string' ? [{ method: tender, cents: totalCents }] : tender;
}

/** False once the total has changed under several payments. */
export function coversTotal(tender: Tender, totalCents: number): boolean {
  return !Array.isArray(tender) || sumOf(tender, ({ cents }) => cents) === totalCents;
}
