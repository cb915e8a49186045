import type { QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { Button, Row } from '@/components/ui';
import { useTicketActions } from './useTicketActions';

export function WaitingActions({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { call, skip, disabled } = useTicketActions();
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
        label={`Call No. ${ticket.number}`}
        disabled={disabled}
        onPress={() => call(ticket)}
      />
    </Row>
  );
}
