import { BILL_STATE_LABELS, type BillLine, type ItemizedBill, type Order } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { Card, Column, FittedNumber, Row, StateLabel, TearLine, Text } from '@/components/ui';
import { space } from '@/theme';
import { AmountRows } from './AmountRows';
import { BillRound } from './BillRound';
import { chargeRows, paymentRows } from './billWords';

interface BillCardProps {
  bill: ItemizedBill;
  orders: Order[];
  onLine: (line: BillLine) => void;
}

/** The bill as a paper ticket: its rounds, a tear line, and what they come to. */
export function BillCard({ bill, orders, onLine }: BillCardProps): ReactElement {
  const { money } = useMoney();
  // A round that was moved or joined here is older than its number says.
  const roundOf = (id: string): number => orders.find((order) => order.id === id)?.round ?? 0;
  const orderIds = [...new Set(bill.lines.map(({ orderId }) => orderId))].sort(
    (a, b) => roundOf(a) - roundOf(b),
  );
  return (
    <Card flush role="group" aria-label="The bill">
      <Column gap="none" style={styles.rounds}>
        {orderIds.map((id) => (
          <BillRound
            key={id}
            order={orders.find((order) => order.id === id)}
            lines={bill.lines.filter(({ orderId }) => orderId === id)}
            onLine={bill.state === 'open' ? onLine : undefined}
          />
        ))}
      </Column>
      <TearLine />
      <Column gap="xs" style={styles.sums}>
        <AmountRows rows={chargeRows(bill, bill.discount?.reason)} />
        <Row wrap tight justify="space-between">
          <Row>
            <Text variant="strong">Total</Text>
            {bill.state !== 'open' && (
              <StateLabel
                label={BILL_STATE_LABELS[bill.state]}
                tone={bill.state === 'paid' ? 'good' : 'late'}
              />
            )}
          </Row>
          <FittedNumber variant="total" testID="running-bill">
            {money(bill.totalCents)}
          </FittedNumber>
        </Row>
        <AmountRows rows={paymentRows(bill.payments, bill.tipCents)} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  rounds: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  sums: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
