import { readAllPages } from '@roq/client';
import {
  closedReason,
  undoableStep,
  type Reservation,
  type ReservationMove,
  type ResponseOf,
  type Routes,
} from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConnectionStatus } from '@/state/connection';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY, useLiveList } from './lists';
import { useStore } from './store';
import { useStoreTime } from './time';
import { useAction, type Action } from './useAction';

export type ReservationDay = ResponseOf<Routes['reservations']['list']>;

export function useReservationDay(date: string): UseQueryResult<ReservationDay> {
  const live = useConnectionStatus() === 'live';
  return useQuery({
    queryKey: keys.reservations(date),
    queryFn: ({ signal }) =>
      readAllPages((cursor) => api.reservations.list({ query: { date, cursor }, signal })),
    refetchInterval: !live && POLL_EVERY,
    meta: { refreshOn: ['reservation', 'store'] },
  });
}

/** Awaited, so that a card's buttons stay disabled until it shows its new state. */
function refreshBookings(): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ meta }) => meta?.refreshOn?.includes('reservation') ?? false,
  });
}

/** `onFull` is called when the day turns out to be fuller than this device knew. */
export function useMoveReservation(
  { id, state }: Reservation,
  onFull: (message: string) => void,
): Action<ReservationMove, Reservation> {
  return useAction({
    send: (move: ReservationMove, once) =>
      api.reservations.transition({
        params: { id },
        body: { expectedState: state, ...move },
        ...once,
      }),
    saves: 'reservation',
    onSuccess: refreshBookings,
    onError: ({ code, message }) => {
      if (code !== 'over_capacity') return false;
      void refreshBookings();
      onFull(message);
      return true;
    },
  });
}

export function useUndoReservation(): Action<Reservation, Reservation> {
  return useAction({
    send: ({ id, state, steps }, once) =>
      api.reservations.undo({
        params: { id },
        body: { expectedState: state, stepNo: undoableStep(steps)?.stepNo },
        ...once,
      }),
    saves: 'reservation',
    onSuccess: refreshBookings,
  });
}

const CLOSED_WORDS = {
  holiday: 'You are closed then, for a holiday.',
  outside_hours: 'That is outside your opening hours.',
};

/** Says why the store would be closed at an instant, or gives null. */
export function useWhyClosedAt(): (at: string) => string | null {
  const { hours } = useStore();
  const { zone } = useStoreTime();
  const holidays = useLiveList('holiday').data ?? [];
  return (at) => {
    const reason = closedReason({ hours, holidays, zone }, Date.parse(at));
    return reason && CLOSED_WORDS[reason];
  };
}
