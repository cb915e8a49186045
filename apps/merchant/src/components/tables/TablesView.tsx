import { sumOfTotals } from '@roq/domain';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOwner, useMoney } from '@/api/store';
import { useFloor, type FloorTable } from '@/api/tables';
import { dropOldDrafts } from '@/components/entry/savedDrafts';
import { EmptyState, LeaderRow, List, Loaded, Text } from '@/components/ui';
import { size, space, useColumns, useWidthClass } from '@/theme';
import { FloorSquare } from './FloorSquare';

const COLUMNS = { compact: 2, medium: 3, expanded: 5 };
/** The margins, borders and padding around a tile's words. */
const TILE_EDGES = 50;

/** The dining room at a glance. Tiles keep their places, whatever happens at a table. */
export function TablesView(): ReactElement {
  useEffect(dropOldDrafts, []);
  return (
    <Loaded query={useFloor()}>
      {(floor) => (floor.length === 0 ? <NoTables /> : <Tiles floor={floor} />)}
    </Loaded>
  );
}

function Tiles({ floor }: { floor: FloorTable[] }): ReactElement {
  const { money } = useMoney();
  const { width } = useWindowDimensions();
  const columns = useColumns(COLUMNS);
  const room = (width - (useWidthClass() === 'expanded' ? size.rail : 0)) / columns - TILE_EDGES;
  const occupied = floor.filter(({ occupiedSince }) => occupiedSince !== null);
  const unpaid = sumOfTotals(occupied);
  return (
    <List
      data={floor}
      numColumns={columns}
      keyExtractor={({ table }) => table.id}
      renderItem={({ item }) => <FloorSquare bill={item} room={room} />}
      contentContainerStyle={styles.tiles}
      ListHeaderComponent={
        <View style={styles.heading}>
          <LeaderRow
            figure={<Text variant="numberSmall" tone="quiet">{`${money(unpaid)} open`}</Text>}
          >
            <Text
              role="heading"
              aria-level={2}
              variant="eyebrow"
              tone="quiet"
            >{`${occupied.length} of ${floor.length} occupied`}</Text>
          </LeaderRow>
        </View>
      }
    />
  );
}

function NoTables(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <EmptyState
      icon={LayoutGrid}
      title="No tables yet"
      message={`Each table gets a running bill, and a code that guests scan to order.${isOwner ? '' : ' Ask the owner to add them.'}`}
      action={isOwner ? { label: 'Add tables', onPress: () => router.push('/tables') } : undefined}
    />
  );
}

const styles = StyleSheet.create({
  tiles: { paddingHorizontal: space.md, paddingBottom: space.xl },
  heading: { paddingHorizontal: space.xs, paddingTop: space.xs, paddingBottom: space.md },
});
