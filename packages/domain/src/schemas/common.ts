import { z } from 'zod';
import { LIMITS } from '../limits';

export const id = z.guid('Not an id.').toLowerCase();

const inKnownYears = (value: string): boolean => value >= '2000' && value < '2200';
const YEAR_RANGE = 'The year must be from 2000 to 2199.';

export const date = z.iso.date('Use a real date, as YYYY-MM-DD.').refine(inKnownYears, YEAR_RANGE);
export const instant = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time with its offset.' })
  .refine(inKnownYears, YEAR_RANGE);

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const isStorable = (value: string): boolean =>
  !value.includes('\0') &&
  !/[\ud800-\udfff]/.test(value.replace(/[\ud800-\udbff][\udc00-\udfff]/g, ''));

/** Anything a person writes. It is trimmed, and otherwise kept exactly. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (value) =>
        value.length <= maxLength ||
        (value.length <= 2 * maxLength && [...value].length <= maxLength),
      { error: `Use at most ${maxLength} characters.`, abort: true },
    )
    .refine(isStorable, 'This holds a character that cannot be stored.')
    .meta({ maxLength });
}

export const name = text(LIMITS.name).min(1, 'Enter a name.');
export const note = text(LIMITS.note);
export const reason = note.min(1, 'Give a reason.');
export const phone = text(40).describe('As it was typed.');
export const pushToken = text(1024).min(1);
export const scannedCode = text(2048);

export function wholeNumber(min: number, max: number): z.ZodInt {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/** The store's own limit depends on its currency, and is checked with `requireAmountWithin`. */
function amountUpTo(limit: number): z.ZodInt {
  const mostMinorUnitsInOne = 1_000;
  return wholeNumber(0, limit * mostMinorUnitsInOne).describe(
    `At most ${limit} minor units, or as many whole units where nobody uses the minor one.`,
  );
}

export const priceCents = amountUpTo(LIMITS.priceCents);
export const spentCents = amountUpTo(LIMITS.spendCents);
export const totalCents = z.int().min(0);
export const partySize = wholeNumber(1, LIMITS.guestsPerParty);
export const quotedMinutes = wholeNumber(0, LIMITS.quotedMinutes);
export const qty = wholeNumber(1, LIMITS.qty);
export const lineNo = wholeNumber(1, 1_000_000);

const PERCENT_RANGE = 'Enter a percentage from 0 to 100.';
export const percent = z
  .number(PERCENT_RANGE)
  .min(0, PERCENT_RANGE)
  .max(100, PERCENT_RANGE)
  .refine((value) => Number(value.toFixed(3)) === value, 'Use at most three decimals.');
export const sort = wholeNumber(0, 1_000_000);

export const photoUrl = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Use the url of an upload.')
  .describe("A path on this server. Add '?size=thumbnail' for a small version.");

/** What every record of a store has. `version` rises with each change. */
export const storeRecord = z.object({ id, storeId: id, version: z.int() });

export const byId = z.object({ id });
export const nothing = z.object({});
export const paged = z.object({ cursor: text(200).optional() });

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** An array that is refused by its length before its elements are looked at. */
export function arrayUpTo<Item extends z.ZodType>(
  item: Item,
  max: number,
  what: string,
  min = 0,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const tooMany = `At most ${max} ${what} are allowed.`;
  const elements = z.array(item).min(min, `Add at least ${min} of the ${what}.`).max(max);
  return z.preprocess((value: z.input<Item>[], context) => {
    if (Array.isArray(value) && value.length > max) context.addIssue(tooMany);
    return value;
  }, elements) as z.ZodType<z.output<Item>[], z.input<Item>[]>;
}

export function distinct(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}
