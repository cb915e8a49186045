import type { Announcement } from '../schemas/announcement';
import type { Calendar } from './hours';
import { instantOf, minutesOf, weekdayOf } from './time';

const PUSH_TIME_WHEN_CLOSED = '09:00';

export function announcementStatus(
  { published, startsOn, endsOn }: Announcement,
  today: string,
): 'hidden' | 'scheduled' | 'visible' | 'ended' {
  if (!published) return 'hidden';
  if (today < startsOn) return 'scheduled';
  return endsOn !== null && endsOn < today ? 'ended' : 'visible';
}

/** When a scheduled one is pushed: at its first day's usual opening, even if that is a holiday. */
export function scheduledPushAt(
  startsOn: string,
  { hours, zone }: Pick<Calendar, 'hours' | 'zone'>,
): number {
  const [time = PUSH_TIME_WHEN_CLOSED] = hours
    .flatMap(({ weekday, open }) => (weekday === weekdayOf(startsOn) && open ? [open] : []))
    .sort();
  return instantOf(startsOn, minutesOf(time), zone);
}

export function latestFirst(a: Announcement, b: Announcement): number {
  return b.startsOn.localeCompare(a.startsOn) || b.id.localeCompare(a.id);
}
