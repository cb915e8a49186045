import { addTables, dishButton, showTables, tile } from './support/floor';
import { button, words } from './support/forms';
import { expect, SMALL_PHONE, test } from './support/test';

test.use({ viewport: SMALL_PHONE });

test('the owner adds, renames, re-codes, prints and deletes tables', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/tables');
  const tables = async () => (await shop.api.tables.list()).items;

  await button(page, 'Add tables').click();
  await page.getByLabel('Last number').fill(' ３');
  await button(page, 'Add 3 tables').click();
  await expect(button(page, 'Print 3 codes')).toBeVisible();

  await button(page, 'Table 2').click();
  const before = (await tables())[1];
  await button(page, 'Replace the code').click();
  await button(page, 'Replace').click();
  await expect.poll(async () => (await tables())[1].code).not.toBe(before.code);
  await expect(shop.order({ channel: 'dine_in', tableCode: before.code })).rejects.toMatchObject({
    code: 'invalid_code',
  });
  await page.getByLabel('Name or number').fill('1');
  await button(page, 'Save').click();
  await expect(words(page, 'There is already one named 1.')).toBeVisible();
  await page.getByLabel('Name or number').fill('<b>窓際</b>');
  await button(page, 'Save').click();

  await button(page, 'Table 3').click();
  await button(page, 'Delete the table').click();
  await button(page, 'Delete').click();
  await button(page, 'Print 2 codes').click();
  const sheet = page.frameLocator('#print-frame');
  await expect(sheet.locator('h2')).toHaveCount(2);
  expect((await sheet.locator('h2').allTextContents()).sort()).toEqual(['<b>窓際</b>', 'Table 1']);
  await expect(sheet.locator('figure svg')).toHaveCount(2);
});

test('three dishes take five taps at a free table, and six at an occupied one', async ({
  shop,
  openConsole,
}) => {
  const [table] = await addTables(shop);
  const page = await openConsole('/orders', (await shop.addStaff()).token);
  await showTables(page);

  const dishes = Object.values(shop.dishes).map(({ name }) => dishButton(page, name));
  const send = button(page, 'Send · $25.00');
  for (const target of [tile(page, '1'), ...dishes, send]) await target.click();
  await expect(tile(page, '1')).toContainText('3 cooking');
  for (const target of [tile(page, '1'), button(page, 'Add a round'), ...dishes, send]) {
    await target.click();
  }

  await expect(page.getByTestId('running-bill').filter({ visible: true })).toHaveText('$50.00');
  expect((await shop.api.orders.list()).items).toMatchObject(
    [1, 2].map((round) => ({ round, tableId: table.id, state: 'accepted', totalCents: 2500 })),
  );
});

test('a tile says that a dish which its party waits for has run out', async ({
  shop,
  openConsole,
}) => {
  const [{ code: tableCode }] = await addTables(shop);
  await shop.advance(await shop.order({ channel: 'dine_in', tableCode }), 'accepted');
  const page = await openConsole('/orders');
  await showTables(page);
  await expect(tile(page, '1')).toContainText('1 cooking');
  await shop.api.menuItems.update({ params: shop.dishes.noodles, body: { onSale: false } });
  await expect(tile(page, '1')).toContainText('Sold out');

  await page.setViewportSize({ width: 288, height: 592 });
  await expect(page.getByRole('tab', { name: 'More' })).toBeInViewport({ ratio: 1 });
});
