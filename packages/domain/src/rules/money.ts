import { Refusal } from '../errors';
import { LIMITS } from '../limits';
import {
  currencyDigits,
  currencyMarks,
  currencySign,
  marksThousands,
  shownDigits,
  smallestShownCents,
} from './currency';
import { plainText } from './text';

/** `cents` is null when nothing was typed, which differs from 0. */
export type ParsedMoney = { ok: true; cents: number | null } | { ok: false; message: string };

// Thousands in threes, or India's lakhs, with one separator throughout.
const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

export function maxPriceCents(currency: string): number {
  return LIMITS.priceCents * smallestShownCents(currency);
}

export function maxSpendCents(currency: string): number {
  return LIMITS.spendCents * smallestShownCents(currency);
}

/** A schema does not know the store's currency, so it allows the most that any currency does. */
export function requireAmountWithin(
  field: string,
  cents: number | null | undefined,
  most: number,
): void {
  if ((cents ?? 0) <= most) return;
  const message = `Enter a whole number from 0 to ${most}.`;
  throw new Refusal('invalid_request', `${field}: ${message}`, {
    issues: [{ path: field, message }],
  });
}

/** The amount as an input or a spreadsheet cell holds it: "1234.50". */
export function amountText(cents: number, currency: string): string {
  const unit = smallestShownCents(currency);
  if (unit > 1 && cents % unit === 0) return String(cents / unit);
  const digits = currencyDigits(currency);
  const padded = String(Math.abs(cents)).padStart(digits + 1, '0');
  const unsigned = digits ? `${padded.slice(0, -digits)}.${padded.slice(-digits)}` : padded;
  return cents < 0 ? `-${unsigned}` : unsigned;
}

/** The amount without its currency, for an order's lines: "1,234.50". */
export function formatAmount(cents: number, currency: string): string {
  return amountText(cents, currency).replace(/\d+/, (whole) =>
    whole.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** "$1,234.50", "¥980", "KWD 1.255". */
export function formatMoney(cents: number, currency: string): string {
  const sign = currencySign(currency);
  const gap = /[a-zčł]$/i.test(sign) ? '\u00a0' : '';
  return `${cents < 0 ? '-' : ''}${sign}${gap}${formatAmount(Math.abs(cents), currency)}`;
}

/** Reads an amount as people type or paste it, and refuses any form that has two readings. */
export function parseMoney(
  typed: string,
  currency: string,
  maxCents: number = maxSpendCents(currency),
): ParsedMoney {
  const text = plainText(typed);
  if (text === '') return { ok: true, cents: null };
  // An option's price is often written as what it adds: "+1.50".
  const number = withoutCurrency(text.replace(/^\+\s*(?=\S)/, ''), currency)
    .replace(/[\u066b。]/g, '.')
    .replace(/[\u066c’]/g, "'")
    .replace(/\s+/g, ' ')
    // As menus write a round amount: "12,-" and "25k".
    .replace(/(\d[.,]) ?[-–—]{1,2}$/, (_, whole: string) => `${whole}0`)
    .replace(/^(\d+) ?k$/, (all, thousands: string) =>
      shownDigits(currency) === 0 ? `${thousands}000` : all,
    );
  if (/^[-−–(]/.test(number)) return refuse('An amount cannot be negative.');
  const digits = currencyDigits(currency);
  const example = shownDigits(currency) ? amountText(125 * 10 ** (digits - 1), currency) : '980';
  const unreadable = refuse(`That is not an amount in ${currency}. Type it like ${example}.`);
  if (!/^[\d., ']+$/.test(number) || !/\d/.test(number)) return unreadable;

  const [, head, mark, tail] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(number) ?? [];
  const threeDecimals = shownDigits(currency) === 3 && mark === '.';
  if (mark && !marksThousands(mark, currency) && !threeDecimals) {
    const asDecimals = `${head}.${tail?.slice(0, digits)}`;
    return refuse(`${number} can be read two ways. Type ${head}${tail} or ${asDecimals}.`);
  }

  const parts = GROUPED.test(number) && !threeDecimals ? [number, ''] : splitDecimals(number);
  if (!parts) return unreadable;
  const [whole = '', decimals = ''] = parts;
  if (/[1-9]/.test(decimals.slice(digits)) || decimals.length > Math.max(digits, 2)) {
    return refuse(
      digits ? `${currency} has only ${digits} decimals.` : `${currency} has no decimals.`,
    );
  }
  const cents = Number(whole.replace(/\D/g, '') + decimals.slice(0, digits).padEnd(digits, '0'));
  if (cents > maxCents) return refuse(`The most allowed is ${formatMoney(maxCents, currency)}.`);
  return { ok: true, cents };
}

function splitDecimals(number: string): [whole: string, decimals: string] | null {
  const [, whole = number, mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  const wellFormed =
    /^\d*$/.test(whole) || (GROUPED.test(whole) && !(mark && whole.includes(mark)));
  return wellFormed ? [whole, decimals] : null;
}

function withoutCurrency(text: string, currency: string): string {
  const lower = text.toLowerCase();
  for (const mark of currencyMarks(currency).map((each) => each.toLowerCase())) {
    // The dot of an abbreviation such as "Rs." is not a decimal point; the one in "$.50" is.
    const forms = /[a-z]$/.test(mark) && mark.length < 3 ? [`${mark}.`, mark] : [mark];
    for (const form of forms) {
      if (lower.startsWith(form)) return lower.slice(form.length).trim();
      if (lower.endsWith(form)) return lower.slice(0, -form.length).trim();
    }
  }
  return lower;
}

function refuse(message: string): ParsedMoney {
  return { ok: false, message };
}

/** A total shared out, to the nearest minor unit; null when there is nobody to share it. */
export function centsEach(totalCents: number, count: number): number | null {
  return count > 0 ? Math.round(totalCents / count) : null;
}

/** The same written amount in another currency's minor units: a fraction if it has too few. */
export function sameAmountIn(cents: number, from: string, to: string): number {
  return (cents * 10 ** currencyDigits(to)) / 10 ** currencyDigits(from);
}
