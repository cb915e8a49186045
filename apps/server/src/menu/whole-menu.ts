import { bySort, type WholeMenu } from '@roq/domain';
import type { StoreReader } from '../db/store-reader';

/** Categories and dishes are in the owner's order. */
export async function wholeMenu(reader: StoreReader): Promise<WholeMenu> {
  const [categories, dishes, groups] = await Promise.all([
    reader.all('category'),
    reader.all('menuItem'),
    reader.all('optionGroup'),
  ]);
  return { categories: categories.sort(bySort), dishes: dishes.sort(bySort), groups };
}
