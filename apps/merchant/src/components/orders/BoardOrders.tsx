import { CHANNEL_LABELS, type Order } from '@roq/domain';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, EmptyState, listPadding, Row, SectionHeading, useSteady } from '@/components/ui';
import type { Segment } from '@/state/board';
import { space, useWidthClass } from '@/theme';
import { inSegment, arrangeCards, searchOrders, stageOf, STAGES } from './board';
import { latestOf, useLater } from './liveOrders';
import { OrderList } from './OrderList';

interface BoardOrdersProps {
  orders: Order[];
  segment: Exclude<Segment, 'tables'>;
  /** A search covers every segment. */
  query: string;
  /** A new value starts the lists from their top. */
  visit: number;
}

/** The cards: one list on a phone, and a column for each stage on a tablet. */
export function BoardOrders({ orders, segment, query, visit }: BoardOrdersProps): ReactElement {
  const columns = useWidthClass() === 'expanded';

  // A card keeps its place under a finger.
  const steady = useSteady(orders);
  const places = arrangeCards(steady, orders);
  const later = useLater(steady);
  const current = latestOf(orders);
  const shown = query ? searchOrders(places, query) : inSegment(places, segment);
  const listKey = [visit, segment, query].join();

  if (shown.length === 0) return <NoOrders segment={segment} query={query} />;
  if (!columns) {
    return (
      <Column grow>
        <OrderList
          key={listKey}
          later={later}
          orders={shown.map(current)}
          contentContainerStyle={listPadding}
        />
      </Column>
    );
  }
  return (
    <Row grow gap="md" align="stretch" style={styles.columns}>
      {STAGES.map((stage) => {
        const cards = shown.filter((order) => stageOf(order) === stage).map(current);
        return (
          <Column key={stage} grow gap="sm" role="group" aria-label={stage}>
            <SectionHeading title={stage} count={cards.length} />
            <OrderList key={listKey} later={later} orders={cards} />
          </Column>
        );
      })}
    </Row>
  );
}

function NoOrders({ segment, query }: Pick<BoardOrdersProps, 'segment' | 'query'>): ReactElement {
  if (query) {
    return (
      <EmptyState
        icon={SearchX}
        title="No open order matches"
        message="Try a number, a table or a name. Finished orders are in History."
      />
    );
  }
  const kind = segment === 'all' ? 'open' : CHANNEL_LABELS[segment].toLowerCase();
  return (
    <EmptyState
      icon={ReceiptText}
      title={`No ${kind} orders`}
      message="A customer's order appears here and rings until it is accepted."
    />
  );
}

const styles = StyleSheet.create({ columns: { paddingHorizontal: space.lg } });
