import type { Step } from '../schemas/step';
import { serviceDateAt, type Calendar } from './hours';
import { HOUR } from './time';

const UNDO_LASTS_AT_LEAST = 4 * HOUR;

/** For the rest of the service day, or four hours if that is longer. */
export function canStillUndo(
  at: string,
  calendar: Omit<Calendar, 'holidays'>,
  now: number,
): boolean {
  const then = Date.parse(at);
  return (
    now - then < UNDO_LASTS_AT_LEAST ||
    serviceDateAt(calendar, then) === serviceDateAt(calendar, now)
  );
}

/** The step that an undo would take back, if the last one that stands can be. */
export function undoableStep<Kept extends Step & { before?: object }>(
  steps: Kept[],
): (Kept & { stepNo: number; before: NonNullable<Kept['before']> }) | undefined {
  const stepNo = steps.findLastIndex(({ kind, undone }) => kind !== 'undid' && !undone);
  const step = steps[stepNo];
  return step?.before && { ...step, stepNo, before: step.before };
}
