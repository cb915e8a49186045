// Fresh databases for tests. Each is a copy of a template that is migrated once and then cached.
import { createHash, randomUUID } from 'node:crypto';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { pino } from 'pino';
import { migrationsDir } from '../../src/paths';
import { knownMigrations } from '../../src/storage/migrate';
import { openStorage } from '../../src/storage/open';

export interface TestEnv {
  env: Record<string, string>;
  cleanUp(): Promise<void>;
}

export const silentLog = pino({ level: 'silent' });

const cacheDir = fileURLToPath(new URL('../../node_modules/.cache/roq', import.meta.url));

function templateName() {
  const hash = createHash('sha256');
  for (const name of knownMigrations()) hash.update(readFileSync(join(migrationsDir, name)));
  return `roq_template_${hash.digest('hex').slice(0, 16)}`;
}

export function tempDir() {
  return mkdtempSync(join(tmpdir(), 'roq-test-'));
}

export function removeDir(path: string) {
  rmSync(path, { recursive: true, force: true });
}

async function embeddedTemplate() {
  const template = join(cacheDir, templateName());
  if (existsSync(template)) return template;

  mkdirSync(cacheDir, { recursive: true });
  const draft = mkdtempSync(`${template}-`);
  await (await openStorage({ dataDir: draft }, silentLog)).close();
  // Another worker may have finished first.
  if (existsSync(template)) removeDir(draft);
  else renameSync(draft, template);
  return template;
}

export async function embeddedEnv(): Promise<TestEnv> {
  const dataDir = tempDir();
  cpSync(await embeddedTemplate(), dataDir, { recursive: true });
  return { env: { DATA_DIR: dataDir }, cleanUp: async () => removeDir(dataDir) };
}

export async function withClient<T>(url: string, work: (client: pg.Client) => Promise<T>) {
  const client = new pg.Client(url);
  await client.connect();
  return work(client).finally(() => client.end());
}

function urlOf(cluster: string, database: string) {
  return Object.assign(new URL(cluster), { pathname: database }).href;
}

async function postgresEnv(cluster: string): Promise<TestEnv> {
  const dataDir = tempDir();
  const template = templateName();
  const name = `roq_test_${randomUUID().replaceAll('-', '')}`;

  await withClient(cluster, async (client) => {
    await client.query(`SELECT pg_advisory_lock(hashtext('${template}'))`);
    const found = await client.query('SELECT FROM pg_database WHERE datname = $1', [template]);
    if (found.rowCount === 0) {
      await client.query(`CREATE DATABASE ${name}`);
      await (await openStorage({ dataDir, databaseUrl: urlOf(cluster, name) }, silentLog)).close();
      await client.query(`ALTER DATABASE ${name} RENAME TO ${template}`);
    }
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${template}`);
  });

  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: urlOf(cluster, name) },
    async cleanUp() {
      await withClient(cluster, (client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`));
      removeDir(dataDir);
    },
  };
}

/** An empty, migrated database: on the cluster in TEST_DATABASE_URL if that is set, else embedded. */
export function testEnv(): Promise<TestEnv> {
  const cluster = process.env.TEST_DATABASE_URL;
  return cluster ? postgresEnv(cluster) : embeddedEnv();
}
