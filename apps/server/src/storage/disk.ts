import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname } from 'node:path';
import pg from 'pg';
import type { StorageSettings } from './open';

const THIS_COMPUTER = /^(localhost$|127\.|\[?::1\]?$|\/)/;

/**
 * On the database's disk. A PostgreSQL on this computer is taken to share that of DATA_DIR. One on
 * another cannot be measured from here, and counts as endless.
 */
export async function freeBytes({ dataDir, databaseUrl }: StorageSettings): Promise<number> {
  if (databaseUrl && !THIS_COMPUTER.test(new pg.Client(databaseUrl).host)) return Infinity;
  let folder = dataDir;
  while (!existsSync(folder) && folder !== dirname(folder)) folder = dirname(folder);
  const { bavail, bsize } = await fs.statfs(folder);
  return bavail * bsize;
}
