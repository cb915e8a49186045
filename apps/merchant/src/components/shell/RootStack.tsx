import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useMeQuery } from '@/api/account';
import { useIsPhone } from '@/device/formFactor';
import { useAccount } from '@/state/account';
import { useDisplayToken } from '@/state/display';
import { useSession } from '@/state/session';

/** Who may see what. When the session changes, the router moves to the first allowed screen. */
export function RootStack(): ReactElement {
  useMeQuery();
  const signedIn = useSession(({ token }) => token !== null);
  const needsStore = useAccount(({ me }) => me?.store === null);
  const isDisplay = useDisplayToken() !== null;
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
