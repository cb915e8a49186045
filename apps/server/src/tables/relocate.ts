// Putting a party somewhere else, with all that names its table.
import {
  isSetAside,
  notFound,
  Refusal,
  tableLabel,
  undoableStep,
  type Sitting,
  type Table,
} from '@roq/domain';
import { Billing, type SittingBilling } from '../bills/billing';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';
import { newsAbout, withUndo } from '../orders/steps';
import { holdTables } from '../sittings/place';
import { claimFromHolders } from '../tickets/holds';
import { saveTicket } from '../tickets/save';

export async function findTables(reader: StoreReader, ids: string[]): Promise<Table[]> {
  const tables = await reader.findAll('table', ids);
  if (tables.length < ids.length) throw notFound('table');
  return tables;
}

/** Nobody else may sit there, or have been called for it. */
export async function requireFree(
  writer: StoreWriter,
  tables: Table[],
  forSittingId?: string,
): Promise<void> {
  const taken = tables.find(({ sittingId }) => sittingId && sittingId !== forSittingId);
  if (!taken) return claimFromHolders(writer, tables);
  const message = `${tableLabel(taken.name)} is occupied. Choose a free table.`;
  throw new Refusal('table_occupied', message, { sittingId: taken.sittingId });
}

/** The tables must be free, or the party's own. */
export async function relocate(
  billing: SittingBilling,
  tables: Table[],
  changes?: Partial<Fields<'sitting'>>,
): Promise<Sitting> {
  const { writer } = billing;
  const sitting = await holdTables(writer, billing.sitting, tables, changes);
  const { id: sittingId, table } = sitting;
  const tableId = sitting.tableIds[0] ?? null;
  const ticketId = sitting.ticketIds[0] ?? null;

  for (const order of billing.openOrders) {
    const was = order.table === table ? undefined : tableLabel(order.table ?? '');
    const news = was && newsAbout(writer, order, order.lines, 'moved', was);
    writer.update('order', order, { table, tableId, ticketId, changes: news || undefined });
  }
  for (const bill of billing.openBills) writer.update('bill', bill, { heading: tableLabel(table) });
  for (const ticket of tableId ? await writer.findAll('ticket', sitting.ticketIds) : []) {
    await saveTicket(writer, ticket, { sittingId, tableId, table });
  }
  return sitting;
}

/** Brings back a party that had left or been set aside: to its tables, or aside if they are taken. */
export async function bringBack(writer: StoreWriter, sittingId: string): Promise<void> {
  const billing = await Billing.ofSitting(writer, sittingId);
  const { sitting } = billing;
  const step = undoableStep(sitting.steps);
  if (!sitting.endedAt && !isSetAside(sitting)) return;

  const hasLeft = step?.kind === 'ended' || step?.kind === 'set_aside';
  const tables = await writer.findAll('table', hasLeft ? step.before.tableIds : []);
  const free = tables.every((table) => table.sittingId === null);
  if (!sitting.endedAt && !free) return;
  await relocate(billing, free ? tables : [], {
    endedAt: null,
    lastActiveAt: writer.at,
    steps: hasLeft ? withUndo(writer, sitting.steps, step.stepNo) : sitting.steps,
  });
}
