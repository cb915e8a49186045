import {
  addDays,
  centsEach,
  datesOf,
  daysBetween,
  median,
  sumOf,
  type DateRange,
  type SpendFigures,
  type SpendReport,
} from '@roq/domain';
import { sql } from 'kysely';
import type { StoreReader } from '../db/store-reader';
import { sumsOfDays } from './day-sums';
import { WAIT_BANDS, type QueueSum } from './queue-tally';
import { Tally, type Sum } from './tally';

const USUAL_SAMPLE = 100;
const FEWEST_FOR_USUAL = 3;
const ALWAYS_BELIEVED_GUESTS = 12;
const BELIEVED_TIMES_USUAL = 3;

function medianOf(tally: Tally<QueueSum>, series: QueueSum): number | null {
  const counts = tally.numbers(series);
  const total = sumOf(counts, ({ count }) => count);
  const nth = (rank: number): number => {
    let seen = 0;
    return counts.find(({ count }) => (seen += count) > rank)?.value ?? 0;
  };
  return total === 0 ? null : (nth(Math.floor((total - 1) / 2)) + nth(Math.floor(total / 2))) / 2;
}

/** Anyone can take a number for 200 guests, so a party far above those who paid is not believed. */
function lostParties(tally: Tally<QueueSum>): { guests: number; tooLarge: number } {
  const usual = medianOf(tally, 'size') ?? 0;
  const largest = Math.max(ALWAYS_BELIEVED_GUESTS, BELIEVED_TIMES_USUAL * usual);
  const lost = tally.numbers('lostSize');
  return {
    guests: sumOf(lost, ({ value, count }) => (value <= largest ? value * count : 0)),
    tooLarge: sumOf(lost, ({ value, count }) => (value <= largest ? 0 : count)),
  };
}

function figuresOf(range: DateRange, tally: Tally<QueueSum>): SpendFigures {
  const count = (name: QueueSum): number => tally.get(name).count;
  const { count: parties, amount: cents } = tally.get('spend');
  const [guests, taken, served] = [count('guests'), count('taken'), count('served')];
  const [skipped, left] = [count('skipped'), count('left')];
  const fromBillsCents = tally.get('fromBills').amount;
  const lost = lostParties(tally);
  return {
    ...range,
    totalCents: cents,
    fromBillsCents,
    typedCents: cents - fromBillsCents,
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
    lostEstimateCents: centsEach(cents * lost.guests, guests),
    lostTooLarge: lost.tooLarge,
    medianWaitMinutes: medianOf(tally, 'wait'),
    medianQuotedMinutes: medianOf(tally, 'quote'),
    medianQuoteErrorMinutes: medianOf(tally, 'quoteError'),
  };
}

function barOf({ count, amount }: Sum): { totalCents: number; parties: number } {
  return { totalCents: amount, parties: count };
}

function byWait(tally: Tally<QueueSum>): SpendReport['byWait'] {
  return tally.numbers('bandWaited').map(({ value: band, count: waited }) => {
    const spend = tally.get(['bandSpend', band]);
    const next = WAIT_BANDS.find((from) => from > band);
    return {
      fromMinutes: band,
      toMinutes: next === undefined ? null : next - 1,
      ...barOf(spend),
      perGuestCents: centsEach(spend.amount, tally.get(['bandGuests', band]).count),
      waited,
      lostShare: tally.get(['bandLost', band]).count / waited,
    };
  });
}

function byTableSize(tally: Tally<QueueSum>): SpendReport['byTableSize'] {
  return tally.numbers('seatTakings').map(({ value: seats, count, amount }) => {
    const minutes = tally.get(['seatMinutes', seats]).count;
    return {
      seats,
      sittings: count,
      totalCents: amount,
      meanMinutes: Math.round(minutes / count),
      perSeatHourCents: centsEach(amount * 60, seats * minutes),
    };
  });
}

async function periodBefore(reader: StoreReader, { from, to }: DateRange): Promise<SpendFigures> {
  const before = { from: addDays(from, -daysBetween(from, to) - 1), to: addDays(from, -1) };
  const tally = new Tally<QueueSum>();
  for await (const [, day] of sumsOfDays(reader, 'queue', before)) tally.include(day);
  return figuresOf(before, tally);
}

export async function spendReport(
  reader: StoreReader,
  range: DateRange,
  { compare }: { compare: boolean },
): Promise<SpendReport> {
  const tally = new Tally<QueueSum>();
  const spends = new Map<string, Sum>();
  let lastMissingDate = null;
  for await (const [date, day] of sumsOfDays(reader, 'queue', range)) {
    tally.include(day);
    const spend = Tally.pick<QueueSum>(day, 'spend');
    spends.set(date, spend);
    if (Tally.pick<QueueSum>(day, 'served').count > spend.count) lastMissingDate = date;
  }

  return {
    ...figuresOf(range, tally),
    previous: compare ? await periodBefore(reader, range) : null,
    lastMissingDate,
    byDay: datesOf(range).map((date) => ({
      date,
      ...barOf(spends.get(date) ?? { count: 0, amount: 0 }),
    })),
    byHour: tally.hours('hour').map(({ hour, ...sum }) => ({ hour, ...barOf(sum) })),
    byPartySize: tally.numbers('size').map(({ value, ...sum }) => ({
      partySize: value,
      ...barOf(sum),
    })),
    byWait: byWait(tally),
    byTableSize: byTableSize(tally),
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
  return Math.round(median(recent.map(({ perGuest }) => perGuest)) ?? 0);
}
