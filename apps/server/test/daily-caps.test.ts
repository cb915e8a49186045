import { DAY, HOUR } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { digest } from '../src/secrets';
import { query, send } from './support/raw';
import { everyDay } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';
import { NOON } from './support/world';

const body = { name: 'Juniper', timeZone: 'UTC', capacity: 9, hours: everyDay('10:00', '20:00') };

describe('by default', () => {
  const world = useWorld({ env: { RATE_LIMIT: 'on' } });
  const useUp = (counter: string, acts: number) =>
    query(
      world,
      `INSERT INTO capped_acts SELECT gen_random_uuid(), '${digest(counter)}', '${NOON}' FROM generate_series(1, ${acts})`,
    );

  test('an account makes three stores a day, though it deletes each', async () => {
    const { api, token } = await world.signIn();
    for (let made = 0; made < 3; made++)
      await api.stores.remove({ params: await api.stores.create({ body }), body });
    world.clock.advance(23 * HOUR);
    const { status, headers } = await send(world.url, 'POST /stores', { token, body });
    expect([status, headers.get('Retry-After')]).toEqual([429, '3600']);
    world.clock.advance(HOUR);
    expect(await outcomeOf(api.stores.create({ body }))).toBe('ok');
  });

  test('one network makes twenty, however many accounts ask at once', async () => {
    world.clock.advance(10 * DAY);
    const accounts = await Promise.all(Array.from({ length: 22 }, () => world.signIn()));
    const outcomes = await outcomesOf(...accounts.map(({ api }) => api.stores.create({ body })));
    expect(outcomes).toEqual([...Array(2).fill('429 rate_limited'), ...Array(20).fill('ok')]);
    await query(world, 'DELETE FROM capped_acts');
  });

  test("an account's invites are capped, and the server's cap holds back only their mail", async () => {
    const [{ api }, cook] = [await world.signIn(), await world.signIn()];
    await api.stores.create({ body });
    await useUp(`invites from this account ${(await api.auth.me()).user.id}`, 48);
    await useUp('invite mails from this server ', 499);
    const invite = (email: string) => api.invites.create({ body: { email } });
    const [mailed, unmailed] = [await invite('waiter@example.com'), await invite(cook.email)];
    expect([mailed.mailFailed, unmailed.mailFailed]).toEqual([false, true]);
    expect(await outcomeOf(api.invites.update({ params: mailed }))).toBe('429 rate_limited');
    await world.runJobs();
    expect(world.mails.map(({ to }) => to)).toEqual(['waiter@example.com']);
    expect(await outcomeOf(cook.api.invites.accept({ body: { inviteId: unmailed.id } }))).toBe(
      'ok',
    );
  });
});

describe('with STORE_CREATORS', () => {
  const world = useWorld({ env: { STORE_CREATORS: 'Ana@Example.com, @example.org' } });

  test.each([
    ['ana@example.com', true],
    ['ben@example.org', true],
    ['dana@example.com', false],
    ['ben@notexample.org', false],
  ])('%s may create a store: %s', async (email, allowed) => {
    const { api } = await world.signIn(email);
    expect((await api.auth.me()).mayCreateStore).toBe(allowed);
    expect(await outcomeOf(api.stores.create({ body }))).toBe(allowed ? 'ok' : '403 forbidden');
  });
});
