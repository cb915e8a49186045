// A private copy of the embedded database, taken while a server may be writing to it.
//
// This is PostgreSQL's own base backup: copy the tables, then the log, and let crash recovery replay
// the log over them. It holds as long as no checkpoint ends during the copy, since a checkpoint
// discards log. The server puts its own off meanwhile. One that ends all the same, as when the server
// stops, rewrites pg_control first, which is how it is noticed.
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { OperatorError } from '../../operator-error';
import { copyInSteps, removeInSteps } from '../bulk-files';
import type { Engine } from '../engine';
import { embeddedEngine } from './engine';
import { copyingDir, databaseDir, lockFolder, snapshotDir } from './folder';

const ATTEMPTS = 10;
const BUSY = 'Another backup is running. Try again when it ends.';
const LOG = 'pg_wal';
const SPARE_BYTES = 100e6;

function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

export async function folderBytes(directory: string): Promise<number> {
  let bytes = 0;
  for (const entry of await readdir(directory, { recursive: true })) {
    bytes += (await stat(join(directory, entry)).catch(ignoreMissing))?.size ?? 0;
  }
  return bytes;
}

/** A backup must never be what fills the disk under a running server. */
async function requireRoom(source: string): Promise<void> {
  const { bavail, bsize } = await statfs(source);
  const needed = 2 * (await folderBytes(source)) + SPARE_BYTES;
  if (bavail * bsize < needed) {
    throw new OperatorError(`A backup needs ${Math.ceil(needed / 1e6)} MB of free disk space.`);
  }
}

async function tryCopy(source: string, target: string): Promise<boolean> {
  const readControl = (): Promise<Buffer> => readFile(join(source, 'global', 'pg_control'));

  await removeInSteps(target);
  const before = await readControl();
  await copyInSteps(source, target, LOG);
  await copyInSteps(join(source, LOG), join(target, LOG));
  return before.equals(await readControl());
}

async function copyLive(source: string, target: string): Promise<void> {
  await requireRoom(source);
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    if (await tryCopy(source, target).catch(ignoreMissing)) return;
  }
  throw new OperatorError(
    'The database is changing too fast to copy. Try again at a quieter time.',
  );
}

/** Opens a copy of the database in `dataDir`. Closing the engine removes the copy. */
export async function snapshotEngine(dataDir: string): Promise<Engine> {
  const source = databaseDir(dataDir);
  if (!existsSync(source)) {
    throw new OperatorError(`There is no database in ${dataDir}. Check DATA_DIR.`);
  }

  const copy = snapshotDir(dataDir);
  const unlock = await lockFolder(dirname(copy), BUSY);
  const discard = (): Promise<void> => removeInSteps(copy).finally(unlock);
  try {
    const allowCheckpoints = await lockFolder(copyingDir(dataDir), BUSY);
    await copyLive(source, databaseDir(copy)).finally(allowCheckpoints);
    const engine = await embeddedEngine(copy);
    return { ...engine, close: () => engine.close().finally(discard) };
  } catch (error) {
    await discard();
    throw error;
  }
}
