import { amountText, isOnSaleInFile, sizeGroupOf, type WholeMenu } from '@roq/domain';
import { csvHeader, csvRows } from '../http/csv';
import { isEscaped } from './cells';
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
  // The import drops one apostrophe from such text, so it gets one more.
  const written = rows.map((row) => row.map((text) => (isEscaped(text) ? `'${text}` : text)));
  return csvHeader(EXPORT_TITLES) + csvRows(written);
}
