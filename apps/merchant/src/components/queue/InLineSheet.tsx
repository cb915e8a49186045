import { waitsOf, type QueueTicket } from '@roq/domain';
import Armchair from 'lucide-react-native/icons/armchair';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useHasTables, useStand } from '@/api/room';
import { useTicketLabel } from '@/api/tickets';
import { useStoreTime } from '@/api/time';
import { ListRow, RowGroup, Sheet, StateLabel, Text } from '@/components/ui';
import { dial } from '@/lib/dial';
import { CalledActions } from './CalledActions';
import { SeatSheet } from './SeatSheet';
import { joinFacts, partyWords, quoteWords, stateOf } from './ticketWords';
import { UndoRow } from './UndoRow';
import { useTicketActions } from './useTicketActions';
import { WaitingActions } from './WaitingActions';

interface InLineSheetProps {
  ticket: QueueTicket;
  /** Opens a `PartySheet`, from a place that keeps what is typed when the party is called. */
  onCorrect: () => void;
  onClose: () => void;
}

/** All that can be done with a party that is waiting or called. */
export function InLineSheet({ ticket, onCorrect, onClose }: InLineSheetProps): ReactElement {
  const { when } = useStoreTime();
  const { skip, disabled } = useTicketActions();
  const { forecast, parties, now } = useStand();
  const hasTables = useHasTables();
  const number = useTicketLabel()(ticket);
  const [choosing, setChoosing] = useState(false);
  if (choosing) return <SeatSheet ticket={ticket} onClose={onClose} />;

  const { takenAt, customerId, notifiedNear, phone, note } = ticket;
  const waiting = ticket.state === 'waiting';
  const left = waitsOf(forecast, parties, now)[parties.waiting.indexOf(ticket)];
  const chooseTable = (): void => setChoosing(true);
  return (
    <Sheet
      title={`No. ${number}`}
      accessory={<StateLabel {...stateOf(ticket)} />}
      onClose={onClose}
      footer={
        waiting ? (
          <WaitingActions ticket={ticket} />
        ) : (
          <CalledActions ticket={ticket} onSeat={chooseTable} />
        )
      }
    >
      <Text tone="quiet">
        {joinFacts(
          `Taken ${when(takenAt)}`,
          quoteWords(ticket),
          Boolean(left) && `about ${left} min to go`,
          customerId === null ? 'a walk-in, so call them aloud' : notifiedNear && 'told it is near',
        )}
      </Text>
      {note !== '' && <Text>{note}</Text>}
      <RowGroup>
        <ListRow
          icon={Pencil}
          title={partyWords(ticket)}
          detail="Correct the size, quote or details"
          onPress={onCorrect}
        />
        {hasTables && (
          <ListRow
            icon={Armchair}
            title={waiting ? 'Call for a table' : 'Seat at another table'}
            disabled={disabled}
            onPress={chooseTable}
          />
        )}
        {phone && (
          <ListRow icon={Phone} title={phone} detail="Ring them" onPress={() => dial(phone)} />
        )}
        <ListRow
          icon={LogOut}
          title="Left the line"
          detail="They said so, and are not a no-show"
          disabled={disabled}
          onPress={() => skip(ticket, 'left')}
        />
      </RowGroup>
      <UndoRow ticket={ticket} />
    </Sheet>
  );
}
