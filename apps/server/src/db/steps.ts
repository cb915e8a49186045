// The embedded database does one thing at a time, so long work goes in steps of a few milliseconds.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './schema';

export const ROWS_PER_STEP = 200;

/** Long work, which yields after each step. Whoever runs it may stop there. */
export type Steps = AsyncGenerator<void, void>;

// Long enough for a request to find its caller and begin its transaction.
const GAP_MS = 3;
// So that long work ends on a server that is never idle.
const MOST_GAPS = 20;

let transactionsUnderWay = 0;
let lastRequestAt = -Infinity;

export function noteRequest(): void {
  lastRequestAt = performance.now();
}

function othersAreBusy(): boolean {
  return transactionsUnderWay > 0 || performance.now() - lastRequestAt < GAP_MS;
}

/** Long work takes no step while `work` runs, so that `work` waits for one step at most. */
export async function aheadOfLongWork<Result>(work: () => Promise<Result>): Promise<Result> {
  transactionsUnderWay++;
  try {
    return await work();
  } finally {
    transactionsUnderWay--;
  }
}

/** Await it between two steps, outside any transaction. On an idle server it costs no time. */
export async function letOthersIn(): Promise<void> {
  // Reads the requests that came during the step.
  await nextTurn();
  for (let gaps = 0; gaps < MOST_GAPS && othersAreBusy(); gaps++) await sleep(GAP_MS);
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
