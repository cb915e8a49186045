import { HOUR, splitEvenly, sumOfTotals } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { diningRoom } from './support/dining-room';
import { line } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();
const CHARGES = { taxPercent: 8.875, servicePercent: 12.5, deliveryFeeCents: 300 };

async function chargingRoom() {
  const room = await diningRoom(world);
  await room.api.stores.update({ params: room, body: { charges: CHARGES } });
  return room;
}

test('a bill adds up step by step, at the rates that it began with', async () => {
  const room = await chargingRoom();
  const guest = await room.customer();
  const order = await room.orderAt(room.one, 2, guest);
  await room.api.stores.update({ params: room, body: { charges: { taxPercent: 20 } } });
  const { id: orderId } = await room.enter(room.one, [
    line(room.dishes.tea, 3),
    line(room.dishes.dumplings),
    { name: 'Corkage', priceCents: 1000, qty: 1 },
  ]);
  const params = await room.billOf(order);
  await room.api.bills.comp({ params, body: { orderId, lineNo: 2, qty: 1, reason: 'Came cold' } });
  const totals = {
    subtotalCents: 4550,
    discountCents: 455,
    serviceCents: 512,
    deliveryFeeCents: 0,
    taxCents: 409,
    totalCents: 5016,
  };
  expect(
    await room.api.bills.discount({ params, body: { percent: 10, reason: 'Regular' } }),
  ).toMatchObject({
    ...totals,
    compCents: 900,
    lines: [{}, {}, { name: 'Pork dumplings', qty: 1, totalCents: 0 }, { itemId: null }],
    steps: [
      { kind: 'comped', reason: 'Came cold', cents: 900, byEmail: room.owner.email },
      { kind: 'discounted', reason: 'Regular', cents: 455 },
    ],
  });
  const seen = await guest.api.customer.bill({ params: order });
  expect(seen).toMatchObject(totals);
  expect(JSON.stringify(seen)).not.toMatch(/Came cold|Regular|example\.com/);

  expect(await room.billOf(await room.order({ channel: 'delivery' }))).toMatchObject({
    serviceCents: 0,
    deliveryFeeCents: 300,
    taxCents: 310,
    totalCents: 1860,
  });
  const corkage = [{ name: 'Corkage', priceCents: 1, qty: 1 }] as any;
  expect(await outcomeOf(room.order({ lines: corkage }))).toBe('400 invalid_request');
});

test('one of three beers comes off at any time before checkout, and returns only if it was not poured', async () => {
  const room = await diningRoom(world);
  const beer = await room.addDish('Beer', 600, { stock: 10 });
  const params = await room.enter(room.one, [line(beer, 4)]);
  const remove = (more = {}) =>
    room.api.orders.removeLine({
      params,
      body: { lineNo: 1, qty: 1, reason: 'Not wanted', ...more },
    });
  const stock = async () => (await room.api.menuItems.get({ params: beer })).stock;

  expect(await remove()).toMatchObject({
    lines: [{ qty: 3 }],
    removedLines: [{ qty: 1, cooked: false }],
  });
  expect(await stock()).toBe(7);
  await room.advance(params, 'ready');
  expect(await outcomesOf(remove({ expectedQty: 3 }), remove({ expectedQty: 3 }))).toEqual([
    '409 already_updated',
    'ok',
  ]);
  expect([await stock(), (await room.billOf(params)).totalCents]).toEqual([7, 1200]);

  expect(await remove({ qty: 2 })).toMatchObject({ state: 'archived', totalCents: 0, lines: [] });
  expect((await room.api.sittings.list()).items).toEqual([]);
  expect(await room.undo(params)).toMatchObject({
    state: 'ready',
    totalCents: 1200,
    tableId: room.one.id,
  });
  expect(await room.sittingOf(params)).toMatchObject({
    endedAt: null,
    bills: [{ totalCents: 1200 }],
  });
});

describe('a split', () => {
  test('makes parts that sum to the whole, of which a paid one never changes', async () => {
    const room = await chargingRoom();
    const order = await room.enter(room.one, [line(room.dishes.tea, 3), line(room.dishes.noodles)]);
    const whole = await room.api.bills.discount({
      params: await room.billOf(order),
      body: { cents: 333, reason: 'Voucher' },
    });
    const splitOff = (qty: number) =>
      room.api.bills.split({
        params: whole,
        body: { lines: [{ orderId: order.id, lineNo: 1, qty }] },
      });

    const undone = await splitOff(2);
    expect(
      await room.api.bills.merge({ params: undone, body: { intoBillId: whole.id } }),
    ).toMatchObject({
      totalCents: whole.totalCents,
      lines: whole.lines,
    });
    const part = await splitOff(1);
    const { bills } = await room.sittingOf(order);
    expect(bills.map(({ lines }) => lines[0].qty)).toEqual([2, 1]);
    for (const field of ['discountCents', 'serviceCents', 'taxCents', 'totalCents'] as const) {
      expect(bills[0][field] + bills[1][field], field).toBe(whole[field]);
    }

    const paid = await room.payBill(part);
    expect(await room.orderNow(order)).toMatchObject({ paid: false, archivedAt: null });
    await room.enter(room.one, 900);
    await room.api.bills.discount({ params: whole, body: { percent: 50, reason: 'Late' } });
    const removeAll = room.api.orders.removeLine({
      params: order,
      body: { lineNo: 1, reason: 'Spilled' },
    });
    expect(await outcomeOf(removeAll)).toBe('400 invalid_request');
    expect(await room.api.bills.get({ params: part })).toEqual(paid);
    expect((await room.billOf(order)).id).toBe(whole.id);
  });

  test('evenly is several payments on one bill, and a tip is in no takings', async () => {
    const room = await diningRoom(world);
    const payments = splitEvenly(1000, 3, 'USD').map((cents) => ({
      method: 'card' as const,
      cents,
    }));
    expect(
      await room.pay(await room.enter(room.one, 1000), { payments, tipCents: 150 }),
    ).toMatchObject({
      state: 'paid',
      payments: [{ cents: 334 }, { cents: 333 }, { cents: 333 }],
      tipCents: 150,
    });
    expect(await room.takings()).toBe(1000);
  });

  test("happens by itself when one round is checked out, by the orders' own sum", async () => {
    const room = await chargingRoom();
    const [first, second] = [await room.enter(room.one, 1000), await room.enter(room.one, 3000)];
    const whole = await room.billOf(first);
    await room.advance(first, 'ready');
    await room.api.orders.checkout({
      params: first,
      body: { expectedState: 'ready', method: 'cash' },
    });
    expect(await room.billOf(first)).toMatchObject({
      state: 'paid',
      payments: [{ method: 'cash', cents: 1225 }],
    });

    await room.advance(second, 'ready');
    await room.api.tables.checkout({
      params: room.one,
      body: { orderIds: [second.id], expectedTotalCents: 3000 },
    });
    expect(await room.takings()).toBe(whole.totalCents);
  });
});

test('a counter customer pays first, and the order is archived when it is handed over', async () => {
  const room = await diningRoom(world);
  const params = await room.advance(await room.order(), 'accepted');
  await room.pay(params);
  expect(await room.takings()).toBe(1250);
  const cancel = { expectedState: 'accepted', next: 'cancelled', reason: 'Left' } as const;
  expect(
    await outcomesOf(
      room.api.orders.transition({ params, body: cancel }),
      room.api.orders.addLines({ params, body: { lines: [line(room.dishes.tea)] } }),
    ),
  ).toEqual(['422 bill_closed', '422 bill_closed']);
  expect(await room.advance(params, 'ready')).toMatchObject({ paid: true, archivedAt: null });
  expect((await room.api.orders.checkout({ params, body: { expectedState: 'ready' } })).state).toBe(
    'archived',
  );
  expect(await room.undo(params)).toMatchObject({ state: 'ready', paid: true });
  expect(await room.takings()).toBe(1250);

  const ready = await room.advance(await room.order(), 'ready');
  await room.pay(ready);
  expect((await room.orderNow(ready)).state).toBe('archived');
});

test('bad input and a stale screen change nothing', async () => {
  const room = await diningRoom(world);
  const order = await room.enter(room.one, [line(room.dishes.tea, 3)]);
  const shown = await room.billOf(order);
  await room.orderAt(room.one);
  const params = await room.billOf(order);
  const { bills } = room.api;
  const tea = (qty: number, lineNo = 1) => ({ orderId: order.id, lineNo, qty });
  const checkOut = (more: object) =>
    bills.checkout({ params, body: { expectedTotalCents: 2300, ...more } });

  for (const [call, outcome] of [
    [() => checkOut({ expectedTotalCents: shown.totalCents }), '409 already_updated'],
    [() => checkOut({ payments: [{ method: 'cash', cents: 2299 }] }), '422 payments_mismatch'],
    [() => checkOut({ writeOffReason: 'Left', tipCents: 5 }), '400 invalid_request'],
    [() => bills.split({ params, body: { lines: [tea(2), tea(2)] } }), '400 invalid_request'],
    [() => bills.split({ params, body: { lines: params.lines } }), '400 invalid_request'],
    [() => bills.split({ params, body: { lines: [tea(1, 2)] } }), '404 not_found'],
    [() => bills.comp({ params, body: { ...tea(4), reason: 'Cold' } }), '400 invalid_request'],
    [() => bills.comp({ params, body: { ...tea(1), reason: ' ' } }), '400 invalid_request'],
    [
      () => bills.discount({ params, body: { cents: 2301, reason: 'Friend' } }),
      '400 invalid_request',
    ],
    [() => bills.discount({ params, body: { percent: 10 } }), '400 invalid_request'],
    [() => bills.reopen({ params, body: { reason: 'Oops' } }), '409 already_updated'],
    [
      () => room.api.orders.removeLine({ params: order, body: { ...tea(4), reason: 'Cold' } }),
      '400 invalid_request',
    ],
  ] as const) {
    expect(await outcomeOf(call()), String(call)).toBe(outcome);
  }
  expect(await room.billOf(order)).toEqual(params);
  expect(await outcomesOf(checkOut({}), checkOut({}))).toEqual(['409 already_updated', 'ok']);
  expect(await outcomeOf(bills.discount({ params, body: { percent: 0 } }))).toBe('422 bill_closed');
});

describe('reopening', () => {
  test('brings back the orders and the sitting, set aside if its table is taken', async () => {
    const room = await diningRoom(world);
    const guest = await room.customer();
    const order = await room.advance(await room.orderAt(room.one, 1, guest), 'ready');
    const params = await room.pay(order, { markServed: false, tipCents: 100 });
    const pushes = await guest.pushTitles();
    const reopen = () => room.api.bills.reopen({ params, body: { reason: 'Wrong table' } });

    expect(await reopen()).toMatchObject({
      state: 'open',
      tipCents: 0,
      steps: [{ kind: 'paid' }, { kind: 'reopened' }],
    });
    expect(await room.orderNow(order)).toMatchObject({
      state: 'ready',
      paid: false,
      lines: order.lines,
    });
    expect([await room.takings(), await guest.pushTitles()]).toEqual([0, pushes]);
    expect((await room.tableNow(room.one)).sittingId).toBe(order.sittingId);

    await room.pay(order);
    const next = await room.orderAt(room.one);
    await reopen();
    expect(await room.sittingOf(order)).toMatchObject({ tableIds: [], endedAt: null });
    expect(sumOfTotals((await room.sittingOf(next)).bills)).toBe(1250);
  });

  test('is for staff until the service day is over, and for the owner always', async () => {
    const room = await diningRoom(world);
    const staff = await room.addStaff();
    const order = await room.enter(room.one, 900);
    const request = { params: await room.pay(order), body: { reason: 'Wrong table' } };
    world.clock.advance(11 * HOUR);
    await staff.api.bills.reopen(request);
    await room.pay(order);
    world.clock.advance(4 * HOUR);
    expect(await outcomeOf(staff.api.bills.reopen(request))).toBe('403 forbidden');
    expect((await room.api.bills.reopen(request)).state).toBe('open');
  });

  test('stays on record when the order is then cancelled', async () => {
    const room = await diningRoom(world);
    const order = await room.order();
    const params = await room.pay(order);
    await room.api.bills.reopen({ params, body: { reason: 'Refund' } });
    await room.api.orders.transition({
      params: order,
      body: { expectedState: 'new', next: 'cancelled', reason: 'Left' },
    });
    expect(await room.api.bills.get({ params })).toMatchObject({
      state: 'written_off',
      totalCents: 0,
      steps: [{ kind: 'paid' }, { kind: 'reopened', cents: 1250, reason: 'Refund' }, {}],
    });
  });
});
