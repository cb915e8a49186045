import { sql, type SqlBool } from 'kysely';

/** Cancelled and written-off orders are listed, but are no takings. */
export const countsInTotals = sql<SqlBool>`orders.state <> 'cancelled' AND orders."writeOffReason" IS NULL`;

/** A party's recorded spend stands in for its orders, whichever day they were archived on. */
export const coveredBySpend = sql<SqlBool>`orders."ticketId" IS NOT NULL AND (
  SELECT "spendCents" FROM queue_tickets WHERE queue_tickets.id = orders."ticketId") IS NOT NULL`;
