// The steps that take a ticket out of the line, or put it back.
import {
  narrow,
  isOutdated,
  Refusal,
  SKIP_REASON_LABELS,
  ticketStandingSchema,
  type QueueTicket,
} from '@roq/domain';
import type { Fields, StoreWriter } from '../db/store-writer';
import { ticketHeldBy } from './line';
import { tellNear } from './pushes';

type SkipReason = NonNullable<QueueTicket['skipReason']>;

/** Only staff's own steps can be taken back. */
export function stepTicket(
  writer: StoreWriter,
  ticket: QueueTicket,
  text: string,
  changes: Partial<Fields<'ticket'>>,
): QueueTicket {
  const byStaff = writer.actor && changes.skipReason !== 'expired';
  const step = byStaff
    ? { ...writer.step('advanced', text), before: narrow(ticketStandingSchema, ticket) }
    : { ...writer.step('advanced', text), byMemberId: null, byEmail: null };
  return writer.update('ticket', ticket, { ...changes, steps: [...ticket.steps, step] });
}

export async function skip(
  writer: StoreWriter,
  ticket: QueueTicket,
  skipReason: SkipReason,
): Promise<QueueTicket> {
  const skipped = stepTicket(writer, ticket, SKIP_REASON_LABELS[skipReason], {
    state: 'skipped',
    skipReason,
    heldTableIds: [],
    closedAt: writer.at,
  });
  if (ticket.state === 'waiting' && skipReason !== 'expired') await tellNear(writer, ticket);
  return skipped;
}

export async function requireMayReturn(writer: StoreWriter, ticket: QueueTicket): Promise<void> {
  if (isOutdated(ticket, writer)) {
    throw new Refusal(
      'invalid_transition',
      `Number ${ticket.number} is from an earlier day. Add the party as a walk-in.`,
    );
  }
  const newer = ticket.customerId && (await ticketHeldBy(writer, ticket.customerId));
  if (newer) {
    throw new Refusal(
      'invalid_transition',
      `This party is in line again, as number ${newer.number}. Skip that number first.`,
    );
  }
}

export async function restore(writer: StoreWriter, ticket: QueueTicket): Promise<QueueTicket> {
  await requireMayReturn(writer, ticket);
  return stepTicket(writer, ticket, 'Back in line', {
    state: 'waiting',
    skipReason: null,
    junk: false,
    closedAt: null,
  });
}
