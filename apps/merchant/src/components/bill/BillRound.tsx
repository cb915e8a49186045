import {
  isCooking,
  isServed,
  linesIn,
  linesUp,
  ORDER_STATE_LABELS,
  type BillLine,
  type Order,
  type OrderLine,
} from '@roq/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMarkLines } from '@/api/orderActions';
import { useMoney } from '@/api/store';
import { useOffSale } from '@/components/orders/OrderLines';
import { StepButton } from '@/components/orders/StepButton';
import { joinFacts } from '@/components/queue/ticketWords';
import { Button, Column, LeaderRow, Row, Tappable, TapSubject, Text } from '@/components/ui';
import { size, space, type Tone } from '@/theme';
import { keyOfLine } from './billWords';

export function roundName({ round, number }: Order): string {
  return round === null ? `Order ${number}` : `Round ${round}`;
}

function progressOf(order: Order): string | null {
  if (order.archivedAt) return null;
  if (order.state === 'new') return 'Not accepted yet';
  if (isServed(order)) return 'Served';
  if (!isCooking(order)) return ORDER_STATE_LABELS[order.state];
  return linesIn(order, 'waiting').length > 0 || order.channel !== 'dine_in' ? 'Cooking' : 'Held';
}

/** The one thing that the round needs from a waiter now. */
function RoundAction({ order }: { order: Order }): ReactElement | null {
  const mark = useMarkLines();
  if (order.archivedAt) return null;
  if (order.state === 'new') return <StepButton order={order} style={styles.action} />;
  const [up, held] = [linesUp(order), linesIn(order, 'held')];
  const button = { variant: 'outline', disabled: mark.disabled, style: styles.action } as const;
  return (
    <>
      {held.length > 0 && (
        <Button
          {...button}
          label="Fire"
          accessibilityLabel={`Fire ${roundName(order).toLowerCase()}`}
          onPress={() => mark.run({ order, lines: held, state: 'waiting' })}
        />
      )}
      {up.length > 0 && (
        <Button
          {...button}
          label="Served"
          accessibilityLabel={`Served, ${roundName(order).toLowerCase()}`}
          onPress={() => mark.run({ order, lines: up, state: 'served' })}
        />
      )}
    </>
  );
}

interface Mark {
  word: string;
  tone: Tone;
}

/** What a waiter must know of a line that has not reached the table. */
function markOf(order: Order, sent: OrderLine, offSale: string[]): Mark | undefined {
  if (order.archivedAt || sent.state === 'served') return undefined;
  if (linesUp(order).includes(sent)) return { word: 'Ready', tone: 'good' };
  const ids = [sent.itemId ?? '', ...sent.options.map(({ id }) => id)];
  const ranOut = sent.state !== 'done' && ids.some((id) => offSale.includes(id));
  return ranOut ? { word: 'Now sold out', tone: 'late' } : undefined;
}

interface LineWordsProps {
  line: BillLine;
  sent?: OrderLine;
  mark?: Mark;
}

function LineWords({ line, sent, mark }: LineWordsProps): ReactElement {
  const { amount } = useMoney();
  const detail = joinFacts(
    sent?.state === 'held' && 'Held',
    line.options.join(', '),
    sent?.note,
    line.compReason !== null && `On the house · ${line.compReason}`,
  );
  return (
    <Row align="flex-start">
      <Text variant="numberStrong" tone="accent">{`${line.qty}×`}</Text>
      <Column grow gap="none">
        <LeaderRow figure={<Text variant="number">{amount(line.totalCents)}</Text>}>
          <Text style={styles.words}>{line.name}</Text>
        </LeaderRow>
        {mark && (
          <Text variant="label" tone={mark.tone}>
            {mark.word}
          </Text>
        )}
        {detail ? (
          <Text variant="caption" tone="quiet" style={styles.words}>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}

interface BillRoundProps {
  /** Missing while an archived one is being read. */
  order: Order | undefined;
  lines: BillLine[];
  onLine?: (line: BillLine) => void;
}

export function BillRound({ order, lines, onLine }: BillRoundProps): ReactElement {
  const offSale = useOffSale(order);
  return (
    <TapSubject value={order?.id ?? ''}>
      <Row wrap tight gap="xs" style={styles.heading}>
        {order && (
          <>
            <Tappable
              role="link"
              onPress={() => router.push(`/orders/${order.id}`)}
              style={styles.title}
            >
              <Text variant="eyebrow" tone={order.state === 'new' ? 'accent' : 'quiet'}>
                {joinFacts(roundName(order), progressOf(order))}
              </Text>
            </Tappable>
            <RoundAction order={order} />
          </>
        )}
      </Row>
      {lines.map((line) => {
        const sent = order?.lines.find(({ lineNo }) => lineNo === line.lineNo);
        const mark = order && sent && markOf(order, sent, offSale);
        const words = <LineWords line={line} sent={sent} mark={mark} />;
        return onLine ? (
          <Tappable key={keyOfLine(line)} onPress={() => onLine(line)} style={styles.line}>
            {words}
          </Tappable>
        ) : (
          <View key={keyOfLine(line)} style={styles.line}>
            {words}
          </View>
        );
      })}
    </TapSubject>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.target },
  title: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  action: { marginVertical: space.sm },
  line: { justifyContent: 'center', paddingVertical: space.xs },
  // Right-to-left words stay beside their quantity.
  words: { textAlign: 'left' },
});
