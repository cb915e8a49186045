import { countOf, ticketsMissingSpend, type QueueTicket, type SpendReport } from '@roq/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTicketsMissingSpend } from '@/api/floor';
import { useTickets } from '@/api/lists';
import { useMoney } from '@/api/store';
import { SpendSheet } from '@/components/spend/SpendSheet';
import { Button, Card, FittedNumber, Row, TearLine, Text } from '@/components/ui';
import { space } from '@/theme';
import { AmountLine } from './AmountCard';
import { changeWords, periodBeforeWords, rangeWords } from './figures';

export function SpendTotalCard({ report }: { report: SpendReport }): ReactElement {
  const { money } = useMoney();
  const [spendId, setSpendId] = useState<string | null>(null);
  const { from, to, totalCents, parties, served, missing, lastMissingDate, previous } = report;
  const inRange = ({ serviceDate }: QueueTicket): boolean =>
    from <= serviceDate && serviceDate <= to;
  // Only recent tickets are at hand. Older ones are reached through History.
  const atHand = useTicketsMissingSpend().filter(inRange);
  const recent = (useTickets(ticketsMissingSpend).data ?? []).filter(inRange);
  const older = missing - recent.length;
  const [first] = atHand;
  const change = previous && changeWords(totalCents, previous.totalCents);
  const before = previous && `${money(previous.totalCents)} ${periodBeforeWords(report)}`;

  return (
    <Card role="group" aria-label="Total" style={styles.card}>
      <Text variant="eyebrow" tone="quiet">
        {rangeWords(report)}
      </Text>
      <FittedNumber variant="figure">{money(totalCents)}</FittedNumber>
      {before && <Text variant="caption">{change ? `${change} on ${before}` : before}</Text>}
      <Row wrap gap="none" justify="space-between">
        <Text variant="caption" tone="quiet">
          {parties} of {countOf(served, 'served party', 'served parties')}
        </Text>
        {(first || older > 0) && (
          <Button
            variant="text"
            label={first ? `Record ${atHand.length} missing` : `Find ${older} in History`}
            onPress={() =>
              first
                ? setSpendId(first.id)
                : router.push(`/history?channel=queue&date=${lastMissingDate}`)
            }
            style={styles.missing}
          />
        )}
      </Row>
      {report.fromBillsCents > 0 && (
        <>
          <TearLine />
          <AmountLine label="From bills" cents={report.fromBillsCents} />
          <AmountLine label="Typed" cents={report.typedCents} />
        </>
      )}
      {spendId && <SpendSheet walk ticketId={spendId} onClose={() => setSpendId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  missing: { marginVertical: -space.md, marginHorizontal: -space.md },
});
