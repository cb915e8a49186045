import { orderHeading, type Order, type OrderLine } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney, useStore } from '@/api/store';
import {
  Card,
  Column,
  FittedNumber,
  LeaderRow,
  Row,
  StateLabel,
  TearLine,
  Text,
} from '@/components/ui';
import { space } from '@/theme';
import { Age, useEdge } from './OrderAge';
import { OrderLines } from './OrderLines';
import { Address, OrderNote } from './OrderNotes';
import { OrderStateLabel } from './OrderStateLabel';
import { PhoneLink } from './PhoneLink';
import { useAmountOwed } from './useAmountOwed';
import { useOrderTimes } from './useOrderTimes';

interface OrderCardProps {
  order: Order;
  onLinePress?: (line: OrderLine) => void;
  testID?: string;
}

/** An order in full, as a paper ticket. */
export function OrderCard({ order, onLinePress, testID }: OrderCardProps): ReactElement {
  const { placed, due } = useOrderTimes(order);
  const open = order.archivedAt === null;
  return (
    <Card flush edge={useEdge(order)} testID={testID}>
      <Column gap="sm" style={styles.part}>
        <Column gap="none">
          <Row wrap justify="space-between">
            <Text variant="numberLarge">{`#${order.number}`}</Text>
            <Row wrap style={styles.status}>
              {open && order.paid && <StateLabel label="Paid" tone="good" />}
              <OrderStateLabel order={order} />
              {open && <Age order={order} />}
            </Row>
          </Row>
          <Text variant="strong" style={styles.words}>
            {orderHeading(order)}
          </Text>
          <Text variant="caption" tone="quiet">
            {due ? `Ordered ${placed} · due ${due}` : `Ordered ${placed}`}
          </Text>
        </Column>
        {order.phone ? <PhoneLink number={order.phone} /> : null}
        <Address selectable order={order} />
        <OrderNote order={order} />
        <OrderLines order={order} onLinePress={onLinePress} />
      </Column>
      <TearLine />
      <Total order={order} />
    </Card>
  );
}

function Total({ order }: { order: Order }): ReactElement {
  const { money, amount } = useMoney();
  const { charges } = useStore();
  const owed = useAmountOwed(order);
  const adjusted = owed !== order.totalCents;
  // What was paid is on the closed bill, which this card does not have.
  const beforeCharges = order.paid && Object.values(charges).some(Boolean);
  return (
    <Column gap="xs" style={styles.part}>
      {adjusted && (
        <LeaderRow figure={<Text variant="number">{amount(order.totalCents)}</Text>}>
          <Text tone="quiet">Dishes</Text>
        </LeaderRow>
      )}
      <Row wrap justify="space-between">
        <Text variant="strong">
          {adjusted ? 'To pay' : beforeCharges ? 'Before charges' : 'Total'}
        </Text>
        <FittedNumber>{money(owed)}</FittedNumber>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  part: { padding: space.md, paddingRight: space.lg },
  status: { flexShrink: 1 },
  words: { textAlign: 'left' },
});
