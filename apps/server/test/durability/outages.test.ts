import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readAllPages } from '@roq/client';
import { expect, onTestFinished } from 'vitest';
import { postgresInstalled, startCluster } from '../support/cluster';
import { withClient } from '../support/storage';
import { onPostgres, shopOn, test } from './fixture';
import { cart, insist, recorded, visit, whole, type Shop } from './shop';

const FAULTY_DISK = fileURLToPath(new URL('../support/faulty-disk.cjs', import.meta.url));

/** Orders until one is refused, mends the fault, and checks that each is there exactly once. */
async function orderThrough(shop: Shop, fail: () => void, mend: (refusal: unknown) => unknown) {
  const openOrders = async () => {
    const { items } = await readAllPages((cursor) => shop.api.orders.list({ query: { cursor } }));
    return items.map(({ id }) => id).sort();
  };
  const acknowledged = await openOrders();
  fail();
  for (let refused = false; !refused;) {
    const order = { body: cart(shop), idempotencyKey: randomUUID() };
    const { id } = await shop.api.orders.create(order).catch(async (refusal) => {
      refused = true;
      await mend(refusal);
      return insist(() => shop.api.orders.create(order));
    });
    acknowledged.push(id);
  }
  expect(await openOrders()).toEqual(acknowledged.sort());
}

test.skipIf(onPostgres)(
  'a failing disk is reported, and loses nothing',
  async ({ run, database }) => {
    const DISK_FAULT = join(database.env.DATA_DIR!, 'fault');
    // A cold start on a full disk is tried again, like any later one.
    mkdirSync(database.env.DATA_DIR!, { recursive: true });
    writeFileSync(DISK_FAULT, 'no-writes');
    const server = run([], { DISK_FAULT, NODE_OPTIONS: `--require "${FAULTY_DISK}"` });
    await server.printed(/Starting it again/);
    rmSync(DISK_FAULT);
    const shop = await shopOn(server);
    const before = await visit(shop, 100);

    for (const [fault, message] of [
      ['full', /No space left on device/],
      ['no-writes', /database stopped: .*No space left on device/],
      ['no-sync', /database stopped: a write did not reach the disk/],
    ] as const) {
      const fail = () => writeFileSync(DISK_FAULT, fault);
      await orderThrough(shop, fail, async (refusal) => {
        expect(refusal).toMatchObject(fault === 'full' ? { status: 503 } : { code: 'unreachable' });
        await expect(shop.api.system.health()).rejects.toThrow();
        await server.printed(message);
        rmSync(DISK_FAULT);
      });
    }
    expect(await recorded(shop.api, before)).toEqual(whole(before));
    expect(await shop.api.system.health()).toEqual({ status: 'ok' });

    await server.stop();
    writeFileSync(DISK_FAULT, 'no-writes');
    const cold = run([], { DISK_FAULT, NODE_OPTIONS: `--require "${FAULTY_DISK}"` });
    await cold.printed(/Starting it again/);
    rmSync(DISK_FAULT);
    expect((await fetch(`${await cold.url()}/health`)).status).toBe(200);
  },
);

test.runIf(onPostgres && postgresInstalled())(
  'a restarted PostgreSQL is a 503, and then service goes on, under a plain owner login',
  async ({ run }) => {
    const cluster = await startCluster();
    onTestFinished(cluster.remove);
    await withClient(cluster.url, async (client) => {
      await client.query('CREATE ROLE shop LOGIN');
      await client.query('CREATE DATABASE shop OWNER shop');
    });
    const DATABASE_URL = `postgres://shop@${new URL(cluster.url).host}/shop`;
    const shop = await shopOn(run(['--no-restart'], { DATABASE_URL }));
    const before = await visit(shop, 100);

    for (const mode of ['fast', 'immediate']) {
      const fail = () => cluster.stop(mode);
      await orderThrough(shop, fail, async (refusal) => {
        expect(refusal).toMatchObject({ status: 503 });
        await expect(shop.api.system.health()).rejects.toMatchObject({ status: 503 });
        cluster.start();
      });
    }
    expect(await recorded(shop.api, before)).toEqual(whole(before));
  },
);
