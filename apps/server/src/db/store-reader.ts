import { isoOf, localDate, notFound, serviceDateAt, type Records, type Zone } from '@roq/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import { zoneNamed } from '../zones';
import { withFieldsOf } from './records';
import {
  RECORD_TABLES,
  type Db,
  type RowType,
  type StoreRow,
  type TableOf,
  type Tables,
} from './schema';
import { anyOf } from './sql';

const NOUNS: Partial<Record<RowType, string>> = { menuItem: 'dish', optionGroup: 'option group' };

/** One store at one moment. */
export class StoreReader {
  /** `now`, as records hold it. */
  readonly at: string;

  constructor(
    readonly db: Db,
    public store: StoreRow,
    readonly now: number,
  ) {
    this.at = isoOf(now);
  }

  get zone(): Zone {
    return zoneNamed(this.store.timeZone);
  }

  get today(): string {
    return localDate(this.now, this.zone);
  }

  /** The date of the service that is running, which can be yesterday's after midnight. */
  get serviceDate(): string {
    return this.serviceDateAt(this.now);
  }

  serviceDateAt(instant: number): string {
    return serviceDateAt({ hours: this.store.hours, zone: this.zone }, instant);
  }

  /** The store's rows of one type, with no columns chosen yet. */
  from<Type extends RowType>(type: Type): SelectQueryBuilder<Tables, TableOf<Type>, object> {
    // Kysely cannot type a query on a table that is not known yet; all of these have "storeId".
    return this.db
      .selectFrom(RECORD_TABLES[type] as 'orders')
      .where('storeId', '=', this.store.id) as never;
  }

  /** Whole records, without their private columns. */
  select<Type extends RowType>(
    type: Type,
  ): SelectQueryBuilder<Tables, TableOf<Type>, Records[Type]> {
    return withFieldsOf(type, this.from(type));
  }

  /** In the order of their creation. */
  async all<Type extends RowType>(type: Type): Promise<Records[Type][]> {
    return (await this.select(type)
      .orderBy(sql`id`)
      .execute()) as Records[Type][];
  }

  async find<Type extends RowType>(type: Type, id: string): Promise<Records[Type]> {
    return (await this.select(type)
      .where(sql`id`, '=', id)
      .executeTakeFirstOrThrow(() => notFound(NOUNS[type] ?? type))) as Records[Type];
  }

  /** Those of the ids that exist, in the order given. */
  async findAll<Type extends RowType>(type: Type, ids: string[]): Promise<Records[Type][]> {
    if (ids.length === 0) return [];
    const found = (await this.select(type)
      .where(sql`id`, '=', anyOf(ids))
      .execute()) as Records[Type][];
    const byId = new Map(found.map((record) => [record.id, record]));
    return ids.flatMap((id) => byId.get(id) ?? []);
  }

  async count(type: RowType): Promise<number> {
    const { count } = await this.from(type)
      .select(sql<number>`count(*)`.as('count'))
      .executeTakeFirstOrThrow();
    return count;
  }
}
