// What a party in line is told.
import { countOf, datedNumber, type PushKind, type QueueTicket } from '@roq/domain';
import { withFieldsOf } from '../db/records';
import type { StoreWriter } from '../db/store-writer';
import { pushToCustomer } from '../outbox/enqueue';
import { fromWaiting } from './line';

function tell(
  writer: StoreWriter,
  ticket: QueueTicket,
  kind: PushKind,
  title: string,
  afterNumber: string,
): void {
  pushToCustomer(writer, ticket.customerId, {
    title,
    body: `Number ${datedNumber(ticket, writer.today)}${afterNumber}`,
    data: { kind, ticketId: ticket.id },
  });
}

export function tellTurn(writer: StoreWriter, ticket: QueueTicket): void {
  const words = `, please come to the door of ${writer.store.name}.`;
  tell(writer, ticket, 'queue_turn', "It's your turn", words);
}

export function tellStillWaiting(writer: StoreWriter, ticket: QueueTicket): void {
  const words = ` at ${writer.store.name} was called by mistake. You keep your place.`;
  tell(writer, ticket, 'queue_waiting', 'You are still in line', words);
}

/** Tells those at the front, once each. With `behind`, only those whom its leaving moved up. */
export async function tellNear(writer: StoreWriter, behind?: QueueTicket): Promise<void> {
  const { name, queueNotifyAhead } = writer.store;
  const near = await withFieldsOf('ticket', fromWaiting(writer)).limit(queueNotifyAhead).execute();
  for (const [ahead, ticket] of near.entries()) {
    if (ticket.notifiedNear || (behind && ticket.id < behind.id)) continue;
    writer.update('ticket', ticket, { notifiedNear: true });
    const place = ahead ? `${countOf(ahead, 'party', 'parties')} ahead of you` : 'you are next';
    tell(writer, ticket, 'queue_near', 'Your turn is near', ` at ${name}: ${place}.`);
  }
}
