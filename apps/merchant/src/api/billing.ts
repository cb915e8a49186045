// What a bill's screen shows. Open records come from the live lists, so that it opens at once and
// offline too. Closed ones are asked for.
import {
  billIdsOf,
  billLinesOf,
  type Bill,
  type ItemizedBill,
  type Order,
  type Sitting,
} from '@roq/domain';
import { skipToken, useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY, useOpenBills, useOpenOrders, useSittings } from './lists';

export interface Billing {
  /** Null for an order that has no table. */
  sitting: Sitting | null;
  /** A party's bills, or the parts of one order's. The oldest is first. */
  bills: ItemizedBill[];
  orders: Order[];
}

interface Loading<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

const ASKED_FOR = {
  refetchInterval: POLL_EVERY,
  gcTime: 0,
  meta: { refreshOn: ['bill' as const, 'sitting' as const] },
};

function billQuery(id: string | undefined): UseQueryOptions<ItemizedBill> {
  return {
    ...ASKED_FOR,
    queryKey: keys.itemized('bill', id),
    queryFn: id ? ({ signal }) => api.bills.get({ params: { id }, signal }) : skipToken,
  };
}

function dataOf<Data>(answers: { data?: Data }[]): (Data | undefined)[] {
  return answers.map(({ data }) => data);
}

function itemize(bill: Bill, orders: Order[]): ItemizedBill {
  return { ...bill, lines: billLinesOf(bill.id, orders) };
}

function useOpenItemized(picks: (bill: Bill) => boolean): ItemizedBill[] | undefined {
  const bills = useOpenBills((all) => all.filter(picks)).data;
  const orders = useOpenOrders().data;
  return orders && bills?.map((bill) => itemize(bill, orders));
}

export function useBill(id: string | undefined): Loading<ItemizedBill> {
  const [open] = useOpenItemized((bill) => bill.id === id) ?? [];
  const { data, error, refetch } = useQuery(billQuery(id));
  return { data: error?.status === 404 ? open : newest([data, open])[0], error, refetch };
}

/** Each record once, at its highest version. Of equal ones the later stands. */
function newest<Each extends { id: string; version: number }>(all: (Each | undefined)[]): Each[] {
  const kept = new Map<string, Each>();
  for (const each of all) {
    if (each && each.version >= (kept.get(each.id)?.version ?? 0)) kept.set(each.id, each);
  }
  return [...kept.values()].sort((a, b) => (a.id < b.id ? -1 : 1));
}

function useRounds(sittingId: string | undefined, bills: ItemizedBill[]): Order[] {
  const billed = new Set(bills.flatMap(({ lines }) => lines.map(({ orderId }) => orderId)));
  const open = useOpenOrders((all) =>
    all.filter((order) => order.sittingId === sittingId || billed.has(order.id)),
  ).data;
  const archived = useQueries({
    queries: [...billed]
      .filter((id) => open && !open.some((order) => order.id === id))
      .map((id) => ({
        queryKey: keys.record('order', id),
        queryFn: () => api.orders.get({ params: { id } }),
        gcTime: POLL_EVERY,
      })),
    combine: dataOf,
  });
  return newest([...archived, ...(open ?? [])]);
}

/** The closed parts of an order's split bill, which no sitting brings along. */
function useOtherParts(order: Order | undefined, known: Bill[]): (ItemizedBill | undefined)[] {
  const ids = order ? billIdsOf(order) : [];
  return useQueries({
    queries: ids.filter((id) => !known.some((bill) => bill.id === id)).map(billQuery),
    combine: dataOf,
  });
}

/** All that belongs with a sitting or with a bill. */
export function useBilling(of: { sittingId?: string; billId?: string }): Loading<Billing> {
  const named = useBill(of.billId);
  // A bill that is merged or emptied is gone, and what it belonged with stays on show.
  const [owner, setOwner] = useState(named.data);
  if (named.data && named.data.sittingId !== owner?.sittingId) setOwner(named.data);
  const id = of.sittingId ?? owner?.sittingId ?? undefined;
  const orderId = owner?.orderId ?? undefined;

  const listed = useSittings((all) => all.find((each) => each.id === id)).data;
  const { data, error, refetch } = useQuery({
    ...ASKED_FOR,
    queryKey: keys.itemized('sitting', id),
    queryFn: id ? ({ signal }) => api.sittings.get({ params: { id }, signal }) : skipToken,
  });
  const open = useOpenItemized((bill) => bill.sittingId === id || bill.orderId === orderId);
  const [sitting = null] = newest<Sitting>([data, listed]);
  const found = newest([named.data, ...(data?.bills ?? []), ...(open ?? [])]);
  const orders = useRounds(id, found);
  const parts = useOtherParts(
    orders.find((order) => order.id === orderId),
    found,
  );
  const known = id ? data || (listed && open) : found.length > 0;
  return {
    data: known ? { sitting, bills: newest([...found, ...parts]), orders } : undefined,
    error: named.error ?? error,
    refetch: id ? refetch : named.refetch,
  };
}
