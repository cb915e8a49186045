// Every check, the quickest first.
import { findBrowser } from './browser';
import { withTestDatabase } from './database';
import { main, run } from './run.js';
import { build } from './workspace.js';

const TURBO = 'turbo run --output-logs=new-only --log-order=stream';
await main(async () => {
  const browser = findBrowser();
  run(
    'Checking format, lint and types',
    `${TURBO} format:check lint typecheck typecheck:scripts --concurrency=100%`,
  );
  build();
  run('Trying the built command', 'tsx scripts/check-install.ts --built');
  // One package at a time: each test runner already fills the cores.
  await withTestDatabase((env) =>
    run('Testing the packages', `${TURBO} test --filter=!@roq/e2e --concurrency=1`, env),
  );
  run('Testing in the browser', 'pnpm -F @roq/e2e test', { CHROMIUM_PATH: browser });
  run('Compiling for iOS and Android', `${TURBO} build:native`);
  console.error('\nEvery check passed.');
});
