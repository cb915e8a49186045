import fs from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { readSettings } from '../../src/settings';
import { copyingDir, lockFolder } from '../../src/storage/embedded/folder';
import { folderBytes } from '../../src/storage/embedded/snapshot';
import { vacuumIfDue } from '../../src/storage/embedded/upkeep';
import { asLogin } from '../../src/storage/login';
import { openEngine, openStorage } from '../../src/storage/open';
import { embeddedEnv, silentLog, type TestEnv } from '../support/storage';

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database', () => {
  let database: TestEnv;
  const path = (...parts: string[]) => join(database.env.DATA_DIR!, 'database', ...parts);
  const open = () => openStorage(readSettings(database.env), silentLog);

  async function openWithTable() {
    const engine = await openEngine(readSettings(database.env));
    await asLogin(engine, (client) =>
      client.query(`CREATE TABLE tally (n int, filler text);
        INSERT INTO tally SELECT 0, repeat('x', 1000) FROM generate_series(1, 2000)`),
    );
    await engine.close();
    return open();
  }

  beforeEach(async () => {
    database = await embeddedEnv();
  });
  afterEach(async () => {
    vi.restoreAllMocks();
    await database.cleanUp();
  });

  test('syncs its log to the disk before it acknowledges each commit', async () => {
    const storage = await openWithTable();
    const synced: number[] = [];
    const { fsyncSync } = fs;
    vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
      fsyncSync(descriptor);
      synced.push(fs.fstatSync(descriptor).ino);
    });

    for (let commit = 0; commit < 20; commit++) {
      synced.length = 0;
      await storage.pool.query('INSERT INTO tally VALUES ($1)', [commit]);
      const log = fs
        .readdirSync(path('pg_wal'))
        .map((name) => fs.statSync(path('pg_wal', name)).ino);
      expect(synced.filter((file) => log.includes(file))).not.toHaveLength(0);
    }
    await storage.close();
  });

  test('stops growing when the same rows are rewritten', async () => {
    const storage = await openWithTable();
    async function sizeAfter(rounds: number) {
      for (let round = 0; round < rounds; round++) {
        await storage.pool.query('UPDATE tally SET n = n + 1');
        await vacuumIfDue(storage.pool);
        await storage.settle();
      }
      return { tables: await folderBytes(path('base')), log: await folderBytes(path('pg_wal')) };
    }

    const settled = await sizeAfter(5);
    // Without upkeep, each round adds 2 MB to the tables and as much to the log.
    const later = await sizeAfter(60);
    await storage.close();
    expect(later.tables - settled.tables).toBeLessThan(3e6);
    expect(later.log).toBeLessThan(90e6);
  });

  test('puts a checkpoint off while a backup is copying', async () => {
    const storage = await openWithTable();
    const control = () => fs.readFileSync(path('global', 'pg_control'), 'hex');
    const copied = await lockFolder(copyingDir(database.env.DATA_DIR!), '');
    const before = control();
    await storage.pool.query('UPDATE tally SET n = n + 1');
    await storage.settle();
    const whileCopying = control();
    copied();
    await storage.settle();
    const afterwards = control();
    await storage.close();
    expect(whileCopying).toBe(before);
    expect(afterwards).not.toBe(before);
  });

  test("refuses another PostgreSQL version's folder untouched", async () => {
    fs.writeFileSync(path('PG_VERSION'), '99\n');
    const control = fs.readFileSync(path('global', 'pg_control'));
    await expect(open()).rejects.toThrow(/format of PostgreSQL 99/);
    expect(fs.readFileSync(path('global', 'pg_control'))).toEqual(control);
  });
});
