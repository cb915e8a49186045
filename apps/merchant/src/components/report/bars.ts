// Turns a report's series into few enough bars to read on a phone, whatever the range.
import {
  countOf,
  currencyDigits,
  formatDate,
  sumOf,
  sumOfTotals,
  type SpendReport,
} from '@roq/domain';
import { rangeWords } from './figures';

export interface Bar {
  /** Short, under the bar. */
  tick: string;
  /** In full, for the table and for a screen reader. */
  name: string;
  totalCents: number;
  /** "3 parties", "86 bills". */
  detail: string;
}

/** The spend report counts parties, and the sales report bills. */
type Sums = { totalCents: number } & ({ parties: number } | { bills: number });

const MOST_BARS = 31;
const DAYS_IN_WEEK = 7;
const LARGE_PARTY = 8;

/** Adds up each run of neighbours that share a key. */
function mergeRuns<Item extends Sums>(
  items: Item[],
  keyOf: (item: Item, index: number) => string | number,
  describe: (first: Item, last: Item) => Pick<Bar, 'tick' | 'name'>,
): Bar[] {
  const runs = new Map<string | number, [Item, ...Item[]]>();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    const run = runs.get(key);
    if (run) run.push(item);
    else runs.set(key, [item]);
  });
  return [...runs.values()].map((run) => {
    const [first] = run;
    const count = sumOf<Sums>(run, (sums) => ('bills' in sums ? sums.bills : sums.parties));
    return {
      ...describe(first, run.at(-1) ?? first),
      totalCents: sumOfTotals(run),
      detail: 'bills' in first ? countOf(count, 'bill') : countOf(count, 'party', 'parties'),
    };
  });
}

export function hourBars(byHour: (Sums & { hour: number })[]): Bar[] {
  return mergeRuns(
    byHour,
    ({ hour }) => hour,
    ({ hour }) => {
      const digits = String(hour).padStart(2, '0');
      return { tick: `${hour}h`, name: `${digits}:00 – ${digits}:59` };
    },
  );
}

/** Days up to a month, then weeks counted back from the last day, then calendar months. */
export function dateBars(byDay: (Sums & { date: string })[]): { unit: string; bars: Bar[] } {
  const days = byDay.length;
  const group = (pattern: string, keyOf: (date: string, index: number) => string | number): Bar[] =>
    mergeRuns(
      byDay,
      ({ date }, index) => keyOf(date, index),
      (first, last) => ({
        tick: formatDate(first.date, pattern),
        name: rangeWords({ from: first.date, to: last.date }),
      }),
    );
  if (days <= MOST_BARS) {
    return { unit: 'day', bars: group(days <= DAYS_IN_WEEK ? 'ddd' : 'D MMM', (date) => date) };
  }
  if (days <= 26 * DAYS_IN_WEEK) {
    const weeksBack = (index: number): number => Math.floor((days - 1 - index) / DAYS_IN_WEEK);
    return { unit: 'week', bars: group('D MMM', (_, index) => weeksBack(index)) };
  }
  return { unit: 'month', bars: group('MMM ’YY', (date) => date.slice(0, 7)) };
}

export function partySizeBars(byPartySize: SpendReport['byPartySize']): Bar[] {
  return mergeRuns(
    byPartySize,
    ({ partySize }) => Math.min(partySize, LARGE_PARTY),
    ({ partySize }) =>
      partySize < LARGE_PARTY
        ? { tick: String(partySize), name: `Parties of ${partySize}` }
        : { tick: `${LARGE_PARTY}+`, name: `Parties of ${LARGE_PARTY} or more` },
  );
}

/** At most four characters above a bar, in whole units of the currency: "148", "1.2k", "35M". */
export function shortAmount(cents: number, currency: string): string {
  let amount = cents / 10 ** currencyDigits(currency);
  const suffixes = ['', 'k', 'M', 'B', 'T'];
  while (Math.round(amount) >= 1000 && suffixes.length > 1) {
    amount /= 1000;
    suffixes.shift();
  }
  return `${amount < 10 ? Number(amount.toFixed(1)) : Math.round(amount)}${suffixes[0]}`;
}

/** Every how many bars a label of `characters` fits, when each bar has `slot` dp. */
export function labelStep(slot: number, characters: number, characterWidth: number): number {
  return Math.max(1, Math.ceil(((characters + 0.5) * characterWidth) / slot));
}
