import { IsRestoringProvider } from '@tanstack/react-query';
import { loadAsync, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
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
// Before the first render, which need not wait for the files. `useFonts` hears of a failure.
loadAsync(fontFiles).catch(() => undefined);
prepareData();
void followSignInLink();

export function Root(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  // A browser swaps fonts in when they arrive. A phone would keep the fallback's measurements.
  const ready = fontsLoaded || fontError !== null || Platform.OS === 'web';

  useEffect(() => keepBuildOffline(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  return ready ? <App /> : null;
}

/** The first frame is drawn from the offline copy alone. Whatever needs the server follows it. */
function App(): ReactElement {
  const restoring = useDeferredValue(false, true);
  useEffect(() => (restoring ? undefined : keepDataCurrent()), [restoring]);
  return (
    <IsRestoringProvider value={restoring}>
      <SystemScheme>
        <Providers>
          <RootStack />
        </Providers>
      </SystemScheme>
    </IsRestoringProvider>
  );
}
