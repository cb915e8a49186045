import { z } from 'zod';
import { billSchema, PAYMENT_METHODS } from './bill';
import { date, id, instant } from './common';
import { historyChannelSchema, reportRangeSchema } from './report';

export const TILL_METHODS = [
  ...PAYMENT_METHODS,
  'not_recorded',
  'spend_without_bill',
  'spend_adjustment',
] as const;
export type TillMethod = (typeof TILL_METHODS)[number];

export const TAKEN_OFF_KINDS = [
  'discount',
  'on_the_house',
  'removed_after_cooking',
  'removed',
  'cancelled',
  'written_off',
  'reopened',
] as const;
const takenOffKindSchema = z.enum(TAKEN_OFF_KINDS);
export type TakenOffKind = z.infer<typeof takenOffKindSchema>;

const takenOffSchema = z.object({
  kind: takenOffKindSchema,
  at: instant,
  heading: z.string().describe('"Table 4", or "Takeout #12".'),
  what: z.string().nullable().describe('"2× Beer", "10%". Null for a whole bill or order.'),
  cents: z.int(),
  reason: z.string(),
  byEmail: z.string().nullable().describe('Null for a customer, or when it is not known.'),
  billId: id.nullable(),
  orderId: id.nullable(),
});
export type TakenOff = z.infer<typeof takenOffSchema>;

export const salesQuerySchema = reportRangeSchema.extend({
  takenOff: takenOffKindSchema.optional().describe('Lists only this kind in `takenOff`.'),
});

const sum = z.object({ totalCents: z.int(), bills: z.int() });

export const salesReportSchema = z
  .object({
    from: date,
    to: date,
    totalCents: z.int().describe("The takings: the sum of History's days."),
    weekBeforeCents: z
      .int()
      .nullable()
      .describe('The takings of the same weekday before. Null for several days, and for staff.'),
    bills: z.int().describe('The paid ones. The amounts that follow are theirs.'),
    guests: z.int().describe('Of the parties with takings whose size is known.'),
    subtotalCents: z.int(),
    discountCents: z.int(),
    compCents: z.int(),
    serviceCents: z.int(),
    deliveryFeeCents: z.int(),
    taxCents: z.int(),
    tipCents: z.int().describe('In no takings.'),
    byMethod: z
      .array(z.object({ method: z.enum(TILL_METHODS), totalCents: z.int() }))
      .describe('Sums to `totalCents`, as do the next three.'),
    byChannel: z
      .array(sum.extend({ channel: historyChannelSchema }))
      .describe('`queue` is what spends add to the bills, and can be negative.'),
    byHour: z.array(sum.extend({ hour: z.int() })).describe('First to last hour with takings.'),
    byDay: z.array(sum.extend({ date })).describe('Every day of the range.'),
    dishes: z
      .array(z.object({ name: z.string(), qty: z.int(), totalCents: z.int() }))
      .describe('Before discounts and charges, the highest total first.'),
    takenOffByKind: z.array(
      z.object({ kind: takenOffKindSchema, count: z.int(), totalCents: z.int() }),
    ),
    takenOff: z
      .array(takenOffSchema)
      .describe('The latest first. In a long range, whole days until there are 200.'),
    closedOnOtherDays: z
      .array(
        billSchema.pick({
          id: true,
          heading: true,
          state: true,
          serviceDate: true,
          closedOn: true,
          totalCents: true,
          payments: true,
        }),
      )
      .describe('Bills that count in the range and were closed outside it, or the reverse.'),
  })
  .meta({ id: 'SalesReport' });
export type SalesReport = z.infer<typeof salesReportSchema>;
