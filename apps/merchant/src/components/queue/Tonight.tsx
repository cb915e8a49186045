import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSpendReport } from '@/api/reports';
import { useMoney } from '@/api/store';
import { useServiceDate } from '@/api/time';
import { Card, Column, Row, SectionHeading, Text } from '@/components/ui';
import { space } from '@/theme';

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Column gap="none" style={styles.fact}>
      <Text variant="numberLarge">{value}</Text>
      <Text variant="caption" tone="quiet">
        {label}
      </Text>
    </Column>
  );
}

/** How this service's queue is going. */
export function Tonight(): ReactElement | null {
  const date = useServiceDate();
  const report = useSpendReport({ from: date, to: date }).data;
  const { money } = useMoney();
  if (!report?.taken) return null;
  const { totalCents, perGuestCents, medianQuoteErrorMinutes: miss, left } = report;
  return (
    <>
      <SectionHeading title="This service" />
      <Card style={styles.card}>
        <Row wrap gap="md">
          <Row wrap gap="none" style={styles.pair}>
            <Fact label="Queue spend" value={money(totalCents)} />
            <Fact label="A guest" value={perGuestCents === null ? '–' : money(perGuestCents)} />
          </Row>
          <Row wrap gap="none" style={styles.pair}>
            <Fact label="Quotes" value={miss === null ? '–' : `±${Math.round(miss)} min`} />
            <Fact label="Left the line" value={String(left)} />
          </Row>
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  pair: { flex: 1, minWidth: 240 },
  fact: { minWidth: '50%', paddingRight: space.xs },
});
