// Taking back staff's last step on a ticket.
import { alreadyUpdated, isInLine, Refusal, type QueueTicket, type TicketState } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { stepToUndo, withUndo } from '../orders/undoing';
import { areFree } from '../tables/relocate';
import { unseat } from '../tables/unseating';
import { tellNear, tellStillWaiting } from './pushes';
import { requireMayReturn } from './steps';

export async function undoTicket(
  writer: StoreWriter,
  id: string,
  seen: { expectedState: TicketState; stepNo?: number },
): Promise<QueueTicket> {
  const ticket = await writer.find('ticket', id);
  if (ticket.state !== seen.expectedState) throw alreadyUpdated(ticket);
  const { before, stepNo, at } = stepToUndo(writer, ticket, seen.stepNo);
  if (ticket.spendCents !== null) {
    throw new Refusal('cannot_undo', `Number ${ticket.number} has a spend. Clear it first.`);
  }
  if (!isInLine(ticket)) await requireMayReturn(writer, ticket);
  if (ticket.sittingId) await unseat(writer, ticket.sittingId, ticket, at);

  const undone = writer.update('ticket', ticket, {
    ...before,
    // A hold comes back only whole.
    heldTableIds: (await areFree(writer, before.heldTableIds)) ? before.heldTableIds : [],
    sittingId: null,
    tableId: null,
    table: null,
    junk: false,
    steps: withUndo(writer, ticket.steps, stepNo),
  });
  if (ticket.state === 'called') tellStillWaiting(writer, undone);
  if (ticket.state === 'waiting') await tellNear(writer, ticket);
  return undone;
}
