import type { Compilable, Insertable } from 'kysely';
import pg from 'pg';
import type { Notice } from './notices';
import { enterScope, kyselyOver, send, type Scope, type Statement } from './connection';
import type { Db, OutboxRow, Tables } from './schema';

/**
 * A transaction that waits for the database as rarely as it can: only a read costs a round trip.
 * Writes are sent ahead, in order, and their failure surfaces at the commit.
 */
export class Transaction {
  readonly db: Db = kyselyOver((statement) => {
    this.flushInserts();
    return send(this.client, statement);
  });
  /** Both are handed on once the commit has succeeded. */
  readonly notices: Notice[] = [];
  readonly messages: OutboxRow[] = [];

  private readonly unawaited: Promise<unknown>[] = [];
  private readonly inserts = new Map<
    string,
    { table: string; columns: string[]; rows: object[] }
  >();
  private failure: unknown;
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
    const columns = Object.keys(row).filter(
      (field) => row[field as keyof typeof row] !== undefined,
    );
    const shape = `${table} ${columns}`;
    const pending = this.inserts.get(shape);
    if (pending) pending.rows.push(row);
    else this.inserts.set(shape, { table, columns, rows: [row] });
  }

  write(query: Compilable): void {
    this.flushInserts();
    this.sendAhead(query.compile());
  }

  /** For work that only took locks: it then ends with no change, and no sync to wait for. */
  discard(): void {
    this.ending = 'ROLLBACK';
  }

  async commit(): Promise<void> {
    this.flushInserts();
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

  private flushInserts(): void {
    for (const { table, columns, rows } of this.inserts.values()) {
      const named = columns.map(pg.escapeIdentifier);
      this.sendAhead({
        sql: `INSERT INTO ${table} (${named}) SELECT ${named} FROM json_populate_recordset(null::${table}, $1)`,
        parameters: [JSON.stringify(rows)],
      });
    }
    this.inserts.clear();
  }

  private sendAhead(statement: Statement): void {
    this.track(send(this.client, statement));
  }

  private track(sent: Promise<unknown>): void {
    this.unawaited.push(sent.catch((error: unknown) => (this.failure ??= error)));
  }
}
