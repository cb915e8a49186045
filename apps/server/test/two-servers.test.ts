import { readAllPages } from '@roq/client';
import { MINUTE } from '@roq/domain';
import { Customer, listen } from '@roq/stand-in';
import { describe, expect, onTestFinished, test } from 'vitest';
import { systemClock } from '../src/clock';
import { smallPhoto } from './support/photos';
import { roq } from './support/process';
import { startRelay } from './support/receivers';
import { line, openShop } from './support/shop';
import { silentLog, testEnv, withClient } from './support/storage';
import { outcomeOf, outcomesOf } from './support/suite';
import { startWorld, testClock, type WorldOptions } from './support/world';

const cluster = process.env.TEST_DATABASE_URL;

async function newDatabase() {
  const [database, relay] = [await testEnv(), await startRelay()];
  onTestFinished(async () => {
    relay.close();
    await database.cleanUp();
  });
  const env = { ...database.env, ...relay.env } as Record<string, string>;
  async function serve(name: string, options: WorldOptions) {
    const DATABASE_URL = `${env.DATABASE_URL}?application_name=${name}`;
    const world = await startWorld({ ...options, env: { ...env, DATABASE_URL }, log: silentLog });
    onTestFinished(world.close);
    return world;
  }
  return { env, relay, serve };
}

/** The shop talks to server `a`. Its guest, and `onB`, talk to `b`. */
async function twoServers() {
  const { env, relay, serve } = await newDatabase();
  const clock = testClock();
  const [a, b] = [await serve('a', { clock }), await serve('b', { clock })];
  const shop = await openShop(a);
  const onB = await b.signIn(shop.owner.email);
  const guest = await Customer.arrive(b.url, { pushToken: 'guest' });
  await shop.api.devices.register({ body: { pushToken: 'owner' } });
  const runJobs = () => Promise.all([a.runJobs(), b.runJobs()]);
  return { env, relay, clock, a, b, shop, onB, guest, runJobs };
}

const upTo = (count: number) => Array.from({ length: count }, (_, index) => index + 1);

describe.runIf(cluster)('two servers on one PostgreSQL', () => {
  test('share events once each, also those too long for one notification', async () => {
    const { shop, onB, guest } = await twoServers();
    const [here, there, phone] = [
      await shop.owner.listen(),
      await onB.listen(),
      await guest.listen(shop.id),
    ];
    const lines = upTo(200).map(() => line(shop.dishes.tea, 1, { note: '麵'.repeat(25) }));
    const { id } = await shop.order({ lines }, guest);
    expect(await here.waitFor('order')).toEqual(await shop.api.orders.get({ params: { id } }));

    await shop.advance({ id }, 'accepted');
    await phone.waitFor('push', ({ title }) => title === 'Order received');
    await shop.takeNumber(2, guest);
    await shop.api.tickets.callNext();
    await phone.waitFor('ticket', ({ state }) => state === 'called');
    for (const device of [here, there]) {
      for (const state of ['waiting', 'called'])
        await device.waitFor('ticket', (ticket) => ticket.state === state);
      expect(
        device.events
          .map(({ type }) => type)
          .sort()
          .join(),
      ).toBe('bill,order,order,push,ticket,ticket');
    }
  });

  test('share revocations, menu edits, photos and sign-in codes', async () => {
    const { a, b, shop, guest } = await twoServers();
    const staff = await shop.addStaff();
    const socket = await listen(b.url, staff);
    expect(await outcomeOf(b.apiFor(staff.token).orders.list())).toBe('ok');
    await shop.api.members.remove({ params: { id: staff.member.id } });
    expect(await outcomeOf(b.apiFor(staff.token).orders.list())).toBe('401 unauthorized');
    expect(await socket.closed).toBe(4401);

    await guest.menu(shop.id);
    const { url: photoUrl } = await shop.api.media.upload({ body: smallPhoto });
    await shop.api.menuItems.update({ params: { id: shop.dishes.noodles.id }, body: { photoUrl } });
    expect((await guest.menu(shop.id)).items[0].photoUrl).toBe(photoUrl);
    expect((await fetch(b.url + photoUrl)).status).toBe(200);

    const { email } = shop.owner;
    await a.anonymous.auth.requestCode({ body: { email } });
    const body = { email, code: a.codeFor(email) };
    expect(
      await outcomesOf(...[a, b].map((each) => each.anonymous.auth.verifyCode({ body }))),
    ).toEqual(['401 wrong_code', 'ok']);
  });

  test('hand out each number, portion and push once', async () => {
    const { a, relay, shop, onB, guest, runJobs } = await twoServers();
    const guests = [guest, new Customer(a.url, guest.session)];
    const apis = [shop.api, onB.api];
    const numbersOf = async (calls: Promise<{ number: string | number }>[]) =>
      (await Promise.all(calls)).map(({ number }) => Number(number)).sort((x, y) => x - y);

    expect(await numbersOf(upTo(40).map((n) => shop.order({}, guests[n % 2])))).toEqual(upTo(40));
    const walkIns = upTo(10).map((n) => apis[n % 2].tickets.create({ body: { partySize: 2 } }));
    expect(await numbersOf(walkIns)).toEqual(upTo(10));
    expect(await numbersOf(upTo(10).map((n) => apis[n % 2].tickets.callNext()))).toEqual(upTo(10));

    const cart = { channel: 'takeout' as const, lines: [line(shop.dishes.tea)] };
    expect(await numbersOf(guests.map((each) => each.order(shop.id, cart, 'retried')))).toEqual([
      41, 41,
    ]);
    const lines = [line(await shop.addDish('Last bao', 500, { stock: 1 }))];
    expect(await outcomesOf(...guests.map((each) => shop.order({ lines }, each)))).toEqual([
      '422 item_unavailable',
      'ok',
    ]);

    await runJobs();
    expect(relay.titlesFor('owner').sort()).toEqual(
      upTo(42)
        .map((n) => `New order #${n}`)
        .sort(),
    );
  });

  test('remind and mail once, though both run the jobs', async () => {
    const { a, b, clock, relay, shop, runJobs } = await twoServers();
    await shop.order();
    for (let minute = 0; minute <= 6; minute++, clock.advance(MINUTE)) await runJobs();
    expect(relay.titlesFor('owner')).toEqual([
      'New order #1',
      ...upTo(6).map(() => 'Order #1 is still waiting'),
    ]);
    expect([...a.mails, ...b.mails]).toMatchObject([{ to: shop.owner.email }]);
  });

  test('make devices refetch after the link between them was down', async () => {
    const { env, b, shop, onB, guest } = await twoServers();
    const staff = await shop.addStaff();
    const sockets = [await shop.owner.listen(), await onB.listen(), await listen(b.url, staff)];
    await shop.order();
    await sockets[1].waitFor('order');

    await withClient(cluster, async (admin) => {
      const name = new URL(env.DATABASE_URL).pathname.slice(1);
      await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
      const ended = await admin.query(
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
         WHERE datname = $1 AND application_name = 'a' AND query LIKE '%pg_notify%'`,
        [name],
      );
      expect(ended.rowCount).toBe(1);
      await shop.api.members.remove({ params: { id: staff.member.id } });
      await admin.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    });
    expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([1013, 1013, 1013]);
    await expect(listen(b.url, staff)).rejects.toThrow('4401');

    const [here, there] = [await shop.owner.listen(), await onB.listen()];
    await shop.advance(await shop.order({}, guest), 'accepted');
    await here.waitFor('order', ({ state }) => state === 'new');
    await there.waitFor('order', ({ state }) => state === 'accepted');
  });

  test('miss no order and no alert when one is killed', async () => {
    const { env, relay, serve } = await newDatabase();
    const clock = { ahead: 0, now: () => systemClock.now() + clock.ahead };
    const survivor = await serve('survivor', { clock });
    const doomed = roq(['--no-restart'], env);
    onTestFinished(async () => void (await doomed.stop('SIGKILL')));
    const shop = await openShop(survivor);
    await shop.api.devices.register({ body: { pushToken: 'owner' } });
    const guest = await Customer.arrive(await doomed.url());
    const device = await shop.owner.listen();

    // It dies with orders in flight, and with pushes that it has claimed but not delivered.
    relay.answer = () => 'silence';
    const acknowledged: string[] = [];
    const keepOrdering = async () => {
      for (;;) {
        acknowledged.push((await shop.order({}, guest)).id);
        if (acknowledged.length >= 20 && relay.requests.length > 0) void doomed.stop('SIGKILL');
      }
    };
    await Promise.allSettled(upTo(4).map(keepOrdering));
    // Its replacement makes every device refetch what it had not told of.
    await serve('replacement', { clock });
    expect(await device.closed).toBe(1013);

    const listed = await readAllPages((cursor) => shop.api.orders.list({ query: { cursor } }));
    const ids = listed.items.map(({ id }) => id);
    expect(acknowledged.length).toBeGreaterThanOrEqual(20);
    expect(ids).toEqual(expect.arrayContaining(acknowledged));
    relay.answer = () => 200;
    clock.ahead = 16_000;
    await survivor.runJobs();
    const alerts = relay.delivered.filter(({ data }) => data.kind === 'new_order');
    expect(alerts.map(({ data }) => data.orderId).sort()).toEqual(ids.sort());
  });
});
