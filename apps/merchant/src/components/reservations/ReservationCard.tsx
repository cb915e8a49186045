import {
  countOf,
  exceedsCapacity,
  HOUR,
  localDate,
  RESERVATION_MOVES,
  RESERVATION_STATE_LABELS,
  type Reservation,
  type ReservationState,
} from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoveReservation, type ReservationDay } from '@/api/reservations';
import { useFromNow, useStoreTime } from '@/api/time';
import { Button, Card, Column, confirm, Row, StateLabel, TearLine, Text } from '@/components/ui';
import { useLargeText, type Tone } from '@/theme';

const TONES: Record<ReservationState, Tone> = {
  pending: 'accent',
  accepted: 'progress',
  seated: 'good',
  declined: 'quiet',
  cancelled: 'quiet',
  no_show: 'late',
};

/** The ways to end a reservation. None can be undone, so each asks first. */
const ENDINGS = {
  declined: { label: 'Decline', title: 'Decline this request?', confirmLabel: 'Decline' },
  cancelled: { label: 'Cancel', title: 'Cancel this reservation?', confirmLabel: 'Cancel it' },
  no_show: { label: 'No-show', title: 'Mark as a no-show?', confirmLabel: 'No-show' },
};

/** A party booked for just after midnight may well come just before it. */
const EARLY_BY = 3 * HOUR;

interface ReservationCardProps {
  reservation: Reservation;
  day: ReservationDay;
}

export function ReservationCard({ reservation, day }: ReservationCardProps): ReactElement {
  const { name, partySize, at, state, note } = reservation;
  const { time, dateTime, zone } = useStoreTime();
  const move = useMoveReservation(reservation, day.date, acceptAnyway);
  const { disabled } = move;
  const due = useFromNow((now) => day.date <= localDate(now + EARLY_BY, zone));
  const stacked = useLargeText();
  const over = exceedsCapacity(reservation, day);
  const guests = countOf(partySize, 'guest');
  const wouldBe = `${day.bookedGuests + partySize} / ${day.capacity}`;

  async function acceptAnyway(message: string): Promise<void> {
    if (await confirm({ title: 'Over capacity', message, confirmLabel: 'Accept anyway' })) {
      await move.run({ next: 'accepted', overCapacity: true });
    }
  }

  function accept(): Promise<unknown> {
    if (!over) return move.run({ next: 'accepted' });
    return acceptAnyway(`Accepting ${guests} takes this day to ${wouldBe}.`);
  }

  function ending(next: keyof typeof ENDINGS): ReactElement {
    const { label, ...question } = ENDINGS[next];
    const message = `${dateTime(at)} · ${guests} · ${name}`;
    async function end(): Promise<void> {
      if (await confirm({ ...question, message, cancelLabel: 'Keep it', destructive: true })) {
        await move.run({ next });
      }
    }
    return <Button grow variant="outline" label={label} disabled={disabled} onPress={end} />;
  }

  const party = (
    <Column grow={!stacked} gap="none">
      <Text variant="strong" style={styles.words}>
        {name}
      </Text>
      <Text variant="caption" tone="quiet">{`Party of ${partySize}`}</Text>
    </Column>
  );

  return (
    <Card testID={`reservation-${name}`} edge={state === 'pending' ? 'accentFill' : undefined}>
      <Row wrap tight gap="md" align="flex-start" justify="space-between">
        <Text variant="numberLarge">{time(at)}</Text>
        {!stacked && party}
        <StateLabel label={RESERVATION_STATE_LABELS[state]} tone={TONES[state]} />
      </Row>
      {stacked && party}
      {note !== '' && <Text style={styles.words}>{note}</Text>}
      {RESERVATION_MOVES[state].length > 0 && <TearLine />}
      {state === 'pending' && (
        <>
          <Text variant="label" tone={over ? 'late' : 'quiet'}>
            {`${day.bookedGuests} booked this day. Accepting makes ${wouldBe}${over ? ', over capacity' : ''}.`}
          </Text>
          <Row wrap>
            {ending('declined')}
            <Button grow label="Accept" disabled={disabled} onPress={accept} />
          </Row>
        </>
      )}
      {state === 'accepted' && (
        <Row wrap>
          {ending('cancelled')}
          {due && ending('no_show')}
          {due && (
            <Button
              grow
              variant="outline"
              label="Seat"
              disabled={disabled}
              onPress={() => move.run({ next: 'seated' })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { textAlign: 'left' } });
