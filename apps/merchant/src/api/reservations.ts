import { readAllPages } from '@roq/client';
import type { Reservation, ReservationState, ResponseOf, Routes } from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConnectionStatus } from '@/state/connection';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY } from './lists';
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

interface ReservationMove {
  next: ReservationState;
  overCapacity?: boolean;
}

/** `onFull` is called when the day turns out to be fuller than this device knew. */
export function useMoveReservation(
  { id, state }: Reservation,
  date: string,
  onFull: (message: string) => void,
): Action<ReservationMove, Reservation> {
  const refreshDay = (): Promise<void> =>
    queryClient.invalidateQueries({ queryKey: keys.reservations(date) });
  return useAction({
    send: (move: ReservationMove) =>
      api.reservations.transition({ params: { id }, body: { expectedState: state, ...move } }),
    saves: 'reservation',
    onSuccess: refreshDay,
    onError: ({ code, message }) => {
      if (code !== 'over_capacity') return false;
      void refreshDay();
      onFull(message);
      return true;
    },
  });
}
