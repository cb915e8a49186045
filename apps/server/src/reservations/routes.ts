import { alreadyUpdated, dayBounds, routes } from '@roq/domain';
import { changeOwnRecord, ownRecord } from '../db/own-record';
import { readPage } from '../db/paging';
import type { Endpoints } from '../http/endpoints';
import type { Services } from '../services';
import { moveReservation, occupancyOn, requestReservation } from './bookings';

export function reservationRoutes(api: Endpoints, { database }: Services): void {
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

  api.on(customer.reserve, ({ caller, params, body, attempt }) =>
    api.writeOnce(params.id, attempt, (writer) => requestReservation(writer, body, caller)),
  );
  api.on(customer.reservation, (call) => ownRecord(database, 'reservation', call));
  api.on(customer.cancelReservation, (call) =>
    changeOwnRecord(database, 'reservation', call, (writer, reservation) =>
      moveReservation(writer, reservation, { next: 'cancelled' }),
    ),
  );
}
