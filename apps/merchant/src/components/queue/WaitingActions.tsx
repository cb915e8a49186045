import type { QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTicketLabel } from '@/api/tickets';
import { Button, Row } from '@/components/ui';
import { useTicketActions } from './useTicketActions';

export function WaitingActions({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { call, skip, disabled } = useTicketActions();
  const number = useTicketLabel()(ticket);
  return (
    <Row wrap>
      <Button
        large
        grow
        variant="outline"
        label="Skip"
        disabled={disabled}
        onPress={() => skip(ticket)}
      />
      <Button
        large
        grow
        label={`Call No. ${number}`}
        disabled={disabled}
        onPress={() => call(ticket)}
      />
    </Row>
  );
}
