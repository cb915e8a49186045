// Several payments on one bill, as they are typed. What nobody has typed is shared evenly.
import { amountText, parseMoney, splitEvenly, sumOf, type PaymentMethod } from '@roq/domain';

export interface PaymentPart {
  method: PaymentMethod;
  /** Undefined until somebody types an amount. */
  typed?: string;
}

export interface WorkedPart {
  method: PaymentMethod;
  text: string;
  cents: number;
  error?: string;
}

export function workOut(parts: PaymentPart[], totalCents: number, currency: string): WorkedPart[] {
  const read = parts.map(({ method, typed }): WorkedPart => {
    const parsed = parseMoney(typed ?? '', currency);
    const part = { method, text: typed ?? '', cents: 0 };
    return parsed.ok ? { ...part, cents: parsed.cents ?? 0 } : { ...part, error: parsed.message };
  });
  const rest = Math.max(0, totalCents - sumOf(read, ({ cents }) => cents));
  const untyped = read.filter((_, index) => parts[index]?.typed === undefined);
  const shares = untyped.length > 0 ? splitEvenly(rest, untyped.length, currency) : [];
  return read.map((part) => {
    const cents = shares[untyped.indexOf(part)];
    return cents === undefined ? part : { ...part, cents, text: amountText(cents, currency) };
  });
}
