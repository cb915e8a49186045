import { expect, test } from 'vitest';
import { line, openShop } from './support/shop';
import { useWorld } from './support/suite';

const world = useWorld();

test('a party goes from the door to the report', async () => {
  const shop = await openShop(world);
  const { api, dishes } = shop;
  const device = await shop.owner.listen();
  const guest = await shop.customer('Mina');
  const table = await api.tables.create({ body: { name: '7' } });

  const params = { id: (await shop.takeNumber(4, guest)).id };
  await api.tickets.callNext();
  await api.tickets.transition({
    params,
    body: { expectedState: 'called', next: 'served', tableId: table.id },
  });
  const lines = [line(dishes.noodles, 2), line(dishes.tea)];
  const order = await shop.order({ channel: 'dine_in', tableCode: table.code, lines }, guest);
  expect(await device.waitFor('order')).toMatchObject({
    id: order.id,
    number: '1',
    state: 'new',
    table: '7',
    ticketId: params.id,
  });
  expect(await device.waitFor('push')).toMatchObject({
    title: 'New order #1',
    body: 'Table 7 · 3 dishes · $28.50',
  });

  await shop.advance(order, 'ready');
  const bill = await api.tables.checkout({
    params: { id: table.id },
    body: { orderIds: [order.id] },
  });
  expect(bill).toMatchObject({
    totalCents: 2850,
    ticket: { ...params, spendCents: 2850 },
    table: { party: null },
  });
  await api.tickets.setSpend({ params, body: { spendCents: 3000, expectedSpendCents: 2850 } });

  expect(await guest.pushTitles()).toEqual([
    "It's your turn",
    'Order received',
    'Being prepared',
    'Ready for pickup',
    'Order completed',
  ]);
  expect((await api.orders.list()).items).toEqual([]);
  expect(await api.reports.history()).toMatchObject({ totalCents: 3000, adjustmentCents: -2850 });
  expect(await api.reports.queueSpend()).toMatchObject({ totalCents: 3000, perGuestCents: 750 });
  expect((await api.auth.me()).store?.id).toBe(shop.id);
  expect(await api.stores.status({ params: { id: shop.id } })).toMatchObject({
    open: true,
    today: '2027-01-06',
  });
  expect((await api.tickets.list()).items).toHaveLength(1);
  expect((await api.http.get('/openapi.json')).data.paths).toHaveProperty(
    '/orders/{id}/transition',
  );
  await world.runJobs();
});
