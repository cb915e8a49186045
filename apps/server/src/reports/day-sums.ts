// Keeps each service day's sums. A trigger empties them when one of the day's records changes, so
// no write can forget to, and they are rebuilt here when a report or the hourly job finds them so.
import { addDays, type DateRange, type TakenOff } from '@roq/domain';
import type { StoredTally } from '../db/schema';
import { asColumns } from '../db/sql';
import { letOthersIn, type Steps } from '../db/steps';
import type { StoreReader } from '../db/store-reader';
import type { Services } from '../services';
import { readDay } from './day-records';
import { tallyQueue } from './queue-tally';
import { tallySales } from './sales-tally';
import { takenOffOn } from './taken-off';

const DAYS_PER_STEP = 31;
const MOST_TRIES = 3;

interface DaySums {
  sales: StoredTally;
  queue: StoredTally;
  takenOff: TakenOff[];
}

/** A day that changed meanwhile may have been read half before and half after, so it starts again. */
async function* rebuild(reader: StoreReader, date: string): AsyncGenerator<void, DaySums> {
  const { db, store, zone } = reader;
  for (let tries = 1; ; tries++) {
    const { changedIn } = await db
      .selectFrom('day_sums')
      .select('changedIn')
      .where('storeId', '=', store.id)
      .where('date', '=', date)
      .executeTakeFirstOrThrow();
    const records = yield* readDay(reader, date);
    const takenOff = takenOffOn(records);
    const sales = tallySales(records, takenOff, zone).stored();
    const sums = { sales, queue: tallyQueue(records).stored(), takenOff };
    yield;
    const changed = await db
      .updateTable('day_sums')
      .set(asColumns(sums))
      .where('storeId', '=', store.id)
      .where('date', '=', date)
      .where('changedIn', '=', changedIn)
      .executeTakeFirstOrThrow()
      .then(({ numUpdatedRows }) => !numUpdatedRows)
      // A full disk costs the next report some time, and must not hide this one.
      .catch(() => false);
    if (!changed || tries === MOST_TRIES) return sums;
  }
}

async function finish<Result>(steps: AsyncGenerator<void, Result>): Promise<Result> {
  for (let step = await steps.next(); ; step = await steps.next()) {
    if (step.done) return step.value;
    await letOthersIn();
  }
}

/** Every device with the Dashboard open asks at the same moment, and one rebuild serves them all. */
const rebuilding = new Map<string, Promise<DaySums>>();

function rebuildOnce(reader: StoreReader, date: string, changedIn: number): Promise<DaySums> {
  const key = `${reader.store.id} ${date} ${changedIn}`;
  const sums =
    rebuilding.get(key) ?? finish(rebuild(reader, date)).finally(() => rebuilding.delete(key));
  rebuilding.set(key, sums);
  return sums;
}

/** One kind of sums, for each day of the range that has any, the earliest first. */
export async function* sumsOfDays<Kind extends keyof DaySums>(
  reader: StoreReader,
  kind: Kind,
  { from, to }: DateRange,
): AsyncGenerator<[date: string, sums: DaySums[Kind]]> {
  for (let start = from; start <= to; start = addDays(start, DAYS_PER_STEP)) {
    if (start !== from) await letOthersIn();
    const end = addDays(start, DAYS_PER_STEP - 1);
    const days = await reader.db
      .selectFrom('day_sums')
      .select(({ ref }) => ['date', 'changedIn', ref(kind as keyof DaySums).as('kept')])
      .where('storeId', '=', reader.store.id)
      .where('date', '>=', start)
      .where('date', '<=', end < to ? end : to)
      .orderBy('date')
      .execute();
    for (const { date, changedIn, kept } of days) {
      yield [date, (kept as DaySums[Kind]) ?? (await rebuildOnce(reader, date, changedIn))[kind]];
    }
  }
}

/** The days of the range on which anything happened. */
export async function datesIn(reader: StoreReader, { from, to }: DateRange): Promise<string[]> {
  const days = await reader.db
    .selectFrom('day_sums')
    .select('date')
    .where('storeId', '=', reader.store.id)
    .where('date', '>=', from)
    .where('date', '<=', to)
    .orderBy('date')
    .execute();
  return days.map(({ date }) => date);
}

/** The latest first, since after an upgrade those are asked for soonest. */
export async function* rebuildStaleDays({ database }: Services): Steps {
  const stale = await database.everyStore
    .selectFrom('day_sums')
    .innerJoin('stores', 'stores.id', 'day_sums.storeId')
    .selectAll('stores')
    .select('date')
    .where('sales', 'is', null)
    .where('deletedAt', 'is', null)
    .orderBy('date', 'desc')
    .execute();
  for (const { date, ...store } of stale) yield* rebuild(database.reader(store), date);
}
