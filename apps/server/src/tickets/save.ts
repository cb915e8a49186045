import type { QueueTicket } from '@roq/domain';
import type { Fields, StoreWriter } from '../db/store-writer';

export async function saveTicket(
  writer: StoreWriter,
  ticket: QueueTicket,
  changes: Partial<Fields<'ticket'>>,
): Promise<QueueTicket> {
  return writer.update('ticket', ticket, changes);
}
