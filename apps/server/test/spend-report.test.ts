import { HOUR, MINUTE, type TicketState } from '@roq/domain';
import { expect, test } from 'vitest';
import { everyDay, openShop, type Shop } from './support/shop';
import { useWorld } from './support/suite';
import { pay, seatedParty, typeSpend } from './support/till';

const world = useWorld();

function move(
  { api }: Shop,
  params: { id: string },
  expectedState: TicketState,
  next: TicketState,
) {
  return api.tickets.transition({ params, body: { expectedState, next } });
}

function walkIn({ api }: Shop, partySize: number, quotedWaitMinutes?: number) {
  return api.tickets.create({ body: { partySize, quotedWaitMinutes } });
}

test('spend and leaving are set against the wait that each party faced', async () => {
  const shop = await openShop(world);
  const [quick, slow, putOff] = [
    await walkIn(shop, 2),
    await walkIn(shop, 4),
    await walkIn(shop, 2, 40),
  ];
  const serve = async (ticket: { id: string }, cents: number) => {
    await move(shop, ticket, 'waiting', 'called');
    await typeSpend(shop, await move(shop, ticket, 'called', 'served'), cents);
  };
  world.clock.advance(5 * MINUTE);
  await serve(quick, 3000);
  await move(shop, putOff, 'waiting', 'skipped');
  world.clock.advance(30 * MINUTE);
  await serve(slow, 8000);

  expect((await shop.api.reports.queueSpend()).byWait).toMatchObject([
    { fromMinutes: 0, toMinutes: 9, waited: 1, lostShare: 0, perGuestCents: 1500 },
    { fromMinutes: 30, toMinutes: 44, waited: 2, lostShare: 0.5, perGuestCents: 2000 },
  ]);
});

test("a seat's hour is reported by table size, and spend by where it came from", async () => {
  const shop = await openShop(world);
  const couple = await seatedParty(shop, 2, 2, 2);
  const family = await seatedParty(shop, 3, 4, 4);
  const forgotten = await seatedParty(shop, 2, 4, 1);
  world.clock.advance(30 * MINUTE);
  await pay(shop, couple.bill);
  world.clock.advance(30 * MINUTE);
  await pay(shop, family.bill);
  await typeSpend(shop, family.ticket, 6000);
  world.clock.advance(5 * HOUR);
  await pay(shop, forgotten.bill);

  expect(await shop.api.reports.queueSpend()).toMatchObject({
    fromBillsCents: 3750,
    typedCents: 6000,
    byTableSize: [
      { seats: 2, sittings: 1, meanMinutes: 30, perSeatHourCents: 2500 },
      { seats: 4, sittings: 1, meanMinutes: 60, perSeatHourCents: 1500 },
    ],
  });
});

test('a prank does not swamp the lost spend, and junk counts nowhere', async () => {
  const shop = await openShop(world);
  const { reports } = shop.api;
  await typeSpend(shop, await shop.servedParty(2), 5000);
  for (const size of [3, 200, 200])
    await move(shop, await walkIn(shop, size), 'waiting', 'skipped');
  expect(await reports.queueSpend()).toMatchObject({
    taken: 4,
    lostEstimateCents: 7500,
    lostTooLarge: 2,
  });

  await world.server.services.database.everyStore
    .updateTable('queue_tickets')
    .set({ junk: true })
    .where('storeId', '=', shop.id)
    .where('partySize', '=', 200)
    .execute();
  expect(await reports.queueSpend()).toMatchObject({ taken: 2, skipped: 1, lostTooLarge: 0 });
  expect(await reports.queueSpendCsv()).not.toContain(',200,');
});

test('an expired ticket and an undone call are in no wait figure', async () => {
  const shop = await openShop(world, { hours: everyDay('10:00', '22:00') });
  const [calledWrongly, forgotten] = [await walkIn(shop, 2), await walkIn(shop, 2)];
  world.clock.advance(20 * MINUTE);
  await move(shop, forgotten, 'waiting', 'called');
  await move(shop, calledWrongly, 'waiting', 'called');
  const query = { to: '2027-01-06' };
  const report = () => shop.api.reports.queueSpend({ query });
  expect((await report()).byWait).toMatchObject([{ waited: 2 }]);
  await shop.api.tickets.undo({ params: calledWrongly, body: { expectedState: 'called' } });
  expect((await report()).byWait).toMatchObject([{ waited: 1 }]);

  world.clock.set('2027-01-07T12:00:00Z');
  await world.runJobs();
  expect(await report()).toMatchObject({ skipped: 2, medianWaitMinutes: null, byWait: [] });
});
