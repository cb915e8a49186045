// This file and the bundle (dist/) lie equally deep, and the installed package keeps the
// repository's layout, so the same relative paths serve all three.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

function locate(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

export const migrationsDir = locate('../migrations');

/** The web build of the merchant app. */
export const consoleDir = locate('../../merchant/dist/web');

export const { version } = JSON.parse(readFileSync(locate('../../../package.json'), 'utf8')) as {
  version: string;
};
