// A dish as Item Edit holds it, and the way back from there to what the API takes.
import {
  amountText,
  CHANNEL_LABELS,
  CHANNELS,
  channelSchema,
  fields,
  LIMITS,
  type Category,
  type Channel,
  type MenuItem,
  type OptionGroup,
} from '@roq/domain';
import { z } from 'zod';
import { typedPortions, typedPrice } from '@/components/forms/typedNumbers';
import type { FieldWords } from '@/components/forms/useEditor';

/** In place of a category's id: the one named in `newCategory`, which is created with the dish. */
export const NEW_CATEGORY = '';

export interface DishValues {
  name: string;
  priceCents: string;
  categoryId: string;
  newCategory: string;
  description: string;
  channels: Channel[];
  optionGroupIds: string[];
  stock: string;
  photoUrl: string | null;
}

export type DishEntry = Omit<DishValues, 'priceCents' | 'stock' | 'newCategory'> &
  Pick<MenuItem, 'priceCents' | 'stock'> & { newCategory?: string };

export function dishValues(dish: MenuItem, currency: string): DishValues {
  return {
    name: dish.name,
    priceCents: amountText(dish.priceCents, currency),
    categoryId: dish.categoryId,
    newCategory: '',
    description: dish.description,
    channels: dish.channels,
    optionGroupIds: dish.optionGroupIds,
    stock: String(dish.stock ?? ''),
    photoUrl: dish.photoUrl,
  };
}

export function blankDish(categoryId = NEW_CATEGORY): DishValues {
  return {
    name: '',
    priceCents: '',
    categoryId,
    newCategory: '',
    description: '',
    channels: [...CHANNELS],
    optionGroupIds: [],
    stock: '',
    photoUrl: null,
  };
}

export function dishFormSchema(currency: string): z.ZodType<DishEntry, DishValues> {
  return z
    .object({
      name: fields.name,
      priceCents: typedPrice(currency),
      categoryId: z.string(),
      newCategory: fields.text(LIMITS.name),
      description: fields.note,
      channels: z.array(channelSchema).min(1, 'Choose dine-in, takeout or delivery.'),
      optionGroupIds: z
        .array(z.string())
        .max(
          LIMITS.optionGroupsPerDish,
          `Choose at most ${LIMITS.optionGroupsPerDish} option groups.`,
        ),
      stock: typedPortions,
      photoUrl: z.string().nullable(),
    })
    .refine(({ categoryId, newCategory }) => categoryId !== NEW_CATEGORY || newCategory !== '', {
      path: ['newCategory'],
      error: 'Name the category, such as Mains.',
      when: () => true,
    });
}

export function describeDish(
  dish: DishValues,
  named: (Category | OptionGroup)[],
): FieldWords<DishValues> {
  const nameOf = (id: string): string | undefined => named.find((each) => each.id === id)?.name;
  return {
    name: 'The name',
    priceCents: 'The price',
    categoryId: ['The category', nameOf(dish.categoryId) ?? ''],
    description: 'The description',
    channels: ['Where it is offered', dish.channels.map((each) => CHANNEL_LABELS[each]).join(', ')],
    optionGroupIds: ['The list of options', dish.optionGroupIds.map(nameOf).join(', ')],
    stock: ['The portion count', dish.stock || 'not counted'],
    photoUrl: ['The photo', dish.photoUrl ? 'a new photo' : 'no photo'],
  };
}
