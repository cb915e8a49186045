import {
  afterCategorySwitch,
  bySort,
  DEFAULT_STATION,
  LIMITS,
  notFound,
  Refusal,
  type Category,
  type CategoryChange,
  type MenuItem,
  type NewCategory,
} from '@roq/domain';
import { requireWithin } from '../db/limits';
import { requireFreeName } from '../db/names';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { saveDish } from './dishes';
import { UsedUpGroups } from './used-up';

async function dishesIn(reader: StoreReader, categoryId: string): Promise<MenuItem[]> {
  await reader.find('category', categoryId);
  return (await reader.select('menuItem').where('categoryId', '=', categoryId).execute()).sort(
    bySort,
  );
}

/** "bar" joins the station "Bar", so that a slip of the shift key opens no second screen. */
function spelledAsKnown(station: string, categories: Category[]): string {
  const known = [...categories.map((category) => category.station), DEFAULT_STATION];
  return known.find((each) => each?.toLowerCase() === station.toLowerCase()) ?? station;
}

export async function addCategory(
  writer: StoreWriter,
  { name, sort, station = DEFAULT_STATION, hours = null }: NewCategory,
): Promise<Category> {
  const others = await writer.all('category');
  requireWithin(others.length + 1, LIMITS.categories, 'categories');
  requireFreeName(others, name);
  return writer.insert('category', {
    name,
    sort: sort ?? Math.max(-1, ...others.map((other) => other.sort)) + 1,
    station: station && spelledAsKnown(station, others),
    hours,
  });
}

export async function changeCategory(
  writer: StoreWriter,
  id: string,
  change: CategoryChange,
): Promise<Category> {
  const category = await writer.find('category', id);
  const others = (await writer.all('category')).filter((other) => other.id !== id);
  if (change.name) requireFreeName(others, change.name);
  const station = change.station && spelledAsKnown(change.station, others);
  return writer.update('category', category, { ...change, station });
}

export async function deleteCategory(writer: StoreWriter, id: string): Promise<Category> {
  if ((await dishesIn(writer, id)).length > 0) {
    throw new Refusal('category_not_empty', 'Move or delete its dishes first.');
  }
  return writer.remove('category', await writer.find('category', id));
}

/** Saves only the records that moved. Those that `ids` leaves out keep their order, at the end. */
function resequence<Item extends Category | MenuItem>(
  items: Item[],
  ids: string[],
  noun: string,
  move: (item: Item, sort: number) => Item,
): Item[] {
  const rest = new Map(items.sort(bySort).map((item) => [item.id, item]));
  const listed = ids.map((id) => {
    const item = rest.get(id);
    if (!item) throw notFound(noun);
    rest.delete(id);
    return item;
  });
  return [...listed, ...rest.values()].map((item, sort) =>
    item.sort === sort ? item : move(item, sort),
  );
}

export async function reorderCategories(writer: StoreWriter, ids: string[]): Promise<Category[]> {
  return resequence(await writer.all('category'), ids, 'category', (category, sort) =>
    writer.update('category', category, { sort }),
  );
}

export async function reorderDishes(
  writer: StoreWriter,
  categoryId: string,
  ids: string[],
): Promise<MenuItem[]> {
  return resequence(await dishesIn(writer, categoryId), ids, 'dish', (dish, sort) =>
    saveDish(writer, dish, { sort }),
  );
}

export async function setCategoryOnSale(
  writer: StoreWriter,
  id: string,
  onSale: boolean,
): Promise<MenuItem[]> {
  const dishes = await dishesIn(writer, id);
  const usedUp = await UsedUpGroups.among(writer, dishes);
  return dishes.map((dish) => {
    const availability = afterCategorySwitch(dish, onSale);
    return availability ? saveDish(writer, dish, usedUp.allow(dish, availability)) : dish;
  });
}
