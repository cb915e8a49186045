import type { Calendar } from '@roq/domain';
import { useClock, zoneOf } from '@/state/clock';
import { useLiveList } from './lists';

/** What a category's hours are read against. */
export function useDaysOff(): Omit<Calendar, 'hours'> {
  return { holidays: useLiveList('holiday').data ?? [], zone: useClock(zoneOf) };
}
