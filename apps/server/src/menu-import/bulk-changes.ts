import type { MerchantEvent, Records } from '@roq/domain';
import { sql } from 'kysely';
import { RECORD_TABLES } from '../db/schema';
import type { Fields, StoreWriter } from '../db/store-writer';

/** As `StoreWriter.update`, but in one statement for all: orders wait while an import writes. */
export class BulkChanges<Type extends 'menuItem' | 'optionGroup'> {
  private readonly records: Records[Type][] = [];
  private readonly columns = new Set(['version']);

  constructor(
    private readonly writer: StoreWriter,
    private readonly type: Type,
  ) {}

  update(record: Records[Type], changes: Partial<Fields<Type>>): Records[Type] {
    const changed = { ...record, ...changes, version: record.version + 1 };
    for (const column in changes) this.columns.add(column);
    this.records.push(changed);
    return changed;
  }

  save(): void {
    const { writer, type, records } = this;
    if (records.length === 0) return;
    const table = sql.table(RECORD_TABLES[type]);
    const assignments = [...this.columns].map(
      (column) => sql`${sql.ref(column)} = ${sql.ref(`changed.${column}`)}`,
    );
    const statement = sql`
      UPDATE ${table} SET ${sql.join(assignments)}
      FROM json_populate_recordset(null::${table}, ${JSON.stringify(records)}) changed
      WHERE ${table}.id = changed.id`;
    writer.transaction.write({ compile: () => statement.compile(writer.db) });
    for (const data of records) writer.emit({ type, data } as MerchantEvent);
  }
}
