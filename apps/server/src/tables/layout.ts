// The owner's list of tables.
import { LIMITS, Refusal, tableKey, tableLabel, type Table } from '@roq/domain';
import { Billing } from '../bills/billing';
import { requireFreeName } from '../db/names';
import { requireWithin } from '../db/limits';
import type { StoreWriter } from '../db/store-writer';
import { newCode } from '../secrets';
import { claimFromHolders } from '../tickets/holds';
import { findTables, relocate } from './relocate';

/** Passes over the names that exist, so that a range can be extended. */
export async function addTables(
  writer: StoreWriter,
  names: string[],
  seats: number | null = null,
): Promise<Table[]> {
  const existing = await writer.all('table');
  const taken = new Set(existing.map(({ name }) => tableKey(name)));
  const fresh = names.filter((name) => !taken.has(tableKey(name)));
  if (fresh.length === 0) requireFreeName(existing, names[0] ?? '', undefined, tableKey);
  requireWithin(existing.length + fresh.length, LIMITS.tables, 'tables');
  return fresh.map((name) =>
    writer.insert('table', { name, seats, code: newCode(), sittingId: null, party: null }),
  );
}

export async function changeTable(
  writer: StoreWriter,
  id: string,
  changes: Partial<Pick<Table, 'name' | 'seats'>>,
): Promise<Table> {
  const table = await writer.find('table', id);
  if (changes.name) requireFreeName(await writer.all('table'), changes.name, id, tableKey);
  writer.update('table', table, changes);
  if (table.sittingId) {
    const billing = await Billing.ofSitting(writer, table.sittingId);
    await relocate(billing, await findTables(writer, billing.sitting.tableIds));
  }
  return writer.latest(table);
}

export async function deleteTable(writer: StoreWriter, id: string): Promise<Table> {
  const table = await writer.find('table', id);
  if (table.sittingId) {
    throw new Refusal(
      'table_occupied',
      `${tableLabel(table.name)} is occupied. Check it out or move the party first.`,
    );
  }
  await claimFromHolders(writer, [table], true);
  return writer.remove('table', table);
}
