import { LIMITS } from '../limits';
import { ENDS_TOO_EARLY } from '../schemas/store';
import { daysBetween } from './time';

/** Both ends count. */
export interface DateRange {
  from: string;
  to: string;
}

/** Why no report can cover these days, if none can. */
export function reportRangeProblem({ from, to }: DateRange): string | undefined {
  if (to < from) return ENDS_TOO_EARLY;
  if (daysBetween(from, to) >= LIMITS.reportDays) {
    return `A report covers at most ${LIMITS.reportDays} days.`;
  }
}
