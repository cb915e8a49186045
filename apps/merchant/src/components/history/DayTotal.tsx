import { CHANNEL_LABELS, formatDate, type HistoryChannel, type HistoryPage } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { Card, FittedNumber, LeaderRow, TearLine, Text } from '@/components/ui';
import { space } from '@/theme';

export const HISTORY_CHANNEL_LABELS = { ...CHANNEL_LABELS, queue: 'Queue' };

interface DayTotalProps {
  day: HistoryPage;
  channel: HistoryChannel | undefined;
}

/** The server's total for the whole day, however little of the list has been read. */
export function DayTotal({ day, channel }: DayTotalProps): ReactElement {
  const { money } = useMoney();
  const { date, totalCents, ordersCents, spendCents, adjustmentCents } = day;
  return (
    <Card role="group" aria-label="Daily total" style={styles.card}>
      <Text variant="eyebrow" tone="quiet">
        {channel ? `${HISTORY_CHANNEL_LABELS[channel]} total` : 'Total'} · {formatDate(date)}
      </Text>
      <FittedNumber variant="figure">{money(totalCents)}</FittedNumber>
      {!channel && spendCents + Math.abs(adjustmentCents) > 0 && (
        <>
          <TearLine />
          <Part label="Orders" cents={ordersCents} />
          <Part label="Queue spend" cents={spendCents} />
        </>
      )}
      {adjustmentCents !== 0 && (
        <>
          <Part label="Adjustment" cents={adjustmentCents} />
          <Text variant="caption" tone="quiet">
            A party&apos;s recorded spend stands in for its table&apos;s orders, so that money
            counts once.
          </Text>
        </>
      )}
    </Card>
  );
}

function Part({ label, cents }: { label: string; cents: number }): ReactElement {
  const { money } = useMoney();
  return (
    <LeaderRow figure={<Text variant="number">{money(cents)}</Text>}>
      <Text>{label}</Text>
    </LeaderRow>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.md, gap: space.xs } });
