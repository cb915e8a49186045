import { stopwatchText, isCooking, paceAt, type Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFromNow, useNow } from '@/api/time';
import { Text } from '@/components/ui';
import type { Colors } from '@/theme';
import { isNew } from './board';

const tones = { onTime: 'quiet', slow: 'accent', late: 'late' } as const;

/** The only part of a card that renders each second. */
export function Age({ since }: { since: string }): ReactElement {
  const age = useNow() - Date.parse(since);
  const pace = paceAt(age);
  return (
    <Text variant={pace === 'onTime' ? 'number' : 'numberStrong'} tone={tones[pace]}>
      {stopwatchText(age)}
    </Text>
  );
}

/** The colour of a card's edge: amber when new or slow, red when late, and green once ready. */
export function useEdge(order: Order): keyof Colors {
  return useFromNow((now) => {
    if (order.archivedAt) return 'hairline';
    if (!isCooking(order)) return 'good';
    const pace = paceAt(now - Date.parse(order.createdAt));
    if (pace === 'late') return 'late';
    return pace === 'slow' || isNew(order) ? 'accentFill' : 'hairline';
  });
}
