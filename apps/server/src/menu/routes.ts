import {
  bySort,
  categoryReturnsAt,
  isoOf,
  isPublic,
  MINUTE,
  narrow,
  publicMenuItemSchema,
  routes,
  type PublicMenu,
} from '@roq/domain';
import { wholeList } from '../db/paging';
import type { StoreReader } from '../db/store-reader';
import type { Endpoints } from '../http/endpoints';
import { RevisionCache } from '../http/revision-cache';
import type { Services } from '../services';
import { calendarOf } from '../stores/opening';
import {
  addCategory,
  changeCategory,
  deleteCategory,
  reorderCategories,
  reorderDishes,
  setCategoryOnSale,
} from './categories';
import { addDish, changeDish, deleteDish, duplicateDish } from './dishes';
import {
  addOptionGroup,
  changeOptionGroup,
  deleteOptionGroup,
  setChoiceOnSale,
} from './option-groups';
import { wholeMenu } from './whole-menu';

async function publicMenu(reader: StoreReader): Promise<PublicMenu> {
  const [{ categories, dishes, groups }, calendar] = await Promise.all([
    wholeMenu(reader),
    calendarOf(reader),
  ]);
  return {
    currency: reader.store.currency,
    categories: categories.map((category) => {
      const returnsAt = categoryReturnsAt(category, calendar, reader.now);
      return { ...category, returnsAt: returnsAt === null ? null : isoOf(returnsAt) };
    }),
    items: dishes.filter(isPublic).map((dish) => narrow(publicMenuItemSchema, dish)),
    optionGroups: groups,
  };
}

export function menuRoutes(api: Endpoints, { database }: Services): void {
  const { categories, menuItems, optionGroups, customer } = routes;

  api.list(categories.list, 'category', bySort);
  api.write(categories.create, (writer, { body }) => addCategory(writer, body));
  api.write(categories.update, (writer, { params, body }) =>
    changeCategory(writer, params.id, body),
  );
  api.write(categories.remove, (writer, { params }) => deleteCategory(writer, params.id));
  api.write(categories.reorder, async (writer, { body }) =>
    wholeList(await reorderCategories(writer, body.ids)),
  );
  api.write(categories.reorderItems, async (writer, { params, body }) =>
    wholeList(await reorderDishes(writer, params.id, body.ids)),
  );
  api.write(categories.setOnSale, async (writer, { params, body }) =>
    wholeList(await setCategoryOnSale(writer, params.id, body.onSale)),
  );

  api.list(menuItems.list, 'menuItem', bySort);
  api.read(menuItems.get, (reader, { params }) => reader.find('menuItem', params.id));
  api.write(menuItems.create, (writer, { body }) => addDish(writer, body));
  api.write(menuItems.update, (writer, { caller, params, body }) =>
    changeDish(writer, caller.member.role, params.id, body),
  );
  api.write(menuItems.duplicate, (writer, { params }) => duplicateDish(writer, params.id));
  api.write(menuItems.remove, (writer, { params }) => deleteDish(writer, params.id));

  api.list(optionGroups.list, 'optionGroup');
  api.write(optionGroups.create, (writer, { body }) => addOptionGroup(writer, body));
  api.write(optionGroups.update, (writer, { params, body }) =>
    changeOptionGroup(writer, params.id, body),
  );
  api.write(optionGroups.setChoiceOnSale, (writer, { params, body }) =>
    setChoiceOnSale(writer, params, body.onSale),
  );
  api.write(optionGroups.remove, (writer, { params }) => deleteOptionGroup(writer, params.id));

  const menus = new RevisionCache();
  api.on(customer.menu, async ({ params, reply }) => {
    const reader = await database.readStore(params.id);
    // A category's hours start and end on a minute.
    const minute = Math.floor(reader.now / MINUTE);
    reply.header('Cache-Control', 'no-cache');
    return menus.send(reply, reader.store, () => publicMenu(reader), minute);
  });
}
