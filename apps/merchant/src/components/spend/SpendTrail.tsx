import type { QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { ListRow, RowGroup, SectionHeading } from '@/components/ui';

type Change = QueueTicket['spendHistory'][number];

function changeWords({ fromCents, toCents }: Change, money: (cents: number) => string): string {
  if (toCents === null) return `Cleared ${money(fromCents ?? 0)}`;
  if (fromCents === null) return `Recorded ${money(toCents)}`;
  return `Corrected ${money(fromCents)} to ${money(toCents)}`;
}

/** Who changed the spend, when, and from what. The newest is first. */
export function SpendTrail({ changes }: { changes: Change[] }): ReactElement | null {
  const { money } = useMoney();
  const { when } = useStoreTime();
  if (changes.length === 0) return null;
  return (
    <>
      <SectionHeading title="Changes to the spend" />
      <RowGroup>
        {changes
          .map((change, index) => (
            <ListRow
              key={index}
              title={changeWords(change, money)}
              detail={`${when(change.at)} · ${change.byEmail ?? 'from the bill'}`}
            />
          ))
          .reverse()}
      </RowGroup>
    </>
  );
}
