// A record is the part of a row that its schema names. The other columns stay on the server.
import { RECORD_SCHEMAS, type Records } from '@roq/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { RECORD_TABLES, type RowType } from './schema';

const FIELDS = Object.fromEntries(
  Object.entries(RECORD_SCHEMAS).map(([type, { shape }]) => [type, Object.keys(shape)]),
) as Record<RowType, string[]>;

// Written out once, since Kysely would otherwise parse each column's name for each query.
const COLUMN_LISTS = Object.fromEntries(
  Object.entries(RECORD_TABLES).map(([type, table]) => {
    const columns = FIELDS[type as RowType].map((field) => `${table}."${field}"`);
    return [type, sql.raw(columns.join(', '))];
  }),
);

/** Use it in place of `selectAll`, on any query that reads the type's table. */
export function withFieldsOf<Type extends RowType, Schema, From extends keyof Schema>(
  type: Type,
  query: SelectQueryBuilder<Schema, From, object>,
): SelectQueryBuilder<Schema, From, Records[Type]> {
  return query.select(COLUMN_LISTS[type] as never) as never;
}

export function recordOf<Type extends RowType>(type: Type, row: object): Records[Type] {
  const record: Record<string, unknown> = {};
  for (const field of FIELDS[type]) {
    record[field] = row[field as keyof object];
    // Its column would get the default, which the devices would never hear of.
    if (record[field] === undefined) throw new Error(`The ${type} has no "${field}".`);
  }
  return record as Records[Type];
}
