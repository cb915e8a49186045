import { isCooking, orderHeading, type Order } from '@roq/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { Card, Column, Row, StateLabel, Tappable, TearLine, Text } from '@/components/ui';
import { space, useLargeText } from '@/theme';
import { isNew } from './board';
import { NewcomerChoice } from './NewcomerChoice';
import { Age, useEdge } from './OrderAge';
import { OrderLines } from './OrderLines';
import { Address, OrderNote } from './OrderNotes';
import { OrderStateLabel } from './OrderStateLabel';
import { StepButton } from './StepButton';
import { useAmountOwed } from './useAmountOwed';
import { useOrderTimes } from './useOrderTimes';

/** An order on the board, with its next step on a stub at its side. A tap on the rest opens it. */
export const OpenOrderCard = memo(function OpenOrderCard({
  order,
}: {
  order: Order;
}): ReactElement {
  const stacked = useLargeText();
  const Halves = stacked ? Column : Row;
  return (
    <Card flush edge={useEdge(order)} testID={`order-${order.number}`}>
      <Halves gap="none" align="stretch">
        <Tappable
          role="link"
          onPress={() => router.navigate(`/orders/${order.id}`)}
          style={[styles.body, !stacked && styles.beside]}
        >
          <Text variant="strong" style={styles.words}>
            <Text variant="numberStrong" style={styles.number}>{`#${order.number} `}</Text>
            {orderHeading(order)}
          </Text>
          <Address order={order} />
          <OrderNote order={order} />
          <OrderLines brief order={order} />
          <Standing order={order} />
        </Tappable>
        <Column
          gap="xs"
          align="flex-end"
          style={[styles.stub, stacked ? styles.below : styles.aside]}
        >
          <Age order={order} />
          <StepButton staysOnBill order={order} style={styles.step} />
          <Owed order={order} />
        </Column>
      </Halves>
      {order.newcomer && isNew(order) && (
        <>
          <TearLine />
          <NewcomerChoice order={order} style={styles.newcomer} />
        </>
      )}
    </Card>
  );
});

function Standing({ order }: { order: Order }): ReactElement {
  const { placed, due, fromEarlierDay } = useOrderTimes(order);
  return (
    <Row wrap tight style={styles.standing}>
      <OrderStateLabel order={order} />
      {isCooking(order) && order.changes.length > 0 && <StateLabel label="Changed" tone="accent" />}
      <Text variant="caption" tone={fromEarlierDay ? 'late' : 'quiet'}>
        {due ? `${placed} · due ${due}` : placed}
      </Text>
    </Row>
  );
}

function Owed({ order }: { order: Order }): ReactElement {
  const { money } = useMoney();
  const owed = useAmountOwed(order);
  if (order.paid) return <StateLabel label="Paid" tone="good" />;
  return <Text variant="numberStrong">{money(owed)}</Text>;
}

const styles = StyleSheet.create({
  body: {
    gap: space.xxs,
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  beside: { flex: 1 },
  words: { textAlign: 'left' },
  number: { fontSize: 18, lineHeight: 24 },
  standing: { marginTop: 'auto', paddingTop: space.xxs },
  stub: { padding: space.sm },
  aside: { width: 124, paddingLeft: 0 },
  below: { paddingTop: 0 },
  step: { alignSelf: 'stretch' },
  newcomer: { padding: space.sm, paddingLeft: space.md },
});
