import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, run } from './run.js';

const modules = join(root, 'node_modules');

/**
 * Installs the workspace with the pinned pnpm, unless this lockfile is installed already.
 * @returns {void}
 */
export function install() {
  // What a plain `npm install` leaves covers the root package only.
  if (existsSync(join(modules, '.package-lock.json'))) rmSync(modules, { recursive: true });

  const lockfile = readFileSync(join(root, 'pnpm-lock.yaml'));
  const wanted = createHash('sha256').update(lockfile).update(root).digest('hex');
  const stamp = join(modules, '.installed');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  run(
    'Installing dependencies',
    `npx --yes ${packageManager} install --frozen-lockfile --prod=false --loglevel=warn`,
  );
  writeFileSync(stamp, wanted);
  // With no lockfile of its own, a later `npm install` would read pnpm's links, and crash on them.
  writeFileSync(join(root, 'package-lock.json'), '{ "lockfileVersion": 3, "packages": {} }\n');
}

/**
 * Builds the server and the web console. Turborepo skips whichever is fresh.
 * @returns {void}
 */
export function build() {
  run(
    'Building what has changed (the first build takes a minute or two)',
    'turbo run build build:web --output-logs=errors-only',
  );
}
