import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReservationDay } from '@/api/reservations';
import { useStore } from '@/api/store';
import { useToday } from '@/api/time';
import { useLastKnown } from '@/components/forms/useLastKnown';
import { PausedBanner } from '@/components/store/PauseControl';
import {
  Button,
  DayPicker,
  EmptyState,
  IconButton,
  List,
  listPadding,
  Loaded,
  Screen,
} from '@/components/ui';
import { toast } from '@/lib/toast';
import { useOffline } from '@/state/connection';
import { space, useLargeText } from '@/theme';
import { BookedGuests } from './BookedGuests';
import { BookingSheet } from './BookingSheet';
import { OtherRequests } from './OtherRequests';
import { ReservationCard } from './ReservationCard';
import { SeatBookingSheet } from './SeatBookingSheet';

const SWITCHED_OFF = 'The owner can switch them on in Settings.';

export function ReservationsScreen(): ReactElement {
  const { services } = useStore();
  const today = useToday();
  // With no day picked, the screen moves on at midnight by itself.
  const [picked, setPicked] = useState<string | null>(null);
  const date = picked ?? today;
  const query = useReservationDay(date);
  const show = (next: string): void => setPicked(next === today ? null : next);
  const offline = useOffline();
  const [adding, setAdding] = useState(false);
  const [editingId, setEditingId] = useState<string>();
  const [seatingId, setSeatingId] = useState<string>();
  const items = query.data?.items;
  // It stays open when another device moves the booking to another day.
  const editing = useLastKnown(items?.find(({ id }) => id === editingId));
  const seating = items?.find(({ id, state }) => id === seatingId && state === 'accepted');
  if (seatingId && !seating) setSeatingId(undefined);

  function add(): void {
    if (services.reservations) setAdding(true);
    else toast.info('Reservations are switched off', { detail: SWITCHED_OFF });
  }

  function closeForm(): void {
    setAdding(false);
    setEditingId(undefined);
  }

  // In large text these would leave the list no room, so they scroll with it.
  const pinned = !useLargeText();
  const booked = query.data && <BookedGuests day={query.data} />;
  const others = <OtherRequests shownDate={date} onShow={show} />;
  const empty = (
    <EmptyState
      icon={CalendarDays}
      title="No reservations this day"
      message={
        services.reservations
          ? "Customers' requests show here as they come in."
          : `Reservations are switched off. ${SWITCHED_OFF}`
      }
    />
  );
  return (
    <Screen
      title="Reservations"
      scroll={false}
      actions={
        <IconButton
          icon={CalendarCheck}
          label="Show today"
          disabled={date === today}
          onPress={() => show(today)}
        />
      }
      toolbar={
        <>
          <PausedBanner of="reservations" />
          <DayPicker value={date} onChange={show} />
          {pinned && booked}
        </>
      }
      footer={
        <>
          {pinned && others}
          <Button
            large
            variant="outline"
            icon={Plus}
            label="Add a booking"
            disabled={offline}
            onPress={add}
          />
        </>
      }
    >
      <Loaded query={query}>
        {(day) =>
          day.items.length === 0 && pinned ? (
            empty
          ) : (
            <List
              key={day.date}
              data={day.items}
              keyExtractor={({ id }) => id}
              contentContainerStyle={listPadding}
              ListHeaderComponent={pinned ? null : <View style={styles.slot}>{booked}</View>}
              ListEmptyComponent={empty}
              ListFooterComponent={pinned ? null : others}
              renderItem={({ item }) => (
                <View style={styles.slot}>
                  <ReservationCard
                    reservation={item}
                    day={day}
                    onEdit={setEditingId}
                    onSeat={setSeatingId}
                  />
                </View>
              )}
            />
          )
        }
      </Loaded>
      {(adding || editingId) && (
        <BookingSheet
          reservation={adding ? undefined : editing}
          shownDate={date}
          onSaved={show}
          onClose={closeForm}
        />
      )}
      {seating && (
        <SeatBookingSheet reservation={seating} onClose={() => setSeatingId(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ slot: { paddingBottom: space.md } });
