import { formatCode } from '@roq/domain';
import { expect, test } from 'vitest';
import { diningRoom } from './support/dining-room';
import { line, openShop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();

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
  const { api, one, orderAt } = await diningRoom(world);
  expect((await api.tables.createRange({ body: { from: 1, to: 10 } })).items).toHaveLength(7);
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
  const room = await diningRoom(world);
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
