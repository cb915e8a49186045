// The link between a queue party and its table, and moving a party.
import {
  billOf,
  Refusal,
  tableLabel,
  type Order,
  type QueueTicket,
  type Table,
  type TableBill,
} from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';

export function roundsAt(reader: StoreReader, tableId: string): Promise<Order[]> {
  return reader
    .select('order')
    .where('tableId', '=', tableId)
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .execute();
}

export async function billAt(reader: StoreReader, table: Table): Promise<TableBill> {
  return billOf(table, await roundsAt(reader, table.id), reader.now);
}

/** A party may have ordered before it was marked served, so it takes on the unclaimed rounds. */
export async function seatParty(
  writer: StoreWriter,
  table: Table,
  { id: ticketId, number, partySize }: QueueTicket,
): Promise<void> {
  writer.update('table', table, { party: { ticketId, number, partySize, seatedAt: writer.at } });
  for (const order of await roundsAt(writer, table.id)) {
    if (order.ticketId === null) writer.update('order', order, { ticketId });
  }
}

export function freeTable(writer: StoreWriter, table: Table): Table {
  return table.party ? writer.update('table', table, { party: null }) : table;
}

export async function freeIfSettled(writer: StoreWriter, tableId: string): Promise<void> {
  const [table, rounds] = await Promise.all([
    writer.find('table', tableId),
    roundsAt(writer, tableId),
  ]);
  if (rounds.length === 0) freeTable(writer, table);
}

/** Keeps the size on a table's tile true when the ticket is corrected. */
export async function resizeParty(
  writer: StoreWriter,
  { id, tableId, partySize }: QueueTicket,
): Promise<void> {
  if (!tableId) return;
  const table = await writer.select('table').where('id', '=', tableId).executeTakeFirst();
  if (table?.party?.ticketId === id)
    writer.update('table', table, { party: { ...table.party, partySize } });
}

export async function moveParty(
  writer: StoreWriter,
  fromId: string,
  toId: string,
): Promise<{ from: Table; to: Table; orders: Order[] }> {
  const [from, to] = [await writer.find('table', fromId), await writer.find('table', toId)];
  const [{ rounds, party, occupiedSince }, there] = await Promise.all([
    billAt(writer, from),
    billAt(writer, to),
  ]);
  if (there.occupiedSince) {
    throw new Refusal('table_occupied', `${tableLabel(to.name)} is occupied. Choose a free table.`);
  }
  if (!occupiedSince) {
    throw new Refusal('already_updated', `Nobody is at ${tableLabel(from.name)} any more.`, {
      current: from,
    });
  }

  const place = { tableId: to.id, table: to.name };
  if (party) writer.update('ticket', await writer.find('ticket', party.ticketId), place);
  return {
    orders: rounds.map((order) => writer.update('order', order, place)),
    from: freeTable(writer, from),
    to: writer.update('table', to, { party }),
  };
}
