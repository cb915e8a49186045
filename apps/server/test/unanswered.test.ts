import { DAY, DISMISSED_AT_ONCE, isoOf } from '@roq/domain';
import type { Customer } from '@roq/stand-in';
import { beforeEach, expect, test, vi } from 'vitest';
import { send } from './support/raw';
import { line, openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld({ env: { RATE_LIMIT: 'on', TRUST_PROXY: '127.0.0.1' } });
const TOO_MANY = '429 rate_limited';

// Each test gets a minute of its own from the limits on requests, which read the system's clock.
let minutes = 0;
beforeEach(() => {
  const now = Date.now() + ++minutes * 120_000;
  const clock = vi.spyOn(Date, 'now').mockReturnValue(now);
  return () => clock.mockRestore();
});

const times = <Result>(length: number, make: () => Promise<Result>) =>
  Promise.all(Array.from({ length }, make));
const book = (shop: Shop, guest: Customer, partySize = 2) =>
  guest.reserve(shop.id, { name: 'Ito', partySize, at: isoOf(world.clock.now() + DAY) });

test('one customer has at most five orders and three bookings unanswered', async () => {
  const shop = await openShop(world);
  const guest = await shop.customer();
  const orders = await times(7, () => outcomeOf(shop.order({}, guest)));
  expect(orders.sort()).toEqual([TOO_MANY, TOO_MANY, ...Array(5).fill('ok')]);
  const bookings = await times(4, () => outcomeOf(book(shop, guest)));
  expect(bookings.sort()).toEqual([TOO_MANY, 'ok', 'ok', 'ok']);
  expect((await shop.api.reservations.pending()).items).toHaveLength(3);

  await shop.advance((await shop.api.orders.list()).items[0], 'accepted');
  expect(await outcomeOf(shop.order({}, guest))).toBe('ok');
});

test('a full room on one address meets no cap, and a flood from it does', async () => {
  const shop = await openShop(world);
  const guests = await times(100, () => shop.customer());
  async function each(some: Customer[], ask: (guest: Customer) => Promise<unknown>) {
    const outcomes = [];
    for (let from = 0; from < some.length; from += 10)
      outcomes.push(...(await outcomesOf(...some.slice(from, from + 10).map(ask))));
    return new Set(outcomes);
  }
  const ok = new Set(['ok']);
  expect(await each([...guests, ...guests.slice(50)], (guest) => shop.order({}, guest))).toEqual(
    ok,
  );
  expect(await each(guests, (guest) => shop.takeNumber(2, guest))).toEqual(ok);
  expect(await each(guests, (guest) => book(shop, guest))).toEqual(ok);

  const late = await shop.customer();
  expect(
    await outcomesOf(shop.order({}, late), shop.takeNumber(200, late), book(shop, late)),
  ).toEqual(Array(3).fill(TOO_MANY));
  expect(await outcomeOf(shop.takeNumber(2, guests[0]))).toBe('ok');
  const { code } = await shop.api.tables.create({ body: { name: '1' } });
  expect(await outcomeOf(shop.order({ channel: 'dine_in', tableCode: code }, late))).toBe('ok');
  const elsewhere = await send(world.url, 'POST /customer/stores/{id}/orders', {
    params: { id: shop.id },
    token: late.session.token,
    body: { channel: 'takeout', lines: [line(shop.dishes.tea)] },
    headers: { 'X-Forwarded-For': '192.0.2.1' },
  });
  expect(elsewhere.status).toBe(201);

  const sizes = new Map<string, number>();
  for (const { network } of (await shop.api.unanswered.list()).items)
    sizes.set(network, (sizes.get(network) ?? 0) + 1);
  expect([...sizes.values()].sort()).toEqual([1, 1, 350]);
});

test('what is not accepted yet cannot sell out the menu', async () => {
  const shop = await openShop(world);
  const dishes = [];
  for (let n = 0; n < 10; n++) dishes.push(await shop.addDish(`Special ${n}`, 900, { stock: 6 }));
  const take = (qty: number, from: number, to: number, by?: Customer) =>
    outcomeOf(shop.order({ lines: dishes.slice(from, to).map((dish) => line(dish, qty)) }, by));
  const refused = '422 limit_reached';

  expect([await take(6, 0, 10), await take(5, 0, 10), await take(1, 0, 10)]).toEqual([
    refused,
    refused,
    'ok',
  ]);
  const guest = await shop.customer();
  expect([await take(5, 0, 3, guest), await take(5, 3, 4, guest)]).toEqual(['ok', refused]);
  expect([await take(5, 3, 6), await take(5, 6, 9), await take(5, 6, 8)]).toEqual([
    'ok',
    refused,
    'ok',
  ]);

  for (const order of (await shop.api.orders.list()).items) await shop.advance(order, 'accepted');
  expect(await take(5, 8, 10, guest)).toBe('ok');
});

test('any member dismisses junk at once: portions return, and no report counts it', async () => {
  const shop = await openShop(world);
  const { api } = await shop.addStaff();
  const special = await shop.addDish('Special', 900, { stock: 20 });
  const { code } = await shop.api.tables.create({ body: { name: '1' } });
  const query = { from: '2027-01-06', to: '2027-01-06' };
  const figures = async () => [
    await shop.api.reports.sales({ query }),
    await shop.api.reports.queueSpend({ query }),
    await shop.api.reports.queueSpendCsv({ query }),
    await shop.api.reports.history({ query: { date: query.from } }),
  ];
  const before = await figures();

  for (const guest of await times(6, () => shop.customer())) {
    await shop.order({ channel: 'dine_in', tableCode: code, lines: [line(special, 2)] }, guest);
    await shop.takeNumber(200, guest);
    await book(shop, guest, 200);
  }
  const ids = (await api.unanswered.list()).items.map(({ id }) => id);
  expect(ids).toHaveLength(18);
  const stranger = await openShop(world);
  expect(await stranger.api.unanswered.dismiss({ body: { ids } })).toEqual({ dismissed: 0 });
  expect(await api.unanswered.dismiss({ body: { ids } })).toEqual({ dismissed: 18 });

  expect((await api.unanswered.list()).items).toEqual([]);
  expect((await api.menuItems.list()).items.find(({ id }) => id === special.id).stock).toBe(20);
  expect((await api.sittings.list()).items).toEqual([]);
  expect(await figures()).toEqual(before);
});

test('what was answered meanwhile is no junk', async () => {
  const shop = await openShop(world);
  const [order, ticket] = [await shop.order(), await shop.takeNumber()];
  await shop.advance(order, 'accepted');
  await shop.api.tickets.callNext();
  const dismiss = (ids: string[]) => shop.api.unanswered.dismiss({ body: { ids } });
  expect(await dismiss([order.id, ticket.id])).toEqual({ dismissed: 0 });
  expect(await outcomeOf(dismiss(Array(DISMISSED_AT_ONCE + 1).fill(order.id)))).toBe(
    '400 invalid_request',
  );
});
