import {
  narrow,
  storeSchema,
  type MerchantEvent,
  type Records,
  type Role,
  type Step,
  type StepKind,
  type Store,
} from '@roq/domain';
import { idAt } from './ids';
import { requireWithin } from './limits';
import { recordOf } from './records';
import {
  RECORD_TABLES,
  type PrivateColumns,
  type RowType,
  type StoreRow,
  type Tables,
} from './schema';
import { withoutUndefined } from './sql';
import { StoreReader } from './store-reader';
import type { Transaction } from './transaction';

export type Fields<Type extends RowType> = Omit<Records[Type], 'id' | 'storeId' | 'version'>;

export interface Actor {
  member: { id: string; role: Role };
  user: { email: string };
  sessionId: string;
}

/** A store under its lock. Each change raises the record's version and tells the devices. */
export class StoreWriter extends StoreReader {
  private idsMade = 0;
  private readonly saved = new Map<string, { version: number }>();
  /** The member whose request this is. Null for a customer's, and for timed work. */
  actor: Actor | null = null;

  constructor(
    readonly transaction: Transaction,
    store: StoreRow,
    now: number,
    readonly relaysPushes: boolean,
  ) {
    super(transaction.db, store, now);
  }

  /** Sorts after every id that the store has had, on any server and whatever the clock says. */
  nextId(): string {
    return idAt(this.store.idClock, this.idsMade++);
  }

  /** An entry for a record's history, signed and dated. */
  step(kind: StepKind, text: string, details?: Pick<Step, 'cents' | 'reason'>): Step {
    const { member, user } = this.actor ?? {};
    const by = { byMemberId: member?.id ?? null, byEmail: user?.email ?? null };
    return { kind, at: this.at, ...by, text, ...details };
  }

  insert<Type extends RowType>(
    type: Type,
    fields: Fields<Type> & Partial<PrivateColumns[Type]>,
    id = this.nextId(),
  ): Records[Type] {
    const identity = { id, storeId: this.store.id, version: 1 };
    // V8 is several times slower at adding fields after a spread.
    const row = Object.assign({}, fields, identity);
    this.transaction.insert(RECORD_TABLES[type], row as never);
    return this.publish(type, row);
  }

  /** A record with the changes that this writer has made to it since it was read. */
  latest<Row extends { id: string; version: number }>(record: Row): Row {
    const saved = this.saved.get(record.id);
    return saved && saved.version > record.version ? (saved as Row) : record;
  }

  /** `record` must have been read under this lock. */
  update<Type extends RowType>(
    type: Type,
    record: Records[Type],
    changes: Partial<Fields<Type> & PrivateColumns[Type]>,
  ): Records[Type] {
    return this.publish(type, this.save(RECORD_TABLES[type], record, changes));
  }

  remove<Type extends RowType>(type: Type, record: Records[Type]): Records[Type] {
    this.transaction.write(
      this.db.deleteFrom(RECORD_TABLES[type] as 'orders').where('id', '=', record.id),
    );
    this.emit({ type: 'removed', data: { type, id: record.id } });
    return record;
  }

  updateStore(changes: Partial<Store>): Store {
    this.store = this.save('stores', this.store, changes);
    const store = narrow(storeSchema, this.store);
    this.emit({ type: 'store', data: store });
    return store;
  }

  emit(event: MerchantEvent): void {
    this.transaction.notices.push({ kind: 'event', storeId: this.store.id, event });
  }

  async requireRoom(type: RowType, limit: number, plural: string): Promise<void> {
    requireWithin((await this.count(type)) + 1, limit, plural);
  }

  private publish<Type extends RowType>(type: Type, row: object): Records[Type] {
    const record = recordOf(type, row);
    this.emit({ type, data: record } as MerchantEvent);
    return record;
  }

  private save<Row extends { id: string; version: number }>(
    table: keyof Tables,
    given: Row,
    changes: object,
  ): Row {
    const row = this.latest(given);
    const changed = { ...withoutUndefined(changes), version: row.version + 1 };
    this.transaction.update(table, row.id, changed);
    const saved = { ...row, ...changed };
    this.saved.set(row.id, saved);
    return saved;
  }
}
