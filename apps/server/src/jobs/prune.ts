import { DAY, isoOf } from '@roq/domain';
import { sql } from 'kysely';
import { CUSTOMER_LASTS, SESSION_LASTS } from '../http/callers';
import type { Tables } from '../db/schema';
import type { Services } from '../services';

// In parts, since a long statement would hold up the embedded database.
const ROWS_PER_DELETE = 2_000;

const RETENTION: [table: keyof Tables, column: string, keptFor: number][] = [
  ['sessions', 'lastUsedAt', SESSION_LASTS],
  ['customers', 'lastUsedAt', CUSTOMER_LASTS],
  ['sign_in_codes', 'createdAt', DAY],
  ['passkey_challenges', 'createdAt', DAY],
  ['idempotency_keys', 'createdAt', 2 * DAY],
  ['outbox', 'createdAt', 3 * DAY],
  ['deleted_dishes', 'createdAt', 7 * DAY],
  ['invites', 'expiresAt', 30 * DAY],
];

export async function prune({ database, clock }: Services): Promise<void> {
  const db = database.everyStore;
  for (const [name, column, keptFor] of RETENTION) {
    const table = sql.table(name);
    const statement = sql`
      DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
        SELECT ctid FROM ${table} WHERE ${sql.ref(column)} < ${isoOf(clock.now() - keptFor)}
        LIMIT ${sql.lit(ROWS_PER_DELETE)}))`;
    let deleted: number;
    do deleted = Number((await statement.execute(db)).numAffectedRows);
    while (deleted === ROWS_PER_DELETE);
  }
  await sql`
    DELETE FROM order_reminders
    WHERE (SELECT state FROM orders WHERE id = "orderId") <> 'new'`.execute(db);
}
