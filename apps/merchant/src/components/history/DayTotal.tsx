import { CHANNEL_LABELS, formatDate, type HistoryChannel, type HistoryPage } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney, useStore } from '@/api/store';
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
  const beyondBills = spendCents + adjustmentCents;
  const charged = Object.values(useStore().charges).some((charge) => charge > 0);
  return (
    <Card role="group" aria-label="Daily total" style={styles.card}>
      <Text variant="eyebrow" tone="quiet">
        {channel ? `${HISTORY_CHANNEL_LABELS[channel]} total` : 'Total'} · {formatDate(date)}
      </Text>
      <FittedNumber variant="figure">{money(totalCents)}</FittedNumber>
      {!channel && beyondBills !== 0 && (
        <>
          <TearLine />
          <Part label="Bills" cents={ordersCents} />
          <Part label="Adjustment" cents={beyondBills} />
          <Text variant="caption" tone="quiet">
            Spend that was typed for queue parties, less their own bills.
          </Text>
        </>
      )}
      {channel !== 'queue' && charged && (
        <Text variant="caption" tone="quiet">
          The total is from the paid bills, with their charges. Each row is its dishes alone.
        </Text>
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
