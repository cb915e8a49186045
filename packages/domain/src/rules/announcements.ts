import type { Announcement } from '../schemas/announcement';

export function announcementStatus(
  { published, startsOn, endsOn }: Announcement,
  today: string,
): 'hidden' | 'scheduled' | 'visible' | 'ended' {
  if (!published) return 'hidden';
  if (today < startsOn) return 'scheduled';
  return endsOn !== null && endsOn < today ? 'ended' : 'visible';
}

export function latestFirst(a: Announcement, b: Announcement): number {
  return b.startsOn.localeCompare(a.startsOn) || b.id.localeCompare(a.id);
}
