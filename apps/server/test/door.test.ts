import { createApi } from '@roq/client';
import { expect, test } from 'vitest';
import { everyDay, openShop } from './support/shop';
import { refusal, useWorld } from './support/suite';

const world = useWorld();

test('a skipped ticket is not restored while its customer holds a newer one', async () => {
  const shop = await openShop(world);
  const customer = await shop.customer();
  const move = (params: { id: string }, expectedState, next) =>
    shop.api.tickets.transition({ params, body: { expectedState, next } });
  const first = await shop.takeNumber(2, customer);
  await move(first, 'waiting', 'skipped');
  const second = await shop.takeNumber(2, customer);
  expect(await refusal(move(first, 'skipped', 'waiting'))).toMatchObject({
    status: 422,
    message: 'This party is in line again, as number 2. Skip that number first.',
  });
  await move(second, 'waiting', 'skipped');
  expect((await move(first, 'skipped', 'waiting')).state).toBe('waiting');
});

test('a door display shows no code while the store is closed', async () => {
  const shop = await openShop(world, { hours: everyDay('10:00', '20:00') });
  const { token } = await shop.api.displays.create({ body: { name: 'Door' } });
  const { displays } = createApi({ baseUrl: () => world.url, token: () => token });
  expect((await displays.board()).code).toBe(shop.queueCode);
  world.clock.set('2027-01-06T20:00:00Z');
  expect((await displays.board()).code).toBeNull();
});
