import { fields, Refusal, type Page } from '@roq/domain';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';

const PAGE_SIZE = 200;
/** A page ends with the row that takes its JSON past this, so that it loads on a weak network. */
export const PAGE_BYTES = 512 * 1024;

interface Paging<Row> {
  cursor: string | undefined;
  /** An instant to order by, before the id. */
  by?: keyof Row & string;
  newestFirst?: boolean;
}

export function wholeList<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** `rows` holds one more than a page when there is a next one. */
export function pageOf<Row>(rows: Row[], keyOf: (row: Row) => unknown[]): Page<Row> {
  let bytes = 0;
  const items = rows.slice(0, PAGE_SIZE).filter((row) => {
    if (bytes >= PAGE_BYTES) return false;
    bytes += Buffer.byteLength(JSON.stringify(row));
    return true;
  });
  const last = rows.length > items.length ? items.at(-1) : undefined;
  return { items, nextCursor: last ? keyOf(last).join('_') : null };
}

/** Keyset paging, so that rows which come or go between pages make no other row be missed. */
export function afterCursor<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { cursor, by, newestFirst }: Paging<Row>,
): SelectQueryBuilder<Schema, Table, Row> {
  const columns = (by ? [by, 'id'] : ['id']).map((column) => sql.ref(column));
  const ordered = columns
    .reduce((sorted, column) => sorted.orderBy(column, newestFirst ? 'desc' : 'asc'), query)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (!cursor) return ordered;

  const key = cursor.split('_');
  const parts = by
    ? [z.iso.datetime({ precision: 3 }).pipe(fields.instant), fields.id]
    : [fields.id];
  if (key.length !== parts.length || parts.some((part, at) => !part.safeParse(key[at]).success)) {
    throw new Refusal('invalid_request', 'cursor: Use the nextCursor of the page before.');
  }
  const beyond = sql.raw(newestFirst ? '<' : '>');
  return ordered.where(sql<SqlBool>`(${sql.join(columns)}) ${beyond} (${sql.join(key)})`);
}

export async function readPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  paging: Paging<Row>,
): Promise<Page<Row>> {
  const rows = (await afterCursor(query, paging).execute()) as Row[];
  return pageOf(rows, (row) => (paging.by ? [row[paging.by], row.id] : [row.id]));
}
