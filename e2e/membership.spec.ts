import { button, words } from './support/forms';
import { expect, openShop, test } from './support/test';

test("a waiter on one store's staff finds another's invite, leaves and joins", async ({
  world,
  shop,
  openConsole,
}) => {
  const { email, token } = await shop.addStaff();
  const other = await openShop(world, { name: 'Harbour Grill' });
  await other.api.invites.create({ body: { email } });
  const page = await openConsole('/more', token);
  await button(page, /^Account.*Harbour Grill/).click();
  await expect(words(page, 'Harbour Grill has invited you')).toBeVisible();

  await button(page, /^Leave this store/).click();
  await button(page, 'Leave').click();
  await button(page, 'Join Harbour Grill').click();
  await expect(words(page, 'Live')).toBeVisible();
  expect((await other.api.members.list()).items).toMatchObject([{ role: 'owner' }, { email }]);
  expect((await shop.api.members.list()).items).toHaveLength(1);
});
