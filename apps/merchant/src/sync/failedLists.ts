import { ApiError } from '@roq/client';
import type { RecordType } from '@roq/domain';
import type { QueryCacheNotifyEvent } from '@tanstack/react-query';
import { create } from 'zustand';
import { queryClient } from './queryClient';

/** The lists in use whose latest load failed. A query's own error ends with the next socket event. */
export const useFailedLists = create<RecordType[]>(() => []);

/** Undefined when the event changes nothing. */
function failsAfter(event: QueryCacheNotifyEvent): boolean | undefined {
  if (event.type === 'removed' || event.query.getObserversCount() === 0) return false;
  if (event.type !== 'updated') return undefined;
  const { action } = event;
  if (action.type === 'error' && action.error instanceof ApiError) return true;
  return action.type === 'success' && !action.manual ? false : undefined;
}

export function watchFailedLists(): void {
  queryClient.getQueryCache().subscribe((event) => {
    const [kind, type] = event.query.queryKey as [string, RecordType];
    const fails = kind === 'list' ? failsAfter(event) : undefined;
    const failed = useFailedLists.getState();
    if (fails === undefined || fails === failed.includes(type)) return;
    useFailedLists.setState(
      fails ? [...failed, type] : failed.filter((each) => each !== type),
      true,
    );
  });
}
