import type { Category } from '../schemas/menu';
import { closedReason, nextOpening } from './hours';
import type { Zone } from './time';

/** When a category that is outside its hours is next served. Null while it is being served. */
export function categoryReturnsAt(
  { hours }: Pick<Category, 'hours'>,
  zone: Zone,
  now: number,
): number | null {
  if (!hours) return null;
  const calendar = { hours, holidays: [], zone };
  return closedReason(calendar, now) ? nextOpening(calendar, now) : null;
}
