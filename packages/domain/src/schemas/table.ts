import { z } from 'zod';
import { LIMITS } from '../limits';
import { id, instant, name, storeRecord, text, wholeNumber } from './common';

export const tableSchema = storeRecord
  .extend({
    name,
    code: z.string(),
    party: z
      .object({ ticketId: id, number: z.int(), partySize: z.int(), seatedAt: instant })
      .nullable()
      .describe('The queue party seated here. The link lapses after four hours.'),
  })
  .meta({ id: 'Table' });
export type Table = z.infer<typeof tableSchema>;

export const tableRangeSchema = z
  .object({
    prefix: text(LIMITS.name - 5).optional(),
    from: wholeNumber(0, 9_999),
    to: wholeNumber(0, 9_999),
  })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'The last is below the first.' })
  .refine(({ from, to }) => to - from < LIMITS.tables, {
    path: ['to'],
    error: `A store has at most ${LIMITS.tables} tables.`,
  });
export type TableRange = z.infer<typeof tableRangeSchema>;
