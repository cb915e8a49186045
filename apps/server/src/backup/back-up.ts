import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type pg from 'pg';
import { OperatorError } from '../operator-error';
import { version } from '../paths';
import type { Settings } from '../settings';
import { writeInSteps } from '../storage/bulk-files';
import { moveIntoPlace } from '../storage/embedded/folder';
import { snapshotEngine } from '../storage/embedded/snapshot';
import { asLogin } from '../storage/login';
import { appliedMigrations } from '../storage/migrate';
import { postgresEngine } from '../storage/postgres';
import { listTables, quote, type Table } from './catalog';
import { backupFile, FORMAT, type Line } from './format';

export interface Saved {
  file: string;
  rows: number;
}

function encode(line: Line): string {
  return `${JSON.stringify(line)}\n`;
}

async function* readTable(client: pg.ClientBase, table: Table): AsyncGenerator<Line[]> {
  const columns = Object.keys(table.columns).map((column) => `${quote(column)}::text`);
  const holdsPhotos = Object.values(table.columns).includes('bytea');
  await client.query(
    `DECLARE walk NO SCROLL CURSOR FOR SELECT ${columns} FROM ${quote(table.name)}`,
  );
  for (;;) {
    const text = `FETCH ${holdsPhotos ? 8 : 500} FROM walk`;
    const { rows } = await client.query<(string | null)[]>({ text, rowMode: 'array' });
    if (rows.length === 0) break;
    yield rows;
  }
  await client.query('CLOSE walk');
}

/** Writes all that the client's open transaction sees. The file appears only once it is whole. */
export async function writeBackup(client: pg.ClientBase, file: string): Promise<Saved> {
  let rows = 0;

  async function* contents(): AsyncGenerator<string> {
    yield encode({ format: FORMAT, release: version, migrations: await appliedMigrations(client) });
    for (const table of await listTables(client)) {
      yield encode({ table: table.name, columns: Object.keys(table.columns) });
      for await (const batch of readTable(client, table)) {
        rows += batch.length;
        yield batch.map(encode).join('');
      }
    }
    const sequences = await client.query<{ sequence: string; value: string }>(`
      SELECT sequencename AS sequence, last_value::text AS value FROM pg_sequences
      WHERE schemaname = 'public' AND last_value IS NOT NULL`);
    yield* sequences.rows.map(encode);
    yield encode({ rows });
  }

  const draft = `${file}.partial`;
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  try {
    await pipeline(contents, createGzip({ level: 3 }), (chunks) => writeInSteps(draft, chunks));
    moveIntoPlace(draft, file);
  } finally {
    rmSync(draft, { force: true });
  }
  return { file, rows };
}

export function timestampedFile(backupDir: string, label: string): string {
  return backupFile(backupDir, `${label}-${new Date().toISOString().replace(/[:.]/g, '-')}`);
}

/** Saves one moment of the database, whether or not a server is using it. */
export async function backUp(
  { dataDir, backupDir, databaseUrl }: Settings,
  file: string = timestampedFile(backupDir, 'manual'),
): Promise<Saved> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`);

  const engine = databaseUrl ? postgresEngine(databaseUrl) : await snapshotEngine(dataDir);
  return asLogin(engine, async (client) => {
    await client.query(
      `BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY; SET LOCAL roq.scope = 'all'`,
    );
    if ((await listTables(client)).length === 0) {
      throw new OperatorError('The database holds nothing to back up. Check DATABASE_URL.');
    }
    return writeBackup(client, file);
  }).finally(() => engine.close());
}
