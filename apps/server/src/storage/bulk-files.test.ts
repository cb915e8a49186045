import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { copyInSteps, removeInSteps } from './bulk-files';

test('a folder with a file of many steps is copied whole, and its copy removed', async () => {
  const root = mkdtempSync(join(tmpdir(), 'roq-bulk-'));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const [source, copy] = [join(root, 'source'), join(root, 'copy')];
  for (const folder of ['tables', 'empty', 'log'])
    mkdirSync(join(source, folder), { recursive: true });
  const large = Buffer.from(Uint32Array.from({ length: 2_500_001 }, (_, at) => at).buffer);
  writeFileSync(join(source, 'tables', 'large'), large);
  writeFileSync(join(source, 'blank'), '');

  await copyInSteps(source, copy, 'log');
  expect(readdirSync(copy).sort()).toEqual(['blank', 'empty', 'tables']);
  expect(readFileSync(join(copy, 'tables', 'large')).equals(large)).toBe(true);

  await removeInSteps(copy);
  expect(existsSync(copy)).toBe(false);
  expect(readFileSync(join(source, 'tables', 'large')).equals(large)).toBe(true);
});
