import sharp from 'sharp';
import { picture, smallPhoto } from '../apps/server/test/support/photos';
import { button, field, givePhoto, isShowing, jpeg, row, words } from './support/forms';
import { expect, test } from './support/test';

const SOUP = 'Beef noodle soup';
const saved = (shop) => shop.api.menuItems.get({ params: { id: shop.dishes.noodles.id } });
const changeElsewhere = (shop, body) =>
  shop.api.menuItems.update({ params: { id: shop.dishes.noodles.id }, body });

test('acceptance 3: a photo that is taken shows in the list', async ({
  shop,
  world,
  openConsole,
}) => {
  const page = await openConsole('/menu');
  await button(page, SOUP).click();
  await button(page, 'Edit dish').click();
  await givePhoto(page, 'Take photo', await jpeg(2400, 1800, 6));
  await expect(page.getByRole('img', { name: 'The photo' })).toBeVisible();
  await button(page, 'Save').click();

  const thumbnail = row(page, SOUP).locator('img');
  await expect.poll(() => isShowing(thumbnail)).toBe(true);
  const { photoUrl } = await saved(shop);
  await expect(thumbnail).toHaveAttribute('src', new RegExp(`${photoUrl}`));
  const stored = await (await fetch(world.url + photoUrl)).arrayBuffer();
  expect(await sharp(stored).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  });
});

test('a failed upload saves the dish without its photo, and can be retried', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole(`/dishes/${shop.dishes.noodles.id}`);
  await givePhoto(page, 'Choose', Buffer.from('not a photo'));
  await expect(words(page, /could not be read as a photo/)).toBeVisible();

  await page.route('**/media', (route) => route.abort());
  await givePhoto(page, 'Choose', await jpeg(640, 480));
  await expect(page.getByRole('img', { name: 'The photo' })).toBeVisible();
  await field(page, 'Description').fill('Slow-braised');
  await button(page, 'Save').click();
  await expect(words(page, 'Saved without the photo')).toBeVisible();
  expect(await saved(shop)).toMatchObject({ description: 'Slow-braised', photoUrl: null });

  await page.unroute('**/media');
  await expect(field(page, 'Description')).toBeHidden();
  await button(page, `Retry the photo of ${SOUP}`).click();
  await expect.poll(() => isShowing(row(page, SOUP).locator('img'))).toBe(true);
  await expect(button(page, /^Retry/)).toBeHidden();
});

test('a first dish brings its own category, and is deleted after a confirm', async ({
  shop,
  openConsole,
}) => {
  for (const { id } of Object.values(shop.dishes))
    await shop.api.menuItems.remove({ params: { id } });
  await shop.api.categories.remove({ params: { id: shop.category.id } });
  const name = '牛肉麵🍜 <b>=1+1';
  const page = await openConsole('/menu');
  await expect(words(page, 'Add your first dish')).toBeVisible();
  await button(page, 'Add dish').click();
  await button(page, 'Save').click();
  for (const error of ['Enter a name.', 'Enter a price.', /^Name the category/]) {
    await expect(words(page, error)).toBeVisible();
  }

  await field(page, 'Name').fill(name);
  await field(page, 'Price').fill('12,50');
  await field(page, 'Category').fill('Noodles');
  await page.getByRole('checkbox', { name: 'Delivery' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').dblclick();
  await expect(row(page, name)).toContainText('$12.50');
  expect(await (await shop.customer()).menu(shop.id)).toMatchObject({
    categories: [{ name: 'Noodles' }],
    items: [{ name, priceCents: 1250, channels: ['dine_in', 'takeout'] }],
  });

  await button(page, name).click();
  await button(page, 'Edit dish').click();
  await button(page, 'Delete dish').click();
  await button(page, 'Delete').click();
  await expect(words(page, 'Add your first dish')).toBeVisible();
});

test('two editors merge their fields, and settle the one that both changed', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole(`/dishes/${shop.dishes.noodles.id}`);
  await field(page, 'Price').fill('14');
  await field(page, 'Description').fill('Mine');
  await changeElsewhere(shop, { name: 'Beef broth', priceCents: 1300 });

  await expect(words(page, 'The price was changed on another device')).toBeVisible();
  await expect(words(page, 'Theirs: 13.00')).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Beef broth');
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Keep mine').click();

  // This one lands between the tap and its request, so only the server can notice it.
  await page.route(
    '**/menu-items/*',
    async (route) => {
      await changeElsewhere(shop, { description: 'Theirs' });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Save').click();
  await expect(words(page, 'The description was changed on another device')).toBeVisible();
  await expect(field(page, 'Description')).toHaveValue('Mine');
  expect(await saved(shop)).toMatchObject({ priceCents: 1300, description: 'Theirs' });

  await button(page, 'Use theirs').click();
  await expect(field(page, 'Description')).toHaveValue('Theirs');
  await button(page, 'Save').click();
  await expect(row(page, 'Beef broth')).toContainText('$14.00');
  expect(await saved(shop)).toMatchObject({ description: 'Theirs' });
});

test('a dish that is deleted under an editor can be saved again, still off sale', async ({
  shop,
  openConsole,
}) => {
  const { id } = shop.dishes.noodles;
  await changeElsewhere(shop, { onSale: false });
  const page = await openConsole(`/dishes/${id}`);
  await field(page, 'Price').fill('14');
  await shop.api.menuItems.remove({ params: { id } });
  await expect(words(page, 'This was deleted on another device')).toBeVisible();
  await button(page, 'Save').click();
  await expect(row(page, SOUP)).toContainText('$14.00');
  await expect(row(page, SOUP).getByRole('switch')).not.toBeChecked();
});

test('a retried photo replaces no other unseen, and a clear PNG lands on white', async ({
  shop,
  world,
  openConsole,
}) => {
  const page = await openConsole(`/dishes/${shop.dishes.noodles.id}`);
  await page.route('**/media', (route) => route.abort());
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose').click();
  const buffer = await picture(40, 30, 'transparent').png().toBuffer();
  await (await chooser).setFiles({ name: 'dish.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: 'The photo' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(field(page, 'Description')).toBeHidden();
  await expect(button(page, `Retry the photo of ${SOUP}`)).toBeVisible();
  await page.unroute('**/media');

  const theirs = await shop.api.media.upload({ body: smallPhoto });
  await changeElsewhere(shop, { photoUrl: theirs.url });
  await expect(words(page, 'The photo was changed on another device')).toBeVisible();
  await button(page, 'Keep mine').click();
  await expect.poll(async () => (await saved(shop)).photoUrl).not.toBe(theirs.url);
  const stored = await (await fetch(world.url + (await saved(shop)).photoUrl)).arrayBuffer();
  expect((await sharp(stored).raw().toBuffer())[0]).toBe(255);
});

test('"Save and add another" keeps the category, and starts a blank dish', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/dishes/new');
  await page.getByRole('radio', { name: 'New category' }).click();
  await field(page, 'Category name').fill('Drinks');
  await field(page, 'Name').fill('Cola');
  await field(page, 'Price').fill('3');
  await button(page, 'Save and add another').dblclick();
  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Name')).toBeFocused();
  await expect(page.getByRole('radio', { name: 'Drinks' })).toBeChecked();
  await field(page, 'Name').fill('Cider');
  await field(page, 'Price').fill('1,200');
  await button(page, 'Save').click();
  await expect(words(page, 'Drinks · 2')).toBeVisible();
  expect((await shop.api.menuItems.list()).items).toHaveLength(5);
});
