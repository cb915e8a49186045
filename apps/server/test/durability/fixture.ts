import { test as base, vi } from 'vitest';
import { roq, type Roq } from '../support/process';
import { testEnv, type TestEnv } from '../support/storage';
import { openShop, signIn } from './shop';

// These start many processes and databases.
vi.setConfig({ testTimeout: 180_000 });

export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

type Run = (args?: string[], env?: Record<string, string>) => Roq;

/** `run` starts `roq` on the test's own database. Whatever it started ends with the test. */
export const test = base.extend<{ database: TestEnv; run: Run }>({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from the pattern
  database: async ({}, use) => {
    const database = await testEnv();
    await use(database);
    await database.cleanUp();
  },
  run: async ({ database }, use) => {
    const started: Roq[] = [];
    await use((args = [], env = {}) => {
      started.push(roq(args, { ...database.env, ...env }));
      return started.at(-1)!;
    });
    await Promise.all(started.map((each) => each.stop('SIGKILL')));
  },
});

export async function shopOn(server: Roq) {
  return openShop(await server.url(), await signIn(server));
}
