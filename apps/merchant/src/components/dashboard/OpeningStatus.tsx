import { DAY, formatDate } from '@roq/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useStoreStatus } from '@/api/storeStatus';
import { useStoreTime } from '@/api/time';
import { usePause } from '@/components/store/pause';
import { Banner, Row, StateLabel, Text } from '@/components/ui';

const CLOSED = {
  holiday: { icon: CalendarOff, title: 'Closed now (holiday)' },
  outside_hours: { icon: Moon, title: 'Closed now (outside hours)' },
};
const LOOKS = {
  open: { label: 'Open', tone: 'good' },
  paused: { label: 'Paused', tone: 'accent' },
  off: { label: 'All services off', tone: 'quiet' },
} as const;

export function OpeningStatus(): ReactElement | null {
  const status = useStoreStatus().data;
  const { offered, paused } = usePause();
  const { time, when } = useStoreTime();
  if (!status) return null;
  const { closedReason, closesAt, nextOpenAt, today, now } = status;

  if (closedReason) {
    const detail = nextOpenAt ? `Opens again ${when(nextOpenAt)}` : 'No opening hours lie ahead.';
    return <Banner {...CLOSED[closedReason]} detail={detail} />;
  }

  // Tonight's closing needs no day, even after midnight.
  const until = (at: string): string => (Date.parse(at) - Date.parse(now) < DAY ? time : when)(at);
  const look = offered.length === 0 ? 'off' : paused.length > 0 ? 'paused' : 'open';
  return (
    <Row wrap>
      <StateLabel {...LOOKS[look]} />
      <Text tone="quiet">
        {formatDate(today)}
        {closesAt && look === 'open' ? ` · until ${until(closesAt)}` : ''}
      </Text>
    </Row>
  );
}
