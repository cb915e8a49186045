import type { QueueTicket } from '@roq/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTicketLabel } from '@/api/tickets';
import { Column, Row, Tappable, Text } from '@/components/ui';
import { rowStyles } from '@/components/ui/ListRow';
import { makeStyles, size, space } from '@/theme';
import { partyWords } from './ticketWords';

interface PartyLineProps {
  ticket: QueueTicket;
  detail: string;
  /** At the end of the part that can be tapped. */
  figure?: ReactNode;
  /** Buttons, after it. */
  action?: ReactNode;
  tinted?: boolean;
  onPress: (ticket: QueueTicket) => void;
}

/** A party's number, size and facts, as every row of the queue lays them out. */
export function PartyLine(props: PartyLineProps): ReactElement {
  const { ticket, detail, figure, action, tinted, onPress } = props;
  const { tint } = useTint();
  return (
    <Row wrap tight justify="flex-end" style={[styles.slice, tinted && tint]}>
      <Tappable
        testID="ticket-row"
        onPress={() => onPress(ticket)}
        style={[rowStyles.row, styles.row]}
      >
        <Text variant="numberLarge" style={styles.number}>
          {useTicketLabel()(ticket)}
        </Text>
        <Column grow gap="none" style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {partyWords(ticket)}
          </Text>
          <Text variant="caption" tone="quiet" numberOfLines={3}>
            {detail}
          </Text>
        </Column>
        {figure}
      </Tappable>
      {action ? <Column style={styles.action}>{action}</Column> : null}
    </Row>
  );
}

const useTint = makeStyles((colors) => ({ tint: { backgroundColor: colors.tint } }));

const styles = StyleSheet.create({
  slice: { paddingHorizontal: space.lg },
  row: {
    flex: 1,
    minWidth: '40%',
    minHeight: size.mainAction + space.xs,
    paddingHorizontal: 0,
  },
  number: { minWidth: space.xxl },
  // A figure that would leave the words less than this moves below them.
  words: { minWidth: '40%' },
  action: { maxWidth: '100%', marginVertical: 6 },
});
