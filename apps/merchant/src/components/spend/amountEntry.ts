// What the keypad does to the typed amount. The text stays text, so that keys, a hardware
// keyboard and a paste all go through `parseMoney`, and none of them can mean something else.
import { amountText, currencyDigits, parseMoney, shownDigits } from '@roq/domain';

export const ERASE = 'erase';

export interface AmountEntry {
  text: string;
  /** The text was put there for the user, so the next key starts over. */
  offered: boolean;
}

export function entryOf(cents: number | null, currency: string): AmountEntry {
  if (cents === null) return { text: '', offered: false };
  return { text: amountText(cents, currency), offered: true };
}

/** A currency that shows no decimals gets zeros where the point would be. */
function pointKey(currency: string): string {
  if (shownDigits(currency) > 0) return '.';
  return currencyDigits(currency) > 0 ? '000' : '00';
}

export function keyRows(currency: string): string[][] {
  return [
    ['1', '2', '3'],
    ['4', '5', '6'],
    ['7', '8', '9'],
    [pointKey(currency), '0', ERASE],
  ];
}

/** Null for a key that would leave no amount: a second point, or one digit too many. */
export function afterKey(entry: AmountEntry, key: string, currency: string): AmountEntry | null {
  if (key === ERASE) return { text: [...entry.text].slice(0, -1).join(''), offered: false };
  const text = `${entry.offered ? '' : entry.text}${key}`
    .replace(/^0+(?=\d)/, '')
    .replace(/^\./, '0.');
  return parseMoney(text, currency).ok ? { text, offered: false } : null;
}
