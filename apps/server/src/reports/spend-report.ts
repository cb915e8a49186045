import {
  addDays,
  centsEach,
  daysBetween,
  type DateRange,
  type SpendFigures,
  type SpendReport,
} from '@roq/domain';
import { sql } from 'kysely';
import type { StoreReader } from '../db/store-reader';
import { addTally, seriesOf, type Tally } from '../tickets/tally';

const USUAL_SAMPLE = 100;
const FEWEST_FOR_USUAL = 3;

/** Of `[value, count]` pairs in rising order. */
function median(counts: [number, number][]): number | null {
  const total = counts.reduce((sum, [, count]) => sum + count, 0);
  const nth = (rank: number): number => {
    let seen = 0;
    return counts.find(([, count]) => (seen += count) > rank)?.[0] ?? 0;
  };
  return total === 0 ? null : (nth(Math.floor((total - 1) / 2)) + nth(Math.floor(total / 2))) / 2;
}

function figuresOf(range: DateRange, tally: Tally): SpendFigures {
  const {
    cents = 0,
    parties = 0,
    guests = 0,
    taken = 0,
    served = 0,
    skipped = 0,
    left = 0,
    lostGuests = 0,
  } = tally;
  return {
    ...range,
    totalCents: cents,
    parties,
    guests,
    perPartyCents: centsEach(cents, parties),
    perGuestCents: centsEach(cents, guests),
    taken,
    served,
    missing: served - parties,
    recordedShare: served ? parties / served : null,
    skipped,
    left,
    lostShare: taken ? (skipped + left) / taken : null,
    lostEstimateCents: centsEach(cents * lostGuests, guests),
    medianWaitMinutes: median(seriesOf(tally, 'wait')),
    medianQuotedMinutes: median(seriesOf(tally, 'quote')),
    medianQuoteErrorMinutes: median(seriesOf(tally, 'quoteError')),
  };
}

function barOf(
  tally: Tally,
  by: 'hour' | 'size',
  value: number,
): { totalCents: number; parties: number } {
  return {
    totalCents: tally[`${by}Cents:${value}`] ?? 0,
    parties: tally[`${by}Parties:${value}`] ?? 0,
  };
}

export async function spendReport(
  { db, store }: StoreReader,
  range: DateRange,
): Promise<SpendReport> {
  const length = daysBetween(range.from, range.to) + 1;
  const before = { from: addDays(range.from, -length), to: addDays(range.from, -1) };
  const days = await db
    .selectFrom('queue_days')
    .select(['date', 'tally'])
    .where('storeId', '=', store.id)
    .where('date', '>=', before.from)
    .where('date', '<=', range.to)
    .orderBy('date')
    .execute();

  const [current, previous]: [Tally, Tally] = [{}, {}];
  for (const { date, tally } of days) addTally(date < range.from ? previous : current, tally);
  const tallyOn = new Map(days.map(({ date, tally }) => [date, tally]));
  const hours = seriesOf(current, 'hourParties').map(([hour]) => hour);
  const [firstHour = 0, lastHour = -1] = [hours[0], hours.at(-1)];

  return {
    ...figuresOf(range, current),
    previous: figuresOf(before, previous),
    lastMissingDate:
      days.findLast(
        ({ date, tally: { served = 0, parties = 0 } }) => date >= range.from && served > parties,
      )?.date ?? null,
    byDay: Array.from({ length }, (_, index) => {
      const date = addDays(range.from, index);
      const { cents = 0, parties = 0 } = tallyOn.get(date) ?? {};
      return { date, totalCents: cents, parties };
    }),
    byHour: Array.from({ length: lastHour - firstHour + 1 }, (_, index) => ({
      hour: firstHour + index,
      ...barOf(current, 'hour', firstHour + index),
    })),
    byPartySize: seriesOf(current, 'sizeParties').map(([partySize]) => ({
      partySize,
      ...barOf(current, 'size', partySize),
    })),
  };
}

/** A median, so that one slipped decimal point does not become the store's usual. */
export async function usualSpendPerGuest(reader: StoreReader): Promise<number | null> {
  const recent = await reader
    .from('ticket')
    .select(sql<number>`"spendCents" / "partySize"`.as('perGuest'))
    .where('date', '>=', addDays(reader.today, -90))
    .where('spendCents', '>', 0)
    .orderBy('date', 'desc')
    .orderBy('number', 'desc')
    .limit(USUAL_SAMPLE)
    .execute();
  if (recent.length < FEWEST_FOR_USUAL) return null;
  const counts = recent
    .map(({ perGuest }): [number, number] => [perGuest, 1])
    .sort(([a], [b]) => a - b);
  return Math.round(median(counts) ?? 0);
}
