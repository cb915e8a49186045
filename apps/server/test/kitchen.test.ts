import { isForLater, isOnBoard, isPacked, linesUp, MINUTE, timelinessOf } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { roomWithStations } from './support/dining-room';
import { line } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();

describe("an order's state", () => {
  test('follows its lines, with one push for each', async () => {
    const room = await roomWithStations(world);
    const guest = await room.customer();
    const order = await room.order(
      { lines: [line(room.beer), line(room.dishes.noodles), line(room.dishes.tea)] },
      guest,
    );
    expect(await outcomeOf(room.mark(order, 'done', 1))).toBe('422 invalid_transition');
    expect((await room.advance(order, 'accepted')).lines.map(({ station }) => station)).toEqual([
      'Bar',
      'Kitchen',
      'Kitchen',
    ]);
    const states = [];
    for (const lineNo of [1, 1, 2, 3]) states.push((await room.mark(order, 'done', lineNo)).state);
    expect(states).toEqual(['preparing', 'preparing', 'preparing', 'ready']);
    expect(await guest.pushTitles()).toEqual([
      'Order received',
      'Being prepared',
      'Ready for pickup',
    ]);
    expect((await guest.pushes())[0].body).toContain('should be ready at 12:15');
    expect(await outcomeOf(room.mark(order, 'done', 9))).toBe('404 not_found');
  });

  test('stays preparing for a delivery that is packed', async () => {
    const room = await roomWithStations(world);
    const order = await room.advance(await room.order({ channel: 'delivery' }), 'accepted');
    expect(isPacked(await room.mark(order, 'done', 1))).toBe(true);
    await room.advance(order, 'out_for_delivery');
    expect(await outcomeOf(room.mark(order, 'waiting', 1))).toBe('422 invalid_transition');
  });

  test('is ready at once for a round that needs no preparing, but not for takeout', async () => {
    const room = await roomWithStations(world);
    const lines = [line(room.cola)];
    expect(await room.enter(room.one, lines)).toMatchObject({
      state: 'ready',
      lines: [{ state: 'done' }],
    });
    expect(await room.advance(await room.order({ lines }), 'accepted')).toMatchObject({
      lines: [{ state: 'done' }],
    });
    const params = await room.order({ channel: 'dine_in', tableCode: room.two.code, lines });
    expect(params.lines).toMatchObject([{ state: 'waiting' }]);
    const accept = { expectedState: 'new', next: 'accepted' } as const;
    expect((await room.api.orders.transition({ params, body: accept })).state).toBe('ready');
  });
});

test('drinks go up while held mains wait, and firing starts their clock', async () => {
  const room = await roomWithStations(world);
  const order = await room.enter(room.one, [
    line(room.beer),
    { ...line(room.dishes.noodles), held: true },
  ]);
  const after = (minutes: number) => (world.clock.advance(minutes * MINUTE), world.clock.now());
  expect([
    timelinessOf(order, after(9)),
    timelinessOf(order, after(2)),
    timelinessOf(order, after(5)),
  ]).toEqual(['onTime', 'soon', 'late']);

  const drinksUp = await room.mark(order, 'done', 1);
  expect([drinksUp.state, linesUp(drinksUp).length]).toEqual(['preparing', 1]);
  expect([timelinessOf(drinksUp, after(2)), timelinessOf(drinksUp, after(1))]).toEqual([
    'onTime',
    'late',
  ]);
  expect(timelinessOf(await room.mark(order, 'served', 1), after(11))).toBe('onTime');

  expect(await room.mark(order, 'waiting', 2)).toMatchObject({
    dueAt: '2027-01-06T12:45:00.000Z',
    lines: [{}, { since: '2027-01-06T12:30:00.000Z' }],
  });
  const served = await room.mark(order, 'served', 2);
  expect([served.state, isOnBoard(served), (await room.billOf(order)).totalCents]).toEqual([
    'ready',
    false,
    1750,
  ]);
});

test('an order for later waits until it is time to cook', async () => {
  const room = await roomWithStations(world);
  const [now, later] = [
    await room.enter(room.one, 900),
    await room.enter(room.one, 900, { dueAt: '2027-01-06T19:30:00Z' }),
  ];
  const waits = (order: typeof now, time: string) =>
    isForLater(order, 15, Date.parse(`2027-01-06T${time}Z`));
  expect([waits(now, '12:00'), waits(later, '19:10'), waits(later, '19:15')]).toEqual([
    false,
    true,
    false,
  ]);
});

describe('a change after sending', () => {
  test('is kept for its station until it is seen, and portions, totals and the customer follow', async () => {
    const room = await roomWithStations(world);
    const guest = await room.customer();
    const params = await room.advance(await room.orderAt(room.one, 1, guest), 'ready');
    const added = await room.api.orders.addLines({
      params,
      body: { lines: [line(room.beer, 2), line(room.cola)] },
    });
    expect(added).toMatchObject({
      state: 'preparing',
      changes: [{ station: 'Bar', kind: 'added', lineNo: 2 }],
    });

    const change = (body: object, lineNo = 2) =>
      room.api.orders.changeLine({ params: { id: params.id, lineNo }, body });
    expect(await outcomeOf(change({ qty: 6 }))).toBe('422 item_unavailable');
    expect(await outcomeOf(change({ qty: 3, expected: { qty: 1 } }))).toBe('409 already_updated');
    await change({ qty: 4, expected: { qty: 2 } });
    const changed = await change({ qty: 3, note: 'No glass' });
    expect(changed.changes.map(({ was }) => was)).toEqual(['', '2', '4 · no note']);
    expect(changed.removedLines).toMatchObject([{ name: 'Beer', qty: 1 }]);
    expect([(await room.dishNow(room.beer)).stock, (await room.billOf(params)).totalCents]).toEqual(
      [2, 3250],
    );
    expect((await guest.api.customer.order({ params })).totalCents).toBe(3250);
    expect((await guest.pushes()).at(-1)?.body).toContain('now comes to $32.50');

    const changeIds = added.changes.map(({ id }) => id);
    expect(
      (await room.api.orders.acknowledge({ params, body: { changeIds } })).changes,
    ).toHaveLength(2);
  });

  test('to an option is priced from what the dish cost when it was ordered', async () => {
    const room = await roomWithStations(world);
    const choices = [
      { name: 'Small', priceCents: 0 },
      { name: 'Large', priceCents: 200 },
    ];
    const size = await room.api.optionGroups.create({
      body: { name: 'Size', minChoices: 1, maxChoices: 1, choices },
    });
    const [small, large] = size.choices.map(({ id }) => [id]);
    const soup = await room.addDish('Soup', 1000, { optionGroupIds: [size.id] });
    const { id } = await room.advance(
      await room.enter(room.one, [line(soup, 2, { optionIds: small })]),
      'ready',
    );
    await room.api.menuItems.update({ params: soup, body: { priceCents: 5000 } });
    const change = (optionIds: string[]) =>
      room.api.orders.changeLine({
        params: { id, lineNo: 1 },
        body: { optionIds, expected: { optionIds: small } },
      });
    expect(await outcomeOf(change([]))).toBe('422 invalid_options');
    expect(await change(large)).toMatchObject({
      state: 'preparing',
      totalCents: 2400,
      changes: [{ was: 'Small' }],
    });
    expect(await room.undo({ id })).toMatchObject({ state: 'ready', totalCents: 2000 });
  });

  test.each([
    ['cancelling', { next: 'cancelled', expectedState: 'accepted', reason: 'Sold out' }],
    ['removing', { lineNo: 1, reason: 'sold out' }],
  ])('leaves a dish off sale after %s because it is sold out', async (_, body: any) => {
    const room = await roomWithStations(world);
    const params = await room.enter(room.one, [line(room.beer, 5), line(room.dishes.tea)]);
    await room.api.orders[body.next ? 'transition' : 'removeLine']({ params, body });
    expect(await room.dishNow(room.beer)).toMatchObject({ onSale: false, stock: 0 });
  });

  test('can take the dish off sale, and returns no portion that it never took', async () => {
    const room = await roomWithStations(world);
    const { noodles, tea } = room.dishes;
    const params = await room.enter(room.one, [line(room.beer), line(noodles), line(tea)]);
    await room.api.menuItems.update({ params: noodles, body: { stock: 3 } });
    await room.api.orders.removeLine({
      params,
      body: { lineNo: 1, reason: 'None left', soldOut: true },
    });
    const remove = (lineNo: number) =>
      room.api.orders.removeLine({ params, body: { lineNo, reason: 'No' } });
    expect(await outcomesOf(remove(2), remove(2))).toEqual(['409 already_updated', 'ok']);
    expect(await outcomeOf(remove(3))).toBe('422 last_line');
    expect([await room.dishNow(room.beer), await room.dishNow(noodles)]).toMatchObject([
      { onSale: false, stock: 4 },
      { stock: 3 },
    ]);
  });

  test("keeps to the limit on all of an order's notes", async () => {
    const room = await roomWithStations(world);
    const lines = (count: number) =>
      Array.from({ length: count }, () => line(room.cola, 1, { note: '麵'.repeat(500) }));
    expect(await outcomeOf(room.order({ lines: lines(11) }))).toBe('400 invalid_request');
    const params = await room.order({ lines: lines(10) });
    expect(await outcomeOf(room.api.orders.addLines({ params, body: { lines: lines(1) } }))).toBe(
      '400 invalid_request',
    );
  });
});
