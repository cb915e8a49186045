import type { Category } from '../schemas/menu';
import { closedReason, nextOpening, type Calendar } from './hours';

/** When a category that is outside its hours is next served. Null while it is within them. */
export function categoryReturnsAt(
  { hours }: Pick<Category, 'hours'>,
  { holidays, zone }: Omit<Calendar, 'hours'>,
  now: number,
): number | null {
  if (!hours) return null;
  const usual = { hours, holidays: [], zone };
  if (!closedReason(usual, now)) return null;
  return nextOpening({ ...usual, holidays }, now) ?? nextOpening(usual, now);
}
