import {
  CHANNEL_LABELS,
  CHANNELS,
  isOnBoard,
  type Channel,
  type Order,
  type OrderState,
} from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenOrders } from '@/api/lists';
import { Loaded, Row, RowGroup, Tappable, Text } from '@/components/ui';
import { goToTab } from '@/lib/navigation';
import { space, useLargeText, type Tone } from '@/theme';

const STAGES: { label: string; tone: Tone; states: OrderState[] }[] = [
  { label: 'New', tone: 'accent', states: ['new'] },
  { label: 'Preparing', tone: 'progress', states: ['accepted', 'preparing'] },
  { label: 'Ready', tone: 'good', states: ['ready', 'out_for_delivery'] },
];

const onBoard = (orders: Order[]): Order[] => orders.filter(isOnBoard);

function ChannelRow({ channel, orders }: { channel: Channel; orders: Order[] }): ReactElement {
  const stacked = useLargeText();
  const stages = STAGES.map((stage) => ({
    ...stage,
    count: orders.filter((order) => order.channel === channel && stage.states.includes(order.state))
      .length,
  }));
  return (
    <Tappable onPress={() => goToTab(`/orders?channel=${channel}`)} style={styles.row}>
      <Text variant="strong" grow style={stacked && styles.above}>
        {CHANNEL_LABELS[channel]}
      </Text>
      {stages.map(({ label, tone, count }) => (
        <Text
          key={label}
          role="img"
          aria-label={`${count} ${label.toLowerCase()}`}
          variant="numberLarge"
          align="center"
          tone={count > 0 ? tone : 'quiet'}
          style={[stacked ? styles.third : styles.cell, count === 0 && styles.zero]}
        >
          {count}
        </Text>
      ))}
    </Tappable>
  );
}

export function OrderCounts(): ReactElement {
  const stacked = useLargeText();
  return (
    <Loaded query={useOpenOrders(onBoard)}>
      {(orders) => (
        <RowGroup>
          <Row aria-hidden gap="none" justify="flex-end" style={styles.head}>
            {STAGES.map(({ label }) => (
              <Text
                key={label}
                variant="caption"
                tone="quiet"
                align="center"
                maxFontSizeMultiplier={stacked ? 1.5 : 1.1}
                style={stacked ? styles.third : styles.cell}
              >
                {label}
              </Text>
            ))}
          </Row>
          {CHANNELS.map((channel) => (
            <ChannelRow key={channel} channel={channel} orders={orders} />
          ))}
        </RowGroup>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  head: { padding: space.sm, paddingLeft: space.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  cell: { width: 68 },
  above: { minWidth: '100%' },
  third: { width: '33%' },
  zero: { fontSize: 15 },
});
