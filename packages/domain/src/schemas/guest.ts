import { z } from 'zod';
import { LIMITS } from '../limits';
import { date, text } from './common';

/** One customer, as far as the store's records tell customers apart. */
export const guestSchema = z
  .object({
    key: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    records: z.int().describe('How many of their records match the search.'),
    lastOn: date,
  })
  .meta({ id: 'Guest' });
export type Guest = z.infer<typeof guestSchema>;

export const guestSearchSchema = z.object({
  search: text(LIMITS.name).min(2, 'Type at least two characters.'),
});

export const erasureSchema = z.object({
  erased: z.int(),
  stillOpen: z.int().describe('Left as they are, since they have yet to be served.'),
});
export type Erasure = z.infer<typeof erasureSchema>;
