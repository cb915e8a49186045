// A record's details are also in the pushes that told staff of it, and in the answers that are
// kept for a retry.
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../db/database';
import { anyOf } from '../db/sql';
import { letOthersIn, ROWS_PER_STEP } from '../db/steps';
import type { StoreReader } from '../db/store-reader';

/** By a record's id, what its fields were erased to. */
export type Erased = Map<string, Record<string, string | null>>;

/** An answer can hold a record at any depth, and a customer's holds only some of its fields. */
function withoutDetails(answer: unknown, erased: Erased): string {
  return JSON.stringify(answer, function (this: { id?: string }, field, value: unknown) {
    const blanks = erased.get(this.id ?? '');
    return blanks && Object.hasOwn(blanks, field) ? blanks[field] : value;
  });
}

/** The answers stay, or a late retry would make the record again. */
async function eraseFromKeptAnswers(
  database: Database,
  { db, store }: StoreReader,
  erased: Erased,
): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined; await letOthersIn()) {
    const kept: { keyHash: string; response: unknown }[] = await db
      .selectFrom('idempotency_keys')
      .select(['keyHash', 'response'])
      .where('storeId', '=', store.id)
      .where('keyHash', '>', after)
      .orderBy('keyHash')
      .limit(sql.lit(ROWS_PER_STEP))
      .execute();
    for (const { keyHash, response } of kept) {
      const cleared = withoutDetails(response, erased);
      if (cleared === JSON.stringify(response)) continue;
      await database.writeStore(store.id, (writer) =>
        writer.transaction.write(
          writer.db
            .updateTable('idempotency_keys')
            .set({ response: cleared })
            .where('keyHash', '=', keyHash),
        ),
      );
    }
    after = kept.at(-1)?.keyHash;
  }
}

export async function eraseCopies(
  database: Database,
  reader: StoreReader,
  erased: Erased,
): Promise<void> {
  if (erased.size === 0) return;
  await database.writeStore(reader.store.id, ({ transaction, db, store }) =>
    transaction.write(
      db
        .deleteFrom('outbox')
        .where('address', '=', `staff:${store.id}`)
        .where(
          sql<SqlBool>`coalesce(data->>'orderId', data->>'reservationId') = ${anyOf([...erased.keys()])}`,
        ),
    ),
  );
  await eraseFromKeptAnswers(database, reader, erased);
}
