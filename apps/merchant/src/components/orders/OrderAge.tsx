import { formatElapsed, isCooking, urgencyOf, type Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { useFromNow, useNow } from '@/api/time';
import { Text } from '@/components/ui';
import type { Colors } from '@/theme';
import { isNew } from './board';

const tones = { fresh: 'quiet', slow: 'accent', late: 'late' } as const;

/** The only part of a card that renders each second. */
export function Age({ since }: { since: string }): ReactElement {
  const age = useNow() - Date.parse(since);
  const urgency = urgencyOf(age);
  return (
    <Text variant={urgency === 'fresh' ? 'number' : 'numberStrong'} tone={tones[urgency]}>
      {formatElapsed(age)}
    </Text>
  );
}

/** The colour of a ticket's edge: amber when new or slow, red when late, and green once ready. */
export function useEdge(order: Order): keyof Colors {
  return useFromNow((now) => {
    if (order.archivedAt) return 'hairline';
    if (!isCooking(order)) return 'good';
    const urgency = urgencyOf(now - Date.parse(order.createdAt));
    if (urgency === 'late') return 'late';
    return urgency === 'slow' || isNew(order) ? 'accentFill' : 'hairline';
  });
}
