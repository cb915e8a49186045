import { createApi } from '@roq/client';
import { MINUTE } from '@roq/domain';
import { expect, test } from 'vitest';
import { lineUp, move } from './support/room';
import { everyDay, openShop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();
const [TURN, NEAR] = ["It's your turn", 'Your turn is near'];

test('a skipped ticket is not restored while its customer holds a newer one', async () => {
  const shop = await openShop(world);
  const customer = await shop.customer();
  const first = await shop.takeNumber(2, customer);
  await move(shop, first, 'waiting', 'skipped');
  const second = await shop.takeNumber(2, customer);
  expect(await refusal(move(shop, first, 'skipped', 'waiting'))).toMatchObject({
    status: 422,
    message: 'This party is in line again, as number 2. Skip that number first.',
  });
  await move(shop, second, 'waiting', 'skipped');
  expect((await move(shop, first, 'skipped', 'waiting')).state).toBe('waiting');
});

test('a door display shows no code while the store is closed', async () => {
  const shop = await openShop(world, { hours: everyDay('10:00', '20:00') });
  const { token } = await shop.api.displays.create({ body: { name: 'Door' } });
  const { displays } = createApi({ baseUrl: () => world.url, token: () => token });
  expect((await displays.board()).code).toBe(shop.queueCode);
  world.clock.set('2027-01-06T20:00:00Z');
  expect((await displays.board()).code).toBeNull();
});

test('a party that tells the host that it is leaving is no no-show', async () => {
  const shop = await openShop(world);
  const [party] = await lineUp(shop, 2);
  const left = await move(shop, party, 'waiting', 'skipped', { skipReason: 'left' });
  expect(left).toMatchObject({ skipReason: 'left', steps: [{ text: 'Left the line' }] });
  expect(await shop.api.reports.queueSpend()).toMatchObject({ left: 1, skipped: 0 });
});

test('whoever moves into the first three is told, once, when those ahead leave or are skipped', async () => {
  const shop = await openShop(world);
  const parties = await lineUp(shop, 2, 2, 2, 2, 2, 2, 2, 2);
  const inboxes = () => Promise.all(parties.slice(3, 7).map(({ guest }) => guest.pushTitles()));
  const leave = (params) => params.guest.api.customer.leaveLine({ params });
  await leave(parties[7]);
  expect(await parties[0].guest.pushTitles()).toEqual([]);
  await leave(parties[0]);
  expect(await inboxes()).toEqual([[NEAR], [], [], []]);
  await move(shop, parties[1], 'waiting', 'skipped');
  await leave(parties[2]);
  expect(await inboxes()).toEqual([[NEAR], [NEAR], [NEAR], []]);
});

test.each([
  ['the timed job', true],
  ['the next call', false],
])('a number taken after midnight has expired by the next opening, by %s', async (_, jobRuns) => {
  const shop = await openShop(world, { hours: everyDay('10:00', '02:00') });
  world.clock.set('2027-01-07T00:10:00Z');
  const [forgotten] = await lineUp(shop, 2);
  world.clock.set('2027-01-07T04:30:00Z');
  await world.runJobs();
  expect((await shop.api.tickets.get({ params: forgotten })).state).toBe('waiting');

  world.clock.set('2027-01-07T18:00:00Z');
  if (jobRuns) await world.runJobs();
  else expect(await outcomeOf(shop.api.tickets.callNext())).toBe('409 queue_empty');
  if (!jobRuns) expect(await shop.takeNumber()).toMatchObject({ number: 2, position: 1 });
  expect(await shop.api.tickets.get({ params: forgotten })).toMatchObject({
    serviceDate: '2027-01-06',
    state: 'skipped',
    skipReason: 'expired',
  });
  expect(await forgotten.guest.pushTitles()).toEqual([]);
  const query = { from: '2027-01-06', to: '2027-01-07' };
  expect((await shop.api.reports.queueSpend({ query })).medianWaitMinutes).toBeNull();
});

test('of two numbers 1, the earlier carries its weekday on the display and in its pushes', async () => {
  const shop = await openShop(world, { hours: everyDay('18:00', '02:00') });
  const { token } = await shop.api.displays.create({ body: { name: 'Door' } });
  const { displays } = world.apiFor(token);
  world.clock.set('2027-01-08T23:55:00Z');
  const [friday] = await lineUp(shop, 2);
  world.clock.advance(7 * MINUTE);
  const [saturday] = await lineUp(shop, 2);
  expect(await displays.board()).toMatchObject({ next: [1, 1], nextLabels: ['Fri 1', '1'] });

  await shop.api.tickets.callNext();
  expect((await displays.board()).called).toMatchObject([{ number: 1, label: 'Fri 1' }]);
  expect(await friday.guest.pushes()).toMatchObject([
    { title: TURN, body: expect.stringMatching(/^Number Fri 1,/) },
  ]);
  expect((await saturday.guest.pushes())[0].body).toMatch(/^Number 1 at/);
});

test('nobody jumps the line when the clock is set back', async () => {
  const shop = await openShop(world);
  await lineUp(shop, 2);
  world.clock.advance(-30 * MINUTE);
  expect((await shop.takeNumber()).position).toBe(2);
  expect((await shop.api.tickets.callNext()).number).toBe(1);
});
