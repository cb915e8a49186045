import { listenTo } from './support/board';
import { button, field, words } from './support/forms';
import { expect, test } from './support/test';

test('a display link shows numbers and no names, survives a reload, and can be revoked', async ({
  shop,
  page,
  appUrl,
}) => {
  await shop.takeNumber(2, await shop.customer('Mina'));
  await shop.takeNumber();
  const { id, token } = await shop.api.displays.create({ body: { name: 'Door' } });
  const heard = await listenTo(page);
  await page.goto(appUrl(`/display#display=${token}`));
  const calling = page.getByRole('status', { name: 'Now calling' });
  await page.getByRole('img', { name: 'Queue code' }).click();
  await expect(page).toHaveURL(/\/display#?$/);

  await shop.order();
  await shop.api.tickets.callNext();
  await expect(calling).toHaveText('Now calling1');
  await expect.poll(heard.singleSounds).toBe(1);
  expect(await heard.alarms()).toBe(0);
  await expect(page.getByText('Mina')).toHaveCount(0);

  await page.goto(appUrl('/orders'));
  await expect(calling).toHaveText('Now calling1');
  await shop.api.displays.remove({ params: { id } });
  await expect(words(page, 'This display was revoked')).toBeVisible();
  await expect(calling).toBeHidden();
  await button(page, 'Go to sign in').click();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a signed-in device is signed out before it becomes the display', async ({
  shop,
  openConsole,
}) => {
  const page = await openConsole('/displays');
  await button(page, 'Add a display').click();
  await button(page, 'Make its link').click();
  await expect(field(page, 'Display link')).toHaveValue(/\/app\/display#display=\S+$/);
  await button(page, 'Use this device as the display').click();
  await button(page, 'Sign out and show').click();
  await expect(words(page, 'Scan to take a number')).toBeVisible();
  await expect(shop.api.auth.me()).rejects.toMatchObject({ status: 401 });
});

test('holding a finger on the display asks to leave, and lifting it does not answer', async ({
  shop,
  page,
  appUrl,
}) => {
  const { token } = await shop.api.displays.create({ body: { name: 'Door' } });
  await page.goto(appUrl(`/display#display=${token}`));
  await expect(words(page, 'Scan to take a number')).toBeVisible();
  const screen = await page.context().newCDPSession(page);
  await screen.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  await screen.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 40, y: 120 }],
  });
  await button(page, 'Stop').waitFor();
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await button(page, 'Stop').click();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a display with no service worker, as on plain HTTP, loads a new version once it is quiet', async ({
  shop,
  page,
  appUrl,
}) => {
  await shop.takeNumber();
  await shop.api.tickets.callNext();
  const { token } = await shop.api.displays.create({ body: { name: 'Door' } });
  await page.clock.install();
  await page.addInitScript(() => {
    Reflect.deleteProperty(Navigator.prototype, 'serviceWorker');
    sessionStorage.loads = Number(sessionStorage.loads ?? 0) + 1;
  });
  const loads = () => page.evaluate(() => sessionStorage.loads).catch(() => 'reloading');
  const calling = page.getByRole('status', { name: 'Now calling' });
  await page.goto(appUrl(`/display#display=${token}`));
  await calling.click();

  const upgraded = '<script src="/app/_expo/static/js/web/entry-next.js"></script>';
  await page.route(appUrl('/'), (route) => route.fulfill({ body: upgraded }), { times: 1 });
  await Promise.all([page.waitForResponse(appUrl('/')), page.clock.fastForward('01:00')]);
  await expect(calling).toHaveText('Now calling1');
  expect(await loads()).toBe('1');
  await expect.poll(() => page.clock.fastForward('02:00').then(loads, () => 'reloading')).toBe('2');
  await expect(calling).toHaveText('Now calling1');
});
