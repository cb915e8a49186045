import type { ApiError } from '@roq/client';
import { DAY, type RecordType } from '@roq/domain';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { keys } from './queryKeys';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: {
      /** Refetches the query when a record of one of these kinds changes, on any device. */
      refreshOn?: (RecordType | 'store')[];
    };
  }
}

// The default is a timer, which shows a tap's answer a frame late.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
  defaultOptions: {
    // Whether the server is in reach is found by asking it, since it is often on the same Wi-Fi.
    queries: {
      networkMode: 'always',
      staleTime: 2_000,
      gcTime: DAY,
      retry: (failures, error) => error.status === 500 && failures < 1,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// Live lists keep each record's identity by its id. The default goes by position.
queryClient.setQueryDefaults(['list'], { structuralSharing: false, gcTime: Infinity });

/** After a gap in the events. A first load may have begun inside the gap, so it runs again. */
export async function refetchEverything(): Promise<void> {
  const firstLoads = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}

/** After joining, creating or deleting a store. The router follows by itself. */
export function refreshMe(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: keys.me });
}
