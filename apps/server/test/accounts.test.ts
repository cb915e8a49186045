import { DAY, MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { authenticator } from './support/authenticator';
import { furnish } from './support/furnish';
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
    return world.mails.at(-1).subject.split(' ')[0];
  }
  const longCode = () => /\d{4}(-\d{4}){3}/.exec(world.mails.at(-1).text)[0];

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
    world.clock.advance(MINUTE);
    const refused = await send(world.url, 'POST /auth/otp/verify', {
      body: { email, code: '123456' },
    });
    expect(refused.headers.get('Retry-After')).toBe(String((DAY - MINUTE) / 1000));

    const forTheOwner = await codeFor(email);
    expect(forTheOwner).toBe(longCode());
    expect(await outcomeOf(verify(email, forTheOwner))).toBe('ok');
    expect(await outcomeOf(verify(email, '123456'))).toBe('429 rate_limited');
    world.clock.advance(DAY);
    expect(await codeFor(email)).toMatch(/^\d{6}$/);
  });

  test('has a long twin, which no guesses and no newer mail can spoil, and which works once', async () => {
    const email = newAddress();
    const code = await codeFor(email);
    const long = longCode();
    for (let tries = 0; tries < 6; tries++) {
      expect(await outcomesOf(verify(email, another(code)), verify(email, '0'.repeat(16)))).toEqual(
        ['401 wrong_code', '401 wrong_code'],
      );
    }
    const newer = await codeFor(email);
    expect(await outcomeOf(verify(newAddress(), long))).toBe('401 wrong_code');
    expect(await outcomesOf(verify(email, long), verify(email, long))).toEqual([
      '401 wrong_code',
      'ok',
    ]);
    expect(await outcomeOf(verify(email, newer))).toBe('401 wrong_code');
    await codeFor(email);
    world.clock.advance(10 * MINUTE);
    expect(await outcomeOf(verify(email, longCode()))).toBe('401 wrong_code');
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

test('a passkey signs in from this site only, with a fresh challenge, until it is removed', async () => {
  const { api, email } = await world.signIn();
  const { passkeys } = world.anonymous;
  const origin = world.server.services.publicUrl();
  const key = authenticator();
  const { id } = await api.passkeys.register({
    body: key.create(await api.passkeys.registerOptions(), origin),
  });

  const body = key.get(await passkeys.signInOptions(), origin);
  const { token } = await passkeys.signIn({ body });
  expect((await world.apiFor(token).auth.me()).user.email).toBe(email);

  const refused = async (answer: typeof body) =>
    expect(await outcomeOf(passkeys.signIn({ body: answer }))).toBe('422 passkey_refused');
  await refused(body);
  await refused({ ...body, challengeId: (await passkeys.signInOptions()).challengeId });
  await refused(key.get(await passkeys.signInOptions(), 'https://example.com'));
  await refused(authenticator(body.credential.id).get(await passkeys.signInOptions(), origin));
  const stale = await passkeys.signInOptions();
  world.clock.advance(6 * MINUTE);
  await refused(key.get(stale, origin));
  await api.passkeys.remove({ params: { id } });
  await refused(key.get(await passkeys.signInOptions(), origin));
});

test('a session lasts sixty days from its last use', async () => {
  const [used, idle] = [await world.signIn(), await world.signIn()];
  world.clock.advance(59 * DAY);
  await used.api.auth.me();
  world.clock.advance(2 * DAY);
  expect(await outcomeOf(used.api.auth.me())).toBe('ok');
  expect(await outcomeOf(idle.api.auth.me())).toBe('401 unauthorized');
});

test("a test alert can be read for a minute, by its own member's devices alone", async () => {
  const shop = await openShop(world);
  const staff = await shop.addStaff();
  await shop.api.devices.testAlert();
  const latest = await shop.api.devices.testAlert();
  expect((await shop.api.devices.testAlerts()).items).toEqual([latest]);
  expect((await staff.api.devices.testAlerts()).items).toEqual([]);
  world.clock.advance(MINUTE);
  expect((await shop.api.devices.testAlerts()).items).toEqual([]);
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
    expect(await late.api.auth.me()).toMatchObject({
      invites: [],
      expiredInvites: [{ storeName: 'Juniper Noodle Bar' }],
    });
    expect(await outcomeOf(accept(late, expired))).toBe('422 invite_expired');
  });
});

test('staff can leave a store, stay signed in, and join another', async () => {
  const [former, next] = [await openShop(world), await openShop(world)];
  const { api, email } = await former.addStaff();
  const invite = await next.api.invites.create({ body: { email } });
  expect(await outcomeOf(former.api.members.leave())).toBe('422 last_owner');

  await api.members.leave();
  expect(await outcomeOf(api.orders.list())).toBe('403 no_store');
  expect((await former.api.members.list()).items).toHaveLength(1);
  expect((await api.invites.accept({ body: { inviteId: invite.id } })).storeId).toBe(next.id);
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

test('an account is told that it was removed, or that its store was deleted, until it has another', async () => {
  const shop = await openShop(world);
  const { name } = shop.store;
  const [cook, waiter] = [await shop.addStaff(), await shop.addStaff()];
  await shop.api.members.remove({ params: cook.member });
  await shop.api.stores.remove({ params: shop.store, body: { name } });
  const told = async ({ api }) => (await api.auth.me()).formerStore;
  expect(await told(await world.signIn(cook.email))).toEqual({ name, reason: 'removed' });
  expect(await told(waiter)).toEqual({ name, reason: 'deleted' });
  expect(await told(shop.owner)).toBeNull();
  await waiter.api.stores.create({ body: shop.store });
  expect(await told(waiter)).toBeNull();
});
