// The owner's list of tables.
import { LIMITS, Refusal, tableKey, tableLabel, type Table } from '@roq/domain';
import { requireFreeName } from '../db/names';
import { requireWithin } from '../db/limits';
import type { StoreWriter } from '../db/store-writer';
import { newCode } from '../secrets';
import { billAt, roundsAt } from './seating';

/** Passes over the names that exist, so that a range can be extended. */
export async function addTables(writer: StoreWriter, names: string[]): Promise<Table[]> {
  const existing = await writer.all('table');
  const taken = new Set(existing.map(({ name }) => tableKey(name)));
  const fresh = names.filter((name) => !taken.has(tableKey(name)));
  if (fresh.length === 0) requireFreeName(existing, names[0] ?? '', undefined, tableKey);
  requireWithin(existing.length + fresh.length, LIMITS.tables, 'tables');
  return fresh.map((name) => writer.insert('table', { name, code: newCode(), party: null }));
}

export async function renameTable(writer: StoreWriter, id: string, name: string): Promise<Table> {
  const table = await writer.find('table', id);
  requireFreeName(await writer.all('table'), name, id, tableKey);
  for (const order of await roundsAt(writer, id)) writer.update('order', order, { table: name });
  return writer.update('table', table, { name });
}

export async function deleteTable(writer: StoreWriter, id: string): Promise<Table> {
  const table = await writer.find('table', id);
  if ((await billAt(writer, table)).occupiedSince) {
    throw new Refusal(
      'table_occupied',
      `${tableLabel(table.name)} is occupied. Check it out or move the party first.`,
    );
  }
  return writer.remove('table', table);
}
