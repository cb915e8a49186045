import { z } from 'zod';
import { LIMITS } from '../limits';
import { discountSchema, itemizedBillSchema } from './bill';
import { arrayUpTo, date, distinct, id, instant, partySize, storeRecord } from './common';
import { stepSchema } from './step';

const sittingStepSchema = stepSchema.extend({
  displacedIds: z.array(id).optional().describe('The sittings that gave up their tables for it.'),
  before: z
    .object({
      tableIds: z.array(id),
      joined: z
        .object({
          sittingId: id,
          tableIds: z.array(id),
          orderIds: z.array(id),
          discounts: z
            .array(discountSchema.nullable())
            .describe("This party's, the other's, and then the joint bill's."),
        })
        .optional(),
    })
    .optional()
    .describe('What an undo restores. A step without it cannot be taken back.'),
});
export type SittingStep = z.infer<typeof sittingStepSchema>;

export const sittingSchema = storeRecord
  .extend({
    tableIds: z.array(id).describe('Empty once it is set aside, or has ended.'),
    formerTableIds: z.array(id).describe("Their codes still lead the party's own guests here."),
    table: z.string().describe('Where it sits, or last sat: "4", "13+14".'),
    seats: z.int().nullable().describe('Of those tables together, if they all have a number.'),
    ticketIds: z.array(id),
    guests: z.int().nullable(),
    serviceDate: date,
    rounds: z.int().describe('How many it has ordered.'),
    openedByOrder: z
      .boolean()
      .describe('Nobody seated it, so it ends if it is left with no order.'),
    stillSeated: z.boolean().describe('It has paid, and keeps its table.'),
    billShown: z.boolean(),
    seatedAt: instant,
    lastActiveAt: instant.describe('Its latest order or payment.'),
    endedAt: instant.nullable(),
    joinedIntoId: id.nullable().describe('The sitting that carries on for it.'),
    steps: z.array(sittingStepSchema),
  })
  .meta({ id: 'SittingSummary' });
/** One party's stay, as events carry it. */
export type Sitting = z.infer<typeof sittingSchema>;

export const billedSittingSchema = sittingSchema
  .extend({ bills: z.array(itemizedBillSchema).describe('Open and closed, the oldest first.') })
  .meta({ id: 'Sitting' });
export type BilledSitting = z.infer<typeof billedSittingSchema>;

export const tableIds = arrayUpTo(id, LIMITS.tables, 'tables', 1).refine(
  distinct,
  'A table is repeated.',
);

export const occupiedChoice = z
  .enum(['join', 'set_aside'])
  .optional()
  .describe('For a table that is taken: it is the same party, or a new one.');
export type OccupiedChoice = z.infer<typeof occupiedChoice>;

export const newSittingSchema = z.object({
  tableIds,
  guests: partySize.nullish(),
  occupied: occupiedChoice,
});
