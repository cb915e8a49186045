import type { Order } from '@roq/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { OrderCard } from './OrderCard';
import { StepButton } from './StepButton';

/** An open order with its next step. A tap on the card opens it. */
export const OpenOrderCard = memo(function OpenOrderCard({
  order,
}: {
  order: Order;
}): ReactElement {
  return (
    <OrderCard
      order={order}
      testID={`order-${order.number}`}
      onOpen={() => router.navigate(`/orders/${order.id}`)}
      action={<StepButton staysOnBill order={order} style={styles.step} />}
    />
  );
});

const styles = StyleSheet.create({ step: { minWidth: '56%', marginLeft: 'auto' } });
