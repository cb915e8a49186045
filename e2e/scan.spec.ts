import { formatCode } from '@roq/domain';
import { writeFile } from 'node:fs/promises';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { launchOptions, PHONE } from './support/browser';
import { button, field, words } from './support/forms';
import { expect, line, test } from './support/test';

test('acceptance 7: a scanned pickup code shows the order, which is checked out and archived', async ({
  playwright,
  shop,
  appUrl,
}, testInfo) => {
  const { noodles, tea } = shop.dishes;
  const placed = await shop.order({ lines: [line(noodles, 2), line(tea)] });
  const { id, pickupCode: secret } = await shop.advance(placed, 'ready');

  // Chromium's fake camera plays a file that is named at launch. One JPEG is a whole film.
  const film = testInfo.outputPath('code.mjpeg');
  const code = await QRCode.toBuffer(formatCode({ kind: 'order', id, secret }), { width: 400 });
  const frame = sharp(code).resize(640, 480, { fit: 'contain', background: 'white' });
  await writeFile(film, await frame.jpeg().toBuffer());
  const camera = [
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${film}`,
  ];
  const args = [...launchOptions.args, ...camera];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  try {
    const page = await browser.newPage({ viewport: PHONE, permissions: ['camera'] });
    const requests: URL[] = [];
    page.on('request', (request) => requests.push(new URL(request.url())));
    await page.goto(`${appUrl('/orders')}#token=${shop.owner.token}`);
    await button(page, 'Scan').click();

    const pickup = page.getByRole('dialog', { name: 'Pickup' });
    await expect(pickup).toContainText(/Ready.*2×Beef noodle soup.*1×Jasmine tea.*\$28\.50/);
    await button(pickup, 'Check out and archive').click();
    await expect(button(pickup, 'Scan the next')).toBeVisible();
    expect(await shop.api.orders.get({ params: { id } })).toMatchObject({
      state: 'archived',
      archivedAt: expect.any(String),
    });
    expect(requests.filter(({ pathname }) => pathname === '/orders/scan')).toHaveLength(1);
    expect(requests.filter(({ hostname }) => hostname && hostname !== 'localhost')).toEqual([]);
  } finally {
    await browser.close();
  }
});

test('without the camera, an order is found by its number, advanced and handed over once', async ({
  shop,
  openConsole,
}) => {
  const order = await shop.advance(await shop.order(), 'preparing');
  const page = await openConsole('/scan');
  await expect(words(page, 'You can still find an order by its number.')).toBeVisible();
  async function find(typed: string) {
    await field(page, 'Order number').fill(typed);
    await button(page, 'Find').click();
  }

  await find('99');
  await expect(words(page, 'No recent order has the number 99.')).toBeVisible();
  await find(` #${order.number}`);
  await expect(words(page, 'Not ready yet')).toBeVisible();
  await button(page, 'Ready').click();
  await button(page, 'Check out and archive').click();
  await button(page, 'Scan the next').click();
  await find(order.number);
  await expect(words(page, /^Already checked out at \d\d:\d\d$/)).toBeVisible();
});

test('a counter takes payment first, and the order stays in the kitchen until it is handed over', async ({
  shop,
  openConsole,
}) => {
  const order = await shop.advance(await shop.order(), 'preparing');
  const params = { id: order.id };
  const page = await openConsole('/scan');
  async function find() {
    await field(page, 'Order number').fill(order.number);
    await button(page, 'Find').click();
  }

  await find();
  await button(page, 'Pay first').click();
  await page.getByRole('checkbox', { name: 'Cash' }).click();
  await button(page, 'Check out · $12.50').click();
  await find();
  await expect(words(page.getByRole('dialog'), 'Paid')).toBeVisible();
  expect(await shop.api.orders.get({ params })).toMatchObject({ state: 'preparing', paid: true });

  await button(page, 'Ready').click();
  await button(page, 'Check out and archive').click();
  await expect(button(page, 'Scan the next')).toBeVisible();
  expect((await shop.api.orders.bill({ params })).payments).toEqual([
    { method: 'cash', cents: 1250 },
  ]);
  expect((await shop.api.reports.history()).totalCents).toBe(1250);
});
