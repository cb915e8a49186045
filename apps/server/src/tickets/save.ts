import type { QueueTicket } from '@roq/domain';
import type { Fields, StoreWriter } from '../db/store-writer';
import { retally } from './tally';

export async function saveTicket(
  writer: StoreWriter,
  ticket: QueueTicket,
  changes: Partial<Fields<'ticket'>>,
): Promise<QueueTicket> {
  const saved = writer.update('ticket', ticket, changes);
  await retally(writer, ticket, saved);
  return saved;
}
