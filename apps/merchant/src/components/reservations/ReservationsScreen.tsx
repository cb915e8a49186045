import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReservationDay } from '@/api/reservations';
import { useStore } from '@/api/store';
import { useToday } from '@/api/time';
import {
  DayPicker,
  EmptyState,
  IconButton,
  List,
  listPadding,
  Loaded,
  Screen,
} from '@/components/ui';
import { space, useLargeText } from '@/theme';
import { BookedGuests } from './BookedGuests';
import { OtherRequests } from './OtherRequests';
import { ReservationCard } from './ReservationCard';

export function ReservationsScreen(): ReactElement {
  const { services } = useStore();
  const today = useToday();
  // With no day picked, the screen moves on at midnight by itself.
  const [picked, setPicked] = useState<string | null>(null);
  const date = picked ?? today;
  const query = useReservationDay(date);
  const show = (next: string): void => setPicked(next === today ? null : next);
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
          : 'Reservations are switched off. The owner can switch them on in Settings.'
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
          <DayPicker value={date} onChange={show} />
          {pinned && booked}
        </>
      }
      footer={pinned && others}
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
                  <ReservationCard reservation={item} day={day} />
                </View>
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ slot: { paddingBottom: space.md } });
