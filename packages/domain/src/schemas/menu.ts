import { z } from 'zod';
import { LIMITS } from '../limits';
import { CHANNELS } from '../rules/orders';
import {
  arrayUpTo,
  distinct,
  id,
  instant,
  name,
  note,
  photoUrl,
  priceCents,
  sort,
  storeRecord,
  wholeNumber,
} from './common';
import { hoursSchema } from './store';

export const channelSchema = z.enum(CHANNELS);
export type Channel = z.infer<typeof channelSchema>;

const categoryFields = z.object({
  name,
  sort,
  station: name
    .nullable()
    .describe('Where its dishes are made: "Kitchen" unless given. Null if they need no preparing.'),
  hours: hoursSchema
    .refine((hours) => hours.some(({ open }) => open !== null), 'Give hours for at least one day.')
    .nullable()
    .describe('When its dishes can be ordered. Null for whenever the store is open.'),
});

export const categorySchema = storeRecord.extend(categoryFields.shape).meta({ id: 'Category' });
export type Category = z.infer<typeof categorySchema>;

export const newCategorySchema = categoryFields.partial().required({ name: true });
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categoryChangeSchema = categoryFields.partial();
export type CategoryChange = z.infer<typeof categoryChangeSchema>;

const dishFields = z.object({
  categoryId: id,
  name,
  priceCents,
  description: note,
  channels: arrayUpTo(channelSchema, 3, 'channels', 1).refine(distinct, 'A channel is repeated.'),
  photoUrl: photoUrl.nullable(),
  optionGroupIds: arrayUpTo(id, LIMITS.optionGroupsPerDish, 'option groups').refine(
    distinct,
    'An option group is repeated.',
  ),
  sort,
  onSale: z.boolean(),
  stock: wholeNumber(0, LIMITS.stock).nullable().describe('Portions left, or null for no count.'),
});

export const menuItemSchema = storeRecord
  .extend({
    ...dishFields.shape,
    offSaleReason: z
      .enum(['taken_off', 'category_off', 'sold_out', 'ran_out', 'no_choice', 'draft'])
      .nullable()
      .describe(
        '`taken_off` by a person, `category_off` with its category, `sold_out` by orders, `ran_out` by a typed count of 0, `no_choice` while a required option group is sold out, or `draft` for a new copy.',
      ),
    backOnSaleAt: instant.nullable(),
    updatedAt: instant,
  })
  .meta({ id: 'MenuItem' });
export type MenuItem = z.infer<typeof menuItemSchema>;

export const newMenuItemSchema = dishFields
  .partial()
  .required({ categoryId: true, name: true, priceCents: true, channels: true });

export const menuItemChangeSchema = dishFields.partial().extend({
  untilNextOpeningDay: z
    .literal(true)
    .optional()
    .describe('Takes the dish off sale until the store opens on its next day.'),
});
export type MenuItemChange = z.infer<typeof menuItemChangeSchema>;

const choiceSchema = z.object({
  id,
  name,
  priceCents,
  onSale: z.boolean(),
  isDefault: z
    .boolean()
    .describe('Chosen in advance by an app. An order still names every choice.'),
});
export type OptionChoice = z.infer<typeof choiceSchema>;

const groupFields = z.object({
  name,
  minChoices: wholeNumber(0, LIMITS.choicesPerGroup),
  maxChoices: wholeNumber(1, LIMITS.choicesPerGroup),
  choices: arrayUpTo(
    choiceSchema.partial({ id: true, onSale: true, isDefault: true }),
    LIMITS.choicesPerGroup,
    'choices',
    1,
  ).describe('A choice keeps its `id` across edits; leave it out for a new one.'),
});

export const optionGroupSchema = storeRecord
  .extend({ ...groupFields.shape, choices: z.array(choiceSchema) })
  .meta({ id: 'OptionGroup' });
export type OptionGroup = z.infer<typeof optionGroupSchema>;

export const newOptionGroupSchema = groupFields
  .refine(({ minChoices, maxChoices }) => minChoices <= maxChoices, {
    path: ['minChoices'],
    error: 'The least cannot be above the most.',
  })
  .refine(({ minChoices, choices }) => minChoices <= choices.length, {
    path: ['minChoices'],
    error: 'The least cannot be above the number of choices.',
  })
  .refine(
    ({ maxChoices, choices }) => choices.filter(({ isDefault }) => isDefault).length <= maxChoices,
    {
      path: ['maxChoices'],
      error: 'There are more defaults than can be chosen.',
    },
  );
export const optionGroupChangeSchema = groupFields.extend({ expectedVersion: z.int() }).partial();

export const sequenceSchema = z.object({
  ids: arrayUpTo(id, LIMITS.dishes, 'ids')
    .refine(distinct, 'An id is repeated.')
    .describe('In their new order. Any that are left out follow.'),
});
