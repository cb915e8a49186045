// Taking back what was done to a sitting.
import { alreadyUpdated, Refusal } from '@roq/domain';
import { Billing } from '../bills/billing';
import type { StoreWriter } from '../db/store-writer';
import { stepToUndo, withUndo } from '../orders/undoing';
import { requireFree, returnTo } from '../tables/relocate';
import { partAgain } from './joining';

export async function undoSitting(writer: StoreWriter, id: string, stepNo?: number): Promise<void> {
  const billing = await Billing.ofSitting(writer, id);
  const { sitting } = billing;
  if (sitting.joinedIntoId) throw alreadyUpdated(sitting);
  const step = stepToUndo(writer, sitting, stepNo);
  const { tableIds, joined } = step.before;
  if (joined)
    return partAgain(billing, tableIds, joined, withUndo(writer, sitting.steps, step.stepNo));

  const tables = await writer.findAll('table', tableIds);
  await requireFree(writer, tables, id);
  if (tables.length === 0 && billing.openBills.length === 0) {
    throw new Refusal('cannot_undo', 'This party has no table to go back to.');
  }
  await returnTo(billing, tables, step.stepNo);
}
