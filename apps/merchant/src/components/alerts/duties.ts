import { useKitchenInFront } from '@/components/kitchen/inFront';
import { useStations } from '@/components/kitchen/useStations';
import { usePreferences } from '@/state/preferences';

/** What this device is told of. The new-order alarm is no duty: it rings everywhere. */
export interface Duties {
  cooks: boolean;
  /** Those that it cooks for. Empty for all. */
  stations: string[];
  serves: boolean;
  hosts: boolean;
}

const ALL: string[] = [];

/** They follow the device's job, or are a cook's while the kitchen view shows. */
export function useDuties(): Duties {
  const chosen = usePreferences((preferences) => preferences.job);
  const job = useKitchenInFront(Boolean) ? 'kitchen' : chosen;
  const stations = useStations();
  const does = (part: typeof job): boolean => job === part || job === 'everything';
  return {
    cooks: does('kitchen'),
    stations: job === 'kitchen' ? stations : ALL,
    serves: does('floor'),
    hosts: does('door'),
  };
}
