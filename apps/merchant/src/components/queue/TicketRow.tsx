import { MINUTE, type QueueTicket, type Table } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTicketsMissingSpend } from '@/api/floor';
import { useMoney } from '@/api/store';
import { useTicketLabel } from '@/api/tickets';
import { useFromNow, useStoreTime } from '@/api/time';
import { Button, CardRow, Text } from '@/components/ui';
import { PartyLine } from './PartyLine';
import { RestoreButton } from './RestoreButton';
import { joinFacts, quoteWords, stateOf, visitWords } from './ticketWords';
import { useTicketActions } from './useTicketActions';

function Waited({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { takenAt, quotedWaitMinutes } = ticket;
  const minutes = useFromNow((now) =>
    Math.max(0, Math.floor((now - Date.parse(takenAt)) / MINUTE)),
  );
  const over = minutes > (quotedWaitMinutes ?? Infinity);
  return (
    <Text
      variant={over ? 'numberStrong' : 'number'}
      tone={over ? 'late' : 'quiet'}
      testID={over ? 'past-quote' : undefined}
    >
      {`${minutes} min`}
    </Text>
  );
}

function Spend({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { money } = useMoney();
  const missing = useTicketsMissingSpend().some(({ id }) => id === ticket.id);
  if (ticket.spendCents !== null)
    return <Text variant="numberStrong">{money(ticket.spendCents)}</Text>;
  return (
    <Text variant="label" tone={missing ? 'accent' : 'quiet'}>
      {missing ? 'Record spend' : 'At table'}
    </Text>
  );
}

function CallFor({ ticket, table }: { ticket: QueueTicket; table: Table }): ReactElement {
  const { call, disabled } = useTicketActions();
  const label = `Call for ${table.name}`;
  return (
    <Button
      variant="outline"
      label={label}
      accessibilityLabel={`${label}, No. ${useTicketLabel()(ticket)}`}
      disabled={disabled}
      onPress={() => call(ticket, { tableId: table.id })}
    />
  );
}

interface TicketRowProps {
  ticket: QueueTicket;
  /** The free table that suits this party. */
  offer: Table | undefined;
  first: boolean;
  last: boolean;
  onPress: (ticket: QueueTicket) => void;
}

export function TicketRow({ ticket, offer, first, last, onPress }: TicketRowProps): ReactElement {
  const { time, when } = useStoreTime();
  const closed = when(ticket.closedAt ?? ticket.takenAt);
  const line = { ticket, onPress };
  return (
    <CardRow first={first} last={last}>
      {ticket.state === 'waiting' && (
        <PartyLine
          {...line}
          detail={joinFacts(time(ticket.takenAt), quoteWords(ticket), ticket.note)}
          figure={<Waited ticket={ticket} />}
          tinted={offer !== undefined}
          action={offer && <CallFor ticket={ticket} table={offer} />}
        />
      )}
      {ticket.state === 'served' && (
        <PartyLine
          {...line}
          detail={joinFacts(closed, visitWords(ticket))}
          figure={<Spend ticket={ticket} />}
        />
      )}
      {ticket.state === 'skipped' && (
        <PartyLine
          {...line}
          detail={joinFacts(stateOf(ticket).label, closed)}
          action={<RestoreButton ticket={ticket} />}
        />
      )}
    </CardRow>
  );
}
