import { canCheckOut, nextStep, type Order } from '@roq/domain';
import { expectCancellation } from '@/state/departures';
import { api } from '@/sync/client';
import { putRecords } from '@/sync/records';
import { useAction, type Action, type ActionOptions } from './useAction';

function sendNextStep(order: Order): Promise<Order> {
  const params = { id: order.id };
  const expectedState = order.state;
  if (canCheckOut(order)) return api.orders.checkout({ params, body: { expectedState } });
  const next = nextStep(order)?.next ?? expectedState;
  return api.orders.transition({ params, body: { expectedState, next } });
}

/** Each action is sent with the order as it was shown, so that a stale screen changes nothing. */
export function useAdvanceOrder(): Action<Order, Order> {
  return useAction({ send: sendNextStep, saves: 'order' });
}

interface Reasoned {
  order: Order;
  reason: string;
}

export function useCancelOrder(): Action<Reasoned, Order> {
  return useAction({
    send: ({ order: { id, state }, reason }: Reasoned) =>
      expectCancellation(id, () =>
        api.orders.transition({
          params: { id },
          body: { expectedState: state, next: 'cancelled', reason },
        }),
      ),
    saves: 'order',
  });
}

export function useWriteOffOrder(): Action<Reasoned, Order> {
  return useAction({
    send: ({ order: { id, state }, reason }: Reasoned) =>
      api.orders.checkout({
        params: { id },
        body: { expectedState: state, writeOffReason: reason },
      }),
    saves: 'order',
  });
}

export function useRemoveLine(): Action<Reasoned & { lineNo: number }, Order> {
  return useAction({
    send: ({ order: { id }, lineNo, reason }: Reasoned & { lineNo: number }) =>
      api.orders.removeLine({ params: { id }, body: { lineNo, reason } }),
    saves: 'order',
  });
}

type OnError = ActionOptions<string, unknown>['onError'];

export function useScanOrder(onError: OnError): Action<string, Order> {
  return useAction({
    send: (code: string) => api.orders.scan({ body: { code } }),
    saves: 'order',
    onError,
  });
}

/** Open orders come first. */
export function useFindOrders(): Action<string, Order[]> {
  return useAction({
    send: async (number: string) => (await api.orders.findByNumber({ query: { number } })).items,
    onSuccess: (orders) => putRecords('order', orders),
  });
}
