import type { Locator } from '@playwright/test';
import { addTables } from './support/floor';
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
  const page = await openConsole(`/sittings/${(await shop.api.sittings.list()).items[0].id}`);

  const { x, width } = await boxOf(words(page, name));
  expect(x + width).toBeLessThan(SMALL_PHONE.width);
  const bill = page.getByTestId('running-bill').filter({ visible: true });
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
