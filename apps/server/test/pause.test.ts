import { DAY, isoOf, MINUTE } from '@roq/domain';
import { expect, test } from 'vitest';
import { openShop } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();

test('any member pauses orders, tickets and bookings, or only some of them', async () => {
  const shop = await openShop(world);
  const { api } = await shop.addStaff();
  const booking = { name: 'Ito', partySize: 2, at: isoOf(world.clock.now() + DAY) };
  const tryAll = async () => [
    await outcomeOf(shop.order()),
    await outcomeOf(shop.takeNumber()),
    await outcomeOf((await shop.customer()).reserve(shop.id, booking)),
  ];
  const closed = '422 store_closed';

  await api.stores.pause({ params: shop, body: { minutes: 15 } });
  expect(await tryAll()).toEqual([closed, closed, closed]);
  expect(await outcomeOf(api.tickets.create({ body: { partySize: 2 } }))).toBe('ok');
  const { accepting } = await world.anonymous.customer.store({ params: shop });
  expect(Object.values(accepting)).not.toContain(true);

  await api.stores.pause({ params: shop, body: { minutes: 15, covers: ['orders'] } });
  expect(await tryAll()).toEqual([closed, 'ok', 'ok']);
  await api.stores.resume({ params: shop });
  expect(await tryAll()).toEqual(['ok', 'ok', 'ok']);

  await api.stores.pause({ params: shop, body: { minutes: 15, covers: ['queue'] } });
  expect(await tryAll()).toEqual(['ok', closed, 'ok']);
  world.clock.advance(15 * MINUTE);
  expect(await tryAll()).toEqual(['ok', 'ok', 'ok']);
});
