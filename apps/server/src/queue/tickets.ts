// Taking a ticket, and the changes to one that move nobody in the line.
import {
  estimateWaitMinutes,
  localTime,
  parseCode,
  Refusal,
  waitingLine,
  type QueueTicket,
} from '@roq/domain';
import { resizeParty } from '../bills/spend';
import type { Customer } from '../db/schema';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { calendarOf, requireOpen } from '../stores/opening';
import { saveTicket } from '../tickets/save';
import { heldBy, readLine, type Line } from './line';

interface Party {
  partySize: number;
  name?: string | null;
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
    serviceDate: writer.serviceDate,
    hour: localTime(writer.now, writer.zone).hour(),
    number: (last?.number ?? 0) + 1,
    partySize: party.partySize,
    name: customer?.name ?? (party.name || null),
    customerId: customer?.id ?? null,
    phone: null,
    junk: false,
    state: 'waiting',
    skipReason: null,
    notifiedNear: false,
    calls: 0,
    quotedWaitMinutes: estimateWaitMinutes(line.waiting.length + 1, line.pace),
    tableId: null,
    table: null,
    sittingId: null,
    spendCents: null,
    spendSource: null,
    spendHistory: [],
    takenAt: writer.at,
    firstCalledAt: null,
    calledAt: null,
    closedAt: null,
  });
  const tickets = [...line.tickets, ticket];
  return { ticket, line: { ...line, tickets, waiting: waitingLine(tickets) } };
}

export async function correctParty(
  writer: StoreWriter,
  id: string,
  { partySize, name }: Partial<Party>,
): Promise<QueueTicket> {
  const before = await writer.find('ticket', id);
  const ticket = await saveTicket(writer, before, {
    partySize,
    name: name === '' ? null : name,
  });
  return resizeParty(writer, ticket, before.partySize);
}
