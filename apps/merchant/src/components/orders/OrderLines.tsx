import {
  isCooking,
  type MenuItem,
  type OptionGroup,
  type Order,
  type OrderLine,
} from '@roq/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMenuItems, useOptionGroups } from '@/api/lists';
import { useMoney } from '@/api/store';
import { Column, LeaderRow, Row, Text } from '@/components/ui';
import { optionsText } from './toCook';

/** Works out a selection once for a list, however many cards ask for it. */
function shared<T extends object>(select: (list: T) => string[]): (list: T) => string[] {
  const answers = new WeakMap<T, string[]>();
  return (list) => {
    if (!answers.has(list)) answers.set(list, select(list));
    return answers.get(list) ?? [];
  };
}

const dishesOffSale = shared((dishes: MenuItem[]) =>
  dishes.filter(({ onSale }) => !onSale).map(({ id }) => id),
);
const choicesOffSale = shared((groups: OptionGroup[]) =>
  groups.flatMap(({ choices }) => choices.filter(({ onSale }) => !onSale).map(({ id }) => id)),
);

/** The dishes and options of a cooking order that have gone off sale since it was placed. */
function useOffSale(order: Order): string[] {
  const held = isCooking(order)
    ? order.lines.flatMap(({ itemId, options }) => [itemId, ...options.map(({ id }) => id)])
    : [];
  const among = (offSale: string[]): string[] => held.filter((id) => offSale.includes(id));
  const dishes = useMenuItems((all) => among(dishesOffSale(all))).data ?? [];
  const choices = useOptionGroups((all) => among(choicesOffSale(all))).data ?? [];
  return [...dishes, ...choices];
}

interface LineProps {
  line: OrderLine;
  offSale?: string[];
  /** Why it was taken off the order. */
  removedFor?: string;
}

function Line({ line, offSale = [], removedFor }: LineProps): ReactElement {
  const { amount } = useMoney();
  const removed = removedFor !== undefined;
  const missing = [{ id: line.itemId, name: 'This dish' }, ...line.options].filter(({ id }) =>
    offSale.includes(id),
  );
  const name = (
    <Text
      variant="strong"
      tone={removed ? 'quiet' : 'text'}
      style={[styles.words, removed && styles.struck]}
    >
      {line.name}
    </Text>
  );
  return (
    <Row align="flex-start">
      <Text variant="numberStrong" tone={removed ? 'quiet' : 'accent'}>
        {`${line.qty}×`}
      </Text>
      <Column grow gap="none">
        {removed ? (
          name
        ) : (
          <LeaderRow figure={<Text variant="number">{amount(line.priceCents * line.qty)}</Text>}>
            {name}
          </LeaderRow>
        )}
        {line.options.length > 0 && (
          <Text tone={removed ? 'quiet' : 'text'} style={[styles.words, removed && styles.struck]}>
            {optionsText(line)}
          </Text>
        )}
        {(removed || line.note !== '') && (
          <Text variant="strong" tone="late" style={styles.words}>
            {removed ? `Removed: ${removedFor}` : line.note}
          </Text>
        )}
        {missing.map(({ id, name }) => (
          <Text key={id} variant="label" tone="accent" style={styles.words}>
            {`${name} is now off sale`}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

interface OrderLinesProps {
  order: Order;
  /** A control at the end of each line. */
  lineAction?: (line: OrderLine) => ReactNode;
}

/** Every line with its options and note. A removed one stays, struck out, for the kitchen to see. */
export function OrderLines({ order, lineAction }: OrderLinesProps): ReactElement {
  const offSale = useOffSale(order);
  return (
    <Column gap="sm">
      {order.lines.map((line) =>
        lineAction ? (
          <Row key={line.lineNo} gap="xs">
            <Column grow>
              <Line line={line} offSale={offSale} />
            </Column>
            {lineAction(line)}
          </Row>
        ) : (
          <Line key={line.lineNo} line={line} offSale={offSale} />
        ),
      )}
      {order.removedLines.map((line) => (
        <Line key={line.lineNo} line={line} removedFor={line.reason} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Right-to-left words stay beside their quantity.
  words: { textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
});
