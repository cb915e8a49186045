import type { QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { Button, Row, type ButtonProps } from '@/components/ui';
import { useTicketActions } from './useTicketActions';

interface CalledActionsProps {
  ticket: QueueTicket;
  /** Opens a `SeatSheet`, from a place that stays when the next call moves these buttons. */
  onSeat: (ticket: QueueTicket) => void;
}

/** What can follow a call. In a store with tables, "Served" asks where the party sits. */
export function CalledActions({ ticket, onSeat }: CalledActionsProps): ReactElement {
  const { skip, callAgain, serve, disabled } = useTicketActions();
  const hasTables = useTables((tables) => tables.length > 0).data;

  const step = (label: string): Omit<ButtonProps, 'onPress'> => ({
    label,
    accessibilityLabel: `${label}, No. ${ticket.number}`,
    variant: 'outline',
    grow: true,
    disabled,
  });

  return (
    <Row wrap>
      <Button {...step('Skip')} onPress={() => skip(ticket)} />
      <Button {...step('Call again')} onPress={() => callAgain(ticket)} />
      <Button {...step('Served')} onPress={() => (hasTables ? onSeat(ticket) : serve(ticket))} />
    </Row>
  );
}
