import { salesQuerySchema, type SalesReport } from '@roq/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { ListRow, Text } from '@/components/ui';
import { ReportList } from './ReportList';
import { TAKEN_OFF_LABELS } from './takingsWords';

/** Each one of a kind, with who and why. */
export function TakenOffScreen(): ReactElement {
  const kind = salesQuerySchema.safeParse(useLocalSearchParams()).data?.takenOff ?? 'discount';
  const { money, amount } = useMoney();
  const { when } = useStoreTime();

  function summary({ takenOffByKind, takenOff: { length } }: SalesReport): string {
    const { count = 0, totalCents = 0 } = takenOffByKind.find((each) => each.kind === kind) ?? {};
    const all = `${count} for ${money(totalCents)}`;
    return length < count
      ? `${all}. These are the latest ${length}: choose fewer days for the rest.`
      : all;
  }

  return (
    <ReportList
      title={TAKEN_OFF_LABELS[kind]}
      takenOff={kind}
      summary={summary}
      itemsOf={({ takenOff }) => takenOff}
      emptyMessage="Each one is listed here, with who did it and why."
    >
      {({ heading, what, reason, byEmail, at, cents, billId, orderId }) => (
        <ListRow
          title={what ? `${heading} · ${what}` : heading}
          detail={[reason, [byEmail, when(at)].filter(Boolean).join(' · ')].join('\n').trim()}
          trailing={<Text variant="numberStrong">{amount(cents)}</Text>}
          onPress={() => router.push(billId ? `/bills/${billId}` : `/orders/${orderId}`)}
        />
      )}
    </ReportList>
  );
}
