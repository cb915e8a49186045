// Moving tickets through the line, with the pushes that go with each call.
import {
  alreadyUpdated,
  canMoveTicket,
  countOf,
  isoOf,
  isOutdated,
  localDate,
  Refusal,
  TICKET_LASTS,
  waitingLine,
  type OccupiedChoice,
  type QueueTicket,
  type TicketState,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { pushToCustomer } from '../outbox/enqueue';
import type { Services } from '../services';
import { seatParty } from '../tables/seating';
import { saveTicket } from '../tickets/save';
import { zoneNamed } from '../zones';
import { heldBy, ticketsInLine } from './line';

export function skip(
  writer: StoreWriter,
  ticket: QueueTicket,
  skipReason: QueueTicket['skipReason'],
): Promise<QueueTicket> {
  return saveTicket(writer, ticket, { state: 'skipped', skipReason, closedAt: writer.at });
}

/** Those waiting, in order, once the tickets left over from an earlier day have been skipped. */
async function currentLine(writer: StoreWriter): Promise<QueueTicket[]> {
  const current: QueueTicket[] = [];
  for (const ticket of await ticketsInLine(writer)) {
    if (isOutdated(ticket, writer.today, writer.now)) await skip(writer, ticket, 'expired');
    else current.push(ticket);
  }
  return waitingLine(current);
}

async function call(
  writer: StoreWriter,
  ticket: QueueTicket,
  line: QueueTicket[],
): Promise<QueueTicket> {
  const { name, queueNotifyAhead } = writer.store;
  const called = await saveTicket(writer, ticket, {
    state: 'called',
    calls: ticket.calls + 1,
    calledAt: writer.at,
    firstCalledAt: ticket.firstCalledAt ?? writer.at,
  });
  pushToCustomer(writer, ticket.customerId, {
    title: "It's your turn",
    body: `Number ${ticket.number}, please come to the door of ${name}.`,
    data: { kind: 'queue_turn', ticketId: ticket.id },
  });

  const near = line.filter(({ id }) => id !== ticket.id).slice(0, queueNotifyAhead);
  for (const [ahead, other] of near.entries()) {
    if (other.notifiedNear) continue;
    writer.update('ticket', other, { notifiedNear: true });
    pushToCustomer(writer, other.customerId, {
      title: 'Your turn is near',
      body: `Number ${other.number} at ${name}: ${ahead ? `${countOf(ahead, 'party', 'parties')} ahead of you` : 'you are next'}.`,
      data: { kind: 'queue_near', ticketId: other.id },
    });
  }
  return called;
}

export async function callNext(writer: StoreWriter, maxPartySize = Infinity): Promise<QueueTicket> {
  const line = await currentLine(writer);
  const next = line.find(({ partySize }) => partySize <= maxPartySize);
  if (!next) {
    throw new Refusal(
      'queue_empty',
      line.length > 0 ? `No waiting party fits a table of ${maxPartySize}.` : 'Nobody is waiting.',
    );
  }
  return call(writer, next, line);
}

export async function callAgain(
  writer: StoreWriter,
  id: string,
  expectedCalls: number,
): Promise<QueueTicket> {
  const line = await currentLine(writer);
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== 'called' || ticket.calls !== expectedCalls) throw alreadyUpdated(ticket);
  return call(writer, ticket, line);
}

async function serve(
  writer: StoreWriter,
  ticket: QueueTicket,
  tableId: string | null | undefined,
  occupied: OccupiedChoice,
): Promise<QueueTicket> {
  const served = await saveTicket(writer, ticket, { state: 'served', closedAt: writer.at });
  if (!tableId) return served;
  await seatParty(writer, {
    tableIds: [tableId],
    guests: served.partySize,
    ticket: served,
    occupied,
  });
  return writer.find('ticket', ticket.id);
}

async function restore(writer: StoreWriter, ticket: QueueTicket): Promise<QueueTicket> {
  if (isOutdated(ticket, writer.today, writer.now)) {
    throw new Refusal(
      'invalid_transition',
      `Number ${ticket.number} is from an earlier day. Add the party as a walk-in.`,
    );
  }
  const newer = ticket.customerId && heldBy(ticket.customerId, await ticketsInLine(writer));
  if (newer) {
    throw new Refusal(
      'invalid_transition',
      `This party is in line again, as number ${newer.number}. Skip that number first.`,
    );
  }
  return saveTicket(writer, ticket, { state: 'waiting', skipReason: null, closedAt: null });
}

export async function moveTicket(
  writer: StoreWriter,
  id: string,
  {
    expectedState,
    next,
    tableId,
    occupied,
  }: {
    expectedState: TicketState;
    next: TicketState;
    tableId?: string | null;
    occupied?: OccupiedChoice;
  },
): Promise<QueueTicket> {
  const line = next === 'called' ? await currentLine(writer) : [];
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== expectedState) throw alreadyUpdated(ticket);
  if (!canMoveTicket(ticket.state, next)) {
    throw new Refusal(
      'invalid_transition',
      `Number ${ticket.number} is ${ticket.state}, so it cannot become ${next}.`,
    );
  }
  switch (next) {
    case 'called':
      return call(writer, ticket, line);
    case 'served':
      return serve(writer, ticket, tableId, occupied);
    case 'skipped':
      return skip(writer, ticket, 'no_show');
    case 'waiting':
      return restore(writer, ticket);
  }
}

export async function expireOldTickets({ database, clock }: Services): Promise<void> {
  const now = clock.now();
  const stores = await database.everyStore
    .selectFrom('queue_tickets')
    .innerJoin('stores', 'stores.id', 'queue_tickets.storeId')
    .select((eb) => ['stores.id', 'timeZone', eb.fn.min('date').as('oldest')])
    .where('closedAt', 'is', null)
    .where('takenAt', '<', isoOf(now - TICKET_LASTS))
    .groupBy('stores.id')
    .execute();
  for (const { id, timeZone, oldest } of stores) {
    if (oldest < localDate(now, zoneNamed(timeZone))) await database.writeStore(id, currentLine);
  }
}
