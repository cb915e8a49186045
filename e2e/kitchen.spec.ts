import type { Page } from '@playwright/test';
import { card, listenTo, tapSocket } from './support/board';
import { addSizedDish, addTables, dishButton, tile } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, line, PHONE, TABLET, test, type Shop } from './support/test';

const inKitchen = (page: Page, { number }: { number: string }) =>
  page.getByTestId(`kitchen-${number}`);
const dish = (page: Page, name: string) => page.getByRole('checkbox', { name: new RegExp(name) });

async function addBar(shop: Shop) {
  await shop.api.categories.update({ params: shop.category, body: { station: 'Wok' } });
  const drinks = await shop.api.categories.create({ body: { name: 'Drinks', station: 'Bar' } });
  return shop.addDish('Plum soda', 400, { categoryId: drinks.id });
}

/** Sets the job by hand, and starts the app again on it. */
async function giveJob(page: Page, job: string, station?: string) {
  const [ear, socket] = [await listenTo(page), await tapSocket(page)];
  await page.getByRole('radio', { name: job }).click();
  if (station) await page.getByRole('checkbox', { name: station }).click();
  await page.goto(page.url().replace(/job$/, ''));
  // A browser plays nothing before a tap.
  await words(page, 'Live').last().click();
  return { page, socket, chimes: ear.singleSounds };
}

test("a cook, a bartender and a waiter see one table's meal through", async ({
  shop,
  openOtherConsole,
}) => {
  test.slow();
  const [, two] = await addTables(shop);
  const soda = await addBar(shop);
  const device = (viewport) =>
    openOtherConsole('/job', { viewport, serviceWorkers: 'block', permissions: ['notifications'] });
  const cook = await giveJob(await device(TABLET), 'Kitchen', 'Wok');
  const bar = await giveJob(await device(PHONE), 'Kitchen', 'Bar');
  const waiter = await giveJob(await device(PHONE), 'Floor');
  const pass = waiter.page.getByTestId('ready');
  const order = { number: '1' };
  const [atWok, atBar] = [inKitchen(cook.page, order), inKitchen(bar.page, order)];
  const saved = async () => (await shop.api.orders.list()).items[0];

  await test.step('the round splits between the stations, and the mains are held', async () => {
    await tile(waiter.page, two.name).click();
    for (const name of ['Pork dumplings', 'Beef noodle soup', soda.name]) {
      await dishButton(waiter.page, name).click();
    }
    await button(waiter.page, /^Send/).click();
    await expect(atBar).toContainText(/Table 2.*Plum soda/);
    await expect(atBar).not.toContainText('dumplings');
    await expect(atWok).toContainText('Pork dumplings');
    await expect(atWok).not.toContainText(/soda|\$/);
    await expect.poll(cook.chimes).toBe(1);

    await waiter.page.getByRole('tab', { name: /^Dine-in/ }).click();
    await card(waiter.page, order).getByRole('link').click();
    await button(waiter.page, /Beef noodle soup/).click();
    await button(waiter.page, 'Hold').click();
    await expect(atWok).toContainText(/Held.*Beef noodle soup/);
    await expect(cook.page.getByTestId('to-cook')).not.toContainText('soup');
    await button(atWok, 'Seen').click();
  });

  await test.step('the drinks are up while the wok still cooks', async () => {
    await button(atBar, 'Done').click();
    await expect(atBar).toBeHidden();
    await expect(pass).toContainText(/Table 2: 1 dish ready.*Plum soda/);
    await expect.poll(waiter.chimes).toBe(1);
    await button(pass, 'Served').click();
    await expect(pass).toBeHidden();
    expect((await saved()).state).toBe('preparing');
  });

  await test.step('a change reaches the cook over a dead socket, and survives a reload', async () => {
    cook.socket.dead = true;
    const before = await cook.chimes();
    await button(waiter.page.getByTestId('order-detail'), /Pork dumplings/).click();
    await button(waiter.page, 'Increase quantity').click();
    await button(waiter.page, 'Save').click();
    await expect(atWok).toContainText(/Changed at.*2Pork dumplingsWas 1/, { timeout: 30_000 });
    await expect.poll(cook.chimes).toBe(before + 1);
    cook.socket.dead = false;
    await cook.page.reload();
    await button(atWok, 'Seen').click();
    await dish(cook.page, 'Pork dumplings').click();
    await expect(pass).toContainText('2× Pork dumplings');
    await button(pass, 'Served').click();
  });

  await test.step('the mains are fired, done too soon, recalled and done', async () => {
    await expect(button(atWok, 'On hold')).toBeDisabled();
    await button(waiter.page, 'Fire').click();
    await button(atWok, 'Done').click();
    await expect(pass).toContainText('Beef noodle soup');
    await button(cook.page, 'Recall Table 2').click();
    await expect(pass).toBeHidden();
    expect((await saved()).state).toBe('preparing');
    await button(atWok, 'Done').click();
    await expect(atWok).toBeHidden();
  });

  await test.step('the waiter is out of range while they are up, and then serves them', async () => {
    await waiter.page.context().setOffline(true);
    await expect(words(waiter.page, 'Offline – changes paused')).toBeVisible({ timeout: 30_000 });
    await waiter.page.context().setOffline(false);
    await button(pass, 'Served').click();
    await button(waiter.page, 'See the bill').click();
    await button(waiter.page, 'Check out · $34.50').click();
    await expect.poll(saved).toBeUndefined();
    expect([await bar.chimes(), (await shop.api.reports.history()).totalCents]).toEqual([1, 3450]);
  });
});

test('a tablet shows ten orders and counts the rest, and a 60-line order keeps its button', async ({
  page,
  shop,
  openConsole,
}) => {
  const { noodles, dumplings, tea } = shop.dishes;
  const enter = (lines) => shop.api.orders.create({ body: { channel: 'takeout', lines } });
  const firsts = [];
  for (let count = 0; count < 12; count++)
    firsts.push(await enter([line(noodles, 2), line(dumplings), line(tea)]));
  const banquet = await enter(
    Array.from({ length: 60 }, (_, seat) => line(tea, 1, { note: `Seat ${seat + 1}` })),
  );
  const fresh = await shop.order();
  await page.setViewportSize(TABLET);
  await openConsole('/kitchen');
  await expect(page.getByTestId('alarm')).toBeVisible();
  await expect(button(page, '4 more, 1 new')).toBeVisible();
  for (let number = 1; number <= 10; number++) {
    await expect(inKitchen(page, { number: String(number) })).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByTestId('to-cook')).toContainText(/72 Jasmine tea.*25 Beef noodle soup/);

  await button(page, /new order.*View/).click();
  await expect(button(inKitchen(page, banquet), 'Done')).toBeInViewport({ ratio: 1 });
  await expect(button(inKitchen(page, banquet), 'More lines below')).toBeVisible();
  await button(inKitchen(page, fresh), 'Accept').click();
  await expect(page.getByTestId('alarm')).toBeHidden();

  // Now it begins in the bottom row.
  for (const order of firsts.slice(0, 6)) await shop.advance(order, 'ready');
  await page.reload();
  await expect(button(inKitchen(page, banquet), 'Done')).toBeInViewport({ ratio: 1 });
});

test('a cook marks a dish and a choice sold out without leaving', async ({ shop, openConsole }) => {
  await addSizedDish(shop);
  const staff = await shop.addStaff();
  const page = await openConsole('/kitchen', staff.token);
  await button(page, 'Sold out').click();
  await page.getByRole('switch', { name: 'Pork dumplings' }).click();
  await field(page, 'Dish or choice').fill('LARGE');
  await page.getByRole('switch', { name: 'Large' }).click();
  await expect
    .poll(async () =>
      (await shop.api.optionGroups.list()).items[0].choices.map(({ onSale }) => onSale),
    )
    .toEqual([true, false]);
  await expect(shop.order({ lines: [line(shop.dishes.dumplings)] })).rejects.toMatchObject({
    code: 'item_unavailable',
  });

  await page.keyboard.press('Escape');
  await expect(page.getByRole('navigation')).toBeHidden();
  await button(page, 'Back').press('Enter');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(['Orders']);
  await expect(page.getByRole('navigation')).toBeVisible();
});
