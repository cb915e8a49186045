// Removes the rows of a store that has been marked as deleted.
import { isoOf } from '@roq/domain';
import { sql } from 'kysely';
import type { Db } from '../db/schema';
import { deleteInSteps, letOthersIn, type Steps } from '../db/steps';
import type { Services } from '../services';

const STEPS_IN_REQUEST = 50;
const PAGES_PER_STEP = 16;

/** Photos first, since their addresses work for as long as they exist. */
async function tablesOfStores(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT relname AS name FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attname = 'storeId'
    ORDER BY relname <> 'media', relname`.execute(db);
  return rows.map(({ name }) => name);
}

/** An index keeps deleted rows until a vacuum, so by it each step would be slower than the last. */
async function* deleteByPages(db: Db, table: string, storeId: string): Steps {
  const { pages } = await db
    .selectNoFrom(
      sql<number>`pg_relation_size(${table}) / current_setting('block_size')::int`.as('pages'),
    )
    .executeTakeFirstOrThrow();
  for (let page = 0; page < pages; page += PAGES_PER_STEP) {
    // Literals, so that the planner sees how few pages these are.
    const [from, to] = [page, page + PAGES_PER_STEP].map((each) => sql.lit(`(${each},0)`));
    await sql`
      DELETE FROM ${sql.table(table)}
      WHERE ctid >= ${from} AND ctid < ${to} AND "storeId"::text = ${sql.lit(storeId)}`.execute(db);
    yield;
  }
}

function deleteByIndex(db: Db, table: string, storeId: string): Steps {
  // A range, since after "=" the planner would drop the ORDER BY that keeps it on the index.
  return deleteInSteps(db, table, 'storeId', sql`BETWEEN ${storeId} AND ${storeId}`);
}

async function* emptyStore(db: Db, storeId: string, deleteRows: typeof deleteByIndex): Steps {
  for (const table of await tablesOfStores(db)) {
    // A page names dozens of photos, far too many for one step.
    yield* (table === 'media' ? deleteByIndex : deleteRows)(db, table, storeId);
    yield;
  }
}

/** For the request that deletes it. A larger store is left to `emptyDeletedStores`. */
export async function purgeIfSmall(db: Db, storeId: string): Promise<void> {
  const steps = emptyStore(db, storeId, deleteByIndex);
  for (let taken = 0; !(await steps.next()).done; taken++) {
    if (taken === STEPS_IN_REQUEST) return;
    await letOthersIn();
  }
  await db.deleteFrom('stores').where('id', '=', storeId).execute();
}

/** The store's own row is pruned later, since its cascade would now walk every dead row at once. */
export async function* emptyDeletedStores({ database, clock }: Services): Steps {
  const db = database.everyStore;
  const stores = await db
    .selectFrom('stores')
    .select('id')
    .where('deletedAt', 'is not', null)
    .where('emptiedAt', 'is', null)
    .execute();
  for (const { id } of stores) {
    yield* emptyStore(db, id, deleteByPages);
    await db
      .updateTable('stores')
      .set({ emptiedAt: isoOf(clock.now()) })
      .where('id', '=', id)
      .execute();
  }
}
