import { sumOf, type Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { Choice } from '@/components/ui';
import { usePreferences } from '@/state/preferences';
import { linesToCook } from './stations';
import { useAllStations, useStations } from './useStations';

/** Picks this device's stations. With `counted` orders, each shows its portions to cook. */
export function StationChoices({ counted }: { counted?: Order[] }): ReactElement | null {
  const all = useAllStations();
  const chosen = useStations();
  if (all.length < 2) return null;
  const choose = (stations: string[]): unknown => usePreferences.setState({ stations });
  const portionsAt = (station: string): string | undefined =>
    counted &&
    String(
      sumOf(
        counted.flatMap((order) => linesToCook(order, [station])),
        ({ qty }) => qty,
      ),
    );
  return (
    <>
      <Choice label="All" selected={chosen.length === 0} onPress={() => choose([])} />
      {all.map((station) => (
        <Choice
          key={station}
          brief
          label={station}
          detail={portionsAt(station)}
          selected={chosen.includes(station)}
          onPress={() =>
            choose(
              chosen.includes(station)
                ? chosen.filter((other) => other !== station)
                : [...chosen, station],
            )
          }
        />
      ))}
    </>
  );
}
