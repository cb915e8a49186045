import type { QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMoney } from '@/api/store';
import { useStoreTime } from '@/api/time';
import { CardRow, Column, Row, Tappable, Text } from '@/components/ui';
import { size, space } from '@/theme';
import { RestoreButton } from './RestoreButton';
import { joinFacts, partyWords, stateOf, visitWords } from './ticketWords';

interface TicketRowProps {
  ticket: QueueTicket;
  /** Minutes still to wait. */
  estimate: number | null;
  first: boolean;
  last: boolean;
  onPress: (ticket: QueueTicket) => void;
}

export function TicketRow({
  ticket,
  estimate,
  first,
  last,
  onPress,
}: TicketRowProps): ReactElement {
  const { when } = useStoreTime();
  const { money } = useMoney();
  const { state, spendCents } = ticket;
  const detail = {
    waiting: joinFacts(`Taken ${when(ticket.takenAt)}`, ticket.customerId === null && 'walk-in'),
    called: '',
    served: joinFacts(when(ticket.closedAt ?? ticket.takenAt), visitWords(ticket)),
    skipped: joinFacts(stateOf(ticket).label, when(ticket.closedAt ?? ticket.takenAt)),
  }[state];

  return (
    <CardRow first={first} last={last}>
      <Row wrap tight justify="flex-end" style={styles.slice}>
        <Tappable testID="ticket-row" onPress={() => onPress(ticket)} style={styles.row}>
          <Text variant="numberLarge" style={styles.number}>
            {ticket.number}
          </Text>
          <Column grow gap="none" style={styles.words}>
            <Text variant="strong" numberOfLines={2}>
              {partyWords(ticket)}
            </Text>
            <Text variant="caption" tone="quiet">
              {detail}
            </Text>
          </Column>
          {estimate !== null && (
            <Text variant="number" tone="quiet">
              ~{estimate} min
            </Text>
          )}
          {spendCents !== null && <Text variant="numberStrong">{money(spendCents)}</Text>}
          {state === 'served' && spendCents === null && (
            <Text variant="label" tone="accent">
              Record spend
            </Text>
          )}
        </Tappable>
        {state === 'skipped' && <RestoreButton ticket={ticket} />}
      </Row>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.lg },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    flexWrap: 'wrap',
    columnGap: space.md,
    minWidth: '60%',
    minHeight: size.mainAction + space.xs,
    paddingVertical: space.sm,
  },
  number: { minWidth: space.xxl },
  // A figure that would leave the words less than this moves below them.
  words: { minWidth: '45%' },
});
