import { formatDate, tableLabel, type Reservation, type Table } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFloor } from '@/api/floor';
import { useStand } from '@/api/room';
import { useTicketLabel } from '@/api/tickets';
import { useServiceDate, useStoreTime } from '@/api/time';
import { SeatBookingSheet } from '@/components/reservations/SeatBookingSheet';
import { openSitting } from '@/components/tables/links';
import { TableGrid } from '@/components/tables/TableGrid';
import { WalkInSheet } from '@/components/tables/WalkInSheet';
import { Column, Loaded, SectionHeading } from '@/components/ui';
import { space } from '@/theme';
import { BookedNext } from './BookedNext';
import { FreeTableSheet } from './FreeTableSheet';
import { tileWords, usesOf, type TableUse } from './roomTiles';
import { Tonight } from './Tonight';
import { useTicketActions } from './useTicketActions';

/** Every table, with tonight's figures and the next bookings. A tap does what the tile says. */
export function RoomView(): ReactElement {
  const { room, parties, now, error, refetch } = useStand();
  const floor = useFloor();
  const { call, serve } = useTicketActions();
  const { time } = useStoreTime();
  const labelOf = useTicketLabel();
  const serviceDate = useServiceDate();
  const [open, setOpen] = useState<{ sheet: 'walkIns' | 'free' | 'booking'; id: string }>();
  const close = (): void => setOpen(undefined);
  const seatBooking = ({ id }: Reservation): void => setOpen({ sheet: 'booking', id });

  function press(table: Table, use: TableUse): unknown {
    if (use.kind === 'free') return setOpen({ sheet: 'walkIns', id: table.id });
    if (use.kind === 'booked') return seatBooking(use.booking);
    if (use.kind === 'seated') {
      const { id } = use.party.sitting;
      return use.party.bills.length > 0 ? openSitting(id) : setOpen({ sheet: 'free', id });
    }
    if (use.kind === 'held') return serve(use.ticket, { tableIds: use.ticket.heldTableIds });
    return (use.ticket.state === 'called' ? serve : call)(use.ticket, { tableId: table.id });
  }

  const query = {
    data: room && floor.data && { room, floor: floor.data },
    error: error ?? floor.error,
    refetch: () => Promise.all([refetch(), floor.refetch()]),
  };
  const table = floor.data?.find((place) => place.table.id === open?.id)?.table;
  const party = floor.data?.find((place) => place.party?.sitting.id === open?.id)?.party;
  const booking = room?.bookings.find(({ id }) => id === open?.id);
  // Its record has gone, and the sheet must not come back if an undo returns it.
  if (open && !table && !party && !booking) close();

  return (
    <Loaded query={query}>
      {(known) => {
        const stand = { room: known.room, parties, now };
        const places = usesOf(known.floor, stand);
        const free = places.filter(({ use }) => use.kind === 'free' || use.kind === 'offered');
        const tiles = places.map((place) => {
          const { id, name } = place.table;
          const words = tileWords(place, stand, {
            labelOf,
            time,
            leftOverFrom: ({ sitting }) =>
              sitting.serviceDate < serviceDate ? formatDate(sitting.serviceDate, 'D MMM') : null,
          });
          const facts = [tableLabel(name), words.corner, words.figure, words.status];
          const label = facts.filter(Boolean).join(', ');
          return { id, name, ...words, label, onPress: () => press(place.table, place.use) };
        });
        return (
          <>
            <TableGrid
              tiles={tiles}
              header={<SectionHeading title={`The room · ${free.length} free`} />}
              footer={
                <Column gap="sm" style={styles.below}>
                  <Tonight />
                  <BookedNext bookings={known.room.bookings} onSeat={seatBooking} />
                </Column>
              }
            />
            {table && <WalkInSheet table={table} onClose={close} />}
            {party && <FreeTableSheet sitting={party.sitting} onClose={close} />}
            {booking && <SeatBookingSheet reservation={booking} onClose={close} />}
          </>
        );
      }}
    </Loaded>
  );
}

const styles = StyleSheet.create({ below: { paddingTop: space.sm } });
