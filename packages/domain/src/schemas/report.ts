import { z } from 'zod';
import { CHANNELS } from '../rules/orders';
import { date, listOf, paged } from './common';
import { orderSchema } from './order';
import { queueTicketSchema } from './queue';

export const reportRangeSchema = z.object({
  from: date.optional().describe('`to` when left out.'),
  to: date.optional().describe('The current service day when left out. Both ends count.'),
});

const figure = z.number().nullable();

const spendFiguresSchema = z.object({
  from: date,
  to: date,
  totalCents: z.int(),
  fromBillsCents: z.int().describe('The spends that were filled in from bills.'),
  typedCents: z.int().describe('The rest of `totalCents`.'),
  parties: z.int().describe('Served, with a spend.'),
  guests: z.int().describe('Of the parties with a spend.'),
  perPartyCents: figure,
  perGuestCents: figure,
  taken: z.int(),
  served: z.int(),
  missing: z.int().describe('Served, with no spend.'),
  recordedShare: figure.describe('Of the served parties, from 0 to 1.'),
  skipped: z.int().describe('No-shows and expired tickets.'),
  left: z.int().describe('Parties that left the line themselves.'),
  lostShare: figure.describe('Skipped or left, of the tickets taken, from 0 to 1.'),
  lostEstimateCents: figure.describe('The guests who were skipped or left, at the spend a guest.'),
  lostTooLarge: z.int().describe('Lost parties too large to believe. The estimate omits them.'),
  medianWaitMinutes: figure,
  medianQuotedMinutes: figure,
  medianQuoteErrorMinutes: figure.describe('Between the quoted and the real wait, either way.'),
});
export type SpendFigures = z.infer<typeof spendFiguresSchema>;

const bar = z.object({ totalCents: z.int(), parties: z.int() });

const waitBandSchema = bar.extend({
  fromMinutes: z.int(),
  toMinutes: z.int().nullable().describe('It counts too. Null for the longest waits.'),
  perGuestCents: figure,
  waited: z.int().describe('The parties that were called, or gave up, with such a wait.'),
  lostShare: figure.describe('Those of them that left or did not come, from 0 to 1.'),
});

const tableSizeSchema = z.object({
  seats: z.int(),
  sittings: z.int().describe('Ended, with takings, from the queue or not.'),
  totalCents: z.int(),
  meanMinutes: z.int(),
  perSeatHourCents: figure.describe('While the table was taken.'),
});

export const spendReportSchema = spendFiguresSchema
  .extend({
    previous: spendFiguresSchema
      .nullable()
      .describe('The same number of days, just before. Null for staff.'),
    lastMissingDate: date.nullable().describe('The latest day with a served party and no spend.'),
    byDay: z.array(bar.extend({ date })).describe('Every day of the range.'),
    byHour: z.array(bar.extend({ hour: z.int() })).describe('First to last hour with a spend.'),
    byPartySize: z.array(bar.extend({ partySize: z.int() })),
    byWait: z.array(waitBandSchema),
    byTableSize: z.array(tableSizeSchema),
  })
  .meta({ id: 'SpendReport' });
export type SpendReport = z.infer<typeof spendReportSchema>;

export const historyChannelSchema = z.enum([...CHANNELS, 'queue']);
export type HistoryChannel = z.infer<typeof historyChannelSchema>;

export const historyQuerySchema = paged.extend({
  date: date.optional().describe('Today when left out.'),
  channel: historyChannelSchema.optional(),
});

const historyEntrySchema = z.discriminatedUnion('kind', [
  orderSchema.extend({ kind: z.literal('order') }),
  queueTicketSchema.extend({ kind: z.literal('ticket') }),
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyPageSchema = listOf(historyEntrySchema).extend({
  date,
  totalCents: z.int().describe("The whole day's: ordersCents + spendCents + adjustmentCents."),
  ordersCents: z.int(),
  spendCents: z.int(),
  adjustmentCents: z.int().describe('Takes out the orders that a recorded spend stands in for.'),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
