import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StoreAlerts } from '@/components/alerts/StoreAlerts';
import { ConsoleFrame } from '@/components/shell/ConsoleFrame';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { UnhurriedScreen } from '@/components/shell/warmUp';
import { trackStack } from '@/lib/navigation';

export const unstable_settings = {
  // A screen opened by its address still has the tabs beneath it.
  anchor: '(tabs)',
  // A screen that breaks leaves the socket, the alarm and the other screens running.
  screenErrorBoundary: CrashScreen,
};

export default function ConsoleLayout(): ReactElement {
  return (
    <ConsoleFrame alarm={<StoreAlerts />}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenListeners={trackStack}
        screenLayout={({ children }) => <UnhurriedScreen>{children}</UnhurriedScreen>}
      />
    </ConsoleFrame>
  );
}
