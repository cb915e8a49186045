import type { Push } from '@roq/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { serverNow } from '@/state/clock';
import { useConnection } from '@/state/connection';
import { api } from '@/sync/client';
import { receivePush } from '@/sync/events';
import { keys } from '@/sync/queryKeys';
import { POLL_EVERY } from './lists';
import { useAction, type Action } from './useAction';

export function useSendTestAlert(): Action<void, Push> {
  return useAction({ send: () => api.devices.testAlert() });
}

/** Without a socket, a test alert comes as an order does: by the next poll. */
export function usePolledTestAlerts(): void {
  const socketLive = useConnection((connection) => connection.socketLive);
  const [startedAt] = useState(serverNow);
  useQuery({
    queryKey: keys.testAlerts,
    async queryFn({ signal }) {
      const [latest] = (await api.devices.testAlerts({ signal })).items;
      if (latest && Date.parse(latest.createdAt) >= startedAt) receivePush(latest);
      return null;
    },
    enabled: !socketLive,
    // Nothing is asked at the start, when the socket is only still opening.
    initialData: null,
    refetchOnMount: false,
    refetchInterval: POLL_EVERY,
    refetchIntervalInBackground: true,
  });
}
