// Turns a report's series into few enough bars to read on a phone, whatever the range.
import { currencyDigits, formatDate, type SpendReport } from '@roq/domain';
import { rangeWords } from './figures';

export interface Bar {
  /** Short, under the bar. */
  tick: string;
  /** In full, for the table and for a screen reader. */
  name: string;
  totalCents: number;
  parties: number;
}

type Sums = Pick<Bar, 'totalCents' | 'parties'>;

const MOST_BARS = 31;
const DAYS_IN_WEEK = 7;
const LARGE_PARTY = 8;

/** Adds up each run of neighbours that share a key. */
function mergeRuns<Item extends Sums>(
  items: Item[],
  keyOf: (item: Item, index: number) => string | number,
  describe: (first: Item, last: Item) => Pick<Bar, 'tick' | 'name'>,
): Bar[] {
  const runs = new Map<string | number, Sums & { first: Item; last: Item }>();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    const run = runs.get(key);
    runs.set(key, {
      first: run?.first ?? item,
      last: item,
      totalCents: (run?.totalCents ?? 0) + item.totalCents,
      parties: (run?.parties ?? 0) + item.parties,
    });
  });
  return [...runs.values()].map(({ first, last, ...sums }) => ({
    ...describe(first, last),
    ...sums,
  }));
}

export function hourBars(byHour: SpendReport['byHour']): Bar[] {
  return byHour.map(({ hour, ...sums }) => {
    const digits = String(hour).padStart(2, '0');
    return { tick: `${hour}h`, name: `${digits}:00 – ${digits}:59`, ...sums };
  });
}

/** Days up to a month, then weeks counted back from the last day, then calendar months. */
export function dateBars(byDay: SpendReport['byDay']): { unit: string; bars: Bar[] } {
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
