import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, name, partySize, storeRecord, text, wholeNumber } from './common';

export const seats = partySize.nullable();

export const tableSchema = storeRecord
  .extend({
    name,
    code: z.string(),
    seats: seats.describe('With none, it fits any party.'),
    sittingId: id.nullable().describe('Null while it is free.'),
    party: z
      .object({ ticketId: id, number: z.int(), partySize: z.int(), seatedAt: instant })
      .nullable()
      .describe('The first queue party of that sitting.'),
  })
  .meta({ id: 'Table' });
export type Table = z.infer<typeof tableSchema>;

export const tableRangeSchema = z
  .object({
    prefix: text(LIMITS.name - 5).optional(),
    from: wholeNumber(0, 9_999),
    to: wholeNumber(0, 9_999),
    seats: seats.optional(),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last is below the first.' })
  .refine(({ from, to }) => to - from < LIMITS.tables, {
    path: ['to'],
    error: `A store has at most ${LIMITS.tables} tables.`,
  });
export type TableRange = z.infer<typeof tableRangeSchema>;
