import type { MerchantEvent } from '@roq/domain';
import { useEffect } from 'react';
import { useConnection } from '@/state/connection';
import { useSession } from '@/state/session';
import { applyEvent } from './events';
import { openLink } from './link';
import { refetchEverything, refreshMe } from './queryClient';
import { recheckIfOnline, recheckIfOffline } from './reachability';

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
        recheckIfOffline();
        void refetchEverything();
      },
      onDown(refused) {
        useConnection.setState({ socketLive: false });
        if (refused) void refreshMe();
        else recheckIfOnline();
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
