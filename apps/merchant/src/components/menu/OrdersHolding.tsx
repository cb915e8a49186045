// When a dish runs out, somebody has to look at the orders that still need it.
import {
  countOf,
  isCooking,
  ORDER_STATE_LABELS,
  orderHeading,
  portionsByItem,
  type Order,
} from '@roq/domain';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useOpenOrders } from '@/api/lists';
import { Icon, ListRow, RowGroup, SectionHeading, Tappable, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';

function useOrdersHolding(dishId: string): Order[] {
  const holds = (order: Order): boolean =>
    isCooking(order) && order.lines.some(({ itemId }) => itemId === dishId);
  return useOpenOrders((orders) => orders.filter(holds)).data ?? [];
}

interface OrdersHoldingProps {
  dishId: string;
  onPress: () => void;
}

export function OrdersHoldingLine({ dishId, onPress }: OrdersHoldingProps): ReactElement | null {
  const styles = useStyles();
  const orders = useOrdersHolding(dishId);
  if (orders.length === 0) return null;
  return (
    <Tappable onPress={() => onPress()} style={styles.line}>
      <Icon glyph={TriangleAlert} tone="accent" size={16} />
      <Text variant="label" numberOfLines={2} grow>
        In {countOf(orders.length, 'open order')}:{' '}
        {orders.map(({ number }) => `#${number}`).join(', ')}
      </Text>
      <Icon glyph={ChevronRight} tone="accent" size={16} />
    </Tappable>
  );
}

/** `onPress` runs before an order opens. */
export function OrdersHoldingList({ dishId, onPress }: OrdersHoldingProps): ReactElement | null {
  const orders = useOrdersHolding(dishId);
  if (orders.length === 0) return null;
  return (
    <>
      <SectionHeading title="Still to cook for" count={orders.length} />
      <RowGroup>
        {orders.map((order) => (
          <ListRow
            key={order.id}
            title={`#${order.number} ${orderHeading(order)}`}
            detail={`${countOf(portionsByItem(order.lines).get(dishId) ?? 0, 'portion')} · ${ORDER_STATE_LABELS[order.state]}`}
            onPress={() => {
              onPress();
              router.push(`/orders/${order.id}`);
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
}));
