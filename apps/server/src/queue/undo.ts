// Taking back staff's last step on a ticket.
import {
  alreadyUpdated,
  holderOf,
  isInLine,
  Refusal,
  type QueueTicket,
  type TicketState,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { withUndo } from '../orders/steps';
import { stepToUndo } from '../orders/undoing';
import { ticketsBeingCalled } from '../tickets/holds';
import { saveTicket } from '../tickets/save';
import { tellNear, tellStillWaiting } from './pushes';
import { unseat } from './seating';
import { requireMayReturn } from './steps';

/** A hold comes back only whole, and only if nobody has been given one of its tables since. */
async function holdStillPossible(writer: StoreWriter, tableIds: string[]): Promise<boolean> {
  const [tables, called] = await Promise.all([
    writer.findAll('table', tableIds),
    ticketsBeingCalled(writer),
  ]);
  const free = tables.filter(({ id, sittingId }) => !sittingId && !holderOf(id, called));
  return free.length === tableIds.length;
}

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

  const undone = await saveTicket(writer, writer.latest(ticket), {
    ...before,
    heldTableIds: (await holdStillPossible(writer, before.heldTableIds)) ? before.heldTableIds : [],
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
