import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOffline } from '@/state/connection';
import { registerDevice } from '@/sync/pushGateway';

/** Also on each return to the app, since the permission or the token can change meanwhile. */
export function useDeviceRegistration(): void {
  const offline = useOffline();
  useEffect(() => {
    let underWay = false;
    // Android's own question sends the app to the background and back, which must not ask again.
    async function register(): Promise<void> {
      if (underWay) return;
      underWay = true;
      // A failure is made up for at the next return, or when the server is back in reach.
      await registerDevice().catch(() => undefined);
      underWay = false;
    }
    void register();
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') void register();
    });
    return () => returns.remove();
  }, [offline]);
}
