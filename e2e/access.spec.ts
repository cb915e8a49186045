import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { addSizedDish, addTables, dishButton, showTables } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, TABLET, test } from './support/test';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const pageColor = (page: Page) =>
  page.evaluate(() => getComputedStyle(document.body).backgroundColor);

/** Every rule in the scheme that is showing, and then contrast in the other, which stays on. */
async function scan(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: /Loading/ })).toHaveCount(0);
  const axe = () => new AxeBuilder({ page }).setLegacyMode();
  const first = await axe()
    .options({ resultTypes: ['violations'] })
    .analyze();

  const before = await pageColor(page);
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  await page.emulateMedia({ colorScheme: dark ? 'light' : 'dark' });
  await expect.poll(() => pageColor(page)).not.toBe(before);
  const second = await axe()
    .options({ resultTypes: ['violations'] })
    .withRules('color-contrast')
    .analyze();

  const faults = [...first.violations, ...second.violations]
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(faults, name).toEqual([]);
}

/** Goes to an address without loading the app again. */
async function visit(page: Page, path: string, title: string | RegExp) {
  await page.evaluate((to) => {
    history.pushState(null, '', `/app${to}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  const heading = page.getByRole('heading', { name: title, exact: true }).filter({ visible: true });
  await expect(heading.first()).toBeVisible();
  await scan(page, path);
}

async function scanSheet(page: Page, opener: ReturnType<typeof button>) {
  await opener.first().click();
  const sheet = page.getByRole('dialog');
  await button(sheet, 'Close').click({ trial: true });
  await scan(page, `sheet of ${opener}`);
  await button(sheet, 'Close').click();
  await expect(sheet).toHaveCount(0);
}

test('signing in, a first store and the door display are accessible', async ({
  page,
  world,
  shop,
  appUrl,
}) => {
  const email = `${crypto.randomUUID()}@example.com`;
  await page.goto(appUrl());
  await field(page, 'E-mail').fill(email);
  await scan(page, 'sign in');
  await field(page, 'E-mail').press('Enter');
  await expect(field(page, 'Code')).toBeVisible();
  await scan(page, 'code');
  await field(page, 'Code').fill(await world.codeFor(email));
  await expect(field(page, 'Store name')).toBeVisible();
  await scan(page, 'create store');

  await shop.takeNumber();
  const { token } = await shop.api.displays.create({ body: { name: 'Door' } });
  await page.evaluate(() => localStorage.clear());
  await page.goto(appUrl(`/display#display=${token}`));
  await expect(words(page, 'Scan to take a number')).toBeVisible();
  await scan(page, 'door display');
});

test('orders and tables are accessible', async ({ shop, openConsole }) => {
  const [table] = await addTables(shop);
  await addSizedDish(shop);
  const order = await shop.order({ channel: 'dine_in', tableCode: table.code });
  await shop.advance(await shop.order({ channel: 'delivery' }), 'preparing');
  await shop.advance(await shop.order(), 'archived');
  const page = await openConsole();
  await scan(page, 'Dashboard');
  await visit(page, '/orders', 'Orders');
  await scanSheet(page, button(page, /^Pause /));
  await showTables(page);
  await scan(page, 'tables');
  await visit(page, '/kitchen', 'Kitchen');
  await scanSheet(page, button(page, 'Sold out'));
  await visit(page, '/job', "This device's job");
  await visit(page, `/orders/${order.id}`, `Order ${order.number}`);
  await scanSheet(page, button(page, 'Cancel'));
  const bill = await shop.api.orders.bill({ params: order });
  await visit(page, `/guest-bills/${bill.id}`, 'Table 1');
  await visit(page, `/bills/${bill.id}`, 'Table 1');
  for (const tool of ['Discount', 'Split', 'Move']) await scanSheet(page, button(page, tool));
  await scanSheet(page, page.getByRole('checkbox', { name: 'Several' }));
  await visit(page, '/orders/new?channel=takeout', /order/i);
  await scanSheet(page, dishButton(page, 'Dan dan noodles'));
  await visit(page, '/scan', 'Scan');
  await visit(page, '/history', 'History');
  await visit(page, '/tables', 'Tables');
  await page.setViewportSize(TABLET);
  await visit(page, '/orders?channel=delivery', 'Orders');
});

test('the queue and reservations are accessible', async ({ shop, openConsole }) => {
  const served = await shop.servedParty();
  await shop.takeNumber();
  await shop.takeNumber(4);
  await shop.api.tickets.callNext();
  const at = new Date(Date.now() + 3_600_000).toISOString();
  await (await shop.customer()).reserve(shop.id, { name: 'Mina', partySize: 4, at });
  const page = await openConsole('/queue');
  await scan(page, '/queue');
  await scanSheet(page, button(page, 'Add a walk-in'));
  await scanSheet(page, button(page, 'Enlarge or print the queue code'));
  await scanSheet(page, button(page, /Record spend$/));
  const spend = { spendCents: 4200, expectedSpendCents: null };
  await shop.api.tickets.setSpend({ params: { id: served.id }, body: spend });
  await visit(page, `/tickets/${served.id}`, /1/);
  await visit(page, '/reports/queue-spend', 'Queue spend');
  await visit(page, '/reports/sales', /day \d+ \w+$/);
  await visit(page, '/reports/dishes', 'Dishes sold');
  await visit(page, '/displays', /displays/i);
  await visit(page, '/reservations', 'Reservations');
});

test('the menu and the settings are accessible', async ({ shop, openConsole }) => {
  const dish = await addSizedDish(shop);
  await shop.addDish('Plum soda', 400, { onSale: false });
  const page = await openConsole('/menu');
  await scan(page, '/menu');
  await visit(page, `/dishes/${dish.id}`, 'Edit dish');
  await visit(page, '/categories', 'Categories');
  await visit(page, `/categories/${shop.category.id}`, /Mains|dishes/);
  await visit(page, '/option-groups', 'Option groups');
  await visit(page, '/announcements', 'Announcements');
  await visit(page, '/announcements/new', 'Announcement');
  await visit(page, '/more', 'More');
  await visit(page, '/alerts', 'Alerts');
  await visit(page, '/account', 'Account');
  await visit(page, '/settings', 'Settings');
  await visit(page, '/settings/store', 'Store details');
  await visit(page, '/settings/charges', 'Charges and timing');
  await visit(page, '/settings/hours', 'Opening hours');
  await visit(page, '/settings/holidays', 'Holidays');
  await visit(page, '/settings/staff', 'Staff');
});

test('an address that leads nowhere is accessible', async ({ openConsole }) => {
  const page = await openConsole('/no-such-screen');
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await scan(page, 'unknown address');
  await visit(page, `/bills/${crypto.randomUUID()}`, 'Bill');
  await expect(words(page, 'That bill was not found.')).toBeVisible();
});
