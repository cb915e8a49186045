import { countOf, localTime, type Reservation } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { pushToCustomer, pushToStaff } from '../outbox/enqueue';

function describe({ zone }: StoreWriter, { partySize, at }: Reservation): string {
  return `${countOf(partySize, 'guest')}, ${localTime(at, zone).format('ddd D MMM [at] HH:mm')}`;
}

export function tellStaffOfRequest(writer: StoreWriter, reservation: Reservation): void {
  pushToStaff(writer, {
    title: 'Reservation request',
    body: `${reservation.name}: ${describe(writer, reservation)}`,
    data: { kind: 'reservation_request', reservationId: reservation.id },
  });
}

/** `news` follows the word "Reservation" in the title. */
export function tellGuest(
  writer: StoreWriter,
  reservation: Reservation,
  news: string = reservation.state,
): void {
  pushToCustomer(writer, reservation.customerId, {
    title: `Reservation ${news}`,
    body: `${writer.store.name}: ${describe(writer, reservation)}`,
    data: { kind: 'reservation', reservationId: reservation.id, state: reservation.state },
  });
}
