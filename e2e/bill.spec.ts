import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { addTables, showTables, tile } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, line, PHONE, TABLET, test, type Shop } from './support/test';

test.use({ viewport: PHONE });

const total = (page: Page) => page.getByTestId('running-bill').filter({ visible: true });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const tick = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true }).filter({ visible: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const back = (page: Page) => button(page, 'Back').last().click();

function round(shop: Shop, { id: tableId }: { id: string }, ...lines) {
  return shop.api.orders.create({ body: { channel: 'dine_in', tableId, lines } });
}

async function servedRound(shop: Shop, table: { id: string }, ...lines) {
  const { id } = await round(shop, table, ...lines);
  const body = { lineNos: lines.map((_, index) => index + 1), state: 'served' as const };
  return shop.api.orders.markLines({ params: { id }, body });
}

async function giveReason(page: Page, reason: string, action: string) {
  await radio(page, reason).click();
  await button(page, action).click();
}

test('a bill is corrected, shown, split, paid in parts and reopened', async ({
  shop,
  openConsole,
  openOtherConsole,
}) => {
  const { noodles, dumplings, tea } = shop.dishes;
  const [one] = await addTables(shop);
  const owner = await openOtherConsole('/settings/charges');
  await field(owner, 'Tax, in percent').fill('8,8755');
  await field(owner, 'Service charge, in percent').fill('１２.5 %');
  await button(owner, 'Save').click();
  await expect(words(owner, 'Use at most three decimals.')).toBeVisible();
  await field(owner, 'Tax, in percent').fill('8,875');
  await button(owner, 'Save').click();
  await expect(words(owner, 'Charges saved')).toBeVisible();

  const ticket = await shop.servedParty(2, one.id);
  const { sittingId } = await servedRound(
    shop,
    one,
    line(noodles, 2),
    line(dumplings),
    line(tea, 4),
  );
  await servedRound(shop, one, { name: '<b>Corkage</b>', priceCents: 1000, qty: 1 });
  const page = await openConsole('/orders', (await shop.addStaff()).token);
  await showTables(page);
  await tile(page, '1').click();
  await expect(words(page, /^No\. 1 in the queue · 2 guests · since /)).toBeVisible();

  await test.step('one tea comes off, a dish is on the house, and a regular gets 10%', async () => {
    await button(page, /^4× Jasmine tea/).click();
    await button(page, 'Decrease quantity').click();
    await button(page, /Entered by mistake/).click();
    await button(page, /^1× Pork dumplings/).click();
    await button(page, 'On the house').click();
    await giveReason(page, 'Came cold', 'Put it on the house');
    await button(page, 'Discount').click();
    await expect(words(page, '$4.55 comes off, and the total becomes $50.16.')).toBeVisible();
    await giveReason(page, 'Regular', 'Give the discount');
    await expect(page.getByRole('group', { name: 'The bill' })).toContainText(
      'Subtotal45.50Regular, 10%-4.55Service, 12.5%5.12Tax, 8.875%4.09Total$50.16',
    );
  });

  await test.step("the guest's copy keeps text as text, and none of the reasons", async () => {
    await button(page, 'Show').click();
    await button(page, 'Print').click();
    const paper = page.frameLocator('#print-frame').locator('body');
    await expect(paper).toContainText(/1× <b>Corkage<\/b>\s*10\.00/);
    await expect(paper).not.toContainText(/Came cold|Regular/);
    const download = page.waitForEvent('download');
    await button(page, 'Share').click();
    expect(await readFile(await (await download).path(), 'utf8')).toContain('Total  $50.16');
    await back(page);
  });

  await test.step('one soup is split off and paid by card, with a tip', async () => {
    await button(page, 'Split').click();
    await button(page, 'Increase Beef noodle soup').click();
    await button(page, 'Split off $13.78').click();
    await expect(total(page)).toHaveText('$13.78');
    await tick(page, 'Card').click();
    await tick(page, 'Tip').click();
    await field(page, 'The tip alone').fill('2,5');
    await button(page, 'Done').click();
    await button(page, 'Check out · $13.78').dblclick();
    await expect(total(page)).toHaveText('$36.38');
  });

  await test.step('the rest is shared by three', async () => {
    await button(page, 'Split').click();
    await button(page, /^Evenly/).click();
    await button(page, 'Increase payments').click();
    await page.getByRole('group', { name: 'How payment 3 is made' }).getByText('Cash').click();
    await button(page, 'Done').click();
    await button(page, 'Check out · $36.38').click();
    await expect(tile(page, '1')).toContainText('Free');
    expect((await shop.api.sittings.get({ params: { id: sittingId! } })).bills).toMatchObject([
      {
        payments: [
          { method: 'card', cents: 1213 },
          { method: 'card', cents: 1213 },
          { method: 'cash', cents: 1212 },
        ],
      },
      { payments: [{ method: 'card', cents: 1378 }], tipCents: 250 },
    ]);
    expect((await shop.api.tickets.get({ params: ticket })).spendCents).toBe(5016);
  });

  await test.step('the owner finds it in History, and reopens it', async () => {
    await owner.goto(owner.url().replace(/\/settings.*/, '/history'));
    await expect(owner.getByRole('group', { name: 'Daily total' })).toContainText('$50.16');
    await button(owner, /^#2 Table 1/).click();
    await expect(owner.getByRole('list', { name: 'History' })).toContainText(
      /Removed 1× Jasmine tea.*Entered by mistake.*on the house.*Came cold.*Discount of 10%/,
    );
    await button(owner, 'Reopen').click();
    await giveReason(owner, 'Wrong amount', 'Reopen it');
    await expect(tile(page, '1')).toContainText('36.38');
    expect((await shop.api.tickets.get({ params: ticket })).spendCents).toBeNull();
    await back(owner);
    await expect(owner.getByRole('group', { name: 'Daily total' })).toContainText('$13.78');
  });
});

test('parties are seated, moved, joined and set aside, beside their bills on a tablet', async ({
  shop,
  openConsole,
  openOtherConsole,
}) => {
  const { noodles, tea } = shop.dishes;
  const tables = (await shop.api.tables.createRange({ body: { from: 1, to: 18 } })).items;
  await servedRound(shop, tables[0], line(noodles, 2));
  await round(shop, tables[0], line(tea));
  const phone = await openConsole('/orders');
  const tablet = await openOtherConsole('/orders', { viewport: TABLET });
  await showTables(phone);
  await showTables(tablet);
  await expect(tile(phone, '15')).toBeInViewport({ ratio: 1 });

  await test.step('a round moves alone, and then the party, which is taken back', async () => {
    await tile(tablet, '1').click();
    await button(tablet, 'Move').click();
    await tab(tablet, 'One round').click();
    await radio(tablet, '2').click();
    await expect(tile(phone, '2')).toContainText(/3\.50.*1 cooking/);
    await expect(total(tablet)).toHaveText('$25.00');
    await button(tablet, 'Move').click();
    await expect(radio(tablet, /^2 /)).toBeDisabled();
    await radio(tablet, '5').click();
    await expect(tile(phone, '5')).toContainText('25.00');
    await button(tablet, 'Undo').click();
    await expect(tile(phone, '1')).toContainText('25.00');
  });

  await test.step('two tables join, and part again from the record', async () => {
    await button(tablet, 'Move').click();
    await tab(tablet, 'Join tables').click();
    await tick(tablet, /^2 /).click();
    await button(tablet, 'Join').click();
    await expect(tile(phone, '1+2')).toContainText('28.50');
    await expect(tile(phone, '2')).toContainText('With 1+2');
    await button(tablet, 'Undo: Joined by Table 2').click();
    await expect(tile(phone, '2')).toContainText('3.50');
  });

  await test.step('new guests at a table that owes do not inherit its bill', async () => {
    await button(phone, 'Seat guests').click();
    await radio(phone, '6').click();
    await tick(phone, /^1 /).click();
    await tick(phone, '4').click();
    await button(phone, 'Seat at 1+4').click();
    await button(phone, /^New party/).click();
    await expect(tile(tablet, '1+4')).toContainText('No order yet');
    await button(phone, /^Set aside, unpaid.*\$25\.00/).click();
    await button(phone, 'More').click();
    await button(phone, /^Write off/).click();
    await giveReason(phone, 'Left without paying', 'Write it off');
    await expect(words(phone, '3 of 18 seated · $3.50 open')).toBeVisible();
  });

  await test.step('one party leaves with no order, and another stays after paying', async () => {
    await tile(tablet, '4').click();
    await button(tablet, 'Free table').click();
    await tile(tablet, '2').click();
    await tablet.getByRole('switch', { name: 'Still seated after paying' }).click();
    await button(tablet, 'Check out · $3.50').click();
    await button(tablet, 'Mark it served').click();
    await expect(tile(phone, '2')).toContainText('Paid');
    await expect(words(phone, '1 of 18 seated · $0.00 open')).toBeVisible();
    expect((await shop.api.reports.history()).totalCents).toBe(350);
  });
});

test('checkout asks about held dishes, refuses an unseen round, and survives a lost answer', async ({
  page,
  shop,
  openConsole,
}) => {
  const { noodles, dumplings, tea } = shop.dishes;
  const [one] = await addTables(shop);
  const { sittingId } = await servedRound(shop, one, line(tea));
  await round(shop, one, { ...line(noodles), held: true });
  const bills = async () => (await shop.api.sittings.get({ params: { id: sittingId! } })).bills;
  await showTables(await openConsole('/orders'));
  await tile(page, '1').click();

  await button(page, 'Check out · $16.00').click();
  await expect(words(page, 'Still held: 1× Beef noodle soup.')).toBeVisible();
  await button(page, 'Remove them').click();

  // A round comes in between the tap and its arrival at the server.
  const checkout = '**/bills/*/checkout';
  let late: Promise<unknown> | undefined;
  await page.route(checkout, async (route) => {
    await (late ??= servedRound(shop, one, line(dumplings)));
    await route.continue();
  });
  await button(page, 'Check out · $3.50').click();
  await expect(words(page, 'The bill has changed. Check it again.')).toBeVisible();
  expect(await bills()).toMatchObject([{ state: 'open', totalCents: 1250 }]);

  await button(page, 'Check out · $12.50').click();
  await expect(tile(page, '1')).toContainText('Free');
  await button(page, 'Undo').click();
  await expect(tile(page, '1')).toContainText('12.50');

  await tile(page, '1').click();
  await page.route(checkout, (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Check out · $12.50').click();
  await expect(page.getByRole('group', { name: 'The bill' })).toContainText('TotalPaid$12.50');
  await button(page, 'Still seated').click();
  await expect(button(page, 'Free table')).toBeVisible();
  expect(await bills()).toMatchObject([{ state: 'paid', totalCents: 1250 }]);
});

test('each correction of a bill can be taken back, and held dishes fired at checkout', async ({
  shop,
  openConsole,
}) => {
  const [one] = await addTables(shop);
  const order = await round(shop, one, { ...line(shop.dishes.noodles, 2), held: true });
  const params = { id: order.sittingId! };
  const page = await openConsole(`/sittings/${params.id}`);
  async function change(...taps: (string | RegExp)[]) {
    for (const name of taps) await button(page, name).click();
  }

  await change('Discount');
  await radio(page, '$').click();
  await field(page, 'Amount off').fill('5');
  await giveReason(page, 'Voucher', 'Give the discount');
  await change('Split', 'Increase Beef noodle soup', 'Split off $10.00');
  await change('More', 'Put bill 2 back on bill 1');
  await expect(total(page)).toHaveText('$20.00');
  await change('Discount', 'Take the discount off', /^2× Beef/, 'On the house');
  await giveReason(page, 'Birthday', 'Put it on the house');
  await expect(total(page)).toHaveText('$12.50');
  await change(/On the house · Birthday/, 'Charge for it again');
  await change('More', /^Guests/, 'Increase guests', 'Save');
  await change('More', /^Something not on the menu/);
  await expect(page.getByRole('dialog', { name: 'Not on the menu' })).toBeVisible();
  await change('Close');
  await back(page);

  await change('Check out · $25.00', 'Fire and check out');
  await expect(words(page, 'Table 1 paid')).toBeVisible();
  expect(await shop.api.sittings.get({ params })).toMatchObject({ guests: 3, endedAt: null });
  expect((await shop.api.orders.list()).items).toMatchObject([
    { paid: true, lines: [{ state: 'waiting', qty: 2 }] },
  ]);
});
