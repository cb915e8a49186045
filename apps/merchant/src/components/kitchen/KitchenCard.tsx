import {
  countOf,
  isCooking,
  tableLabel,
  type KitchenChange,
  type Order,
  type OrderLine,
} from '@roq/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSittings } from '@/api/lists';
import { useAcknowledgeChanges, useAdvanceOrder, useTickLines } from '@/api/orderActions';
import { useStoreTime } from '@/api/time';
import { useShownOrder } from '@/api/unconfirmedMarks';
import { isNew, placeOf } from '@/components/orders/board';
import { Age, useEdge } from '@/components/orders/OrderAge';
import { OrderNote } from '@/components/orders/OrderNotes';
import { useOrderTimes } from '@/components/orders/useOrderTimes';
import {
  Button,
  Column,
  Row,
  SectionHeading,
  TapSubject,
  TearLine,
  Text,
  type ButtonProps,
} from '@/components/ui';
import { haptics } from '@/device/haptics';
import { useOffline } from '@/state/connection';
import { makeStyles, radius, size, space, useColors } from '@/theme';
import { KitchenLine, RemovedLine } from './KitchenLine';
import { ScrollingLines } from './ScrollingLines';
import { changesAt, linesAt, linesToCook } from './stations';

interface KitchenCardProps {
  order: Order;
  stations: string[];
  minHeight: number;
  maxHeight: number;
}

/** The part of an order that these stations cook. */
export const KitchenCard = memo(function KitchenCard({
  order: saved,
  stations,
  ...heights
}: KitchenCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const offline = useOffline();
  const tick = useTickLines();
  const order = useShownOrder(saved);
  const lines = linesAt(order, stations);
  const changes = changesAt(order, stations);
  // Its clock and its colour go by this station's lines alone.
  const part = { ...saved, lines: linesToCook(saved, stations) };
  const edge = useEdge(part);
  const held = lines.filter(({ state }) => state === 'held');
  const tickable = !offline && !isNew(order) && (isCooking(order) || order.state === 'ready');

  function mark(marked: OrderLine[], state: 'waiting' | 'done'): void {
    haptics.tap();
    void tick({ order, lines: marked, state });
  }

  function renderLine(line: OrderLine): ReactElement {
    const toggles = tickable && (line.state === 'waiting' || line.state === 'done');
    return (
      <KitchenLine
        key={line.lineNo}
        line={line}
        changes={changes.filter(({ lineNo }) => lineNo === line.lineNo)}
        onToggle={
          toggles ? () => mark([line], line.state === 'done' ? 'waiting' : 'done') : undefined
        }
      />
    );
  }

  const gone = changes.filter(
    ({ kind, lineNo }) => kind === 'removed' && !lines.some((line) => line.lineNo === lineNo),
  );
  const button = (
    <CardButton order={order} stations={stations} onDone={(waiting) => mark(waiting, 'done')} />
  );
  // The foot of such a card is out of sight unless it begins at the very top.
  const outgrowsScreen = lines.length * size.target > heights.maxHeight;
  return (
    <View
      role="group"
      aria-label={`Order ${order.number}`}
      testID={`kitchen-${order.number}`}
      style={[
        styles.card,
        (isNew(order) || changes.length > 0) && styles.asking,
        heights,
        { borderTopColor: colors[edge === 'hairline' || edge === 'good' ? 'outline' : edge] },
      ]}
    >
      <Heading order={part} />
      {outgrowsScreen && button}
      <TearLine />
      <ScrollingLines key={order.id}>
        {(changes.length > 0 || order.note !== '') && (
          <Column gap="xs" style={styles.remarks}>
            <ChangeNotice changes={changes} />
            <OrderNote order={order} />
          </Column>
        )}
        {gone.map(({ id, was }) => (
          <RemovedLine key={id} words={was} />
        ))}
        {lines.filter((line) => !held.includes(line)).map(renderLine)}
        {held.length > 0 && <SectionHeading title="Held" />}
        {held.map(renderLine)}
      </ScrollingLines>
      {!outgrowsScreen && button}
    </View>
  );
});

function Heading({ order }: { order: Order }): ReactElement {
  const styles = useStyles();
  const { placed, due, fromEarlierDay } = useOrderTimes(order);
  const guests = useSittings((all) => all.find(({ id }) => id === order.sittingId)?.guests).data;
  const round = order.round ?? 1;
  const party = round > 1 ? `round ${round}` : guests && countOf(guests, 'guest');
  const timing = order.channel !== 'dine_in' && due ? `due ${due}` : party;
  const facts = [`#${order.number}`, fromEarlierDay && placed, isNew(order) ? 'new' : timing];
  return (
    <Column gap="none" style={styles.heading}>
      <Row align="flex-start">
        <Text grow variant="heading" numberOfLines={2} style={styles.words}>
          {placeOf(order)}
        </Text>
        <View style={styles.age}>
          <Age order={order} />
        </View>
      </Row>
      <Text variant="eyebrow" tone="quiet">
        {facts.filter(Boolean).join(' · ')}
      </Text>
    </Column>
  );
}

function ChangeNotice({ changes }: { changes: KitchenChange[] }): ReactElement | null {
  const styles = useStyles();
  const { when } = useStoreTime();
  const latest = changes.at(-1);
  const move = changes.find(({ kind }) => kind === 'moved');
  if (!latest) return null;
  return (
    <Text variant="strong" tone="accent" style={styles.changed}>
      {`Changed at ${when(latest.at)}`}
      {move && `\nWas ${tableLabel(move.was)}`}
    </Text>
  );
}

interface CardButtonProps extends Pick<KitchenCardProps, 'order' | 'stations'> {
  onDone: (waiting: OrderLine[]) => void;
}

/** A change must be seen before anything else can be done here. */
function CardButton({ order, stations, onDone }: CardButtonProps): ReactElement {
  const styles = useStyles();
  const offline = useOffline();
  const advance = useAdvanceOrder();
  const acknowledge = useAcknowledgeChanges(order.id);
  const changes = changesAt(order, stations);
  const waiting = isCooking(order) ? linesToCook(order, stations) : [];

  function action(): ButtonProps {
    if (isNew(order)) return { label: 'Accept', onPress: () => advance.run(order) };
    if (changes.length > 0 && !order.archivedAt) {
      return { label: 'Seen', onPress: () => acknowledge.run(changes) };
    }
    const onHold = linesAt(order, stations).some(({ state }) => state === 'held');
    const idle = order.state === 'cancelled' ? 'Cancelled' : onHold ? 'On hold' : 'Done';
    return {
      label: waiting.length > 0 ? 'Done' : idle,
      variant: 'outline',
      disabled: offline || waiting.length === 0,
      onPress: () => onDone(waiting),
    };
  }

  // A line or a change that arrives under the finger is not covered by the tap.
  const covers = [...changes.map(({ id }) => id), ...waiting.map(({ lineNo }) => lineNo)];
  return (
    <TapSubject value={[order.id, ...covers].join()}>
      <Button disabled={offline} {...action()} style={styles.button} />
    </TapSubject>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 4,
    borderRadius: radius.md,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  asking: { borderColor: colors.accentFill },
  heading: { paddingHorizontal: space.sm + space.xxs, paddingVertical: space.sm - space.xxs },
  words: { textAlign: 'left' },
  age: { paddingTop: space.xxs },
  remarks: { paddingTop: space.sm },
  changed: {
    padding: space.sm,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  button: { margin: space.sm },
}));
