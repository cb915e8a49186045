import { readdirSync, writeFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { removeDir, tempDir } from '../../test/support/storage';
import { backUpDaily } from './daily';
import { backupFile } from './format';

let backupDir: string;
const save = vi.fn(async (file: string) => writeFileSync(file, ''));
const march = (day: number, hour = 3) => new Date(Date.UTC(2027, 2, day, hour));
const kept = () => readdirSync(backupDir).map((name) => name.replace('.jsonl.gz', ''));

beforeEach(async () => {
  backupDir = tempDir();
  save.mockClear();
  for (let day = 1; day <= 9; day++) await backUpDaily(backupDir, march(day), save);
});
afterEach(() => removeDir(backupDir));

test('makes one a day, keeps the last seven, and leaves manual ones alone', async () => {
  writeFileSync(backupFile(backupDir, 'manual-2020-01-01'), '');
  await backUpDaily(backupDir, march(10), save);
  await backUpDaily(backupDir, march(10, 20), save);

  expect(save).toHaveBeenCalledTimes(10);
  expect(kept()).toEqual([
    ...['04', '05', '06', '07', '08', '09', '10'].map((day) => `daily-2027-03-${day}`),
    'manual-2020-01-01',
  ]);
});

test('a failed backup costs none of the old ones', async () => {
  const before = kept();
  const failing = () => Promise.reject(new Error('disk full'));
  await expect(backUpDaily(backupDir, march(10), failing)).rejects.toThrow('disk full');
  expect(kept()).toEqual(before);
});
