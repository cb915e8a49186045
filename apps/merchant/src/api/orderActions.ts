// Each action is sent with the order as it was shown, so that a stale screen changes nothing.
import {
  canCheckOut,
  nextStep,
  orderHeading,
  undoableStep,
  type KitchenChange,
  type LineState,
  type Order,
  type OrderLine,
} from '@roq/domain';
import { toast } from '@/lib/toast';
import { expectCancellation } from '@/state/departures';
import { api } from '@/sync/client';
import { inTurn } from '@/sync/inTurn';
import { putRecords } from '@/sync/records';
import { showMarksUntil } from './unconfirmedMarks';
import { useAction, type Action, type ActionOptions } from './useAction';

export function useUndoOrder(): Action<Order, Order> {
  return useAction({
    send: ({ id, state, steps }: Order, once) =>
      api.orders.undo({
        params: { id },
        body: { expectedState: state, stepNo: undoableStep(steps)?.stepNo },
        ...once,
      }),
    saves: 'order',
  });
}

/** A step on an order, followed by the notice that offers to take it back. */
export function useOrderStep<Input>(
  send: ActionOptions<Input, Order>['send'],
  onError?: ActionOptions<Input, Order>['onError'],
): Action<Input, Order> {
  const undo = useUndoOrder();
  return useAction({
    send,
    onError,
    saves: 'order',
    onSuccess(order) {
      const step = undoableStep(order.steps);
      if (step?.stepNo !== order.steps.length - 1) return;
      toast.success(step.text, {
        detail: `#${order.number} · ${orderHeading(order)}`,
        action: { label: 'Undo', onPress: () => void undo.run(order) },
      });
    },
  });
}

export function useAdvanceOrder(): Action<Order, Order> {
  return useOrderStep((order: Order, once) => {
    const request = { params: { id: order.id }, ...once };
    const expectedState = order.state;
    if (canCheckOut(order)) {
      const body = { expectedState, expectedTotalCents: order.totalCents };
      return api.orders.checkout({ ...request, body });
    }
    const next = nextStep(order)?.next ?? expectedState;
    return api.orders.transition({ ...request, body: { expectedState, next } });
  });
}

export interface Marks {
  order: Order;
  lines: OrderLine[];
  state: LineState;
}

function sendMarks({ order: { id }, lines, state }: Marks, once: object): Promise<Order> {
  const body = {
    state,
    lineNos: lines.map(({ lineNo }) => lineNo),
    expectedStates: [...new Set(lines.map((line) => line.state))],
  };
  return inTurn(id, () => api.orders.markLines({ params: { id }, body, ...once }));
}

/** Holds, fires or serves lines. */
export function useMarkLines(): Action<Marks, Order> {
  return useOrderStep(sendMarks);
}

/** A cook's marks show at once, and bring no notice: a second tap or a recall takes them back. */
export function useTickLines(): (marks: Marks) => Promise<unknown> {
  const { run } = useAction({ send: sendMarks, saves: 'order' });
  return (marks) => showMarksUntil(run(marks), marks.order.id, marks.lines, marks.state);
}

export function useAcknowledgeChanges(id: string): Action<KitchenChange[], Order> {
  return useAction({
    send: (changes: KitchenChange[], once) =>
      api.orders.acknowledge({
        params: { id },
        body: { changeIds: changes.map((change) => change.id) },
        ...once,
      }),
    saves: 'order',
  });
}

export function useSetDueTime({ id, dueAt: shown }: Order): Action<string, Order> {
  return useOrderStep((dueAt: string) =>
    api.orders.update({ params: { id }, body: { dueAt, expected: { dueAt: shown ?? undefined } } }),
  );
}

export function useMoveRound(id: string): Action<string, Order> {
  return useOrderStep((toTableId: string, once) =>
    api.orders.move({ params: { id }, body: { toTableId }, ...once }),
  );
}

export function useStartNewParty(): Action<string, Order> {
  return useOrderStep((id: string, once) => api.orders.newParty({ params: { id }, ...once }));
}

interface Reasoned {
  order: Order;
  reason: string;
}

export function useCancelOrder(): Action<Reasoned, Order> {
  return useAction({
    send: ({ order: { id, state }, reason }: Reasoned, once) =>
      expectCancellation(id, () =>
        api.orders.transition({
          params: { id },
          body: { expectedState: state, next: 'cancelled', reason },
          ...once,
        }),
      ),
    saves: 'order',
  });
}

export function useWriteOffOrder(): Action<Reasoned, Order> {
  return useOrderStep(({ order: { id, state }, reason }: Reasoned, once) =>
    api.orders.checkout({
      params: { id },
      body: { expectedState: state, writeOffReason: reason },
      ...once,
    }),
  );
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
