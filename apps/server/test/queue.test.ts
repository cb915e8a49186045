import { HOUR, MINUTE, type DisplayEvent } from '@roq/domain';
import { listen } from '@roq/stand-in';
import { describe, expect, test } from 'vitest';
import { lineUp, move } from './support/room';
import { openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();
const [TURN, NEAR] = ["It's your turn", 'Your turn is near'];

const spend = (
  { api }: Shop,
  { id }: { id: string },
  spendCents: number | null,
  expectedSpendCents: number | null = null,
) => api.tickets.setSpend({ params: { id }, body: { spendCents, expectedSpendCents } });

describe('calling', () => {
  test('tells the called party, and the next three that they are near, once', async () => {
    const shop = await openShop(world);
    const parties = await lineUp(shop, 2, 2, 2, 2, 2);
    const inboxes = () => Promise.all(parties.map(({ guest }) => guest.pushTitles()));
    await shop.api.tickets.callNext();
    expect(await inboxes()).toEqual([[TURN], [NEAR], [NEAR], [NEAR], []]);
    await shop.api.tickets.callNext();
    expect(await inboxes()).toEqual([[TURN], [NEAR, TURN], [NEAR], [NEAR], [NEAR]]);
    expect((await shop.api.tickets.list()).items.map(({ state }) => state).slice(0, 3)).toEqual([
      'called',
      'called',
      'waiting',
    ]);
  });

  test('calls one ticket for one key, and two for two devices', async () => {
    const shop = await openShop(world);
    const { tickets } = shop.api;
    const [first] = await lineUp(shop, 2, 2, 2);
    const numbers = async (idempotencyKey?: string) =>
      (
        await Promise.all([
          tickets.callNext({ idempotencyKey }),
          tickets.callNext({ idempotencyKey }),
        ])
      )
        .map(({ number }) => number)
        .sort();
    expect([await numbers('tap'), await numbers()]).toEqual([
      [1, 1],
      [2, 3],
    ]);
    expect(await outcomeOf(tickets.callNext())).toBe('409 queue_empty');

    const again = () => tickets.callAgain({ params: first!, body: { expectedCalls: 1 } });
    expect(await outcomesOf(again(), again())).toEqual(['409 already_updated', 'ok']);
    expect(await first!.guest.pushTitles()).toEqual([TURN, TURN]);
  });

  test('finds the party that fits, and restores a skipped one to its old place', async () => {
    const shop = await openShop(world);
    const [large] = await lineUp(shop, 6, 5, 2);
    expect((await shop.api.tickets.callNext({ body: { maxPartySize: 4 } })).number).toBe(3);
    expect(await outcomeOf(move(shop, large!, 'waiting', 'served'))).toBe('422 invalid_transition');
    expect((await move(shop, large!, 'waiting', 'skipped')).skipReason).toBe('no_show');
    await move(shop, large!, 'skipped', 'waiting');
    expect((await shop.api.tickets.callNext()).number).toBe(1);
  });

  test("carries last night's ticket over midnight, until it is four hours old", async () => {
    world.clock.set('2027-01-06T23:58:00Z');
    const shop = await openShop(world);
    for (let served = 0; served < 3; served++) await shop.servedParty();
    const [, lingering] = await lineUp(shop, 2, 2);
    world.clock.advance(4 * MINUTE);
    expect(await shop.takeNumber()).toMatchObject({ number: 1, position: 3 });

    const called = await shop.api.tickets.callNext();
    expect(called.number).toBe(4);
    await spend(shop, await move(shop, called, 'called', 'served'), 4000);
    expect((await shop.api.tickets.list()).items).toHaveLength(6);
    expect((await shop.api.reports.queueSpend({ query: { to: '2027-01-06' } })).totalCents).toBe(
      4000,
    );

    world.clock.advance(4 * HOUR);
    await world.runJobs();
    expect(await shop.api.tickets.get({ params: lingering! })).toMatchObject({
      state: 'skipped',
      skipReason: 'expired',
    });
    expect(await lingering!.guest.pushTitles()).toEqual([NEAR]);
    expect(await outcomeOf(move(shop, lingering!, 'skipped', 'waiting'))).toBe(
      '422 invalid_transition',
    );
  });
});

describe('a customer', () => {
  test('keeps one ticket, sees the line move, and can leave it', async () => {
    const shop = await openShop(world);
    const [first, second] = await lineUp(shop, 2, 4);
    const phone = await second!.guest.listen(shop.id);
    expect(await shop.takeNumber(4, second!.guest)).toMatchObject({ id: second!.id, position: 2 });
    expect(await first!.guest.api.customer.leaveLine({ params: first! })).toMatchObject({
      state: 'skipped',
      skipReason: 'left',
    });
    expect((await phone.waitFor('ticket', ({ position }) => position === 1)).id).toBe(second!.id);
  });

  test('needs the current code, and the queue to be on', async () => {
    const [shop, other] = [await openShop(world), await openShop(world)];
    const guest = await shop.customer();
    const take = (code: string) =>
      outcomeOf(guest.api.customer.takeTicket({ params: shop, body: { code, partySize: 2 } }));
    expect([await take(other.queueCode), await take('hello')]).toEqual(
      Array(2).fill('422 invalid_code'),
    );
    await shop.takeNumber();
    await shop.api.stores.update({ params: shop, body: { services: { queue: false } } });
    expect(await take(shop.queueCode)).toBe('422 store_closed');
    expect((await move(shop, await shop.api.tickets.callNext(), 'called', 'served')).state).toBe(
      'served',
    );
    await shop.api.stores.rotateQueueCode({ params: shop });
    expect(await take(shop.queueCode)).toBe('422 invalid_code');
  });

  test('is quoted a wait once the pace is known, and the report sets it beside the real one', async () => {
    const shop = await openShop(world);
    expect((await shop.takeNumber()).estimatedWaitMinutes).toBeNull();
    await lineUp(shop, 2, 2, 2, 2);
    const callEvery = async (minutes: number, times: number) => {
      for (let call = 0; call < times; call++) {
        world.clock.advance(minutes * MINUTE);
        await shop.api.tickets.callNext();
      }
    };
    await callEvery(5, 4);
    const late = await shop.takeNumber();
    expect(late).toMatchObject({ position: 2, estimatedWaitMinutes: 10 });
    await callEvery(7, 2);
    expect((await shop.api.tickets.get({ params: late })).quotedWaitMinutes).toBe(10);
    expect(await shop.api.reports.queueSpend()).toMatchObject({
      medianQuotedMinutes: 10,
      medianQuoteErrorMinutes: 4,
      medianWaitMinutes: 14.5,
    });
  });
});

describe('a spend', () => {
  test('goes only on a served ticket, within its range, and keeps its trail', async () => {
    const shop = await openShop(world);
    const ticket = await shop.servedParty();
    expect(await outcomeOf(spend(shop, await shop.takeNumber(), 100))).toBe('422 not_served');
    expect(
      await outcomesOf(
        spend(shop, ticket, -1),
        spend(shop, ticket, 1_000_000_001),
        spend(shop, ticket, 1.5),
      ),
    ).toEqual(Array(3).fill('400 invalid_request'));

    await spend(shop, ticket, 4000);
    expect(await refusal(spend(shop, ticket, 4500))).toMatchObject({
      status: 409,
      details: { current: { spendCents: 4000 } },
    });
    expect(
      await outcomeOf(shop.api.stores.update({ params: shop, body: { currency: 'EUR' } })),
    ).toBe('422 currency_fixed');
    await spend(shop, ticket, 0, 4000);
    expect(await shop.api.reports.queueSpend()).toMatchObject({ parties: 1, missing: 0 });
    const { spendHistory } = await spend(shop, ticket, null, 0);
    expect(spendHistory.map(({ fromCents, toCents }) => [fromCents, toCents])).toEqual([
      [null, 4000],
      [4000, 0],
      [0, null],
    ]);
    expect(spendHistory[0]).toMatchObject({
      byEmail: shop.owner.email,
      at: '2027-01-06T12:00:00.000Z',
    });
    expect(await shop.api.reports.queueSpend()).toMatchObject({
      parties: 0,
      missing: 1,
      perGuestCents: null,
    });
  });

  test('is reported for each guest as a whole, beside the period before', async () => {
    world.clock.set('2027-01-05T12:00:00Z');
    const shop = await openShop(world);
    await spend(shop, await shop.servedParty(2), 2600);
    world.clock.set('2027-01-06T11:30:00Z');
    await spend(shop, await shop.servedParty(4), 4000);
    expect(await shop.api.reports.usualSpend()).toEqual({ perGuestCents: null });
    world.clock.advance(2 * HOUR);
    await spend(shop, await shop.servedParty(1), 3000);
    await shop.servedParty(3);
    await move(shop, await shop.takeNumber(2), 'waiting', 'skipped');

    expect(await shop.api.reports.queueSpend()).toMatchObject({
      totalCents: 7000,
      perPartyCents: 3500,
      perGuestCents: 1400,
      missing: 1,
      recordedShare: 2 / 3,
      lostShare: 1 / 4,
      lostEstimateCents: 2800,
      previous: { from: '2027-01-05', totalCents: 2600 },
      byHour: [
        { hour: 11, totalCents: 4000 },
        { hour: 12, totalCents: 0 },
        { hour: 13, totalCents: 3000 },
      ],
      byPartySize: [
        { partySize: 1, totalCents: 3000 },
        { partySize: 4, totalCents: 4000 },
      ],
    });
    expect(await shop.api.reports.usualSpend()).toEqual({ perGuestCents: 1300 });
    const lastMissing = async (to: string) =>
      (await shop.api.reports.queueSpend({ query: { from: '2027-01-01', to } })).lastMissingDate;
    expect([await lastMissing('2027-01-05'), await lastMissing('2027-01-09')]).toEqual([
      null,
      '2027-01-06',
    ]);

    const { reports } = (await shop.addStaff()).api;
    const query = { from: '2027-01-05' };
    expect(await reports.queueSpend()).toMatchObject({ totalCents: 7000, previous: null });
    expect(
      await outcomesOf(reports.queueSpend({ query }), reports.queueSpendCsv({ query })),
    ).toEqual(Array(2).fill('403 forbidden'));
  });

  test('is exported with other scripts intact and no formula', async () => {
    const shop = await openShop(world, { currency: 'KWD', timeZone: 'Asia/Kuwait' });
    await spend(shop, await shop.servedParty(), 1255);
    for (const name of ['=1+1', 'شاورما, "牛肉麵🍜"', 'a;=2'])
      await shop.api.tickets.create({ body: { partySize: 1, name } });
    const response = await fetch(`${world.url}/reports/queue-spend.csv`, {
      headers: { Authorization: `Bearer ${shop.owner.token}` },
    });
    const [header, served, ...named] = Buffer.from(await response.arrayBuffer())
      .toString()
      .trimEnd()
      .split('\r\n');

    expect(header).toMatch(/^\ufeffDate,Number,Name,/);
    expect(served).toBe(
      '2027-01-06,1,,2,served,,,2027-01-06 15:00,2027-01-06 15:00,,0,1.255,0.628,KWD',
    );
    expect(named.map((row) => /^[^,]+,\d,(.*),1,waiting/.exec(row)?.[1])).toEqual([
      "'=1+1",
      '"شاورما, ""牛肉麵🍜"""',
      '"a;=2"',
    ]);
  });
});

test('a door display follows the numbers, and nothing else, until it is revoked', async () => {
  const shop = await openShop(world);
  const display = await shop.api.displays.create({ body: { name: 'Door' } });
  const screen = await listen<DisplayEvent>(world.url, display);
  await lineUp(shop, 2, 2, 2);
  await shop.order();
  await shop.api.tickets.callNext();

  const board = await screen.waitFor('board', ({ called }) => called.length > 0);
  expect(board).toMatchObject({
    code: shop.queueCode,
    called: [{ number: 1 }],
    next: [2, 3],
    waiting: 2,
  });
  expect(await world.apiFor(display.token).displays.board()).toEqual(board);
  expect(new Set(screen.events.map(({ type }) => type))).toEqual(new Set(['board']));
  await shop.api.displays.remove({ params: display });
  expect(await screen.closed).toBe(4401);
  expect(await outcomeOf(world.apiFor(display.token).displays.board())).toBe('401 unauthorized');
});
