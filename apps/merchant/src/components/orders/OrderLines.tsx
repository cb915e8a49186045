import {
  isCooking,
  linesIn,
  type LineState,
  type MenuItem,
  type OptionGroup,
  type Order,
  type OrderLine,
  type PricedLine,
} from '@roq/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMenuItems, useOptionGroups } from '@/api/lists';
import { useMoney } from '@/api/store';
import { Column, Icon, LeaderRow, Row, Tappable, Text, type TextProps } from '@/components/ui';
import { isolated } from '@/lib/isolated';
import { space, type Tone } from '@/theme';

export function optionsText({ options }: PricedLine): string {
  return options.map(({ name }) => name).join(' · ');
}

/** "2× Beef noodle soup, 1× Jasmine tea" */
export function linesText(lines: PricedLine[]): string {
  return lines.map(({ qty, name }) => `${qty}×\u00a0${isolated(name)}`).join(', ');
}

/** Works out a selection once for a list, however many cards ask for it. */
function shared<T extends object>(select: (list: T) => string[]): (list: T) => string[] {
  const answers = new WeakMap<T, string[]>();
  return (list) => {
    if (!answers.has(list)) answers.set(list, select(list));
    return answers.get(list) ?? [];
  };
}

// A count that orders brought to 0 was enough for every one of them.
const dishesOffSale = shared((dishes: MenuItem[]) =>
  dishes
    .filter(({ onSale, offSaleReason }) => !onSale && offSaleReason !== 'sold_out')
    .map(({ id }) => id),
);
const choicesOffSale = shared((groups: OptionGroup[]) =>
  groups.flatMap(({ choices }) => choices.filter(({ onSale }) => !onSale).map(({ id }) => id)),
);

/** The dishes and options that an order still waits for. */
export function idsToCome(order: Order): string[] {
  return (isCooking(order) ? linesIn(order, 'held', 'waiting') : []).flatMap(
    ({ itemId, options }) => [itemId ?? '', ...options.map(({ id }) => id)],
  );
}

/** Those of them that have gone off sale since they were ordered. */
export function useOffSale(...orders: (Order | undefined)[]): string[] {
  const held = orders.flatMap((order) => (order ? idsToCome(order) : []));
  const among = (offSale: string[]): string[] => held.filter((id) => offSale.includes(id));
  const dishes = useMenuItems((all) => among(dishesOffSale(all))).data ?? [];
  const choices = useOptionGroups((all) => among(choicesOffSale(all))).data ?? [];
  return [...dishes, ...choices];
}

const PROGRESS: Partial<Record<LineState, { word: string; tone: Tone }>> = {
  held: { word: 'Held', tone: 'progress' },
  done: { word: 'Done', tone: 'good' },
  served: { word: 'Served', tone: 'quiet' },
};

interface LineProps {
  line: PricedLine;
  priced?: boolean;
  /** Where it stands, when its order's state does not tell. */
  progress?: LineState;
  offSale?: string[];
  /** Why it was taken off the order. */
  removedFor?: string;
}

function Line({ line, priced, progress, offSale = [], removedFor }: LineProps): ReactElement {
  const { amount } = useMoney();
  const removed = removedFor !== undefined;
  const look: TextProps = {
    tone: removed ? 'quiet' : 'text',
    style: [styles.words, removed && styles.struck],
  };
  const mark = progress && PROGRESS[progress];
  const missing = [{ id: line.itemId ?? '', name: 'This dish' }, ...line.options].filter(({ id }) =>
    offSale.includes(id),
  );
  const name = (
    <Text variant="strong" {...look}>
      {line.name}
      {mark && <Text variant="label" tone={mark.tone}>{`  ${mark.word}`}</Text>}
    </Text>
  );
  return (
    <Row align="flex-start">
      <Text variant="numberStrong" tone={removed ? 'quiet' : 'accent'}>
        {`${line.qty}×`}
      </Text>
      <Column grow gap="none">
        {priced ? (
          <LeaderRow figure={<Text variant="number">{amount(line.priceCents * line.qty)}</Text>}>
            {name}
          </LeaderRow>
        ) : (
          name
        )}
        {line.options.length > 0 && <Text {...look}>{optionsText(line)}</Text>}
        {(removed || line.note !== '') && (
          <Text variant="strong" tone="late" style={styles.words}>
            {removed ? `Removed: ${removedFor}` : line.note}
          </Text>
        )}
        {missing.map(({ id, name }) => (
          <Text key={id} variant="label" tone="accent" style={styles.words}>
            {`${name} is now sold out`}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

interface OrderLinesProps {
  order: Order;
  /** Close together and without prices, for the board. */
  brief?: boolean;
  onLinePress?: (line: OrderLine) => void;
}

/** Every line with its options and note. A removed one stays, struck out. */
export function OrderLines({ order, brief, onLinePress }: OrderLinesProps): ReactElement {
  const offSale = useOffSale(order);
  const mixed = new Set(order.lines.map(({ state }) => state)).size > 1;
  return (
    <Column gap={brief || onLinePress ? 'none' : 'sm'}>
      {order.lines.map((line) => {
        const progress = mixed || line.state === 'held' ? line.state : undefined;
        const shown = (
          <Line
            key={line.lineNo}
            line={line}
            priced={!brief}
            progress={progress}
            offSale={offSale}
          />
        );
        if (!onLinePress) return shown;
        return (
          <Tappable
            key={line.lineNo}
            meaning={line.name}
            onPress={() => onLinePress(line)}
            style={styles.target}
          >
            <Column grow>{shown}</Column>
            <Icon glyph={ChevronRight} tone="quiet" size={18} />
          </Tappable>
        );
      })}
      {order.removedLines.map((line, index) => (
        <Line key={`removed ${index}`} line={line} removedFor={line.reason} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Right-to-left words stay beside their quantity.
  words: { textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
  target: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
});
