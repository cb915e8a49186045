// A backup is gzipped lines of JSON: a header, then each table's heading and rows, then an end.
// Values are PostgreSQL's own text forms, so both databases read and write them without loss.
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import split from 'split2';
import { z } from 'zod';
import { OperatorError } from '../operator-error';

export const FORMAT = 'roq-backup-1';

const line = z.union([
  z.array(z.string().nullable()),
  z.object({ format: z.literal(FORMAT), release: z.string(), migrations: z.array(z.string()) }),
  z.object({ table: z.string(), columns: z.array(z.string()) }),
  z.object({ sequence: z.string(), value: z.string() }),
  z.object({ rows: z.number() }),
]);

export type Line = z.infer<typeof line>;

export function backupFile(backupDir: string, name: string): string {
  return join(backupDir, `${name}.jsonl.gz`);
}

export function damaged(file: string): OperatorError {
  return new OperatorError(`${file} is damaged, or is not a backup. Nothing was changed.`);
}

export async function* readLines(file: string): AsyncGenerator<Line, void> {
  try {
    // An error in any stage surfaces in the loop.
    const lines = pipeline(createReadStream(file), createGunzip(), split(), () => undefined);
    for await (const text of lines) yield line.parse(JSON.parse(text as string));
  } catch (error) {
    throw error instanceof Error && 'syscall' in error ? error : damaged(file);
  }
}
