import { MINUTE, type Me } from '@roq/domain';
import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { accountStorage } from '@/device/storage';
import { setMe, useAccount } from '@/state/account';
import { endSession, useSession } from '@/state/session';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { revokeWhenOnline } from '@/sync/revocations';
import { readStatus } from './storeStatus';

async function readMe(signal: AbortSignal): Promise<Me> {
  const atStart = useAccount.getState().me?.store;
  const me = await api.auth.me({ signal });
  const anotherStore = me.store?.id !== atStart?.id;
  if (anotherStore) {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== keys.me[0] });
    accountStorage.clearAll();
    // No screen of a store may show before its time zone is known.
    if (me.store) queryClient.setQueryData(keys.status, await readStatus(me.store.id));
  }
  if (signal.aborted) return me;

  const known = useAccount.getState().me;
  const shown = known?.store;
  const overtaken =
    shown !== atStart && !anotherStore && shown && me.store && shown.version > me.store.version;
  setMe(replaceEqualDeep(known, overtaken ? { ...me, store: shown } : me));
  return me;
}

/** Keeps the account store current. Screens read that store, and this only for its error. */
export function useMeQuery(): UseQueryResult<Me> {
  const signedIn = useSession(({ token }) => token !== null);
  const inStore = useAccount(({ me }) => Boolean(me?.store));
  return useQuery({
    queryKey: keys.me,
    queryFn: ({ signal }) => readMe(signal),
    enabled: signedIn,
    staleTime: 0,
    // Without a store there is no socket to say that an invite has come.
    refetchInterval: inStore ? MINUTE : 10_000,
    meta: { refreshOn: ['member'] },
  });
}

/** Works offline too, or a phone could never leave a server that is gone. */
export function signOut(): void {
  const { serverUrl, token } = useSession.getState();
  if (token) revokeWhenOnline({ serverUrl, token });
  endSession();
}
