import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type pg from 'pg';
import { OperatorError } from '../operator-error';
import { migrationsDir, version } from '../paths';
import { listOrderDays } from './order-days';

/** What a migration needs that SQL cannot work out. */
const PREPARATIONS: Record<string, (client: pg.ClientBase) => Promise<void>> = {
  '0005_sittings_and_bills.sql': listOrderDays,
};

export const CREATE_MIGRATIONS_TABLE =
  'CREATE TABLE IF NOT EXISTS schema_migrations (name text PRIMARY KEY)';

/** The migrations of this release, in the order that they apply. */
export function knownMigrations(): string[] {
  return readdirSync(migrationsDir)
    .filter((name) => name.endsWith('.sql'))
    .sort();
}

export async function appliedMigrations(client: pg.ClientBase): Promise<string[]> {
  const { rows } = await client.query<{ name: string }>(
    'SELECT name FROM schema_migrations ORDER BY name',
  );
  return rows.map((row) => row.name);
}

export function refuseNewerData(migrations: string[]): void {
  const known = knownMigrations();
  if (migrations.some((name) => !known.includes(name))) {
    throw new OperatorError(
      `This data was written by a newer release than ${version}, so it was left untouched. Upgrade to open it.`,
    );
  }
}

/**
 * Starts a transaction that may change the schema and every store's rows. Servers that start
 * together take turns here.
 */
export async function beginSchemaChange(client: pg.ClientBase): Promise<void> {
  await client.query(`
    BEGIN;
    SELECT pg_advisory_xact_lock(hashtext('roq.schema')), set_config('roq.scope', 'all', true);
    ${CREATE_MIGRATIONS_TABLE}`);
}

/** Applies those of `wanted` that the database lacks. Call it inside `beginSchemaChange`. */
export async function migrate(client: pg.ClientBase, wanted = knownMigrations()): Promise<void> {
  const applied = await appliedMigrations(client);
  refuseNewerData(applied);
  for (const name of wanted.filter((name) => !applied.includes(name))) {
    await PREPARATIONS[name]?.(client);
    await client.query(readFileSync(join(migrationsDir, name), 'utf8'));
    await client.query('INSERT INTO schema_migrations VALUES ($1)', [name]);
  }
}
