import { defineConfig } from 'vitest/config';

const cluster = process.env.TEST_DATABASE_URL;

// The same tests run once for each database. `--project embedded` or `--project postgres` picks one.
const databases = { embedded: '', ...(cluster && { postgres: cluster }) };

// These test nothing that differs between the databases.
const EMBEDDED_ONLY = ['test/front-door.test.ts', 'test/limits.test.ts'];

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts', 'src/**/*.test.ts'],
    // Files share a worker, so the server is loaded, and PGlite compiled, once in each.
    isolate: false,
    maxWorkers: '100%',
    // Only to end a hang: no test depends on how fast the machine is.
    testTimeout: 240_000,
    hookTimeout: 240_000,
    projects: Object.entries(databases).map(([name, url]) => ({
      extends: true,
      test: { name, env: { TEST_DATABASE_URL: url }, exclude: url ? EMBEDDED_ONLY : [] },
    })),
  },
});
