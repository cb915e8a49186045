import type { QueueTicket, TicketState } from '../schemas/queue';
import { HOUR, MINUTE } from './time';

const TICKET_MOVES: Record<TicketState, TicketState[]> = {
  waiting: ['called', 'skipped'],
  called: ['served', 'skipped'],
  served: [],
  skipped: ['waiting'],
};

/** After this long, a ticket from an earlier date has lost its place. */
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

export function isOutdated(ticket: QueueTicket, today: string, now: number): boolean {
  return ticket.date < today && now - Date.parse(ticket.takenAt) > TICKET_LASTS;
}

/** Whether the queue's list holds it: today's, those in line, and last night's for a while. */
export function isListed(ticket: QueueTicket, today: string, now: number): boolean {
  if (ticket.date >= today || ticket.closedAt === null) return true;
  const justClosed = now - Date.parse(ticket.closedAt) < SERVED_STAYS_LISTED;
  return justClosed && (ticket.state === 'served' || !isOutdated(ticket, today, now));
}

/** Last night's 57 stands before today's 1, and a restored ticket is back in its old place. */
export function lineOrder(a: QueueTicket, b: QueueTicket): number {
  if (a.takenAt !== b.takenAt) return a.takenAt < b.takenAt ? -1 : 1;
  return a.number - b.number;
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

/** The current number: the one being called or, failing that, the last that was. */
export function currentTicket(tickets: QueueTicket[]): QueueTicket | undefined {
  const everCalled = tickets.filter((ticket) => ticket.calledAt !== null);
  return calledTickets(tickets)[0] ?? everCalled.sort(latestCallFirst)[0];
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
