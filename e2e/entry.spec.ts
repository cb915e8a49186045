import type { Page } from '@playwright/test';
import { addSizedDish, addTables, dishButton, showTables, tile } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, line, SMALL_PHONE, TABLET, test, type Shop } from './support/test';

test.use({ viewport: SMALL_PHONE });

const openOrders = async (shop: Shop) => (await shop.api.orders.list()).items;

test('a seven-item round takes nine taps, and the same again takes two', async ({
  shop,
  openConsole,
}) => {
  const [table] = await addTables(shop);
  await addSizedDish(shop, { isDefault: true });
  const page = await openConsole('/orders', (await shop.addStaff()).token);
  await showTables(page);

  const names = ['Dan dan noodles', 'Dan dan noodles', 'Jasmine tea', 'Jasmine tea'];
  const dishes = [...names, ...Object.values(shop.dishes).map(({ name }) => name)];
  const send = button(page, 'Send · $55.98');
  const taps = [tile(page, '1'), ...dishes.map((name) => dishButton(page, name)), send];
  expect(taps).toHaveLength(9);
  for (const target of taps) await target.click();
  await expect(tile(page, '1')).toContainText('7 cooking');

  await tile(page, '1').click();
  await button(page, 'Add a round').click();
  await button(page, 'Same again · 7').click();
  await send.click();
  await expect(words(page, 'Order #2 sent')).toBeVisible();
  const orders = await openOrders(shop);
  expect(orders).toMatchObject(
    [1, 2].map((round) => ({ round, tableId: table.id, state: 'accepted', totalCents: 5598 })),
  );
  expect(orders[1].lines[0]).toMatchObject({ qty: 2, options: [{ name: 'Regular' }] });
});

test('on a tablet, a round gets an option, a held line and one that is not on the menu', async ({
  shop,
  page,
  openConsole,
}) => {
  await addTables(shop);
  await addSizedDish(shop);
  const description = 'A pot for one';
  await shop.api.menuItems.update({ params: shop.dishes.tea, body: { description } });
  await page.setViewportSize(TABLET);
  await openConsole('/orders/new?channel=dine_in');
  await expect(dishButton(page, 'Jasmine tea')).toContainText(description);

  await page.getByRole('radio', { name: /^2/ }).click();
  // This size has no default, so the guest must choose.
  await dishButton(page, 'Dan dan noodles').click();
  await page.getByRole('radio', { name: /^Large/ }).click();
  await button(page, 'Add · $14.74').click();
  await page.getByRole('checkbox', { name: 'Hold' }).click();
  await dishButton(page, 'Jasmine tea').click();

  await button(page, 'Not on the menu').click();
  await page.getByLabel('Name', { exact: true }).fill(' Corkage ');
  await page.getByLabel('Price').fill('6/7');
  await button(page, 'Add').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.getByLabel('Price').fill('10,50');
  await page.getByRole('radio', { name: 'Needs no preparing' }).click();
  await button(page, 'Add').click();
  await button(page, 'Send · $28.74').click();

  await expect(words(page, 'Order #1 sent')).toBeVisible();
  expect(await openOrders(shop)).toMatchObject([
    {
      table: '2',
      lines: [
        { state: 'held', options: [{ name: 'Large' }] },
        { state: 'waiting', name: 'Jasmine tea' },
        { state: 'done', name: 'Corkage', priceCents: 1050, itemId: null },
      ],
    },
  ]);
});

test('an unsent round follows its party, and goes on its last order once dine-in is off', async ({
  shop,
  openConsole,
  appUrl,
}) => {
  const [one, two] = await addTables(shop);
  const first = await shop.api.orders.create({
    body: { channel: 'dine_in', tableId: one.id, lines: [line(shop.dishes.tea)] },
  });
  const party = { id: first.sittingId! };
  const page = await openConsole(`/orders/new?tableId=${one.id}`);
  await button(page, '+ Jasmine tea').click();

  await shop.api.sittings.move({ params: party, body: { tableIds: [two.id] } });
  await expect(page.getByRole('heading', { name: 'Table 2' })).toBeVisible();
  await shop.api.sittings.create({ body: { tableIds: [one.id] } });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Table 1' })).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await shop.api.stores.update({ params: shop, body: { services: { dineIn: false } } });
  await page.goto(appUrl(`/orders/new?sittingId=${party.id}`));
  await expect(words(page, "This goes on the party's last order, #1.")).toBeVisible();
  await button(page, 'Send · $3.50').click();
  await expect(words(page, 'Added to #1')).toBeVisible();
  expect(await openOrders(shop)).toMatchObject([{ table: '2', totalCents: 700 }]);
  await button(page, 'Undo').click();
  await expect.poll(() => openOrders(shop)).toMatchObject([{ totalCents: 350 }]);
});

test('a phone order has a number and a time, and is offered again once cancelled', async ({
  shop,
  openConsole,
  appUrl,
}) => {
  const page = await openConsole('/orders/new?channel=takeout');
  await dishButton(page, 'Jasmine tea').click();
  await button(page, 'Review · 1').click();
  await field(page, 'Phone').fill(' +1 555 0142 ');
  await page.getByRole('radio', { name: 'Later' }).click();
  await page.getByLabel('Due at').fill('11:00');
  await expect(words(page, 'That time has passed.')).toBeVisible();
  await page.getByLabel('Due at').fill('17:30');
  await button(page, 'Send · $3.50').click();
  await expect(words(page, 'Order #1 sent')).toBeVisible();

  const [order] = await openOrders(shop);
  const { timeZone } = await shop.api.stores.get({ params: shop });
  expect(new Date(order.dueAt!).toLocaleTimeString('en-GB', { timeZone })).toBe('17:30:00');
  const body = { expectedState: 'accepted', next: 'cancelled', reason: 'Mistake' } as const;
  await shop.api.orders.transition({ params: order, body });
  await page.goto(appUrl(`/orders/new?copyOf=${order.id}`));
  await button(page, 'Send · $3.50').click();
  await expect(words(page, 'Order #2 sent')).toBeVisible();
  expect(await openOrders(shop)).toMatchObject([{ phone: '+1 555 0142', dueAt: order.dueAt }]);
});

test('each change after sending takes three taps, and the last line offers Cancel', async ({
  shop,
  openConsole,
}) => {
  const noodles = await addSizedDish(shop, { isDefault: true });
  const [regular] = (await shop.api.optionGroups.list()).items[0].choices;
  const lines = [{ ...line(noodles), optionIds: [regular.id] }, line(shop.dishes.tea, 3)];
  const params = await shop.api.orders.create({ body: { channel: 'dine_in', table: '4', lines } });
  const page = await openConsole(`/orders/${params.id}`);
  const sent = (name: string) => button(page, new RegExp(`^\\d+× ${name}`));
  async function change(name: string, ...taps: ReturnType<Page['locator']>[]) {
    await sent(name).click();
    for (const target of taps) await target.click();
    await expect(page.getByRole('dialog')).toBeHidden();
    return shop.api.orders.get({ params });
  }

  await change('Dan dan', page.getByRole('radio', { name: /^Large/ }), button(page, 'Save'));
  await change('Dan dan', button(page, 'Increase quantity'), button(page, 'Save'));
  await change('Dan dan', button(page, 'Hold'));
  expect(
    await change('Jasmine', button(page, 'Decrease quantity'), button(page, 'Customer asked')),
  ).toMatchObject({
    lines: [{ qty: 2, priceCents: 1474, state: 'held' }, { qty: 2 }],
    removedLines: [{ qty: 1, reason: 'Customer asked' }],
  });

  await sent('Jasmine').click();
  await button(page, 'Remove all 2').click();
  await shop.api.orders.removeLine({ params, body: { lineNo: 1, reason: 'Mistake' } });
  await expect(words(page, 'That is all of order 1. Cancel the order? Say why.')).toBeVisible();
  await button(page, 'Sold out').click();
  await expect
    .poll(() => shop.api.menuItems.get({ params: shop.dishes.tea }))
    .toMatchObject({ onSale: false });
  expect(await shop.api.orders.get({ params })).toMatchObject({ state: 'cancelled' });
});

test('a draft survives a reload, and a lost answer never doubles it', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/orders/new?channel=delivery');
  await dishButton(page, 'Jasmine tea').dblclick();
  await button(page, 'Add the address · $7.00').click();
  await expect(button(page, 'Send · $7.00')).toBeDisabled();
  await page.getByLabel('Delivery address').fill('شارع الميناء 12');
  await page.reload();

  // The server takes the order, and its answer goes missing.
  await page.route(
    (url) => url.pathname === '/orders',
    async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      await route.abort();
    },
  );
  await button(page, 'Send · $7.00').click();
  await expect(words(page, 'This order may have reached the kitchen')).toBeVisible();
  await page.unrouteAll();

  // Neither a reload, an edit nor a change of menu can turn it into another order.
  await shop.api.menuItems.update({
    params: shop.dishes.tea,
    body: { priceCents: 999, onSale: false },
  });
  await page.reload();
  await page.getByRole('tab', { name: 'Takeout' }).click();
  await expect(page.getByLabel('Delivery address')).not.toBeEditable();
  await expect(page.getByTestId('draft-total')).toHaveText('$7.00');
  await button(page, 'Send again').click();
  await expect(words(page, 'Order #1 sent')).toBeVisible();
  expect((await shop.api.orders.list()).items).toMatchObject([
    { channel: 'delivery', deliveryAddress: 'شارع الميناء 12', totalCents: 700 },
  ]);
});
