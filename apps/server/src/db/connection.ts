// Runs Kysely's queries on a pooled client: scoped to its stores, prepared, and pipelined.
import { Socket } from 'node:net';
import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
  type QueryResult,
} from 'kysely';
import type pg from 'pg';
import { corkUntilNextTick } from '../cork';
import type { Db, Tables } from './schema';

/** The stores whose rows a query can see, whatever its own filter says. */
export type Scope = readonly string[] | 'all';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
}

export type Run = (statement: Statement) => Promise<pg.QueryResult>;

const MOST_PREPARED = 400;
const statementNames = new Map<string, string>();
const scopeOfClient = new WeakMap<pg.ClientBase, string>();

export function send(
  client: pg.ClientBase,
  { sql, parameters }: Statement,
): Promise<pg.QueryResult> {
  const { stream } = (client as pg.Client).connection;
  if (stream instanceof Socket) corkUntilNextTick(stream);
  if (parameters.length === 0) return client.query(sql);
  if (!statementNames.has(sql) && statementNames.size < MOST_PREPARED) {
    statementNames.set(sql, `s${statementNames.size}`);
  }
  return client.query({
    name: statementNames.get(sql),
    text: sql,
    values: parameters as unknown[],
  });
}

/** Sent outside any transaction, so that a rollback cannot bring back another store's scope. */
export async function enterScope(client: pg.ClientBase, scope: Scope): Promise<void> {
  const setting = String(scope);
  if (scopeOfClient.get(client) === setting) return;
  scopeOfClient.delete(client);
  await send(client, { sql: `SELECT set_config('roq.scope', $1, false)`, parameters: [setting] });
  scopeOfClient.set(client, setting);
}

class RunDriver extends DummyDriver {
  constructor(private readonly run: Run) {
    super();
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    return {
      executeQuery: async <Row>(statement: Statement): Promise<QueryResult<Row>> => {
        const { rows, rowCount } = await this.run(statement);
        return { rows, numAffectedRows: BigInt(rowCount ?? 0) };
      },
      streamQuery() {
        throw new Error('Read in pages: a stream would hold the embedded database for itself.');
      },
    };
  }
}

export function kyselyOver(run: Run): Db {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => new RunDriver(run),
      createAdapter: () => new PostgresAdapter(),
      createQueryCompiler: () => new PostgresQueryCompiler(),
      createIntrospector: (db) => new PostgresIntrospector(db),
    },
  });
}
