import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  arrayUpTo,
  date,
  id,
  instant,
  lineNo,
  note,
  percent,
  qty,
  reason,
  spentCents,
  storeRecord,
  totalCents,
  wholeNumber,
} from './common';
import { channelSchema } from './menu';
import { stepSchema } from './step';
import { chargesSchema } from './store';

export const PAYMENT_METHODS = ['cash', 'card', 'other'] as const;
export const paymentMethodSchema = z.enum(PAYMENT_METHODS);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentSchema = z.object({ method: paymentMethodSchema, cents: totalCents });
export type Payment = z.infer<typeof paymentSchema>;

export const discountSchema = z.object({
  percent: z.number().nullable(),
  cents: totalCents.nullable().describe('Set when `percent` is not.'),
  reason: z.string(),
});
export type Discount = z.infer<typeof discountSchema>;

export const billLineSchema = z.object({
  orderId: id,
  lineNo: z.int(),
  itemId: id.nullable(),
  name: z.string(),
  options: z.array(z.string()),
  priceCents: totalCents,
  qty: z.int(),
  compReason: z.string().nullable().describe('Set when these portions are on the house.'),
  totalCents: totalCents.describe('0 when on the house.'),
});
export type BillLine = z.infer<typeof billLineSchema>;

export const billSchema = storeRecord
  .extend({
    state: z.enum(['open', 'paid', 'written_off']),
    serviceDate: date.describe('The day whose takings it counts in.'),
    channel: channelSchema,
    heading: z.string().describe('"Table 4", or "Takeout #12".'),
    sittingId: id.nullable(),
    orderId: id.nullable().describe('For the bill of an order that has no sitting.'),
    splitFromId: id.nullable(),
    charges: chargesSchema.describe('The rates that it began with.'),
    discount: discountSchema.nullable(),
    subtotalCents: totalCents.describe('The lines, less what is on the house.'),
    compCents: totalCents.describe('What is on the house.'),
    discountCents: totalCents,
    serviceCents: totalCents,
    deliveryFeeCents: totalCents,
    taxCents: totalCents,
    totalCents,
    payments: z.array(paymentSchema).describe('Empty when nobody said how it was paid.'),
    tipCents: totalCents,
    coveredCents: totalCents.describe(
      "The part of a paid bill that a ticket's spend stands in for.",
    ),
    writeOffReason: z.string().nullable(),
    openedAt: instant,
    closedAt: instant.nullable(),
    closedOn: date.nullable().describe('The service day of `closedAt`.'),
    steps: z.array(stepSchema),
  })
  .meta({ id: 'BillSummary' });
/** As lists and events carry it. */
export type Bill = z.infer<typeof billSchema>;

export const itemizedBillSchema = billSchema
  .extend({ lines: z.array(billLineSchema) })
  .meta({ id: 'Bill' });
export type ItemizedBill = z.infer<typeof itemizedBillSchema>;

export const discountRequestSchema = z
  .object({ percent: percent.optional(), cents: totalCents.optional(), reason: note.optional() })
  .refine((given) => (given.percent === undefined) !== (given.cents === undefined), {
    error: 'Give either a percentage or an amount.',
  })
  .refine((given) => !(given.percent || given.cents) || Boolean(given.reason), {
    path: ['reason'],
    error: 'Give a reason.',
  });

export const compRequestSchema = z.object({
  orderId: id,
  lineNo,
  qty: wholeNumber(0, LIMITS.qty).describe('0 charges for the whole line again.'),
  reason,
});

const portionsSchema = z.object({
  orderId: id,
  lineNo,
  qty,
  onTheHouse: z.boolean().optional().describe('Take the portions that are on the house first.'),
});
export type Portions = z.infer<typeof portionsSchema>;

export const splitRequestSchema = z.object({ lines: arrayUpTo(portionsSchema, 1000, 'lines', 1) });

export const tipCents = spentCents.optional();

export const billCheckoutSchema = z.object({
  expectedTotalCents: totalCents,
  payments: arrayUpTo(paymentSchema, 200, 'payments').optional(),
  tipCents,
  writeOffReason: reason.optional(),
  markServed: z.boolean().optional().describe('Also marks its dine-in rounds as served.'),
  stillSeated: z.boolean().optional().describe('The party keeps its table.'),
});
export type BillCheckout = z.infer<typeof billCheckoutSchema>;
