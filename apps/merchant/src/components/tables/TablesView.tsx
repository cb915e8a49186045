import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOwner, useMoney } from '@/api/store';
import { useFloor, type FloorTable } from '@/api/tables';
import { dropOldDrafts } from '@/components/entry/savedDrafts';
import { EmptyState, List, Loaded, SectionHeading, Text } from '@/components/ui';
import { space, useWidthClass } from '@/theme';
import { FloorSquare } from './FloorSquare';

const COLUMNS = { compact: 2, medium: 3, expanded: 5 };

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
  const { fontScale } = useWindowDimensions();
  const columns = Math.max(1, Math.round(COLUMNS[useWidthClass()] / Math.max(1, fontScale)));
  const occupied = floor.filter(({ occupiedSince }) => occupiedSince !== null);
  const unpaid = occupied.reduce((sum, { totalCents }) => sum + totalCents, 0);
  return (
    <List
      data={floor}
      numColumns={columns}
      keyExtractor={({ table }) => table.id}
      renderItem={({ item }) => <FloorSquare bill={item} />}
      contentContainerStyle={styles.tiles}
      ListHeaderComponent={
        <View style={styles.heading}>
          <SectionHeading
            title={`${occupied.length} of ${floor.length} occupied`}
            action={<Text variant="numberSmall" tone="quiet">{`${money(unpaid)} open`}</Text>}
          />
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
  heading: { paddingHorizontal: space.xs, marginTop: -space.sm },
});
