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
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';
import { claimPhoto } from '../media/photos';
import type { Services } from '../services';
import { calendarOf } from '../stores/opening';

type NewDish = z.infer<typeof newMenuItemSchema>;

export function saveDish(
  writer: StoreWriter,
  dish: MenuItem,
  changes: Partial<Fields<'menuItem'>>,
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

const ON_SALE: Availability = {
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
  return writer.insert('menuItem', {
    description: '',
    photoUrl: null,
    optionGroupIds: [],
    ...dish,
    ...availability,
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
  return saveDish(writer, dish, { ...fields, ...availability });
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

export async function putDishesBackOnSale({ database, clock }: Services): Promise<void> {
  const stores = await database.everyStore
    .selectFrom('menu_items')
    .select('storeId')
    .distinct()
    .where('backOnSaleAt', '<=', isoOf(clock.now()))
    .execute();
  for (const { storeId } of stores) {
    await database.writeStore(storeId, async (writer) => {
      for (const dish of await writer
        .select('menuItem')
        .where('backOnSaleAt', '<=', writer.at)
        .execute()) {
        saveDish(writer, dish, changeAvailability(dish, { onSale: true }));
      }
    });
  }
}
