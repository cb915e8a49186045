import type { Compilable, Insertable } from 'kysely';
import pg from 'pg';
import type { Notice } from './notices';
import { enterScope, kyselyOver, send, type Scope, type Statement } from './connection';
import type { Db, OutboxRow, Tables } from './schema';

interface Pending {
  table: string;
  row: Record<string, unknown>;
}

interface Shape {
  table: string;
  fields: string[];
  rows: Pending['row'][];
}

function sameFields(some: string[], others: string[]): boolean {
  return some.length === others.length && some.every((field, at) => field === others[at]);
}

function byShape(pending: Iterable<Pending>): Shape[] {
  const shapes: Shape[] = [];
  for (const { table, row } of pending) {
    const fields = Object.keys(row).filter((field) => row[field] !== undefined);
    const shape = shapes.find((each) => each.table === table && sameFields(each.fields, fields));
    if (shape) shape.rows.push(row);
    else shapes.push({ table, fields, rows: [row] });
  }
  return shapes;
}

/**
 * A transaction that waits for the database as rarely as it can: only a read costs a round trip.
 * Writes are sent ahead, in order, and their failure surfaces at the commit.
 */
export class Transaction {
  readonly db: Db = kyselyOver((statement) => {
    this.flushRows();
    return send(this.client, statement).catch((error: unknown) => {
      // Reads are sent together, and those behind a failed one only say "transaction aborted".
      throw (this.failedRead ??= error);
    });
  });
  /** Both are handed on once the commit has succeeded. */
  readonly notices: Notice[] = [];
  readonly messages: OutboxRow[] = [];

  private readonly unawaited: Promise<unknown>[] = [];
  private inserts: Pending[] = [];
  private readonly updates = new Map<string, Pending>();
  private failure: unknown;
  private failedRead: unknown;
  private ending = 'COMMIT';

  constructor(
    private readonly client: pg.ClientBase,
    scope: Scope,
  ) {
    this.track(enterScope(client, scope));
    this.sendAhead({ sql: 'BEGIN', parameters: [] });
  }

  /**
   * The statement names the row's own fields, so one with no column fails the transaction, and a
   * column with no field gets its default. Rows of one shape travel together, in the order in which
   * the shapes first came.
   */
  insert<Table extends keyof Tables>(table: Table, row: Insertable<Tables[Table]>): void {
    this.inserts.push({ table, row });
  }

  /** Changes to one row merge, and travel together like inserts, after them. */
  update(table: keyof Tables, id: string, changes: object): void {
    const pending = this.updates.get(id);
    if (pending) Object.assign(pending.row, changes);
    else this.updates.set(id, { table, row: { id, ...changes } });
  }

  write(query: Compilable): void {
    this.flushRows();
    this.sendAhead(query.compile());
  }

  /** For work that only took locks: it then ends with no change, and no sync to wait for. */
  discard(): void {
    this.ending = 'ROLLBACK';
  }

  async commit(): Promise<void> {
    this.flushRows();
    this.sendAhead({ sql: this.ending, parameters: [] });
    await Promise.all(this.unawaited);
    if (this.failure) throw this.failure;
  }

  /** Answers with the root cause: after a failed write, reads only say "transaction aborted". */
  async rollBack(error: unknown): Promise<unknown> {
    await Promise.all(this.unawaited);
    const cause = this.failure ?? error;
    await this.client.query('ROLLBACK').catch(() => undefined);
    return cause;
  }

  private flushRows(): void {
    for (const { table, fields, rows } of byShape(this.inserts)) {
      const columns = fields.map(pg.escapeIdentifier);
      this.sendAhead({
        sql: `INSERT INTO ${table} (${columns}) SELECT ${columns} FROM json_populate_recordset(null::${table}, $1)`,
        parameters: [JSON.stringify(rows)],
      });
    }
    for (const { table, fields, rows } of byShape(this.updates.values())) {
      const columns = fields.slice(1).map(pg.escapeIdentifier);
      const changes = columns.map((column) => `${column} = changed.${column}`);
      // The ids are given twice, since the planner cannot see how few rows the JSON holds.
      this.sendAhead({
        sql: `UPDATE ${table} SET ${changes} FROM json_populate_recordset(null::${table}, $1) changed
          WHERE ${table}.id = changed.id AND ${table}.id = ANY($2)`,
        parameters: [JSON.stringify(rows), rows.map(({ id }) => id)],
      });
    }
    this.inserts = [];
    this.updates.clear();
  }

  private sendAhead(statement: Statement): void {
    this.track(send(this.client, statement));
  }

  private track(sent: Promise<unknown>): void {
    this.unawaited.push(sent.catch((error: unknown) => (this.failure ??= error)));
  }
}
