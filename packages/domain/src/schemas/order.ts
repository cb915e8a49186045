import { z } from 'zod';
import { LIMITS } from '../limits';
import { paymentMethodSchema, tipCents } from './bill';
import {
  arrayUpTo,
  date,
  id,
  instant,
  lineNo,
  note,
  phone,
  qty,
  reason,
  scannedCode,
  storeRecord,
  text,
  totalCents,
} from './common';
import {
  cartLineSchema,
  kitchenChangeSchema,
  optionIds,
  orderLineSchema,
  pricedLineSchema,
  staffLineSchema,
} from './line';
import { channelSchema } from './menu';
import { stepSchema } from './step';

export const orderStateSchema = z.enum([
  'new',
  'accepted',
  'preparing',
  'ready',
  'out_for_delivery',
  'completed',
  'archived',
  'cancelled',
]);
export type OrderState = z.infer<typeof orderStateSchema>;

const orderStepSchema = stepSchema.extend({
  before: z
    .object({
      state: orderStateSchema,
      dueAt: instant.nullable(),
      marks: z.array(orderLineSchema.pick({ lineNo: true, state: true, since: true })),
      line: orderLineSchema.optional().describe('The line that was changed or removed.'),
      returnedPortions: z.int().optional(),
      addedLineNos: z.array(z.int()).optional(),
      moreOfLineNo: z.int().optional().describe('The line whose further portions those are.'),
      serviceDate: date.optional(),
      paidBillId: id.optional().describe('The bill whose checkout this step was part of.'),
      paidWithBillIds: z
        .array(id)
        .optional()
        .describe('Its other bills that this checkout closed.'),
      sittingId: id.optional().describe('The party that it was moved from.'),
    })
    .optional()
    .describe('What an undo restores. A step without it cannot be taken back.'),
});
export type OrderHistoryStep = z.infer<typeof orderStepSchema>;

const removedLineSchema = pricedLineSchema.extend({
  reason,
  at: instant,
  byMemberId: id,
  cooked: z.boolean().describe('It was done or served by then.'),
});

export const orderSchema = storeRecord
  .extend({
    number: z.string(),
    date: date.describe('The service day that `number` belongs to.'),
    serviceDate: date.describe("The day that it counts on: its sitting's, or the one it is due."),
    channel: channelSchema,
    table: z.string().nullable(),
    tableId: id.nullable(),
    sittingId: id.nullable(),
    round: z.int().nullable().describe("Counts the party's orders."),
    newcomer: z.boolean().describe('Its customer had not ordered with this party before.'),
    ticketId: id.nullable().describe('The queue ticket of the party that ordered.'),
    customerId: id.nullable().describe('Null for an order entered by staff.'),
    customerName: z.string().nullable(),
    phone: z.string().nullable(),
    deliveryAddress: z.string().nullable(),
    note,
    lines: z.array(orderLineSchema),
    removedLines: z.array(removedLineSchema).describe('`qty` is how many were removed.'),
    totalCents: totalCents.describe("The lines' sum. What is owed is on the bill."),
    paid: z.boolean().describe('None of it is on an open bill.'),
    state: orderStateSchema,
    history: z.array(z.object({ state: orderStateSchema, at: instant, byMemberId: id.nullable() })),
    steps: z.array(orderStepSchema).describe('What staff did to it after it was placed.'),
    changes: z.array(kitchenChangeSchema).describe('Those that their station has not seen yet.'),
    pickupCode: z.string(),
    cancelReason: z.string().nullable(),
    writeOffReason: z.string().nullable(),
    junk: z.boolean().describe('Dismissed as no real order. History leaves it out.'),
    createdAt: instant,
    dueAt: instant.nullable().describe('The promised time, from when it is accepted.'),
    archivedAt: instant.nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

type Noted = { note?: string | null };

export const TOO_MANY_NOTES = `An order's notes can have ${LIMITS.notesPerOrder} characters in all.`;

export function notesFit(order: Noted & { lines: Noted[] }): boolean {
  const notes = [order, ...order.lines].map((each) => each.note ?? '').join('');
  return notes.length <= LIMITS.notesPerOrder || [...notes].length <= LIMITS.notesPerOrder;
}

const staffLines = arrayUpTo(staffLineSchema, LIMITS.linesPerOrder, 'lines', 1);

const requestFields = z.object({
  channel: channelSchema,
  table: text(LIMITS.name).nullish(),
  tableCode: scannedCode.nullish().describe("A table's code, or its whole scanned text."),
  deliveryAddress: note.nullish(),
  note: note.nullish(),
  expectedTotalCents: totalCents.optional().describe("The lines' sum, before any charge."),
  lines: arrayUpTo(cartLineSchema, LIMITS.linesPerOrder, 'lines', 1),
});

function checkRequest(
  request: Omit<z.infer<typeof requestFields>, 'lines'> & { lines: Noted[] },
  context: z.RefinementCtx,
): void {
  const refuse = (field: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [field], message });
  if (request.channel === 'delivery' && !request.deliveryAddress) {
    refuse('deliveryAddress', 'A delivery needs an address.');
  }
  if (!notesFit(request)) refuse('note', TOO_MANY_NOTES);
}

export const customerOrderRequestSchema = requestFields.superRefine(checkRequest);

export const staffOrderRequestSchema = requestFields
  .extend({
    lines: staffLines,
    tableId: id.nullish(),
    sittingId: id.nullish().describe('The party, wherever it sits now. 409 if it has left.'),
    customerName: text(LIMITS.name).nullish(),
    phone: phone.nullish(),
    dueAt: instant.nullish(),
  })
  .superRefine(checkRequest);
export type OrderRequest = z.infer<typeof staffOrderRequestSchema>;

export const addLinesSchema = z.object({
  lines: staffLines,
  expectedTotalCents: totalCents.optional().describe('Of the lines that are added.'),
});

export const lineChangeSchema = z.object({ qty, note, optionIds }).partial();

export const lineRemovalSchema = z.object({
  lineNo,
  reason,
  qty: qty.optional().describe('All of them when left out.'),
  soldOut: z.boolean().optional().describe('Takes the dish off sale, and returns no portion.'),
  billId: id.optional().describe('The bill to take them from, for a line that is split.'),
  expectedQty: qty.optional().describe("The line's quantity as it was shown. 409 if it differs."),
});
export type LineRemoval = z.infer<typeof lineRemovalSchema>;

export const orderTransitionSchema = z
  .object({ expectedState: orderStateSchema, next: orderStateSchema, reason: note.nullish() })
  .refine((change) => change.next !== 'cancelled' || Boolean(change.reason), {
    path: ['reason'],
    error: 'Give a reason for cancelling.',
  });

export const orderCheckoutSchema = z.object({
  expectedState: orderStateSchema,
  expectedTotalCents: totalCents.optional().describe("The order's own `totalCents`."),
  method: paymentMethodSchema.optional().describe('How all that it still owes was paid.'),
  tipCents,
  writeOffReason: reason.optional().describe('For an order that was never collected.'),
});
export type OrderCheckout = z.infer<typeof orderCheckoutSchema>;
