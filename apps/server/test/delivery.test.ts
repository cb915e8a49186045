import { createHmac } from 'node:crypto';
import { HOUR, MINUTE } from '@roq/domain';
import { Customer } from '@roq/stand-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { query } from './support/raw';
import { startMailServer, startRelay } from './support/receivers';
import { useSharedDatabase } from './support/shared-database';
import { openShop } from './support/shop';
import { silentLog } from './support/storage';
import { outcomeOf } from './support/suite';

const serve = useSharedDatabase();

async function serveWith(receiver: { env: Record<string, string>; close(): void }) {
  onTestFinished(() => void receiver.close());
  const world = await serve({ env: receiver.env, log: silentLog });
  await query(world, 'DELETE FROM stores');
  return world;
}

describe('mail', () => {
  async function setUp() {
    const mail = await startMailServer();
    const world = await serveWith(mail);
    const requestCode = (email: string) =>
      outcomeOf(world.anonymous.auth.requestCode({ body: { email } }));
    return { mail, world, requestCode };
  }

  test('carries a working code in its subject', async () => {
    const { mail, world, requestCode } = await setUp();
    const email = 'ana@example.com';
    await requestCode(email);
    const [{ to, raw }] = mail.received;
    const [, code] = /^Subject: (\d{6}) /m.exec(raw);
    expect(to).toEqual([email]);
    expect(raw).toMatch(/^From: orders@example.com\r$/m);
    expect(await outcomeOf(world.anonymous.auth.verifyCode({ body: { email, code } }))).toBe('ok');
  });

  test('that is refused or held up shows on its invite, until it has gone out', async () => {
    const { mail, world } = await setUp();
    const { api } = await openShop(world);
    async function failedAfterRetry() {
      await world.runJobs();
      world.clock.advance(MINUTE);
      await world.runJobs();
      return (await api.invites.list()).items.map(({ mailFailed }) => mailFailed);
    }
    await api.invites.create({ body: { email: 'unknown@example.com' } });
    expect(await failedAfterRetry()).toEqual([true]);
    mail.state = 'down';
    await api.invites.create({ body: { email: 'cook@example.com' } });
    expect(await failedAfterRetry()).toEqual([true, true]);
    mail.state = 'up';
    expect(await failedAfterRetry()).toEqual([true, false]);
  });

  test('for an invite that is withdrawn or readdressed while it waits is never sent', async () => {
    const { mail, world } = await setUp();
    const { api } = await openShop(world);
    mail.state = 'down';
    const invite = (email: string) => api.invites.create({ body: { email } });
    const [withdrawn, mistyped] = [await invite('a@example.com'), await invite('b@example.com')];
    await invite('b@example.com');
    await world.runJobs();
    await api.invites.remove({ params: withdrawn });
    await api.invites.update({ params: mistyped, body: { email: 'c@example.com' } });
    await world.runJobs();

    mail.state = 'up';
    world.clock.advance(MINUTE);
    await world.runJobs();
    expect(mail.received.flatMap(({ to }) => to)).toEqual(['c@example.com']);
  });

  test("keeps users' text as text", async () => {
    const { mail, world, requestCode } = await setUp();
    const { api } = await openShop(world, { name: '<b>=1+1</b>\r\nBcc: spy@example.com\r\n.\r\n' });
    await api.invites.create({ body: { email: 'cook@example.com' } });
    await world.runJobs();
    const [{ to, raw }] = mail.received;
    const [head] = raw.split('\r\n\r\n');
    expect(to).toEqual(['cook@example.com']);
    expect(head).toMatch(/^Content-Type: text\/plain/m);
    expect(head).not.toMatch(/^Bcc/im);
    expect(raw.slice(head.length)).toMatch(/<b>=3D1\+1<\/b>[^]*The invite lasts 7 days/);

    for (const email of [
      'a@example.com,b@example.com',
      'a@example.com\nBcc: b',
      'A <a@example.com>',
      'a＠b.c，d@example.com',
    ]) {
      expect(await requestCode(email)).toBe('400 invalid_request');
    }
  });

  // It waits eight real seconds and owes nothing to the database, so once is enough.
  test.skipIf(process.env.TEST_DATABASE_URL)(
    'is given up on when its server never answers',
    async () => {
      const { mail, requestCode } = await setUp();
      mail.state = 'silent';
      expect(await requestCode('ben@example.com')).toBe('503 mail_unavailable');
    },
  );

  test('that cannot leave gives a clear error, and what is owed goes once it can', async () => {
    const { mail, world, requestCode } = await setUp();
    const { api } = await openShop(world);
    mail.state = 'down';
    for (const email of ['unknown@example.com', 'cook@example.com'])
      await api.invites.create({ body: { email } });
    await world.runJobs();
    expect(await requestCode('ben@example.com')).toBe('503 mail_unavailable');

    mail.state = 'up';
    expect(await requestCode('ben@example.com')).toBe('ok');
    world.clock.advance(MINUTE);
    await world.runJobs();
    expect(mail.received.flatMap(({ to }) => to)).toEqual(['ben@example.com', 'cook@example.com']);
  });
});

describe('the push relay', () => {
  async function setUp() {
    const relay = await startRelay();
    const world = await serveWith(relay);
    const shop = await openShop(world);
    await shop.api.devices.register({ body: { pushToken: 'owner' } });
    const guest = await Customer.arrive(world.url, { pushToken: 'guest' });
    await guest.api.customer.subscribe({ params: { id: shop.id } });
    const later = async (wait = 30_000) => {
      await world.runJobs();
      world.clock.advance(wait);
      relay.answer = () => 200;
      await world.runJobs();
    };
    return { relay, world, shop, guest, later };
  }

  test("gets each push signed, once for each of a member's devices", async () => {
    const { relay, world, shop, guest } = await setUp();
    const [tablet, signedOut] = [await world.signIn(shop.owner.email), await shop.addStaff()];
    const [removed, other] = [await shop.addStaff(), await openShop(world)];
    for (const [pushToken, { api }] of Object.entries({ tablet, signedOut, removed, other })) {
      await api.devices.register({ body: { pushToken } });
    }
    await signedOut.api.auth.signOut();
    await shop.api.members.remove({ params: { id: removed.member.id } });

    const order = await shop.order({}, guest);
    await world.runJobs();
    const [{ headers, body, messages }] = relay.requests;
    const signature = createHmac('sha256', relay.env.PUSH_RELAY_SECRET).update(body).digest('hex');
    expect(headers['x-roq-signature']).toBe(`sha256=${signature}`);
    expect(messages.toSorted((a, b) => a.token.localeCompare(b.token))).toEqual(
      ['owner', 'tablet'].map((token) => ({
        id: expect.any(String),
        token,
        title: 'New order #1',
        body: expect.stringContaining('$12.50'),
        data: { kind: 'new_order', orderId: order.id, storeId: shop.id },
        priority: 'high',
        expiresAt: '2027-01-06T12:10:00.000Z',
      })),
    );
    expect(messages[0].id).not.toBe(messages[1].id);

    await shop.api.orders.create({ body: { channel: 'takeout', lines: order.lines } });
    await world.runJobs();
    expect(relay.titlesFor('owner')).toEqual(['New order #1']);
    expect(relay.titlesFor('tablet')).toEqual(['New order #1', 'Order #2 was entered']);
  });

  test.each([503, 'hang up', 'silence'] as const)(
    'that fails (%s) holds up no order, and later gets what it missed, alerts first',
    async (failure) => {
      const { relay, shop, guest, later } = await setUp();
      relay.answer = () => failure;
      await shop.api.announcements.create({ body: { title: 'New soup', published: true } });
      await shop.advance(await shop.order({}, guest), 'ready');
      await later();

      expect(relay.delivered.map(({ title, priority }) => `${priority}: ${title}`)).toEqual([
        'high: New order #1',
        'high: Order received',
        'high: Being prepared',
        'high: Ready for pickup',
        'normal: New soup',
      ]);
      // One failed try, then a pause. The retry has the same id.
      expect(relay.requests).toHaveLength(2);
      expect(relay.delivered).toEqual(expect.arrayContaining(relay.requests[0].messages));
    },
  );

  test("gets a customer's newest push token, and none once it is cleared", async () => {
    const { relay, world, shop, guest } = await setUp();
    const order = await shop.order({}, guest);
    await guest.api.customer.setPushToken({ body: { pushToken: 'renewed' } });
    await shop.advance(order, 'accepted');
    await world.runJobs();
    const params = await shop.order({}, guest);
    expect(JSON.stringify(await shop.api.orders.get({ params }))).not.toContain('renewed');

    await guest.api.customer.setPushToken({ body: { pushToken: null } });
    await shop.advance(order, 'preparing');
    await world.runJobs();
    expect(relay.titlesFor('renewed')).toEqual(['Order received']);
    expect(relay.titlesFor('guest')).toEqual([]);
  });

  test('never gets an announcement that was hidden or deleted while it was down', async () => {
    const { relay, world, shop, later } = await setUp();
    const { announcements } = shop.api;
    relay.answer = () => 503;
    const publish = (title: string) => announcements.create({ body: { title, published: true } });
    const [hidden, deleted] = [await publish('Hidden'), await publish('Deleted')];
    await publish('Kept');
    await world.runJobs();
    await announcements.update({ params: hidden, body: { published: false } });
    await announcements.remove({ params: deleted });
    await later();
    expect(relay.titlesFor('guest')).toEqual(['Kept']);
  });

  test('gets what was owed before the clock was set back', async () => {
    const { relay, shop, later } = await setUp();
    relay.answer = () => 503;
    await shop.order();
    await later(-HOUR);
    expect(relay.titlesFor('owner')).toContain('New order #1');
  });

  test('never gets a push that has expired', async () => {
    const { relay, shop, guest, later } = await setUp();
    relay.answer = () => 503;
    await shop.advance(await shop.order({}, guest), 'accepted');
    await later(11 * MINUTE);
    expect(relay.delivered.map(({ title }) => title)).toEqual(['Order received']);
  });

  test('that refuses one token still gets the other pushes at once', async () => {
    const { relay, world, shop, guest } = await setUp();
    relay.answer = () => 503;
    await shop.advance(await shop.order({}, guest), 'accepted');
    await shop.order();
    await world.runJobs();
    relay.answer = (messages) => (messages.some(({ token }) => token === 'guest') ? 400 : 200);
    world.clock.advance(30_000);
    await world.runJobs();
    expect(relay.titlesFor('owner')).toEqual(['New order #1', 'New order #2']);
  });

  test('gets what was owed before a restart', async () => {
    const { relay, world, shop } = await setUp();
    relay.answer = () => 503;
    await shop.order();
    await world.close();
    relay.answer = () => 200;
    await (await serve({ env: relay.env })).runJobs();
    expect(relay.titlesFor('owner')).toEqual(['New order #1']);
  });

  test('gets a long text shortened between characters, and any other unchanged', async () => {
    const { relay, world, shop } = await setUp();
    const [family, scripts] = ['👨‍👩‍👧', '牛肉麵🍜 ข้าว شاورما <b> =1+1'];
    for (const body of [family.repeat(1_000), scripts]) {
      await shop.api.announcements.create({
        body: { title: '麵'.repeat(120), body, published: true },
      });
    }
    await world.runJobs();
    const [long, short] = relay.delivered;
    expect(Buffer.byteLength(JSON.stringify(long))).toBeLessThanOrEqual(4_096);
    expect(long.body).toMatch(new RegExp(`^(${family}){150,}…$`));
    expect(short.body).toBe(scripts);
  });
});
