import { countOf, type Holiday } from '@roq/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement } from 'react';
import { useLiveList } from '@/api/lists';
import { useBookingsDuring } from '@/api/settings';
import { useToday } from '@/api/time';
import {
  Button,
  EmptyState,
  ListRow,
  Loaded,
  RowGroup,
  Screen,
  SectionHeading,
  StateLabel,
} from '@/components/ui';
import { HolidaySheet } from './HolidaySheet';
import { datesOf } from './holidayWords';

export function HolidaysScreen(): ReactElement {
  const today = useToday();
  const list = useLiveList('holiday');
  const [editing, setEditing] = useState<{ id: string | null }>();

  const section = (title: string, holidays: Holiday[]): ReactElement | false =>
    holidays.length > 0 && (
      <>
        <SectionHeading title={title} count={holidays.length} />
        <RowGroup>
          {holidays.map((holiday) => (
            <HolidayRow key={holiday.id} holiday={holiday} onPress={() => setEditing(holiday)} />
          ))}
        </RowGroup>
      </>
    );

  return (
    <Screen
      title="Holidays"
      back="/settings"
      footer={<Button large label="Add a holiday" onPress={() => setEditing({ id: null })} />}
    >
      <Loaded query={list}>
        {(holidays) =>
          holidays.length === 0 ? (
            <EmptyState
              icon={CalendarOff}
              title="No holidays"
              message="Add the days when you are closed, and ordering stops on them by itself."
            />
          ) : (
            <>
              {section(
                'Coming up',
                holidays.filter(({ endDate }) => endDate >= today),
              )}
              {section('Past', holidays.filter(({ endDate }) => endDate < today).reverse())}
            </>
          )
        }
      </Loaded>
      {editing && (
        <HolidaySheet
          id={editing.id}
          holidays={list.data ?? []}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}

function HolidayRow({ holiday, onPress }: { holiday: Holiday; onPress: () => void }): ReactElement {
  const today = useToday();
  const bookings = useBookingsDuring(holiday);
  const isOn = holiday.startDate <= today && today <= holiday.endDate;
  return (
    <ListRow
      title={datesOf(holiday)}
      detail={[holiday.note, bookings && countOf(bookings, 'booking')].filter(Boolean).join(' · ')}
      trailing={isOn ? <StateLabel label="Today" tone="late" /> : undefined}
      onPress={onPress}
    />
  );
}
