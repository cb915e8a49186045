import { z } from 'zod';
import { date, id, instant, name, partySize, spentCents, storeRecord, totalCents } from './common';
import { occupiedChoice } from './sitting';

export const ticketStateSchema = z.enum(['waiting', 'called', 'served', 'skipped']);
export type TicketState = z.infer<typeof ticketStateSchema>;

const spendCents = totalCents.nullable();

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
    junk: z.boolean().describe('Dismissed as no real party. It counts in no report.'),
    state: ticketStateSchema,
    skipReason: z.enum(['no_show', 'left', 'expired']).nullable(),
    notifiedNear: z.boolean(),
    calls: z.int().describe('How many times it has been called.'),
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
    firstCalledAt: instant.nullable().describe('The wait ends here.'),
    calledAt: instant.nullable().describe('The latest call.'),
    closedAt: instant.nullable().describe('When it was served or skipped.'),
  })
  .meta({ id: 'QueueTicket' });
export type QueueTicket = z.infer<typeof queueTicketSchema>;

export const ticketTransitionSchema = z.object({
  expectedState: ticketStateSchema,
  next: ticketStateSchema,
  tableId: id.nullish().describe('Where a served party sits.'),
  occupied: occupiedChoice,
});

export const spendChangeSchema = z.object({
  spendCents: spentCents.nullable(),
  expectedSpendCents: spendCents,
});

export const displaySchema = storeRecord
  .extend({ name, createdAt: instant })
  .meta({ id: 'Display' });
export type Display = z.infer<typeof displaySchema>;

export const displayBoardSchema = z
  .object({
    storeName: name,
    code: z
      .string()
      .nullable()
      .describe('The text to show as a QR; null while the queue is off or the store is closed.'),
    called: z
      .array(z.object({ number: z.int(), calledAt: instant }))
      .describe('The latest call first.'),
    next: z.array(z.int()),
    waiting: z.int(),
    version: z.int(),
  })
  .meta({ id: 'DisplayBoard' });
export type DisplayBoard = z.infer<typeof displayBoardSchema>;
