import type { QueueTicket, TicketState } from '../schemas/queue';
import { formatDate, HOUR, MINUTE } from './time';

const TICKET_MOVES: Record<TicketState, TicketState[]> = {
  waiting: ['called', 'skipped'],
  called: ['served', 'skipped'],
  served: [],
  skipped: ['waiting'],
};

/** After this long, a ticket from an earlier service day has lost its place. */
export const TICKET_LASTS = 4 * HOUR;
/** How long a served ticket stays listed past midnight, so that its spend can be recorded. */
export const SERVED_STAYS_LISTED = 12 * HOUR;

export const SKIP_REASON_LABELS = {
  no_show: 'No-show',
  left: 'Left the line',
  expired: 'Expired',
} as const;

export function canMoveTicket(from: TicketState, next: TicketState): boolean {
  return TICKET_MOVES[from].includes(next);
}

export function isInLine({ state }: Pick<QueueTicket, 'state'>): boolean {
  return state === 'waiting' || state === 'called';
}

export interface ServiceMoment {
  serviceDate: string;
  now: number;
}

export function isOutdated(
  ticket: Pick<QueueTicket, 'serviceDate' | 'takenAt'>,
  { serviceDate, now }: ServiceMoment,
): boolean {
  return ticket.serviceDate < serviceDate && now - Date.parse(ticket.takenAt) > TICKET_LASTS;
}

/** Whether the queue's list holds it: this service's, those in line, and last night's for a while. */
export function isListed(ticket: QueueTicket, moment: ServiceMoment): boolean {
  if (ticket.date >= moment.serviceDate || ticket.closedAt === null) return true;
  const justClosed = moment.now - Date.parse(ticket.closedAt) < SERVED_STAYS_LISTED;
  return justClosed && (ticket.state === 'served' || !isOutdated(ticket, moment));
}

/** Numbers start again at midnight, so one from before it carries its weekday: "Fri 1". */
export function datedNumber(
  { date, number }: Pick<QueueTicket, 'date' | 'number'>,
  today: string,
): string {
  return date < today ? `${formatDate(date, 'ddd')} ${number}` : String(number);
}

/** As they were taken, whatever the clock said. A restored ticket is back in its old place. */
export function lineOrder(a: Pick<QueueTicket, 'id'>, b: Pick<QueueTicket, 'id'>): number {
  return a.id < b.id ? -1 : 1;
}

export function waitingLine(tickets: QueueTicket[]): QueueTicket[] {
  return tickets.filter((ticket) => ticket.state === 'waiting').sort(lineOrder);
}

function latestCallFirst(a: QueueTicket, b: QueueTicket): number {
  return Date.parse(b.calledAt ?? '') - Date.parse(a.calledAt ?? '') || lineOrder(b, a);
}

/** Those being called now, the latest call first. */
export function calledTickets(tickets: QueueTicket[]): QueueTicket[] {
  return tickets.filter((ticket) => ticket.state === 'called').sort(latestCallFirst);
}

/** The current number: the one being called or, failing that, the last that was in this service. */
export function currentTicket(
  tickets: QueueTicket[],
  moment: ServiceMoment,
): QueueTicket | undefined {
  const everCalled = tickets.filter((ticket) => ticket.calledAt && !isOutdated(ticket, moment));
  return calledTickets(everCalled)[0] ?? everCalled.sort(latestCallFirst)[0];
}

/** The called party for which a table is being kept. */
export function holderOf<Ticket extends Pick<QueueTicket, 'heldTableIds'>>(
  tableId: string,
  tickets: Ticket[],
): Ticket | undefined {
  return tickets.find(({ heldTableIds }) => heldTableIds.includes(tableId));
}

export function ticketsMissingSpend(tickets: QueueTicket[]): QueueTicket[] {
  return tickets
    .filter((ticket) => ticket.state === 'served' && ticket.spendCents === null)
    .sort(lineOrder);
}

export function waitedMinutes({
  takenAt,
  firstCalledAt,
}: Pick<QueueTicket, 'takenAt' | 'firstCalledAt'>): number | null {
  if (firstCalledAt === null) return null;
  return Math.max(0, Math.round((Date.parse(firstCalledAt) - Date.parse(takenAt)) / MINUTE));
}

// A slipped decimal point is a factor of ten; five catches it on a party that spent half the usual.
const UNUSUAL_FACTOR = 5;

/** Whether to ask before saving. Zero is a deliberate entry, not a slip. */
export function isUnusualSpend(
  spendCents: number,
  partySize: number,
  usualPerGuestCents: number | null,
): boolean {
  if (!usualPerGuestCents || spendCents === 0) return false;
  const ratio = spendCents / partySize / usualPerGuestCents;
  return ratio >= UNUSUAL_FACTOR || ratio <= 1 / UNUSUAL_FACTOR;
}
