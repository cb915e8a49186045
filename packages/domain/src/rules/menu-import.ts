// What an import does to a menu. The preview shows this plan, and the server carries it out.
import { LIMITS } from '../limits';
import type { Category, MenuItem, OptionGroup } from '../schemas/menu';
import type { ImportedDish, ImportedSize, PriceChange } from '../schemas/menu-import';
import { bySort, isSoldOut } from './menu';
import { nameKey } from './text';

/** How the name of an imported dish's own group of sizes starts. */
export const OWN_SIZES = 'Size: ';

/** The size of a row that names none, once another row of its dish does. */
const PLAIN_SIZE = 'Regular';

export interface WholeMenu {
  categories: Category[];
  dishes: MenuItem[];
  groups: OptionGroup[];
}

export interface DishPlan {
  incoming: ImportedDish;
  /** Those that count: one size is no choice, unless the dish already has it among others. */
  sizes: ImportedSize[];
  /** Undefined for a new dish. */
  current?: MenuItem;
  sizeGroup?: OptionGroup;
  priceChanges: PriceChange[];
  newDescription: boolean;
  goesOffSale: boolean;
}

export function dishKey({ category, name }: { category: string; name: string }): string {
  return `${nameKey(category)}\n${nameKey(name)}`;
}

export function withSizes(dish: ImportedDish, sizes: ImportedSize[]): ImportedDish {
  const prices = sizes.map(({ priceCents }) => priceCents);
  return { ...dish, sizes, priceCents: sizes.length > 0 ? Math.min(...prices) : dish.priceCents };
}

function sizesOrPlain({ sizes, priceCents, onSale }: ImportedDish): ImportedSize[] {
  const listed = sizes.length > 0 ? sizes : [{ name: PLAIN_SIZE, priceCents }];
  return onSale ? listed : listed.map((size) => ({ ...size, onSale: false }));
}

/** Two rows of one dish as one dish with sizes, or why they cannot be. */
export function joinDishes(
  first: ImportedDish,
  second: ImportedDish,
): ImportedDish | 'repeat' | 'other_price' | 'too_many_sizes' {
  const [known, added] = [sizesOrPlain(first), sizesOrPlain(second)];
  for (const size of added) {
    const same = known.find(({ name }) => nameKey(name) === nameKey(size.name));
    if (same) return same.priceCents === size.priceCents ? 'repeat' : 'other_price';
  }
  const sizes = [...known, ...added];
  if (sizes.length > LIMITS.choicesPerGroup) return 'too_many_sizes';
  const onSale = first.onSale || second.onSale;
  return withSizes(
    { ...first, description: first.description || second.description, onSale },
    onSale ? sizes : sizes.map(({ name, priceCents }) => ({ name, priceCents })),
  );
}

function offersAny(group: OptionGroup | undefined, sizes: ImportedSize[]): boolean {
  const keys = new Set(group?.choices.map(({ name }) => nameKey(name)));
  return sizes.some(({ name }) => keys.has(nameKey(name)));
}

/** The dish's choose-one group that offers any of `sizes` or, failing that, is named "Size". */
export function sizeGroupOf(
  { optionGroupIds }: MenuItem,
  groups: ReadonlyMap<string, OptionGroup>,
  sizes: ImportedSize[] = [],
): OptionGroup | undefined {
  const candidates = optionGroupIds
    .flatMap((id) => groups.get(id) ?? [])
    .filter(({ minChoices, maxChoices }) => minChoices === 1 && maxChoices === 1);
  const named = candidates.filter(({ name }) => /^sizes?\b/i.test(name));
  return [...named, ...candidates].find((group) => offersAny(group, sizes)) ?? named[0];
}

function priceChangesOf(
  { sizes, priceCents }: ImportedDish,
  current: MenuItem,
  group: OptionGroup | undefined,
): PriceChange[] {
  const extras = new Map(group?.choices.map((each) => [nameKey(each.name), each.priceCents]));
  const changes = sizes.map((size): PriceChange => {
    const extra = extras.get(nameKey(size.name));
    const fromCents = extra === undefined ? null : current.priceCents + extra;
    return { size: size.name, fromCents, toCents: size.priceCents };
  });
  if (!group || sizes.length === 0)
    changes.unshift({ size: null, fromCents: current.priceCents, toCents: priceCents });
  return changes.filter(({ fromCents, toCents }) => fromCents !== toCents);
}

/** An import never deletes, never blanks a description, and never puts a dish back on sale. */
export function planImport(incoming: ImportedDish[], menu: WholeMenu): DishPlan[] {
  const categoryNames = new Map(menu.categories.map(({ id, name }) => [id, name]));
  const groups = new Map(menu.groups.map((group) => [group.id, group]));
  const known = new Map<string, MenuItem>();
  for (const dish of [...menu.dishes].sort(bySort)) {
    const key = dishKey({ category: categoryNames.get(dish.categoryId) ?? '', name: dish.name });
    if (!known.has(key)) known.set(key, dish);
  }
  return incoming.map((dish) => {
    const current = known.get(dishKey(dish));
    const sizeGroup = current && sizeGroupOf(current, groups, dish.sizes);
    const sizes = dish.sizes.length > 1 || offersAny(sizeGroup, dish.sizes) ? dish.sizes : [];
    return {
      incoming: dish,
      sizes,
      current,
      sizeGroup,
      priceChanges: current ? priceChangesOf({ ...dish, sizes }, current, sizeGroup) : [],
      newDescription: !!current && !['', current.description].includes(dish.description),
      goesOffSale: !!current?.onSale && !dish.onSale,
    };
  });
}

export function changesDish({ priceChanges, newDescription, goesOffSale }: DishPlan): boolean {
  return priceChanges.length > 0 || newDescription || goesOffSale;
}

/** What a file says of a dish. Running out is for a day, and must not outlive it in a file. */
export function isOnSaleInFile(dish: MenuItem): boolean {
  return dish.onSale || isSoldOut(dish) || dish.backOnSaleAt !== null;
}
