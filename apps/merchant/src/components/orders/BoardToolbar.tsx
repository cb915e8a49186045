import { CHANNEL_LABELS, CHANNELS, type Order } from '@roq/domain';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { PauseControl } from '@/components/store/PauseControl';
import { Button, Column, IconButton, Row, SearchField, Segments } from '@/components/ui';
import { turnBoardTo, useBoard, type BoardView } from '@/state/board';
import { useWidthClass } from '@/theme';
import { inSegment, isNew, type Segment } from './board';

const VIEWS: { value: BoardView; label: string }[] = [
  { value: 'orders', label: 'Orders' },
  { value: 'tables', label: 'Tables' },
  { value: 'cook', label: 'To cook' },
];

/** A phone has no room for All. */
export function useSegment(): Segment {
  const chosen = useBoard(({ segment }) => segment) ?? 'all';
  return useWidthClass() === 'compact' && chosen === 'all' ? 'dine_in' : chosen;
}

export function BoardToolbar({ orders }: { orders: Order[] }): ReactElement {
  const { view, query } = useBoard();
  const segment = useSegment();
  const segments: readonly Segment[] =
    useWidthClass() === 'compact' ? CHANNELS : ['all', ...CHANNELS];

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
    const inside = inSegment(orders, value);
    const label = value === 'all' ? 'All' : CHANNEL_LABELS[value];
    return { value, label, count: inside.length, waiting: inside.filter(isNew).length };
  });
  return (
    <Column gap="none">
      <Segments
        label="Channel"
        options={options}
        // Tables and To cook cover the whole store.
        value={view === 'orders' ? segment : null}
        onChange={turnBoardTo}
      />
      <Row justify="space-between">
        <Column grow>
          <Segments
            plain
            label="View"
            options={VIEWS}
            value={view}
            onChange={(chosen) => useBoard.setState({ view: chosen })}
          />
        </Column>
        <PauseControl compact />
        <IconButton
          plain
          icon={Search}
          tone="quiet"
          label="Search orders"
          onPress={() => useBoard.setState({ view: 'orders', query: '' })}
        />
      </Row>
    </Column>
  );
}
