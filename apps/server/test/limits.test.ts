// Against a real process whose heap is capped, so that a refusal which hoards memory ends it.
import { createApi } from '@roq/client';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { photoForm, picture } from './support/photos';
import { roq, type Roq } from './support/process';
import { send } from './support/raw';
import { line, openShop, type Shop } from './support/shop';
import { testEnv, type TestEnv } from './support/storage';
import { outcomeOf, refusal } from './support/suite';

const HEAP_MEGABYTES = 128;
const MEGABYTE = 1024 * 1024;

let database: TestEnv;
let server: Roq;
let url: string;
let shop: Shop;

beforeAll(async () => {
  database = await testEnv();
  server = roq(['--no-restart'], {
    ...database.env,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_MEGABYTES}`,
  });
  url = await server.url();
  const email = 'owner@example.com';
  await send(url, 'POST /auth/otp/request', { body: { email } });
  const code = await server.printed(/Subject: (\d{6})/);
  const { token } = (await send(url, 'POST /auth/otp/verify', { body: { email, code } })).json;
  const owner = { token, api: createApi({ baseUrl: () => url, token: () => token }) };
  shop = await openShop({ url, timeZone: 'UTC', signIn: async () => owner } as never);
});

afterAll(async () => {
  await server.stop();
  await database.cleanUp();
});

const bowls = (count: number) => '🍜'.repeat(count);

test.each([
  [
    200,
    'lines',
    (n) => shop.order({ lines: Array(n).fill(line(shop.dishes.tea, 99, { note: bowls(25) })) }),
  ],
  [99, 'portions in a line', (n) => shop.order({ lines: [line(shop.dishes.tea, n)] })],
  [500, 'characters in a note', (n) => shop.order({ note: bowls(n) })],
  [120, 'characters in a name', (n) => shop.addDish(bowls(n), 100)],
  [10_000_000, 'cents in a price', (n) => shop.addDish('Caviar', n)],
  [
    5_000,
    'characters in an announcement',
    (n) => shop.api.announcements.create({ body: { title: 'News', body: bowls(n) } }),
  ],
  [200, 'guests in a party', (n) => shop.takeNumber(n)],
  [500, 'tables at once', (n) => shop.api.tables.createRange({ body: { from: 1, to: n } })],
])('%i %s are taken, and one more is refused by that figure', async (limit, _what, send) => {
  const { status, message } = await refusal(send(limit + 1));
  expect([status, message]).toEqual([400, expect.stringContaining(String(limit))]);
  expect(await outcomeOf(send(limit))).toBe('ok');
});

test('a store has at most 500 tables', async () => {
  await outcomeOf(shop.api.tables.createRange({ body: { from: 1, to: 500 } }));
  expect(await outcomeOf(shop.api.tables.create({ body: { name: 'Patio' } }))).toBe(
    '422 limit_reached',
  );
});

test('a body of up to 1 MB is refused briefly, however it is shaped', async () => {
  const { token } = (await shop.customer()).session;
  const order = (body: string) =>
    send(url, 'POST /customer/stores/{id}/orders', { token, params: { id: shop.id }, body });
  const wrongLine = { optionIds: Array(100).fill(0) };
  const bodies = [
    JSON.stringify({ lines: Array(340_000).fill({}) }),
    JSON.stringify({ lines: Array(200).fill(wrongLine) }),
    JSON.stringify({ lines: [{ optionIds: Array(500_000).fill(0) }] }),
    JSON.stringify({ tableCode: '\ufdfa'.repeat(340_000) }),
    `{"lines":${'['.repeat(500_000)}${']'.repeat(500_000)}}`,
  ];
  for (const { status, text } of await Promise.all([...bodies, ...bodies, ...bodies].map(order))) {
    expect(status).toBe(400);
    expect(text.length).toBeLessThan(2_000);
  }
  expect((await order(`"${'x'.repeat(MEGABYTE)}"`)).json.code).toBe('too_large');
  expect(await outcomeOf(shop.order())).toBe('ok');
});

test('a photo has at most 10 MB and 40 megapixels', async () => {
  const upload = (bytes: Buffer) => outcomeOf(shop.api.media.upload({ body: photoForm(bytes) }));
  const small = await picture(8, 8).jpeg().toBuffer();
  const padded = (size: number) => Buffer.concat([small], size);
  expect(await upload(padded(10 * MEGABYTE))).toBe('ok');
  expect(await upload(padded(10 * MEGABYTE + 1))).toBe('413 too_large');

  // Only the frame header says how large a JPEG is, so these are refused before any decoding.
  for (const [width, height] of [
    [8_001, 5_000],
    [65_000, 65_000],
  ]) {
    const claimed = Buffer.from(small);
    const frame = claimed.indexOf('ffc0', 'hex');
    claimed.writeUInt16BE(height, frame + 5);
    claimed.writeUInt16BE(width, frame + 7);
    expect(await upload(claimed)).toBe('413 too_large');
  }
});
