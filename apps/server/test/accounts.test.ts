import { DAY, HOUR, MINUTE } from '@roq/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { furnish } from './support/furnish';
import { photoForm, picture, smallPhoto } from './support/photos';
import { query, rowsOf, send } from './support/raw';
import { openShop } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();

describe('a sign-in code', () => {
  const newAddress = () => `${crypto.randomUUID()}@example.com`;
  const verify = (email: string, code: string) =>
    world.anonymous.auth.verifyCode({ body: { email, code } });
  const another = (code: string) => String((Number(code) + 1) % 1e6).padStart(6, '0');
  async function codeFor(email: string) {
    expect(await world.anonymous.auth.requestCode({ body: { email } })).toEqual({
      delivery: 'mail',
    });
    return world.mails.at(-1).subject.slice(0, 6);
  }

  test('reaches one account however it and the address are typed', async () => {
    const inScript = (zero: number) => (code: string) =>
      code.replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
    const forms = [
      (code: string) => ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
      (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`,
      inScript(0xff10),
      inScript(0x660),
    ];
    const users = new Set();
    for (const typed of forms) {
      const { token } = await verify('ANA@example.com', typed(await codeFor('  Ana@Example.COM ')));
      users.add((await world.apiFor(token).auth.me()).user.id);
    }
    expect(users.size).toBe(1);
    expect(world.mails.at(-1).to).toBe('ana@example.com');
  });

  test('works once, for its own address, and only while it is the newest', async () => {
    const email = newAddress();
    const [older, code] = [await codeFor(email), await codeFor(email)];
    if (older !== code) expect(await outcomeOf(verify(email, older))).toBe('401 wrong_code');
    expect(await outcomeOf(verify(newAddress(), code))).toBe('401 wrong_code');
    expect(await outcomesOf(verify(email, code), verify(email, code))).toEqual([
      '401 wrong_code',
      'ok',
    ]);
  });

  test('expires after ten minutes', async () => {
    const email = newAddress();
    for (const [wait, outcome] of [
      [10 * MINUTE - 1, 'ok'],
      [10 * MINUTE, '401 wrong_code'],
    ] as const) {
      const code = await codeFor(email);
      world.clock.advance(wait);
      expect(await outcomeOf(verify(email, code))).toBe(outcome);
    }
  });

  test('allows five tries, and an address thirty a day, however many come at once', async () => {
    const email = newAddress();
    for (let round = 1; round <= 6; round++) {
      const code = await codeFor(email);
      await outcomesOf(...Array.from({ length: 8 }, () => verify(email, another(code))));
      expect(await outcomeOf(verify(email, code))).toBe(
        round < 6 ? '401 wrong_code' : '429 rate_limited',
      );
    }
    expect(await outcomeOf(verify(email, await codeFor(email)))).toBe('429 rate_limited');
    world.clock.advance(DAY);
    expect(await outcomeOf(verify(email, await codeFor(email)))).toBe('ok');
  });

  test('is never stored as it is, and nor is any token', async () => {
    const shop = await furnish(world);
    const email = newAddress();
    const code = await codeFor(email);
    const [stored] = await query(world, `SELECT * FROM sign_in_codes WHERE email = '${email}'`);
    expect(Object.values(stored)).not.toContain(code);
    for (const { token } of [shop.owner, shop.guest.session, shop.display]) {
      expect(await rowsOf(world, token)).toEqual([]);
    }
    const retry = shop.api.displays.create({ body: { name: 'Door' }, idempotencyKey: 'door' });
    expect(await retry).toEqual(shop.display);
  });
});

test('a session lasts sixty days from its last use', async () => {
  const [used, idle] = [await world.signIn(), await world.signIn()];
  world.clock.advance(59 * DAY);
  await used.api.auth.me();
  world.clock.advance(2 * DAY);
  expect(await outcomeOf(used.api.auth.me())).toBe('ok');
  expect(await outcomeOf(idle.api.auth.me())).toBe('401 unauthorized');
});

test("a member's push token is the newest, and goes with its session or its phone", async () => {
  const shop = await openShop(world);
  const phone = await shop.addStaff();
  const [tablet, watch] = [await world.signIn(phone.email), await world.signIn(phone.email)];
  const register = ({ api }, pushToken: string) => api.devices.register({ body: { pushToken } });
  const tokens = async () =>
    (await shop.api.members.list()).items.map(({ pushToken }) => pushToken);

  await register(phone, 'phone');
  await register(tablet, 'tablet');
  await register(watch, 'watch');
  expect(await tokens()).toEqual([null, 'watch']);
  await watch.api.auth.signOut();
  expect(await outcomeOf(watch.api.auth.me())).toBe('401 unauthorized');
  expect(await tokens()).toEqual([null, 'tablet']);
  await register(shop.owner, 'tablet');
  expect(await tokens()).toEqual(['tablet', 'phone']);

  await shop.api.members.remove({ params: { id: phone.member.id } });
  expect(await query(world, `SELECT FROM devices WHERE "pushToken" = 'phone'`)).toEqual([]);
  expect(await outcomeOf(tablet.api.orders.list())).toBe('401 unauthorized');
});

describe('an invite', () => {
  const accept = ({ api }, { id }: { id: string }) =>
    api.invites.accept({ body: { inviteId: id } });

  test('admits its own address once, as staff, and not again after a removal', async () => {
    const { api, id } = await openShop(world);
    const cook = await world.signIn();
    const invite = await api.invites.create({ body: { email: cook.email.toUpperCase() } });
    await world.runJobs();
    expect(world.mails.filter(({ to }) => to === cook.email)).toMatchObject([
      { subject: 'Join Juniper Noodle Bar' },
    ]);
    expect((await cook.api.auth.me()).invites).toMatchObject([{ id: invite.id }]);

    expect(await outcomesOf(accept(cook, invite), accept(cook, invite))).toEqual([
      '422 invite_expired',
      'ok',
    ]);
    const { member } = await cook.api.auth.me();
    expect(member).toMatchObject({ role: 'staff', storeId: id });
    await api.members.remove({ params: { id: member.id } });
    expect(await outcomeOf(accept(await world.signIn(cook.email), invite))).toBe(
      '422 invite_expired',
    );
  });

  test('is of no use once expired or revoked, or to a member of another store', async () => {
    const [{ api }, other] = [await openShop(world), await openShop(world)];
    const [late, dropped] = [await world.signIn(), await world.signIn()];
    const invite = ({ email }) => api.invites.create({ body: { email } });
    const [expired, revoked] = [await invite(late), await invite(dropped)];
    await api.invites.remove({ params: { id: revoked.id } });
    expect(await outcomeOf(accept(dropped, revoked))).toBe('404 not_found');
    expect(await outcomeOf(accept(other.owner, await invite(other.owner)))).toBe(
      '409 already_member',
    );
    world.clock.advance(7 * DAY);
    expect((await late.api.auth.me()).invites).toEqual([]);
    expect(await outcomeOf(accept(late, expired))).toBe('422 invite_expired');
  });
});

test('a store keeps an owner', async () => {
  const { api } = await openShop(world);
  const params = { id: (await api.auth.me()).member.id };
  expect(
    await outcomesOf(
      api.members.remove({ params }),
      api.members.update({ params, body: { role: 'staff' } }),
    ),
  ).toEqual(['422 last_owner', '422 last_owner']);
});

test('deleting a store takes its typed name, and leaves no row or photo', async () => {
  const shop = await furnish(world);
  const params = { id: shop.id };
  await shop.invitee.api.invites.accept({
    body: { inviteId: shop.invite.id },
    idempotencyKey: 'join',
  });
  await shop.api.menuItems.remove({ params: { id: shop.dishes.dumplings.id } });
  world.clock.advance(5 * MINUTE);
  await world.runJobs();
  const device = await shop.staff.listen();

  expect(await outcomeOf(shop.api.stores.remove({ params, body: { name: 'Juniper' } }))).toBe(
    '422 name_mismatch',
  );
  await shop.api.stores.remove({ params, body: { name: ' juniper  noodle bar' } });
  expect(await rowsOf(world, shop.id)).toEqual([]);
  expect((await fetch(world.url + shop.photo.url)).status).toBe(404);
  expect(await outcomeOf(shop.guest.menu(shop.id))).toBe('404 not_found');
  expect(await device.closed).toBe(4403);

  const body = { name: 'Second', timeZone: 'UTC', capacity: 4, hours: [] };
  const { id } = await shop.api.stores.create({ body, idempotencyKey: 'again' });
  await shop.api.stores.remove({ params: { id }, body });
  expect(await rowsOf(world, id)).toEqual([]);
});

describe('a photo', () => {
  const served = async (url: string) => sharp(await (await fetch(world.url + url)).arrayBuffer());

  test('is turned upright and shrunk, loses its location, and gets a thumbnail', async () => {
    const { api } = await openShop(world);
    const original = await picture(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    const { url } = await api.media.upload({ body: photoForm(original) });
    const stored = await (await served(url)).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(stored.exif).toBeUndefined();
    expect(await (await served(`${url}?size=thumbnail`)).metadata()).toMatchObject({
      width: 192,
      height: 192,
    });
  });

  test('that is small stays so, and a clear PNG gets a white ground', async () => {
    const { api } = await openShop(world);
    const png = await picture(40, 30, 'transparent').png().toBuffer();
    const stored = await served((await api.media.upload({ body: photoForm(png) })).url);
    expect(await stored.metadata()).toMatchObject({ width: 40, height: 30 });
    expect((await stored.stats()).channels[0].min).toBe(255);
  });

  test('is judged by its bytes, not its name', async () => {
    const { api, owner } = await openShop(world);
    const jpeg = await picture(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [
      '',
      'soup',
      svg,
      await picture(9, 9).webp().toBuffer(),
      jpeg.subarray(0, jpeg.length / 2),
    ]) {
      expect(await outcomeOf(api.media.upload({ body: photoForm(bytes) }))).toBe(
        '415 unsupported_media',
      );
    }
    const unfinished = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
    const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
    for (const request of [
      { body: new FormData() },
      { body: unfinished, headers },
      { body: '', headers },
    ]) {
      expect(
        (await send(world.url, 'POST /media', { ...request, token: owner.token })).status,
      ).toBe(400);
    }
  });

  test('is removed once nothing has used it for a day', async () => {
    const shop = await openShop(world);
    const upload = async () => (await shop.api.media.upload({ body: smallPhoto })).url;
    const urls = [await upload(), await upload(), await upload(), await upload()];
    const [onDish, onNotice, replaced] = urls;
    const dish = await shop.addDish('Bao', 500, { photoUrl: replaced });
    await shop.api.announcements.create({ body: { title: 'Bao', photoUrl: onNotice } });
    async function after(wait: number) {
      world.clock.advance(wait);
      await world.runJobs();
      return Promise.all(
        urls.map(async (url) => (await fetch(world.url + url, { method: 'HEAD' })).status),
      );
    }

    await shop.api.menuItems.update({ params: { id: dish.id }, body: { photoUrl: onDish } });
    expect(await after(23 * HOUR)).toEqual([200, 200, 200, 200]);
    expect(await after(HOUR)).toEqual([200, 200, 200, 404]);
    expect(await after(23 * HOUR)).toEqual([200, 200, 404, 404]);
  });
});

test('what is only needed for a while is pruned when that while is over', async () => {
  const shop = await furnish(world);
  await world.anonymous.auth.requestCode({ body: { email: shop.owner.email } });
  const { challengeId } = await world.anonymous.passkeys.signInOptions();
  await shop.api.devices.register({ body: { pushToken: shop.id } });
  await shop.api.menuItems.remove({ params: { id: shop.dishes.dumplings.id } });
  const { user } = await shop.api.auth.me();
  const start = world.clock.now();

  const keptFor = [
    [1, 'sign_in_codes', shop.owner.email],
    [1, 'passkey_challenges', challengeId],
    [2, 'idempotency_keys', shop.id],
    [3, 'outbox', 'New order #1'],
    [7, 'deleted_dishes', shop.id],
    [37, 'invites', shop.id],
    [60, 'sessions', user.id],
    [60, 'devices', shop.id],
    [400, 'customers', shop.guest.session.customerId],
    [400, 'subscriptions', shop.id],
  ] as const;
  for (const days of new Set(keptFor.map(([days]) => days))) {
    for (const hours of [-1, 1]) {
      world.clock.advance(start + days * DAY + hours * HOUR - world.clock.now());
      await world.runJobs();
      for (const [, table, mark] of keptFor.filter(([kept]) => kept === days)) {
        const rows = await query(
          world,
          `SELECT FROM ${table} t WHERE strpos(t::text, '${mark}') > 0`,
        );
        expect(rows.length > 0, `${table}, ${hours} h`).toBe(hours < 0);
      }
    }
  }
  expect(
    await query(world, `SELECT number FROM orders WHERE "storeId" = '${shop.id}'`),
  ).toHaveLength(1);
});
