import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { readSettings } from '../src/settings';
import { asLogin } from '../src/storage/login';
import { openEngine, openStorage, type Storage } from '../src/storage/open';
import { silentLog, testEnv, type TestEnv } from './support/storage';

let database: TestEnv;
let storage: Storage;

async function runAsLogin(sql: string) {
  const engine = await openEngine(readSettings(database.env));
  return asLogin(engine, (client) => client.query(sql)).finally(() => engine.close());
}

beforeAll(async () => {
  database = await testEnv();
  await runAsLogin(`
    CREATE TABLE notes (id int PRIMARY KEY, store text);
    INSERT INTO notes VALUES (1, 'a'), (2, 'b');
    ALTER TABLE notes ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY;
    CREATE POLICY own ON notes USING (current_setting('roq.scope', true) = store)`);
});
afterAll(() => database.cleanUp());

describe('an open database', () => {
  beforeAll(async () => {
    storage = await openStorage(readSettings(database.env), silentLog);
  });
  afterAll(() => storage.close());

  test('columns arrive as the API sends them', async () => {
    const { rows } = await storage.pool.query(`
      SELECT 5000000000::int8 AS big, 1.5::numeric AS mean, date '2027-03-14' AS day,
        timestamptz '2027-03-14 09:00+09' AS whole, timestamptz '2027-03-14 00:00:01.5Z' AS half,
        timestamptz '2027-03-14 00:00:01.123456Z' AS fine, '{"a":["牛肉麵🍜"]}'::jsonb AS doc`);
    expect(rows[0]).toEqual({
      big: 5_000_000_000,
      mean: 1.5,
      day: '2027-03-14',
      whole: '2027-03-14T00:00:00.000Z',
      half: '2027-03-14T00:00:01.500Z',
      fine: '2027-03-14T00:00:01.123Z',
      doc: { a: ['牛肉麵🍜'] },
    });
  });

  test('pipelined prepared queries each get their own answer, around failures too', async () => {
    const client = await storage.pool.connect();
    const divide = (by: number) =>
      client.query({ name: 'divide', text: 'SELECT 12 / $1::int AS n', values: [by] });
    const results = await Promise.allSettled([
      divide(1),
      divide(0),
      client.query('SELECT FROM nowhere WHERE 1 = $1', [1]),
      client.query('BEGIN'),
      divide(2),
      divide(0),
      divide(3),
      client.query('ROLLBACK'),
      divide(4),
    ]);
    client.release();
    expect(
      results.map((each) =>
        each.status === 'rejected' ? each.reason.code : each.value.rows[0]?.n,
      ),
    ).toEqual([12, '22012', '42P01', undefined, 6, '22012', '25P02', undefined, 3]);
  });

  test('a large value makes the round trip', async () => {
    const photo = Buffer.alloc(3_000_000, 'dish');
    const { rows } = await storage.pool.query('SELECT $1::bytea AS photo', [photo]);
    expect(photo.equals(rows[0].photo)).toBe(true);
  });

  test('clients are bound by row-level security, and inherit nothing from a dropped one', async () => {
    const dropped = await storage.pool.connect();
    await dropped.query(`SET roq.scope = 'a'`);
    expect((await dropped.query('SELECT id FROM notes')).rows).toEqual([{ id: 1 }]);
    await dropped.query(`BEGIN; INSERT INTO notes VALUES (3, 'a')`);
    dropped.release(true);

    const next = await storage.pool.connect();
    expect((await next.query('SELECT id FROM notes')).rows).toEqual([]);
    await next.query(`SET roq.scope = 'a'`);
    expect((await next.query('SELECT id FROM notes')).rows).toEqual([{ id: 1 }]);
    next.release();
  });
});

test('data from a newer release is refused untouched', async () => {
  const read = async () => (await runAsLogin('SELECT name FROM schema_migrations')).rows;
  await runAsLogin(`UPDATE schema_migrations SET name = 'renamed_' || name;
    INSERT INTO schema_migrations VALUES ('9999_future.sql')`);
  const before = await read();
  await expect(openStorage(readSettings(database.env), silentLog)).rejects.toThrow(/newer release/);
  expect(await read()).toEqual(before);
});
