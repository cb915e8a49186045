// A service day's records, read a few at a time so that no report holds up an order.
import type { Bill, BillLine, Order, QueueTicket, Sitting } from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';

/** A bill with its lines is several times the size of most rows. */
const RECORDS_PER_STEP = 50;

export type BillWithLines = Bill & { lines: BillLine[] | null };

export interface DayRecords {
  bills: BillWithLines[];
  tickets: QueueTicket[];
  sittings: Sitting[];
  /** Only those that were cancelled, or had something removed. */
  orders: Order[];
  /** By member, for those orders. */
  emails: Map<string | null, string>;
}

type Parts<Row> = AsyncGenerator<Row[], void>;
type Dated = 'bill' | 'ticket' | 'sitting' | 'order';

/** In the order of their creation. The ids come first, so that each part is found by its key. */
async function* inParts<Row>(
  reader: StoreReader,
  type: Dated,
  date: string,
  wanted = sql<SqlBool>`true`,
): Parts<Row> {
  const found = await reader
    .from(type as 'bill')
    .select('id')
    .where('serviceDate', '=', date)
    .where(wanted)
    .execute();
  const ids = found.map(({ id }) => id).sort();
  const whole = reader.select(type as 'bill').$if(type === 'bill', (bill) => bill.select('lines'));
  for (let start = 0; start < ids.length; start += RECORDS_PER_STEP) {
    const part = whole.where('id', '=', anyOf(ids.slice(start, start + RECORDS_PER_STEP)));
    const rows = await part.execute();
    yield rows.sort((a, b) => (a.id < b.id ? -1 : 1)) as Row[];
  }
}

export function billsOn(reader: StoreReader, date: string): Parts<BillWithLines> {
  return inParts(reader, 'bill', date);
}

export function ticketsOn(reader: StoreReader, date: string): Parts<QueueTicket> {
  return inParts(reader, 'ticket', date, sql`NOT junk`);
}

async function* gather<Row>(parts: Parts<Row>): AsyncGenerator<void, Row[]> {
  const rows: Row[] = [];
  for await (const part of parts) {
    rows.push(...part);
    yield;
  }
  return rows;
}

async function emailsOf({ db, store }: StoreReader): Promise<DayRecords['emails']> {
  const members = await db
    .selectFrom('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .select(['members.id', 'users.email'])
    .where('storeId', '=', store.id)
    .execute();
  return new Map(members.map(({ id, email }) => [id, email]));
}

export async function* readDay(
  reader: StoreReader,
  date: string,
): AsyncGenerator<void, DayRecords> {
  const takenOff = sql<SqlBool>`
    (state = 'cancelled' OR json_array_length("removedLines") > 0) AND NOT junk`;
  return {
    bills: yield* gather(billsOn(reader, date)),
    tickets: yield* gather(ticketsOn(reader, date)),
    sittings: yield* gather(inParts<Sitting>(reader, 'sitting', date, sql`"joinedIntoId" IS NULL`)),
    orders: yield* gather(inParts<Order>(reader, 'order', date, takenOff)),
    emails: await emailsOf(reader),
  };
}
