import { categoryReturnsAt, isoOf, MINUTE, type MenuIndex, type Zone } from '@roq/domain';
import { useOptionGroups } from '@/api/lists';
import { useFromNow } from '@/api/time';
import type { MenuSection } from '@/components/menu/menuRows';
import { useMenuSections, type MenuQuery } from '@/components/menu/useMenuSections';
import { useClock, zoneOf } from '@/state/clock';

export interface LiveMenu extends MenuIndex {
  sections: MenuSection[];
}

function byId<T extends { id: string }>(records: T[]): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Outside its category's hours a dish is off sale, and says when it is back. */
function servedAt(now: number, zone: Zone, section: MenuSection): MenuSection {
  const returnsAt = categoryReturnsAt(section.category, zone, now);
  if (returnsAt === null) return section;
  const resting = { onSale: false, backOnSaleAt: isoOf(returnsAt) };
  const dishes = section.dishes.map((dish) => (dish.onSale ? { ...dish, ...resting } : dish));
  return { ...section, dishes };
}

/** The menu to pick from, and to price by. */
export function useLiveMenu(): Omit<MenuQuery, 'data'> & { data: LiveMenu | undefined } {
  const { data: listed, error, refetch } = useMenuSections();
  const { data: groups, error: groupError, refetch: refetchGroups } = useOptionGroups();
  const zone = useClock(zoneOf);
  const timed = listed?.some(({ category }) => category.hours);
  const minute = useFromNow((now) => (timed ? now - (now % MINUTE) : 0));
  const sections = listed?.map((section) => servedAt(minute, zone, section));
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
