// A bookmark or a reload starts the app on a screen, before its navigator has been mounted.
import { readdirSync } from 'node:fs';
import { addTables } from './support/floor';
import { button, words } from './support/forms';
import { expect, test, type Shop } from './support/test';

const ROUTES = readdirSync(new URL('../apps/merchant/src/app', import.meta.url), {
  recursive: true,
  encoding: 'utf8',
})
  .filter((file) => file.endsWith('.tsx') && !/(_layout|\+not-found)\.tsx$/.test(file))
  .map((file) => `/${file}`.replaceAll('\\', '/').replace(/\/\([^)]+\)|(index)?\.tsx$/g, ''));

async function addressesFor(shop: Shop): Promise<string[]> {
  const [table] = await addTables(shop);
  const placed = await shop.order({ channel: 'dine_in', tableCode: table.code });
  const order = await shop.advance(placed, 'accepted');
  const bill = await shop.api.orders.bill({ params: order });
  const announcement = await shop.api.announcements.create({
    body: { title: 'Winter menu', body: 'From Friday.', startsOn: order.date },
  });
  const ids = {
    announcements: announcement.id,
    bills: bill.id,
    'guest-bills': bill.id,
    categories: shop.category.id,
    dishes: shop.dishes.tea.id,
    orders: order.id,
    sittings: order.sittingId,
    tickets: (await shop.takeNumber()).id,
  };
  const routes = ROUTES.map((route) =>
    route.replace(/([^/]+)\/\[id\]/, (_, kind) => {
      expect(ids, `${route} needs a record here`).toHaveProperty(kind);
      return `${kind}/${ids[kind]}`;
    }),
  );
  return [
    ...routes,
    ...['dine_in', 'takeout', 'delivery', 'nonsense'].map(
      (channel) => `/orders?channel=${channel}`,
    ),
    '/orders/new?channel=delivery',
    `/orders/new?tableId=${table.id}`,
    `/orders/new?sittingId=${order.sittingId}`,
    `/orders/new?addTo=${order.id}`,
    `/orders/new?copyOf=${order.id}`,
    `/dishes/new?categoryId=${shop.category.id}`,
    '/queue?view=served',
  ];
}

test('every route loads by its address, with its parameters', async ({
  page,
  shop,
  appUrl,
  openConsole,
}) => {
  test.slow();
  const errors: string[] = [];
  page.on('pageerror', ({ message }) => errors.push(`${page.url()}: ${message}`));
  // Signed in first: a start that waits for a sign-in mounts the navigator sooner than a reload.
  await openConsole('/more');
  for (const address of await addressesFor(shop)) {
    await page.goto(appUrl(address));
    await expect(
      page.getByRole('heading').or(page.getByRole('button')).first(),
      address,
    ).toBeVisible();
    await expect(
      words(page, /^(Something went wrong|This could not be loaded)$/),
      address,
    ).toBeHidden();
  }
  expect(errors).toEqual([]);

  await page.goto(appUrl('/orders?channel=takeout'));
  await expect(page.getByRole('tab', { name: /^Takeout/ })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page).toHaveURL(/orders$/);
});

test('a screen that was opened by its address leads back to its own tab', async ({
  shop,
  openConsole,
}) => {
  const bill = await shop.api.orders.bill({
    params: await shop.advance(await shop.order(), 'ready'),
  });
  const page = await openConsole(`/bills/${bill.id}`);
  await button(page, 'Show').click();
  await button(page, 'Back').last().click();
  await button(page, /^Check out/).click();
  await expect(page).toHaveURL(/\/orders$/);
});
