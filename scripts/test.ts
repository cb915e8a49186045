// Every check, the quickest first.
import { postgresInstalled, startCluster } from '../apps/server/test/support/cluster';
import { findBrowser } from './browser';
import { main, run } from './run.js';
import { build } from './workspace.js';

const TURBO = 'turbo run --output-logs=new-only --log-order=stream';

async function testPackages(): Promise<void> {
  const given = process.env.TEST_DATABASE_URL;
  const cluster = !given && postgresInstalled() ? await startCluster() : undefined;
  const url = given || cluster?.url;
  if (!url)
    console.error('\nPostgreSQL is not installed, so only the embedded database is tested.');
  try {
    // One package at a time: each test runner already fills the cores.
    run('Testing the packages', `${TURBO} test --filter=!@roq/e2e --concurrency=1`, {
      TEST_DATABASE_URL: url ?? '',
    });
  } finally {
    cluster?.remove();
  }
}

// Ctrl-C ends the running step, which then fails; this process lives on to stop PostgreSQL.
process.on('SIGINT', () => undefined);

await main(async () => {
  const browser = findBrowser();
  run(
    'Checking format, lint and types',
    `${TURBO} format:check lint typecheck typecheck:scripts --concurrency=100%`,
  );
  build();
  await testPackages();
  run('Testing in the browser', 'pnpm -F @roq/e2e test', { CHROMIUM_PATH: browser });
  run('Bundling for iOS and Android', `${TURBO} build:native`);
  console.error('\nEvery check passed.');
});
