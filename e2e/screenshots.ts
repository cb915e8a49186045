// Retakes the manual's pictures from the demo restaurant.
import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium, type Page } from '@playwright/test';
import { startDemo } from '@roq/demo';
import { linesUp } from '@roq/domain';
import sharp from 'sharp';
import { findBrowser } from '../scripts/browser';
import { launchOptions, PHONE, TABLET } from './support/browser';
import { repeatIgnoredClicks } from './support/patience';
import { zoneAtHour } from './support/zone';

const folder = fileURLToPath(new URL('../docs/images/', import.meta.url));
const demo = await startDemo({ port: '0', timeZone: zoneAtHour(19) });
const browser = await chromium.launch({ ...launchOptions, executablePath: findBrowser() });
repeatIgnoredClicks(await browser.newPage());

async function openDevice(viewport: typeof PHONE, colorScheme: 'light' | 'dark') {
  const page = await browser.newPage({
    viewport,
    colorScheme,
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
    permissions: ['notifications'],
  });
  await page.goto(`${demo.appUrl}/#token=${demo.token}`);
  await shown(page, 'Live').waitFor();
  return page;
}

function shown(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

async function shoot(page: Page, path: string, act?: () => Promise<unknown>) {
  await page.goto(demo.appUrl + path, { waitUntil: 'networkidle' });
  // A browser plays no sound before a first tap, and the app says so in a banner.
  await shown(page, 'Live').waitFor();
  await page.mouse.click(1, page.viewportSize()!.height / 2);
  await page.getByText('Sound is off').waitFor({ state: 'hidden' });
  await act?.();
  await page.mouse.move(0, 0);
  await page.getByRole('progressbar').filter({ visible: true }).waitFor({ state: 'detached' });
  await page.waitForTimeout(700);
  return page.screenshot();
}

async function save(name: string, ...shots: Buffer[]) {
  const join = { across: shots.length, shim: 24, background: '#8a8478' };
  const picture = shots.length > 1 ? sharp(shots, { join }) : sharp(shots[0]);
  await picture.png({ palette: true }).toFile(`${folder}${name}.png`);
}

try {
  mkdirSync(folder, { recursive: true });
  const { api } = demo;
  const [phone, tablet] = [await openDevice(PHONE, 'light'), await openDevice(TABLET, 'dark')];
  await save('board', await shoot(tablet, '/orders'));
  await save('kitchen', await shoot(tablet, '/kitchen'));

  // The other pictures are taken with the alarm answered.
  const orders = (await api.orders.list()).items;
  for (const params of orders.filter(({ state }) => state === 'new')) {
    await api.orders.transition({ params, body: { expectedState: 'new', next: 'accepted' } });
  }
  const { sittingId } = orders.find(({ table }) => table === '7')!;
  const room = await shoot(phone, '/orders', () => shown(phone, 'Tables').click());
  const entry = await shoot(phone, `/orders/new?sittingId=${sittingId}`, () =>
    shown(phone, 'Dan dan noodles').click(),
  );
  await save('tables', room, entry, await shoot(phone, `/sittings/${sittingId}`));

  for (const params of orders) {
    const lineNos = linesUp(params).map(({ lineNo }) => lineNo);
    if (lineNos.length) await api.orders.markLines({ params, body: { lineNos, state: 'served' } });
  }
  await tablet.emulateMedia({ colorScheme: 'light' });
  await save('door', await shoot(tablet, '/queue'));
  await save(
    'owner',
    await shoot(phone, '/'),
    await shoot(phone, '/reports/sales'),
    await shoot(phone, '/reports/queue-spend'),
  );

  const queue = await shoot(phone, '/queue');
  const keypad = await shoot(phone, '/queue', async () => {
    await shown(phone, 'Record spend').click();
    for (const key of '26.50')
      await phone.getByRole('dialog').getByText(key, { exact: true }).click();
  });
  await save('overview', room, entry, queue, keypad);
} finally {
  await browser.close();
  await demo.close();
}
