// The check that every undo shares.
import { alreadyUpdated, canStillUndo, Refusal, undoableStep, type Step } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';

export function isRecent({ store, zone, now }: StoreReader, at: string): boolean {
  return canStillUndo(at, { hours: store.hours, zone }, now);
}

export function stepToUndo<Kept extends { steps: (Step & { before?: object })[] }>(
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
