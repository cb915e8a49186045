import { Stack } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useMeQuery } from '@/api/account';
import { useStripEntry, type StripEntry } from '@/components/ui';
import { useIsPhone } from '@/device/formFactor';
import { useAccount } from '@/state/account';
import { useOffline } from '@/state/connection';
import { useDisplayToken } from '@/state/display';
import { useSession } from '@/state/session';

const OFFLINE: StripEntry = { tone: 'late', icon: WifiOff, title: 'Offline – changes paused' };

/** Who may see what. When the session changes, the router moves to the first allowed screen. */
export function RootStack(): ReactElement {
  useMeQuery();
  const signedIn = useSession(({ token }) => token !== null);
  const needsStore = useAccount(({ me }) => me?.store === null);
  const isDisplay = useDisplayToken() !== null;
  // A door display has its own words for it.
  useStripEntry('offline', useOffline() && (signedIn || !isDisplay) ? OFFLINE : null);
  // On a turned phone, the keyboard leaves no room for a form.
  const orientation = useIsPhone() ? 'portrait_up' : 'default';
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade', orientation }}>
      <Stack.Protected guard={signedIn && !needsStore}>
        <Stack.Screen name="(console)" />
      </Stack.Protected>
      <Stack.Protected guard={signedIn && needsStore}>
        <Stack.Screen name="create-store" />
      </Stack.Protected>
      <Stack.Protected guard={!signedIn && !isDisplay}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
      <Stack.Screen name="display" options={{ orientation: 'default' }} />
    </Stack>
  );
}
