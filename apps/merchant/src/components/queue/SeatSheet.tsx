import { sumOfTotals, tableLabel, type QueueTicket } from '@roq/domain';
import type { ReactElement } from 'react';
import { useMoney } from '@/api/store';
import type { FloorTable } from '@/api/tables';
import { TablePicker } from '@/components/tables/TablePicker';
import { Button, confirm, Sheet, Text } from '@/components/ui';
import { partyWords } from './ticketWords';
import { useTicketActions } from './useTicketActions';

/** Seating cannot be undone, and the party's spend will stand in for the rounds that it takes on. */
function confirmInUse(
  { number }: QueueTicket,
  { table, rounds }: FloorTable,
  money: (cents: number) => string,
): Promise<boolean> {
  const unclaimed = rounds.filter(({ ticketId }) => ticketId === null);
  const question =
    unclaimed.length > 0
      ? {
          title: `${tableLabel(table.name)} has an open bill of ${money(sumOfTotals(unclaimed))}`,
          message: `Does it belong to No. ${number}? Seating adds it to their bill, and cannot be undone.`,
          confirmLabel: 'It is theirs',
        }
      : {
          title: `${tableLabel(table.name)} has another party`,
          message: `Orders there from now on will belong to No. ${number}.`,
          confirmLabel: 'Seat here',
        };
  return confirm({ ...question, cancelLabel: 'Pick another' });
}

interface SeatSheetProps {
  ticket: QueueTicket;
  onClose: () => void;
}

/** Asks where a called party sits, and serves it. */
export function SeatSheet({ ticket, onClose }: SeatSheetProps): ReactElement {
  const { serve, disabled } = useTicketActions();
  const { money } = useMoney();

  async function seatAt(bill: FloorTable): Promise<void> {
    if (!bill.occupiedSince || (await confirmInUse(ticket, bill, money)))
      await serve(ticket, bill.table);
  }

  return (
    <Sheet
      title={`Seat No. ${ticket.number}`}
      onClose={onClose}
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
      <TablePicker disabled={disabled} onPick={seatAt} />
    </Sheet>
  );
}
