import {
  isoOf,
  narrow,
  publicStoreSchema,
  routes,
  type Service,
  type StoreFront,
} from '@roq/domain';
import { newId } from '../db/ids';
import { readPage, wholeList } from '../db/paging';
import type { StoreReader } from '../db/store-reader';
import { bearerToken } from '../http/bearer';
import type { Endpoints } from '../http/endpoints';
import { asPush } from '../outbox/enqueue';
import { newToken } from '../secrets';
import type { Services } from '../services';
import { calendarOf, closureOf, openStatus } from '../stores/opening';
import { eraseGuest, findGuests } from './erasure';

async function storeFront(reader: StoreReader): Promise<StoreFront> {
  const [calendar, tables] = await Promise.all([calendarOf(reader), reader.count('table')]);
  const accepting = { ...reader.store.services };
  for (const service of Object.keys(accepting) as Service[]) {
    accepting[service] = closureOf(reader, calendar, service, 'customer') === null;
  }
  return {
    ...narrow(publicStoreSchema, reader.store),
    ...openStatus(reader, calendar),
    accepting,
    needsTableCode: tables > 0,
  };
}

/** The customer's own routes, and erasing one. Those for orders, tickets and the like are with their areas. */
export function customerRoutes(api: Endpoints, { database, clock }: Services): void {
  const { customer, guests } = routes;

  api.read(guests.search, async (reader, { query }) =>
    wholeList(await findGuests(reader, query.search)),
  );
  api.read(guests.erase, async (reader, { body, attempt }) => {
    const erasure = await eraseGuest(database, reader, body.key);
    return api.writeOnce(reader.store.id, attempt, () => erasure);
  });

  api.on(customer.startSession, async ({ body }) => {
    const [id, { token, tokenHash }] = [newId(), newToken('customer')];
    await database.everyStore
      .insertInto('customers')
      .values({
        id,
        tokenHash,
        name: body.name || null,
        pushToken: body.pushToken ?? null,
        lastUsedAt: isoOf(clock.now()),
      })
      .execute();
    return { token, customerId: id };
  });
  api.on(customer.setPushToken, async ({ caller, body: { pushToken }, request }) => {
    await database.everyStore
      .updateTable('customers')
      .set({ pushToken })
      .where('id', '=', caller.id)
      .execute();
    api.callers.forgetCustomer(bearerToken(request));
    return { pushToken };
  });
  api.on(customer.store, async ({ params }) => storeFront(await database.readStore(params.id)));
  api.on(customer.pushes, async ({ caller, query: { cursor } }) => {
    const inbox = database.everyStore
      .selectFrom('outbox')
      .selectAll()
      .where('address', '=', `customer:${caller.id}`);
    const page = await readPage(inbox, { cursor });
    return { ...page, items: page.items.map(asPush) };
  });
}
