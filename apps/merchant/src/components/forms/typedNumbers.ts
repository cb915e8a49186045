// Form fields that hold text as it was typed, and yield the number that the API takes.
import { fields, LIMITS, maxPriceCents, parseCount, parseMoney, parsePercent } from '@roq/domain';
import { z } from 'zod';

/** `whenEmpty` stands in for an empty field; without it, an empty field is an error. */
export function typedPrice(currency: string, whenEmpty?: number): z.ZodType<number, string> {
  return z.string().transform((typed, context) => {
    const parsed = parseMoney(typed, currency, maxPriceCents(currency));
    const cents = parsed.ok ? (parsed.cents ?? whenEmpty) : undefined;
    if (cents === undefined) context.addIssue(parsed.ok ? 'Enter a price.' : parsed.message);
    return cents ?? z.NEVER;
  });
}

/** An empty field means that portions are not counted. */
export const typedPortions = z.string().transform((typed, context) => {
  if (typed.trim() === '') return null;
  const count = parseCount(typed);
  if (count === null || count > LIMITS.stock) {
    context.addIssue(`Enter a whole number from 0 to ${LIMITS.stock}, or leave it empty.`);
  }
  return count;
});

/** An empty field is null, and `rule` checks any other. */
export function orNothing<Value>(rule: z.ZodType<Value, string>): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(rule.nullable());
}

/** A whole number in any script, which `rule` then checks. */
export function typedCount(rule: z.ZodType<number, number>): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => parseCount(typed) ?? NaN)
    .pipe(rule);
}

/** An empty field is 0. */
export const typedPercent = z
  .string()
  .transform((typed) => (typed.trim() === '' ? 0 : (parsePercent(typed) ?? NaN)))
  .pipe(fields.percent);
