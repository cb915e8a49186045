import { LIMITS } from '../limits';
import { ENDS_TOO_EARLY } from '../schemas/store';
import { addDays, daysBetween } from './time';

/** Both ends count. */
export interface DateRange {
  from: string;
  to: string;
}

export function datesOf({ from, to }: DateRange): string[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Why no report can cover these days, if none can. */
export function reportRangeProblem({ from, to }: DateRange): string | undefined {
  if (to < from) return ENDS_TOO_EARLY;
  if (daysBetween(from, to) >= LIMITS.reportDays) {
    return `A report covers at most ${LIMITS.reportDays} days.`;
  }
}
