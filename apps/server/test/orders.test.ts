import { readAllPages } from '@roq/client';
import { formatCode, HOUR } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { line, openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();

const cancel = ({ api }: Shop, { id }: { id: string }, reason?: string) =>
  api.orders.transition({
    params: { id },
    body: { expectedState: 'new', next: 'cancelled', reason },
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
    await shop.advance(params, 'archived');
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

test('the board and History page through every order, each on its service day', async () => {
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
    shop.api.reports.history({ query: { date: '2027-01-06', cursor } }),
  );
  expect(new Set(day.items.map(({ id }) => id)).size).toBe(210);
  expect(day.totalCents).toBe(1250);
  expect((await shop.api.reports.history({ query: { date: '2027-01-07' } })).items).toEqual([]);
  expect((await board()).items).toEqual([]);
});
