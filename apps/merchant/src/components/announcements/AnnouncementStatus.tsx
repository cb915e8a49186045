import { announcementStatus, formatDate, type Announcement } from '@roq/domain';
import type { ReactElement } from 'react';
import { useToday } from '@/api/time';
import { StateLabel } from '@/components/ui';

const LOOKS = {
  visible: { label: 'Visible', tone: 'good' },
  scheduled: { label: 'Scheduled', tone: 'progress' },
  hidden: { label: 'Hidden', tone: 'quiet' },
  ended: { label: 'Ended', tone: 'quiet' },
} as const;

export function AnnouncementStatus({ announcement }: { announcement: Announcement }): ReactElement {
  return <StateLabel {...LOOKS[announcementStatus(announcement, useToday())]} />;
}

export function runningDates({ startsOn, endsOn }: Announcement): string {
  const day = (date: string): string => formatDate(date, 'D MMM YYYY');
  if (endsOn === null) return `From ${day(startsOn)}`;
  return endsOn === startsOn ? day(startsOn) : `${day(startsOn)} to ${day(endsOn)}`;
}
