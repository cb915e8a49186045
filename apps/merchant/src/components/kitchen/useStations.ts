import { useShallow } from 'zustand/react/shallow';
import { useCategories, useOpenOrders } from '@/api/lists';
import { usePreferences } from '@/state/preferences';
import { stationsInUse, stationsOf } from './stations';

/** Every station of the store. */
export function useAllStations(): string[] {
  const categories = useCategories().data;
  // As text, so that an order which brings no new station renders nothing.
  const { data } = useOpenOrders((orders) => JSON.stringify(stationsOf(categories ?? [], orders)));
  return JSON.parse(data ?? '[]');
}

/** This device's stations. The list keeps its identity, so that no card renders for it. */
export function useStations(): string[] {
  const all = useAllStations();
  return usePreferences(useShallow(({ stations }) => stationsInUse(stations, all)));
}
