import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { smallPhoto } from '../apps/server/test/support/photos';
import { card } from './support/board';
import { button, isShowing, row, words } from './support/forms';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

/** A reverse proxy for reads, whose server can be stopped, or replaced by one of a later build. */
async function startProxy(upstream: string) {
  const state = { down: false, build: '' };
  const proxy = createServer(async ({ url, method, headers }, response) => {
    if (state.down || method !== 'GET') return response.writeHead(502).end();
    const answer = await fetch(new URL(url.replace(/\?build=.*/, ''), upstream), {
      headers: { authorization: headers.authorization ?? '' },
    });
    let body: Buffer | string = Buffer.from(await answer.arrayBuffer());
    if (state.build && /sw\.js|\.html/.test(url)) {
      body = String(body)
        .replaceAll(/page-\w+\.html/g, `$&?build=${state.build}`)
        .replace('<html', `<html data-build="${state.build}"`);
    }
    for (const name of ['content-type', 'content-security-policy']) {
      response.setHeader(name, answer.headers.get(name) ?? '');
    }
    response.writeHead(answer.status).end(body);
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  const { port } = proxy.address() as AddressInfo;
  return { state, app: `http://127.0.0.1:${port}/app`, close: () => proxy.close() };
}

test('the console reloads while its server is down, and changes builds whole', async ({
  page,
  shop,
  appUrl,
}) => {
  // Accepted, so that its alarm does not take the strip.
  const order = await shop.advance(
    await shop.order({ channel: 'dine_in', table: '7' }),
    'accepted',
  );
  const { state, app, close } = await startProxy(appUrl());
  const offline = words(page, 'Offline – changes paused');
  const html = page.locator('html');
  await page.goto(`${app}/orders#token=${shop.owner.token}`);
  await expect(card(page, order)).toBeVisible();
  await page.waitForFunction(
    () =>
      navigator.serviceWorker.controller &&
      Object.keys(localStorage).some((key) => key.includes('%22order%22')),
  );

  state.down = true;
  const missing = [];
  const throughWorker = [];
  page.on('response', (answer) => {
    if (!answer.ok() && /\/app\/(_expo|assets)/.test(answer.url())) missing.push(answer.url());
    if (answer.fromServiceWorker()) throughWorker.push(answer.url());
  });
  await page.reload();
  await expect(offline).toBeVisible();
  await expect(card(page, order)).toContainText('Beef noodle soup');
  await page.evaluate(() => document.fonts.ready.then(() => true));
  expect(missing).toEqual([]);

  async function upgradeTo(build: string) {
    Object.assign(state, { down: false, build });
    await page.evaluate(async () => {
      await document.fonts.ready;
      void (await navigator.serviceWorker.ready).update();
    });
  }

  // A page that is in use waits to be told.
  await offline.click();
  await upgradeTo('second');
  const reload = button(page, 'A new version is ready. Tap to reload.');
  await expect(reload).toBeVisible();
  await expect(html).not.toHaveAttribute('data-build');
  await reload.click();
  await expect(html).toHaveAttribute('data-build', 'second');

  // One that nobody has touched switches by itself. Playwright's own calls count as touches.
  await expect(card(page, order)).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(navigator, 'userActivation', { value: { hasBeenActive: false } });
  });
  await upgradeTo('third');
  await expect(html).toHaveAttribute('data-build', 'third');
  await expect(card(page, order)).toBeVisible();
  expect(throughWorker).toContain(`${app}/orders`);
  expect(throughWorker.filter((url) => !url.startsWith(app))).toEqual([]);
  close();
});

test("another release's offline copy is dropped, since its records may lack fields", async ({
  shop,
  openConsole,
}) => {
  const order = await shop.order({ channel: 'dine_in', table: '7' });
  const page = await openConsole('/orders');
  await page.waitForFunction(() =>
    Object.keys(localStorage).some((key) => key.includes('%22order%22')),
  );
  await page.addInitScript(() => {
    for (const [key, saved] of Object.entries(localStorage)) {
      const older = saved.replace(/"release":"[^"]*"/, '"release":"0.1.0"');
      localStorage.setItem(key, older.replace(/"(shares|steps|changes|charges)":/g, '"absent":'));
    }
  });
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));
  page.on('console', (line) => line.text().includes('TypeError') && errors.push(line.text()));
  await page.reload();
  await expect(card(page, order)).toContainText('Beef noodle soup');
  expect(errors).toEqual([]);
});

test('a browser keeps the photos until it signs out', async ({
  context,
  shop,
  world,
  openConsole,
}) => {
  const { url: photoUrl } = await shop.api.media.upload({ body: smallPhoto });
  await shop.api.menuItems.update({ params: shop.dishes.tea, body: { photoUrl } });
  const page = await openConsole('/menu', (await world.signIn(shop.owner.email)).token);
  const thumbnail = row(page, 'Jasmine tea').locator('img');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.reload();
  await expect.poll(() => isShowing(thumbnail)).toBe(true);
  const address = await thumbnail.getAttribute('src');
  const isKept = () =>
    page.evaluate(async (url) => {
      const inBrowser = fetch(url, { cache: 'only-if-cached', mode: 'same-origin' });
      return Boolean((await inBrowser.catch(() => null)) ?? (await caches.match(url)));
    }, address);
  await expect.poll(isKept).toBe(true);

  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Account/).click();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await context.setOffline(false);
  await expect.poll(isKept).toBe(false);
});
