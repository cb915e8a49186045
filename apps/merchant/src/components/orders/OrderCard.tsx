import { orderHeading, type Order } from '@roq/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { Card, Column, FittedNumber, Icon, Row, Tappable, TearLine, Text } from '@/components/ui';
import { makeStyles, radius, space, useLargeText } from '@/theme';
import { waitingSince } from './board';
import { Age, useEdge } from './OrderAge';
import { OrderLines } from './OrderLines';
import { OrderStateLabel } from './OrderStateLabel';

interface OrderCardProps extends ComponentProps<typeof OrderLines> {
  /** Makes all above the tear line one target. */
  onOpen?: () => void;
  /** Beside the total. */
  action?: ReactNode;
  testID?: string;
}

/** An order as a paper ticket. */
export function OrderCard({
  order,
  lineAction,
  onOpen,
  action,
  testID,
}: OrderCardProps): ReactElement {
  const styles = useStyles();
  const { money } = useMoney();
  const edge = useEdge(order);
  const content = (
    <>
      <Heading order={order} />
      {order.deliveryAddress ? (
        <Row align="flex-start">
          <Icon glyph={MapPin} tone="quiet" />
          <Text grow selectable={!onOpen} style={styles.words}>
            {order.deliveryAddress}
          </Text>
        </Row>
      ) : null}
      {order.note ? (
        <Row align="flex-start" style={styles.note}>
          <Icon glyph={MessageSquareWarning} tone="late" />
          <Text grow variant="strong" tone="late" style={styles.words}>
            {order.note}
          </Text>
        </Row>
      ) : null}
      <OrderLines order={order} lineAction={lineAction} />
    </>
  );
  return (
    <Card flush edge={edge} testID={testID}>
      {onOpen ? (
        <Tappable role="link" onPress={() => onOpen()} style={styles.body}>
          {content}
        </Tappable>
      ) : (
        <Column style={styles.body}>{content}</Column>
      )}
      <TearLine />
      <Row wrap justify="space-between" style={styles.foot}>
        {!action && <Text variant="strong">Total</Text>}
        <Column gap="none">
          <FittedNumber>{money(order.totalCents)}</FittedNumber>
          {onOpen && <OrderTime at={order.createdAt} />}
        </Column>
        {action}
      </Row>
    </Card>
  );
}

function OrderTime({ at }: { at: string }): ReactElement {
  const { time } = useStoreTime();
  return (
    <Text variant="caption" tone="quiet">
      {`Ordered ${time(at)}`}
    </Text>
  );
}

/** How many characters fit between the number and the state, at the usual text size. */
const SHORT_HEADING = 17;

/** Its shape depends on nothing that a step changes, so that a step moves no button. */
function Heading({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const largeText = useLargeText();
  const heading = orderHeading(order);
  const inline =
    order.channel !== 'delivery' && !largeText && heading.length * fontScale <= SHORT_HEADING;
  const words = (
    <Text grow={inline} variant="strong" style={styles.words}>
      {heading}
    </Text>
  );
  return (
    <Column gap="none">
      <Row wrap={!inline} justify="space-between">
        <Text variant="numberLarge">{`#${order.number}`}</Text>
        {inline && words}
        <Row wrap={!inline} style={!inline && styles.status}>
          <OrderStateLabel order={order} />
          {!order.archivedAt && <Age since={waitingSince(order)} />}
        </Row>
      </Row>
      {!inline && words}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  body: { padding: space.md, paddingRight: space.lg, gap: space.sm },
  status: { flexShrink: 1 },
  words: { textAlign: 'left' },
  note: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.lateTint },
  foot: { padding: space.md, paddingRight: space.lg },
}));
