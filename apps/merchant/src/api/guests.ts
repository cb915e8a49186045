import {
  DISMISSED_AT_ONCE,
  MINUTE,
  type Erasure,
  type Guest,
  type Page,
  type Unanswered,
} from '@roq/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/sync/client';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY } from './lists';
import { useAction, type Action } from './useAction';

/** Both read through all the years of a store. */
const SEARCH_TIMEOUT = 5 * MINUTE;

export function useUnanswered(): UseQueryResult<Unanswered[]> {
  return useQuery({
    queryKey: keys.unanswered,
    queryFn: async ({ signal }) => (await api.unanswered.list({ signal })).items,
    // Not at each event: in a flood, the rows would never stand still.
    refetchInterval: POLL_EVERY,
    gcTime: 0,
  });
}

/** Takes any number of ids, and answers how many were still unanswered. */
export function useDismissAsJunk(): Action<string[], number> {
  return useAction({
    async send(ids, { idempotencyKey }) {
      let dismissed = 0;
      for (let from = 0; from < ids.length; from += DISMISSED_AT_ONCE) {
        const body = { ids: ids.slice(from, from + DISMISSED_AT_ONCE) };
        const answer = await api.unanswered.dismiss({
          body,
          idempotencyKey: `${idempotencyKey}.${from}`,
        });
        dismissed += answer.dismissed;
      }
      return dismissed;
    },
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** An action and no query, so that what it finds stays out of the offline copy. */
export function useFindGuests(): Action<string, Page<Guest>> {
  return useAction({
    send: (search) => api.guests.search({ query: { search }, timeout: SEARCH_TIMEOUT }),
  });
}

/** Takes a guest's key. */
export function useEraseGuest(): Action<string, Erasure> {
  return useAction({
    send: (key, once) => api.guests.erase({ body: { key }, timeout: SEARCH_TIMEOUT, ...once }),
    // The offline copy holds days of History that were looked at.
    onSuccess: () =>
      queryClient.removeQueries({
        type: 'inactive',
        predicate: ({ queryKey }) => queryKey[0] !== 'list',
      }),
  });
}
