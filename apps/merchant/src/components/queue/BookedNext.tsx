import { countOf, tableLabel, type Reservation } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { useStoreTime } from '@/api/time';
import { Button, ListRow, RowGroup, SectionHeading, Text } from '@/components/ui';
import { useOffline } from '@/state/connection';
import { joinFacts } from './ticketWords';

const MOST_SHOWN = 5;

interface BookedNextProps {
  bookings: Reservation[];
  onSeat: (booking: Reservation) => void;
}

export function BookedNext({ bookings, onSeat }: BookedNextProps): ReactElement | null {
  const { time } = useStoreTime();
  const tables = useTables().data;
  const offline = useOffline();
  if (bookings.length === 0) return null;
  return (
    <>
      <SectionHeading title="Booked next" />
      <RowGroup>
        {bookings.slice(0, MOST_SHOWN).map((booking) => {
          const { id, at, name, partySize, tableId, note } = booking;
          const table = tables?.find((each) => each.id === tableId);
          return (
            <ListRow
              key={id}
              leading={<Text variant="numberLarge">{time(at)}</Text>}
              title={joinFacts(countOf(partySize, 'guest'), name)}
              detail={joinFacts(table ? tableLabel(table.name) : 'No table yet', note)}
              trailing={
                <Button
                  variant="outline"
                  label="Seat"
                  accessibilityLabel={`Seat ${name}`}
                  disabled={offline}
                  onPress={() => onSeat(booking)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
