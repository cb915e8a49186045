import { z } from 'zod';
import {
  arrayUpTo,
  distinct,
  id,
  instant,
  name,
  note,
  priceCents,
  qty,
  totalCents,
} from './common';

export const lineStateSchema = z.enum(['held', 'waiting', 'done', 'served']);
export type LineState = z.infer<typeof lineStateSchema>;

const shareSchema = z.object({
  billId: id,
  qty: z.int(),
  compReason: z.string().nullable().describe('Set when these portions are on the house.'),
});
export type Share = z.infer<typeof shareSchema>;

export const pricedLineSchema = z.object({
  lineNo: z.int().describe('From 1, and never changed or used again.'),
  itemId: id.nullable().describe('Null for something that is not on the menu.'),
  name,
  priceCents: totalCents.describe('For one, with its options, as priced when it was ordered.'),
  qty,
  note,
  options: z.array(z.object({ id, name, priceCents: totalCents })),
});
export type PricedLine = z.infer<typeof pricedLineSchema>;

export const orderLineSchema = pricedLineSchema.extend({
  station: z.string().nullable().describe('Null if it needs no preparing.'),
  state: lineStateSchema,
  since: instant.describe('When it came into its state.'),
  counted: z.boolean().describe("It was taken from its dish's portions left."),
  shares: z.array(shareSchema).describe('The bill of each portion. They sum to `qty`.'),
});
export type OrderLine = z.infer<typeof orderLineSchema>;

export const optionIds = arrayUpTo(id, 100, 'options').refine(distinct, 'An option is repeated.');

export const cartLineSchema = z.object({
  itemId: id,
  qty,
  note: note.nullish(),
  optionIds: optionIds.optional(),
});
export type CartLine = z.infer<typeof cartLineSchema>;

export const staffLineSchema = cartLineSchema
  .extend({
    itemId: id.nullish(),
    name: name.optional().describe('With `priceCents`, for something that is not on the menu.'),
    priceCents: priceCents.optional(),
    station: name.nullish().describe('Where such a line is made. By default, nowhere.'),
    held: z.boolean().optional(),
  })
  .refine((line) => Boolean(line.itemId) || (line.name && line.priceCents !== undefined), {
    path: ['itemId'],
    error: 'Give a dish, or a name and a price.',
  });
export type StaffLine = z.infer<typeof staffLineSchema>;

/** News for a station, kept on the order until somebody there has seen it. */
export const kitchenChangeSchema = z.object({
  id,
  station: z.string(),
  kind: z.enum(['added', 'changed', 'removed', 'moved']),
  at: instant,
  lineNo: z.int().nullable().describe('Null for a move.'),
  was: z.string().describe('What it replaces: "1", "Large", "Table 2". For a removal, "1× Beer".'),
});
export type KitchenChange = z.infer<typeof kitchenChangeSchema>;
