// A table is held for as long as a called ticket names it, so a hold cannot outlive its call.
import { Refusal, tableLabel, datedNumber, type QueueTicket, type Table } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';

export function ticketsBeingCalled(reader: StoreReader): Promise<QueueTicket[]> {
  return reader
    .select('ticket')
    .where('closedAt', 'is', null)
    .where('state', '=', 'called')
    .execute();
}

/** Refuses tables that are held for a called party or, once staff insist, takes them from it. */
export async function claimFromHolders(
  writer: StoreWriter,
  tables: Table[],
  insisted = false,
): Promise<void> {
  if (tables.length === 0) return;
  for (const holder of await ticketsBeingCalled(writer)) {
    const wanted = tables.find(({ id }) => holder.heldTableIds.includes(id));
    if (!wanted) continue;
    if (!insisted) {
      throw new Refusal(
        'table_occupied',
        `${tableLabel(wanted.name)} is held for number ${datedNumber(holder, writer.today)}.`,
        { heldForTicketId: holder.id },
      );
    }
    // What is left of its tables would be too small, so it chooses again.
    writer.update('ticket', holder, { heldTableIds: [] });
  }
}
