// Putting a party somewhere else, with all that names its table.
import {
  holderOf,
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
import { newsAbout } from '../orders/steps';
import { withUndo } from '../orders/undoing';
import { holdTables } from '../sittings/place';
import { claimFromHolders, ticketsBeingCalled } from '../tickets/holds';

export async function findTables(reader: StoreReader, ids: string[]): Promise<Table[]> {
  const tables = await reader.findAll('table', ids);
  if (tables.length < ids.length) throw notFound('table');
  return tables;
}

/** They all exist, and nobody sits at one or has been called for it. */
export async function areFree(reader: StoreReader, tableIds: string[]): Promise<boolean> {
  const [tables, called] = await Promise.all([
    reader.findAll('table', tableIds),
    ticketsBeingCalled(reader),
  ]);
  const free = tables.filter(({ id, sittingId }) => !sittingId && !holderOf(id, called));
  return free.length === tableIds.length;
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
    writer.update('ticket', ticket, { sittingId, tableId, table });
  }
  return sitting;
}

/** Takes back the party's step at `stepNo`, which took it from these tables. */
export function returnTo(
  billing: SittingBilling,
  tables: Table[],
  stepNo: number,
): Promise<Sitting> {
  const { writer, sitting } = billing;
  const steps = withUndo(writer, sitting.steps, stepNo);
  const returns = sitting.endedAt && { endedAt: null, stillSeated: true, openedByOrder: false };
  return relocate(billing, tables, { steps, lastActiveAt: writer.at, ...returns });
}

/**
 * For a party that has something open again. If its last step was `from`, it returns to its tables,
 * or is set aside if they are taken. Otherwise it stays, and what is open again takes its table's name.
 */
export async function bringBack(
  writer: StoreWriter,
  sittingId: string,
  from: 'ended' | 'set_aside' = 'ended',
): Promise<void> {
  const billing = await Billing.ofSitting(writer, sittingId);
  let { tableIds, steps } = billing.sitting;
  const step = undoableStep(steps);
  if (step?.kind === from && (await areFree(writer, step.before.tableIds))) {
    tableIds = step.before.tableIds;
    steps = withUndo(writer, steps, step.stepNo);
  } else if (step?.kind === 'ended') {
    const aside = writer.step('set_aside', 'Set aside, since its table is taken');
    steps = [...withUndo(writer, steps, step.stepNo), { ...aside, before: step.before }];
  }
  await relocate(billing, await findTables(writer, tableIds), { endedAt: null, steps });
}
