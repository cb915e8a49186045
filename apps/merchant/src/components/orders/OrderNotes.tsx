import type { Order } from '@roq/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactElement } from 'react';
import { Icon, Row, Text } from '@/components/ui';
import { makeStyles, radius, space } from '@/theme';

export function Address({
  order,
  selectable,
}: {
  order: Order;
  selectable?: boolean;
}): ReactElement | null {
  const styles = useStyles();
  if (!order.deliveryAddress) return null;
  return (
    <Row align="flex-start">
      <Icon glyph={MapPin} tone="quiet" />
      <Text grow selectable={selectable} style={styles.words}>
        {order.deliveryAddress}
      </Text>
    </Row>
  );
}

/** It is often an allergy, so it is never shortened. */
export function OrderNote({ order }: { order: Order }): ReactElement | null {
  const styles = useStyles();
  if (!order.note) return null;
  return (
    <Row align="flex-start" style={styles.note}>
      <Icon glyph={MessageSquareWarning} tone="late" />
      <Text grow variant="strong" tone="late" style={styles.words}>
        {order.note}
      </Text>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  words: { textAlign: 'left' },
  note: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.lateTint },
}));
