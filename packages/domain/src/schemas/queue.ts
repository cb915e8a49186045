import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  date,
  id,
  instant,
  name,
  note,
  partySize,
  phone,
  quotedMinutes,
  spentCents,
  storeRecord,
  text,
  totalCents,
} from './common';
import { seatingFields } from './seating';
import { stepNo, stepSchema } from './step';

const ticketStateSchema = z.enum(['waiting', 'called', 'served', 'skipped']);
export type TicketState = z.infer<typeof ticketStateSchema>;

const spendCents = totalCents.nullable();

/** Where a ticket stands in the line. An undo restores all of it. */
export const ticketStandingSchema = z.object({
  state: ticketStateSchema,
  skipReason: z.enum(['no_show', 'left', 'expired']).nullable(),
  calls: z.int().describe('How many times it has been called.'),
  heldTableIds: z.array(id).describe('Kept for this party while it is being called.'),
  firstCalledAt: instant.nullable().describe('The wait ends here.'),
  calledAt: instant.nullable().describe('The latest call.'),
  closedAt: instant.nullable().describe('When it was served or skipped.'),
});

export const queueTicketSchema = storeRecord
  .extend({
    date: date.describe('The local date that `number` belongs to.'),
    serviceDate: date.describe('The day on which it and its spend count.'),
    hour: z.int().describe('The local hour in which it was taken.'),
    number: z.int(),
    partySize,
    name: z.string().nullable(),
    customerId: id.nullable().describe('Null for a walk-in added by staff.'),
    phone: z.string().nullable(),
    note: z.string(),
    junk: z.boolean().describe('Dismissed as no real party. It counts in no report.'),
    ...ticketStandingSchema.shape,
    notifiedNear: z.boolean(),
    quotedWaitMinutes: z.int().nullable(),
    tableId: id.nullable(),
    table: z.string().nullable(),
    sittingId: id.nullable(),
    spendCents: spendCents.describe('Null when not recorded, which differs from 0.'),
    spendSource: z.enum(['bill', 'typed']).nullable(),
    spendHistory: z.array(
      z.object({
        at: instant,
        byMemberId: id.nullable().describe('Null for a change that followed the bills.'),
        byEmail: z.string().nullable(),
        fromCents: spendCents,
        toCents: spendCents,
      }),
    ),
    takenAt: instant,
    steps: z.array(stepSchema.extend({ before: ticketStandingSchema.optional() })),
  })
  .meta({ id: 'QueueTicket' });
export type QueueTicket = z.infer<typeof queueTicketSchema>;

export const partySchema = z.object({
  partySize,
  name: text(LIMITS.name).nullish(),
  phone: phone.nullish(),
  note: note.nullish(),
  quotedWaitMinutes: quotedMinutes
    .nullish()
    .describe('What the party was told. A new one gets the estimate when this is left out.'),
});
export type PartyFields = z.infer<typeof partySchema>;

export const ticketTransitionSchema = z.object({
  expectedState: ticketStateSchema,
  next: ticketStateSchema,
  ...seatingFields.shape,
  skipReason: z.enum(['no_show', 'left']).optional().describe('`no_show` when left out.'),
});
export type TicketTransition = z.infer<typeof ticketTransitionSchema>;

export const ticketUndoSchema = z.object({ expectedState: ticketStateSchema, stepNo });

export const spendChangeSchema = z.object({
  spendCents: spentCents.nullable(),
  expectedSpendCents: spendCents,
});

export const displaySchema = storeRecord
  .extend({ name, createdAt: instant })
  .meta({ id: 'Display' });
export type Display = z.infer<typeof displaySchema>;

const label = z.string().describe('The number, after its weekday if it is from an earlier date.');

export const displayBoardSchema = z
  .object({
    storeName: name,
    code: z
      .string()
      .nullable()
      .describe('The text to show as a QR; null while the queue is off or the store is closed.'),
    called: z
      .array(z.object({ number: z.int(), label, calledAt: instant }))
      .describe('The latest call first.'),
    next: z.array(z.int()),
    nextLabels: z.array(label),
    waiting: z.int(),
    version: z.int(),
  })
  .meta({ id: 'DisplayBoard' });
export type DisplayBoard = z.infer<typeof displayBoardSchema>;
