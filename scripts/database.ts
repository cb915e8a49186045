import { postgresInstalled, startCluster } from '../apps/server/test/support/cluster';

/** Runs `work` with TEST_DATABASE_URL: the one given, a throwaway PostgreSQL's, or else blank. */
export async function withTestDatabase(work: (env: Record<string, string>) => void): Promise<void> {
  // Ctrl-C ends the running step, which then fails; this process lives on to stop PostgreSQL.
  process.on('SIGINT', () => undefined);
  const given = process.env.TEST_DATABASE_URL;
  const cluster = !given && postgresInstalled() ? await startCluster() : undefined;
  const url = given || cluster?.url;
  if (!url)
    console.error('\nPostgreSQL is not installed, so only the embedded database is tested.');
  try {
    work({ TEST_DATABASE_URL: url ?? '', TEST_BUILD: '1' });
  } finally {
    cluster?.remove();
  }
}
