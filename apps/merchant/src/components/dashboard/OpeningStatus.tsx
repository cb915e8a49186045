import { formatDate } from '@roq/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useStore } from '@/api/store';
import { useStoreStatus } from '@/api/storeStatus';
import { useStoreTime } from '@/api/time';
import { Banner, Row, StateLabel, Text } from '@/components/ui';

const CLOSED = {
  holiday: { icon: CalendarOff, title: 'Closed now (holiday)' },
  outside_hours: { icon: Moon, title: 'Closed now (outside hours)' },
};

export function OpeningStatus(): ReactElement | null {
  const status = useStoreStatus().data;
  const { services } = useStore();
  const { time, when } = useStoreTime();
  if (!status) return null;
  const { closedReason, closesAt, nextOpenAt, today } = status;

  if (closedReason) {
    const detail = nextOpenAt ? `Opens again ${when(nextOpenAt)}` : 'No opening hours lie ahead.';
    return <Banner {...CLOSED[closedReason]} detail={detail} />;
  }

  const serving = Object.values(services).includes(true);
  return (
    <Row wrap>
      <StateLabel label={serving ? 'Open' : 'All services off'} tone={serving ? 'good' : 'quiet'} />
      <Text tone="quiet">
        {formatDate(today)}
        {closesAt && serving ? ` · until ${time(closesAt)}` : ''}
      </Text>
    </Row>
  );
}
