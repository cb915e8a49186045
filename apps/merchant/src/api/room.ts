// The room and the line as the host stand sees them, moved on once a minute.
import {
  bookingDueAt,
  calledTickets,
  hasSeats,
  holderOf,
  MINUTE,
  queuePace,
  roomOf,
  waitingLine,
  type Forecast,
  type QueueTicket,
  type Reservation,
  type Room,
  type RoomOutlook,
  type Table,
} from '@roq/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useConnectionStatus } from '@/state/connection';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY, useSittings, useTables, useTickets } from './lists';
import { useFromNow } from './time';

/** Habits change slowly, and bookings come into view hours ahead. */
const OUTLOOK_LASTS = 5 * MINUTE;

export function useHasTables(): boolean | undefined {
  return useTables((tables) => tables.length > 0).data;
}

function useOutlook(): UseQueryResult<RoomOutlook> {
  const live = useConnectionStatus() === 'live';
  return useQuery({
    queryKey: keys.outlook,
    queryFn: useHasTables() ? ({ signal }) => api.tickets.outlook({ signal }) : skipToken,
    refetchInterval: live ? OUTLOOK_LASTS : POLL_EVERY,
    refetchOnMount: ({ state }) => state.isInvalidated,
    meta: { refreshOn: ['reservation'] },
  });
}

export interface Stand {
  now: number;
  parties: { called: QueueTicket[]; waiting: QueueTicket[] };
  /** Undefined in a store with no tables, and until its lists have loaded. */
  room: Room<Reservation> | undefined;
  forecast: Forecast;
  error: Error | null;
  refetch: () => unknown;
}

export function useStand(): Stand {
  const tickets = useTickets().data;
  const tables = useTables().data;
  const sittings = useSittings().data;
  const { data: outlook, error, refetch } = useOutlook();
  const now = useFromNow((instant) => Math.ceil(instant / MINUTE) * MINUTE);

  const called = calledTickets(tickets ?? []);
  const parties = { called, waiting: waitingLine(tickets ?? []) };
  const room =
    tables && sittings && outlook && roomOf({ tables, sittings, called, ...outlook }, now);
  const seated = hasSeats(tables ?? []);
  const forecast =
    seated && room && outlook
      ? { room, patienceMinutes: outlook.patienceMinutes }
      : { pace: seated ? null : queuePace(tickets ?? [], now) };
  return { now, parties, room, forecast, error, refetch };
}

export type Keeping =
  { kind: 'held'; ticket: QueueTicket } | { kind: 'booked'; booking: Reservation };

/** Who an empty table is being kept for: a party that was called, or one that is due. */
export function keepingOf(
  table: Table,
  { room, parties, now }: Pick<Stand, 'room' | 'parties' | 'now'>,
): Keeping | undefined {
  const ticket = holderOf(table.id, parties.called);
  if (ticket) return { kind: 'held', ticket };
  const booking = room && bookingDueAt(table, room, now);
  return booking && { kind: 'booked', booking };
}
