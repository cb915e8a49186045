import { beforeScreenChange, resetTapGuard } from '@/lib/tapGuard';
import { useAccount } from '@/state/account';
import { queryClient } from './queryClient';

/** Tells the tap guard of each change that comes from the server, before React draws it. */
export function guardTapsOnChanges(): () => void {
  resetTapGuard();
  const lastData = new WeakMap<object, unknown>();
  const stops = [
    queryClient.getQueryCache().subscribe(({ type, query }) => {
      if (type !== 'updated' || lastData.get(query) === query.state.data) return;
      lastData.set(query, query.state.data);
      beforeScreenChange();
    }),
    queryClient.getMutationCache().subscribe(({ type, mutation }) => {
      if (type === 'updated' && mutation.state.status !== 'pending') beforeScreenChange();
    }),
    useAccount.subscribe(beforeScreenChange),
  ];
  return () => stops.forEach((stop) => stop());
}
