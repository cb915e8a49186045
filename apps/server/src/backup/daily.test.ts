import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { removeDir, tempDir } from '../../test/support/storage';
import { backUpDaily } from './daily';
import { backupFile, backupsDir } from './format';

let dataDir: string;
const save = vi.fn(async (file: string) => writeFileSync(file, ''));
const march = (day: number, hour = 3) => new Date(Date.UTC(2027, 2, day, hour));
const kept = () => readdirSync(backupsDir(dataDir)).map((name) => name.replace('.jsonl.gz', ''));

beforeEach(async () => {
  dataDir = tempDir();
  mkdirSync(backupsDir(dataDir));
  save.mockClear();
  for (let day = 1; day <= 9; day++) await backUpDaily(dataDir, march(day), save);
});
afterEach(() => removeDir(dataDir));

test('makes one a day, keeps the last seven, and leaves manual ones alone', async () => {
  writeFileSync(backupFile(dataDir, 'manual-2020-01-01'), '');
  await backUpDaily(dataDir, march(10), save);
  await backUpDaily(dataDir, march(10, 20), save);

  expect(save).toHaveBeenCalledTimes(10);
  expect(kept()).toEqual([
    ...['04', '05', '06', '07', '08', '09', '10'].map((day) => `daily-2027-03-${day}`),
    'manual-2020-01-01',
  ]);
});

test('a failed backup costs none of the old ones', async () => {
  const before = kept();
  const failing = () => Promise.reject(new Error('disk full'));
  await expect(backUpDaily(dataDir, march(10), failing)).rejects.toThrow('disk full');
  expect(kept()).toEqual(before);
});
