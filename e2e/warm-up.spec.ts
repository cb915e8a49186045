// Screens that are out of sight cost little, and cannot be reached.
import { addTables } from './support/floor';
import { button, field } from './support/forms';
import { expect, test } from './support/test';

test('the warm-up leaves the focus and the spoken page alone', async ({ openConsole }) => {
  const page = await openConsole('/orders');
  await button(page, 'Search orders').click();
  const search = field(page, 'Number, table or name');
  await expect(search).toBeFocused();

  await expect(page.locator('[role=main][inert] h1')).toHaveCount(2);
  await expect(search).toBeFocused();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Orders']);
  await expect(page.getByRole('dialog')).toHaveCount(0);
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
