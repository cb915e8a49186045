import {
  alreadyUpdated,
  LIMITS,
  maxPriceCents,
  newOptionGroupSchema,
  notFound,
  Refusal,
  requireAmountWithin,
  type OptionChoice,
  type OptionGroup,
  type optionGroupChangeSchema,
} from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import type { z } from 'zod';
import { newId } from '../db/ids';
import { requireFreeName } from '../db/names';
import type { StoreWriter } from '../db/store-writer';
import { saveDish } from './dishes';

type NewGroup = z.infer<typeof newOptionGroupSchema>;

/** A choice keeps its id, so that carts stay valid. Any id that is not the group's own is new. */
function identified(choices: NewGroup['choices'], existing: OptionChoice[]): OptionChoice[] {
  const unclaimed = new Map(existing.map((choice) => [choice.id, choice]));
  return choices.map(({ id = '', name, priceCents, onSale, isDefault }) => {
    const before = unclaimed.get(id);
    unclaimed.delete(id);
    return {
      id: before?.id ?? newId(),
      name,
      priceCents,
      onSale: onSale ?? before?.onSale ?? true,
      isDefault: isDefault ?? before?.isDefault ?? false,
    };
  });
}

async function checkAgainstStore(
  writer: StoreWriter,
  { name, choices }: NewGroup,
  ownId?: string,
): Promise<void> {
  const most = maxPriceCents(writer.store.currency);
  choices.forEach(({ priceCents }, index) =>
    requireAmountWithin(`choices.${index}.priceCents`, priceCents, most),
  );
  requireFreeName(await writer.from('optionGroup').select(['id', 'name']).execute(), name, ownId);
}

export async function addOptionGroup(writer: StoreWriter, group: NewGroup): Promise<OptionGroup> {
  await writer.requireRoom('optionGroup', LIMITS.optionGroups, 'option groups');
  await checkAgainstStore(writer, group);
  return writer.insert('optionGroup', { ...group, choices: identified(group.choices, []) });
}

export async function changeOptionGroup(
  writer: StoreWriter,
  id: string,
  { expectedVersion, ...change }: z.infer<typeof optionGroupChangeSchema>,
): Promise<OptionGroup> {
  const group = await writer.find('optionGroup', id);
  if (expectedVersion !== undefined && expectedVersion !== group.version)
    throw alreadyUpdated(group);
  const choices = identified(change.choices ?? group.choices, group.choices);
  const { data, error } = newOptionGroupSchema.safeParse({ ...group, ...change, choices });
  if (error)
    throw new Refusal('invalid_request', error.issues.map(({ message }) => message).join(' '));
  await checkAgainstStore(writer, data, id);
  return writer.update('optionGroup', group, { ...data, choices });
}

export async function setChoiceOnSale(
  writer: StoreWriter,
  { id, choiceId }: { id: string; choiceId: string },
  onSale: boolean,
): Promise<OptionGroup> {
  const group = await writer.find('optionGroup', id);
  if (!group.choices.some((choice) => choice.id === choiceId)) throw notFound('choice');
  const choices = group.choices.map((choice) =>
    choice.id === choiceId ? { ...choice, onSale } : choice,
  );
  return writer.update('optionGroup', group, { choices });
}

export async function deleteOptionGroup(writer: StoreWriter, id: string): Promise<OptionGroup> {
  const group = await writer.find('optionGroup', id);
  const dishes = await writer
    .select('menuItem')
    .where(sql<SqlBool>`"optionGroupIds"::jsonb ? ${id}`)
    .execute();
  for (const dish of dishes) {
    saveDish(writer, dish, { optionGroupIds: dish.optionGroupIds.filter((each) => each !== id) });
  }
  return writer.remove('optionGroup', group);
}
