import { CHANNEL_LABELS, CHANNELS, type Order } from '@roq/domain';
import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTables } from '@/api/lists';
import { useChannelsOn } from '@/api/store';
import { PauseControl } from '@/components/store/PauseControl';
import {
  Button,
  Column,
  Icon,
  IconButton,
  Row,
  SearchField,
  Segments,
  Tappable,
  Text,
} from '@/components/ui';
import { turnBoardTo, useBoard, type Segment } from '@/state/board';
import { usePreferences } from '@/state/preferences';
import { space, useWidthClass } from '@/theme';
import { inSegment, isNew } from './board';

const hasAny = (tables: unknown[]): boolean => tables.length > 0;

/** A shop with no tables never meets them, and a phone has no room for All. */
function useSegments(): Segment[] {
  const tables = useTables(hasAny).data ? (['tables'] as const) : [];
  const all = useWidthClass() === 'compact' ? [] : (['all'] as const);
  return [...tables, ...CHANNELS, ...all];
}

export function useSegment(): Segment {
  const segments = useSegments();
  const chosen = useBoard(({ segment }) => segment);
  const onFloor = usePreferences(({ job }) => job === 'floor');
  const [served] = useChannelsOn();
  const wanted = [chosen, onFloor ? 'tables' : null, 'all', served] as const;
  return wanted.find((segment) => segment && segments.includes(segment)) ?? 'dine_in';
}

export function BoardToolbar({ orders }: { orders: Order[] }): ReactElement {
  const query = useBoard((board) => board.query);
  const segment = useSegment();
  const segments = useSegments();
  const width = useWidthClass();
  const oneRow = width === 'expanded';

  if (query !== null) {
    return (
      <Row>
        <Column grow>
          <SearchField
            autoFocus
            label="Number, table or name"
            value={query}
            onChangeText={(text) => useBoard.setState({ query: text })}
          />
        </Column>
        <Button variant="text" label="Done" onPress={() => useBoard.setState({ query: null })} />
      </Row>
    );
  }

  const options = segments.map((value) => {
    if (value === 'tables') return { value, label: 'Tables' };
    const inside = inSegment(orders, value);
    const label = value === 'all' ? 'All' : CHANNEL_LABELS[value];
    return { value, label, count: inside.length, waiting: inside.filter(isNew).length };
  });
  const tabs = (
    <Segments
      tight={width === 'compact' && options.length > 3}
      label="Channel"
      options={options}
      value={segment}
      onChange={turnBoardTo}
    />
  );
  // The tables need the second row's room.
  const showsTools = oneRow || segment !== 'tables';
  const Parts = oneRow ? Row : Column;
  return (
    <Parts gap={oneRow ? 'lg' : 'none'}>
      <Column grow={oneRow}>{tabs}</Column>
      {showsTools && (
        <Row gap={oneRow ? 'lg' : 'sm'} style={!oneRow && styles.tools}>
          <Tappable onPress={() => router.navigate('/kitchen')} style={styles.kitchen}>
            <Icon glyph={ChefHat} tone="quiet" size={16} />
            <Text tone="quiet" maxFontSizeMultiplier={1.4}>
              Kitchen view
            </Text>
          </Tappable>
          <PauseControl compact />
          <IconButton
            plain
            icon={Search}
            tone="quiet"
            label="Search orders"
            onPress={() => useBoard.setState({ query: '' })}
          />
        </Row>
      )}
    </Parts>
  );
}

const styles = StyleSheet.create({
  // Its targets are taller than their words, and need no room of their own below.
  tools: { marginBottom: -space.sm },
  kitchen: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginRight: 'auto' },
});
