import { useCategories, useMenuItems } from '@/api/lists';
import { groupByCategory, type MenuSection } from './menuRows';

export interface MenuQuery {
  data: MenuSection[] | undefined;
  error: Error | null;
  refetch: () => unknown;
}

/** Categories and dishes as one query, for `Loaded`. */
export function useMenuSections(): MenuQuery {
  const { data: categories, error: categoryError, refetch: refetchCategories } = useCategories();
  const { data: dishes, error: dishError, refetch: refetchDishes } = useMenuItems();
  return {
    data: categories && dishes && groupByCategory(categories, dishes),
    error: categoryError ?? dishError,
    refetch: () => Promise.all([refetchCategories(), refetchDishes()]),
  };
}
