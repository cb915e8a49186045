import type { ApiError } from '@roq/client';
import {
  currentTicket,
  MINUTE,
  datedNumber,
  undoableStep,
  type QueueTicket,
  type ResponseOf,
  type Routes,
  type Store,
  type TicketTransition,
} from '@roq/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';
import { useTickets } from './lists';
import { useStore } from './store';
import { useFromNow, useServiceDate, useToday } from './time';
import { useAction, type Action } from './useAction';

export type TicketMove = Omit<TicketTransition, 'expectedState'>;

interface NextCall {
  /** Who the button named. Once the line has moved, a tap is a new call and not a retry. */
  shownId: string;
  /** Likewise once that party has been called and put back. */
  shownSteps: number;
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
    send: ({ id, calls }, once) =>
      api.tickets.callAgain({ params: { id }, body: { expectedCalls: calls }, ...once }),
    saves: 'ticket',
  });
}

export function useMoveTicket(): Action<TicketMove & { ticket: QueueTicket }, QueueTicket> {
  return useAction({
    send: ({ ticket: { id, state }, ...move }, once) =>
      api.tickets.transition({ params: { id }, body: { expectedState: state, ...move }, ...once }),
    saves: 'ticket',
  });
}

export function useUndoTicket(): Action<QueueTicket, QueueTicket> {
  return useAction({
    send: ({ id, state, steps }, once) =>
      api.tickets.undo({
        params: { id },
        body: { expectedState: state, stepNo: undoableStep(steps)?.stepNo },
        ...once,
      }),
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

/** The number being called or last called. The next morning there is none. */
export function useCurrentTicket(): QueueTicket | undefined {
  const tickets = useTickets().data;
  const serviceDate = useServiceDate();
  const now = useFromNow((instant) => instant - (instant % MINUTE));
  return tickets && currentTicket(tickets, { serviceDate, now });
}

/** "14", or "Fri 14" once midnight has passed. */
export function useTicketLabel(): (ticket: QueueTicket) => string {
  const today = useToday();
  return (ticket) => datedNumber(ticket, today);
}
