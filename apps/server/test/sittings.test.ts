import { HOUR } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { diningRoom } from './support/dining-room';
import { line } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();

describe('a party at a table that is taken', () => {
  test('never inherits a bill unasked', async () => {
    const room = await diningRoom(world);
    const old = await room.enter(room.one, 2400);
    const seat = (occupied?: 'join' | 'set_aside') =>
      room.api.sittings.create({ body: { tableIds: [room.one.id], guests: 3, occupied } });
    expect(await refusal(seat())).toMatchObject({
      code: 'table_occupied',
      details: { owedCents: 2400 },
    });
    expect(await outcomeOf(room.servedParty(2, room.one.id))).toBe('422 table_occupied');
    expect((await room.api.tickets.list()).items).toMatchObject([{ state: 'called' }]);

    expect(await seat('join')).toMatchObject({
      id: old.sittingId,
      guests: 3,
      bills: [{ totalCents: 2400 }],
    });
    const next = await seat('set_aside');
    expect((await room.api.sittings.list()).items).toMatchObject([
      { id: old.sittingId, tableIds: [], bills: [{ state: 'open', totalCents: 2400 }] },
      { id: next.id, tableIds: [room.one.id], bills: [] },
    ]);
    expect(await room.orderAt(room.one)).toMatchObject({ sittingId: next.id, round: 1 });
    await room.pay(old);
    expect((await room.api.sittings.list()).items).toMatchObject([{ id: next.id }]);
    expect((await room.tableNow(room.one)).sittingId).toBe(next.id);
  });

  test('takes the place of one that owes nothing, unless that one has just sat down', async () => {
    const room = await diningRoom(world);
    const seat = () => room.api.sittings.create({ body: { tableIds: [room.one.id] } });
    expect(await outcomesOf(seat(), seat())).toEqual(['422 table_occupied', 'ok']);
    world.clock.advance(HOUR);
    const next = await seat();
    expect((await room.api.sittings.list()).items).toMatchObject([{ id: next.id }]);
  });

  test("sets aside yesterday's by ordering, once that has been quiet for three hours", async () => {
    world.clock.set('2027-01-06T23:00:00Z');
    const room = await diningRoom(world);
    const old = await room.orderAt(room.one);
    world.clock.advance(2 * HOUR);
    expect((await room.orderAt(room.one)).sittingId).toBe(old.sittingId);
    world.clock.advance(3 * HOUR);
    const [a, b] = await Promise.all([room.orderAt(room.one), room.orderAt(room.one)]);
    expect(await room.sittingOf(a)).toMatchObject({
      id: b.sittingId,
      serviceDate: '2027-01-07',
      bills: [{ totalCents: 2500 }],
    });
    expect(await room.sittingOf(old)).toMatchObject({ tableIds: [], endedAt: null });
  });

  test('is flagged when a stranger orders, and can be made a new party, and not again', async () => {
    const room = await diningRoom(world);
    const guest = await room.customer();
    const [first, second] = [
      await room.orderAt(room.one, 1, guest),
      await room.orderAt(room.one, 1, guest),
    ];
    const [strangers, friends] = [await room.orderAt(room.one, 3), await room.orderAt(room.one)];
    expect([first, second, strangers].map(({ newcomer }) => newcomer)).toEqual([
      false,
      false,
      true,
    ]);

    const newParty = () => room.api.orders.newParty({ params: strangers });
    expect(await outcomesOf(newParty(), newParty())).toEqual(['409 already_updated', 'ok']);
    expect(await room.sittingOf(first)).toMatchObject({
      tableIds: [],
      bills: [{ totalCents: 2500 }],
    });
    expect(await room.sittingOf(await room.orderNow(friends))).toMatchObject({
      tableIds: [room.one.id],
      bills: [{ totalCents: 5000 }],
    });
    await room.undo(friends);
    await room.undo(strangers);
    expect(await room.sittingOf(first)).toMatchObject({
      tableIds: [room.one.id],
      bills: [{ totalCents: 7500 }],
    });
  });
});

describe('a move', () => {
  test("takes the party's rounds, its ticket and its guests' old code along", async () => {
    const room = await diningRoom(world);
    const [guest, ticket] = [await room.customer(), await room.servedParty(4, room.one.id)];
    const early = await room.advance(await room.orderAt(room.one, 1, guest), 'accepted');
    const move = () => room.api.tables.move({ params: room.one, body: { toTableId: room.two.id } });
    expect(await move()).toMatchObject({
      from: { sittingId: null, party: null },
      to: { sittingId: early.sittingId, party: { ticketId: ticket.id } },
      orders: [{ table: '2', ticketId: ticket.id, changes: [{ kind: 'moved', was: 'Table 1' }] }],
    });
    expect(await room.ticketNow(ticket)).toMatchObject({ table: '2' });

    const next = await room.orderAt(room.one);
    expect(next).toMatchObject({ round: 1, ticketId: null });
    expect(await room.orderAt(room.one, 1, guest)).toMatchObject({
      sittingId: early.sittingId,
      table: '2',
      round: 2,
    });
    expect(await outcomeOf(move())).toBe('422 table_occupied');
    const undo = () =>
      room.api.sittings.undo({ params: { id: early.sittingId! }, body: { stepNo: 0 } });
    expect(await outcomeOf(undo())).toBe('422 table_occupied');
    await room.pay(await room.advance(next, 'accepted'));
    expect(await outcomesOf(undo(), undo())).toEqual(['409 already_updated', 'ok']);
    expect(await room.orderNow(early)).toMatchObject({ table: '1' });
  });

  test("is followed by a waiter's round, which never reaches the next party", async () => {
    const room = await diningRoom(world);
    const { id } = await room.api.sittings.create({ body: { tableIds: [room.one.id] } });
    await room.api.sittings.move({
      params: { id },
      body: { tableIds: [room.two.id, room.three.id] },
    });
    const round = await room.enter(room.one, 900, { sittingId: id });
    expect(round).toMatchObject({ table: '2+3', tableId: room.two.id });
    await room.pay(round);
    expect(await outcomeOf(room.enter(room.two, 900, { sittingId: id }))).toBe(
      '409 already_updated',
    );
  });

  test('of one round leaves the rest, and ends a sitting that only it had opened', async () => {
    const room = await diningRoom(world);
    const [theirs, wrong] = [await room.enter(room.two, 700), await room.enter(room.one, 900)];
    const moved = await room.api.orders.move({ params: wrong, body: { toTableId: room.two.id } });
    expect(moved).toMatchObject({
      table: '2',
      round: 2,
      changes: [{ station: 'Kitchen', was: 'Table 1' }],
    });
    expect((await room.billOf(theirs)).totalCents).toBe(1600);
    expect((await room.tableNow(room.one)).sittingId).toBeNull();

    expect(await room.undo(wrong)).toMatchObject({
      table: '1',
      tableId: room.one.id,
      sittingId: wrong.sittingId,
    });
    expect([(await room.billOf(theirs)).totalCents, (await room.billOf(wrong)).totalCents]).toEqual(
      [700, 900],
    );
  });
});

test("two tables join on one bill with nobody's discount lost or spread, and part again", async () => {
  const room = await diningRoom(world);
  const [a, b] = [await room.enter(room.one, 1000), await room.enter(room.two, 3000)];
  await room.api.bills.discount({
    params: await room.billOf(a),
    body: { percent: 10, reason: 'Regular' },
  });
  const joined = await room.api.sittings.merge({
    params: { id: a.sittingId! },
    body: { intoSittingId: b.sittingId! },
  });
  expect(joined).toMatchObject({
    tableIds: [room.two.id, room.one.id],
    bills: [{ heading: 'Table 2+1', discountCents: 100, totalCents: 3900 }],
  });
  expect(await room.enter(room.one, 500)).toMatchObject({ sittingId: joined.id, round: 3 });

  expect(await room.api.sittings.undo({ params: joined, body: {} })).toMatchObject({
    tableIds: [room.two.id],
    bills: [{ discount: null, totalCents: 3500 }],
  });
  expect(await room.sittingOf(a)).toMatchObject({
    tableIds: [room.one.id],
    endedAt: null,
    bills: [{ discount: { percent: 10 }, totalCents: 900 }],
  });
});

describe('a sitting ends', () => {
  test('when its bill is closed and its food is served, unless it is still seated', async () => {
    const room = await diningRoom(world);
    const order = await room.enter(room.one, 900);
    await room.pay(order, { markServed: false });
    expect((await room.sittingOf(order)).endedAt).toBeNull();
    const served = await room.api.orders.markLines({
      params: order,
      body: { lineNos: [1], state: 'served' },
    });
    expect(served.state).toBe('archived');
    expect((await room.tableNow(room.one)).sittingId).toBeNull();

    await room.api.sittings.undo({ params: { id: order.sittingId! }, body: {} });
    const coffee = await room.enter(room.one, 300);
    await room.pay(coffee, { stillSeated: true });
    expect(await room.sittingOf(coffee)).toMatchObject({ id: order.sittingId, endedAt: null });
    expect((await room.api.tables.free({ params: room.one })).sittingId).toBeNull();
  });

  test('when the order that opened it is cancelled, but not if somebody seated it', async () => {
    const room = await diningRoom(world);
    await room.api.sittings.create({ body: { tableIds: [room.two.id] } });
    for (const table of [room.one, room.two]) {
      const params = await room.orderAt(table);
      await room.api.orders.transition({
        params,
        body: { expectedState: 'new', next: 'cancelled', reason: 'Mistake' },
      });
    }
    expect((await room.api.sittings.list()).items).toMatchObject([{ table: '2', bills: [] }]);
  });

  test('after four idle hours if it owes nothing, and never if it owes', async () => {
    const room = await diningRoom(world);
    await room.servedParty(2, room.one.id);
    await room.enter(room.two, 900);
    expect(await outcomeOf(room.api.tables.free({ params: room.two }))).toBe('422 table_occupied');
    const openTables = async (hours: number) => {
      world.clock.advance(hours * HOUR);
      await world.runJobs();
      return (await room.api.sittings.list()).items.map(({ table }) => table);
    };
    expect([await openTables(3.9), await openTables(0.1), await openTables(72)]).toEqual([
      ['1', '2'],
      ['2'],
      ['2'],
    ]);
  });
});

test('a seated party can have a coffee after closing, on its last round', async () => {
  const room = await diningRoom(world);
  const order = await room.advance(await room.orderAt(room.one), 'ready');
  await room.api.stores.update({ params: room, body: { services: { dineIn: false } } });
  const lines = [line(room.dishes.tea)];
  expect(await outcomeOf(room.enter(room.one, lines))).toBe('422 store_closed');
  expect(await room.api.orders.addLines({ params: order, body: { lines } })).toMatchObject({
    state: 'preparing',
    totalCents: 1600,
  });
  expect((await room.billOf(order)).totalCents).toBe(1600);
});

test("a newcomer reads only their own lines of a table's bill, until staff accept them", async () => {
  const room = await diningRoom(world);
  await room.enter(room.one, 9000);
  const guest = await room.customer();
  const [first, second] = [
    await room.orderAt(room.one, 1, guest),
    await room.orderAt(room.one, 1, guest),
  ];
  const read = () => guest.api.customer.bill({ params: second });
  expect(await read()).toMatchObject({
    subtotalCents: 2500,
    totalCents: 2500,
    lines: [{ orderId: first.id }, { orderId: second.id }],
  });
  await room.advance(first, 'accepted');
  expect((await read()).totalCents).toBe(11500);
});
