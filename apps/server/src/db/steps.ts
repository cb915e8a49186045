// The embedded database does one thing at a time, so long work goes in steps of a few milliseconds.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';

export const ROWS_PER_STEP = 200;

/** Long work, which yields after each step. Whoever runs it may stop there. */
export type Steps = AsyncGenerator<void, void>;

// Long enough for a request that came during a step to begin its transaction.
const GAP_MS = 3;
// So that long work ends on a server that is never idle.
const MOST_GAPS = 20;

let transactionsUnderWay = 0;

/** Long work takes no step while `work` runs, so that `work` waits for one step at most. */
export async function aheadOfLongWork<Result>(work: () => Promise<Result>): Promise<Result> {
  transactionsUnderWay++;
  try {
    return await work();
  } finally {
    transactionsUnderWay--;
  }
}

/** Await it between two steps, outside any transaction. */
export async function letOthersIn(): Promise<void> {
  let gaps = 0;
  do await sleep(GAP_MS);
  while (transactionsUnderWay > 0 && ++gaps < MOST_GAPS);
}

/** `indexed` is the column whose index finds the rows. Ordering by it keeps the planner on that. */
export async function* deleteInSteps(
  db: Db,
  table: string,
  indexed: string,
  condition: RawBuilder<unknown>,
): Steps {
  // A photo is a hundred times the size of any other row.
  const limit = table === 'media' ? 2 : ROWS_PER_STEP;
  const statement = sql`
    DELETE FROM ${sql.table(table)} WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${sql.table(table)} WHERE ${sql.ref(indexed)} ${condition}
      ORDER BY ${sql.ref(indexed)} LIMIT ${sql.lit(limit)}))`;
  while (Number((await statement.execute(db)).numAffectedRows) === limit) yield;
}
