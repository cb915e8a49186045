import { isoOf, MINUTE } from '@roq/domain';
import { addRoom, lineUp, takenTables } from '../apps/server/test/support/room';
import { tile } from './support/floor';
import { button, field, words } from './support/forms';
import { expect, TABLET, test } from './support/test';

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('a freed table names its party, who is called and seated in two taps, and that is undone', async ({
    shop,
    openConsole,
  }) => {
    const tables = await addRoom(shop, 2, 4, 6, 4);
    for (const { id, seats } of tables.slice(0, 3))
      await shop.api.sittings.create({ body: { tableIds: [id], guests: seats } });
    const at = isoOf(Date.now() + 30 * MINUTE);
    await shop.api.reservations.create({
      body: { name: 'Ito', partySize: 4, at, tableId: tables[3].id },
    });
    const [, , four] = await lineUp(shop, 6, 2, 4);
    const page = await openConsole('/queue', (await shop.addStaff()).token);
    await expect(page.getByRole('group', { name: 'Wait now' })).toHaveText(
      /^Wait now1–2\d+ min3–4\d+ min5–6\d+ min$/,
    );
    await expect(tile(page, '4')).toContainText('Booked · 4');

    await tile(page, '2').click();
    await button(page, 'Free table').click();
    await expect(tile(page, '2')).toContainText('Call No. 3');
    await button(page, 'Call for 2, No. 3').click();
    await expect(tile(page, '2')).toContainText('No. 3');
    await button(page, 'Seat at 2, No. 3').click();
    await expect(tile(page, '2')).toContainText('4/4');
    expect(await four.guest.pushTitles()).toEqual(["It's your turn"]);

    await button(page, 'Undo').click();
    await expect(button(page, 'Seat at 2, No. 3')).toBeVisible();
    await page.getByTestId('ticket-row').filter({ hasText: 'For Table 2' }).click();
    await button(page, 'Undo “Called for Table 2”').click();
    await expect(tile(page, '2')).toContainText('Call No. 3');

    await button(page, 'Seat Ito').click();
    await page.getByRole('radio', { name: '4 theirs' }).click();
    await expect(tile(page, '4')).toContainText('4/4');
    await expect(button(page, 'Seat Ito')).toBeHidden();
  });
});

test('on a phone, a large party is quoted, takes two tables, and another leaves', async ({
  shop,
  openConsole,
}) => {
  const [, , taken] = await addRoom(shop, 4, 4, 2);
  await shop.api.sittings.create({ body: { tableIds: [taken.id], guests: 2 } });
  const page = await openConsole('/queue');
  const row = (text: string) => page.getByTestId('ticket-row').filter({ hasText: text });

  await button(page, 'Add a walk-in').last().click();
  await page.getByRole('radio', { name: '7' }).click();
  await expect(page.getByTestId('estimate')).toHaveText('Now');
  await field(page, 'Phone (optional)').fill('090 1234 5678');
  await field(page, 'Quote, in minutes').fill(' １５');
  await field(page, 'Note (optional)').fill('<b>ベビーカー');
  await button(page, 'Add a party of 7').click();
  await expect(row('Party of 7')).toContainText('told 15 min · <b>ベビーカー');

  await row('Party of 7').click();
  await expect(button(page, /^090 1234 5678/)).toBeVisible();
  await button(page, 'Call for a table').click();
  await page.getByRole('radio', { name: '1 4 seats' }).click();
  await expect(button(page, 'Call for 1 anyway')).toBeVisible();
  await page.getByRole('checkbox', { name: '2 4 seats' }).click();
  await button(page, 'Call for 1+2').click();
  await page.getByRole('tab', { name: 'Room · 0 free' }).click();
  await tile(page, '2').click();
  await expect(tile(page, '1')).toContainText('7/8');
  expect(await takenTables(shop)).toEqual(['1', '2', '3']);

  const [leaver, rival] = await lineUp(shop, 3, 2);
  await page.getByRole('tab', { name: /^Line/ }).click();
  await row('Party of 3').click();
  await button(page, /^Left the line/).click();
  await expect(words(page, 'No. 2 left the line')).toBeVisible();
  expect((await shop.api.tickets.get({ params: leaver })).skipReason).toBe('left');

  await button(page, 'Call next · 3').click();
  await button(page, 'Served, No. 3').click();
  await page.getByRole('radio', { name: '3 in use' }).click();
  await button(page, /^New party/).click();
  await expect.poll(async () => (await shop.api.tickets.get({ params: rival })).table).toBe('3');
});

test('a tall sheet that opens under a notice keeps its button on the screen', async ({
  shop,
  openConsole,
}) => {
  await shop.api.tables.createRange({ body: { from: 1, to: 60 } });
  await lineUp(shop, 2);
  const page = await openConsole('/queue');
  await button(page, 'Call next · 1').click();
  await button(page, 'Served, No. 1').click();
  await expect(button(page, 'Served without a table')).toBeInViewport({ ratio: 1 });
  // Still under the notice.
  await expect(words(page, 'No. 1 called')).toBeVisible();
});

test('seats are given by picking a size and tapping its tables', async ({ shop, openConsole }) => {
  await addRoom(shop, null, null, null);
  const page = await openConsole('/tables');
  const table = (name: string) =>
    page.getByRole('checkbox', { name: new RegExp(`^Table ${name} `) });
  await button(page, 'Set seats').click();
  await table('1').click();
  await page.getByRole('radio', { name: '4' }).click();
  await table('2').click();
  await table('3').click();
  await expect
    .poll(async () => (await shop.api.tables.list()).items.map(({ seats }) => seats))
    .toEqual([2, 4, 4]);
});
