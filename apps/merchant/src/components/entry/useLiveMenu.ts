import type { MenuIndex } from '@roq/domain';
import { useMemo } from 'react';
import { useCategories, useMenuItems, useOptionGroups } from '@/api/lists';
import { groupByCategory, type MenuSection } from '@/components/menu/menuRows';

export interface LiveMenu extends MenuIndex {
  sections: MenuSection[];
}

function byId<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

export function useLiveMenu(): {
  data: LiveMenu | undefined;
  error: Error | null;
  refetch: () => unknown;
} {
  const queries = [useCategories(), useMenuItems(), useOptionGroups()] as const;
  const [{ data: categories }, { data: items }, { data: groups }] = queries;
  const data = useMemo(
    () =>
      categories &&
      items &&
      groups && {
        sections: groupByCategory(categories, items),
        items: byId(items),
        optionGroups: byId(groups),
      },
    [categories, items, groups],
  );
  return {
    data,
    error: queries.find(({ error }) => error)?.error ?? null,
    refetch: () => queries.map(({ refetch }) => refetch()),
  };
}
