import {
  afterPortions,
  AVAILABILITY_FIELDS,
  changeAvailability,
  isoOf,
  LIMITS,
  maxPriceCents,
  nextOpeningDay,
  notFound,
  Refusal,
  requireAmountWithin,
  type Availability,
  type MenuItem,
  type MenuItemChange,
  type newMenuItemSchema,
  type Role,
} from '@roq/domain';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { PrivateColumns } from '../db/schema';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';
import { claimPhoto } from '../media/photos';
import { calendarOf } from '../stores/opening';
import { UsedUpGroups } from './used-up';

type NewDish = z.infer<typeof newMenuItemSchema>;

export function saveDish(
  writer: StoreWriter,
  dish: MenuItem,
  changes: Partial<Fields<'menuItem'> & PrivateColumns['menuItem']>,
): MenuItem {
  return writer.update('menuItem', dish, { ...changes, updatedAt: writer.at });
}

/** What a schema cannot know: the currency's limit, and that each id is this store's own. */
async function checkAgainstStore(
  writer: StoreWriter,
  { categoryId, optionGroupIds, photoUrl, priceCents }: Partial<NewDish>,
): Promise<void> {
  requireAmountWithin('priceCents', priceCents, maxPriceCents(writer.store.currency));
  if (categoryId) await writer.find('category', categoryId);
  if (optionGroupIds?.length) {
    const groups = await writer
      .from('optionGroup')
      .select('id')
      .where('id', '=', anyOf(optionGroupIds))
      .execute();
    if (groups.length < optionGroupIds.length) throw notFound('option group');
  }
  await claimPhoto(writer, photoUrl);
}

async function endOfCategory(reader: StoreReader, categoryId: string): Promise<number> {
  const { sort } = await reader
    .from('menuItem')
    .select(sql<number>`coalesce(max(sort) + 1, 0)`.as('sort'))
    .where('categoryId', '=', categoryId)
    .executeTakeFirstOrThrow();
  return sort;
}

export const ON_SALE: Availability = {
  onSale: true,
  offSaleReason: null,
  stock: null,
  backOnSaleAt: null,
};

export async function addDish(
  writer: StoreWriter,
  dish: NewDish,
  availability = changeAvailability(ON_SALE, dish),
): Promise<MenuItem> {
  await writer.requireRoom('menuItem', LIMITS.dishes, 'dishes');
  await checkAgainstStore(writer, dish);
  const usedUp = await UsedUpGroups.among(writer, [dish]);
  return writer.insert('menuItem', {
    description: '',
    photoUrl: null,
    optionGroupIds: [],
    ...dish,
    ...usedUp.allow(dish, availability),
    sort: dish.sort ?? (await endOfCategory(writer, dish.categoryId)),
    updatedAt: writer.at,
  });
}

/** A draft, so that customers never see the same dish twice. It is listed after its original. */
export async function duplicateDish(writer: StoreWriter, id: string): Promise<MenuItem> {
  const dish = await writer.find('menuItem', id);
  const suffix = ' (copy)';
  const name = [...dish.name].slice(0, LIMITS.name - suffix.length).join('') + suffix;
  return addDish(writer, { ...dish, name }, { ...ON_SALE, onSale: false, offSaleReason: 'draft' });
}

export async function changeDish(
  writer: StoreWriter,
  role: Role,
  id: string,
  change: MenuItemChange,
): Promise<MenuItem> {
  const dish = await writer.find('menuItem', id);
  const changedFields = Object.keys(change) as (keyof MenuItemChange)[];
  if (role !== 'owner' && changedFields.some((field) => !AVAILABILITY_FIELDS.includes(field))) {
    throw new Refusal(
      'forbidden',
      'Staff can only take a dish off sale, put it back, or count it.',
    );
  }
  const { untilNextOpeningDay, onSale, stock, ...fields } = change;
  await checkAgainstStore(writer, fields);

  if (fields.categoryId && fields.categoryId !== dish.categoryId) {
    fields.sort ??= await endOfCategory(writer, fields.categoryId);
  }
  const back = untilNextOpeningDay ? nextOpeningDay(await calendarOf(writer), writer.now) : null;
  const availability = changeAvailability(dish, {
    onSale: untilNextOpeningDay ? false : onSale,
    stock,
    backOnSaleAt: back === null ? null : isoOf(back),
  });
  const optioned = { optionGroupIds: fields.optionGroupIds ?? dish.optionGroupIds };
  const usedUp = await UsedUpGroups.among(writer, [optioned]);
  const lacking = onSale && dish.offSaleReason === 'no_choice' && usedUp.of(optioned);
  if (lacking) {
    throw new Refusal(
      'item_unavailable',
      `${lacking.name} is sold out. Put one of its choices back on sale first.`,
    );
  }
  const counted = stock !== undefined;
  return saveDish(writer, dish, {
    ...fields,
    ...usedUp.allow(optioned, availability),
    restingSince: untilNextOpeningDay && writer.at,
    countedForReturn: untilNextOpeningDay || counted ? counted : undefined,
  });
}

export async function deleteDish(writer: StoreWriter, id: string): Promise<MenuItem> {
  const dish = await writer.find('menuItem', id);
  writer.transaction.insert('deleted_dishes', {
    id,
    storeId: dish.storeId,
    name: dish.name,
    createdAt: writer.at,
  });
  return writer.remove('menuItem', dish);
}

/** Takes portions from a dish's count or, when negative, returns them. */
export function takePortions(writer: StoreWriter, dish: MenuItem, portions: number): MenuItem {
  const availability = afterPortions(dish, portions);
  return availability ? saveDish(writer, dish, availability) : dish;
}
