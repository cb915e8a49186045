// The data folder on disk: its lock, and making what is put in it survive a power cut.
// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- packages that import the server need it too
/// <reference path="./fs-native-extensions.d.ts" />
import {
  closeSync,
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  renameSync,
  statSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { tryLock } from 'fs-native-extensions';
import { OperatorError, ShortageError } from '../../operator-error';
import { syncToDisk } from './synced-fs';

export function databaseDir(dataDir: string): string {
  return join(dataDir, 'database');
}

/** Where a backup copies the database to. */
export function snapshotDir(dataDir: string): string {
  return join(dataDir, 'snapshot', 'copy');
}

/** A backup holds this folder's lock for as long as it is copying. */
export function copyingDir(dataDir: string): string {
  return join(snapshotDir(dataDir), 'copying');
}

function openLockFile(dataDir: string): number {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return openSync(join(dataDir, 'lock'), 'a');
  } catch (cause) {
    const { code } = cause as NodeJS.ErrnoException;
    if (code === 'ENOSPC') throw new ShortageError(`The disk that holds ${dataDir} is full.`);
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${code}). Set DATA_DIR to a folder of your own.`,
    );
  }
}

/**
 * Takes a lock that the system frees when this process dies, and answers with the way to unlock.
 * It waits a moment first, for a holder that is just stopping.
 */
export async function lockFolder(directory: string, refusal: string): Promise<() => void> {
  const descriptor = openLockFile(directory);
  for (let attempt = 0; attempt < 20; attempt++) {
    if (tryLock(descriptor)) return () => closeSync(descriptor);
    await sleep(50);
  }
  closeSync(descriptor);
  throw new OperatorError(refusal);
}

export function isLocked(directory: string): boolean {
  const file = join(directory, 'lock');
  if (!existsSync(file)) return false;
  const descriptor = openSync(file, 'r+');
  try {
    return !tryLock(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

function syncPath(path: string): void {
  const descriptor = openSync(path, statSync(path).isDirectory() ? 'r' : 'r+');
  try {
    syncToDisk(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Syncs a finished file or folder and renames it, so that `target` is whole or absent. */
export function moveIntoPlace(draft: string, target: string): void {
  if (statSync(draft).isDirectory()) {
    for (const entry of readdirSync(draft, { recursive: true, encoding: 'utf8' })) {
      syncPath(join(draft, entry));
    }
  }
  syncPath(draft);
  renameSync(draft, target);
  syncPath(dirname(target));
}
