// What every undo shares.
import {
  alreadyUpdated,
  canStillUndo,
  Refusal,
  undoableStep,
  type OrderLine,
  type Step,
} from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import type { Before } from './steps';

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

/** A record's steps once the one at `stepNo` has been taken back. The history keeps both. */
export function withUndo<Kept extends Step>(
  writer: StoreWriter,
  steps: Kept[],
  stepNo: number,
): Kept[] {
  const undid = writer.step('undid', `Undid: ${steps[stepNo]?.text}`) as Kept;
  return [...steps.map((step, no) => (no === stepNo ? { ...step, undone: true } : step)), undid];
}

export function restoredLines(lines: OrderLine[], { marks }: Before): OrderLine[] {
  const byLineNo = new Map(marks.map((mark) => [mark.lineNo, mark]));
  return lines.map((line) => ({ ...line, ...byLineNo.get(line.lineNo) }));
}
