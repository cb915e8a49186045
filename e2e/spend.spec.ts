import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addTables } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, line, test } from './support/test';

async function tapKeys(page: Page, keys: string) {
  for (const key of keys) await button(page, key === '.' ? 'Decimal point' : key).click();
}

test('a party goes from the scan to the report and the CSV', async ({ shop, openConsole }) => {
  const [table] = await addTables(shop);
  const customer = await shop.customer('=牛肉麵');
  const { id } = await shop.takeNumber(4, customer);
  await shop.api.tickets.callNext();
  const body = { expectedState: 'called', next: 'served', tableId: table.id } as const;
  await shop.api.tickets.transition({ params: { id }, body });
  const lines = [line(shop.dishes.noodles, 2)];
  const order = await shop.order({ channel: 'dine_in', tableCode: table.code, lines }, customer);
  await shop.advance(order, 'ready');
  await shop.api.orders.checkout({ params: order, body: { expectedState: 'ready' } });

  // Its bill filled the spend in, so the keypad only corrects it.
  const page = await openConsole(`/tickets/${id}`);
  await expect(words(page, /^\d\d:\d\d · from the bill$/)).toBeVisible();
  await button(page, 'Correct spend').click();
  await expect(words(page, /^Their bills come to \$25\.00/)).toBeVisible();
  await tapKeys(page, '40');
  await button(page, 'Save').click();
  await expect(words(page, 'Corrected $25.00 to $40.00')).toBeVisible();

  await shop.servedParty(1);
  await shop.servedParty(1);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: /^Queue/ }).click();
  await button(page, /^2 served parties have no spend/).click();
  await button(page, 'Next party, without saving').click();
  await expect(words(page, 'Not recorded')).toBeVisible();
  await page.keyboard.type('30,00');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'Queue spend').click();
  await expect(page.getByRole('group', { name: 'Total' })).toContainText('$70.00');
  await expect(words(page, '$14.00').first()).toBeVisible();
  await expect(page.getByRole('img', { name: 'Parties of 4: $40.00, 1 party' })).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/^\ufeffDate,/);
  expect(csv).toMatch(/,1,'=牛肉麵,4,served,.*,40\.00,10\.00,USD/);
});

test('a slip, a failed save and a conflict lose nothing', async ({ shop, openConsole }) => {
  const record = ({ id }, spendCents) =>
    shop.api.tickets.setSpend({ params: { id }, body: { spendCents, expectedSpendCents: null } });
  for (const cents of [3000, 4000, 5000]) await record(await shop.servedParty(), cents);
  const ticket = await shop.servedParty();
  const page = await openConsole(`/tickets/${ticket.id}`);
  const amount = field(page, 'Amount in USD');

  await button(page, 'Record spend').click();
  await amount.fill('1.234');
  await expect(words(page, /can be read two ways/)).toBeVisible();
  await expect(button(page, 'Save')).toBeDisabled();
  await amount.fill('$ 455');
  await page.route('**/spend', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await button(page, 'Save it').click();
  await expect(words(page, /^Not saved/)).toBeVisible();
  await expect(amount).toHaveValue('$ 455');

  await record(ticket, 4200);
  await button(page, 'Try again').click();
  await expect(words(page, 'Already updated: $42.00')).toBeVisible();
  await button(page, 'Save mine').click();
  await expect(words(page, 'Corrected $42.00 to $455.00')).toBeVisible();

  await button(page, 'Clear spend').click();
  await button(page, 'Clear').click();
  await expect(words(page, 'Cleared $455.00')).toBeVisible();
  await button(page, 'Record spend').click();
  await tapKeys(page, '0');
  await button(page, 'Save').click();
  await expect(words(page, 'Recorded $0.00')).toBeVisible();
});

test("a report's dates can be typed, and one that is too late is refused", async ({
  openConsole,
}) => {
  const page = await openConsole('/reports/queue-spend');
  await page.getByRole('tab', { name: 'Other' }).click();
  const from = field(page, 'From');
  await from.fill('2020-12-31');
  await from.blur();
  await from.pressSequentially('01012021', { delay: 20 });
  await expect(from).toHaveValue('2021-01-01');
  await from.blur();
  await from.pressSequentially('05052999');
  await from.blur();
  await expect(words(page, /^The latest date is/)).toBeVisible();
  await expect(from).toHaveValue('2021-01-01');
});
