// Takes back what is still waiting for a relay or a mail server that is down.
import { sql, type Expression, type SqlBool } from 'kysely';
import type { StoreWriter } from '../db/store-writer';

/** With no condition, it takes all of the store's. */
export function withdrawUnsent(
  { transaction, db, store }: StoreWriter,
  condition: Expression<SqlBool> = sql`true`,
): void {
  transaction.write(
    db
      .deleteFrom('outbox')
      .where('storeId', '=', store.id)
      .where('dueAt', 'is not', null)
      .where(condition),
  );
}
