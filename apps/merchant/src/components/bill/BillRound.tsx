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
import { StepButton } from '@/components/orders/StepButton';
import { joinFacts } from '@/components/queue/ticketWords';
import { Button, Column, LeaderRow, Row, Tappable, TapSubject, Text } from '@/components/ui';
import { size, space } from '@/theme';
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
  const button = { variant: 'text', disabled: mark.disabled } as const;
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

function LineWords({ line, sent }: { line: BillLine; sent?: OrderLine }): ReactElement {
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
        const words = <LineWords line={line} sent={sent} />;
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
