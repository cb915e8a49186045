import type { QueueTicket } from '@roq/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useStoreTime } from '@/api/time';
import { ListRow, RowGroup, Sheet, StateLabel, Text } from '@/components/ui';
import { CorrectPartySheet } from './PartySheets';
import { joinFacts, partyWords, stateOf } from './ticketWords';
import { WaitingActions } from './WaitingActions';

interface WaitingSheetProps {
  ticket: QueueTicket;
  onClose: () => void;
}

export function WaitingSheet({ ticket, onClose }: WaitingSheetProps): ReactElement {
  const { when } = useStoreTime();
  const [correcting, setCorrecting] = useState(false);
  const { number, takenAt, quotedWaitMinutes, customerId, notifiedNear } = ticket;
  if (correcting) return <CorrectPartySheet ticket={ticket} onClose={onClose} />;
  return (
    <Sheet
      title={`No. ${number}`}
      accessory={<StateLabel {...stateOf(ticket)} />}
      onClose={onClose}
      footer={<WaitingActions ticket={ticket} />}
    >
      <Text tone="quiet">
        {joinFacts(
          `Taken ${when(takenAt)}`,
          quotedWaitMinutes !== null && `quoted ${quotedWaitMinutes} min`,
          customerId === null ? 'a walk-in, so call them aloud' : notifiedNear && 'told it is near',
        )}
      </Text>
      <RowGroup>
        <ListRow
          icon={Pencil}
          title={partyWords(ticket)}
          detail="Correct the size or the name"
          onPress={() => setCorrecting(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
