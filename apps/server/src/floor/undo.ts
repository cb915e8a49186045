// Taking back what was done to a sitting, and the check that every undo shares.
import {
  alreadyUpdated,
  canStillUndo,
  Refusal,
  undoableStep,
  type Order,
  type Sitting,
} from '@roq/domain';
import { Billing } from '../bills/billing';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { withUndo } from '../orders/steps';
import { relocate, requireFree } from '../tables/relocate';
import { partAgain } from './joining';

export function isRecent({ store, zone, now }: StoreReader, at: string): boolean {
  return canStillUndo(at, { hours: store.hours, zone }, now);
}

export function stepToUndo<Kept extends Order | Sitting>(
  reader: StoreReader,
  record: Kept,
  shownStepNo: number | undefined,
): NonNullable<ReturnType<typeof undoableStep<Kept['steps'][number]>>> {
  const step = undoableStep<Kept['steps'][number]>(record.steps);
  if (shownStepNo !== undefined && shownStepNo !== step?.stepNo) throw alreadyUpdated(record);
  if (!step) throw new Refusal('cannot_undo', 'There is no step that can be taken back.');
  if (!isRecent(reader, step.at))
    throw new Refusal('cannot_undo', 'That was too long ago to undo.');
  return step;
}

export async function undoSitting(writer: StoreWriter, id: string, stepNo?: number): Promise<void> {
  const billing = await Billing.ofSitting(writer, id);
  const { sitting } = billing;
  if (sitting.joinedIntoId) throw alreadyUpdated(sitting);
  const step = stepToUndo(writer, sitting, stepNo);
  const { tableIds, joined } = step.before;
  const steps = withUndo(writer, sitting.steps, step.stepNo);
  if (joined) return partAgain(billing, tableIds, joined, steps);

  const tables = await writer.findAll('table', tableIds);
  requireFree(tables, id);
  if (tables.length === 0 && billing.openBills.length === 0) {
    throw new Refusal('cannot_undo', 'This party has no table to go back to.');
  }
  const returns = sitting.endedAt && { endedAt: null, stillSeated: true, openedByOrder: false };
  await relocate(billing, tables, { steps, lastActiveAt: writer.at, ...returns });
}
