// The embedded database has no background workers. Without this, dead rows and its log grow for ever.
import { DAY, MINUTE } from '@roq/domain';
import type pg from 'pg';
import type { Logger } from 'pino';
import { APP_ROLE } from '../role';
import { copyingDir, isLocked } from './folder';

const INTERVAL_MS = 10_000;
const MEGABYTE = 1024 * 1024;
const MOST_LOG_BYTES = 256 * MEGABYTE;

// A vacuum cannot be split, and holds up every request. That of a large table waits for a lull.
const SMALL_TABLE_BYTES = MEGABYTE;
const LULL = 5 * MINUTE;
const LONGEST_WAIT_FOR_LULL = 2 * DAY;

export const UPKEEP_GRANT = `GRANT pg_maintain, pg_checkpoint, pg_monitor TO ${APP_ROLE}`;

/** Close to autovacuum's own thresholds. `small` goes by the size that the planner last saw. */
const STALE_TABLES = `
  SELECT oid::regclass::text AS name, relpages::bigint * 8192 < ${SMALL_TABLE_BYTES} AS small
  FROM pg_class
  WHERE relkind = 'r' AND (
    pg_stat_get_dead_tuples(oid) > 200 + 0.05 * reltuples
    OR (relnamespace = 'public'::regnamespace AND pg_stat_get_mod_since_analyze(oid) > 200 + 0.2 * reltuples)
    OR pg_stat_get_dead_tuples(reltoastrelid) > 2000
    OR age(relfrozenxid) > 200000000)`;

/**
 * Early and often, since its pause grows with what was written since the last. It also bounds the log,
 * and the time that recovery takes. One during a backup's copy makes that start again, so it waits.
 */
export async function checkpointIfDue(pool: pg.Pool, dataDir: string): Promise<void> {
  const { rows } = await pool.query<{ bytes: number }>(
    'SELECT pg_current_wal_insert_lsn() - redo_lsn AS bytes FROM pg_control_checkpoint()',
  );
  const bytes = rows[0]?.bytes ?? 0;
  if (bytes < MEGABYTE || (bytes < MOST_LOG_BYTES && isLocked(copyingDir(dataDir)))) return;
  await pool.query('CHECKPOINT');
}

/** One table at a time, so that requests are served in between. */
export async function vacuumIfDue(pool: pg.Pool, tables: 'all' | 'small' = 'all'): Promise<void> {
  await pool.query('SELECT pg_stat_force_next_flush()');
  const { rows } = await pool.query<{ name: string; small: boolean }>(STALE_TABLES);
  for (const { name, small } of rows) {
    if (small || tables === 'all') await pool.query(`VACUUM (ANALYZE) ${name}`);
  }
}

/** Answers with the way to stop, which waits for a round in progress. */
export function scheduleUpkeep(pool: pg.Pool, dataDir: string, log: Logger): () => Promise<void> {
  let lastWrite = { id: '', at: performance.now() };
  let lastFullRound = performance.now();

  async function runRound(): Promise<void> {
    const now = performance.now();
    const { rows } = await pool.query('SELECT pg_snapshot_xmax(pg_current_snapshot())::text AS id');
    if (rows[0].id !== lastWrite.id) lastWrite = { id: rows[0].id, at: now };
    const full = now - lastWrite.at > LULL || now - lastFullRound > LONGEST_WAIT_FOR_LULL;
    if (full) lastFullRound = now;
    await vacuumIfDue(pool, full ? 'all' : 'small');
    await checkpointIfDue(pool, dataDir);
  }

  let round: Promise<void> | undefined;
  const timer = setInterval(() => {
    round ??= runRound()
      .catch((error: unknown) => log.error(error, 'Upkeep of the embedded database failed'))
      .finally(() => (round = undefined));
  }, INTERVAL_MS).unref();

  return async () => {
    clearInterval(timer);
    await round;
  };
}
