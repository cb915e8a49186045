import { DAY, isoOf } from '@roq/domain';
import { button, field, words } from './support/forms';
import { expect, test } from './support/test';

test('acceptance 10: a holiday that covers today closes the store to orders', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/settings/holidays');
  await button(page, 'Add a holiday').click();
  await field(page, 'Note (optional)').fill('Stocktaking');
  await button(page, 'Add').click();
  await expect(words(page, 'Today')).toBeVisible();

  await expect(shop.order()).rejects.toMatchObject({ status: 422, code: 'store_closed' });
  expect((await shop.api.orders.list()).items).toEqual([]);

  await button(page, /Stocktaking/).click();
  await button(page, 'Delete this holiday').click();
  await button(page, 'Delete').click();
  await expect(words(page, 'No holidays')).toBeVisible();
  expect((await shop.order()).state).toBe('new');
});

test('acceptance 11: staff are not shown Settings', async ({ shop, openConsole, appUrl }) => {
  const page = await openConsole('/more', (await shop.addStaff()).token);
  await expect(button(page, /^History/)).toBeVisible();
  await expect(page.getByText('Settings')).toHaveCount(0);

  await page.goto(appUrl('/settings'));
  await expect(page).not.toHaveURL(/settings/);
  await expect(page.getByTestId('tab-more')).toBeVisible();
  await expect(page.getByText('Delete the store')).toHaveCount(0);
});

test('a currency is found by its name, its code or a country', async ({ shop, openConsole }) => {
  const page = await openConsole('/settings/store');
  await button(page, 'Currency: USD').click();
  for (const [typed, found] of [
    [' Yen', /^JPY/],
    ['chf', /^CHF/],
    ['thailand', /^THB/],
    ['euro', /^EUR/],
  ] as const) {
    await field(page, 'Name, code or country').fill(typed);
    await expect(button(page, found)).toBeVisible();
    await expect(button(page, /^USD/)).toBeHidden();
  }
  await button(page, /^EUR/).click();
  await button(page, 'Save').click();
  await button(page, 'Change').click();
  await expect.poll(async () => (await shop.api.auth.me()).store.currency).toBe('EUR');
});

test('the owner changes the store, its hours and its staff, and then deletes it', async ({
  world,
  shop,
  openConsole,
}) => {
  const guest = await shop.customer();
  await guest.reserve(shop.id, { name: 'Ito', partySize: 2, at: isoOf(Date.now() + DAY) });
  const staff = await shop.addStaff();
  const store = () => shop.api.stores.get({ params: { id: shop.id } });
  const page = await openConsole('/more');
  await button(page, /^Settings/).click();

  await test.step('details', async () => {
    await button(page, /^Store details/).click();
    await page.getByLabel('Store name').fill('  Juniper 麵 ');
    await page.getByLabel('Seats').fill('0');
    await button(page, 'Save').click();
    await expect(words(page, /^Enter a whole number from 1/)).toBeVisible();
    await page.getByLabel('Seats').fill('４８');
    await button(page, /^Time zone/).click();
    await page.getByLabel('City or country').fill('kathmandu');
    await button(page, /^Asia\/Kathmandu/).click();
    await button(page, 'Save').click();
    await expect(words(page, /^1 future booking would show at another hour/)).toBeVisible();
    await button(page, 'Change').click();
    await expect(words(page, '48 seats · USD · Asia/Kathmandu')).toBeVisible();
  });

  await test.step('hours, switches and the queue', async () => {
    await button(page, /^Opening hours/).click();
    await page.getByLabel('Every day opens').fill('18:00');
    await page.getByLabel('Every day closes').fill('02:00');
    await button(page, 'Save').click();
    await page.getByRole('switch', { name: 'Delivery' }).filter({ visible: true }).click();
    await button(page, /^Notify customer when 3 ahead/).click();
    await button(page, 'Increase parties').click();
    await button(page, 'Save').click();
    await button(page, 'Replace the code').click();
    await button(page, 'Replace').click();
    await expect.poll(async () => (await store()).queueCode).not.toBe(shop.store.queueCode);
    expect(await store()).toMatchObject({
      name: 'Juniper 麵',
      queueNotifyAhead: 4,
      services: { delivery: false, takeout: true },
      hours: Array(7).fill({ open: '18:00', close: '02:00' }),
    });
  });

  await test.step('staff', async () => {
    await button(page, /^Staff/).click();
    await button(page, 'Invite someone').click();
    await page.getByLabel('E-mail').fill(' New.Waiter@Example.COM ');
    await button(page, 'Send invite').click();
    const withdraw = button(page, 'Withdraw the invite to new.waiter@example.com');
    await expect(withdraw).toBeVisible();
    await expect.poll(() => world.mails.map(({ to }) => to)).toContain('new.waiter@example.com');
    await withdraw.click();
    await expect(withdraw).toBeHidden();

    await button(page, `Remove ${staff.email}`).click();
    await button(page, 'Remove').click();
    await expect(words(page, staff.email)).toBeHidden();
    await expect(staff.api.orders.list()).rejects.toMatchObject({ status: 401 });
    await button(page, 'Back').click();
  });

  await test.step('deleting', async () => {
    await button(page, 'Delete the store').click();
    await page.getByLabel("Type the store's name").fill('Juniper');
    await expect(button(page, 'Delete everything')).toBeDisabled();
    await page.getByLabel("Type the store's name").fill('juniper 麵 ');
    await button(page, 'Delete everything').click();
    await expect(words(page, 'Create your store')).toBeVisible();
    await expect(guest.menu(shop.id)).rejects.toMatchObject({ status: 404 });
  });
});
