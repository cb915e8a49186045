import { MINUTE, type StoreStatus } from '@roq/domain';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMembership } from '@/state/account';
import { serverNow, useClock } from '@/state/clock';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';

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
