import { calledTickets, currentTicket, stopwatchText, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useNow } from '@/api/time';
import { Card, Column, Row, SectionHeading, Text } from '@/components/ui';
import { monoSizeToFit, space, useLargeText, useWidthClass } from '@/theme';
import { CalledActions } from './CalledActions';
import { QueueCode } from './QueueCode';
import { callsWords, joinFacts, partyWords, stateOf } from './ticketWords';

const NUMBER_ROOM = 150;

function SinceCall({ ticket }: { ticket: QueueTicket }): ReactElement {
  const elapsed = stopwatchText(useNow() - Date.parse(ticket.calledAt ?? ''));
  return (
    <Text variant="numberSmall" tone="quiet">
      {joinFacts(`${elapsed} ago`, callsWords(ticket))}
    </Text>
  );
}

function CurrentNumber({ ticket }: { ticket: QueueTicket | undefined }): ReactElement {
  const calling = ticket?.state === 'called';
  const largeText = useLargeText();
  const digits = String(ticket?.number ?? '–');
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
        style={{ fontSize: monoSizeToFit(digits.length, NUMBER_ROOM, 68) }}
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
  tickets: QueueTicket[];
  onSeat: (ticket: QueueTicket) => void;
}

/** The current number beside the code, and under it any earlier calls that are still open. */
export function CallingCard({ tickets, onSeat }: CallingCardProps): ReactElement {
  const current = currentTicket(tickets);
  const earlier = calledTickets(tickets).slice(1);
  const { width } = useWindowDimensions();
  const codeSize = { compact: 140, medium: 220, expanded: Math.min(400, width / 2 - 260) }[
    useWidthClass()
  ];
  return (
    <Column>
      <Card style={styles.card}>
        <Row>
          <CurrentNumber ticket={current} />
          <QueueCode size={codeSize} />
        </Row>
        {current?.state === 'called' && (
          <CalledActions key={current.id} ticket={current} onSeat={onSeat} />
        )}
      </Card>
      {earlier.length > 0 && <SectionHeading title="Also called" count={earlier.length} />}
      {earlier.map((ticket) => (
        <Card key={ticket.id} style={styles.earlier}>
          <Row gap="md" wrap tight>
            <Text variant="numberLarge">{ticket.number}</Text>
            <Text variant="strong" numberOfLines={2} grow style={styles.party}>
              {partyWords(ticket)}
            </Text>
            <SinceCall ticket={ticket} />
          </Row>
          <CalledActions ticket={ticket} onSeat={onSeat} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  earlier: { paddingVertical: space.md },
  party: { minWidth: '45%' },
});
