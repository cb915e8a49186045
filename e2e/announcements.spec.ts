import { addDays } from '@roq/domain';
import { button, field, givePhoto, isShowing, jpeg, words } from './support/forms';
import { expect, test } from './support/test';

const TITLE = 'Half-price 牛肉麵🍜';
const toggle = (page, name) => page.getByRole('switch', { name });

test('an announcement is drafted, published with one push, hidden and deleted', async ({
  shop,
  openConsole,
}) => {
  const params = { id: shop.id };
  const customer = await shop.customer();
  await customer.api.customer.subscribe({ params });
  const seen = async () => (await customer.api.customer.announcements({ params })).items;
  const page = await openConsole('/announcements');
  const listed = button(page, new RegExp(`^${TITLE}`));

  await button(page, 'New announcement').click();
  await field(page, 'Title').fill(TITLE);
  await field(page, 'Text').fill('<b>All week</b>');
  await givePhoto(page, 'Choose', await jpeg(640, 480));
  await expect(page.getByRole('img', { name: 'The photo' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(listed).toContainText('Hidden');
  await expect.poll(() => isShowing(listed.locator('img'))).toBe(true);
  expect(await seen()).toEqual([]);

  for (const [status, visible] of [
    ['Visible', 1],
    ['Hidden', 0],
    ['Visible', 1],
  ]) {
    await listed.click();
    await toggle(page, 'Publish').click();
    await button(page, visible ? 'Save and publish' : 'Save').click();
    await expect(listed).toContainText(status);
    expect(await seen()).toHaveLength(visible);
  }
  await expect
    .poll(() => customer.pushes())
    .toMatchObject([{ title: TITLE, body: '<b>All week</b>' }]);

  await listed.click();
  await button(page, 'Delete announcement').click();
  await button(page, 'Delete').click();
  await expect(words(page, 'No announcements yet')).toBeVisible();
});

test('a later start schedules it, and staff can only read it', async ({
  shop,
  openConsole,
  openOtherConsole,
}) => {
  const { today } = await shop.api.stores.status({ params: { id: shop.id } });
  const staff = await openOtherConsole('/announcements', { token: (await shop.addStaff()).token });
  const page = await openConsole('/announcements/new');
  await field(page, 'Title').fill('Closed for a wedding');
  await field(page, 'Text').fill('Back on Monday');
  await toggle(page, 'Publish').click();
  await toggle(page, 'Has an end date').click();
  await page.getByLabel('Start date').fill(addDays(today, 2));
  await expect(words(page, 'The end date is before the start date.')).toBeVisible();
  await page.getByLabel('End date', { exact: true }).fill(addDays(today, 3));
  await button(page, 'Save and publish').click();

  await expect(button(staff, /^Closed for a wedding/)).toContainText('Scheduled');
  await expect(button(staff, 'New announcement')).toHaveCount(0);
  await button(staff, /^Closed for a wedding/).click();
  await expect(words(staff, 'Back on Monday')).toBeVisible();
  await expect(staff.getByRole('textbox')).toHaveCount(0);
  expect((await shop.api.announcements.list()).items).toMatchObject([
    { startsOn: addDays(today, 2), endsOn: addDays(today, 3), sentAt: null },
  ]);
});
