// Screens that are out of sight cost little, and cannot be reached.
import { addTables, showTables, tile } from './support/floor';
import { button, field } from './support/forms';
import { expect, test } from './support/test';

test('the warm-up leaves the focus and the spoken page alone', async ({ openConsole }) => {
  const page = await openConsole('/orders');
  await button(page, 'Search orders').click();
  const search = field(page, 'Number, table or name');
  await expect(search).toBeFocused();

  await expect(page.locator('[role=main][inert] h1')).toHaveCount(4);
  await expect(page.getByText('Add a walk-in')).toBeAttached();
  await expect(search).toBeFocused();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Orders']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('what was built ahead opens, each time afresh', async ({ shop, openConsole }) => {
  await addTables(shop);
  const page = await openConsole('/queue');
  const name = field(page, 'Name (optional)');
  for (const visit of ['first', 'second']) {
    await expect(page.getByLabel('Name (optional)'), visit).toBeAttached();
    await button(page, 'Add a walk-in').click();
    await expect(name).toHaveValue('');
    await name.fill(visit);
    await expect(button(page, 'Add a party of 2')).toBeInViewport({ ratio: 1 });
    await button(page, 'Add a party of 2').click();
    await expect(page.getByTestId('ticket-row').filter({ hasText: visit })).toBeVisible();
  }

  await page.getByTestId('tab-orders').click();
  await showTables(page);
  const entry = page.locator('[role=main][inert] h1', { hasText: 'New order' });
  await expect(entry).toBeAttached();
  await tile(page, '2').click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Table 2']);
  await page.goBack();
  await expect(entry).toBeAttached();
  await page.goForward();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Table 2']);
});

test('a long menu behind the draft is not drawn, and keeps its place', async ({
  shop,
  openConsole,
}) => {
  await addTables(shop);
  const { id: categoryId } = await shop.api.categories.create({ body: { name: 'Dumplings' } });
  for (let dish = 1; dish <= 80; dish++) {
    await shop.api.menuItems.create({
      body: { categoryId, name: `Dumpling ${dish}`, priceCents: 500, channels: ['dine_in'] },
    });
  }
  const page = await openConsole('/orders/new?channel=dine_in');
  const drawn = page.getByText(/^Dumpling \d+$/);
  await page.getByRole('radiogroup', { name: 'Table' }).getByRole('radio').first().click();
  await drawn.first().hover();
  await page.mouse.wheel(0, 2000);
  const dish = page.getByRole('button', { name: /^Dumpling 30\b/ });
  await dish.click();

  await page.getByRole('button', { name: /^Review/ }).click();
  await expect(dish).toBeHidden();
  expect(await drawn.count()).toBeLessThan(50);
  await page.getByRole('button', { name: 'Add dishes' }).click();
  await expect(dish).toBeInViewport();
});
