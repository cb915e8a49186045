import { MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { everyDay, line, openShop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();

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

  test('goes on counting where the date is a day off UTC', async () => {
    for (const [timeZone, now] of [
      ['Pacific/Kiritimati', '2027-01-07T23:59:00Z'],
      ['Pacific/Pago_Pago', '2027-01-08T00:00:00Z'],
    ]) {
      world.clock.set(now);
      const shop = await openShop(world, { timeZone });
      expect([(await shop.order()).number, (await shop.order()).number]).toEqual(['1', '2']);
    }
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
