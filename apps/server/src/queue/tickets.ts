// Taking a ticket, and the changes to one that move nobody in the line.
import {
  alreadyUpdated,
  estimateWaitMinutes,
  localTime,
  parseCode,
  maxSpendCents,
  Refusal,
  requireAmountWithin,
  waitingLine,
  type QueueTicket,
} from '@roq/domain';
import { sql } from 'kysely';
import type { MemberCaller } from '../http/callers';
import type { Customer } from '../db/schema';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';
import { countsInTotals } from '../history/totals';
import { retally } from '../reports/tally';
import { calendarOf, requireOpen } from '../stores/opening';
import { resizeParty } from '../tables/seating';
import { heldBy, readLine, type Line } from './line';

interface Party {
  partySize: number;
  name?: string | null;
}

export async function saveTicket(
  writer: StoreWriter,
  ticket: QueueTicket,
  changes: Partial<Fields<'ticket'>>,
): Promise<QueueTicket> {
  const saved = writer.update('ticket', ticket, changes);
  await retally(writer, ticket, saved);
  return saved;
}

export function requireQueueCode({ store }: StoreReader, scanned: string): void {
  const code = parseCode(scanned);
  if (code?.kind !== 'queue' || code.id !== store.id || code.secret !== store.queueCode) {
    throw new Refusal('invalid_code', "That is not this store's current queue code.");
  }
}

/** Without a customer, it is a walk-in. A customer who is already in line keeps that ticket. */
export async function takeTicket(
  writer: StoreWriter,
  party: Party,
  customer?: Customer,
): Promise<{ ticket: QueueTicket; line: Line }> {
  const [line, calendar, last] = await Promise.all([
    readLine(writer),
    calendarOf(writer),
    writer
      .from('ticket')
      .select('number')
      .where('date', '=', writer.today)
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  const held = customer && heldBy(customer.id, line.tickets);
  if (held) return { ticket: held, line };
  requireOpen(writer, calendar, 'queue', customer ? 'customer' : 'staff');

  const ticket = writer.insert('ticket', {
    date: writer.today,
    hour: localTime(writer.now, writer.zone).hour(),
    number: (last?.number ?? 0) + 1,
    partySize: party.partySize,
    name: customer?.name ?? (party.name || null),
    customerId: customer?.id ?? null,
    customerPushToken: customer?.pushToken ?? null,
    state: 'waiting',
    skipReason: null,
    notifiedNear: false,
    calls: 0,
    quotedWaitMinutes: estimateWaitMinutes(line.waiting.length + 1, line.pace),
    tableId: null,
    table: null,
    spendCents: null,
    spendHistory: [],
    takenAt: writer.at,
    firstCalledAt: null,
    calledAt: null,
    closedAt: null,
  });
  await retally(writer, null, ticket);
  const tickets = [...line.tickets, ticket];
  return { ticket, line: { ...line, tickets, waiting: waitingLine(tickets) } };
}

export async function correctParty(
  writer: StoreWriter,
  id: string,
  { partySize, name }: Partial<Party>,
): Promise<QueueTicket> {
  const ticket = await saveTicket(writer, await writer.find('ticket', id), {
    partySize,
    name: name === '' ? null : name,
  });
  await resizeParty(writer, ticket);
  return ticket;
}

export async function recordSpend(
  writer: StoreWriter,
  id: string,
  {
    spendCents,
    expectedSpendCents,
  }: { spendCents: number | null; expectedSpendCents: number | null },
  { member, user }: MemberCaller,
): Promise<QueueTicket> {
  requireAmountWithin('spendCents', spendCents, maxSpendCents(writer.store.currency));
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== 'served')
    throw new Refusal('not_served', 'Spend is recorded once a party is served.');
  // A retry after a lost answer finds its own amount there, which is no conflict.
  if (ticket.spendCents === spendCents) return ticket;
  if (ticket.spendCents !== expectedSpendCents) throw alreadyUpdated(ticket);
  const entry = {
    at: writer.at,
    byMemberId: member.id,
    byEmail: user.email,
    fromCents: ticket.spendCents,
    toCents: spendCents,
  };
  return saveTicket(writer, ticket, { spendCents, spendHistory: [...ticket.spendHistory, entry] });
}

export async function billOfTicket(
  reader: StoreReader,
  id: string,
): Promise<{ totalCents: number; orders: number }> {
  await reader.find('ticket', id);
  return reader
    .from('order')
    .select([
      sql<number>`coalesce(sum("totalCents"), 0)`.as('totalCents'),
      sql<number>`count(*)`.as('orders'),
    ])
    .where('ticketId', '=', id)
    .where(countsInTotals)
    .executeTakeFirstOrThrow();
}
