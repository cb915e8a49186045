// Taking a ticket, and the changes to one that move nobody in the line.
import {
  localTime,
  parseCode,
  waitOfNewParty,
  Refusal,
  type PartyFields,
  type QueueTicket,
} from '@roq/domain';
import { resizeParty } from '../bills/spend';
import type { Customer } from '../db/schema';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { calendarOf, requireOpen } from '../stores/opening';
import { ticketsBeingCalled } from '../tickets/holds';
import { expireLeftOvers } from './expiry';
import { readForecast } from './forecast';
import { fromWaiting, ticketHeldBy } from './line';

export function requireQueueCode({ store }: StoreReader, scanned: string): void {
  const code = parseCode(scanned);
  if (code?.kind !== 'queue' || code.id !== store.id || code.secret !== store.queueCode) {
    throw new Refusal('invalid_code', "That is not this store's current queue code.");
  }
}

async function estimateFor(reader: StoreReader, partySize: number): Promise<number | null> {
  const [called, waiting] = await Promise.all([
    ticketsBeingCalled(reader),
    fromWaiting(reader).select(['partySize', 'takenAt']).execute(),
  ]);
  return waitOfNewParty(
    await readForecast(reader, called),
    { called, waiting },
    partySize,
    reader.now,
  );
}

/** Without a customer, it is a walk-in. A customer who is already in line keeps that ticket. */
export async function takeTicket(
  writer: StoreWriter,
  party: PartyFields,
  customer?: Customer,
): Promise<QueueTicket> {
  await expireLeftOvers(writer);
  const [held, calendar, last] = await Promise.all([
    customer && ticketHeldBy(writer, customer.id),
    calendarOf(writer),
    writer
      .from('ticket')
      .select('number')
      .where('date', '=', writer.today)
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst(),
  ]);
  if (held) return held;
  requireOpen(writer, calendar, 'queue', customer ? 'customer' : 'staff');

  return writer.insert('ticket', {
    date: writer.today,
    serviceDate: writer.serviceDate,
    hour: localTime(writer.now, writer.zone).hour(),
    number: (last?.number ?? 0) + 1,
    partySize: party.partySize,
    name: customer?.name ?? (party.name || null),
    customerId: customer?.id ?? null,
    phone: party.phone || null,
    note: party.note ?? '',
    junk: false,
    state: 'waiting',
    skipReason: null,
    notifiedNear: false,
    calls: 0,
    quotedWaitMinutes: party.quotedWaitMinutes ?? (await estimateFor(writer, party.partySize)),
    heldTableIds: [],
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
    steps: [],
  });
}

export async function correctParty(
  writer: StoreWriter,
  id: string,
  { name, phone, note, ...figures }: Partial<PartyFields>,
): Promise<QueueTicket> {
  const before = await writer.find('ticket', id);
  const ticket = writer.update('ticket', before, {
    ...figures,
    name: name === '' ? null : name,
    phone: phone === '' ? null : phone,
    note: note === null ? '' : note,
  });
  return resizeParty(writer, ticket, before.partySize);
}
