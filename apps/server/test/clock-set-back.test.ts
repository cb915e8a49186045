// The server is stopped, its clock is set back an hour, and it is started again.
import { HOUR } from '@roq/domain';
import { expect, test, vi } from 'vitest';
import { openShop } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();

// Within one process, the library's ids never go back. After a restart they do.
vi.mock('uuid', async (original) => {
  const uuid = await original<typeof import('uuid')>();
  return { ...uuid, v7: (options) => uuid.v7(options ?? { msecs: world.clock.now() }) };
});

test('the newest sign-in code works', async () => {
  const { auth } = world.anonymous;
  const email = 'ana@example.com';
  await auth.requestCode({ body: { email } });
  world.clock.advance(-HOUR);
  await auth.requestCode({ body: { email } });
  const body = { email, code: world.codeFor(email) };
  expect(await outcomeOf(auth.verifyCode({ body }))).toBe('ok');
});

test("a member's push token is still the newest", async () => {
  const { api, owner } = await openShop(world);
  await api.devices.register({ body: { pushToken: 'old' } });
  world.clock.advance(-HOUR);
  await (await world.signIn(owner.email)).api.devices.register({ body: { pushToken: 'new' } });
  expect((await api.auth.me()).member.pushToken).toBe('new');
});
