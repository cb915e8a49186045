import {
  portionsOf,
  type BillCheckout,
  type InputOf,
  type ItemizedBill,
  type Order,
  type OrderLine,
  type Page,
  type Portions,
  type Routes,
} from '@roq/domain';
import { expectCancellation } from '@/state/departures';
import { api } from '@/sync/client';
import { dropRecord } from '@/sync/records';
import { useAction, type Action, type ActionOptions } from './useAction';

type BodyOf<Name extends keyof Routes['bills']> =
  InputOf<Routes['bills'][Name]> extends { body: infer Body } ? Body : never;
type OnBill<Body> = Body & { id: string };
type BillAction<Body> = Action<OnBill<Body>, ItemizedBill>;

function useBillAction<Body>(
  call: (request: { params: { id: string }; body: Body }) => Promise<ItemizedBill>,
  options?: Omit<ActionOptions<OnBill<Body>, ItemizedBill>, 'send'>,
): BillAction<Body> {
  return useAction({
    send: ({ id, ...body }, once) => call({ params: { id }, body: body as Body, ...once }),
    saves: 'bill',
    ...options,
  });
}

/** It names the total that was on screen, so that nothing unseen is checked out. */
export function useCheckOutBill(): BillAction<BillCheckout> {
  return useBillAction<BillCheckout>(api.bills.checkout);
}

export function useReopenBill(): BillAction<BodyOf<'reopen'>> {
  return useBillAction<BodyOf<'reopen'>>(api.bills.reopen);
}

export function useDiscountBill(): BillAction<BodyOf<'discount'>> {
  return useBillAction<BodyOf<'discount'>>(api.bills.discount);
}

export function useCompLine(): BillAction<BodyOf<'comp'>> {
  return useBillAction<BodyOf<'comp'>>(api.bills.comp);
}

export function useSplitBill(): BillAction<{ lines: Portions[] }> {
  return useBillAction<{ lines: Portions[] }>(api.bills.split);
}

export function useMergeBill(): BillAction<BodyOf<'merge'>> {
  return useBillAction<BodyOf<'merge'>>(api.bills.merge, {
    onSuccess: (_, { id }) => dropRecord('bill', id),
  });
}

export interface HeldPortions {
  order: Order;
  /** Each with the quantity that is on the bill. */
  lines: OrderLine[];
}

/** Takes held portions off a bill. A round that holds nothing else is cancelled. */
export function useRemoveHeld(billId: string): Action<HeldPortions[], Page<Order>> {
  return useAction({
    send: async (held: HeldPortions[], once) => {
      const items: Order[] = [];
      for (const { order, lines } of held) {
        const params = { id: order.id };
        const reason = 'Never fired';
        if (portionsOf(lines) === portionsOf(order.lines)) {
          const body = { expectedState: order.state, next: 'cancelled' as const, reason };
          items.push(
            await expectCancellation(order.id, () => api.orders.transition({ params, body })),
          );
          continue;
        }
        for (const { lineNo, qty } of lines) {
          const body = { lineNo, qty, billId, reason };
          const idempotencyKey = `${once.idempotencyKey}-${items.length}`;
          items.push(await api.orders.removeLine({ params, body, idempotencyKey }));
        }
      }
      return { items, nextCursor: null };
    },
    saves: 'order',
  });
}
