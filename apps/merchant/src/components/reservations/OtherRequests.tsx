import { countOf, formatDate, localDate } from '@roq/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { usePendingReservations } from '@/api/lists';
import { useStoreTime } from '@/api/time';
import { Banner } from '@/components/ui';

interface OtherRequestsProps {
  shownDate: string;
  onShow: (date: string) => void;
}

/** Requests that wait on days other than the one shown. Its button walks through those days. */
export function OtherRequests({ shownDate, onShow }: OtherRequestsProps): ReactElement | null {
  const { zone } = useStoreTime();
  const dates = (usePendingReservations().data ?? [])
    .map(({ at }) => localDate(Date.parse(at), zone))
    .filter((date) => date !== shownDate);
  const next = dates.find((date) => date > shownDate) ?? dates[0];
  if (!next) return null;
  return (
    <Banner
      tone="accent"
      icon={CalendarClock}
      title={`${countOf(dates.length, 'request')} on ${new Set(dates).size > 1 ? 'other days' : 'another day'}`}
      action={{ label: formatDate(next), onPress: () => onShow(next) }}
    />
  );
}
