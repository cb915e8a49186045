import { notFound, Refusal } from '@roq/domain';
import { sql } from 'kysely';
import type pg from 'pg';
import type { Clock } from '../clock';
import { enterScope, kyselyOver, send, type Scope } from './connection';
import type { Db, StoreRow } from './schema';
import { aheadOfLongWork } from './steps';
import { StoreReader } from './store-reader';
import { StoreWriter } from './store-writer';
import { Transaction } from './transaction';

const CANNOT_WRITE = /^(53|58|25006)/;

/**
 * The only way to the data. Never call it from inside one of its own transactions: the embedded
 * database has one connection, so that would wait for ever.
 */
export class Database {
  /** For accounts, jobs, and finding the store that a customer's record belongs to. */
  readonly everyStore: Db = this.within('all');
  /** The database has turned down a write for want of space or the like, or has not been tried. */
  writesInDoubt = true;

  constructor(
    private readonly pool: pg.Pool,
    readonly clock: Clock,
    private readonly hooks: {
      /** Without a relay, a push is complete once it is in the inbox and on the sockets. */
      relaysPushes: boolean;
      committed: (transaction: Transaction) => void;
    },
  ) {}

  within(scope: Scope): Db {
    return kyselyOver(async (statement) => {
      const client = await this.pool.connect();
      const sent = [enterScope(client, scope), send(client, statement)] as const;
      await Promise.allSettled(sent);
      client.release();
      return (await Promise.all(sent))[1];
    });
  }

  reader(store: StoreRow): StoreReader {
    return new StoreReader(this.within([store.id]), store, this.clock.now());
  }

  async readStore(storeId: string): Promise<StoreReader> {
    const store = await this.within([storeId])
      .selectFrom('stores')
      .selectAll()
      .where('id', '=', storeId)
      .where('deletedAt', 'is', null)
      .executeTakeFirstOrThrow(() => notFound('store'));
    return this.reader(store);
  }

  transact<Result>(
    scope: Scope,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return aheadOfLongWork(() => this.runTransaction(scope, work));
  }

  private async runTransaction<Result>(
    scope: Scope,
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect();
    const transaction = new Transaction(client, scope);
    let result: Result;
    try {
      result = await work(transaction);
      await transaction.commit();
    } catch (error) {
      const cause = await transaction.rollBack(error);
      if (CANNOT_WRITE.test((cause as pg.DatabaseError).code ?? '')) this.writesInDoubt = true;
      throw cause;
    } finally {
      client.release();
    }
    this.hooks.committed(transaction);
    return result;
  }

  /**
   * Every write to a store holds that store's lock, so a use case can read, decide and write with
   * no race to think about.
   */
  async lockStore(transaction: Transaction, storeId: string): Promise<StoreWriter> {
    const store = await transaction.db
      .updateTable('stores')
      .set({
        revision: sql`revision + 1`,
        idClock: sql`greatest("idClock" + 1, ${Math.floor(this.clock.now())})`,
      })
      .where('id', '=', storeId)
      .where('deletedAt', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('store'));
    return new StoreWriter(transaction, store, this.clock.now(), this.hooks.relaysPushes);
  }

  writeStore<Result>(
    storeId: string,
    work: (writer: StoreWriter) => Result | Promise<Result>,
  ): Promise<Result> {
    return this.transact([storeId], async (transaction) =>
      work(await this.lockStore(transaction, storeId)),
    );
  }

  /** For timed work. A store that fails, or has been deleted, keeps no other from its turn. */
  async writeEach(
    stores: { storeId: string }[],
    work: (writer: StoreWriter) => unknown,
  ): Promise<void> {
    const failures: unknown[] = [];
    for (const storeId of new Set(stores.map((each) => each.storeId))) {
      await this.writeStore(storeId, work).catch((error: unknown) => {
        if (!(error instanceof Refusal && error.code === 'not_found')) failures.push(error);
      });
    }
    if (failures.length > 0) throw failures[0];
  }
}
