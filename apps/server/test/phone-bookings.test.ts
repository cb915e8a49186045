import { DAY } from '@roq/domain';
import { expect, test } from 'vitest';
import { addRoom } from './support/room';
import { everyDay, line, openShop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();
const ITO = { name: 'Ito', partySize: 12, at: '2027-01-07T19:00:00.000Z' };

test('a booking by phone is accepted at once, and goes above capacity only after a confirm', async () => {
  const shop = await openShop(world);
  const { reservations } = (await shop.addStaff()).api;
  const body = { ...ITO, phone: '090 1234', note: 'Birthday' };
  expect(await reservations.create({ body })).toMatchObject({
    ...body,
    state: 'accepted',
    customerId: null,
  });
  expect(await refusal(reservations.create({ body }))).toMatchObject({
    code: 'over_capacity',
    details: { bookedGuests: 12, capacity: 20 },
  });
  await reservations.create({ body: { ...body, overCapacity: true } });
  expect((await reservations.list({ query: { date: '2027-01-07' } })).bookedGuests).toBe(24);
});

test('a booking by phone needs a time to come, an open day and a real table', async () => {
  const [shop, other] = [await openShop(world), await openShop(world)];
  const [foreign] = await addRoom(other, 4);
  await shop.api.holidays.create({ body: { startDate: '2027-01-09', endDate: '2027-01-09' } });
  const params = await shop.api.reservations.create({ body: { ...ITO, partySize: 2 } });
  for (const [change, outcome] of [
    [{ at: '2027-01-06T11:00:00Z' }, '400 invalid_request'],
    [{ at: '2027-01-09T19:00:00Z' }, '422 store_closed'],
    [{ tableId: foreign.id }, '404 not_found'],
  ] as const) {
    expect(await outcomeOf(shop.api.reservations.create({ body: { ...ITO, ...change } }))).toBe(
      outcome,
    );
    expect(await outcomeOf(shop.api.reservations.update({ params, body: change }))).toBe(outcome);
  }
});

test("an edit counts only the guests that it adds to a day, and reaches the booking's customer", async () => {
  const shop = await openShop(world);
  const { reservations } = shop.api;
  const guest = await shop.customer();
  const params = await guest.reserve(shop.id, ITO);
  await reservations.transition({ params, body: { expectedState: 'pending', next: 'accepted' } });
  const nextDay = '2027-01-08T19:00:00Z';
  await reservations.create({ body: { ...ITO, at: nextDay } });
  const edit = (body) => outcomeOf(reservations.update({ params, body }));

  expect(await edit({ partySize: 20, expected: { partySize: 12 } })).toBe('ok');
  expect(await edit({ partySize: 14, expected: { partySize: 12 } })).toBe('409 already_updated');
  expect(await edit({ partySize: 21 })).toBe('422 over_capacity');
  expect(await edit({ at: nextDay })).toBe('422 over_capacity');
  expect(await edit({ at: nextDay, overCapacity: true })).toBe('ok');
  expect(await edit({ note: 'Window' })).toBe('ok');
  expect(await guest.pushTitles()).toEqual([
    'Reservation accepted',
    'Reservation changed',
    'Reservation changed',
  ]);
  await guest.api.customer.cancelReservation({ params });
  expect(await edit({ partySize: 2 })).toBe('422 invalid_transition');
});

test('a request whose time has passed cannot be accepted, and nothing is pushed', async () => {
  const shop = await openShop(world, { hours: everyDay('10:00', '22:00') });
  const guest = await shop.customer();
  const params = await guest.reserve(shop.id, ITO);
  world.clock.advance(2 * DAY);
  const answer = (next) =>
    shop.api.reservations.transition({ params, body: { expectedState: 'pending', next } });
  expect((await refusal(answer('accepted'))).message).toMatch(/has passed/);
  expect(await guest.pushTitles()).toEqual([]);
  expect((await answer('declined')).state).toBe('declined');
});

test('a booking never inherits the bill of the party before it', async () => {
  const shop = await openShop(world);
  const [{ id: tableId }] = await addRoom(shop, 12);
  const lines = [line(shop.dishes.noodles)];
  const order = await shop.api.orders.create({ body: { channel: 'dine_in', tableId, lines } });
  const params = await shop.api.reservations.create({ body: ITO });
  const seat = (occupied?) =>
    shop.api.reservations.transition({
      params,
      body: { expectedState: 'accepted', next: 'seated', tableId, occupied },
    });
  expect(await outcomeOf(seat())).toBe('422 table_occupied');
  const { sittingId } = await seat('set_aside');
  expect((await shop.api.sittings.list()).items).toMatchObject([
    { id: order.sittingId, tableIds: [] },
    { id: sittingId, tableIds: [tableId], bills: [] },
  ]);
});
