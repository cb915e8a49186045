import { formatCode, HOUR, type Table } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { line, openShop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();

async function diningRoom() {
  const shop = await openShop(world);
  const [one, two] = (await shop.api.tables.createRange({ body: { from: 1, to: 2 } })).items as [
    Table,
    Table,
  ];
  const orderAt = async ({ code }: Table, qty = 1) =>
    shop.api.orders.get({
      params: await shop.order({
        channel: 'dine_in',
        tableCode: code,
        lines: [line(shop.dishes.noodles, qty)],
      }),
    });
  return { ...shop, one, two, orderAt };
}

test('a dine-in order needs a current code once the store has tables', async () => {
  const shop = await openShop(world);
  const dineIn = (more: object) => shop.order({ channel: 'dine_in', ...more });
  expect((await dineIn({ table: 'By the window' })).table).toBe('By the window');

  const old = await shop.api.tables.create({ body: { name: 'Patio 1' } });
  const { code } = await shop.api.tables.rotateCode({ params: old });
  for (const more of [{ table: 'Patio 1' }, { tableCode: old.code }, { tableId: old.id }])
    expect(await outcomeOf(dineIn(more))).toBe('422 invalid_code');
  expect(
    (await dineIn({ tableCode: formatCode({ kind: 'table', id: shop.id, secret: code }) })).table,
  ).toBe('Patio 1');
  const byStaff = await shop.api.orders.create({
    body: { channel: 'dine_in', table: 'patio 1', lines: [line(shop.dishes.tea)] },
  });
  expect(byStaff).toMatchObject({ tableId: old.id, round: 2 });
});

test('a range passes over the tables that exist, and lists them in counting order', async () => {
  const { api, one, orderAt } = await diningRoom();
  expect((await api.tables.createRange({ body: { from: 1, to: 10 } })).items).toHaveLength(8);
  expect((await api.tables.list()).items.map(({ name }) => name).join()).toBe(
    '1,2,3,4,5,6,7,8,9,10',
  );
  expect(await outcomeOf(api.tables.create({ body: { name: '１' } }))).toBe('422 name_taken');

  const order = await orderAt(one);
  await api.tables.update({ params: one, body: { name: 'Window' } });
  expect((await api.orders.get({ params: order })).table).toBe('Window');
  expect(await outcomeOf(api.tables.remove({ params: one }))).toBe('422 table_occupied');
});

test('a checkout takes every round or none, and only the bill that was seen', async () => {
  const room = await diningRoom();
  const first = await room.advance(await room.orderAt(room.one), 'ready');
  const second = await room.orderAt(room.one, 2);
  const checkOut = (orderIds: string[], expectedTotalCents?: number) =>
    room.api.tables.checkout({ params: room.one, body: { orderIds, expectedTotalCents } });
  const both = [first.id, second.id];

  expect(await refusal(checkOut([first.id]))).toMatchObject({
    status: 409,
    message: expect.stringContaining('#2'),
  });
  expect(await refusal(checkOut(both))).toMatchObject({
    status: 422,
    message: 'Not ready to check out: round 2 (#2) is new.',
  });
  await room.advance(second, 'completed');
  expect(await outcomeOf(checkOut(both, 1250))).toBe('409 already_updated');
  expect(await checkOut(both, 3750)).toMatchObject({
    totalCents: 3750,
    ticket: null,
    orders: [{ state: 'archived' }, { state: 'archived' }],
  });
  expect(await outcomeOf(checkOut(both))).toBe('409 already_updated');
  expect((await room.orderAt(room.one)).round).toBe(1);
});

describe('a party served at a table', () => {
  test("owns that table's orders, which follow a move", async () => {
    const room = await diningRoom();
    const early = await room.orderAt(room.one);
    const ticket = await room.servedParty(4, room.one.id);
    const moved = await room.api.tables.move({
      params: room.one,
      body: { toTableId: room.two.id },
    });
    expect(moved).toMatchObject({
      from: { party: null },
      to: { party: { ticketId: ticket.id } },
      orders: [{ id: early.id, table: '2', ticketId: ticket.id }],
    });
    expect(await room.orderAt(room.two)).toMatchObject({ round: 2, ticketId: ticket.id });
    expect((await room.orderAt(room.one)).ticketId).toBeNull();
    expect(await room.api.tickets.bill({ params: ticket })).toEqual({
      totalCents: 2500,
      orders: 2,
    });
    expect(
      await outcomeOf(room.api.tables.move({ params: room.one, body: { toTableId: room.two.id } })),
    ).toBe('422 table_occupied');
  });

  test("is offered its own bill at checkout, which need not be the table's", async () => {
    const room = await diningRoom();
    const ready = async (qty: number) => room.advance(await room.orderAt(room.one, qty), 'ready');
    const ticket = await room.servedParty(4, room.one.id);
    const [paidEarly, open] = [await ready(4), await ready(2)];
    await room.advance(paidEarly, 'archived');
    await room.api.tables.free({ params: room.one });
    const strangers = await ready(1);
    expect(
      await room.api.tables.checkout({
        params: room.one,
        body: { orderIds: [open.id, strangers.id] },
      }),
    ).toMatchObject({ totalCents: 3750, ticket: { id: ticket.id }, ticketBillCents: 7500 });
  });

  type Room = Awaited<ReturnType<typeof diningRoom>>;
  test.each<[string, (room: Room) => unknown]>([
    [
      'its last open order is checked out',
      async (room) => room.advance(await room.orderAt(room.one), 'archived'),
    ],
    ['the table is freed', (room) => room.api.tables.free({ params: room.one })],
    ['the next party is seated', (room) => room.servedParty(2, room.one.id)],
    ['four hours have passed', () => world.clock.advance(4 * HOUR)],
  ])('owns no later order once %s', async (_, endLink) => {
    const room = await diningRoom();
    const ticket = await room.servedParty(4, room.one.id);
    await endLink(room);
    expect((await room.orderAt(room.one)).ticketId).not.toBe(ticket.id);
  });

  test("has its spend stand in for its orders, on the ticket's date, in the combined total only", async () => {
    world.clock.set('2027-01-06T23:00:00Z');
    const room = await diningRoom();
    const ticket = await room.servedParty(4, room.one.id);
    const [before, after] = [await room.orderAt(room.one, 3), await room.orderAt(room.one)];
    await room.advance(before, 'archived');
    world.clock.advance(1.5 * HOUR);
    await room.advance(after, 'archived');
    const day = (date: string, channel?: 'dine_in' | 'queue') =>
      room.api.reports.history({ query: { date, channel } });
    expect((await day('2027-01-06')).totalCents).toBe(3750);

    await room.api.tickets.setSpend({
      params: ticket,
      body: { spendCents: 5500, expectedSpendCents: null },
    });
    expect(await day('2027-01-06')).toMatchObject({
      totalCents: 5500,
      ordersCents: 3750,
      spendCents: 5500,
      adjustmentCents: -3750,
    });
    expect(await day('2027-01-07')).toMatchObject({ totalCents: 0, adjustmentCents: -1250 });
    expect(await day('2027-01-06', 'dine_in')).toMatchObject({
      totalCents: 3750,
      items: [{ kind: 'order' }],
    });
    expect(await day('2027-01-06', 'queue')).toMatchObject({
      totalCents: 5500,
      items: [{ kind: 'ticket' }],
    });
  });
});
