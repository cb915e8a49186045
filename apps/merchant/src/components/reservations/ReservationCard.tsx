import {
  countOf,
  exceedsCapacity,
  guestsAround,
  HOUR,
  isUpcoming,
  localDate,
  RESERVATION_STATE_LABELS,
  tableLabel,
  undoableStep,
  type Reservation,
  type ReservationState,
} from '@roq/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTables } from '@/api/lists';
import { useWhyClosedAt, type ReservationDay } from '@/api/reservations';
import { useCanStillUndo, useFromNow, useStoreTime } from '@/api/time';
import { joinFacts } from '@/components/queue/ticketWords';
import {
  Button,
  Card,
  Column,
  confirm,
  IconButton,
  Row,
  StateLabel,
  TearLine,
  Text,
} from '@/components/ui';
import { useLargeText, type Tone } from '@/theme';
import { useReservationActions } from './useReservationActions';

const TONES: Record<ReservationState, Tone> = {
  pending: 'accent',
  accepted: 'progress',
  seated: 'good',
  declined: 'quiet',
  cancelled: 'quiet',
  no_show: 'late',
};

/** The ways to end a reservation. Each gives its seats away, so each asks first. */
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
  onEdit: (id: string) => void;
  onSeat: (id: string) => void;
}

export function ReservationCard(props: ReservationCardProps): ReactElement {
  const { reservation, day, onEdit, onSeat } = props;
  const { id, name, partySize, at, state, note, phone, tableId } = reservation;
  const { time, dateTime, zone } = useStoreTime();
  const { move, acceptOverCapacity, undo, disabled } = useReservationActions(reservation);
  const tables = useTables().data ?? [];
  const table = tables.find((each) => each.id === tableId);
  const due = useFromNow((now) => day.date <= localDate(now + EARLY_BY, zone));
  const passed = useFromNow((now) => Date.parse(at) < now);
  const whyClosedAt = useWhyClosedAt();
  const closed = isUpcoming(reservation) && !passed && whyClosedAt(at);
  const warning = passed && state === 'pending' ? 'That time has passed.' : closed;
  const lastStep = undoableStep(reservation.steps);
  const undoable = useCanStillUndo(lastStep?.at);
  const stacked = useLargeText();
  const over = exceedsCapacity(reservation, day);
  const guests = countOf(partySize, 'guest');
  const wouldBe = `${day.bookedGuests + partySize} / ${day.capacity}`;

  async function accept(): Promise<unknown> {
    const question = { title: 'Accept while closed?', confirmLabel: 'Accept anyway' };
    if (closed && !(await confirm({ ...question, message: closed }))) return;
    if (!over) return move({ next: 'accepted' });
    return acceptOverCapacity(`Accepting ${guests} takes this day to ${wouldBe}.`);
  }

  function ending(next: keyof typeof ENDINGS): ReactElement {
    const { label, ...question } = ENDINGS[next];
    const message = `${dateTime(at)} · ${guests} · ${name}`;
    async function end(): Promise<void> {
      if (await confirm({ ...question, message, cancelLabel: 'Keep it', destructive: true })) {
        await move({ next });
      }
    }
    return <Button grow variant="outline" label={label} disabled={disabled} onPress={end} />;
  }

  const party = (
    <Column grow={!stacked} gap="none">
      <Text variant="strong" style={styles.words}>
        {name}
      </Text>
      <Text selectable variant="caption" tone="quiet">
        {joinFacts(`Party of ${partySize}`, table && tableLabel(table.name), phone)}
      </Text>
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
      {warning && (
        <Text variant="label" tone="late">
          {warning}
        </Text>
      )}
      {(isUpcoming(reservation) || undoable) && <TearLine />}
      {state === 'pending' && !passed && (
        <Text variant="label" tone={over ? 'late' : 'quiet'}>
          {`${day.bookedGuests} booked this day, ${guestsAround(day.items, Date.parse(at))} within an hour of it. `}
          {`Accepting makes ${wouldBe}${over ? ', over capacity' : ''}.`}
        </Text>
      )}
      {(isUpcoming(reservation) || undoable) && (
        <Row wrap>
          {isUpcoming(reservation) && (
            <IconButton icon={Pencil} label="Edit" disabled={disabled} onPress={() => onEdit(id)} />
          )}
          {undoable && (
            <IconButton
              icon={Undo2}
              label={`Undo “${lastStep?.text}”`}
              disabled={disabled}
              onPress={undo}
            />
          )}
          {state === 'pending' && ending('declined')}
          {state === 'pending' && (
            <Button grow label="Accept" disabled={disabled || passed} onPress={accept} />
          )}
          {state === 'accepted' && ending('cancelled')}
          {state === 'accepted' && due && ending('no_show')}
          {state === 'accepted' && due && (
            <Button
              grow
              variant="outline"
              label="Seat"
              disabled={disabled}
              onPress={() => (tables.length > 0 ? onSeat(id) : move({ next: 'seated' }))}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ words: { textAlign: 'left' } });
