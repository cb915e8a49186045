import type { Order } from '@roq/domain';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, TapCatcher, useJustChanged } from '@/components/ui';
import { space } from '@/theme';
import { OpenOrderCard } from './OpenOrderCard';

/** About the time that a hand takes to notice that its target has moved. */
const REACTION = 300;

function renderCard({ item }: { item: Order }): ReactElement {
  return (
    <View style={styles.cell}>
      <OpenOrderCard order={item} />
    </View>
  );
}

const idOf = ({ id }: Order): string => id;
const movedCards = (before: string, after: string): boolean => !after.startsWith(before);

type ListParts = 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent';

interface OrderListProps extends Pick<FlashListProps<Order>, ListParts | 'contentContainerStyle'> {
  orders: Order[];
}

/** Cards in a column. A tap that was on its way when they moved lands on none of them. */
export function OrderList({ orders, ...parts }: OrderListProps): ReactElement {
  const justMoved = useJustChanged('', orders.map(idOf).join(), REACTION, movedCards);
  return (
    <View style={styles.list}>
      <List {...parts} data={orders} keyExtractor={idOf} renderItem={renderCard} />
      {justMoved && <TapCatcher />}
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, cell: { paddingBottom: space.md } });
