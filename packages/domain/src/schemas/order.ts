import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  arrayUpTo,
  date,
  distinct,
  id,
  instant,
  name,
  note,
  reason,
  scannedCode,
  storeRecord,
  text,
  totalCents,
  wholeNumber,
} from './common';
import { channelSchema } from './menu';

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

const qty = wholeNumber(1, LIMITS.qty);

const orderLineSchema = z.object({
  lineNo: z.int().describe('From 1, and unchanged when another line is removed.'),
  itemId: id,
  name,
  priceCents: totalCents.describe('For one, with its options, as priced when it was ordered.'),
  qty,
  note,
  options: z.array(z.object({ id, name, priceCents: totalCents })),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const orderSchema = storeRecord
  .extend({
    number: z.string(),
    date: date.describe('The local day that `number` belongs to.'),
    channel: channelSchema,
    table: z.string().nullable(),
    tableId: id.nullable(),
    round: z.int().nullable().describe("Counts the party's orders at a table."),
    ticketId: id.nullable().describe('The queue ticket of the party that ordered.'),
    customerId: id.nullable().describe('Null for an order entered by staff.'),
    customerName: z.string().nullable(),
    customerPushToken: z.string().nullable(),
    deliveryAddress: z.string().nullable(),
    note,
    lines: z.array(orderLineSchema),
    removedLines: z.array(orderLineSchema.extend({ reason, at: instant, byMemberId: id })),
    totalCents,
    state: orderStateSchema,
    history: z.array(z.object({ state: orderStateSchema, at: instant, byMemberId: id.nullable() })),
    pickupCode: z.string(),
    cancelReason: z.string().nullable(),
    writeOffReason: z.string().nullable(),
    createdAt: instant,
    archivedAt: instant.nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

const cartLineSchema = z.object({
  itemId: id,
  qty,
  note: note.nullish(),
  optionIds: arrayUpTo(id, 100, 'options').refine(distinct, 'An option is repeated.').optional(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const customerOrderRequestSchema = z
  .object({
    channel: channelSchema,
    table: text(LIMITS.name).nullish(),
    tableCode: scannedCode.nullish().describe("A table's code, or its whole scanned text."),
    deliveryAddress: note.nullish(),
    note: note.nullish(),
    expectedTotalCents: totalCents.optional(),
    lines: arrayUpTo(cartLineSchema, LIMITS.linesPerOrder, 'lines', 1),
  })
  .refine(({ channel, deliveryAddress }) => channel !== 'delivery' || Boolean(deliveryAddress), {
    path: ['deliveryAddress'],
    error: 'A delivery needs an address.',
  });

export const staffOrderRequestSchema = customerOrderRequestSchema.safeExtend({
  tableId: id.nullish(),
  customerName: text(LIMITS.name).nullish(),
});
export type OrderRequest = z.infer<typeof staffOrderRequestSchema>;

export const orderTransitionSchema = z
  .object({ expectedState: orderStateSchema, next: orderStateSchema, reason: note.nullish() })
  .refine((change) => change.next !== 'cancelled' || Boolean(change.reason), {
    path: ['reason'],
    error: 'Give a reason for cancelling.',
  });

export const orderCheckoutSchema = z.object({
  expectedState: orderStateSchema,
  writeOffReason: reason.optional().describe('For an order that was never collected.'),
});
