import { MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { diningRoom, roomWithStations } from './support/dining-room';
import { line } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();

describe('undo', () => {
  test('takes "Ready" back once, tells the customer, and keeps both steps', async () => {
    const room = await roomWithStations(world);
    const guest = await room.customer();
    const params = await room.advance(await room.order({}, guest), 'ready');
    const undo = () => room.api.orders.undo({ params, body: { expectedState: 'ready' } });
    expect(await outcomesOf(undo(), undo())).toEqual(['409 already_updated', 'ok']);
    expect(await room.orderNow(params)).toMatchObject({
      state: 'preparing',
      lines: [{ state: 'waiting' }],
    });
    const { history, steps } = await room.advance(params, 'ready');
    expect(history.map(({ state }) => state).slice(2)).toEqual([
      'preparing',
      'ready',
      'preparing',
      'ready',
    ]);
    expect(steps.map(({ text }) => text).slice(2)).toEqual(['Ready', 'Undid: Ready', 'Ready']);
    expect((await guest.pushTitles()).slice(2)).toEqual([
      'Ready for pickup',
      'Being prepared',
      'Ready for pickup',
    ]);
  });

  test('walks every step back, from the archive to accepted and no further', async () => {
    const room = await roomWithStations(world);
    const params = await room.advance(
      await room.order({ lines: [line(room.beer, 2), line(room.dishes.tea)] }),
      'accepted',
    );
    const { orders } = room.api;
    const snapshot = async () => {
      const { state, lines, removedLines, totalCents, paid } = await room.orderNow(params);
      const [stock, owed] = [
        (await room.dishNow(room.beer)).stock,
        (await room.billOf(params)).totalCents,
      ];
      return {
        state,
        lines,
        removedLines,
        totalCents,
        paid,
        stock,
        owed,
        takings: await room.takings(),
      };
    };
    const before = [];
    for (const step of [
      () => orders.addLines({ params, body: { lines: [line(room.beer)] } }),
      () => orders.changeLine({ params: { id: params.id, lineNo: 1 }, body: { qty: 4 } }),
      () => orders.removeLine({ params, body: { lineNo: 1, qty: 3, reason: 'Too many' } }),
      () => room.mark(params, 'done', 1),
      () => orders.removeLine({ params, body: { lineNo: 2, reason: 'Not wanted' } }),
      () => room.advance(params, 'ready'),
      () => orders.checkout({ params, body: { expectedState: 'ready' } }),
    ]) {
      before.unshift(await snapshot());
      world.clock.advance(MINUTE);
      await step();
    }
    for (const expected of before) {
      await room.undo(params);
      expect(await snapshot()).toEqual(expected);
    }
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
  });

  test('is refused for a step that another has followed, for a cancellation, and the next day', async () => {
    const room = await roomWithStations(world);
    const params = await room.enter(room.one, [
      line(room.beer),
      line(room.dishes.tea),
      line(room.dishes.noodles),
    ]);
    await room.mark(params, 'done', 1);
    await room.mark(params, 'done', 2);
    const stale = room.api.orders.undo({ params, body: { expectedState: 'preparing', stepNo: 0 } });
    expect(await outcomeOf(stale)).toBe('409 already_updated');
    world.clock.set('2027-01-07T00:01:00Z');
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
    await room.api.orders.transition({
      params,
      body: { expectedState: 'preparing', next: 'cancelled', reason: 'Left' },
    });
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
  });
});

test("undoing a card's checkout reopens each part that it paid, and none that was paid before", async () => {
  const room = await diningRoom(world);
  const order = await room.advance(
    await room.enter(room.one, [line(room.dishes.noodles, 3)]),
    'ready',
  );
  const params = await room.billOf(order);
  const body = { lines: [{ orderId: order.id, lineNo: 1, qty: 1 }] };
  await room.payBill(await room.api.bills.split({ params, body }), { markServed: false });
  await room.api.bills.split({ params, body });
  await room.api.orders.checkout({ params: order, body: { expectedState: 'ready' } });
  expect(await room.undo(order)).toMatchObject({ state: 'ready', paid: false });
  expect(await room.sittingOf(order)).toMatchObject({
    tableIds: [room.one.id],
    bills: [{ state: 'open' }, { state: 'paid' }, { state: 'open' }],
  });
  expect(await room.takings()).toBe(1250);
});

test('more of a served line sends only the further portions to be made, once', async () => {
  const room = await roomWithStations(world);
  const order = await room.mark(await room.enter(room.one, [line(room.beer, 2)]), 'served', 1);
  await room.api.menuItems.update({ params: room.beer, body: { priceCents: 900 } });
  const request = { params: { id: order.id, lineNo: 1 }, body: { qty: 3 } };
  const raise = () => room.api.orders.changeLine(request);
  expect(await outcomesOf(raise(), raise())).toEqual(['409 already_updated', 'ok']);
  expect(await room.orderNow(order)).toMatchObject({
    state: 'preparing',
    totalCents: 1500,
    lines: [
      { qty: 2, state: 'served' },
      { qty: 1, state: 'waiting', lineNo: 2 },
    ],
    changes: [{ kind: 'added', station: 'Bar' }],
  });
  expect((await room.dishNow(room.beer)).stock).toBe(2);
  expect(await room.undo(order)).toMatchObject({ state: 'ready', lines: order.lines });
  expect((await room.dishNow(room.beer)).stock).toBe(3);
});

test.each(['owes', 'has paid'])(
  'undoing a seating gives the table back to the party that %s',
  async (standing) => {
    const room = await diningRoom(world);
    const old = await room.enter(room.one, 2400);
    if (standing === 'has paid') await room.pay(old, { stillSeated: true });
    await room.takeNumber(2);
    const params = await room.api.tickets.callNext();
    await room.api.tickets.transition({
      params,
      body: {
        expectedState: 'called',
        next: 'served',
        tableId: room.one.id,
        occupied: 'set_aside',
      },
    });
    await room.api.tickets.undo({ params, body: { expectedState: 'served' } });
    expect((await room.api.sittings.list()).items).toMatchObject([
      { id: old.sittingId, tableIds: [room.one.id] },
    ]);
  },
);
