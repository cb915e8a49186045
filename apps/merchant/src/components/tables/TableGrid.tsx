import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { List } from '@/components/ui';
import { space, useWidthClass } from '@/theme';
import { GridTile, type Tile } from './GridTile';

/** Three stand side by side on the narrowest phone. */
const NARROWEST_TILE = { compact: 98, medium: 128, expanded: 128 };

interface TableGridProps<Each> {
  tiles: Each[];
  /** For tiles that have more to find out before they are drawn. */
  Drawing?: ComponentType<{ tile: Each; width: number }>;
  header?: ReactElement;
  footer?: ReactElement;
}

/** It scrolls itself, and has as many columns as its own width allows. */
export function TableGrid<Each extends Tile>(props: TableGridProps<Each>): ReactElement {
  const { tiles, header, footer, Drawing = GridTile } = props;
  const { width: whole, fontScale } = useWindowDimensions();
  const widthClass = useWidthClass();
  const [measured, setMeasured] = useState<number>();
  const room = (measured ?? whole) - 2 * space.md;
  const narrowest = NARROWEST_TILE[widthClass] * Math.max(1, fontScale * 0.8);
  const fitting = Math.max(1, Math.floor(room / narrowest));
  const columns = widthClass === 'compact' ? Math.min(fitting, 3) : fitting;
  return (
    <View
      style={styles.fill}
      // A screen that is covered measures nothing in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setMeasured(layout.width)}
    >
      <List
        data={tiles}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Drawing tile={item} width={room / columns} />}
        contentContainerStyle={styles.tiles}
        ListHeaderComponent={header && <View style={styles.beside}>{header}</View>}
        ListFooterComponent={footer && <View style={styles.beside}>{footer}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tiles: { paddingHorizontal: space.md, paddingBottom: space.xl },
  beside: { paddingHorizontal: space.xs },
});
