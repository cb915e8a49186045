import {
  alreadyUpdated,
  isUsedUp,
  LIMITS,
  maxPriceCents,
  newOptionGroupSchema,
  notFound,
  Refusal,
  requireAmountWithin,
  type MenuItem,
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
import { UsedUpGroups } from './used-up';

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

function dishesWith(writer: StoreWriter, groupId: string): Promise<MenuItem[]> {
  return writer
    .select('menuItem')
    .where(sql<SqlBool>`"optionGroupIds"::jsonb ? ${groupId}`)
    .execute();
}

/** Its dishes sell out with its last required choice, and come back with the first. */
async function saveGroup(
  writer: StoreWriter,
  group: OptionGroup,
  changes: Partial<OptionGroup>,
): Promise<OptionGroup> {
  const saved = writer.update('optionGroup', group, changes);
  if (isUsedUp(saved) === isUsedUp(group)) return saved;
  const dishes = await dishesWith(writer, group.id);
  const usedUp = await UsedUpGroups.among(writer, dishes);
  for (const dish of dishes) {
    const availability = usedUp.allow(dish, dish);
    if (availability.offSaleReason !== dish.offSaleReason) saveDish(writer, dish, availability);
  }
  return saved;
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
  return saveGroup(writer, group, { ...data, choices });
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
  return saveGroup(writer, group, { choices });
}

export async function deleteOptionGroup(writer: StoreWriter, id: string): Promise<OptionGroup> {
  const group = await writer.find('optionGroup', id);
  const dishes = await dishesWith(writer, id);
  const usedUp = await UsedUpGroups.among(writer, dishes);
  for (const dish of dishes) {
    const optionGroupIds = dish.optionGroupIds.filter((each) => each !== id);
    saveDish(writer, dish, { optionGroupIds, ...usedUp.allow({ optionGroupIds }, dish) });
  }
  return writer.remove('optionGroup', group);
}
