import type { MenuIndex } from '@roq/domain';
import { useOptionGroups } from '@/api/lists';
import type { MenuSection } from '@/components/menu/menuRows';
import { useMenuSections, type MenuQuery } from '@/components/menu/useMenuSections';

export interface LiveMenu extends MenuIndex {
  sections: MenuSection[];
}

function byId<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** The menu to pick from, and to price by. */
export function useLiveMenu(): Omit<MenuQuery, 'data'> & { data: LiveMenu | undefined } {
  const { data: sections, error, refetch } = useMenuSections();
  const { data: groups, error: groupError, refetch: refetchGroups } = useOptionGroups();
  return {
    data: sections &&
      groups && {
        sections,
        items: byId(sections.flatMap(({ dishes }) => dishes)),
        optionGroups: byId(groups),
      },
    error: error ?? groupError,
    refetch: () => Promise.all([refetch(), refetchGroups()]),
  };
}
