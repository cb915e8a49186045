import type { QueueTicket } from '@roq/domain';
import { useState, type ReactElement } from 'react';
import { useTables } from '@/api/lists';
import { TablePicker } from '@/components/tables/TablePicker';
import { Button, Row, Sheet, Text, type ButtonProps } from '@/components/ui';
import { partyWords } from './ticketWords';
import { useTicketActions } from './useTicketActions';

/** What can follow a call. In a store with tables, "Served" asks where the party sits. */
export function CalledActions({ ticket }: { ticket: QueueTicket }): ReactElement {
  const { skip, callAgain, serve, disabled } = useTicketActions();
  const hasTables = useTables((tables) => tables.length > 0).data;
  const [seating, setSeating] = useState(false);

  const step = (label: string): Omit<ButtonProps, 'onPress'> => ({
    label,
    accessibilityLabel: `${label}, No. ${ticket.number}`,
    variant: 'outline',
    grow: true,
    disabled,
  });

  return (
    <>
      <Row wrap>
        <Button {...step('Skip')} onPress={() => skip(ticket)} />
        <Button {...step('Call again')} onPress={() => callAgain(ticket)} />
        <Button
          {...step('Served')}
          onPress={() => (hasTables ? setSeating(true) : serve(ticket))}
        />
      </Row>
      <Sheet
        open={seating}
        title={`Seat No. ${ticket.number}`}
        onClose={() => setSeating(false)}
        footer={
          <Button
            large
            variant="outline"
            label="Served without a table"
            disabled={disabled}
            onPress={() => serve(ticket)}
          />
        }
      >
        <Text tone="quiet">{partyWords(ticket)}. The table&apos;s orders become their bill.</Text>
        <TablePicker disabled={disabled} onPick={(table) => serve(ticket, table)} />
      </Sheet>
    </>
  );
}
