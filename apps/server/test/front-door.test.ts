// What stands between the network and the routes: rate limits, the console's files and the log.
import { mkdirSync, writeFileSync } from 'node:fs';
import { get, type IncomingMessage } from 'node:http';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';
import { MINUTE } from '@roq/domain';
import { listen } from '@roq/stand-in';
import { pino } from 'pino';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { furnish } from './support/furnish';
import { send } from './support/raw';
import { useSharedDatabase } from './support/shared-database';
import { openShop } from './support/shop';
import { removeDir, tempDir } from './support/storage';
import { outcomeOf } from './support/suite';

const consoleDir = join(tempDir(), 'web');
afterAll(() => removeDir(dirname(consoleDir)));

const serve = useSharedDatabase();

/** How often each outcome came. */
async function repeat(times: number, call: (index: number) => Promise<string | number>) {
  const counts = {};
  for (let first = 0; first < times; first += 50) {
    const length = Math.min(50, times - first);
    const outcomes = await Promise.all(Array.from({ length }, (_, index) => call(first + index)));
    for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

describe('rate limits', () => {
  // The limiter reads the system's clock, which must not reach the next minute by itself.
  beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
  afterEach(() => void vi.useRealTimers());

  const guess = (url: string, forwardedFor: string) =>
    send(url, 'POST /auth/otp/verify', {
      body: { email: `${crypto.randomUUID()}@example.com`, code: '000000' },
      headers: { 'X-Forwarded-For': forwardedFor },
    });

  test('stop guesses from one address for a minute, whatever it claims to be', async () => {
    const { url } = await serve({ env: { RATE_LIMIT: 'on' } });
    expect(await repeat(65, async (n) => (await guess(url, `192.0.2.${n}`)).status)).toEqual({
      401: 60,
      429: 5,
    });
    const { headers, json } = await guess(url, '192.0.2.99');
    expect([headers.get('Retry-After'), json.code]).toEqual(['60', 'rate_limited']);
    vi.advanceTimersByTime(MINUTE);
    expect((await guess(url, '192.0.2.99')).status).toBe(401);
  });

  test('count by the address that a trusted proxy saw, and an IPv6 network as one', async () => {
    const { url } = await serve({ env: { RATE_LIMIT: 'on', TRUST_PROXY: '127.0.0.1' } });
    const forged = async (n: number) => (await guess(url, `192.0.2.${n}, 2001:db8::${n}`)).status;
    expect(await repeat(65, forged)).toEqual({ 401: 60, 429: 5 });
    expect((await guess(url, '198.51.100.7')).status).toBe(401);
  });

  test('keep a mailbox from being flooded', async () => {
    const world = await serve({ env: { RATE_LIMIT: 'on' } });
    const { api } = await openShop(world);
    const body = { email: 'flooded@example.com' };
    expect(await repeat(7, () => outcomeOf(api.auth.requestCode({ body })))).toEqual({
      ok: 5,
      '429 rate_limited': 2,
    });
    expect(await repeat(7, () => outcomeOf(api.invites.create({ body })))).toEqual({
      ok: 5,
      '429 rate_limited': 2,
    });
  });

  test("stop one phone's flood, and one address's, which leaves guests at tables their share", async () => {
    const world = await serve({ env: { RATE_LIMIT: 'on' } });
    const shop = await openShop(world);
    const flooder = await shop.customer();
    const refused = '429 rate_limited';
    expect(await repeat(35, () => outcomeOf(shop.takeNumber(2, flooder)))).toEqual({
      ok: 30,
      [refused]: 5,
    });
    expect((await shop.api.tickets.list()).items).toHaveLength(1);

    // Each is cancelled at once, so that no cap on what is unanswered comes first.
    const guests = await Promise.all(Array.from({ length: 50 }, () => shop.customer()));
    const orderAndCancel = async (turn: number) => {
      const guest = guests[turn % guests.length];
      await guest.api.customer.cancelOrder({ params: await shop.order({}, guest) });
    };
    expect(await repeat(400, (turn) => outcomeOf(orderAndCancel(turn)))).toEqual({ ok: 400 });
    expect(await outcomeOf(shop.order())).toBe(refused);
    const table = await shop.api.tables.create({ body: { name: '1' } });
    expect(await outcomeOf(shop.order({ channel: 'dine_in', tableCode: table.code }))).toBe('ok');
  });

  test("close a customer's oldest socket past five, and none of a full room's", async () => {
    const world = await serve({ env: { RATE_LIMIT: 'on' } });
    const shop = await openShop(world);
    const many = <Each>(length: number, make: () => Promise<Each>) =>
      Promise.all(Array.from({ length }, make));
    const guests = await many(60, () => shop.customer());
    const [oldest, ...others] = await Promise.all(guests.map((guest) => guest.listen(shop.id)));
    others.push(...(await many(4, () => guests[0].listen(shop.id))));
    const devices = await many(6, () => shop.owner.listen());
    await oldest.caughtUp();

    others.push(await guests[0].listen(shop.id));
    expect(await oldest.closed).toBe(4429);
    await Promise.all([...others, ...devices].map((each) => each.caughtUp()));

    for (let more = 0; more < 80; more++) {
      const stranger = await shop.customer();
      await many(5, () => stranger.listen(shop.id));
    }
    expect(new Set(await Promise.all(others.map(({ closed }) => closed)))).toEqual(new Set([4429]));
    await Promise.all(devices.map((each) => each.caughtUp()));
  });

  test("count no refused request against the room's share", async () => {
    const world = await serve({ env: { RATE_LIMIT: 'on' } });
    const shop = await openShop(world);
    const strangers = await Promise.all(Array.from({ length: 14 }, () => shop.customer()));
    const flood = (path: string, body: object) =>
      repeat(420, async (n) => {
        const request = { token: strangers[n % 14].session.token, params: { id: shop.id }, body };
        return (await send(world.url, `POST /customer/stores/{id}/${path}`, request)).status;
      });
    expect(await flood('orders', {})).toEqual({ 400: 420 });
    expect(await flood('queue-tickets', { code: 'guess', partySize: 2 })).toEqual({ 422: 420 });
    expect([await outcomeOf(shop.order()), await outcomeOf(shop.takeNumber())]).toEqual([
      'ok',
      'ok',
    ]);
  });
});

describe('the console', () => {
  const FILES = {
    'index.html': 'the page',
    '_expo/static/js/app-1a2b.js': 'the script',
    'assets/__node_modules/.pnpm/font@1/a.ttf': 'a font',
    '../secret.txt': 'a secret',
    '../web-private/secret.txt': 'a secret',
  };
  for (const [name, content] of Object.entries(FILES)) {
    mkdirSync(dirname(join(consoleDir, name)), { recursive: true });
    writeFileSync(join(consoleDir, name), content);
  }

  /** Unlike fetch, this sends the path as it is written. */
  async function open(url: string, path: string) {
    const response = await new Promise<IncomingMessage>((resolve) => get(url, { path }, resolve));
    return { status: response.statusCode, headers: response.headers, body: await text(response) };
  }

  test('is served for any of its screens, under a strict content policy', async () => {
    const { url } = await serve({ consoleDir });
    expect((await open(url, '/')).headers.location).toBe('/app/');
    for (const path of ['/app/', '/app/orders/12?channel=takeout']) {
      const { body, headers } = await open(url, path);
      const policy = String(headers['content-security-policy']).split(';');
      expect(body).toBe('the page');
      expect(headers['cache-control']).toMatch(/max-age=0|no-/);
      expect(headers['x-content-type-options']).toBe('nosniff');
      expect(policy).toEqual(
        expect.arrayContaining([
          "default-src 'none'",
          "script-src 'self' 'wasm-unsafe-eval'",
          "frame-ancestors 'none'",
          "base-uri 'none'",
        ]),
      );
      expect(String(policy)).not.toMatch(/https?:|\*/);
    }
  });

  test('has its files cached for good, those in dot-folders too', async () => {
    const { url } = await serve({ consoleDir });
    for (const name of Object.keys(FILES).slice(1, 3)) {
      const { body, headers } = await open(url, `/app/${name}`);
      expect([body, headers['cache-control']]).toEqual([
        FILES[name],
        expect.stringContaining('immutable'),
      ]);
    }
    expect((await open(url, '/app/_expo/static/js/gone.js')).status).toBe(404);
  });

  test('gives away no file outside its folder', async () => {
    const { url } = await serve({ consoleDir });
    const paths = [
      '../secret.txt',
      '..%2fsecret.txt',
      '%2e%2e/secret.txt',
      '%252e%252e/secret.txt',
      '..%5csecret.txt',
      'assets/../../secret.txt',
      '../web-private/secret.txt',
      join(consoleDir, '../secret.txt'),
      'index.html%00.js',
      'index.html/a.js',
      'assets/',
      'assets/__node_modules',
      `${'x'.repeat(300)}.js`,
      '100%25.js',
    ];
    for (const path of paths) {
      const { status, body } = await open(url, `/app/${path}`);
      expect.soft([400, 404], path).toContain(status);
      expect.soft(body, path).not.toContain('a secret');
      expect.soft(body, path).not.toContain(dirname(consoleDir));
    }
  });
});

test('the association files name the phone app once it is set', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const env = {
    IOS_APP_ID: 'TEAMID1234.com.example.app',
    ANDROID_PACKAGE: 'com.example.app',
    ANDROID_CERT_FINGERPRINTS: fingerprint,
  };
  const files = ({ url }) =>
    Promise.all(
      ['apple-app-site-association', 'assetlinks.json'].map(
        async (name) => (await send(url, `GET /.well-known/${name}`)).json,
      ),
    );

  expect(await files(await serve())).toEqual([{ webcredentials: { apps: [] } }, []]);
  expect(await files(await serve({ env }))).toMatchObject([
    { webcredentials: { apps: [env.IOS_APP_ID] } },
    [{ target: { package_name: env.ANDROID_PACKAGE, sha256_cert_fingerprints: [fingerprint] } }],
  ]);
});

test('the log holds no token, code or customer, even at its fullest and after a fault', async () => {
  const lines: string[] = [];
  const log = pino(
    { level: 'trace', base: null, timestamp: false },
    { write: (line) => void lines.push(line) },
  );
  const world = await serve({ log });
  const shop = await furnish(world);
  const { email, token } = shop.owner;
  await shop.api.auth.requestCode({ body: { email } });
  const code = world.codeFor(email);
  const session = await shop.api.auth.verifyCode({ body: { email, code } });
  await listen(world.url, session);
  await send(world.url, 'GET /nowhere', { token, query: { token } });
  await send(world.url, 'POST /devices', { token, body: `{"pushToken": "${token}"` });

  const fault = Object.assign(new Error('a fault'), { detail: 'Failing row contains (Mina)' });
  vi.spyOn(world.server.services.database, 'transact').mockRejectedValueOnce(fault);
  const { status, text } = await send(world.url, 'POST /queue-tickets', {
    token,
    body: { partySize: 2, name: 'Mina' },
  });
  expect(status).toBe(500);
  expect(text).not.toContain('a fault');

  const logged = lines.join('');
  expect(logged).toContain('a fault');
  for (const secret of [
    token,
    session.token,
    shop.guest.session.token,
    shop.display.token,
    code,
    email,
    'Mina',
  ]) {
    expect(logged).not.toContain(secret);
  }
});
