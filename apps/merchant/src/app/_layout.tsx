import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Providers } from '@/components/shell/Providers';
import { fontFiles } from '@/theme/typography';

export default function RootLayout(): ReactElement {
  useFonts(fontFiles);
  return (
    <Providers>
      <Stack screenOptions={{ headerShown: false }} />
    </Providers>
  );
}
