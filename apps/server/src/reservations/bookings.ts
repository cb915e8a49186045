import {
  BOOKED_STATES,
  countOf,
  dayBounds,
  exceedsCapacity,
  isBookable,
  isoOf,
  localDate,
  localTime,
  Refusal,
  RESERVATION_MOVES,
  RESERVATION_STATE_LABELS,
  type newReservationSchema,
  type Reservation,
  type ReservationState,
} from '@roq/domain';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Customer } from '../db/schema';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { pushToCustomer, pushToStaff } from '../outbox/enqueue';
import { calendarOf, requireOpen, storeClosed } from '../stores/opening';

const ANSWERS: Partial<Record<ReservationState, string>> = {
  accepted: 'Reservation accepted',
  declined: 'Reservation declined',
  cancelled: 'Reservation cancelled',
};

function describe({ zone }: StoreReader, { partySize, at }: Reservation): string {
  return `${countOf(partySize, 'guest')}, ${localTime(at, zone).format('ddd D MMM [at] HH:mm')}`;
}

export async function occupancyOn(
  reader: StoreReader,
  date: string,
): Promise<{ bookedGuests: number; capacity: number }> {
  const { start, end } = dayBounds(date, reader.zone);
  const { bookedGuests } = await reader
    .from('reservation')
    .select(sql<number>`coalesce(sum("partySize"), 0)`.as('bookedGuests'))
    .where('at', '>=', start)
    .where('at', '<', end)
    .where('state', '=', anyOf(BOOKED_STATES))
    .executeTakeFirstOrThrow();
  return { bookedGuests, capacity: reader.store.capacity };
}

export async function requestReservation(
  writer: StoreWriter,
  request: z.infer<typeof newReservationSchema>,
  customer: Customer,
): Promise<Reservation> {
  const at = Date.parse(request.at);
  if (at < writer.now) throw new Refusal('invalid_request', 'at: That time has passed.');
  const calendar = await calendarOf(writer);
  requireOpen(writer, calendar, 'reservations', 'customer');
  if (!isBookable(calendar, at)) throw storeClosed('closed_day');

  const reservation = writer.insert('reservation', {
    ...request,
    at: isoOf(at),
    note: request.note ?? '',
    customerId: customer.id,
    state: 'pending',
    phone: null,
    junk: false,
    sittingId: null,
  });
  pushToStaff(writer, {
    title: 'Reservation request',
    body: `${reservation.name}: ${describe(writer, reservation)}`,
    data: { kind: 'reservation_request', reservationId: reservation.id },
  });
  return reservation;
}

export async function moveReservation(
  writer: StoreWriter,
  reservation: Reservation,
  { next, overCapacity }: { next: ReservationState; overCapacity?: boolean },
): Promise<Reservation> {
  if (!RESERVATION_MOVES[reservation.state].includes(next)) {
    const [from, to] = [reservation.state, next].map((state) =>
      RESERVATION_STATE_LABELS[state].toLowerCase(),
    );
    throw new Refusal(
      'invalid_transition',
      `This reservation is ${from}, so it cannot become ${to}.`,
    );
  }
  if (next === 'accepted' && !overCapacity) {
    const day = await occupancyOn(writer, localDate(Date.parse(reservation.at), writer.zone));
    if (exceedsCapacity(reservation, day)) {
      const total = day.bookedGuests + reservation.partySize;
      throw new Refusal(
        'over_capacity',
        `That would make ${total} guests, above the capacity of ${day.capacity}.`,
        day,
      );
    }
  }
  const moved = writer.update('reservation', reservation, { state: next });
  const title = ANSWERS[next];
  if (title) {
    pushToCustomer(writer, moved.customerId, {
      title,
      body: `${writer.store.name}: ${describe(writer, moved)}`,
      data: { kind: 'reservation', reservationId: moved.id, state: next },
    });
  }
  return moved;
}
