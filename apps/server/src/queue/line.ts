// Reading the line as it stands.
import {
  calledTickets,
  customerTicketSchema,
  formatCode,
  isOutdated,
  isoOf,
  narrow,
  SERVED_STAYS_LISTED,
  TICKET_LASTS,
  datedNumber,
  waitingLine,
  waitsOf,
  type CustomerTicket,
  type DisplayBoard,
  type Page,
  type QueueTicket,
} from '@roq/domain';
import { readPage } from '../db/paging';
import type { StoreReader } from '../db/store-reader';
import { calendarOf, closureOf } from '../stores/opening';
import { readForecast } from './forecast';

const NEXT_ON_DISPLAY = 8;

export interface Line {
  /** The latest call first. */
  called: QueueTicket[];
  waiting: QueueTicket[];
}

type Place = Pick<CustomerTicket, 'position' | 'estimatedWaitMinutes'>;

/** The waiting tickets in their order, with no columns chosen yet. */
export function fromWaiting(reader: StoreReader): ReturnType<typeof reader.from<'ticket'>> {
  return reader
    .from('ticket')
    .where('closedAt', 'is', null)
    .where('state', '=', 'waiting')
    .orderBy('id');
}

/** A customer has at most one ticket in line. */
export function ticketHeldBy(
  reader: StoreReader,
  customerId: string,
): Promise<QueueTicket | undefined> {
  return reader
    .select('ticket')
    .where('closedAt', 'is', null)
    .where('customerId', '=', customerId)
    .executeTakeFirst();
}

export async function readLine(reader: StoreReader): Promise<Line> {
  const { serviceDate, now } = reader;
  const open = await reader.select('ticket').where('closedAt', 'is', null).execute();
  const tickets = open.filter((ticket) => !isOutdated(ticket, { serviceDate, now }));
  return { called: calledTickets(tickets), waiting: waitingLine(tickets) };
}

/** Each waiting ticket's place and estimate, by its id. */
export async function placesIn(reader: StoreReader, line: Line): Promise<Map<string, Place>> {
  if (line.waiting.length === 0) return new Map();
  const waits = waitsOf(await readForecast(reader, line.called), line, reader.now);
  return new Map(
    line.waiting.map(({ id }, ahead) => [
      id,
      { position: ahead + 1, estimatedWaitMinutes: waits[ahead] ?? null },
    ]),
  );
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
        eb('date', '>=', reader.serviceDate),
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
  place: Place = { position: null, estimatedWaitMinutes: null },
): CustomerTicket {
  return narrow(customerTicketSchema, { ...ticket, ...place });
}

export async function readCustomerTicket(
  reader: StoreReader,
  ticket: QueueTicket,
): Promise<CustomerTicket> {
  if (ticket.state !== 'waiting') return customerTicketOf(ticket);
  const places = await placesIn(reader, await readLine(reader));
  return customerTicketOf(ticket, places.get(ticket.id));
}

export async function readBoard(
  reader: StoreReader,
  { called, waiting }: Line,
): Promise<DisplayBoard> {
  const { store, today } = reader;
  const closed = closureOf(reader, await calendarOf(reader), 'queue', 'customer');
  const next = waiting.slice(0, NEXT_ON_DISPLAY);
  return {
    storeName: store.name,
    code: closed ? null : formatCode({ kind: 'queue', id: store.id, secret: store.queueCode }),
    called: called.flatMap(({ number, date, calledAt }) =>
      calledAt ? { number, label: datedNumber({ number, date }, today), calledAt } : [],
    ),
    next: next.map(({ number }) => number),
    nextLabels: next.map((ticket) => datedNumber(ticket, today)),
    waiting: waiting.length,
    version: store.revision,
  };
}
