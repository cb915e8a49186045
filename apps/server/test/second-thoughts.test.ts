// Corrections that cross one another: an undo after a join, a reopening after the table has gone.
import { DAY, isoOf, MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { diningRoom, roomWithStations } from './support/dining-room';
import { line } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();
const reason = 'Wrong table';

async function joinedParties() {
  const room = await diningRoom(world);
  const [ours, theirs] = [await room.enter(room.one, 3000), await room.enter(room.two, 1000)];
  const params = { id: ours.sittingId! };
  return {
    ...room,
    ours,
    theirs,
    join: () =>
      room.api.sittings.merge({
        params: { id: theirs.sittingId! },
        body: { intoSittingId: params.id },
      }),
    undoParty: () => room.api.sittings.undo({ params, body: {} }),
    owed: () =>
      Promise.all(
        [ours, theirs].map(async (order) =>
          (await room.sittingOf(await room.orderNow(order))).bills.reduce(
            (sum, { totalCents }) => sum + totalCents,
            0,
          ),
        ),
      ),
  };
}

describe('a reopening', () => {
  test('puts back in the kitchen a round that the checkout marked as served', async () => {
    const room = await diningRoom(world);
    const guest = await room.customer();
    const order = await room.advance(await room.orderAt(room.one, 1, guest), 'preparing');
    const params = await room.pay(order, { markServed: true });
    const pushed = await guest.pushTitles();
    await room.api.bills.reopen({ params, body: { reason } });
    expect(await room.orderNow(order)).toMatchObject({ state: 'preparing', lines: order.lines });
    expect(await guest.pushTitles()).toEqual(pushed);
  });

  test('leaves a table to the party that has been called for it', async () => {
    const room = await diningRoom(world);
    const order = await room.enter(room.one, 1000);
    const params = await room.pay(order);
    await room.takeNumber(2);
    const called = await room.api.tickets.callNext({ body: { tableId: room.one.id } });
    await room.api.bills.reopen({ params, body: { reason } });
    expect(await room.sittingOf(order)).toMatchObject({ tableIds: [], endedAt: null });
    const body = { expectedState: 'called', next: 'served' } as const;
    expect(await outcomeOf(room.api.tickets.transition({ params: called, body }))).toBe('ok');
  });

  test('names the table at which the party sits now, and leaves aside one that is', async () => {
    const room = await diningRoom(world);
    const [first, second] = [await room.enter(room.one, 1000), await room.enter(room.one, 500)];
    const party = { id: first.sittingId! };
    await room.advance(first, 'archived');
    await room.api.sittings.move({ params: party, body: { tableIds: [room.two.id] } });
    const params = await room.billOf(first);
    expect((await room.api.bills.reopen({ params, body: { reason } })).heading).toBe('Table 2');
    expect(await room.orderNow(first)).toMatchObject({ table: '2', tableId: room.two.id });

    await room.payBill(params);
    await room.api.sittings.leave({ params: party, body: { setAside: true } });
    await room.api.bills.reopen({ params, body: { reason } });
    expect((await room.sittingOf(second)).tableIds).toEqual([]);
  });

  test("of last week's bill takes none of today's orders", async () => {
    const room = await diningRoom(world);
    const old = await room.enter(room.one, 1000);
    const params = await room.pay(old);
    world.clock.advance(7 * DAY);
    await room.api.bills.reopen({ params, body: { reason } });
    expect((await room.billOf(await room.orderAt(room.one))).totalCents).toBe(1250);
  });
});

describe('taking back a join', () => {
  test('never takes a table from the party that has sat down since', async () => {
    const room = await joinedParties();
    await room.join();
    const params = await room.pay(room.ours);
    const next = await room.enter(room.two, 700);
    await room.api.bills.reopen({ params, body: { reason } });
    expect(await outcomeOf(room.undoParty())).toBe('422 table_occupied');
    expect((await room.tableNow(room.two)).sittingId).toBe(next.sittingId);

    await room.pay(next);
    await room.undoParty();
    await room.undoParty();
    expect(await room.owed()).toEqual([3000, 1000]);
  });

  test('shares a discount that was given to both', async () => {
    const room = await joinedParties();
    await room.join();
    const body = { cents: 400, reason: 'Long wait' };
    await room.api.bills.discount({ params: await room.billOf(room.ours), body });
    await room.undoParty();
    expect(await room.owed()).toEqual([2700, 900]);
  });

  test('after a split gives no discount twice', async () => {
    const room = await joinedParties();
    const body = { cents: 500, reason: 'Regular' };
    await room.api.bills.discount({ params: await room.billOf(room.ours), body });
    const more = await room.enter(room.one, 1000);
    await room.join();
    await room.api.bills.split({
      params: await room.billOf(more),
      body: { lines: [{ orderId: more.id, lineNo: 1, qty: 1 }] },
    });
    await room.undoParty();
    const [ours, theirs] = await room.owed();
    expect(ours + theirs).toBe(4500);
  });
});

test.each(['a move', 'a join that is taken back'])(
  'the summary still says who put a dish on the house, after %s',
  async (what) => {
    const room = await joinedParties();
    const { theirs } = room;
    const body = { orderId: theirs.id, lineNo: 1, qty: 1, reason: 'Birthday' };
    await room.api.bills.comp({ params: await room.billOf(theirs), body });
    if (what === 'a move') {
      await room.api.orders.move({ params: theirs, body: { toTableId: room.three.id } });
    } else await room.join().then(room.undoParty);
    await room.pay(theirs);
    expect((await room.api.reports.sales()).takenOff).toMatchObject([
      { kind: 'on_the_house', reason: 'Birthday', byEmail: room.owner.email },
    ]);
  },
);

describe("a party's spend", () => {
  test('stands as typed through a split, and through paying round by round', async () => {
    const room = await diningRoom(world);
    const ticket = await room.servedParty(2, room.one.id);
    const [first, second] = [await room.enter(room.one, 3000), await room.enter(room.one, 2000)];
    const body = { spendCents: 5500, expectedSpendCents: null };
    await room.api.tickets.setSpend({ params: ticket, body });
    await room.advance(first, 'archived');
    await room.pay(second);
    expect([(await room.ticketNow(ticket)).spendCents, await room.takings()]).toEqual([5500, 5500]);
  });

  test('is safe from a screen that still shows it before it joined another', async () => {
    const room = await diningRoom(world);
    const params = { id: (await room.servedParty(2, room.one.id)).sittingId! };
    const order = await room.enter(room.two, 3000);
    await room.api.sittings.merge({ params, body: { intoSittingId: order.sittingId! } });
    await room.pay(order);
    const stale = room.api.sittings.update({ params, body: { guests: 3 } });
    expect([await outcomeOf(stale), await room.takings()]).toEqual(['409 already_updated', 3000]);
  });
});

describe('a round that was paid first', () => {
  test('gets no more portions once its party has left', async () => {
    const room = await diningRoom(world);
    const order = await room.enter(room.one, 1000);
    await room.pay(order, { markServed: false });
    await room.api.tables.free({ params: room.one });
    const params = { id: order.id, lineNo: 1 };
    const more = room.api.orders.changeLine({ params, body: { qty: 2 } });
    expect(await outcomeOf(more)).toBe('422 bill_closed');
  });

  test('is finished when the only line that was still to come is removed', async () => {
    const room = await roomWithStations(world);
    const params = await room.enter(room.one, 1000);
    await room.pay(params, { markServed: false });
    await room.api.orders.addLines({ params, body: { lines: [line(room.beer)] } });
    await room.mark(params, 'served', 1);
    await room.api.orders.removeLine({ params, body: { lineNo: 2, reason: 'Not wanted' } });
    expect((await room.orderNow(params)).state).toBe('archived');
    expect((await room.tableNow(room.one)).sittingId).toBeNull();
  });

  test('is no junk, and keeps nothing else from being dismissed', async () => {
    const room = await diningRoom(world);
    const [paid, junk] = [await room.order(), await room.order()];
    await room.pay(paid);
    const body = { ids: [paid.id, junk.id] };
    expect(await room.api.unanswered.dismiss({ body })).toEqual({ dismissed: 1 });
  });
});

test('a ticket and a reservation that were seated as one party can both be taken back', async () => {
  const room = await diningRoom(world);
  const ticket = await room.servedParty(2, room.one.id);
  const at = isoOf(world.clock.now() + MINUTE);
  const params = await room.api.reservations.create({ body: { name: 'Noor', partySize: 2, at } });
  await room.api.reservations.transition({
    params,
    body: { expectedState: 'accepted', next: 'seated', tableId: room.one.id, occupied: 'join' },
  });
  await room.api.tickets.undo({ params: ticket, body: { expectedState: 'served' } });
  const undone = await room.api.reservations.undo({ params, body: { expectedState: 'seated' } });
  expect(undone.state).toBe('accepted');
});

test('junk at the tables is no meal for the estimate to learn from', async () => {
  const room = await diningRoom(world);
  const { mealLengths } = await room.api.tickets.outlook();
  const ids = [(await room.orderAt(room.one)).id, (await room.orderAt(room.two)).id];
  world.clock.advance(6 * MINUTE);
  await room.api.unanswered.dismiss({ body: { ids } });
  expect((await room.api.tickets.outlook()).mealLengths).toEqual(mealLengths);
});

test('a tip for an order that was paid before is refused, not lost', async () => {
  const room = await diningRoom(world);
  const params = await room.advance(await room.order({ channel: 'delivery' }), 'out_for_delivery');
  await room.pay(params);
  const body = { expectedState: 'out_for_delivery', tipCents: 200 } as const;
  expect(await outcomeOf(room.api.orders.checkout({ params, body }))).toBe('422 bill_closed');
});

describe('a round that is moved', () => {
  test('lands on no bill that was forgotten there yesterday', async () => {
    const room = await diningRoom(world);
    const forgotten = await room.enter(room.two, 2400);
    world.clock.advance(DAY);
    const params = await room.enter(room.one, 1000);
    await room.api.orders.move({ params, body: { toTableId: room.two.id } });
    await room.pay(params);
    expect([await room.takings(), (await room.billOf(forgotten)).state]).toEqual([1000, 'open']);
  });

  test('cannot go back to a seating that was undone', async () => {
    const room = await diningRoom(world);
    const ticket = await room.servedParty(2, room.one.id);
    world.clock.advance(MINUTE);
    const params = await room.enter(room.one, 1000);
    await room.api.orders.move({ params, body: { toTableId: room.two.id } });
    await room.api.tickets.undo({ params: ticket, body: { expectedState: 'served' } });
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
  });
});

test('a bottle that needs no preparing returns with an undo or a cancellation, until it is served', async () => {
  const room = await roomWithStations(world);
  const bottle = await room.addDish('Wine', 3000, { categoryId: room.cola.categoryId, stock: 6 });
  const params = await room.enter(room.one, [line(bottle), line(bottle, 2), line(room.beer)]);
  await room.api.orders.addLines({ params, body: { lines: [line(bottle)] } });
  await room.undo(params);
  expect((await room.dishNow(bottle)).stock).toBe(3);
  const { state: expectedState } = await room.mark(params, 'served', 1);
  await room.api.orders.transition({ params, body: { expectedState, next: 'cancelled', reason } });
  expect((await room.dishNow(bottle)).stock).toBe(5);
});
