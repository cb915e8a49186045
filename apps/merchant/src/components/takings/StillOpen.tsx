import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useFreeTable } from '@/api/sittingActions';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { SpendSheet } from '@/components/spend/SpendSheet';
import { openBill } from '@/components/tables/links';
import { Button, Column, ListRow, RowGroup, SectionHeading, TapSubject } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import type { LooseEnd } from './looseEnds';
import { useLooseEnds } from './useLooseEnds';

/** In the middle of a service there are dozens, which would push the figures out of reach. */
const SHOWN_AT_FIRST = 5;

export function StillOpen({ lastDay }: { lastDay: string }): ReactElement | null {
  const ends = useLooseEnds(lastDay);
  const { money } = useMoney();
  const { when } = useStoreTime();
  const [showAll, setShowAll] = useState(false);
  const [spendId, setSpendId] = useState<string | null>(null);
  const free = useFreeTable();
  if (!ends) return null;

  const settle: Record<LooseEnd['kind'], [label: string, action: (id: string) => unknown]> = {
    bill: ['Open the bill', openBill],
    order: ['Open the order', (id) => router.push(`/orders/${id}`)],
    table: ['Free table', (id) => free.run({ id })],
    spend: ['Record spend', setSpendId],
    line: ['Open the queue', () => goToTab('/queue')],
  };
  const shown = showAll ? ends : ends.slice(0, SHOWN_AT_FIRST);

  return (
    <Column gap="sm" role="group" aria-label="Still open">
      <SectionHeading title="Still open" count={ends.length || undefined} />
      <RowGroup>
        {ends.length === 0 && (
          <ListRow icon={CircleCheck} tone="good" title="Everything is settled" />
        )}
        {shown.map(({ kind, id, title, state, since }) => {
          const [label, action] = settle[kind];
          return (
            <TapSubject key={id} value={id}>
              <ListRow
                title={title}
                detail={`${typeof state === 'number' ? money(state) : state} · since ${when(since)}`}
                trailing={
                  <Button
                    variant="outline"
                    label={label}
                    accessibilityLabel={`${label}, ${title}`}
                    disabled={kind === 'table' && free.disabled}
                    onPress={() => void action(id)}
                  />
                }
              />
            </TapSubject>
          );
        })}
        {shown.length < ends.length && (
          <ListRow
            title={`Show all ${ends.length}`}
            tone="accent"
            onPress={() => setShowAll(true)}
          />
        )}
      </RowGroup>
      {spendId && <SpendSheet ticketId={spendId} onClose={() => setSpendId(null)} />}
    </Column>
  );
}
