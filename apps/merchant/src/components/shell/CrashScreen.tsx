import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui';
import { reportCrash } from '@/device/crashReports';
import { goToTab } from '@/lib/navigation';
import { queryClient } from '@/sync/queryClient';
import { makeStyles, SystemScheme } from '@/theme';

/** It can stand in for the root, so it rests on none of the root's providers. */
export function CrashScreen(props: ErrorBoundaryProps): ReactElement {
  return (
    <SystemScheme>
      <Apology {...props} />
    </SystemScheme>
  );
}

function Apology({ error, retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    reportCrash(error);
    SplashScreen.hide();
  }, [error]);

  async function startOver(): Promise<void> {
    // Cached data may be what broke the screen.
    queryClient.removeQueries({ type: 'inactive' });
    await retry();
    goToTab('/');
  }

  return (
    <View role="alert" style={styles.page}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Your orders and tickets are safe on the server."
        action={{ label: 'Back to the Dashboard', onPress: startOver }}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
