import type { Order } from '@roq/domain';
import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, SectionHeading } from '@/components/ui';
import { space } from '@/theme';
import { OpenOrderCard } from './OpenOrderCard';

const LATER = 'Later';
type Item = Order | typeof LATER;

function renderItem({ item }: { item: Item }): ReactElement {
  return (
    <View style={styles.cell}>
      {item === LATER ? <SectionHeading title={LATER} /> : <OpenOrderCard order={item} />}
    </View>
  );
}

const keyOf = (item: Item): string => (item === LATER ? item : item.id);
const typeOf = (item: Item): string => typeof item;

interface OrderListProps extends Pick<FlashListProps<Item>, 'contentContainerStyle'> {
  orders: Order[];
  /** The ids of those that wait under a heading of their own. */
  later: string[];
}

/** Cards in a column. */
export function OrderList({ orders, later, ...look }: OrderListProps): ReactElement {
  const waiting = orders.filter(({ id }) => later.includes(id));
  const items: Item[] =
    waiting.length === 0
      ? orders
      : [...orders.filter((order) => !waiting.includes(order)), LATER, ...waiting];
  return (
    <View style={styles.list}>
      <List
        {...look}
        data={items}
        keyExtractor={keyOf}
        getItemType={typeOf}
        renderItem={renderItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, cell: { paddingBottom: space.sm } });
