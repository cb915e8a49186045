import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { order, pay, seatedParty } from '../apps/server/test/support/till';
import { button, words } from './support/forms';
import { expect, test } from './support/test';

const section = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true }).filter({ visible: true });

test('the day is settled, checked against the till and exported, and follows a reopened bill', async ({
  shop,
  openConsole,
}) => {
  const { api } = shop;
  const dinner = await seatedParty(shop, 2, 4, 4);
  await api.bills.discount({ params: dinner.bill, body: { percent: 10, reason: 'Regular' } });
  await pay(shop, dinner.bill, { payments: [{ method: 'card', cents: 4500 }], stillSeated: true });
  const counter = await order(shop);
  await shop.advance(counter.order, 'ready');

  const page = await openConsole();
  await button(page, /\$45\.00.*Close the day/).click();
  const stillOpen = section(page, 'Still open');
  await expect(stillOpen).toContainText('Still open · 2');
  await expect(stillOpen).toContainText('$12.50 · since');
  await pay(shop, counter.bill, { payments: [{ method: 'cash', cents: 1250 }] });
  await expect(section(page, 'Against the till')).toContainText(/Cash12\.50Card45\.00/);
  await button(page, /^Free table/).dblclick();
  await expect(stillOpen).toContainText('Everything is settled');

  await button(page, /^Discounts · 1/).click();
  await expect(button(page, /10%.*Regular/)).toContainText(shop.owner.email);
  await button(page, 'Back').click();
  await button(page, 'Dishes sold').click();
  await expect(words(page, /5 sold for \$62\.50/)).toBeVisible();
  await button(page, 'Back').click();

  await page.getByRole('tab', { name: '30 days' }).click();
  await expect(section(page, 'Takings')).toContainText('$57.50');
  await api.bills.reopen({ params: dinner.bill, body: { reason: 'Wrong table' } });
  await expect(section(page, 'Takings')).toContainText('$12.50');
  await expect(button(page, /^Open the bill/)).toBeVisible();

  await button(page, 'Export CSV').click();
  const download = page.waitForEvent('download');
  await button(page, 'A row for each bill').click();
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffDate,[^\n]+\n[^\n]+,Takeout #2,takeout,paid,12\.50,[^\n]+\n$/,
  );
});

test("a year's spend report rises when its missing spend is recorded", async ({
  shop,
  openConsole,
}) => {
  await shop.servedParty(2);
  // A party that is still at its table misses nothing.
  const [table] = (await shop.api.tables.createRange({ body: { from: 1, to: 1 } })).items;
  await shop.servedParty(4, table.id);
  const page = await openConsole('/reports/queue-spend');
  await page.getByRole('tab', { name: 'Other' }).click();
  await page.getByRole('radio', { name: 'A year' }).click();
  await button(page, 'Show the report').click();
  await expect(section(page, 'Total')).toContainText('365 days before');
  await button(page, 'Record 1 missing').click();
  for (const key of '40') await button(page, key).click();
  await button(page, 'Save').click();
  await expect(section(page, 'Total')).toContainText('$40.00');
});
