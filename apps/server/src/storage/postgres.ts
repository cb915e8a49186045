import type { Engine } from './engine';

export function postgresEngine(connectionString: string): Engine {
  return {
    kind: 'postgres',
    connection: {
      connectionString,
      fallback_application_name: 'roq',
      connectionTimeoutMillis: 5_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    },
    limits: {
      max: 16,
      idleTimeoutMillis: 600_000,
      statement_timeout: 15_000,
      // For a database that stops answering without closing the connection.
      query_timeout: 20_000,
      // Frees the row locks of a server that lost power in the middle of a transaction.
      idle_in_transaction_session_timeout: 10_000,
    },
    close: () => Promise.resolve(),
  };
}
