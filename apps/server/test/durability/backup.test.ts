import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished } from 'vitest';
import { backUp } from '../../src/backup/back-up';
import { listTables } from '../../src/backup/catalog';
import { restore } from '../../src/backup/restore';
import { readSettings } from '../../src/settings';
import { asLogin } from '../../src/storage/login';
import { openEngine } from '../../src/storage/open';
import { furnish } from '../support/furnish';
import { embeddedEnv, type TestEnv } from '../support/storage';
import { startWorld } from '../support/world';
import { onPostgres, shopOn, test } from './fixture';
import { recorded, visit, whole, type Visit } from './shop';

const RELEASES = join(import.meta.dirname, 'releases');

/** Every row of every table, read as a superuser. */
async function contents({ env }: TestEnv) {
  const engine = await openEngine(readSettings(env));
  return asLogin(engine, async (client) => {
    const tables: Record<string, unknown[]> = {};
    for (const { name } of await listTables(client)) {
      tables[name] = (
        await client.query(`SELECT t::text COLLATE "C" FROM ${name} t ORDER BY 1`)
      ).rows;
    }
    return tables;
  }).finally(() => engine.close());
}

async function anotherDatabase() {
  const database = await embeddedEnv();
  onTestFinished(database.cleanUp);
  return database;
}

test('every record and photo moves to another database, and back', async ({ database }) => {
  const world = await startWorld({ env: database.env });
  const shop = await furnish(world);
  await shop.addDish('ข้าว "\\N" \\ 🍜', 100, { description: 'one\ntwo\u2028three' });
  const settings = readSettings(database.env);
  await expect(restore(settings, (await backUp(settings)).file, true)).rejects.toThrow(/is using/);
  await world.close();
  const original = await contents(database);

  const other = await anotherDatabase();
  await restore(readSettings(other.env), (await backUp(settings)).file);
  expect(await contents(other)).toEqual(original);

  const { file } = await backUp(readSettings(other.env));
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(backUp(settings, file)).rejects.toThrow(/exists already/);
  await expect(restore(settings, file)).rejects.toThrow(/holds data already/);

  const bytes = readFileSync(file);
  const newer = gunzipSync(bytes).toString().replace('.sql"]', '.sql","9999_future.sql"]');
  for (const [content, refusal] of [
    [bytes.subarray(0, -200), /damaged/],
    ['soup', /damaged/],
    [gzipSync(newer), /newer release/],
  ] as const) {
    writeFileSync(`${file}.bad`, content);
    await expect(restore(settings, `${file}.bad`, true)).rejects.toThrow(refusal);
  }
  expect(await contents(database)).toEqual(original);

  const { replaced } = await restore(settings, file, true);
  expect(statSync(replaced!).size).toBeGreaterThan(0);
  expect(await contents(database)).toEqual(original);
});

test.skipIf(onPostgres)(
  'a backup under load holds all that came before it',
  async ({ run, database }) => {
    const shop = await shopOn(run());
    const visits: Visit[] = [];
    for (let spend = 1; spend <= 10; spend++) visits.push(await visit(shop, spend));

    const file = join(database.env.DATA_DIR!, 'live.jsonl.gz');
    let saving = true;
    const backup = run(['backup', file]).ended.finally(() => (saving = false));
    while (saving) await visit(shop, 0);
    expect(await backup).toMatchObject({ code: 0 });

    const { env } = await anotherDatabase();
    expect(await run(['restore', file], env).ended).toMatchObject({ code: 0 });
    const world = await startWorld({ env });
    for (const each of visits) {
      expect(await recorded(world.apiFor(shop.token), each)).toEqual(whole(each));
    }
    await world.close();
  },
);

test.for(readdirSync(RELEASES))(
  'the data of release %s opens whole',
  async (name, { database }) => {
    await restore(readSettings(database.env), join(RELEASES, name));
    const world = await startWorld({ env: database.env });
    const { api } = await world.signIn('keeper@example.com');

    const [dish] = (await api.menuItems.list()).items.filter(({ photoUrl }) => photoUrl);
    expect(dish).toMatchObject({ name: '牛肉麵🍜', priceCents: 1400 });
    expect((await fetch(world.url + dish!.photoUrl)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
    expect((await api.orders.list()).items).toMatchObject([{ number: '1', totalCents: 1600 }]);
    expect(await api.reports.history()).toMatchObject({ ordersCents: 1250, spendCents: 4200 });
    expect((await api.reservations.list({ query: { date: '2027-01-06' } })).items).toHaveLength(1);
    const lines = [{ itemId: dish!.id, qty: 1 }];
    expect((await api.orders.create({ body: { channel: 'takeout', lines } })).number).toBe('3');
    await world.close();
  },
);
