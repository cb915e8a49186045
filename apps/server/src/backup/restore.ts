import type pg from 'pg';
import { OperatorError } from '../operator-error';
import type { Settings } from '../settings';
import { asLogin } from '../storage/login';
import {
  appliedMigrations,
  beginSchemaChange,
  CREATE_MIGRATIONS_TABLE,
  migrate,
  refuseNewerData,
} from '../storage/migrate';
import { openEngine } from '../storage/open';
import { timestampedFile, writeBackup } from './back-up';
import { listTables, quote, type Table } from './catalog';
import { damaged, readLines } from './format';
import { loadRows } from './load';

export interface Restored {
  rows: number;
  /** The backup of the data that was replaced. */
  replaced?: string;
}

/** A server would go on answering from its memory of the old data. */
async function refuseRunningServers(client: pg.ClientBase): Promise<void> {
  const { rowCount } = await client.query(`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND pid <> pg_backend_pid()
      AND application_name = current_setting('application_name') AND backend_type = 'client backend'`);
  if (rowCount) throw new OperatorError('A server is using this database. Stop it first.');
}

async function holdsRows(client: pg.ClientBase, tables: Table[]): Promise<boolean> {
  for (const { name } of tables) {
    if ((await client.query(`SELECT FROM ${quote(name)} LIMIT 1`)).rowCount) return true;
  }
  return false;
}

/** Empties the schema, unless that would take another program's tables with it. */
async function dropSchema(client: pg.ClientBase): Promise<void> {
  const present = await listTables(client);
  const applied = await appliedMigrations(client);
  const drop = `DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${CREATE_MIGRATIONS_TABLE}`;

  await client.query(drop);
  await migrate(client, applied);
  const ours = (await listTables(client)).map(({ name }) => name);
  const stranger = present.find(({ name }) => !ours.includes(name));
  if (stranger) {
    throw new OperatorError(
      `The table "${stranger.name}" is not ours, so nothing was changed. Restore into a database of its own.`,
    );
  }
  await client.query(drop);
}

/**
 * Loads a backup in one transaction, so that a failure changes nothing. An older backup is loaded
 * into the schema of its own release, and then migrated like any other data.
 */
export async function restore(
  settings: Settings,
  file: string,
  replace = false,
): Promise<Restored> {
  const lines = readLines(file);
  const { value: header } = await lines.next();
  if (!header || !('format' in header)) throw damaged(file);
  refuseNewerData(header.migrations);

  const engine = await openEngine(settings);
  return asLogin(engine, async (client) => {
    await refuseRunningServers(client);
    await beginSchemaChange(client);
    refuseNewerData(await appliedMigrations(client));

    let replaced: string | undefined;
    if (await holdsRows(client, await listTables(client))) {
      if (!replace) {
        throw new OperatorError(
          'The database holds data already, so nothing was changed. Add --replace to replace it.',
        );
      }
      replaced = timestampedFile(settings.backupDir, 'replaced');
      await writeBackup(client, replaced);
    }

    await dropSchema(client);
    await migrate(client, header.migrations);
    const rows = await loadRows(client, lines, file);
    await migrate(client);
    for (const { name } of await listTables(client)) await client.query(`ANALYZE ${quote(name)}`);
    await client.query('COMMIT');
    return { rows, replaced };
  }).finally(() => engine.close());
}
