import { DAY, isoOf } from '@roq/domain';
import { sql } from 'kysely';
import { CUSTOMER_LASTS, SESSION_LASTS } from '../http/callers';
import type { Tables } from '../db/schema';
import { deleteInSteps, type Steps } from '../db/steps';
import type { Services } from '../services';

const RETENTION: [table: keyof Tables, column: string, keptFor: number][] = [
  ['sessions', 'lastUsedAt', SESSION_LASTS],
  ['customers', 'lastUsedAt', CUSTOMER_LASTS],
  ['sign_in_codes', 'createdAt', DAY],
  ['capped_acts', 'createdAt', DAY],
  ['passkey_challenges', 'createdAt', DAY],
  ['idempotency_keys', 'createdAt', 2 * DAY],
  ['outbox', 'createdAt', 3 * DAY],
  ['deleted_dishes', 'createdAt', 7 * DAY],
  ['request_origins', 'createdAt', 7 * DAY],
  ['invites', 'expiresAt', 30 * DAY],
  // By then its deleted rows are vacuumed, and the cascade has none to walk.
  ['stores', 'emptiedAt', 7 * DAY],
];

export async function* prune({ database, clock }: Services): Steps {
  const db = database.everyStore;
  for (const [table, column, keptFor] of RETENTION) {
    yield* deleteInSteps(db, table, column, sql`< ${isoOf(clock.now() - keptFor)}`);
    yield;
  }
}
