import type { Reservation, SeatingFields } from '@roq/domain';
import type { ReactElement } from 'react';
import { ChooseTablesSheet } from '@/components/queue/ChooseTablesSheet';
import { Button } from '@/components/ui';
import { useReservationActions } from './useReservationActions';

interface SeatBookingSheetProps {
  reservation: Reservation;
  onClose: () => void;
}

export function SeatBookingSheet({ reservation, onClose }: SeatBookingSheetProps): ReactElement {
  const { move, disabled } = useReservationActions(reservation);

  async function seat(seating: SeatingFields): Promise<void> {
    if (await move({ next: 'seated', ...seating })) onClose();
  }

  return (
    <ChooseTablesSheet
      title={`Seat ${reservation.name}`}
      party={reservation}
      purpose="seat"
      disabled={disabled}
      footer={
        <Button
          large
          variant="outline"
          label="Seat without a table"
          disabled={disabled}
          onPress={() => seat({ tableId: null })}
        />
      }
      onChoose={seat}
      onClose={onClose}
    />
  );
}
