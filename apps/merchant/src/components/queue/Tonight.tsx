import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSpendReport } from '@/api/reports';
import { useMoney } from '@/api/store';
import { useServiceDate } from '@/api/time';
import { Card, Column, Row, SectionHeading, Text } from '@/components/ui';
import { space } from '@/theme';

/** How this service's queue is going. */
export function Tonight(): ReactElement | null {
  const date = useServiceDate();
  const report = useSpendReport({ from: date, to: date }).data;
  const { money } = useMoney();
  if (!report?.taken) return null;
  const { totalCents, perGuestCents, medianQuoteErrorMinutes: miss, left } = report;
  const figures = {
    'Queue spend': money(totalCents),
    'A guest': perGuestCents === null ? '–' : money(perGuestCents),
    Quotes: miss === null ? '–' : `±${Math.round(miss)} min`,
    'Left the line': String(left),
  };
  return (
    <>
      <SectionHeading title="This service" />
      <Card style={styles.card}>
        <Row wrap gap="md">
          {Object.entries(figures).map(([label, value]) => (
            <Column key={label} gap="none" style={styles.figure}>
              <Text variant="numberLarge">{value}</Text>
              <Text variant="caption" tone="quiet">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  figure: { flexGrow: 1, minWidth: 104 },
});
