import {
  addDays,
  datesOf,
  historyChannelSchema,
  TAKEN_OFF_KINDS,
  TILL_METHODS,
  type DateRange,
  type SalesReport,
  type TakenOff,
  type TakenOffKind,
} from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import type { StoreReader } from '../db/store-reader';
import { sumsOfDays } from './day-sums';
import type { SalesSum } from './sales-tally';
import { Tally, type Sum } from './tally';

const LISTED_TAKEN_OFF = 200;
const LISTED_OF_OTHER_DAYS = 500;

/** `counts` says how many each day has, the earliest first, so only the days listed are read. */
async function latestTakenOff(
  reader: StoreReader,
  counts: [date: string, count: number][],
  kind: TakenOffKind | undefined,
): Promise<TakenOff[]> {
  let later = 0;
  const [from] =
    counts.findLast(([, count]) => (later += count) >= LISTED_TAKEN_OFF) ?? counts[0] ?? [];
  const [to] = counts.at(-1) ?? [];
  const listed: TakenOff[] = [];
  if (!from || !to) return listed;
  for await (const [, day] of sumsOfDays(reader, 'takenOff', { from, to })) {
    listed.push(...day.filter((each) => !kind || each.kind === kind));
  }
  return listed.reverse();
}

/** Bills whose money is in another day's till than the day that they count on. */
async function closedOnOtherDays(
  reader: StoreReader,
  { from, to }: DateRange,
): Promise<SalesReport['closedOnOtherDays']> {
  const crossing = (
    inside: 'serviceDate' | 'closedOn',
    outside: typeof inside,
  ): Promise<SalesReport['closedOnOtherDays']> =>
    reader
      .from('bill')
      .select(['id', 'heading', 'state', 'serviceDate', 'closedOn', 'totalCents', 'payments'])
      .where(sql<SqlBool>`"closedOn" <> "serviceDate"`)
      .where(inside, '>=', from)
      .where(inside, '<=', to)
      .where(sql<SqlBool>`${sql.ref(outside)} NOT BETWEEN ${from} AND ${to}`)
      .orderBy(inside)
      .limit(LISTED_OF_OTHER_DAYS)
      .execute();
  const bills = [crossing('serviceDate', 'closedOn'), crossing('closedOn', 'serviceDate')];
  return (await Promise.all(bills)).flat();
}

async function takingsOn(reader: StoreReader, date: string): Promise<number> {
  for await (const [, day] of sumsOfDays(reader, 'sales', { from: date, to: date })) {
    return Tally.pick<SalesSum>(day, 'takings').amount;
  }
  return 0;
}

function barOf({ count, amount }: Sum): { totalCents: number; bills: number } {
  return { totalCents: amount, bills: count };
}

export async function salesReport(
  reader: StoreReader,
  range: DateRange,
  { compare, listed }: { compare: boolean; listed: TakenOffKind | undefined },
): Promise<SalesReport> {
  const tally = new Tally<SalesSum>();
  const takings = new Map<string, Sum>();
  const takenOff: [string, number][] = [];
  for await (const [date, day] of sumsOfDays(reader, 'sales', range)) {
    tally.include(day);
    takings.set(date, Tally.pick<SalesSum>(day, 'takings'));
    const { count } = Tally.pick<SalesSum>(day, listed ? ['takenOff', listed] : 'takenOff');
    if (count > 0) takenOff.push([date, count]);
  }
  const cents = (name: SalesSum): number => tally.get(name).amount;

  return {
    ...range,
    ...barOf(tally.get('takings')),
    weekBeforeCents:
      compare && range.from === range.to ? await takingsOn(reader, addDays(range.to, -7)) : null,
    guests: tally.get('guests').count,
    subtotalCents: cents('subtotalCents'),
    discountCents: cents('discountCents'),
    compCents: cents('compCents'),
    serviceCents: cents('serviceCents'),
    deliveryFeeCents: cents('deliveryFeeCents'),
    taxCents: cents('taxCents'),
    tipCents: cents('tipCents'),
    byMethod: TILL_METHODS.map((method) => ({
      method,
      totalCents: tally.get(['method', method]).amount,
    })).filter(({ totalCents }) => totalCents !== 0),
    byChannel: historyChannelSchema.options
      .map((channel) => ({ channel, ...barOf(tally.get(['channel', channel])) }))
      .filter(({ totalCents, bills }) => totalCents !== 0 || bills > 0),
    byHour: tally.hours('hour').map(({ hour, ...sum }) => ({ hour, ...barOf(sum) })),
    byDay: datesOf(range).map((date) => ({
      date,
      ...barOf(takings.get(date) ?? { count: 0, amount: 0 }),
    })),
    dishes: tally
      .series('dish')
      .map(({ value, count, amount }) => ({ name: value, qty: count, totalCents: amount }))
      .sort((a, b) => b.totalCents - a.totalCents || b.qty - a.qty),
    takenOffByKind: TAKEN_OFF_KINDS.map((kind) => {
      const { count, amount } = tally.get(['takenOff', kind]);
      return { kind, count, totalCents: amount };
    }).filter(({ count }) => count > 0),
    takenOff: await latestTakenOff(reader, takenOff, listed),
    closedOnOtherDays: await closedOnOtherDays(reader, range),
  };
}
