import { readAllPages } from '@roq/client';
import type { ResponseOf, Routes } from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';
import { keys } from './queryKeys';

export type ReservationDay = ResponseOf<Routes['reservations']['list']>;

/** A day's reservations, with the guests booked and the capacity. */
export function useReservationDay(date: string): UseQueryResult<ReservationDay> {
  return useQuery({
    queryKey: keys.reservations(date),
    queryFn: ({ signal }) =>
      readAllPages((cursor) => api.reservations.list({ query: { date, cursor }, signal })),
    meta: { refreshOn: ['reservation', 'store'] },
  });
}
