// Reads all that a group of orders must know about its store, most often in one round trip.
import { DAY, isoOf, type Bill, type Sitting, type Table } from '@roq/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { withFieldsOf } from '../db/records';
import type { Db } from '../db/schema';
import type { StoreWriter } from '../db/store-writer';
import type { Transaction } from '../db/transaction';
import { calendarWith } from '../stores/opening';
import { tableSecretOf, type OrderDesk, type Placement } from './decide';
import { readMenuPart } from './menu-lines';

type Parties = [Sitting[], Bill[]];

function readParties(db: Db, storeId: string, ids: RawBuilder<string[]>): Promise<Parties> {
  return Promise.all([
    withFieldsOf('sitting', db.selectFrom('sittings'))
      .where(sql<SqlBool>`"storeId" = ${storeId} AND id = ANY(${ids})`)
      .execute(),
    withFieldsOf('bill', db.selectFrom('bills'))
      // Not by its state, which would tempt the planner to read every store's open bills.
      .where(sql<SqlBool>`"sittingId" = ANY(${ids}) AND "closedAt" IS NULL`)
      .orderBy('id')
      .execute(),
  ]);
}

/** The tables that the requests name, or all of them if one names none, and who is at them. */
async function readFloor(
  db: Db,
  storeId: string,
  dineIn: Placement[],
): Promise<[Table[], Parties]> {
  if (dineIn.length === 0) return [[], [[], []]];
  const requests = dineIn.map(({ request }) => request);
  const sittingIds = requests.flatMap(({ sittingId }) => sittingId ?? []);
  const ids = requests.flatMap(({ tableId }) => tableId ?? []);
  const codes = requests.flatMap(({ tableCode }) => (tableCode ? tableSecretOf(tableCode) : []));
  const named = requests.every(
    ({ sittingId, tableId, tableCode }) => sittingId || tableId || tableCode,
  )
    ? sql<SqlBool>`"storeId" = ${storeId} AND (id = ANY(${ids}) OR code = ANY(${codes}))`
    : sql<SqlBool>`"storeId" = ${storeId}`;
  const present = sql<string[]>`ARRAY(
    SELECT "sittingId" FROM dining_tables WHERE ${named} UNION ALL SELECT unnest(${sittingIds}::uuid[]))`;
  return Promise.all([
    withFieldsOf('table', db.selectFrom('dining_tables')).where(named).execute(),
    readParties(db, storeId, present),
  ]);
}

interface LastSitting {
  customerId: string;
  sittingId: string;
  hasMoved: boolean | null;
}

/** The sitting in which each customer last ordered. */
async function readLastSittings(db: Db, dineIn: Placement[]): Promise<LastSitting[]> {
  const customerIds = dineIn.flatMap(({ customer }) => customer?.id ?? []);
  if (customerIds.length === 0) return [];
  const { rows } = await sql<LastSitting>`
    SELECT last.*, (
      SELECT "endedAt" IS NULL AND json_array_length("formerTableIds") > 0
      FROM sittings WHERE id = last."sittingId") AS "hasMoved"
    FROM unnest(${customerIds}::uuid[]) customer, LATERAL (
      SELECT "customerId", "sittingId" FROM orders
      WHERE "customerId" = customer AND "sittingId" IS NOT NULL
      ORDER BY id DESC LIMIT 1) last`.execute(db);
  return rows;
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
  const [writer, holidays, menu, [tables, [sittings, openBills]], lastSittings, lastNumbers] =
    await Promise.all([
      database.lockStore(transaction, storeId),
      withFieldsOf('holiday', db.selectFrom('holidays'))
        .where('storeId', '=', storeId)
        .where('endDate', '>=', utcDate(-3))
        .execute(),
      readMenuPart(
        db,
        storeId,
        placements.flatMap(({ request }) => request.lines),
      ),
      readFloor(db, storeId, dineIn),
      readLastSittings(db, dineIn),
      readLastNumbers(db, storeId, [-2, -1, 0, 1].map(utcDate)),
    ]);
  // A guest of a party that has moved may order by the code of a table where it no longer is.
  const elsewhere = lastSittings.flatMap(({ sittingId, hasMoved }) =>
    hasMoved && !sittings.some(({ id }) => id === sittingId) ? sittingId : [],
  );
  if (elsewhere.length > 0) {
    const [moved, theirBills] = await readParties(db, storeId, sql`${elsewhere}::uuid[]`);
    sittings.push(...moved);
    openBills.push(...theirBills);
  }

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
      lastSittings: new Map(lastSittings.map((last) => [last.customerId, last.sittingId])),
      lastNumber: Math.max(0, ...numbers),
    },
  };
}
