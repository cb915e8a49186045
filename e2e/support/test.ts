// Each worker runs a real server, and each test has a shop of its own on it.
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { openShop, type Shop, type ShopOptions } from '../../apps/server/test/support/shop';
import { startWorld, type World } from '../../apps/server/test/support/world';
import { repeatIgnoredClicks } from './patience';
import { zoneAtHour } from './zone';

export { expect };
export { everyDay, line, openShop, type Shop } from '../../apps/server/test/support/shop';
export { PHONE, SMALL_PHONE, TABLET } from './browser';

interface Fixtures {
  shopOptions: ShopOptions;
  shop: Shop;
  /** The address of a screen. */
  appUrl: (path?: string) => string;
  /** Opens a screen in the test's page, signed in as the shop's owner unless a token is given. */
  openConsole: (path?: string, token?: string) => Promise<Page>;
  /** The same on another device, with a session of its own. */
  openOtherConsole: (
    path?: string,
    options?: BrowserContextOptions & { token?: string },
  ) => Promise<Page>;
}

export const test = base.extend<Fixtures, { world: World; patience: void }>({
  patience: [
    async ({ browser }, use) => {
      const page = await browser.newPage();
      repeatIgnoredClicks(page);
      await page.close();
      await use();
    },
    { scope: 'worker', auto: true },
  ],
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const env = { PORT: process.env.E2E_PORT ?? '0' };
      // At noon there, so that no test runs into midnight.
      const world = await startWorld({
        env,
        timeZone: zoneAtHour(12),
        clock: Date,
        schedule: true,
      });
      await use(world);
      await world.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  shopOptions: [{}, { option: true }],
  shop: async ({ world, shopOptions }, use) => use(await openShop(world, shopOptions)),

  // By name, since passkeys refuse an IP address. E2E_APP_URL points the tests at a dev server.
  appUrl: ({ world }, use) =>
    use(
      (path = '/') =>
        (process.env.E2E_APP_URL ?? `${world.server.services.publicUrl()}/app`) + path,
    ),

  openConsole: ({ page, shop, appUrl }, use) =>
    use((path, token = shop.owner.token) => signInAt(page, appUrl(path), token)),

  openOtherConsole: async ({ browser, world, shop, appUrl }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (path, { token, ...options } = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      return signInAt(
        await context.newPage(),
        appUrl(path),
        token ?? (await world.signIn(shop.owner.email)).token,
      );
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function signInAt(page: Page, url: string, token: string) {
  await page.goto(`${url}#token=${token}`);
  await expect(
    page.getByText('Live', { exact: true }).filter({ visible: true }).first(),
  ).toBeVisible();
  return page;
}
