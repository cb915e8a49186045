import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { StoreAlerts } from '@/components/alerts/StoreAlerts';
import { ConsoleFrame } from '@/components/shell/ConsoleFrame';

// A screen opened by its address still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function ConsoleLayout(): ReactElement {
  return (
    <ConsoleFrame alarm={<StoreAlerts />}>
      <Stack screenOptions={{ headerShown: false }} />
    </ConsoleFrame>
  );
}
