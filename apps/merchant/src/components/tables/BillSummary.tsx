import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import { useFreeTable, type FloorTable } from '@/api/tables';
import { useStoreTime } from '@/api/time';
import {
  Button,
  Card,
  Column,
  confirm,
  FittedNumber,
  Row,
  StateLabel,
  TearLine,
  Text,
} from '@/components/ui';
import { seatedWords, progressOf } from './tableWords';
import { TimeAtTable } from './TimeAtTable';

interface BillSummaryProps {
  bill: FloorTable;
  since: string;
  onFreed: () => void;
}

export function BillSummary({ bill, since, onFreed }: BillSummaryProps): ReactElement {
  const { money } = useMoney();
  const { when } = useStoreTime();
  const free = useFreeTable(bill.table.id);
  const owing = bill.rounds.length > 0;

  async function freeTable(): Promise<void> {
    const agreed =
      !owing ||
      (await confirm({
        title: 'Free the table?',
        message:
          'Its open rounds stay until they are checked out. New ones no longer count for this party.',
        confirmLabel: 'Free table',
      }));
    if (agreed && (await free.run()) && !owing) onFreed();
  }

  return (
    <Card>
      <Column gap="none">
        <Row wrap justify="space-between">
          <Text variant="eyebrow" tone="quiet">
            Running bill
          </Text>
          <StateLabel {...progressOf(bill)} />
        </Row>
        <FittedNumber variant="figure" testID="running-bill">
          {money(bill.totalCents)}
        </FittedNumber>
        <Row wrap>
          <Text variant="caption" tone="quiet">{`Since ${when(since)} ·`}</Text>
          <TimeAtTable since={since} />
        </Row>
      </Column>
      {bill.party && (
        <>
          <TearLine />
          <Row wrap justify="space-between">
            <Text variant="strong">{seatedWords(bill.party)}</Text>
            <Button
              variant="outline"
              label="Free table"
              disabled={free.disabled}
              onPress={freeTable}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
