import { isForLater, stopwatchText, timelinessOf, type Order, type Timeliness } from '@roq/domain';
import type { ReactElement } from 'react';
import { useStore } from '@/api/store';
import { useFromNow, useNow } from '@/api/time';
import { Text } from '@/components/ui';
import type { Colors } from '@/theme';
import { isNew, stageOf, waitingSince } from './board';

const TONES = { onTime: 'quiet', soon: 'accent', late: 'late' } as const;

/** The only part of a card that renders each second. Its colour is doubled by its weight. */
export function Age({ order }: { order: Order }): ReactElement {
  const { prepMinutes } = useStore();
  const now = useNow();
  const timeliness = timelinessOf(order, now);
  return (
    <Text variant={timeliness === 'onTime' ? 'number' : 'numberStrong'} tone={TONES[timeliness]}>
      {isForLater(order, prepMinutes, now)
        ? 'Later'
        : stopwatchText(now - Date.parse(waitingSince(order, prepMinutes)))}
    </Text>
  );
}

function edgeOf(order: Order, timeliness: Timeliness): keyof Colors {
  if (order.archivedAt) return 'hairline';
  if (timeliness === 'late') return 'late';
  if (timeliness === 'soon' || isNew(order)) return 'accentFill';
  return stageOf(order) === 'Ready' ? 'good' : 'hairline';
}

/** The colour of a card's edge: amber when new or nearly due, red when late, green once ready. */
export function useEdge(order: Order): keyof Colors {
  return useFromNow((now) => edgeOf(order, timelinessOf(order, now)));
}
