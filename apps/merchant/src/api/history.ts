import type { HistoryChannel, HistoryPage } from '@roq/domain';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { api } from '@/sync/client';
import { keys } from '@/sync/queryKeys';

/** A day, a page at a time. Each page carries the whole day's total. */
export function useHistory(
  date: string,
  channel: HistoryChannel | undefined,
): UseInfiniteQueryResult<InfiniteData<HistoryPage>> {
  return useInfiniteQuery({
    queryKey: keys.history(date, channel),
    queryFn: ({ pageParam: cursor, signal }) =>
      api.reports.history({ query: { date, channel, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: { refreshOn: ['order', 'bill', 'ticket'] },
  });
}
