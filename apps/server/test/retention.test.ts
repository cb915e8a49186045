// Photos, and how long they and everything else are kept.
import { DAY, HOUR, LIMITS, MINUTE } from '@roq/domain';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { preparePhoto } from '../src/media/resize';
import { openInTurn } from '../src/media/uploads';
import { furnish } from './support/furnish';
import { photoForm, picture, smallPhoto } from './support/photos';
import { query, rowsOf, send } from './support/raw';
import { openShop } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();

test('deleting a store takes its typed name, and leaves no row or photo', async () => {
  const shop = await furnish(world);
  const params = { id: shop.id };
  await shop.invitee.api.invites.accept({
    body: { inviteId: shop.invite.id },
    idempotencyKey: 'join',
  });
  await shop.api.menuItems.remove({ params: { id: shop.dishes.dumplings.id } });
  world.clock.advance(5 * MINUTE);
  await world.runJobs();
  const device = await shop.staff.listen();

  expect(await outcomeOf(shop.api.stores.remove({ params, body: { name: 'Juniper' } }))).toBe(
    '422 name_mismatch',
  );
  await shop.api.stores.remove({ params, body: { name: ' juniper  noodle bar' } });
  expect(await rowsOf(world, shop.id)).toEqual([]);
  expect((await fetch(world.url + shop.photo.url)).status).toBe(404);
  expect(await outcomeOf(shop.guest.menu(shop.id))).toBe('404 not_found');
  expect(await device.closed).toBe(4403);

  const body = { name: 'Second', timeZone: 'UTC', capacity: 4, hours: [] };
  const { id } = await shop.api.stores.create({ body, idempotencyKey: 'again' });
  await shop.api.stores.remove({ params: { id }, body });
  expect(await rowsOf(world, id)).toEqual([]);
});

describe('a photo', () => {
  const served = async (url: string) => sharp(await (await fetch(world.url + url)).arrayBuffer());

  test('is turned upright and shrunk, loses its location, and gets a thumbnail', async () => {
    const { api } = await openShop(world);
    const original = await picture(4032, 3024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
      .jpeg()
      .toBuffer();
    const { url } = await api.media.upload({ body: photoForm(original) });
    const stored = await (await served(url)).metadata();
    expect(stored).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(stored.exif).toBeUndefined();
    expect(await (await served(`${url}?size=thumbnail`)).metadata()).toMatchObject({
      width: 192,
      height: 192,
    });
  });

  test('that is small stays so, and a clear PNG gets a white ground', async () => {
    const { api } = await openShop(world);
    const png = await picture(40, 30, 'transparent').png().toBuffer();
    const stored = await served((await api.media.upload({ body: photoForm(png) })).url);
    expect(await stored.metadata()).toMatchObject({ width: 40, height: 30 });
    expect((await stored.stats()).channels[0].min).toBe(255);
  });

  test('is judged by its bytes, not its name', async () => {
    const { api, owner } = await openShop(world);
    const jpeg = await picture(800, 600).jpeg().toBuffer();
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const bytes of [
      '',
      'soup',
      svg,
      await picture(9, 9).webp().toBuffer(),
      jpeg.subarray(0, jpeg.length / 2),
    ]) {
      expect(await outcomeOf(api.media.upload({ body: photoForm(bytes) }))).toBe(
        '415 unsupported_media',
      );
    }
    const unfinished = '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
    const headers = { 'Content-Type': 'multipart/form-data; boundary=b' };
    for (const request of [
      { body: new FormData() },
      { body: unfinished, headers },
      { body: '', headers },
    ]) {
      expect(
        (await send(world.url, 'POST /media', { ...request, token: owner.token })).status,
      ).toBe(400);
    }
  });

  test('is turned away while 80 MB of others wait', async () => {
    const largest = Buffer.concat([await picture(8, 8).jpeg().toBuffer()], LIMITS.photoBytes);
    const prepare = () => openInTurn(largest, () => preparePhoto(largest));
    const waiting = Array.from({ length: 8 }, prepare);
    expect(prepare).toThrow('Too many uploads');
    await Promise.all(waiting);
    await expect(prepare()).resolves.toHaveProperty('thumbnail');
  });

  test('is removed once nothing has used it for a day', async () => {
    const shop = await openShop(world);
    const upload = async () => (await shop.api.media.upload({ body: smallPhoto })).url;
    const urls = [await upload(), await upload(), await upload(), await upload()];
    const [onDish, onNotice, replaced] = urls;
    const dish = await shop.addDish('Bao', 500, { photoUrl: replaced });
    await shop.api.announcements.create({ body: { title: 'Bao', photoUrl: onNotice } });
    async function after(wait: number) {
      world.clock.advance(wait);
      await world.runJobs();
      return Promise.all(
        urls.map(async (url) => (await fetch(world.url + url, { method: 'HEAD' })).status),
      );
    }

    await shop.api.menuItems.update({ params: { id: dish.id }, body: { photoUrl: onDish } });
    expect(await after(23 * HOUR)).toEqual([200, 200, 200, 200]);
    expect(await after(HOUR)).toEqual([200, 200, 200, 404]);
    expect(await after(23 * HOUR)).toEqual([200, 200, 404, 404]);
  });
});

test('what is only needed for a while is pruned when that while is over', async () => {
  const shop = await furnish(world);
  await world.anonymous.auth.requestCode({ body: { email: shop.owner.email } });
  const { challengeId } = await world.anonymous.passkeys.signInOptions();
  await shop.api.devices.register({ body: { pushToken: shop.id } });
  await shop.api.menuItems.remove({ params: { id: shop.dishes.dumplings.id } });
  const { user } = await shop.api.auth.me();
  const start = world.clock.now();

  const keptFor = [
    [1, 'sign_in_codes', shop.owner.email],
    [1, 'passkey_challenges', challengeId],
    [2, 'idempotency_keys', shop.id],
    [3, 'outbox', `customer:${shop.guest.session.customerId}`],
    [7, 'deleted_dishes', shop.id],
    [37, 'invites', shop.id],
    [60, 'sessions', user.id],
    [60, 'devices', shop.id],
    [400, 'customers', shop.guest.session.customerId],
    [400, 'subscriptions', shop.id],
  ] as const;
  for (const days of new Set(keptFor.map(([days]) => days))) {
    for (const hours of [-1, 1]) {
      world.clock.advance(start + days * DAY + hours * HOUR - world.clock.now());
      await world.runJobs();
      for (const [, table, mark] of keptFor.filter(([kept]) => kept === days)) {
        const rows = await query(
          world,
          `SELECT FROM ${table} t WHERE strpos(t::text, '${mark}') > 0`,
        );
        expect(rows.length > 0, `${table}, ${hours} h`).toBe(hours < 0);
      }
    }
  }
  expect(
    await query(world, `SELECT number FROM orders WHERE "storeId" = '${shop.id}'`),
  ).toHaveLength(1);
});
