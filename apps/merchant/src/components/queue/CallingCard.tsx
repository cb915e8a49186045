import { type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useCurrentTicket, useTicketLabel } from '@/api/tickets';
import { Card, Column, Row, RowGroup, SectionHeading, Text } from '@/components/ui';
import { monoSizeToFit, space, useLargeText, useWidthClass } from '@/theme';
import { CalledActions } from './CalledActions';
import { CalledRow, SinceCall } from './CalledRow';
import { QueueCode } from './QueueCode';
import { partyWords, stateOf } from './ticketWords';

const NUMBER_ROOM = 150;
/** The screen's margins, the card's padding and edges, and the gap before the code. */
const SPACING = 4 * space.lg + space.md;

/** On a phone the number and the code share the card's width. */
function halfOf(width: number): number {
  return Math.floor((width - SPACING) / 2);
}

function CurrentNumber({ ticket }: { ticket: QueueTicket | undefined }): ReactElement {
  const calling = ticket?.state === 'called';
  const largeText = useLargeText();
  const labelOf = useTicketLabel();
  const room = Math.min(NUMBER_ROOM, halfOf(useWindowDimensions().width));
  const digits = ticket ? labelOf(ticket) : '–';
  return (
    <Column grow gap="none" role="group" aria-label="Current number">
      <Text variant="eyebrow" tone={calling ? 'accent' : 'quiet'} maxFontSizeMultiplier={1.3}>
        {ticket && !calling ? 'Last called' : 'Now calling'}
      </Text>
      <Text
        aria-live="polite"
        variant="hero"
        tone={calling ? 'text' : 'quiet'}
        allowFontScaling={false}
        style={{ fontSize: monoSizeToFit(digits.length, room, 68) }}
      >
        {digits}
      </Text>
      <Text tone={calling ? 'text' : 'quiet'} numberOfLines={largeText ? 4 : 2}>
        {ticket ? partyWords(ticket) : 'Nobody called yet'}
      </Text>
      {calling && <SinceCall ticket={ticket} />}
      {ticket && !calling && (
        <Text variant="numberSmall" tone="quiet">
          {stateOf(ticket).label}
        </Text>
      )}
    </Column>
  );
}

interface CallingCardProps {
  /** The latest call first. */
  called: QueueTicket[];
  /** Beside the room there is less space: the code is smaller, and every call is a row. */
  brief: boolean;
  onSeat: (ticket: QueueTicket) => void;
  onOpen: (ticket: QueueTicket) => void;
}

/** The current number beside the code, and under it the calls that are still open. */
export function CallingCard({ called, brief, onSeat, onOpen }: CallingCardProps): ReactElement {
  const current = useCurrentTicket();
  const { width } = useWindowDimensions();
  const expanded = brief ? 140 : Math.min(400, width / 2 - 260);
  const codeSize = { compact: Math.min(140, halfOf(width)), medium: 220, expanded }[
    useWidthClass()
  ];
  const inCard = !brief && current?.state === 'called' ? current : undefined;
  const rows = called.filter(({ id }) => id !== inCard?.id);
  return (
    <Column gap="sm">
      <Card style={[styles.card, brief && styles.brief]}>
        <Row>
          <CurrentNumber ticket={current} />
          <QueueCode size={codeSize} />
        </Row>
        {inCard && <CalledActions key={inCard.id} ticket={inCard} onSeat={onSeat} />}
      </Card>
      {rows.length > 0 && (
        <>
          <SectionHeading title={inCard ? 'Also called' : 'Called'} count={rows.length} />
          <RowGroup>
            {rows.map((ticket) => (
              <CalledRow key={ticket.id} ticket={ticket} onSeat={onSeat} onOpen={onOpen} />
            ))}
          </RowGroup>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  brief: { paddingVertical: space.sm, paddingRight: space.sm },
});
