import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { followSignInLink } from '@/components/account/signInLink';
import { keepBuildOffline } from '@/device/builds';
import { startCrashReports } from '@/device/crashReports';
import { keepDataCurrent, prepareData } from '@/sync/startUp';
import { SystemScheme } from '@/theme';
import { fontFiles } from '@/theme/typography';
import { Providers } from './Providers';
import { RootStack } from './RootStack';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
void SplashScreen.preventAutoHideAsync();
prepareData();
void followSignInLink();

export function Root(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps fonts in when they arrive. A phone would keep the fallback's measurements.
  const ready = fontsLoaded || fontError !== null || Platform.OS === 'web';

  useEffect(() => keepDataCurrent(), []);
  useEffect(() => keepBuildOffline(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <SystemScheme>
      <Providers>
        <RootStack />
      </Providers>
    </SystemScheme>
  );
}
