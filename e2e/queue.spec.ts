import { button, field, words } from './support/forms';
import { expect, test } from './support/test';

test('acceptance 9: "Call next" tells ticket 1 its turn and 2 to 4 that they are near, once', async ({
  shop,
  openConsole,
}) => {
  const customers = [];
  for (let count = 0; count < 5; count++) {
    customers.push(await shop.customer());
    await shop.takeNumber(2, customers[count]);
  }
  const pushes = () => Promise.all(customers.map((customer) => customer.pushTitles()));
  const [turn, near] = ["It's your turn", 'Your turn is near'];
  const page = await openConsole('/queue');

  await button(page, 'Call next · 1').click();
  await expect.poll(pushes).toEqual([[turn], [near], [near], [near], []]);
  await button(page, 'Call next · 2').click();
  await expect.poll(pushes).toEqual([[turn], [near, turn], [near], [near], [near]]);
  await expect(button(page, 'Served, No. 1')).toBeVisible();
});

test('a host adds, fits, skips, restores and corrects parties', async ({ shop, openConsole }) => {
  await shop.takeNumber(6);
  const page = await openConsole('/queue');
  const current = page.getByRole('group', { name: 'Current number' });

  await button(page, 'Add a walk-in').click();
  await field(page, 'Name (optional)').fill('<b>牛肉麵');
  await page.getByRole('radio', { name: '3' }).click();
  await button(page, 'Add a party of 3').click();
  await button(page, 'Call by size').click();
  await button(page, 'Call No. 2').click();
  await expect(current).toContainText('<b>牛肉麵');
  await button(page, 'Call again, No. 2').click();
  await expect(current).toContainText('called 2 times');

  await button(page, 'Skip, No. 2').click();
  await page.getByRole('tab', { name: 'Skipped 1' }).click();
  await button(page, 'Restore No. 2').click();
  await page.getByRole('tab', { name: 'Waiting 2' }).click();
  const first = page.getByTestId('ticket-row').filter({ hasText: /^1Party/ });
  await first.click();
  await button(page, /Correct the size/).click();
  await page.getByRole('radio', { name: '5' }).click();
  await button(page, 'Save').click();
  await expect(first).toContainText('Party of 5');

  await button(page, 'Enlarge or print the queue code').click();
  await button(page, /^Replace the/).click();
  await button(page, 'Replace').click();
  await expect(words(page, 'Queue code replaced')).toBeVisible();
  await expect(shop.takeNumber()).rejects.toMatchObject({ code: 'invalid_code' });
  await button(page, 'Close').click();

  await shop.api.stores.update({ params: { id: shop.id }, body: { services: { queue: false } } });
  await expect(page.getByRole('img', { name: 'Queue code, greyed out' })).toBeVisible();
  await button(page, 'Call next · 1').click();
  await expect(current).toContainText('Party of 5');
});
