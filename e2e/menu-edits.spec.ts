import { menuForm } from '../apps/server/test/support/menus';
import { button, field, row, words } from './support/forms';
import { everyDay, expect, test } from './support/test';

const SOUP = 'Beef noodle soup';
const flip = (page, name) => page.getByRole('switch', { name, exact: true }).click();

test('a typed price outlasts a scroll, and a count replaces no other unseen', async ({
  shop,
  openConsole,
}) => {
  const rows = Array.from({ length: 80 }, (_, n) => `\nMains,Bowl ${n},9`).join('');
  const body = menuForm(`Category,Dish,Price${rows}`);
  await shop.api.menuImports.create({ body: await shop.api.menuImports.preview({ body }) });
  const page = await openConsole('/menu');
  const scrollTo = (top: number) =>
    page.evaluate(
      (y) => document.querySelectorAll('[role=main] div').forEach((box) => (box.scrollTop = y)),
      top,
    );

  await button(row(page, SOUP), /change the price/).click();
  await field(page, `New price of ${SOUP}`).fill('13');
  await scrollTo(4_000);
  await expect(page.locator(`[role=group][aria-label="${SOUP}"]`)).not.toBeInViewport();
  await button(page, 'Save price').click();
  await expect(button(page, 'Save price')).toBeHidden();
  await scrollTo(0);
  await expect(row(page, SOUP)).toContainText('$13.00');

  await button(page, SOUP).click();
  await field(page, 'Portions left').fill('5');
  await shop.api.menuItems.update({ params: shop.dishes.noodles, body: { stock: 2 } });
  await expect(words(page, 'Theirs: 2')).toBeVisible();
  await expect(button(page, 'Save count')).toBeHidden();
  await button(page, 'Keep mine').click();
  await button(page, 'Save count').click();
  await expect(row(page, SOUP)).toContainText('5 left');
});

test('a category gets a station, and its name replaces no other unseen', async ({
  shop,
  openConsole,
}) => {
  const saved = async () => (await shop.api.categories.list()).items[0];
  const page = await openConsole('/menu');
  await button(page, 'Actions for Mains').click();
  await button(page, /^Edit category/).click();
  await expect(words(page, 'Station')).toBeHidden();
  await field(page, 'Category name').fill('Bowls');
  await flip(page, 'Not made in the kitchen');
  await button(page, 'Save').click();
  await expect(words(page, 'Enter a name.')).toBeVisible();
  await field(page, 'Station name').fill('Wok');

  await shop.api.categories.update({ params: shop.category, body: { name: 'Noodles' } });
  await expect(words(page, 'Theirs: Noodles')).toBeVisible();
  await button(page, 'Use theirs').click();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ name: 'Noodles', station: 'Wok', hours: null });

  await button(page, 'Categories').click();
  await button(page, 'Noodles 3 dishes · Wok').click();
  await page.getByRole('radio', { name: 'Needs no preparing' }).click();
  await button(page, 'Save').click();
  await expect.poll(saved).toMatchObject({ station: null });
});

test('the owner sets a default, and staff sell out the choices and with them the dish', async ({
  shop,
  openConsole,
  openOtherConsole,
}) => {
  const choices = ['Thin', 'Wide'].map((name) => ({ name, priceCents: 0 }));
  const { id } = await shop.api.optionGroups.create({
    body: { name: 'Noodle', minChoices: 1, maxChoices: 1, choices },
  });
  await shop.api.menuItems.update({ params: shop.dishes.noodles, body: { optionGroupIds: [id] } });
  const page = await openConsole('/option-groups');
  await button(page, /^Noodle/).click();
  await page.getByRole('checkbox', { name: 'Thin' }).click();
  await page.getByRole('checkbox', { name: 'Wide' }).click();
  await button(page, 'Save group').click();
  await expect
    .poll(async () => (await shop.api.optionGroups.list()).items[0].choices)
    .toMatchObject([{ isDefault: false }, { isDefault: true }]);

  const staff = await openOtherConsole('/menu', { token: (await shop.addStaff()).token });
  await button(staff, 'Option groups').click();
  await flip(staff, 'Thin on sale');
  await expect(button(staff, /^Noodle|Add option group/)).toHaveCount(0);
  await button(staff, 'Back').click();
  await button(staff, SOUP).click();
  await flip(staff.getByRole('dialog'), 'Wide on sale');
  await button(staff, 'Close').click();
  await expect(row(staff, SOUP)).toContainText('Sold out');
});

test('a category gets hours, and outside them the menu says when it is back', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/menu');
  await button(page, 'Actions for Mains').click();
  await button(page, /^Edit category/).click();
  await flip(page, 'Only at certain hours');
  await button(page, 'Save').click();
  await expect(words(page, 'Every day 11:00–15:00')).toBeVisible();
  await expect(words(page, /^Back \S/)).toBeHidden();

  await shop.api.categories.update({
    params: shop.category,
    body: { hours: everyDay('18:00', '22:00') },
  });
  await expect(words(page, 'Back 18:00')).toBeVisible();
  await button(page, 'Actions for Mains').click();
  await button(page, /^Edit category/).click();
  await flip(page, 'Only at certain hours');
  await button(page, 'Save').click();
  await expect(words(page, 'Back 18:00')).toBeHidden();
  expect(await shop.order()).toMatchObject({ state: 'new' });
});
