// A commit waits for the disk, behind all that is queued there. So beside a running database, large
// files are written and removed a little at a time, and the queue stays short.
import { createReadStream, existsSync } from 'node:fs';
import { lstat, mkdir, open, readdir, rm, stat, type FileHandle } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const WRITTEN_PER_STEP = 2 ** 20;
const FREED_PER_STEP = 4 * 2 ** 20;

/** The rest leaves the disk to the database for half of the time. */
async function syncAndRest(handle: FileHandle): Promise<void> {
  const start = performance.now();
  await handle.datasync();
  await sleep(performance.now() - start);
}

export async function writeInSteps(file: string, chunks: AsyncIterable<Buffer>): Promise<void> {
  const handle = await open(file, 'w', 0o600);
  try {
    let queued = 0;
    for await (const chunk of chunks) {
      await handle.appendFile(chunk);
      queued += chunk.length;
      if (queued < WRITTEN_PER_STEP) continue;
      await syncAndRest(handle);
      queued = 0;
    }
  } finally {
    await handle.close();
  }
}

export async function copyInSteps(source: string, target: string, except?: string): Promise<void> {
  await mkdir(target, { recursive: true });
  for (const name of await readdir(source)) {
    if (name === except) continue;
    const [from, to] = [join(source, name), join(target, name)];
    if ((await stat(from)).isDirectory()) await copyInSteps(from, to);
    else
      await pipeline(createReadStream(from, { highWaterMark: WRITTEN_PER_STEP }), (chunks) =>
        writeInSteps(to, chunks),
      );
  }
}

async function empty(file: string, size: number): Promise<void> {
  const handle = await open(file, 'r+');
  try {
    for (let left = size - FREED_PER_STEP; left > 0; left -= FREED_PER_STEP) {
      await handle.truncate(left);
      await syncAndRest(handle);
    }
  } finally {
    await handle.close();
  }
}

/** Only for a folder of our own: it would empty a file under another name that links to it. */
export async function removeInSteps(folder: string): Promise<void> {
  if (!existsSync(folder)) return;
  for (const entry of await readdir(folder, { recursive: true })) {
    const { size } = await lstat(join(folder, entry));
    if (size > FREED_PER_STEP) await empty(join(folder, entry), size);
  }
  await rm(folder, { recursive: true });
}
