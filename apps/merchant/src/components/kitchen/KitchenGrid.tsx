import type { Order } from '@roq/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { List } from '@/components/ui';
import { space } from '@/theme';
import { KitchenCard } from './KitchenCard';

/** The narrowest card that is read at arm's length, and the lowest with room for three lines. */
const CARD = { width: 215, height: 300 };
const GAP = space.sm;
const WHOLLY_IN_SIGHT = { itemVisiblePercentThreshold: 95, minimumViewTime: 0 };

const idOf = ({ id }: Order): string => id;

interface KitchenGridProps {
  orders: Order[];
  stations: string[];
  /** Gets the places of the orders that are wholly in sight. */
  onSight: (places: number[]) => void;
  ref: Ref<FlashListRef<Order>>;
}

/** Cards share the screen's height evenly. A long order pushes down only its own column. */
export function KitchenGrid({ orders, stations, onSight, ref }: KitchenGridProps): ReactElement {
  const { fontScale, ...window } = useWindowDimensions();
  const [{ width, height }, setRoom] = useState({ width: window.width, height: window.height });
  const columns = Math.max(1, Math.floor(width / (CARD.width * Math.max(1, fontScale))));
  const rows = Math.max(1, Math.floor(height / CARD.height));
  const minHeight = columns === 1 ? 0 : Math.floor(height / rows) - GAP;

  return (
    <View style={styles.grid} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <List
        masonry
        key={columns}
        ref={ref}
        numColumns={columns}
        data={orders}
        keyExtractor={idOf}
        viewabilityConfig={WHOLLY_IN_SIGHT}
        onViewableItemsChanged={({ viewableItems }) => {
          if (viewableItems.length > 0) onSight(viewableItems.map(({ index }) => index ?? 0));
        }}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <KitchenCard
              order={item}
              stations={stations}
              minHeight={minHeight}
              maxHeight={height - GAP}
            />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: GAP },
  cell: { paddingHorizontal: GAP / 2, paddingBottom: GAP },
});
