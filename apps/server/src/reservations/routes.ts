import {
  alreadyUpdated,
  customerReservationSchema,
  dayBounds,
  narrow,
  routes,
  type CustomerReservation,
  type Reservation,
} from '@roq/domain';
import { changeOwnRecord, ownRecord } from '../db/own-record';
import { readPage } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { originOf, requireWithinCaps } from '../unanswered/caps';
import { changeBooking, enterBooking, requestReservation } from './bookings';
import { occupancyOn } from './capacity';
import { moveReservation, undoReservation } from './moves';

function customerView(reservation: Reservation): CustomerReservation {
  return narrow(customerReservationSchema, reservation);
}

export function reservationRoutes(api: Endpoints, services: Services): void {
  const { database } = services;
  const { reservations, customer } = routes;

  api.read(reservations.list, async (reader, { query: { date = reader.today, cursor } }) => {
    const { start, end } = dayBounds(date, reader.zone);
    const thatDay = reader.select('reservation').where('at', '>=', start).where('at', '<', end);
    const [page, occupancy] = await Promise.all([
      readPage(thatDay, { cursor, by: 'at' }),
      occupancyOn(reader, date),
    ]);
    return { ...page, ...occupancy, date };
  });
  api.read(reservations.pending, (reader, { query: { cursor } }) => {
    const { start } = dayBounds(reader.today, reader.zone);
    return readPage(
      reader.select('reservation').where('at', '>=', start).where('state', '=', 'pending'),
      { cursor, by: 'at' },
    );
  });
  api.write(reservations.transition, async (writer, { params, body }) => {
    const reservation = await writer.find('reservation', params.id);
    if (reservation.state !== body.expectedState) throw alreadyUpdated(reservation);
    return moveReservation(writer, reservation, body);
  });
  api.write(reservations.create, (writer, { body }) => enterBooking(writer, body));
  api.write(reservations.update, (writer, { params, body }) =>
    changeBooking(writer, params.id, body),
  );
  api.write(reservations.undo, (writer, { params, body }) =>
    undoReservation(writer, params.id, body),
  );

  api.on(customer.reserve, ({ caller, params, body, attempt, request }) =>
    api.writeOnce(params.id, attempt, async (writer) => {
      const booking = await requestReservation(writer, body, caller);
      await requireWithinCaps(
        writer,
        originOf(services, { caller, request }),
        'reservation',
        booking,
      );
      return customerView(booking);
    }),
  );
  api.on(customer.reservation, async (call) =>
    customerView(await ownRecord(database, 'reservation', call)),
  );
  api.on(customer.cancelReservation, (call) =>
    changeOwnRecord(database, 'reservation', call, async (writer, reservation) =>
      customerView(await moveReservation(writer, reservation, { next: 'cancelled' })),
    ),
  );
}
