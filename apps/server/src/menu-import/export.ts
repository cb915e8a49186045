import { amountText, isOnSaleInFile, sizeGroupOf, type WholeMenu } from '@roq/domain';
import { stringify } from 'csv-stringify/sync';
import { FORMULA_START } from './cells';
import { EXPORT_TITLES } from './formats';

/** A row for each dish, or for each of its sizes. */
export function menuCsv({ categories, dishes, groups }: WholeMenu, currency: string): string {
  const groupsById = new Map(groups.map((group) => [group.id, group]));
  const rows = categories.flatMap((category) =>
    dishes
      .filter(({ categoryId }) => categoryId === category.id)
      .flatMap((dish) => {
        const sizes = sizeGroupOf(dish, groupsById)?.choices ?? [{ name: '', priceCents: 0 }];
        return sizes.map((size, index) => [
          category.name,
          dish.name,
          size.name,
          amountText(dish.priceCents + size.priceCents, currency),
          index === 0 ? dish.description : '',
          isOnSaleInFile(dish) ? 'Yes' : 'No',
        ]);
      }),
  );
  return stringify([EXPORT_TITLES, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
    // The library's own escape skips text that already has an apostrophe, which the import would drop.
    cast: { string: (text) => (FORMULA_START.test(text) ? `'${text}` : text) },
  });
}
