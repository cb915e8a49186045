import type { Display } from '@roq/domain';
import { api } from '@/sync/client';
import { putRecords } from '@/sync/records';
import { useAction, type Action } from './useAction';

export type NewDisplay = Display & { token: string };

export function useAddDisplay(): Action<string, NewDisplay> {
  return useAction({
    send: (name, once) => api.displays.create({ body: { name }, ...once }),
    // The token stays out of the cache, which is written to disk.
    onSuccess: ({ token, ...display }) => putRecords('display', [display]),
  });
}

export function useRevokeDisplay(): Action<string, Display> {
  return useAction({ send: (id) => api.displays.remove({ params: { id } }), removes: 'display' });
}
