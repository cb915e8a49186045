import type { MerchantEvent } from '@roq/domain';
import { useEffect } from 'react';
import { refreshMe } from '@/api/account';
import { refetchEverything } from '@/api/queryClient';
import { doubtServer, hopeForServer } from '@/api/reachability';
import { useConnection } from '@/stores/connection';
import { useSession } from '@/stores/session';
import { applyEvent } from './events';
import { openLink } from './link';

/** The device's one socket, open for as long as a store's screens are shown. */
export function useStoreLink(): void {
  const { serverUrl, token } = useSession();
  useEffect(() => {
    if (!token) return;
    const link = openLink<MerchantEvent>({
      serverUrl,
      token,
      onEvent: applyEvent,
      onReady() {
        useConnection.setState({ socketLive: true });
        hopeForServer();
        void refetchEverything();
      },
      onDown(refused) {
        useConnection.setState({ socketLive: false });
        if (refused) void refreshMe();
        else doubtServer();
      },
    });
    const unsubscribe = useConnection.subscribe(({ reachable }, before) => {
      if (reachable && !before.reachable) link.nudge();
    });
    return () => {
      unsubscribe();
      link.close();
      useConnection.setState({ socketLive: false });
    };
  }, [serverUrl, token]);
}
