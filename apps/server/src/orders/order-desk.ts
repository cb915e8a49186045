// Reads all that a group of orders must know about its store, most often in one round trip.
import { DAY, isoOf, type OrderRequest } from '@roq/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { withFieldsOf } from '../db/records';
import type { Db } from '../db/schema';
import { anyOf } from '../db/sql';
import type { StoreWriter } from '../db/store-writer';
import type { Transaction } from '../db/transaction';
import { calendarWith } from '../stores/opening';
import { tableSecretOf, type OrderDesk, type TableInUse } from './decide';

async function readTables(
  db: Db,
  storeId: string,
  requests: OrderRequest[],
): Promise<TableInUse[]> {
  const dineIn = requests.filter(({ channel }) => channel === 'dine_in');
  if (dineIn.length === 0) return [];
  const tables = withFieldsOf('table', db.selectFrom('dining_tables'))
    .select(
      sql<number | null>`(
        SELECT round FROM orders WHERE "tableId" = dining_tables.id AND "archivedAt" IS NULL
        ORDER BY round DESC LIMIT 1)`.as('lastRound'),
    )
    .where('storeId', '=', storeId);
  if (dineIn.some(({ tableId, tableCode }) => !tableId && !tableCode)) return tables.execute();

  const ids = dineIn.flatMap(({ tableId }) => tableId ?? []);
  const codes = dineIn.flatMap(({ tableCode }) => (tableCode ? tableSecretOf(tableCode) : []));
  return tables.where((eb) => eb('id', '=', anyOf(ids)).or('code', '=', anyOf(codes))).execute();
}

async function readLastNumbers(
  db: Db,
  storeId: string,
  dates: string[],
): Promise<Map<string, number>> {
  const { rows } = await sql<{ date: string; number: number }>`
    SELECT last.* FROM unnest(${dates}::date[]) day, LATERAL (
      SELECT date, number::int FROM orders WHERE "storeId" = ${storeId} AND date = day
      ORDER BY number::int DESC LIMIT 1) last`.execute(db);
  return new Map(rows.map(({ date, number }) => [date, number]));
}

/**
 * Locks the store. The reads travel with the lock, and the database runs them once it is held. The
 * store's zone is not known until then, so they cover each date that it could be there.
 */
export async function openDesk(
  database: Database,
  transaction: Transaction,
  storeId: string,
  requests: OrderRequest[],
): Promise<{ writer: StoreWriter; desk: OrderDesk }> {
  const { db } = transaction;
  const utcDate = (days: number): string => isoOf(database.clock.now() + days * DAY).slice(0, 10);
  const itemIds = [...new Set(requests.flatMap(({ lines }) => lines.map(({ itemId }) => itemId)))];
  const [writer, holidays, items, tables, lastNumbers] = await Promise.all([
    database.lockStore(transaction, storeId),
    withFieldsOf('holiday', db.selectFrom('holidays'))
      .where('storeId', '=', storeId)
      .where('endDate', '>=', utcDate(-3))
      .where('startDate', '<=', utcDate(3))
      .execute(),
    withFieldsOf('menuItem', db.selectFrom('menu_items'))
      .where('storeId', '=', storeId)
      .where('id', '=', anyOf(itemIds))
      .execute(),
    readTables(db, storeId, requests),
    readLastNumbers(db, storeId, [-1, 0, 1].map(utcDate)),
  ]);

  const groupIds = items.flatMap((item) => item.optionGroupIds);
  const [groups, deleted] = await Promise.all([
    groupIds.length > 0
      ? writer.select('optionGroup').where('id', '=', anyOf(groupIds)).execute()
      : [],
    items.length < itemIds.length
      ? db
          .selectFrom('deleted_dishes')
          .select(['id', 'name'])
          .where('storeId', '=', storeId)
          .where('id', '=', anyOf(itemIds))
          .execute()
      : [],
  ]);

  const { store, now, at, today } = writer;
  return {
    writer,
    desk: {
      store,
      now,
      at,
      today,
      calendar: calendarWith(writer, holidays),
      items: new Map(items.map((item) => [item.id, item])),
      optionGroups: new Map(groups.map((group) => [group.id, group])),
      deletedNames: new Map(deleted.map(({ id, name }) => [id, name])),
      tables,
      lastNumber: lastNumbers.get(today) ?? 0,
    },
  };
}
