import type { Order } from '@roq/domain';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from '@/components/ui';
import { space } from '@/theme';
import { OpenOrderCard } from './OpenOrderCard';

function renderCard({ item }: { item: Order }): ReactElement {
  return (
    <View style={styles.cell}>
      <OpenOrderCard order={item} />
    </View>
  );
}

const idOf = ({ id }: Order): string => id;

type ListParts = 'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent';

interface OrderListProps extends Pick<FlashListProps<Order>, ListParts | 'contentContainerStyle'> {
  orders: Order[];
}

/** Cards in a column. */
export function OrderList({ orders, ...parts }: OrderListProps): ReactElement {
  return (
    <View style={styles.list}>
      <List {...parts} data={orders} keyExtractor={idOf} renderItem={renderCard} />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, cell: { paddingBottom: space.md } });
