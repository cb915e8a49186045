import {
  amountText,
  centsEach,
  waitedMinutes,
  wallClock,
  type DateRange,
  type QueueTicket,
} from '@roq/domain';
import { stringify } from 'csv-stringify/sync';
import { sql, type SqlBool } from 'kysely';
import type { StoreReader } from '../db/store-reader';

const TICKETS_PER_READ = 1_000;
const FIELDS = [
  'date',
  'number',
  'name',
  'partySize',
  'state',
  'skipReason',
  'table',
  'takenAt',
  'firstCalledAt',
  'quotedWaitMinutes',
  'spendCents',
] as const;
type Ticket = Pick<QueueTicket, (typeof FIELDS)[number]>;

function columnsFor({ store, zone }: StoreReader): Record<string, (ticket: Ticket) => unknown> {
  const time = (at: string | null): string | null =>
    at && wallClock(Date.parse(at), zone).slice(0, 16).replace('T', ' ');
  const amount = (cents: number | null): string | null =>
    cents === null ? null : amountText(cents, store.currency);
  return {
    Date: (ticket) => ticket.date,
    Number: (ticket) => ticket.number,
    Name: (ticket) => ticket.name,
    Guests: (ticket) => ticket.partySize,
    State: (ticket) => ticket.state,
    'Skip reason': (ticket) => ticket.skipReason,
    Table: (ticket) => ticket.table,
    Taken: (ticket) => time(ticket.takenAt),
    Called: (ticket) => time(ticket.firstCalledAt),
    'Quoted minutes': (ticket) => ticket.quotedWaitMinutes,
    'Waited minutes': waitedMinutes,
    Spend: (ticket) => amount(ticket.spendCents),
    'Spend a guest': ({ spendCents, partySize }) =>
      amount(spendCents === null ? null : centsEach(spendCents, partySize)),
    Currency: () => store.currency,
  };
}

/** Read in parts, so that a year's file neither fills memory nor holds up orders. */
export async function* spendCsv(
  reader: StoreReader,
  { from, to }: DateRange,
): AsyncGenerator<string> {
  const columns = columnsFor(reader);
  const cells = Object.values(columns);
  // Semicolons are quoted too, since some spreadsheets split on them.
  const format = {
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
  } as const;
  // The byte-order mark is what makes Excel read other scripts rightly.
  yield stringify([Object.keys(columns)], { ...format, bom: true });

  let last: Pick<QueueTicket, 'date' | 'number'> | undefined = { date: from, number: 0 };
  while (last) {
    const tickets: Ticket[] = await reader
      .from('ticket')
      .select(FIELDS)
      .where('date', '>=', last.date)
      .where(sql<SqlBool>`(date, number) > (${last.date}, ${last.number})`)
      .where('date', '<=', to)
      .orderBy('date')
      .orderBy('number')
      .limit(TICKETS_PER_READ)
      .execute();
    yield stringify(
      tickets.map((ticket) => cells.map((cell) => cell(ticket))),
      format,
    );
    last = tickets[TICKETS_PER_READ - 1];
  }
}
