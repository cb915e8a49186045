// An option group as its editor holds it.
import {
  amountText,
  countOf,
  fields,
  LIMITS,
  nameKey,
  newOptionGroupSchema,
  type MenuItem,
  type OptionGroup,
} from '@roq/domain';
import { z } from 'zod';
import { typedPrice } from '@/components/forms/typedNumbers';
import type { FieldWords } from '@/components/forms/useEditor';

export interface GroupValues {
  name: string;
  minChoices: number;
  maxChoices: number;
  choices: { choiceId?: string; name: string; price: string; isDefault: boolean }[];
}

export type GroupEntry = z.output<typeof newOptionGroupSchema>;

export const BLANK_CHOICE = { name: '', price: '', isDefault: false };

export const BLANK_GROUP: GroupValues = {
  name: '',
  minChoices: 0,
  maxChoices: 1,
  choices: [BLANK_CHOICE, BLANK_CHOICE],
};

export function groupValues(group: OptionGroup, currency: string): GroupValues {
  return {
    name: group.name,
    minChoices: group.minChoices,
    maxChoices: group.maxChoices,
    choices: group.choices.map(({ id, name, priceCents, isDefault }) => ({
      choiceId: id,
      isDefault,
      name,
      price: priceCents === 0 ? '' : amountText(priceCents, currency),
    })),
  };
}

/** A choice with no price is free, and a row with nothing in it is dropped. */
export function groupFormSchema(currency: string): z.ZodType<GroupEntry, GroupValues> {
  const row = z
    .object({
      choiceId: z.string().optional(),
      name: fields.text(LIMITS.name),
      price: typedPrice(currency, 0),
      isDefault: z.boolean(),
    })
    .refine(({ name, price }) => name !== '' || price === 0, {
      path: ['name'],
      error: 'Enter a name.',
    });
  const choices = z
    .array(row)
    .superRefine((rows, context) => {
      const keys = rows.map(({ name }) => nameKey(name));
      const complain = (index: number, message: string): void =>
        context.addIssue({ code: 'custom', path: [index, 'name'], message });
      if (keys.every((key) => key === '')) complain(0, 'Add at least one choice.');
      keys.forEach((key, index) => {
        if (key !== '' && keys.indexOf(key) < index) complain(index, 'This is listed twice.');
      });
    })
    .transform((rows) =>
      rows
        .filter(({ name }) => name !== '')
        .map(({ choiceId, price, ...choice }) => ({ ...choice, id: choiceId, priceCents: price })),
    );
  return z
    .object({ name: fields.name, minChoices: z.number(), maxChoices: z.number(), choices })
    .transform((group): z.input<typeof newOptionGroupSchema> => group)
    .pipe(newOptionGroupSchema);
}

export function describeGroup(group: GroupValues): FieldWords<GroupValues> {
  const choices = group.choices.map(({ name, price, isDefault }) =>
    [name, price && `+${price}`, isDefault && '(default)'].filter(Boolean).join(' '),
  );
  return {
    name: 'The name',
    minChoices: 'The least to choose',
    maxChoices: 'The most to choose',
    choices: ['The list of choices', choices.join(', ')],
  };
}

/** "Offered with 3 dishes". */
export function usage(groupId: string, dishes: MenuItem[]): string {
  const count = dishes.filter(({ optionGroupIds }) => optionGroupIds.includes(groupId)).length;
  return count > 0 ? `Offered with ${countOf(count, 'dish', 'dishes')}` : 'Not on any dish yet';
}
