import { jointName, type QueueTicket, type Table } from '@roq/domain';
import type { ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { useHasTables } from '@/api/room';
import { useTicketLabel } from '@/api/tickets';
import { Button, Row, type ButtonProps } from '@/components/ui';
import { useTicketActions } from './useTicketActions';

export function useHeldTables({ heldTableIds }: QueueTicket): Table[] {
  return useTables().data?.filter(({ id }) => heldTableIds.includes(id)) ?? [];
}

interface CalledActionsProps {
  ticket: QueueTicket;
  /** In a row, which leaves "Call again" to the party's sheet. */
  inRow?: boolean;
  /** Opens a `SeatSheet`, from a place that stays when the next call moves these buttons. */
  onSeat: (ticket: QueueTicket) => void;
}

/** What can follow a call. "Served" asks where the party sits, unless a table is held for it. */
export function CalledActions({ ticket, inRow, onSeat }: CalledActionsProps): ReactElement {
  const { skip, callAgain, serve, disabled } = useTicketActions();
  const hasTables = useHasTables();
  const held = useHeldTables(ticket);
  const number = useTicketLabel()(ticket);
  const ready = held.length > 0 && held.every(({ sittingId }) => !sittingId);

  const step = (label: string): Omit<ButtonProps, 'onPress'> => ({
    label,
    accessibilityLabel: `${label}, No. ${number}`,
    variant: 'outline',
    grow: !inRow,
    disabled,
  });

  return (
    <Row wrap justify="flex-end">
      <Button {...step('Skip')} onPress={() => skip(ticket)} />
      {!inRow && <Button {...step('Call again')} onPress={() => callAgain(ticket)} />}
      {ready ? (
        <Button
          {...step(`Seat at ${jointName(held)}`)}
          variant="primary"
          onPress={() => serve(ticket, { tableIds: ticket.heldTableIds })}
        />
      ) : (
        <Button {...step('Served')} onPress={() => (hasTables ? onSeat(ticket) : serve(ticket))} />
      )}
    </Row>
  );
}
