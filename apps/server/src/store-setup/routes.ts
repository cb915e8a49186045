import {
  byStartDate,
  ENDS_TOO_EARLY,
  isoOf,
  LIMITS,
  MINUTE,
  narrow,
  PAUSABLE,
  Refusal,
  routes,
  storeSchema,
  type Holiday,
} from '@roq/domain';
import { writeAccount } from '../accounts/sessions';
import type { StoreWriter } from '../db/store-writer';
import type { Endpoints } from '../http/endpoints';
import { rescheduleReturns } from '../menu/resting';
import { newCode } from '../secrets';
import type { Services } from '../services';
import { statusOf } from '../stores/opening';
import { admitNewStore } from './admission';
import { countBookingsByDay, countShiftedBookings } from './future-bookings';
import { purgeIfSmall } from './purge';
import { changeStore, createStore, deleteStore } from './settings';

/** Answers with a changed holiday, once the dishes that wait for an opening have followed it. */
async function withReturns(writer: StoreWriter, holiday: Holiday): Promise<Holiday> {
  await rescheduleReturns(writer);
  return holiday;
}

export function storeRoutes(api: Endpoints, services: Services): void {
  const { stores, holidays } = routes;

  api.on(stores.create, (call) =>
    writeAccount(
      services,
      call,
      async (transaction, at) => {
        await admitNewStore(services, transaction, {
          email: call.caller.user.email,
          ip: call.request.ip,
        });
        return createStore(services, transaction, call.caller, call.body, at);
      },
      (store) => store.id,
    ),
  );
  api.read(stores.get, ({ store }) => narrow(storeSchema, store));
  api.read(stores.status, statusOf);
  api.write(stores.update, async (writer, { body }) => {
    const store = await changeStore(writer, body);
    if (body.hours || body.timeZone) await rescheduleReturns(writer);
    return store;
  });
  api.read(stores.timeZoneImpact, async (reader, { query }) => ({
    bookings: await countShiftedBookings(reader, query.timeZone),
  }));
  api.write(stores.pause, (writer, { body }) =>
    writer.updateStore({
      pausedUntil: isoOf(writer.now + body.minutes * MINUTE),
      pauseCovers: body.covers ?? [...PAUSABLE],
    }),
  );
  api.write(stores.resume, (writer) => writer.updateStore({ pausedUntil: null }));
  api.write(stores.rotateQueueCode, (writer) => writer.updateStore({ queueCode: newCode() }));
  api.on(stores.remove, async ({ caller, body }) => {
    const { database } = services;
    const store = await database.writeStore(caller.store.id, (writer) =>
      deleteStore(writer, caller, body.name),
    );
    await purgeIfSmall(database.everyStore, store.id);
    return store;
  });

  api.read(stores.bookedDays, async (reader) => ({ days: await countBookingsByDay(reader) }));
  api.list(holidays.list, 'holiday', byStartDate);
  api.write(holidays.create, async (writer, { body }) => {
    await writer.requireRoom('holiday', LIMITS.holidays, 'holidays');
    return withReturns(writer, writer.insert('holiday', { note: '', ...body }));
  });
  api.write(holidays.update, async (writer, { params, body }) => {
    const holiday = await writer.find('holiday', params.id);
    const { startDate, endDate } = { ...holiday, ...body };
    if (endDate < startDate) throw new Refusal('invalid_request', ENDS_TOO_EARLY);
    return withReturns(writer, writer.update('holiday', holiday, body));
  });
  api.write(holidays.remove, async (writer, { params }) =>
    withReturns(writer, writer.remove('holiday', await writer.find('holiday', params.id))),
  );
}
