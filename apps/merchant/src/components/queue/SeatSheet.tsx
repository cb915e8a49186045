import type { QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTicketLabel } from '@/api/tickets';
import { Button } from '@/components/ui';
import { ChooseTablesSheet } from './ChooseTablesSheet';
import { useTicketActions } from './useTicketActions';

interface SeatSheetProps {
  ticket: QueueTicket;
  onClose: () => void;
}

/** Asks where a called party sits, or which table a waiting one is called for. */
export function SeatSheet({ ticket, onClose }: SeatSheetProps): ReactElement {
  const { call, serve, disabled } = useTicketActions();
  const number = useTicketLabel()(ticket);
  const called = ticket.state === 'called';
  return (
    <ChooseTablesSheet
      title={`${called ? 'Seat' : 'Call'} No. ${number}`}
      party={ticket}
      purpose={called ? 'seat' : 'call'}
      disabled={disabled}
      footer={
        called && (
          <Button
            large
            variant="outline"
            label="Served without a table"
            disabled={disabled}
            onPress={() => serve(ticket, { tableId: null })}
          />
        )
      }
      onChoose={(seating) => (called ? serve : call)(ticket, seating)}
      onClose={onClose}
    />
  );
}
