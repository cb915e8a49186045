import { DAY, type ReservationState } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { everyDay, openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();
const EVENING = '2027-01-07T19:00:00Z';

async function book(shop: Shop, partySize: number, states: ReservationState[] = [], at = EVENING) {
  const guest = await shop.customer();
  let params = await guest.reserve(shop.id, { name: 'Guest', partySize, at });
  for (const next of states)
    params = await shop.api.reservations.transition({
      params,
      body: { expectedState: params.state, next },
    });
  return { ...params, guest };
}

describe('reservations', () => {
  test('are taken at night for an open day, and for no other', async () => {
    world.clock.set('2027-01-06T03:00:00Z');
    const shop = await openShop(world, {
      hours: everyDay('10:00', '22:00').filter(({ weekday }) => weekday !== 1),
    });
    await shop.api.holidays.create({ body: { startDate: '2027-01-09', endDate: '2027-01-09' } });
    const ask = (at: string) => outcomeOf(book(shop, 2, [], at));
    expect(
      await Promise.all(
        [EVENING, '2027-01-11T19:00:00Z', '2027-01-09T19:00:00Z', '2027-01-05T19:00:00Z'].map(ask),
      ),
    ).toEqual(['ok', '422 store_closed', '422 store_closed', '400 invalid_request']);
    expect((await shop.api.reservations.pending()).items).toHaveLength(1);
    await shop.api.stores.update({ params: shop, body: { services: { reservations: false } } });
    expect(await ask(EVENING)).toBe('422 store_closed');
  });

  test('count the accepted and the seated, and tell each guest the answer', async () => {
    const shop = await openShop(world);
    const [accepted, declined, cancelled] = [
      await book(shop, 4, ['accepted']),
      await book(shop, 2, ['declined']),
      await book(shop, 5, ['accepted']),
    ];
    await book(shop, 2, ['accepted', 'seated']);
    await book(shop, 6);
    await book(shop, 3, ['accepted', 'no_show']);
    await cancelled.guest.api.customer.cancelReservation({ params: cancelled });
    expect(await shop.api.reservations.list({ query: { date: '2027-01-07' } })).toMatchObject({
      bookedGuests: 6,
      capacity: 20,
    });
    expect([await accepted.guest.pushTitles(), await declined.guest.pushTitles()]).toEqual([
      ['Reservation accepted'],
      ['Reservation declined'],
    ]);
  });

  test('go above capacity only after a confirm, also when two devices accept at once', async () => {
    const shop = await openShop(world);
    await book(shop, 12, ['accepted']);
    const accept = (params: { id: string }, overCapacity?: boolean) =>
      shop.api.reservations.transition({
        params,
        body: { expectedState: 'pending', next: 'accepted', overCapacity },
      });
    const [one, other] = [await book(shop, 6), await book(shop, 6)];
    expect(await outcomesOf(accept(one), accept(other))).toEqual(['422 over_capacity', 'ok']);
    expect(await outcomesOf(accept(one, true), accept(other, true))).toEqual([
      '409 already_updated',
      'ok',
    ]);
    expect((await shop.api.reservations.list({ query: { date: '2027-01-07' } })).bookedGuests).toBe(
      24,
    );
  });

  test("belong to the store's local day, and are counted before its zone changes", async () => {
    const shop = await openShop(world, { timeZone: 'america/new york' });
    const { guest } = await book(shop, 4, ['accepted'], '2027-03-14T00:00:00Z');
    expect(shop.store.timeZone).toBe('America/New_York');
    expect((await guest.pushes())[0]?.body).toContain('Sat 13 Mar at 19:00');
    expect((await shop.api.reservations.list({ query: { date: '2027-03-13' } })).bookedGuests).toBe(
      4,
    );
    expect((await shop.api.stores.status({ params: shop })).offsets).toContainEqual({
      from: '2027-03-14T07:00:00.000Z',
      minutes: -240,
    });

    const impact = async (timeZone: string) =>
      (await shop.api.stores.timeZoneImpact({ params: shop, query: { timeZone } })).bookings;
    expect([await impact('America/Toronto'), await impact('Asia/Kathmandu')]).toEqual([0, 1]);
    expect(await outcomeOf(impact('Mars/Olympus'))).toBe('400 invalid_request');
  });
});

test('an announcement is pushed once to each subscriber, and no earlier than its start', async () => {
  const shop = await openShop(world);
  const [fan, former] = [await shop.customer(), await shop.customer()];
  for (const { api } of [fan, fan, former]) await api.customer.subscribe({ params: shop });
  await former.api.customer.unsubscribe({ params: shop });
  const { announcements } = shop.api;
  const visible = async () =>
    (await fan.api.customer.announcements({ params: shop })).items.map(({ title }) => title);

  await announcements.create({
    body: { title: 'Tomorrow', startsOn: '2027-01-07', published: true },
  });
  const params = await announcements.create({ body: { title: 'Today 🍜', endsOn: '2027-01-06' } });
  await world.runJobs();
  expect([await fan.pushTitles(), await visible()]).toEqual([[], []]);
  for (const published of [true, false, true])
    await announcements.update({ params, body: { published } });
  expect([await fan.pushTitles(), await visible()]).toEqual([['Today 🍜'], ['Today 🍜']]);
  expect(await outcomeOf(announcements.update({ params, body: { startsOn: '2027-02-01' } }))).toBe(
    '400 invalid_request',
  );

  world.clock.advance(DAY);
  await world.runJobs();
  await world.runJobs();
  expect([await fan.pushTitles(), await visible(), await former.pushTitles()]).toEqual([
    ['Today 🍜', 'Tomorrow'],
    ['Tomorrow'],
    [],
  ]);
});
