// The menu as one flat list of headings and dishes, which is what a recycling list draws.
import { bySort, matchesSearch, type Category, type MenuItem } from '@roq/domain';

export interface MenuSection {
  category: Category;
  dishes: MenuItem[];
}

type DishRow = { kind: 'dish'; key: string; dish: MenuItem; first: boolean; last: boolean };

export type MenuRow = { kind: 'heading'; key: string; category: Category; count: number } | DishRow;

/** Every category with its dishes, both in the owner's order. */
export function groupByCategory(categories: Category[], dishes: MenuItem[]): MenuSection[] {
  const sections = new Map<string, MenuSection>(
    [...categories].sort(bySort).map((category) => [category.id, { category, dishes: [] }]),
  );
  for (const dish of [...dishes].sort(bySort)) sections.get(dish.categoryId)?.dishes.push(dish);
  return [...sections.values()];
}

// The list skips a row that is the same object as before, so an event draws only its own dish.
const dishRows = new WeakMap<MenuItem, DishRow>();

function dishRow(dish: MenuItem, first: boolean, last: boolean): DishRow {
  const known = dishRows.get(dish);
  if (known?.first === first && known.last === last) return known;
  const row: DishRow = { kind: 'dish', key: dish.id, dish, first, last };
  dishRows.set(dish, row);
  return row;
}

/** A search looks in a dish's name and its category's, and leaves out categories with no match. */
export function menuRows(sections: MenuSection[], search: string): MenuRow[] {
  const searching = search.trim() !== '';
  return sections.flatMap(({ category, dishes }): MenuRow[] => {
    const shown = searching
      ? dishes.filter((dish) => matchesSearch(search, dish.name, category.name))
      : dishes;
    if (searching && shown.length === 0) return [];
    return [
      { kind: 'heading', key: category.id, category, count: shown.length },
      ...shown.map((dish, index) => dishRow(dish, index === 0, index === shown.length - 1)),
    ];
  });
}
