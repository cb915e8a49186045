import {
  changeAvailability,
  changesDish,
  CHANNELS,
  DEFAULT_STATION,
  dishKey,
  LIMITS,
  maxPriceCents,
  nameKey,
  planImport,
  Refusal,
  requireAmountWithin,
  withSizes,
  type DishPlan,
  type ImportedDish,
  type ImportOutcome,
  type menuImportSchema,
  type WholeMenu,
} from '@roq/domain';
import type { z } from 'zod';
import { requireWithin } from '../db/limits';
import type { StoreWriter } from '../db/store-writer';
import { ON_SALE } from '../menu/dishes';
import { UsedUpGroups } from '../menu/used-up';
import { wholeMenu } from '../menu/whole-menu';
import { BulkChanges } from './bulk-changes';
import { SizeGroups } from './sizes';

type Sent = z.infer<typeof menuImportSchema>['dishes'];

function checked(sent: Sent, currency: string): ImportedDish[] {
  const most = maxPriceCents(currency);
  const keys = new Set<string>();
  return sent.map(({ description = '', onSale = true, sizes = [], ...dish }, index) => {
    for (const { priceCents } of [dish, ...sizes])
      requireAmountWithin(`dishes.${index}.priceCents`, priceCents, most);
    if (keys.has(dishKey(dish)))
      throw new Refusal('invalid_request', `${dish.name} is listed twice in ${dish.category}.`);
    keys.add(dishKey(dish));
    return withSizes({ ...dish, description, onSale, sizes }, sizes);
  });
}

/** Where each new dish goes: at the end of its category, which is made if it is new. */
function placeDishes(
  writer: StoreWriter,
  added: DishPlan[],
  menu: WholeMenu,
): { categoryId: string; sort: number }[] {
  const ids = new Map(menu.categories.map(({ id, name }) => [nameKey(name), id]));
  const ends = new Map<string, number>();
  for (const { categoryId, sort } of menu.dishes)
    ends.set(categoryId, Math.max(ends.get(categoryId) ?? 0, sort + 1));
  let lastSort = Math.max(-1, ...menu.categories.map(({ sort }) => sort));

  return added.map(({ incoming: { category: name } }) => {
    let categoryId = ids.get(nameKey(name));
    if (!categoryId) {
      requireWithin(ids.size + 1, LIMITS.categories, 'categories');
      const fields = { name, sort: ++lastSort, station: DEFAULT_STATION, hours: null };
      categoryId = writer.insert('category', fields).id;
      ids.set(nameKey(name), categoryId);
    }
    const sort = ends.get(categoryId) ?? 0;
    ends.set(categoryId, sort + 1);
    return { categoryId, sort };
  });
}

export async function importMenu(writer: StoreWriter, sent: Sent): Promise<ImportOutcome> {
  const menu = await wholeMenu(writer);
  const plans = planImport(checked(sent, writer.store.currency), menu);
  const added = plans.filter(({ current }) => !current);
  const changed = plans.filter(changesDish);
  requireWithin(menu.dishes.length + added.length, LIMITS.dishes, 'dishes');

  // Devices hear of a dish after the category and the sizes that it names.
  const places = placeDishes(writer, added, menu);
  const groupChanges = new BulkChanges(writer, 'optionGroup');
  const sizeGroups = new SizeGroups(writer, groupChanges, menu);
  const priced = [...added, ...changed].map((plan) => ({ plan, pricing: sizeGroups.price(plan) }));
  groupChanges.save();

  const usedUp = new UsedUpGroups([...sizeGroups.groups.values()]);
  const dishChanges = new BulkChanges(writer, 'menuItem');
  for (const [index, { plan, pricing }] of priced.entries()) {
    const { incoming, current } = plan;
    const takenOff = current ? plan.goesOffSale : !incoming.onSale;
    const before = current ?? ON_SALE;
    const fields = {
      ...pricing,
      ...usedUp.allow(pricing, takenOff ? changeAvailability(before, { onSale: false }) : before),
      description: incoming.description || (current?.description ?? ''),
      updatedAt: writer.at,
    };
    const place = places[index];
    if (current) dishChanges.update(current, fields);
    else if (place) {
      const { name } = incoming;
      writer.insert('menuItem', {
        ...fields,
        ...place,
        name,
        channels: [...CHANNELS],
        photoUrl: null,
      });
    }
  }
  dishChanges.save();
  const unchanged = plans.length - added.length - changed.length;
  return { added: added.length, changed: changed.length, unchanged };
}
