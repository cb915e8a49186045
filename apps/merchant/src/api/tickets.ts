import type { ApiError } from '@roq/client';
import {
  queuePace,
  type QueueTicket,
  type ResponseOf,
  type Routes,
  type Store,
  type TicketState,
} from '@roq/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';
import { useTickets } from './lists';
import { useStore } from './store';
import { useFromNow } from './time';
import { useAction, type Action } from './useAction';

export interface Party {
  partySize: number;
  name: string | null;
}

interface Move {
  ticket: QueueTicket;
  next: TicketState;
  tableId?: string;
}

interface NextCall {
  /** Who the button named. Once the line has moved, a tap is a new call and not a retry. */
  shownId: string;
  /** Likewise once that party has been called, skipped and put back. */
  shownCalls: number;
  maxPartySize?: number;
}

interface SpendChange {
  id: string;
  spendCents: number | null;
  expectedSpendCents: number | null;
}

export function useCallNext(): Action<NextCall, QueueTicket> {
  return useAction({
    send: ({ maxPartySize }, once) => api.tickets.callNext({ body: { maxPartySize }, ...once }),
    saves: 'ticket',
  });
}

export function useCallAgain(): Action<QueueTicket, QueueTicket> {
  return useAction({
    send: ({ id, calls }) =>
      api.tickets.callAgain({ params: { id }, body: { expectedCalls: calls } }),
    saves: 'ticket',
  });
}

export function useMoveTicket(): Action<Move, QueueTicket> {
  return useAction({
    send: ({ ticket: { id, state }, next, tableId }) =>
      api.tickets.transition({ params: { id }, body: { expectedState: state, next, tableId } }),
    saves: 'ticket',
  });
}

export function useAddWalkIn(): Action<Party, QueueTicket> {
  return useAction({
    send: (body, once) => api.tickets.create({ body, ...once }),
    saves: 'ticket',
  });
}

export function useCorrectParty(id: string): Action<Partial<Party>, QueueTicket> {
  return useAction({
    send: (body) => api.tickets.update({ params: { id }, body }),
    saves: 'ticket',
  });
}

export function useSetSpend(
  onError?: (error: ApiError) => boolean,
): Action<SpendChange, QueueTicket> {
  return useAction({
    send: ({ id, ...body }) => api.tickets.setSpend({ params: { id }, body }),
    saves: 'ticket',
    onError,
  });
}

export function useRotateQueueCode(): Action<void, Store> {
  const { id } = useStore();
  return useAction({ send: () => api.stores.rotateQueueCode({ params: { id } }), saves: 'store' });
}

/** What the party ordered. Nothing is asked for one that was not served at a table. */
export function useTicketBill({
  id,
  table,
}: QueueTicket): UseQueryResult<ResponseOf<Routes['tickets']['bill']>> {
  return useQuery({
    queryKey: keys.ticketBill(id),
    queryFn: table ? ({ signal }) => api.tickets.bill({ params: { id }, signal }) : skipToken,
    gcTime: 0,
    meta: { refreshOn: ['order'] },
  });
}

/** Minutes a place in line; null while there is too little to go on. */
export function useQueuePace(): number | null {
  const tickets = useTickets().data;
  const minute = useFromNow((now) => now - (now % 60_000));
  return queuePace(tickets ?? [], minute);
}
