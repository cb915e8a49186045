import { RESERVATION_STATE_LABELS, type Reservation, type ReservationMove } from '@roq/domain';
import { useMoveReservation, useUndoReservation } from '@/api/reservations';
import { confirm } from '@/components/ui';
import { toast } from '@/lib/toast';

interface ReservationActions {
  /** Resolves to whether it went through, and then offers Undo. */
  move: (move: ReservationMove) => Promise<boolean>;
  acceptOverCapacity: (warning: string) => Promise<void>;
  undo: () => void;
  disabled: boolean;
}

export function confirmOverCapacity(message: string, confirmLabel: string): Promise<boolean> {
  return confirm({ title: 'Over capacity', message, confirmLabel });
}

export function useReservationActions(reservation: Reservation): ReservationActions {
  const forward = useMoveReservation(reservation, (warning) => void acceptOverCapacity(warning));
  const back = useUndoReservation();

  async function move(step: ReservationMove): Promise<boolean> {
    const moved = await forward.run(step);
    if (!moved) return false;
    toast.success(`${RESERVATION_STATE_LABELS[moved.state]}: ${moved.name}`, {
      action: { label: 'Undo', onPress: () => void back.run(moved) },
    });
    return true;
  }

  async function acceptOverCapacity(warning: string): Promise<void> {
    if (await confirmOverCapacity(warning, 'Accept anyway'))
      await move({ next: 'accepted', overCapacity: true });
  }

  return {
    move,
    acceptOverCapacity,
    undo: () => void back.run(reservation),
    disabled: forward.disabled || back.disabled,
  };
}
