// What customers have asked for and no member has answered yet.
import type { UnansweredType } from '@roq/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { StoreReader } from '../db/store-reader';

/** With literals, so that the planner can use each table's index of open records. */
export function isUnanswered({ at }: StoreReader, type: UnansweredType): RawBuilder<SqlBool> {
  const conditions = {
    order: sql<SqlBool>`"archivedAt" IS NULL AND state = 'new' AND NOT paid`,
    ticket: sql<SqlBool>`"closedAt" IS NULL AND state = 'waiting'`,
    reservation: sql<SqlBool>`at >= ${at} AND state = 'pending'`,
  };
  return sql<SqlBool>`${conditions[type]} AND "customerId" IS NOT NULL`;
}

/** A column of the record's origin. It is null with `RATE_LIMIT=off`, and after a week. */
export function fromOrigin<Value>(column: 'network' | 'drainedIds'): RawBuilder<Value | null> {
  return sql`(SELECT ${sql.ref(column)} FROM request_origins WHERE "recordId" = id)`;
}
