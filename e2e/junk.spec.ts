import { button, field, words } from './support/forms';
import { expect, test } from './support/test';

test('a waiter dismisses a flood at once, but for one real order and one that came since', async ({
  shop,
  openConsole,
}) => {
  const honest = await shop.order({}, await shop.customer('Mina'));
  for (let turn = 0; turn < 14; turn++) await Promise.all([shop.order(), shop.takeNumber(200)]);
  const page = await openConsole('/more', (await shop.addStaff()).token);
  await button(page, /^Dismiss junk/).click();
  await button(page, 'Select all 29 waiting').click();
  await page.getByRole('checkbox', { name: /Mina/ }).click();
  const late = await shop.order();
  await button(page, 'Dismiss 28 as junk').click();
  await button(page, 'Dismiss').click();
  await expect(words(page, '28 dismissed')).toBeVisible();
  await expect(words(page, '2 new orders')).toBeVisible();
  await expect(page.getByText(/Stop cooking/)).toHaveCount(0);
  expect((await shop.api.unanswered.list()).items).toMatchObject([
    { id: honest.id },
    { id: late.id },
  ]);
});

test('the owner finds a customer and erases their details', async ({ shop, openConsole }) => {
  const order = await shop.order({ channel: 'delivery' }, await shop.customer('Zoë Marsh'));
  await shop.advance(order, 'archived');
  const page = await openConsole('/settings');
  await button(page, /^Erase a customer/).click();
  await field(page, 'Name, phone or address').fill('zoe');
  await button(page, 'Search').click();
  await button(page, 'Erase Zoë Marsh').click();
  await button(page, 'Erase').click();
  await expect(words(page, 'Erased from 1 record')).toBeVisible();
  expect(await shop.api.orders.get({ params: order })).toMatchObject({
    customerName: null,
    deliveryAddress: null,
    totalCents: 1250,
  });
});
