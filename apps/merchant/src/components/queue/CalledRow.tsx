import { jointName, stopwatchText, tableLabel, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useNow } from '@/api/time';
import { Text } from '@/components/ui';
import { CalledActions, useHeldTables } from './CalledActions';
import { PartyLine } from './PartyLine';
import { callsWords, joinFacts } from './ticketWords';

/** On a narrower screen it would not fit beside the buttons. */
const STOPWATCH_FROM = 1100;

function useSinceCall({ calledAt }: QueueTicket): string {
  return stopwatchText(useNow() - Date.parse(calledAt ?? ''));
}

export function SinceCall({ ticket }: { ticket: QueueTicket }): ReactElement {
  return (
    <Text variant="numberSmall" tone="quiet">
      {joinFacts(`${useSinceCall(ticket)} ago`, callsWords(ticket))}
    </Text>
  );
}

function Stopwatch({ ticket }: { ticket: QueueTicket }): ReactElement {
  return (
    <Text variant="number" tone="quiet">
      {useSinceCall(ticket)}
    </Text>
  );
}

interface CalledRowProps {
  ticket: QueueTicket;
  onSeat: (ticket: QueueTicket) => void;
  onOpen: (ticket: QueueTicket) => void;
}

export function CalledRow({ ticket, onSeat, onOpen }: CalledRowProps): ReactElement {
  const held = useHeldTables(ticket);
  const roomy = useWindowDimensions().width >= STOPWATCH_FROM;
  const place = held.length > 0 && `For ${tableLabel(jointName(held))}`;
  return (
    <PartyLine
      ticket={ticket}
      detail={joinFacts(place, ticket.note, callsWords(ticket)) || 'Called'}
      figure={roomy && <Stopwatch ticket={ticket} />}
      action={<CalledActions inRow ticket={ticket} onSeat={onSeat} />}
      onPress={onOpen}
    />
  );
}
