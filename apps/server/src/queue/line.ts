// Reading the line as it stands.
import {
  calledTickets,
  customerTicketSchema,
  estimateWaitMinutes,
  formatCode,
  isoOf,
  narrow,
  PACE_CALLS,
  PACE_WINDOW,
  queuePace,
  SERVED_STAYS_LISTED,
  TICKET_LASTS,
  waitingLine,
  type CustomerTicket,
  type DisplayBoard,
  type Page,
  type QueueTicket,
} from '@roq/domain';
import { readPage } from '../db/paging';
import type { StoreReader } from '../db/store-reader';
import { calendarOf, closureOf } from '../stores/opening';

const NEXT_ON_DISPLAY = 8;

export interface Line {
  /** Waiting or called. */
  tickets: QueueTicket[];
  waiting: QueueTicket[];
  pace: number | null;
}

export function ticketsInLine(reader: StoreReader): Promise<QueueTicket[]> {
  return reader.select('ticket').where('closedAt', 'is', null).execute();
}

/** A customer has at most one ticket in line. */
export function heldBy(customerId: string, inLine: QueueTicket[]): QueueTicket | undefined {
  return inLine.find((ticket) => ticket.customerId === customerId);
}

export async function readLine(reader: StoreReader): Promise<Line> {
  const [tickets, calls] = await Promise.all([
    ticketsInLine(reader),
    reader
      .from('ticket')
      .select(['takenAt', 'firstCalledAt'])
      .where('firstCalledAt', '>=', isoOf(reader.now - PACE_WINDOW))
      .orderBy('firstCalledAt', 'desc')
      .limit(PACE_CALLS)
      .execute(),
  ]);
  return { tickets, waiting: waitingLine(tickets), pace: queuePace(calls, reader.now) };
}

/** Also a ticket skipped just after midnight, so that its party can still be restored. */
export function listTickets(
  reader: StoreReader,
  cursor: string | undefined,
): Promise<Page<QueueTicket>> {
  const listed = reader
    .select('ticket')
    .where((eb) =>
      eb.or([
        eb('date', '=', reader.today),
        eb('closedAt', 'is', null),
        eb('closedAt', '>', isoOf(reader.now - SERVED_STAYS_LISTED)).and(
          eb('state', '=', 'served').or('takenAt', '>', isoOf(reader.now - TICKET_LASTS)),
        ),
      ]),
    );
  // By the time taken, which no index offers: ordering by id would walk every ticket ever taken.
  return readPage(listed, { cursor, by: 'takenAt' });
}

export function customerTicketOf(
  ticket: QueueTicket,
  { waiting, pace }: Omit<Line, 'tickets'>,
): CustomerTicket {
  const position = waiting.findIndex(({ id }) => id === ticket.id) + 1 || null;
  const estimatedWaitMinutes = position && estimateWaitMinutes(position, pace);
  return narrow(customerTicketSchema, { ...ticket, position, estimatedWaitMinutes });
}

export async function readBoard(
  reader: StoreReader,
  { tickets, waiting }: Line,
): Promise<DisplayBoard> {
  const { store } = reader;
  const closed = closureOf(reader, await calendarOf(reader), 'queue', 'customer');
  return {
    storeName: store.name,
    code: closed ? null : formatCode({ kind: 'queue', id: store.id, secret: store.queueCode }),
    called: calledTickets(tickets).flatMap(({ number, calledAt }) =>
      calledAt ? { number, calledAt } : [],
    ),
    next: waiting.slice(0, NEXT_ON_DISPLAY).map(({ number }) => number),
    waiting: waiting.length,
    version: store.revision,
  };
}
