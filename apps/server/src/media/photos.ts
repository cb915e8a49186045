import { randomUUID } from 'node:crypto';
import { DAY, isoOf, notFound, Refusal } from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import { deleteInSteps, type Steps } from '../db/steps';
import type { StoreWriter } from '../db/store-writer';
import type { Services } from '../services';

const PATH = '/media/';
const PHOTOS_PER_STORE = 5_000;

export async function storePhoto(
  writer: StoreWriter,
  images: { photo: Buffer; thumbnail: Buffer },
): Promise<{ url: string }> {
  const { db, store, at, transaction } = writer;
  const { count } = await db
    .selectFrom('media')
    .select(sql<number>`count(*)`.as('count'))
    .where('storeId', '=', store.id)
    .executeTakeFirstOrThrow();
  if (count >= PHOTOS_PER_STORE) {
    throw new Refusal(
      'limit_reached',
      `A store can have at most ${PHOTOS_PER_STORE} photos. Unused ones go after a day.`,
    );
  }
  // Wholly random, since anyone who has the url can see the photo.
  const id = randomUUID();
  transaction.write(
    db.insertInto('media').values({ id, storeId: store.id, ...images, unusedSince: at }),
  );
  return { url: PATH + id };
}

/** Checks that a photo is this store's own, and keeps it from being swept. */
export async function claimPhoto(
  { db, store }: StoreWriter,
  url: string | null | undefined,
): Promise<void> {
  if (!url) return;
  await db
    .updateTable('media')
    .set({ unusedSince: null })
    .where('storeId', '=', store.id)
    .where('id', '=', url.slice(PATH.length))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('photo'));
}

/** Notes which photos nothing uses any more, and removes those that have been so for a day. */
export async function* sweepPhotos({ database, clock }: Services): Steps {
  const [db, now] = [database.everyStore, clock.now()];
  for (const { id } of await db.selectFrom('stores').select('id').execute()) {
    const unused = sql<SqlBool>`${PATH} || media.id NOT IN (
      SELECT "photoUrl" FROM menu_items WHERE "storeId" = ${id} AND "photoUrl" IS NOT NULL UNION ALL
      SELECT "photoUrl" FROM announcements WHERE "storeId" = ${id} AND "photoUrl" IS NOT NULL)`;
    await db
      .updateTable('media')
      .set({ unusedSince: isoOf(now) })
      .where('storeId', '=', id)
      .where('unusedSince', 'is', null)
      .where(unused)
      .execute();
    yield;
    const longUnused = sql`= ${id} AND "unusedSince" <= ${isoOf(now - DAY)} AND ${unused}`;
    yield* deleteInSteps(db, 'media', 'storeId', longUnused);
  }
}
