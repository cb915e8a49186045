// A queue party's spend: its share of its sitting's bills, unless somebody has typed another.
import {
  alreadyUpdated,
  COUNTED_BILL_STATE,
  maxSpendCents,
  Refusal,
  requireAmountWithin,
  shareOut,
  sumOf,
  sumOfTotals,
  type Bill,
  type QueueTicket,
  type Sitting,
} from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { holdTables } from '../sittings/place';

/** Each ticket's guests over all the sitting's guests. */
function sharesOf(
  { store }: StoreReader,
  { guests }: Sitting,
  tickets: QueueTicket[],
  bills: Bill[],
): number[] {
  const sizes = tickets.map(({ partySize }) => partySize);
  const others = Math.max(0, (guests ?? 0) - sumOf(sizes, (size) => size));
  return shareOut(sumOfTotals(bills), [...sizes, others], store.currency);
}

function isPaid({ state }: Bill): boolean {
  return state === COUNTED_BILL_STATE;
}

export function billsOf(reader: StoreReader, sittingId: string): Promise<Bill[]> {
  return reader.select('bill').where('sittingId', '=', sittingId).orderBy('id').execute();
}

function saveSpend(
  writer: StoreWriter,
  ticket: QueueTicket,
  spendCents: number | null,
  source: 'bill' | 'typed',
): QueueTicket {
  const spendSource = spendCents === null ? null : source;
  if (spendCents === ticket.spendCents && spendSource === ticket.spendSource) return ticket;
  const by = source === 'typed' ? writer.actor : null;
  const entry = {
    at: writer.at,
    byMemberId: by?.member.id ?? null,
    byEmail: by?.user.email ?? null,
    fromCents: ticket.spendCents,
    toCents: spendCents,
  };
  const spendHistory = [...ticket.spendHistory, entry];
  return writer.update('ticket', ticket, { spendCents, spendSource, spendHistory });
}

/** Notes on each paid bill how much of it the spends stand in for, so that no day counts it twice. */
function cover(writer: StoreWriter, sitting: Sitting, tickets: QueueTicket[], bills: Bill[]): void {
  const paid = bills.filter(isPaid);
  const shares = sharesOf(writer, sitting, tickets, paid);
  const covered = sumOf(tickets, (ticket) =>
    ticket.spendCents === null ? 0 : (shares[tickets.indexOf(ticket)] ?? 0),
  );
  const weights = paid.map(({ totalCents }) => totalCents);
  shareOut(covered, weights, writer.store.currency).forEach((coveredCents, index) => {
    const bill = paid[index] as Bill;
    if (coveredCents !== bill.coveredCents) writer.update('bill', bill, { coveredCents });
  });
}

/** A typed spend stands until the bills have `changed`. Theirs is known once they are all closed. */
export async function followBills(
  writer: StoreWriter,
  sitting: Sitting,
  bills: Bill[],
  changed: boolean,
): Promise<void> {
  const tickets = await writer.findAll('ticket', sitting.ticketIds);
  const closed = bills.length > 0 && bills.every(({ state }) => state !== 'open');
  const shares = sharesOf(writer, sitting, tickets, bills.filter(isPaid));
  for (const [index, ticket] of tickets.entries()) {
    if (ticket.spendSource === 'typed' && !(changed && bills.length > 0)) continue;
    tickets[index] = saveSpend(writer, ticket, closed ? (shares[index] ?? 0) : null, 'bill');
  }
  cover(writer, sitting, tickets, bills);
}

export async function recordSpend(
  writer: StoreWriter,
  id: string,
  {
    spendCents,
    expectedSpendCents,
  }: { spendCents: number | null; expectedSpendCents: number | null },
): Promise<QueueTicket> {
  requireAmountWithin('spendCents', spendCents, maxSpendCents(writer.store.currency));
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== 'served')
    throw new Refusal('not_served', 'Spend is recorded once a party is served.');
  // A retry after a lost answer finds its own amount there, which is no conflict.
  if (ticket.spendCents === spendCents) return ticket;
  if (ticket.spendCents !== expectedSpendCents) throw alreadyUpdated(ticket);

  const saved = saveSpend(writer, ticket, spendCents, 'typed');
  if (ticket.sittingId) {
    const sitting = await writer.find('sitting', ticket.sittingId);
    const tickets = await writer.findAll('ticket', sitting.ticketIds);
    cover(writer, sitting, tickets, await billsOf(writer, sitting.id));
  }
  return saved;
}

/** Carries a correction of a ticket's size to its sitting, and so to its share. */
export async function resizeParty(
  writer: StoreWriter,
  ticket: QueueTicket,
  formerSize: number,
): Promise<QueueTicket> {
  if (!ticket.sittingId || ticket.partySize === formerSize) return ticket;
  const before = await writer.find('sitting', ticket.sittingId);
  const guests = Math.max(ticket.partySize, (before.guests ?? 0) + ticket.partySize - formerSize);
  const tables = await writer.findAll('table', before.tableIds);
  const sitting = await holdTables(writer, before, tables, { guests });
  await followBills(writer, sitting, await billsOf(writer, sitting.id), false);
  return writer.latest(ticket);
}

/** The party's share of all that it has been charged, paid or not. */
export async function billOfTicket(
  reader: StoreReader,
  id: string,
): Promise<{ totalCents: number; orders: number }> {
  const { sittingId } = await reader.find('ticket', id);
  if (!sittingId) return { totalCents: 0, orders: 0 };
  const [sitting, bills, orders] = await Promise.all([
    reader.find('sitting', sittingId),
    billsOf(reader, sittingId),
    reader
      .from('order')
      .select('id')
      .where('sittingId', '=', sittingId)
      .where('state', '<>', 'cancelled')
      .where('writeOffReason', 'is', null)
      .execute(),
  ]);
  const tickets = await reader.findAll('ticket', sitting.ticketIds);
  const charged = bills.filter(({ state }) => state !== 'written_off');
  const shares = sharesOf(reader, sitting, tickets, charged);
  return { totalCents: shares[sitting.ticketIds.indexOf(id)] ?? 0, orders: orders.length };
}
