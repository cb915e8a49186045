import { button, words } from './support/forms';
import { expect, line, test } from './support/test';

const total = (page) => page.getByRole('group', { name: 'Daily total' });

async function checkOut(shop, order, writeOffReason?) {
  await shop.advance(order, 'ready');
  const body = { expectedState: 'ready', writeOffReason };
  await shop.api.orders.checkout({ params: { id: order.id }, body });
}

test('a day is listed by channel, and its total counts no money twice', async ({
  shop,
  openConsole,
}) => {
  const { api, dishes } = shop;
  const page = await openConsole('/history');
  await expect(words(page, 'Nothing on this day')).toBeVisible();

  await checkOut(shop, await shop.order());
  await checkOut(shop, await shop.order(), 'Never collected');
  await api.orders.transition({
    params: { id: (await shop.order()).id },
    body: { expectedState: 'new', next: 'cancelled', reason: 'Out of broth' },
  });
  const table = await api.tables.create({ body: { name: '5' } });
  const party = await shop.servedParty(4, table.id);
  const lines = [line(dishes.noodles, 4)];
  await checkOut(shop, await shop.order({ channel: 'dine_in', tableCode: table.code, lines }));
  await api.tickets.setSpend({
    params: { id: party.id },
    body: { spendCents: 5500, expectedSpendCents: 5000 },
  });

  await expect(total(page)).toContainText('$67.50Bills$62.50Adjustment$5.00');
  await expect(button(page, /^#2 /)).toContainText(/Never collected.*Written off/);
  await expect(button(page, /^#3 /)).toContainText(/Out of broth.*Cancelled/);

  await page.getByRole('tab', { name: 'Dine-in' }).click();
  await expect(total(page)).toHaveText(/^Dine-in total.*\$50\.00$/);
  await expect(button(page, /^#\d/)).toHaveCount(1);
  await button(page, /^#4 Table 5/).click();
  await expect(page.getByRole('group', { name: 'The bill' })).toContainText('Paid$50.00');
  await expect(words(page, "No. 1's spend: $55.00")).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: 'Queue' }).click();
  await button(page, /^No\. 1 .*\$55\.00/).click();
  await expect(page).toHaveURL(new RegExp(`/tickets/${party.id}$`));
  await button(page, 'Back').click();

  await expect(button(page, 'Next day')).toBeDisabled();
  await button(page, 'Previous day').click();
  await expect(total(page)).toContainText('$0.00');
});

test('a long day has its whole total at once, and reads on as it scrolls', async ({
  shop,
  openConsole,
}) => {
  await checkOut(shop, await shop.order());
  do {
    const cancelOne = async () => {
      const { id } = await shop.api.orders.create({
        body: { channel: 'takeout', lines: [line(shop.dishes.tea)] },
      });
      const body = { expectedState: 'accepted', next: 'cancelled', reason: 'Mistake' };
      await shop.api.orders.transition({ params: { id }, body });
    };
    await Promise.all(Array.from({ length: 30 }, cancelOne));
  } while ((await shop.api.reports.history()).nextCursor === null);

  const page = await openConsole('/history');
  await expect(total(page)).toContainText('$12.50');
  await total(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(button(page, /^#1 /)).toBeInViewport({ timeout: 500 });
  }).toPass();
});
