import type { Order } from '@roq/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isNew } from '@/components/orders/board';
import { Button } from '@/components/ui';
import { useDelayedFlag } from '@/components/ui/useDelayedFlag';
import { size, useWidthClass } from '@/theme';
import { changesAt } from './stations';

interface MoreOrdersProps {
  orders: Order[];
  stations: string[];
  onReveal: (orderId: string) => void;
}

/** Counts what is out of sight below, and turns amber if any of it needs a hand. */
export function MoreOrders({ orders, stations, onReveal }: MoreOrdersProps): ReactElement | null {
  const compact = useWidthClass() === 'compact';
  // An order that has just come counts as out of sight until it is laid out.
  const lasts = useDelayedFlag(orders.length > 0);
  const changed = orders.filter((order) => changesAt(order, stations).length > 0);
  const asking = changed.length > 0 ? changed : orders.filter(isNew);
  const next = asking[0] ?? orders[0];
  if (!lasts || !next) return null;
  const count = `${orders.length} more`;
  const words =
    asking.length > 0
      ? `${count}, ${asking.length} ${asking === changed ? 'changed' : 'new'}`
      : count;
  return (
    <Button
      variant={asking.length > 0 ? 'primary' : 'outline'}
      icon={ArrowDown}
      label={compact ? count : words}
      accessibilityLabel={words}
      style={styles.button}
      onPress={() => onReveal(next.id)}
    />
  );
}

const styles = StyleSheet.create({ button: { minHeight: size.target } });
