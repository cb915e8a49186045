import { categoryReturnsAt, isoOf, MINUTE, type Calendar, type MenuIndex } from '@roq/domain';
import { useDaysOff } from '@/api/daysOff';
import { useOptionGroups } from '@/api/lists';
import { useFromNow } from '@/api/time';
import type { MenuSection } from '@/components/menu/menuRows';
import { useMenuSections, type MenuQuery } from '@/components/menu/useMenuSections';

export interface LiveMenu extends MenuIndex {
  sections: MenuSection[];
}

function byId<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Outside its category's hours a dish is off sale, and says when it is back. */
function servedAt(
  now: number,
  daysOff: Omit<Calendar, 'hours'>,
  section: MenuSection,
): MenuSection {
  const returnsAt = categoryReturnsAt(section.category, daysOff, now);
  if (returnsAt === null) return section;
  const resting = { onSale: false, backOnSaleAt: isoOf(returnsAt) };
  const dishes = section.dishes.map((dish) => (dish.onSale ? { ...dish, ...resting } : dish));
  return { ...section, dishes };
}

/** The menu to pick from, and to price by. */
export function useLiveMenu(): Omit<MenuQuery, 'data'> & { data: LiveMenu | undefined } {
  const { data: listed, error, refetch } = useMenuSections();
  const { data: groups, error: groupError, refetch: refetchGroups } = useOptionGroups();
  const daysOff = useDaysOff();
  const timed = listed?.some(({ category }) => category.hours);
  const minute = useFromNow((now) => (timed ? now - (now % MINUTE) : 0));
  const sections = listed?.map((section) => servedAt(minute, daysOff, section));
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
