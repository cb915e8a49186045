import { z } from 'zod';
import { id } from './common';
import { occupiedChoice, tableIds } from './sitting';

/** Where a ticket or a reservation is called for, or seated. */
export const seatingFields = z.object({
  tableId: id.nullish().describe('Left out, it is the table kept for the party. Null is no table.'),
  tableIds: tableIds.optional().describe('In place of `tableId`, for a party that needs several.'),
  occupied: occupiedChoice,
});
export type SeatingFields = z.infer<typeof seatingFields>;
