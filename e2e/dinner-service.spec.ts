import { addSizedDish, addTables, dishButton, showTables, tile } from './support/floor';
import { button, words } from './support/forms';
import { expect, line, TABLET, test } from './support/test';

test('a dinner service on two consoles comes out right to the cent', async ({
  shop,
  openConsole,
  openOtherConsole,
}) => {
  const { noodles, dumplings, tea } = shop.dishes;
  const [one, two] = await addTables(shop);
  await addSizedDish(shop);
  await shop.api.menuItems.update({ params: dumplings, body: { stock: 2 } });
  const ticket = await shop.servedParty(4, one.id);
  const guest = await shop.customer('Mina');

  const waiter = await openConsole('/orders', (await shop.addStaff()).token);
  const pass = await openOtherConsole('/orders', { viewport: TABLET });
  const bill = waiter.getByTestId('running-bill').filter({ visible: true });
  const step = (number: number, name: string) =>
    pass.getByTestId(`order-${number}`).getByRole('button', { name, exact: true }).click();

  await test.step('the guests order a first round from their phone', async () => {
    await showTables(waiter);
    await expect(tile(waiter, '1')).toContainText('No order yet');
    const lines = [line(noodles, 2), line(tea)];
    await shop.order({ channel: 'dine_in', tableCode: one.code, lines }, guest);
    await expect(tile(waiter, '1')).toContainText('28.50');
    await expect(tile(waiter, '1')).toContainText('New order');
    await step(1, 'Accept');
    await expect(tile(waiter, '1')).toContainText('3 cooking');
  });

  await test.step('the waiter takes a second, with an option and a note', async () => {
    await tile(waiter, '1').click();
    await button(waiter, 'Add a round').click();
    await dishButton(waiter, 'Dan dan noodles').click();
    await button(waiter, 'Add').click();
    await expect(words(waiter, 'Dan dan noodles, Size: choose 1.')).toBeVisible();
    await waiter.getByRole('radio', { name: 'Large' }).click();
    await waiter.getByLabel('Note for this dish').fill('No peanuts 花生');
    await button(waiter, 'Add · $14.74').dblclick();
    await dishButton(waiter, 'Pork dumplings').click();
    await dishButton(waiter, 'Jasmine tea').click();
    await expect(button(waiter, 'Send · $27.24')).toBeEnabled();
  });

  await test.step('in mid-cart a dish sells out and a price rises', async () => {
    await shop.order({ channel: 'dine_in', tableCode: two.code, lines: [line(dumplings, 2)] });
    await shop.api.menuItems.update({ params: tea, body: { priceCents: 395 } });
    await expect(dishButton(waiter, 'Pork dumplings')).toBeHidden();
    await button(waiter, 'Check the order · $18.69').click();
    await expect(words(waiter, 'Pork dumplings is not available.')).toBeVisible();
    await expect(words(waiter, 'Price changed from $3.50 to $3.95 each.')).toBeVisible();
    await expect(button(waiter, 'Send · $18.69')).toBeDisabled();
    await button(waiter, 'Remove Pork dumplings').click();
    await button(waiter, 'Send · $18.69').click();

    // The first round's tea keeps its price.
    await expect(bill).toHaveText('$47.19');
    await expect(pass.getByTestId('order-3')).toContainText('Table 1 · round 2');
    await expect(pass.getByTestId('order-3')).toContainText('No peanuts 花生');
  });

  await test.step('the waiter drops off the network, and a round comes meanwhile', async () => {
    await waiter.context().setOffline(true);
    await expect(words(waiter, 'Offline – changes paused')).toBeVisible();
    await expect(button(waiter, 'Check out · $47.19')).toBeDisabled();
    await shop.order({ channel: 'dine_in', tableCode: one.code, lines: [line(tea, 3)] }, guest);
    await step(4, 'Accept');
    await waiter.context().setOffline(false);
    await expect(bill).toHaveText('$59.04');
  });

  await test.step('the party moves, and the kitchen sees the new table', async () => {
    await button(waiter, 'Move').click();
    await expect(waiter.getByRole('radio', { name: /^2/ })).toBeDisabled();
    await waiter.getByRole('radio', { name: '3' }).click();
    await expect(pass.getByTestId('order-4')).toContainText('Table 3 · round 3');
  });

  await test.step("the table checks out, and its bill becomes the party's spend", async () => {
    const [first, , second] = (await shop.api.orders.list()).items;
    await shop.advance(first, 'ready');
    await shop.advance(second, 'ready');
    await button(waiter, 'Check out · $59.04').click();
    await expect(words(waiter, 'Not ticked by the kitchen: Round 3.')).toBeVisible();
    await button(waiter, 'Mark it served').click();
    await expect(tile(waiter, '3')).toContainText('Free');
    await expect(words(waiter, '1 of 3 seated · $18.00 open')).toBeVisible();
    await expect(pass.getByTestId(/^order-\d+$/)).toHaveCount(1);

    expect((await shop.api.tickets.get({ params: ticket })).spendCents).toBe(5904);
    const day = (channel?: 'dine_in') =>
      shop.api.reports.history({ query: { date: ticket.date, channel } });
    expect((await day('dine_in')).totalCents).toBe(5904);
    expect((await day()).totalCents).toBe(5904);
  });
});
