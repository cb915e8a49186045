import { formatDate, type Holiday } from '@roq/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useLiveList } from '@/api/lists';
import { useDeleteHoliday } from '@/api/settings';
import { useToday } from '@/api/time';
import {
  Button,
  confirm,
  EmptyState,
  IconButton,
  ListRow,
  Loaded,
  Row,
  RowGroup,
  Screen,
  SectionHeading,
  StateLabel,
} from '@/components/ui';
import { HolidaySheet } from './HolidaySheet';

export function HolidaysScreen(): ReactElement {
  const today = useToday();
  const [adding, setAdding] = useState(false);
  return (
    <Screen
      title="Holidays"
      back="/settings"
      footer={<Button large label="Add a holiday" onPress={() => setAdding(true)} />}
    >
      <Loaded query={useLiveList('holiday')}>
        {(holidays) =>
          holidays.length === 0 ? (
            <EmptyState
              icon={CalendarOff}
              title="No holidays"
              message="Add the days when you are closed, and ordering stops on them by itself."
            />
          ) : (
            <>
              <HolidayList
                title="Coming up"
                holidays={holidays.filter(({ endDate }) => endDate >= today)}
              />
              <HolidayList
                title="Past"
                holidays={holidays.filter(({ endDate }) => endDate < today).reverse()}
              />
            </>
          )
        }
      </Loaded>
      {adding && <HolidaySheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

function datesOf({ startDate, endDate }: Holiday): string {
  const end = formatDate(endDate, 'ddd D MMM YYYY');
  if (startDate === endDate) return end;
  const sameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${formatDate(startDate, sameYear ? 'ddd D MMM' : 'ddd D MMM YYYY')} – ${end}`;
}

function HolidayList({
  title,
  holidays,
}: {
  title: string;
  holidays: Holiday[];
}): ReactElement | null {
  const today = useToday();
  const remove = useDeleteHoliday();
  if (holidays.length === 0) return null;

  async function deleteHoliday(holiday: Holiday): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this holiday?',
      message: `The usual hours then apply to ${datesOf(holiday)}.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) await remove.run(holiday.id);
  }

  return (
    <>
      <SectionHeading title={title} count={holidays.length} />
      <RowGroup>
        {holidays.map((holiday) => (
          <ListRow
            key={holiday.id}
            title={datesOf(holiday)}
            detail={holiday.note}
            trailing={
              <Row gap="xs">
                {holiday.startDate <= today && today <= holiday.endDate && (
                  <StateLabel label="Today" tone="late" />
                )}
                <IconButton
                  plain
                  icon={Trash}
                  tone="quiet"
                  label={`Delete the holiday of ${datesOf(holiday)}`}
                  disabled={remove.disabled}
                  onPress={() => deleteHoliday(holiday)}
                />
              </Row>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
