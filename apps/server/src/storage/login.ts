import pg from 'pg';
import { OperatorError } from '../operator-error';
import type { Engine } from './engine';

/** Every connection starts with these, whatever the cluster's own defaults are. */
export const SESSION_SETUP = `SET TimeZone = 'UTC'; SET DateStyle = 'ISO'; SET jit = off; SET search_path = public`;

const OLDEST_POSTGRES = 15;

/** Keeps a lost connection from ending the process. Its queries fail, and report it. */
export function surviveDisconnect(client: pg.Client | pg.PoolClient): void {
  client.on('error', () => undefined);
}

async function connect(engine: Engine): Promise<pg.Client> {
  try {
    const client = new pg.Client(engine.connection);
    surviveDisconnect(client);
    await client.connect();
    return client;
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot connect to the database in DATABASE_URL: ${message || code}.`, {
      cause,
    });
  }
}

/**
 * Runs `work` with the login's full rights and no time limit: for migrations, backups and restores.
 * The connection then ends, which rolls back a transaction that was left open.
 */
export async function asLogin<T>(
  engine: Engine,
  work: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = await connect(engine);
  try {
    await client.query(SESSION_SETUP);
    const { rows } = await client.query<{ major: number; encoding: string }>(
      `SELECT current_setting('server_version_num')::int / 10000 AS major,
              current_setting('server_encoding') AS encoding`,
    );
    if (!rows.some(({ major, encoding }) => major >= OLDEST_POSTGRES && encoding === 'UTF8')) {
      throw new OperatorError(
        `DATABASE_URL must name a UTF8 database on PostgreSQL ${OLDEST_POSTGRES} or later.`,
      );
    }
    return await work(client);
  } catch (cause) {
    if (cause instanceof pg.DatabaseError && cause.code === '42501') {
      throw new OperatorError(`The login in DATABASE_URL must own its database: ${cause.message}.`);
    }
    throw cause;
  } finally {
    await client.end();
  }
}
