import { button, field, row, words } from './support/forms';
import { expect, line, test } from './support/test';

const SOUP = 'Beef noodle soup';
const toggle = (page, name) => page.getByRole('switch', { name: `${name} on sale`, exact: true });
const saved = (shop, { id }) => shop.api.menuItems.get({ params: { id } });

/** From top to bottom, which in a recycling list is not the order of the elements. */
function dishesShown(page) {
  return page
    .getByRole('switch')
    .evaluateAll((switches) =>
      switches
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((each) => each.ariaLabel.replace(' on sale', '')),
    );
}

test('acceptance 2: a dish taken off sale cannot be ordered', async ({ shop, openConsole }) => {
  const page = await openConsole('/menu');
  await toggle(page, SOUP).click();
  await expect(toggle(page, SOUP)).not.toBeChecked();
  await expect.poll(() => saved(shop, shop.dishes.noodles)).toMatchObject({ onSale: false });
  await expect(shop.order({ channel: 'dine_in', table: '7' })).rejects.toMatchObject({
    code: 'item_unavailable',
  });
});

test('a switch moves before the server answers, and moves back with a reason', async ({
  context,
  openConsole,
}) => {
  const page = await openConsole('/menu');
  const request = new Promise((resolve) => page.route('**/menu-items/*', resolve));
  await toggle(page, SOUP).click();
  await expect(toggle(page, SOUP)).not.toBeChecked();

  const json = { code: 'rate_limited', message: 'Too many requests.' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await (await request).fulfill({ status: 429, json, headers });
  await expect(toggle(page, SOUP)).toBeChecked();
  await expect(words(page, `${SOUP} was not changed`)).toBeVisible();
  await expect(words(page, json.message)).toBeVisible();

  await context.setOffline(true);
  await expect(toggle(page, SOUP)).toBeDisabled();
});

test('staff switch, rest and count a dish, and can do nothing else', async ({
  shop,
  appUrl,
  openConsole,
}) => {
  const page = await openConsole('/menu', (await shop.addStaff()).token);
  await button(page, 'Pork dumplings').click();
  await expect(button(page, /Edit dish|Duplicate/)).toHaveCount(0);
  await button(page, /^Off until the next opening day/).click();
  await expect(row(page, 'Pork dumplings')).toContainText('Back tomorrow');

  await button(page, SOUP).click();
  await field(page, 'Portions left').fill('2.5');
  await button(page, 'Save count').click();
  await expect(words(page, /^Enter a whole number/)).toBeVisible();
  await field(page, 'Portions left').fill(' ３');
  await button(page, 'Save count').click();
  await expect(row(page, SOUP)).toContainText('3 left');

  await shop.order({ lines: [line(shop.dishes.noodles, 3)] });
  await expect(row(page, SOUP)).toContainText('Sold out');
  await button(page, 'In 1 open order: #1').click();
  await button(page.getByRole('dialog'), /^#1 Takeout 3 portions/).click();
  await expect(page).toHaveURL(/\/orders\/[\w-]+$/);
  await button(page, 'Back').click();
  await toggle(page, SOUP).click();
  await expect
    .poll(() => saved(shop, shop.dishes.noodles))
    .toMatchObject({ onSale: true, stock: null });

  await expect(button(page, /Add a dish|change the price|Actions for|Categories/)).toHaveCount(0);
  await page.goto(appUrl(`/dishes/${shop.dishes.tea.id}`));
  await expect(page).not.toHaveURL(/dishes/);
});

test.describe('in euros', () => {
  test.use({ shopOptions: { currency: 'EUR' } });

  test('edits in the list reach a second console and a customer', async ({
    shop,
    openConsole,
    openOtherConsole,
  }) => {
    const page = await openConsole('/menu');
    const other = await openOtherConsole('/menu');
    const phone = await (await shop.customer()).listen(shop.id);

    await button(row(page, SOUP), /change the price/).click();
    const price = field(page, `New price of ${SOUP}`);
    await price.fill('1,250');
    await price.press('Enter');
    await expect(words(page, /can be read two ways/)).toBeVisible();
    await price.fill('€ 13,5');
    await price.press('Enter');
    await expect(price).toBeHidden();
    await expect(row(other, SOUP)).toContainText('€13.50');
    expect(await phone.waitFor('menuItem')).toMatchObject({ name: SOUP, priceCents: 1350 });
    phone.close();

    await button(page, 'Actions for Mains').click();
    await button(page, 'Reorder dishes').click();
    await button(page, 'Move Jasmine tea up').click();
    await button(page, 'Move Jasmine tea up').click();
    await expect.poll(() => dishesShown(other)).toEqual(['Jasmine tea', SOUP, 'Pork dumplings']);
    await button(page, 'Back').click();

    await button(page, 'Actions for Mains').click();
    await button(page, /^Take all off sale/).click();
    await expect(other.getByRole('switch', { checked: false })).toHaveCount(3);
    await button(page, 'Actions for Mains').click();
    await button(page, /^Put all back on sale/).click();
    await expect(other.getByRole('switch', { checked: true })).toHaveCount(3);

    await button(page, 'Jasmine tea').click();
    await button(page, 'Duplicate').click();
    await field(page, 'Name').fill('Thé glacé 冰茶');
    await button(page, 'Save').click();
    await field(other, 'Search dishes').fill(' GLACE');
    await expect.poll(() => dishesShown(other)).toEqual(['Thé glacé 冰茶']);
    await expect(toggle(other, 'Thé glacé 冰茶')).not.toBeChecked();
  });
});

test('categories are added, renamed and reordered, and deleted only when empty', async ({
  shop,
  openConsole,
}) => {
  const names = async () => (await shop.api.categories.list()).items.map(({ name }) => name);
  const page = await openConsole('/categories');
  await button(page, 'Add category').click();
  await field(page, 'Category name').fill(' mains');
  await button(page, 'Save').click();
  await expect(words(page, /^There is already one named /)).toBeVisible();
  await field(page, 'Category name').fill('Drinks');
  await button(page, 'Save').click();
  await button(page, 'Move Drinks up').click();

  await button(page, 'Mains 3 dishes').click();
  await expect(button(page, 'Delete category')).toBeDisabled();
  await field(page, 'Category name').fill('ข้าว');
  await button(page, 'Save').click();
  await expect.poll(names).toEqual(['Drinks', 'ข้าว']);

  await button(page, 'Drinks 0 dishes').click();
  await button(page, 'Delete category').click();
  await button(page, 'Delete').click();
  await expect.poll(names).toEqual(['ข้าว']);
});

test('an option group is made inside a dish, priced, and sold out', async ({
  shop,
  openConsole,
}) => {
  const { noodles } = shop.dishes;
  const page = await openConsole(`/dishes/${noodles.id}`);
  await button(page, 'New option group').click();
  await field(page, 'Group name').fill('Size');
  await field(page, 'Choice 1').fill('Regular');
  await field(page, 'Choice 2').fill('Large');
  await field(page, 'Price of choice 2').fill('2,5');
  await button(page, 'Increase the least').click();
  await button(page, 'Save group').click();
  await expect(page.getByRole('checkbox', { name: 'Size Choose 1' })).toBeChecked();
  await button(page, 'Save').click();

  await button(page, 'Option groups').click();
  const [group] = (await shop.api.optionGroups.list()).items;
  const large = () =>
    shop.order({ lines: [line(noodles, 1, { optionIds: [group.choices[1].id] })] });
  await expect(shop.order()).rejects.toMatchObject({ code: 'invalid_options' });
  expect(await large()).toMatchObject({ totalCents: 1500 });

  await toggle(page, 'Large').click();
  await button(page, /^Size Choose 1 · Offered with 1 dish/).click();
  await button(page, 'Remove choice 1').click();
  await field(page, 'Choice 1').fill('Huge');
  await button(page, 'Save group').click();
  await expect(toggle(page, 'Huge')).not.toBeChecked();
  await expect(large()).rejects.toMatchObject({ code: 'item_unavailable' });
});

test('an option group follows another editor, until both change its choices', async ({
  shop,
  openConsole,
}) => {
  const choices = (...names) => names.map((name) => ({ name, priceCents: 0 }));
  const { id } = await shop.api.optionGroups.create({
    body: { name: 'Extras', minChoices: 0, maxChoices: 1, choices: choices('Egg') },
  });
  const offer = (...names) =>
    shop.api.optionGroups.update({ params: { id }, body: { choices: choices(...names) } });
  const page = await openConsole('/option-groups');
  await button(page, /^Extras/).click();
  await field(page, 'Group name').fill('Toppings');
  await offer('Egg', 'Chili');
  await expect(field(page, 'Choice 2')).toHaveValue('Chili');

  await field(page, 'Choice 2').fill('Mild chili');
  await offer('Egg');
  await button(page, 'Use theirs').click();
  await expect(field(page, 'Choice 2')).toBeHidden();

  await button(page, 'Add choice').click();
  await field(page, 'Choice 2').fill('Hot chili');
  await offer('Tofu');
  await expect(words(page, 'Theirs: Tofu')).toBeVisible();
  await button(page, 'Keep mine').click();
  await button(page, 'Save group').click();
  await expect
    .poll(async () => (await shop.api.optionGroups.list()).items)
    .toMatchObject([{ name: 'Toppings', choices: choices('Egg', 'Hot chili') }]);
});
