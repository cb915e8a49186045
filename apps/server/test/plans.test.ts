// Calls every route and timed job on a large store, and then explains each statement that they sent.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@roq/domain';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../src/settings';
import { asLogin } from '../src/storage/login';
import { openEngine, openStorage } from '../src/storage/open';
import { furnish } from './support/furnish';
import { copyIntoPast } from './support/past';
import { operationsOf, send } from './support/raw';
import { startRelay } from './support/receivers';
import { routeRules } from './support/route-rules';
import { line, openShop } from './support/shop';
import { silentLog, testEnv } from './support/storage';
import { startWorld, type World } from './support/world';

const DAYS = 3_000;
const MOST_ROWS_READ = DAYS / 3;

/** Yesterday, with one of everything that piles up, and nothing left open. */
async function finishedDay(world: World) {
  world.clock.advance(-DAY);
  const shop = await openShop(world);
  const { api } = shop;
  const guest = await shop.customer('Noor');
  const table = await api.tables.create({ body: { name: 'Bar' } });
  await shop.servedParty(2, table.id);
  const lines = [line(shop.dishes.tea)];
  const round = await guest.order(
    shop.id,
    { channel: 'dine_in', tableCode: table.code, lines },
    'key',
  );
  await shop.advance(round, 'ready');
  await api.tables.checkout({ params: table, body: { orderIds: [round.id] } });
  const booking = await guest.reserve(shop.id, {
    name: 'Noor',
    partySize: 2,
    at: '2027-01-05T19:00:00Z',
  });
  await api.reservations.transition({
    params: booking,
    body: { expectedState: 'pending', next: 'declined' },
  });
  await api.menuItems.remove({ params: await shop.addDish('Special', 100) });
  await api.devices.register({ body: { pushToken: 'till' } });
  await api.auth.requestCode({ body: { email: shop.owner.email } });
  await api.passkeys.signInOptions();
  await world.runJobs();
  world.clock.advance(DAY);
  return shop;
}

function scansOf(node: any): { scan: string; rows: number }[] {
  const rows = (node['Actual Rows'] + (node['Rows Removed by Filter'] ?? 0)) * node['Actual Loops'];
  const scan = `${node['Node Type']} of ${node['Index Name'] ?? node['Relation Name']}`;
  return [
    ...(node['Relation Name'] ? [{ scan, rows }] : []),
    ...(node.Plans ?? []).flatMap(scansOf),
  ];
}

/** Prepared, as the server's are, so that this is the plan that it runs. */
async function explain(client: pg.ClientBase, text: string, values: unknown[]) {
  const literals = values.map((value) => {
    if (Array.isArray(value))
      return pg.escapeLiteral(`{${value.map((each) => JSON.stringify(each))}}`);
    return value === null ? 'NULL' : pg.escapeLiteral(String(value));
  });
  await client.query(`BEGIN; SET LOCAL roq.scope = 'all'; PREPARE explained AS ${text}`);
  const { rows } = await client
    .query(
      `EXPLAIN (ANALYZE, FORMAT JSON) EXECUTE explained${values.length > 0 ? `(${literals})` : ''}`,
      // A change may no longer be allowed when it is played again.
    )
    .catch((error) => (error.code.startsWith('23') ? { rows: [] } : Promise.reject(error)));
  await client.query('ROLLBACK; DEALLOCATE explained');
  return rows.flatMap((row) => scansOf(row['QUERY PLAN'][0].Plan));
}

test("no route or timed job reads through a store's past", async () => {
  const [database, relay] = [await testEnv(), await startRelay()];
  const settings = readSettings(database.env);
  const before = await startWorld({ env: database.env });
  const opened = await finishedDay(before);
  await before.close();
  const engine = await openEngine(settings);
  await asLogin(engine, (client) => copyIntoPast(client, DAYS)).finally(() => engine.close());

  const storage = await openStorage(settings, silentLog);
  const env = { ...database.env, ...relay.env, PORT: new URL(before.url).port };
  // The shop goes on with the new server.
  const world = Object.assign(before, await startWorld({ env, storage }));
  onTestFinished(async () => {
    await storage.close();
    relay.close();
    await database.cleanUp();
  });

  const sent = vi.spyOn(pg.Client.prototype, 'query');
  const shop = await furnish(world, opened);
  await shop.servedParty(2, shop.freeTable.id);
  const round = await shop.advance(
    await shop.order({ channel: 'dine_in', tableCode: shop.freeTable.code }),
    'ready',
  );
  await shop.api.tables.checkout({ params: shop.freeTable, body: { orderIds: [round.id] } });
  world.clock.advance(HOUR);
  await world.runJobs();
  const rules = routeRules(shop);
  const guest = shop.guest.session.token;
  const tokens = { customer: guest, 'own record': guest, display: shop.display.token };
  for (const [operation] of await operationsOf(world.url)) {
    const [rule, request] = rules[operation];
    if (/sign-out|members\/leave/.test(operation)) continue;
    await send(world.url, operation, { ...request, token: tokens[rule] ?? shop.owner.token });
  }
  await world.close();
  const statements = new Map<string, unknown[]>(
    sent.mock.calls.map(([call, values]: any) => [call.text ?? call, call.values ?? values ?? []]),
  );
  sent.mockRestore();

  const client = await storage.pool.connect();
  onTestFinished(() => client.release());
  const searches = [...statements].filter(([text]) =>
    /^\s*(select|update|delete|with)/i.test(text),
  );
  expect(searches.length).toBeGreaterThan(100);
  for (const [text, values] of searches) {
    const scans = await explain(client, text, values);
    expect
      .soft(
        scans.filter(({ rows }) => rows > MOST_ROWS_READ),
        text,
      )
      .toEqual([]);
  }
});

test('a statement that is planned while its table is empty is still planned for its index', async () => {
  const database = await testEnv();
  const settings = readSettings(database.env);
  await (await openStorage(settings, silentLog)).close();
  const engine = await openEngine(settings);
  await asLogin(engine, (client) => client.query('ANALYZE orders')).finally(() => engine.close());

  const storage = await openStorage(settings, silentLog);
  const client = await storage.pool.connect();
  onTestFinished(async () => {
    client.release();
    await storage.close();
    await database.cleanUp();
  });
  const scans = await explain(client, 'SELECT * FROM orders WHERE id = $1', [randomUUID()]);
  expect(scans).toEqual([{ scan: 'Index Scan of orders_pkey', rows: 0 }]);
});
