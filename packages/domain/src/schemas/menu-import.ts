import { z } from 'zod';
import { LIMITS } from '../limits';
import { nameKey } from '../rules/text';
import { arrayUpTo, distinct, name, note, priceCents, wholeNumber } from './common';

const sizeSchema = z.object({
  name,
  priceCents: priceCents.describe('The whole price of the dish in this size.'),
  onSale: z.literal(false).optional().describe('Only this size is sold out.'),
});
export type ImportedSize = z.infer<typeof sizeSchema>;

const importedDishSchema = z.object({
  name,
  category: name,
  priceCents: priceCents.describe('With sizes, the lowest of theirs counts.'),
  description: note,
  onSale: z.boolean(),
  sizes: arrayUpTo(sizeSchema, LIMITS.choicesPerGroup, 'sizes').refine(
    (sizes) => distinct(sizes.map((size) => nameKey(size.name))),
    'A size is repeated.',
  ),
});
export type ImportedDish = z.infer<typeof importedDishSchema>;

export const menuImportSchema = z.object({
  dishes: arrayUpTo(
    importedDishSchema.partial({ description: true, onSale: true, sizes: true }),
    LIMITS.dishes,
    'dishes',
  ),
});

export const importOutcomeSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
});
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

const rowDraftSchema = z.object({
  name: z.string(),
  category: z.string(),
  size: z.string(),
  price: z.string(),
  description: z.string(),
  onSale: z.boolean(),
});

const importProblemSchema = z.object({
  row: z.int().describe('Counted from 1, as in a spreadsheet.'),
  message: z.string(),
  kind: z
    .enum(['unclear', 'left_out', 'note'])
    .describe('An `unclear` row is in no dish until it is corrected. A `note` loses no row.'),
  draft: rowDraftSchema.optional().describe("An unclear row's cells, to start a correction from."),
});
export type ImportProblem = z.infer<typeof importProblemSchema>;

export const COLUMN_ROLES = ['name', 'price', 'category', 'description', 'size', 'onSale'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

const column = z.coerce.number<number>().pipe(wholeNumber(1, LIMITS.menuFileColumns)).optional();
const columnChoiceSchema = z.object({
  name: column,
  price: column,
  category: column,
  description: column,
  size: column,
  onSale: column,
});
/** The number of the column, from 1, that holds each thing. */
export type ColumnChoice = z.infer<typeof columnChoiceSchema>;

export const previewQuerySchema = columnChoiceSchema
  .extend({ sheet: z.string().max(200).optional().describe("A workbook's sheet, by name.") })
  .refine(
    (query) =>
      (query.name && query.price) || COLUMN_ROLES.every((role) => query[role] === undefined),
    'Give the columns of both the name and the price.',
  )
  .refine(
    (query) => distinct(COLUMN_ROLES.flatMap((role) => query[role] ?? [])),
    'A column can hold only one thing.',
  );
export type PreviewQuery = z.infer<typeof previewQuerySchema>;

const priceChangeSchema = z.object({
  size: z.string().nullable(),
  fromCents: z.int().nullable().describe('Null for a size that is new.'),
  toCents: z.int(),
});
export type PriceChange = z.infer<typeof priceChangeSchema>;

export const menuPreviewSchema = z.object({
  dishes: z.array(importedDishSchema),
  problems: z.array(importProblemSchema),
  priceChanges: z.array(priceChangeSchema.extend({ name, category: name })),
  headings: z
    .array(z.object({ row: z.int(), name: z.string() }))
    .describe('The rows that were read as categories.'),
  format: z.string().nullable().describe('Null while the columns are unknown.'),
  columns: z.array(z.object({ title: z.string(), sample: z.string() })),
  chosenColumns: columnChoiceSchema.describe('Those that were read or, with no format, a guess.'),
  sheets: z.array(z.string()),
  sheet: z.string().nullable(),
});
export type MenuPreview = z.infer<typeof menuPreviewSchema>;
