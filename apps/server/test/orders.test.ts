import { readAllPages } from '@roq/client';
import { formatCode, HOUR, MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { everyDay, line, openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();

const cancel = ({ api }: Shop, { id }: { id: string }, reason?: string) =>
  api.orders.transition({
    params: { id },
    body: { expectedState: 'new', next: 'cancelled', reason },
  });

describe('placing an order', () => {
  test('freezes prices and text, and totals past 2^31', async () => {
    const shop = await openShop(world);
    const text = '牛肉麵🍜 ข้าว شاورما <b> =1+1';
    const dish = await shop.addDish(text, 10_000_000);
    const { id } = await shop.order({ lines: [1, 2, 3].map(() => line(dish, 99, { note: text })) });
    await shop.api.menuItems.update({ params: dish, body: { priceCents: 1, name: 'Renamed' } });
    await shop.api.menuItems.remove({ params: dish });

    const order = await shop.api.orders.get({ params: { id } });
    expect(order.totalCents).toBe(2_970_000_000);
    expect(order.lines[2]).toMatchObject({ name: text, note: text, priceCents: 10_000_000 });
  });

  test('numbers from 1 each local day, for each store, with no gap or repeat in a rush', async () => {
    const [tokyo, other] = [
      await openShop(world, { timeZone: 'Asia/Tokyo' }),
      await openShop(world),
    ];
    const rush = await Promise.all(
      Array.from({ length: 40 }, (_, index) => (index % 2 ? tokyo : other).order()),
    );
    for (const shop of [tokyo, other]) {
      const numbers = rush
        .filter(({ storeId }) => storeId === shop.id)
        .map(({ number }) => Number(number));
      expect(numbers.sort((a, b) => a - b)).toEqual(
        Array.from({ length: 20 }, (_, index) => index + 1),
      );
    }
    world.clock.set('2027-01-06T15:00:00Z');
    expect([(await tokyo.order()).number, (await other.order()).number]).toEqual(['1', '21']);
    await tokyo.api.stores.update({ params: tokyo, body: { timeZone: 'UTC' } });
    expect((await tokyo.order()).number).toBe('21');
  });

  test('is refused with the service off, outside hours and on a local holiday', async () => {
    const shop = await openShop(world, {
      timeZone: 'Asia/Tokyo',
      hours: everyDay('07:00', '22:00'),
      services: { takeout: true },
    });
    await shop.api.holidays.create({ body: { startDate: '2027-01-08', endDate: '2027-01-08' } });
    const closure = async (channel: 'takeout' | 'delivery') => {
      const { status, code, details } = await refusal(shop.order({ channel }));
      return `${status} ${code} ${details?.reason}`;
    };
    expect(await closure('delivery')).toBe('422 store_closed service_off');
    world.clock.set('2027-01-06T12:59:00Z');
    const lastOrder = await shop.order();
    world.clock.advance(MINUTE);
    expect(await closure('takeout')).toBe('422 store_closed outside_hours');
    expect((await shop.advance(lastOrder, 'ready')).state).toBe('ready');
    world.clock.set('2027-01-07T23:00:00Z');
    expect(await closure('takeout')).toBe('422 store_closed holiday');

    expect((await shop.api.orders.list()).items).toHaveLength(1);
    expect(await world.anonymous.customer.store({ params: shop })).toMatchObject({
      open: false,
      nextOpenAt: '2027-01-08T22:00:00.000Z',
      accepting: { takeout: false },
    });
  });

  test('a pause holds customers, not staff, and ends by itself', async () => {
    const shop = await openShop(world);
    const [here, there] = [await shop.owner.listen(), await (await shop.addStaff()).listen()];
    await shop.api.stores.pause({ params: shop, body: { minutes: 15 } });
    expect(await outcomeOf(shop.order())).toBe('422 store_closed');

    const entered = await shop.api.orders.create({
      body: { channel: 'takeout', lines: [line(shop.dishes.tea)] },
    });
    expect(entered).toMatchObject({ state: 'accepted', customerId: null });
    expect((await there.waitFor('push')).data.kind).toBe('staff_order');
    await here.caughtUp();
    expect(here.events.filter(({ type }) => type === 'push')).toEqual([]);

    world.clock.advance(15 * MINUTE);
    expect(await outcomeOf(shop.order())).toBe('ok');
  });

  test('names each dish that cannot be had, and creates nothing', async () => {
    const shop = await openShop(world);
    const { noodles, dumplings, tea } = shop.dishes;
    await shop.api.menuItems.update({ params: noodles, body: { onSale: false } });
    await shop.api.menuItems.update({ params: dumplings, body: { channels: ['dine_in'] } });
    await shop.api.menuItems.remove({ params: tea });
    for (const dish of [noodles, dumplings, tea]) {
      expect(await refusal(shop.order({ lines: [line(dish)] }))).toMatchObject({
        status: 422,
        code: 'item_unavailable',
        message: `${dish.name} is not available.`,
      });
    }
    expect((await shop.api.orders.list()).items).toEqual([]);
  });

  test("takes the server's price, unless the customer expected another", async () => {
    const shop = await openShop(world);
    await shop.api.menuItems.update({ params: shop.dishes.noodles, body: { priceCents: 1400 } });
    expect(await refusal(shop.order({ expectedTotalCents: 1250 }))).toMatchObject({
      status: 422,
      code: 'price_changed',
      details: { totalCents: 1400 },
    });
    expect((await shop.order()).totalCents).toBe(1400);
  });

  test('needs an address for a delivery, and a quantity from 1 to 99', async () => {
    const shop = await openShop(world);
    const { tea } = shop.dishes;
    for (const body of [
      { channel: 'delivery' as const, deliveryAddress: ' ' },
      { lines: [line(tea, 0)] },
      { lines: [line(tea, 100)] },
      { lines: [] },
    ]) {
      expect(await outcomeOf(shop.order(body))).toBe('400 invalid_request');
    }
  });

  test('one key gives one order and one alert, even after closing', async () => {
    const shop = await openShop(world);
    const [device, guest] = [await shop.owner.listen(), await shop.customer()];
    const send = (qty = 1, by = guest) =>
      by.order(shop.id, { channel: 'takeout', lines: [line(shop.dishes.tea, qty)] }, 'key');
    const setOpen = (takeout: boolean) =>
      shop.api.stores.update({ params: shop, body: { services: { takeout } } });

    await setOpen(false);
    expect(await outcomeOf(send())).toBe('422 store_closed');
    await setOpen(true);
    const [first, ...retries] = await Promise.all([send(), send(), send()]);
    await shop.advance(first, 'accepted');
    await setOpen(false);
    expect([...retries, await send()]).toEqual([first, first, first]);
    expect(await outcomeOf(send(2))).toBe('409 idempotency_mismatch');
    await device.caughtUp();
    expect(device.events.filter(({ type }) => type === 'push')).toHaveLength(1);

    await setOpen(true);
    expect((await send(1, await shop.customer())).number).toBe('2');
  });
});

describe('an order', () => {
  test('tells the customer of each delivery stage, and "Delivered" archives it', async () => {
    const shop = await openShop(world);
    const guest = await shop.customer();
    const phone = await guest.listen(shop.id);
    const order = await shop.advance(
      await shop.order({ channel: 'delivery' }, guest),
      'out_for_delivery',
    );
    const done = await shop.api.orders.checkout({
      params: order,
      body: { expectedState: 'out_for_delivery' },
    });

    expect(done).toMatchObject({ state: 'archived', archivedAt: '2027-01-06T12:00:00.000Z' });
    expect(done.history.map(({ state }) => state)).toEqual([
      'new',
      'accepted',
      'preparing',
      'out_for_delivery',
      'completed',
      'archived',
    ]);
    expect(await guest.pushTitles()).toEqual([
      'Order received',
      'Being prepared',
      'Out for delivery',
      'Order completed',
    ]);
    expect(await phone.waitFor('order', ({ state }) => state === 'archived')).not.toHaveProperty(
      'ticketId',
    );
    await phone.waitFor('push', ({ title }) => title === 'Order completed');
    expect(world.server.pushGateway.sent.at(-1)?.title).toBe('Order completed');
  });

  test('is accepted once when two devices tap together', async () => {
    const shop = await openShop(world);
    const [guest, staff] = [await shop.customer(), await shop.addStaff()];
    const params = await shop.order({}, guest);
    const accept = { params, body: { expectedState: 'new', next: 'accepted' } } as const;
    expect(
      await outcomesOf(shop.api.orders.transition(accept), staff.api.orders.transition(accept)),
    ).toEqual(['409 already_updated', 'ok']);
    expect((await shop.api.orders.get({ params })).history).toHaveLength(2);
    expect(await guest.pushTitles()).toEqual(['Order received']);
  });

  test('skips no step', async () => {
    const shop = await openShop(world);
    const { orders } = shop.api;
    const params = await shop.advance(await shop.order(), 'preparing');
    for (const next of ['new', 'out_for_delivery', 'completed', 'archived'] as const) {
      expect(
        await outcomeOf(orders.transition({ params, body: { expectedState: 'preparing', next } })),
      ).toBe('422 invalid_transition');
    }
    expect(await outcomeOf(orders.checkout({ params, body: { expectedState: 'preparing' } }))).toBe(
      '422 invalid_transition',
    );
    await shop.advance(params, 'ready');
    expect(
      await outcomeOf(
        orders.transition({
          params,
          body: { expectedState: 'ready', next: 'cancelled', reason: 'Late' },
        }),
      ),
    ).toBe('422 invalid_transition');
  });

  test('cancelled or written off, shows in History and counts in no total', async () => {
    const shop = await openShop(world);
    const [guest, kitchen] = [await shop.customer(), await (await shop.addStaff()).listen()];
    const cancelled = await shop.order();
    expect(await outcomeOf(cancel(shop, cancelled, ' '))).toBe('400 invalid_request');
    expect(await cancel(shop, cancelled, 'Out of stock')).toMatchObject({
      state: 'cancelled',
      archivedAt: expect.any(String),
    });
    await kitchen.waitFor('push', ({ title }) => title === 'Stop: order #1 was cancelled');

    const params = await shop.advance(await shop.order({}, guest), 'ready');
    await shop.api.orders.checkout({
      params,
      body: { expectedState: 'ready', writeOffReason: 'Never came' },
    });
    expect((await guest.pushTitles()).at(-1)).toBe('Ready for pickup');
    expect(await shop.api.reports.history()).toMatchObject({
      totalCents: 0,
      items: [{ state: 'archived' }, { state: 'cancelled' }],
    });
  });

  test('can be cancelled by its customer only while it is new', async () => {
    const shop = await openShop(world);
    const guest = await shop.customer();
    const [fresh, accepted] = [
      await shop.order({}, guest),
      await shop.advance(await shop.order({}, guest), 'accepted'),
    ];
    expect((await guest.api.customer.cancelOrder({ params: fresh })).state).toBe('cancelled');
    expect(await outcomeOf(guest.api.customer.cancelOrder({ params: accepted }))).toBe(
      '409 already_updated',
    );
  });

  test('that loses a line has its total, stock and customer follow', async () => {
    const shop = await openShop(world);
    const [guest, wontons] = [
      await shop.customer(),
      await shop.addDish('Wontons', 850, { stock: 2 }),
    ];
    const params = await shop.order({ lines: [line(wontons, 2), line(shop.dishes.tea)] }, guest);
    const remove = (lineNo: number) =>
      shop.api.orders.removeLine({ params, body: { lineNo, reason: 'Dropped' } });

    expect(await remove(1)).toMatchObject({
      totalCents: 350,
      lines: [{ lineNo: 2 }],
      removedLines: [{ name: 'Wontons', reason: 'Dropped' }],
    });
    expect(await shop.api.menuItems.get({ params: wontons })).toMatchObject({
      stock: 2,
      onSale: true,
    });
    expect((await guest.pushes())[0]?.body).toContain('$3.50. Wontons was removed: Dropped');
    expect([await outcomeOf(remove(1)), await outcomeOf(remove(2))]).toEqual([
      '409 already_updated',
      '422 last_line',
    ]);
    await shop.advance(params, 'ready');
    expect(await outcomeOf(remove(2))).toBe('422 invalid_transition');
  });

  test('is found by its code, and by its number with the open one first', async () => {
    const shop = await openShop(world);
    const yesterdays = await shop.order();
    world.clock.advance(24 * HOUR);
    const todays = await cancel(shop, await shop.order(), 'Mistake');
    const found = await shop.api.orders.findByNumber({ query: { number: ' #１' } });
    expect(found.items.map(({ id }) => id)).toEqual([yesterdays.id, todays.id]);

    const scan = (code: string) => shop.api.orders.scan({ body: { code } });
    const codeOf = ({ id }: { id: string }, secret: string) =>
      formatCode({ kind: 'order', id, secret });
    const foreign = await (await openShop(world)).order();
    expect((await scan(codeOf(yesterdays, yesterdays.pickupCode))).id).toBe(yesterdays.id);
    expect(
      await outcomesOf(
        scan(codeOf(yesterdays, 'WRONG')),
        scan(codeOf(foreign, foreign.pickupCode)),
        scan(shop.queueCode),
      ),
    ).toEqual(['404 not_found', '404 not_found', '422 invalid_code']);
  });
});

test('the board and History page through every order, each on the local day of its archiving', async () => {
  const shop = await openShop(world, { timeZone: 'Asia/Tokyo' });
  const guest = await shop.customer();
  const placed = await Promise.all(Array.from({ length: 210 }, () => shop.order({}, guest)));
  const board = () => readAllPages((cursor) => shop.api.orders.list({ query: { cursor } }));
  expect((await board()).items.map(({ number }) => Number(number))).toEqual(
    placed.map((_, index) => index + 1),
  );

  world.clock.set('2027-01-06T15:00:00Z');
  for (const order of placed.slice(1)) await cancel(shop, order, 'Closing');
  await shop.advance(placed[0]!, 'archived');
  const day = await readAllPages((cursor) =>
    shop.api.reports.history({ query: { date: '2027-01-07', cursor } }),
  );
  expect(new Set(day.items.map(({ id }) => id)).size).toBe(210);
  expect(day.totalCents).toBe(1250);
  expect((await shop.api.reports.history({ query: { date: '2027-01-06' } })).items).toEqual([]);
  expect((await board()).items).toEqual([]);
});

test('an unanswered order is pushed each minute, ten times, and the owner is mailed once a run', async () => {
  world.clock.set('2027-01-01T12:00:00Z');
  const shop = await openShop(world);
  const device = await shop.owner.listen();
  const pass = async (minutes: number) => {
    for (let half = 0; half < 2 * minutes; half++) {
      world.clock.advance(MINUTE / 2);
      await world.runJobs();
    }
    await device.caughtUp();
  };
  const reminders = (number: number) =>
    device.events.filter(
      (event) => event.type === 'push' && event.data.title === `Order #${number} is still waiting`,
    ).length;
  const mails = () =>
    world.mails.filter(({ to }) => to === shop.owner.email).map(({ subject }) => subject);

  const first = await shop.order();
  await pass(4.5);
  expect([reminders(1), mails()]).toEqual([4, []]);
  const second = await shop.order();
  await pass(7.5);
  await shop.advance(first, 'accepted');
  await pass(1);
  expect([reminders(1), reminders(2), mails()]).toEqual([
    10,
    8,
    ['1 order is waiting at Juniper Noodle Bar'],
  ]);

  await shop.advance(second, 'accepted');
  await shop.order();
  await pass(5);
  expect([reminders(2), mails().length]).toEqual([8, 2]);
});
