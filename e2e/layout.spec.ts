import type { Locator } from '@playwright/test';
import { addTables, dishButton } from './support/floor';
import { words } from './support/forms';
import { expect, line, SMALL_PHONE, test } from './support/test';

test.use({ viewport: SMALL_PHONE });

const boxOf = async (target: Locator) => (await target.boundingBox())!;

test('a very long word stays on the screen, and a large bill on one line', async ({
  shop,
  openConsole,
}) => {
  const name = 'W'.repeat(120);
  const [table] = await addTables(shop);
  const dish = await shop.addDish(name, 9_875_000);
  await shop.order({ channel: 'dine_in', tableCode: table.code, lines: [line(dish, 99)] });
  const page = await openConsole(`/tables/${table.id}`);

  const { x, width } = await boxOf(words(page, name));
  expect(x + width).toBeLessThan(SMALL_PHONE.width);
  const bill = page.getByTestId('running-bill');
  await expect(bill).toHaveCSS('line-height', `${(await boxOf(bill)).height}px`);
});

test("a tap on the connection's label does not leave for the Dashboard", async ({
  openConsole,
}) => {
  const page = await openConsole('/menu');
  // A click that the store's link would take instead fails here.
  await words(page, 'Live').click({ position: { x: 2, y: 2 } });
  await expect(page).toHaveURL(/menu$/);
});

test('a bar that pushes the menu down takes the tap aimed at a switch', async ({
  shop,
  openConsole,
}) => {
  await shop.addDish('Plum soda', 400);
  const page = await openConsole('/menu');
  await words(page, 'Live').click();
  await expect(page.getByText('Sound is off')).toHaveCount(0);
  const toggle = page.getByRole('switch', { name: 'Plum soda on sale' });
  await toggle.click({ trial: true });
  await toggle.evaluate((node) => {
    new MutationObserver(() => {
      const { x, y, width, height } = node.getBoundingClientRect();
      const hit = document.elementFromPoint(x + width / 2, y + height / 2);
      if (!node.contains(hit)) document.body.dataset.shielded = 'yes';
    }).observe(document.body, { childList: true, subtree: true });
  });

  await shop.order();
  await expect(page.locator('body')).toHaveAttribute('data-shielded', 'yes');
  await toggle.click();
  await expect(toggle).not.toBeChecked();
});

test('a notice leaves the alarm bar in view', async ({ shop, openConsole }) => {
  const dish = await shop.addDish('Plum soda', 400, { stock: 1 });
  await shop.order();
  const page = await openConsole('/orders/new?channel=takeout');
  await dishButton(page, dish.name).click();
  await dishButton(page, dish.name).click();
  const notice = page.getByRole('alert').filter({ hasText: 'only 1 left' });
  await expect(async () => {
    const alarm = await boxOf(page.getByTestId('alarm'));
    expect((await boxOf(notice)).y).toBeGreaterThan(alarm.y + alarm.height);
  }).toPass();
});
