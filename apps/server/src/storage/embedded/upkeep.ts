// The embedded database has no background workers. Without this, dead rows and its log grow for ever.
import type pg from 'pg';
import type { Logger } from 'pino';
import { APP_ROLE } from '../role';

const INTERVAL_MS = 10_000;

export const UPKEEP_GRANT = `GRANT pg_maintain, pg_checkpoint, pg_monitor TO ${APP_ROLE}`;

/** Close to autovacuum's own thresholds. */
const STALE_TABLES = `
  SELECT oid::regclass::text AS name FROM pg_class
  WHERE relkind = 'r' AND (
    pg_stat_get_dead_tuples(oid) > 200 + 0.05 * reltuples
    OR (relnamespace = 'public'::regnamespace AND pg_stat_get_mod_since_analyze(oid) > 200 + 0.2 * reltuples)
    OR pg_stat_get_dead_tuples(reltoastrelid) > 2000
    OR age(relfrozenxid) > 200000000)`;

/** Bounds both the log's size and the time that recovery from a crash takes. */
const CHECKPOINT_DUE = `
  SELECT FROM pg_control_checkpoint() WHERE pg_current_wal_insert_lsn() - redo_lsn > 32 * 1024 * 1024`;

/** One table at a time, so that requests are served in between. */
export async function runUpkeep(pool: pg.Pool): Promise<void> {
  await pool.query('SELECT pg_stat_force_next_flush()');
  const { rows } = await pool.query<{ name: string }>(STALE_TABLES);
  for (const { name } of rows) await pool.query(`VACUUM (ANALYZE) ${name}`);
  const { rowCount } = await pool.query(CHECKPOINT_DUE);
  if (rowCount) await pool.query('CHECKPOINT');
}

/** Answers with the way to stop, which waits for a round in progress. */
export function scheduleUpkeep(pool: pg.Pool, log: Logger): () => Promise<void> {
  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= runUpkeep(pool)
      .catch((error: unknown) => log.error(error, 'Upkeep of the embedded database failed'))
      .finally(() => (round = undefined));
  }, INTERVAL_MS).unref();

  return async () => {
    clearInterval(timer);
    await round;
  };
}
