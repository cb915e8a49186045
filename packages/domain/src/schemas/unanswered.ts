import { z } from 'zod';
import { arrayUpTo, id } from './common';

const unansweredTypeSchema = z.enum(['order', 'ticket', 'reservation']);
export type UnansweredType = z.infer<typeof unansweredTypeSchema>;

export const unansweredSchema = z
  .object({
    type: unansweredTypeSchema,
    id,
    title: z.string(),
    detail: z.string(),
    network: z.string().nullable().describe('The same for those that came from one address.'),
  })
  .meta({ id: 'Unanswered' });
export type Unanswered = z.infer<typeof unansweredSchema>;

/** Few enough that no order waits long behind them. */
export const DISMISSED_AT_ONCE = 25;

export const dismissalSchema = z.object({
  ids: arrayUpTo(id, DISMISSED_AT_ONCE, 'ids').describe('Of orders, tickets and reservations.'),
});
