import fs from 'node:fs/promises';
import { DAY, MINUTE } from '@roq/domain';
import { afterEach, expect, test, vi } from 'vitest';
import { smallPhoto } from './support/photos';
import { openShop, type Shop } from './support/shop';
import { silentLog } from './support/storage';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld({ log: silentLog });
afterEach(() => void vi.restoreAllMocks());

async function mailedAfter(wait: number, { owner }: Shop) {
  world.clock.advance(wait);
  await world.runJobs();
  return world.mails.filter(({ to }) => to === owner.email).map(({ subject }) => subject);
}

test('as the disk fills, the owner is told, then photos stop, then /health fails', async () => {
  const shop = await openShop(world);
  const { api } = shop;
  async function withFree(megabytes: number) {
    vi.spyOn(fs, 'statfs').mockResolvedValue({ bavail: megabytes, bsize: 1e6 } as never);
    return [
      (await api.system.warnings()).items.map(({ kind }) => kind).join(),
      await outcomeOf(api.media.upload({ body: smallPhoto })),
      await outcomeOf(api.system.health()),
    ];
  }
  expect(await withFree(5_000)).toEqual(['', 'ok', 'ok']);
  expect(await withFree(1_500)).toEqual(['disk_low', 'ok', 'ok']);
  expect(await mailedAfter(0, shop)).toEqual([]);
  expect(await mailedAfter(2 * MINUTE, shop)).toEqual(["The server's disk is nearly full"]);
  expect(await withFree(900)).toEqual(['disk_low', '422 limit_reached', 'ok']);
  expect(await outcomeOf(shop.order())).toBe('ok');
  expect(await withFree(0)).toEqual(['disk_low', '422 limit_reached', '503 database_unavailable']);
});

test('a failed backup is shown and mailed each day, until one succeeds', async () => {
  const shop = await openShop(world);
  const { health } = world.server.services;
  health.backupFailure = 'The disk is not there.';
  expect((await shop.api.system.warnings()).items).toMatchObject([
    { detail: health.backupFailure },
  ]);
  expect(await mailedAfter(DAY, shop)).toEqual(['The daily backup failed']);
  expect(await mailedAfter(DAY / 2, shop)).toHaveLength(1);
  expect(await mailedAfter(DAY / 2, shop)).toHaveLength(2);
  health.backupFailure = null;
  expect(await mailedAfter(DAY, shop)).toHaveLength(2);
});
