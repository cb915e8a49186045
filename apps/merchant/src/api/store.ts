import {
  formatAmount,
  formatMoney,
  MINUTE,
  type Member,
  type Store,
  type StoreStatus,
} from '@roq/domain';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { setMe, useAccount, useMembership } from '@/stores/account';
import { serverNow, useClock } from '@/stores/clock';
import { api } from './client';
import { keys } from './queryKeys';
import { refreshDependents } from './records';

export function useStore(): Store {
  return useMembership(({ store }) => store);
}

export function useMember(): Member {
  return useMembership(({ member }) => member);
}

export function useIsOwner(): boolean {
  return useMembership(({ member }) => member.role === 'owner');
}

export interface Money {
  currency: string;
  /** "$1,234.50" */
  money: (cents: number) => string;
  /** "1,234.50" */
  amount: (cents: number) => string;
}

export function useMoney(): Money {
  const currency = useMembership(({ store }) => store.currency);
  return {
    currency,
    money: (cents) => formatMoney(cents, currency),
    amount: (cents) => formatAmount(cents, currency),
  };
}

export function putStore(store: Store): void {
  const { me } = useAccount.getState();
  if (me?.store?.id !== store.id || me.store.version >= store.version) return;
  setMe({ ...me, store });
  refreshDependents('store');
}

/** Also sets this device's idea of the store's clock and zone. */
export async function readStatus(id: string): Promise<StoreStatus> {
  const askedAt = Date.now();
  const status = await api.stores.status({ params: { id } });
  const roundTrip = Date.now() - askedAt;
  const skew = Math.round(Date.parse(status.now) - askedAt - roundTrip / 2);
  useClock.setState((before) => ({
    // A difference within the round trip says nothing about the clocks, and would make ages jump.
    skew: Math.abs(skew - before.skew) > roundTrip / 2 ? skew : before.skew,
    offsets: replaceEqualDeep(before.offsets, status.offsets),
  }));
  return status;
}

function untilNextChange(status: StoreStatus | undefined): number {
  const change = status?.closesAt ?? status?.nextOpenAt;
  const wait = change ? Date.parse(change) - serverNow() : -1;
  return wait < 0 ? MINUTE : Math.min(MINUTE, wait + 1000);
}

/** Whether the store is open by its hours and holidays, as the server sees it. */
export function useStoreStatus(): UseQueryResult<StoreStatus> {
  const id = useMembership(({ store }) => store.id);
  return useQuery({
    queryKey: keys.status,
    queryFn: () => readStatus(id),
    refetchInterval: ({ state }) => untilNextChange(state.data),
    meta: { refreshOn: ['store', 'holiday'] },
  });
}
