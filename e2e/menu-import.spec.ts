import { readFile } from 'node:fs/promises';
import { workbook } from '../apps/server/test/support/menus';
import { button, field, row, words } from './support/forms';
import { expect, test } from './support/test';

async function giveFile(page, content: string | Buffer) {
  const picker = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await picker).setFiles({ name: 'menu', mimeType: '', buffer: Buffer.from(content) });
}

const menuOf = async (shop) => (await shop.api.menuItems.list()).items;

test('200 dishes go from a workbook to every device, and back through the export', async ({
  shop,
  openConsole,
  openOtherConsole,
}) => {
  for (const params of Object.values(shop.dishes)) await shop.api.menuItems.remove({ params });
  const rows = Array.from({ length: 200 }, (_, n) => [`Course ${n % 8}`, `Bowl ${n}`, 5 + n / 4]);
  const [page, other] = [await openConsole('/menu'), await openOtherConsole('/menu')];
  await button(page, 'Import a menu').click();
  await giveFile(page, Buffer.from('Dish;Price\nCafé;2', 'latin1'));
  await expect(words(page, /save it as "CSV UTF-8"/)).toBeVisible();
  await giveFile(page, await workbook({ Menu: [['Category', 'Dish', 'Price'], ...rows] }));
  await button(page, 'Import 200 dishes').dblclick();
  await expect(row(page, 'Bowl 0')).toContainText('$5.00');
  await field(other, 'Search dishes').fill('bowl 199');
  await expect(row(other, 'Bowl 199')).toContainText('$54.75');
  expect(await menuOf(shop)).toHaveLength(200);

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const exported = await readFile(await (await download).path());
  await button(page, 'Import').click();
  await giveFile(page, exported);
  await expect(words(page, '200 unchanged')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

test('pasted rows under unknown titles are mapped, corrected and imported', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/import-menu');
  await field(page, 'Or paste rows').fill(
    'Ruoka;Kulut;Hinta\nMains\nJasmine tea;1;4\n\nSweet\nMochi;1;4/5\nSago;2;6,50\nStaff meal;2;0',
  );
  await button(page, 'Check the rows').click();
  await expect(button(page, 'Check the dishes')).toBeDisabled();
  await button(page, /^Price/).click();
  await button(page, /^Hinta/).click();
  await button(page, 'Check the dishes').click();

  await expect(words(page, '$3.50 → $4.00')).toBeVisible();
  await shop.api.menuItems.update({ params: shop.dishes.tea, body: { priceCents: 375 } });
  await expect(words(page, '$3.75 → $4.00')).toBeVisible();

  await button(page, /^Row 6 The price of Mochi/).click();
  await button(page, 'Include').click();
  await expect(page.getByRole('alert').filter({ hasText: 'not an amount' })).toBeVisible();
  await field(page, 'Price').fill('4,5');
  await button(page, 'Include').click();
  await button(page, /^Staff meal/).click();
  await button(page, 'Leave out').click();
  await button(page, 'Rename Sweet').click();
  await field(page, 'Category name').fill('Desserts');
  await button(page, 'Rename').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Import 3 dishes').click();

  await expect(words(page, 'Desserts · 2')).toBeVisible();
  const prices = (await menuOf(shop)).map(({ name, priceCents }) => [name, priceCents]);
  expect(Object.fromEntries(prices)).toEqual({
    'Beef noodle soup': 1250,
    'Pork dumplings': 900,
    'Jasmine tea': 400,
    Sago: 650,
    Mochi: 450,
  });
});
