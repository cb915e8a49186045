import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { ConsoleFrame } from '@/components/shell/ConsoleFrame';

// A screen opened by its address still has the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

export default function ConsoleLayout(): ReactElement {
  return (
    <ConsoleFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </ConsoleFrame>
  );
}
