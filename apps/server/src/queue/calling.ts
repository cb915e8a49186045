// Calling parties, and serving them.
import {
  alreadyUpdated,
  canMoveTicket,
  jointName,
  partyForTable,
  Refusal,
  seatsOf,
  tableLabel,
  tableSizes,
  type QueueTicket,
  type SeatingFields,
  type Table,
  type TicketTransition,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { requireFree } from '../tables/relocate';
import { seatParty, tablesChosen } from '../tables/seating';
import { expireLeftOvers } from './expiry';
import { fromWaiting } from './line';
import { tellNear, tellTurn } from './pushes';
import { restore, skip, stepTicket } from './steps';

async function announce(writer: StoreWriter, called: QueueTicket): Promise<QueueTicket> {
  tellTurn(writer, called);
  await tellNear(writer);
  return called;
}

async function call(writer: StoreWriter, ticket: QueueTicket, held: Table[]): Promise<QueueTicket> {
  const text = held.length > 0 ? `Called for ${tableLabel(jointName(held))}` : 'Called';
  const called = stepTicket(writer, ticket, text, {
    state: 'called',
    calls: ticket.calls + 1,
    heldTableIds: held.map(({ id }) => id),
    calledAt: writer.at,
    firstCalledAt: ticket.firstCalledAt ?? writer.at,
  });
  return announce(writer, called);
}

export async function callNext(
  writer: StoreWriter,
  { maxPartySize = Infinity, tableId }: { maxPartySize?: number; tableId?: string },
): Promise<QueueTicket> {
  await expireLeftOvers(writer);
  const [held, line, room] = await Promise.all([
    tablesChosen(writer, { tableId }),
    fromWaiting(writer).select(['id', 'partySize']).execute(),
    tableId ? writer.from('table').select('seats').distinct().execute() : [],
  ]);
  await requireFree(writer, held);
  const [table] = held;
  const small = line.filter(({ partySize }) => partySize <= maxPartySize);
  const next = table ? partyForTable(table, small, tableSizes(room)) : small[0];
  if (next) return call(writer, await writer.find('ticket', next.id), held);

  const where =
    table && seatsOf(table) <= maxPartySize ? tableLabel(table.name) : `a table of ${maxPartySize}`;
  throw new Refusal(
    'queue_empty',
    line.length > 0 ? `No waiting party fits ${where}.` : 'Nobody is waiting.',
  );
}

export async function callAgain(
  writer: StoreWriter,
  id: string,
  expectedCalls: number,
): Promise<QueueTicket> {
  await expireLeftOvers(writer);
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== 'called' || ticket.calls !== expectedCalls) throw alreadyUpdated(ticket);
  const changes = { calls: ticket.calls + 1, calledAt: writer.at };
  return announce(writer, writer.update('ticket', ticket, changes));
}

async function serve(
  writer: StoreWriter,
  ticket: QueueTicket,
  seating: SeatingFields,
): Promise<QueueTicket> {
  const tables = await tablesChosen(writer, seating, ticket.heldTableIds);
  const text = tables.length > 0 ? `Seated at ${tableLabel(jointName(tables))}` : 'Served';
  const served = stepTicket(writer, ticket, text, {
    state: 'served',
    heldTableIds: [],
    closedAt: writer.at,
  });
  if (tables.length === 0) return served;
  await seatParty(writer, {
    tableIds: tables.map(({ id }) => id),
    guests: served.partySize,
    ticket: served,
    occupied: seating.occupied,
  });
  return writer.find('ticket', ticket.id);
}

export async function moveTicket(
  writer: StoreWriter,
  id: string,
  { expectedState, next, skipReason = 'no_show', ...seating }: TicketTransition,
): Promise<QueueTicket> {
  if (next === 'called') await expireLeftOvers(writer);
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== expectedState) throw alreadyUpdated(ticket);
  if (!canMoveTicket(ticket.state, next)) {
    throw new Refusal(
      'invalid_transition',
      `Number ${ticket.number} is ${ticket.state}, so it cannot become ${next}.`,
    );
  }
  switch (next) {
    case 'called': {
      const held = await tablesChosen(writer, seating);
      await requireFree(writer, held);
      return call(writer, ticket, held);
    }
    case 'served':
      return serve(writer, ticket, seating);
    case 'skipped':
      return skip(writer, ticket, skipReason);
    case 'waiting':
      return restore(writer, ticket);
  }
}
