// Reads all that a group of orders must know about its store, most often in one round trip.
import { DAY, isoOf, type Bill, type Sitting, type Table } from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { withFieldsOf } from '../db/records';
import type { Db } from '../db/schema';
import { anyOf } from '../db/sql';
import type { StoreWriter } from '../db/store-writer';
import type { Transaction } from '../db/transaction';
import { calendarWith } from '../stores/opening';
import { tableSecretOf, type OrderDesk, type Placement } from './decide';
import { readMenuPart } from './menu-lines';

async function readTables(db: Db, storeId: string, dineIn: Placement[]): Promise<Table[]> {
  if (dineIn.length === 0) return [];
  const requests = dineIn.map(({ request }) => request).filter(({ sittingId }) => !sittingId);
  const tables = withFieldsOf('table', db.selectFrom('dining_tables')).where(
    'storeId',
    '=',
    storeId,
  );
  if (requests.some(({ tableId, tableCode }) => !tableId && !tableCode)) return tables.execute();

  const ids = requests.flatMap(({ tableId }) => tableId ?? []);
  const codes = requests.flatMap(({ tableCode }) => (tableCode ? tableSecretOf(tableCode) : []));
  return tables.where((eb) => eb('id', '=', anyOf(ids)).or('code', '=', anyOf(codes))).execute();
}

/** The sitting in which each customer last ordered. */
async function readLastSittings(db: Db, dineIn: Placement[]): Promise<Map<string, string>> {
  const customerIds = dineIn.flatMap(({ customer }) => customer?.id ?? []);
  if (customerIds.length === 0) return new Map();
  const { rows } = await sql<{ customerId: string; sittingId: string }>`
    SELECT last.* FROM unnest(${customerIds}::uuid[]) customer, LATERAL (
      SELECT "customerId", "sittingId" FROM orders
      WHERE "customerId" = customer AND "sittingId" IS NOT NULL
      ORDER BY id DESC LIMIT 1) last`.execute(db);
  return new Map(rows.map(({ customerId, sittingId }) => [customerId, sittingId]));
}

async function readLastNumbers(
  db: Db,
  storeId: string,
  dates: string[],
): Promise<{ date: string; number: number }[]> {
  const { rows } = await sql<{ date: string; number: number }>`
    SELECT last.* FROM unnest(${dates}::date[]) day, LATERAL (
      SELECT date, number::int FROM orders WHERE "storeId" = ${storeId} AND date = day
      ORDER BY number::int DESC LIMIT 1) last`.execute(db);
  return rows;
}

function readParties(writer: StoreWriter, sittingIds: string[]): Promise<[Sitting[], Bill[]]> {
  const ids = [...new Set(sittingIds)];
  const openBills = writer
    .select('bill')
    .where('sittingId', '=', anyOf(ids))
    .where(sql<SqlBool>`state = 'open'`)
    .orderBy('id');
  return Promise.all([writer.findAll('sitting', ids), ids.length > 0 ? openBills.execute() : []]);
}

/**
 * Locks the store. The reads travel with the lock, and the database runs them once it is held. The
 * store's zone is not known until then, so they cover each date that it could be there.
 */
export async function openDesk(
  database: Database,
  transaction: Transaction,
  storeId: string,
  placements: Placement[],
): Promise<{ writer: StoreWriter; desk: OrderDesk }> {
  const { db } = transaction;
  const utcDate = (days: number): string => isoOf(database.clock.now() + days * DAY).slice(0, 10);
  const dineIn = placements.filter(({ request }) => request.channel === 'dine_in');
  const [writer, holidays, menu, tables, lastSittings, lastNumbers] = await Promise.all([
    database.lockStore(transaction, storeId),
    withFieldsOf('holiday', db.selectFrom('holidays'))
      .where('storeId', '=', storeId)
      .where('endDate', '>=', utcDate(-3))
      .where('startDate', '<=', utcDate(3))
      .execute(),
    readMenuPart(
      db,
      storeId,
      placements.flatMap(({ request }) => request.lines),
    ),
    readTables(db, storeId, dineIn),
    readLastSittings(db, dineIn),
    readLastNumbers(db, storeId, [-2, -1, 0, 1].map(utcDate)),
  ]);
  const [sittings, openBills] = await readParties(writer, [
    ...tables.flatMap(({ sittingId }) => sittingId ?? []),
    ...dineIn.flatMap(({ request }) => request.sittingId ?? []),
    ...lastSittings.values(),
  ]);

  const { store, now, at, zone, serviceDate } = writer;
  // A later date's numbers count too, since other hours may have begun that day already.
  const numbers = lastNumbers.flatMap(({ date, number }) => (date >= serviceDate ? number : []));
  return {
    writer,
    desk: {
      store,
      now,
      at,
      zone,
      serviceDate,
      calendar: calendarWith(writer, holidays),
      menu,
      tables,
      sittings: new Map(sittings.map((sitting) => [sitting.id, sitting])),
      openBills,
      lastSittings,
      lastNumber: Math.max(0, ...numbers),
    },
  };
}
