// Everything that a batch of orders must know about its stores, read in one round trip.
import {
  DAY,
  isoOf,
  normalizeSecret,
  parseCode,
  type Calendar,
  type MenuItem,
  type OptionGroup,
  type OrderRequest,
  type Table,
} from '@roq/domain';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Db } from '../db/schema';
import { anyOf } from '../db/sql';
import type { StoreWriter } from '../db/store-writer';
import type { Transaction } from '../db/transaction';
import { calendarWith } from '../stores/opening';

export type TableInUse = Table & { lastRound: number | null };

/** One store's share. Placing an order updates it, so the next in the batch sees the result. */
export interface OrderDesk {
  writer: StoreWriter;
  calendar: Calendar;
  items: Map<string, MenuItem>;
  optionGroups: Map<string, OptionGroup>;
  deletedNames: Map<string, string>;
  /** Those that the requests name, or all of them when a dine-in request names none. */
  tables: TableInUse[];
  lastNumber: number;
}

interface Wanted {
  storeId: string;
  request: OrderRequest;
}

interface LastNumber {
  storeId: string;
  date: string;
  number: number;
}

export function tableSecretOf(tableCode: string): string {
  return parseCode(tableCode)?.secret ?? normalizeSecret(tableCode);
}

async function readTables(db: Db, wanted: Wanted[]): Promise<TableInUse[]> {
  const dineIn = wanted.filter(({ request }) => request.channel === 'dine_in');
  if (dineIn.length === 0) return [];
  const ids = dineIn.flatMap(({ request }) => request.tableId ?? []);
  const codes = dineIn.flatMap(({ request }) =>
    request.tableCode ? tableSecretOf(request.tableCode) : [],
  );
  const wholeStores = dineIn.flatMap(({ storeId, request }) =>
    request.tableId || request.tableCode ? [] : storeId,
  );
  return db
    .selectFrom('dining_tables')
    .selectAll()
    .select(
      sql<number | null>`(
        SELECT round FROM orders
        WHERE "storeId" = dining_tables."storeId" AND "tableId" = dining_tables.id
          AND "archivedAt" IS NULL
        ORDER BY round DESC LIMIT 1)`.as('lastRound'),
    )
    .where((eb) =>
      eb.or([
        eb('id', '=', anyOf(ids)),
        eb('code', '=', anyOf(codes)),
        eb('storeId', '=', anyOf(wholeStores)),
      ]),
    )
    .execute();
}

/** A store's zone is not known yet, so this covers each date that it could be there. */
async function readLastNumbers(db: Db, storeIds: string[], dates: string[]): Promise<LastNumber[]> {
  const { rows } = await sql<LastNumber>`
    SELECT last.* FROM unnest(${storeIds}::uuid[]) store, unnest(${dates}::date[]) day, LATERAL (
      SELECT "storeId", date, number::int FROM orders WHERE "storeId" = store AND date = day
      ORDER BY number::int DESC LIMIT 1) last`.execute(db);
  return rows;
}

/** Locks the stores. The reads travel with the lock, and the database runs them once it is held. */
export async function openDesks(
  database: Database,
  transaction: Transaction,
  storeIds: string[],
  wanted: Wanted[],
): Promise<Map<string, OrderDesk>> {
  const { db } = transaction;
  const utcDate = (days: number): string => isoOf(database.clock.now() + days * DAY).slice(0, 10);
  const itemIds = [
    ...new Set(wanted.flatMap(({ request }) => request.lines.map(({ itemId }) => itemId))),
  ];
  const [writers, holidays, items, tables, lastNumbers] = await Promise.all([
    database.lockStores(transaction, storeIds),
    db
      .selectFrom('holidays')
      .selectAll()
      .where('storeId', '=', anyOf(storeIds))
      // Wide enough for yesterday and tomorrow in any time zone.
      .where('endDate', '>=', utcDate(-3))
      .where('startDate', '<=', utcDate(3))
      .execute(),
    db.selectFrom('menu_items').selectAll().where('id', '=', anyOf(itemIds)).execute(),
    readTables(db, wanted),
    readLastNumbers(db, storeIds, [-1, 0, 1].map(utcDate)),
  ]);

  const groupIds = items.flatMap((item) => item.optionGroupIds);
  const [groups, deleted] = await Promise.all([
    groupIds.length > 0
      ? db.selectFrom('option_groups').selectAll().where('id', '=', anyOf(groupIds)).execute()
      : [],
    items.length < itemIds.length
      ? db.selectFrom('deleted_dishes').selectAll().where('id', '=', anyOf(itemIds)).execute()
      : [],
  ]);

  return new Map(
    writers.map((writer) => {
      const own = <Row extends { storeId: string }>(rows: Row[]): Row[] =>
        rows.filter(({ storeId }) => storeId === writer.store.id);
      const desk: OrderDesk = {
        writer,
        calendar: calendarWith(writer, own(holidays)),
        items: new Map(own(items).map((item) => [item.id, item])),
        optionGroups: new Map(own(groups).map((group) => [group.id, group])),
        deletedNames: new Map(own(deleted).map(({ id, name }) => [id, name])),
        tables: own(tables),
        lastNumber: own(lastNumbers).find(({ date }) => date === writer.today)?.number ?? 0,
      };
      return [writer.store.id, desk];
    }),
  );
}
