import { defineConfig } from 'vitest/config';

const cluster = process.env.TEST_DATABASE_URL;

// The same tests run once for each database. `--project embedded` or `--project postgres` picks one.
const databases = { embedded: '', ...(cluster && { postgres: cluster }) };

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts', 'src/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: Object.entries(databases).map(([name, url]) => ({
      extends: true,
      test: { name, env: { TEST_DATABASE_URL: url } },
    })),
  },
});
