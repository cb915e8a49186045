import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { readSettings } from '../../src';
import { openStorage, type Storage } from '../../src/storage/open';
import { silentLog, testEnv, type TestEnv } from './storage';
import { startWorld, type WorldOptions } from './world';

/** One database for a file whose tests each need a server with other settings. */
export function useSharedDatabase() {
  let database: TestEnv;
  let storage: Storage;
  beforeAll(async () => {
    database = await testEnv();
    storage = await openStorage(readSettings(database.env), silentLog);
  });
  afterAll(async () => {
    await storage.close();
    await database.cleanUp();
  });

  /** The server stops with the test, if not before. */
  return async function serve({ env, ...options }: WorldOptions = {}) {
    const world = await startWorld({ storage, ...options, env: { ...database.env, ...env } });
    let closed: Promise<void>;
    const close = () => (closed ??= world.close());
    onTestFinished(close);
    return { ...world, close };
  };
}
