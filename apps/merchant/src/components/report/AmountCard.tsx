import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMoney } from '@/api/store';
import { Card, Column, Icon, LeaderRow, SectionHeading, Tappable, Text } from '@/components/ui';
import { size, space } from '@/theme';

export interface Amount {
  label: string;
  cents: number;
  onPress?: () => void;
}

export function AmountLine({ label, cents, onPress }: Amount): ReactElement {
  const { amount } = useMoney();
  const figure = (
    <>
      <Text variant="number">{amount(cents)}</Text>
      {onPress && <Icon glyph={ChevronRight} tone="quiet" size={18} />}
    </>
  );
  return (
    <LeaderRow figure={figure}>
      <Text style={styles.label}>{label}</Text>
    </LeaderRow>
  );
}

interface AmountCardProps {
  title: string;
  amounts: Amount[];
  note?: string | false;
}

/** Amounts as a till's slip shows them. With none there is no card. */
export function AmountCard({ title, amounts, note }: AmountCardProps): ReactElement | null {
  if (amounts.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label={title}>
      <SectionHeading title={title} />
      <Card flush style={styles.card}>
        {amounts.map((each) =>
          each.onPress ? (
            <Tappable key={each.label} onPress={each.onPress} style={styles.row}>
              <AmountLine {...each} />
            </Tappable>
          ) : (
            <View key={each.label} style={styles.row}>
              <AmountLine {...each} />
            </View>
          ),
        )}
        {note ? (
          <Text variant="caption" tone="quiet" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  row: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
