// Thirty days of service on the embedded database, by a clock that this script moves. Memory must
// stay flat, and the folder must grow no faster than the records that are kept.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { DAY, MINUTE } from '@roq/domain';
import { readSettings } from '../src/settings';
import { folderBytes } from '../src/storage/embedded/snapshot';
import { vacuumIfDue } from '../src/storage/embedded/upkeep';
import { openStorage } from '../src/storage/open';
import { openShop, visit } from '../test/durability/shop';
import { embeddedEnv, silentLog } from '../test/support/storage';
import { startWorld } from '../test/support/world';

const VISITS_A_DAY = Number(process.env.VISITS_A_DAY ?? 150);
/** By then the pruned tables have reached their steady size. */
const SETTLED_DAY = 10;
/** A ticket, a customer, their order and its bill, and a third of a dinner, with their indexes. */
const BYTES_A_VISIT = 9_000;

const { env, cleanUp } = await embeddedEnv();
const storage = await openStorage(readSettings(env), silentLog);
const world = await startWorld({ env, storage });
const shop = await openShop(world.url, (await world.signIn()).token);
const table = await shop.api.tables.create({ body: { name: '1', seats: 4 } });
await shop.api.menuItems.update({ params: shop.dish, body: { channels: ['dine_in', 'takeout'] } });

/** Its table, sitting, bill and rounds are rewritten many times, which is what bloats a folder. */
async function dinner(): Promise<void> {
  const { sittings, orders, bills } = shop.api;
  const party = await sittings.create({ body: { tableIds: [table.id], guests: 2 } });
  for (const qty of [2, 1]) {
    const lines = [{ itemId: shop.dish.id, qty }];
    const params = await orders.create({
      body: { channel: 'dine_in', sittingId: party.id, lines },
    });
    for (const state of ['done', 'served'] as const) {
      await orders.markLines({ params, body: { lineNos: [1], state } });
    }
  }
  for (const params of (await sittings.get({ params: party })).bills) {
    await bills.checkout({ params, body: { expectedTotalCents: params.totalCents } });
  }
}

const megabytes = (bytes: number): number => Math.round(bytes / 1e5) / 10;
const size = async (name: string): Promise<number> =>
  megabytes(await folderBytes(join(env.DATA_DIR!, 'database', name)));

const days = [];
for (let day = 1; day <= 30; day++) {
  for (let count = 1; count <= VISITS_A_DAY; count++) {
    await visit(shop, 3000);
    if (count % 3 === 0) await dinner();
    world.clock.advance(4 * MINUTE);
    if (count % 15 === 0)
      await world
        .runJobs()
        .then(() => vacuumIfDue(storage.pool))
        .then(storage.settle);
  }
  world.clock.advance(DAY - VISITS_A_DAY * 4 * MINUTE);
  globalThis.gc?.();
  const { rss, heapUsed } = process.memoryUsage();
  const [tables, log] = [await size('base'), await size('pg_wal')];
  days.push({ rss: megabytes(rss), heap: megabytes(heapUsed), tables, log });
  console.log(`Day ${day}, in MB:`, days.at(-1));
}
await world.close();
await storage.close();
await cleanUp();

const [settled, last] = [days[SETTLED_DAY - 1]!, days.at(-1)!];
const visits = (days.length - SETTLED_DAY) * VISITS_A_DAY;
assert.ok(last.heap - settled.heap < 15, 'The heap keeps growing.');
assert.ok(last.rss - settled.rss < 60, 'The process keeps growing.');
assert.ok(
  last.tables - settled.tables < megabytes(visits * BYTES_A_VISIT),
  'The tables are bloating.',
);
assert.ok(last.log < 100, 'The log is not being recycled.');
console.log('Memory stayed flat, and the folder grew only with the records.');
