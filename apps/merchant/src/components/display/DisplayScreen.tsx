import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Monitor from 'lucide-react-native/icons/monitor';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button, EmptyState } from '@/components/ui';
import { becomeDisplay, useDisplayToken } from '@/state/display';
import { useSession } from '@/state/session';
import { space } from '@/theme';
import { DoorDisplay } from './DoorDisplay';
import { HAND_OVER_WARNING, handOverToDisplay } from './handOver';

/** Takes the token from a display link, keeps it for the next start, and clears the address. */
export function DisplayScreen(): ReactElement {
  const fragment = useLocalSearchParams<{ '#'?: string }>()['#'];
  const linked = new URLSearchParams(fragment).get('display');
  const saved = useDisplayToken();
  const signedIn = useSession((session) => session.token !== null);
  const token = linked ?? saved;

  useEffect(() => {
    if (!linked || signedIn) return;
    becomeDisplay(linked);
    // The router refuses to be used until the first render's effects have all run.
    const timer = setTimeout(() => router.setParams({ '#': '' }));
    return () => clearTimeout(timer);
  }, [linked, signedIn]);

  const showing = token !== null && !signedIn;
  return (
    <SafeAreaView role="main" edges={['bottom']} style={styles.screen}>
      {showing && <StatusBar hidden />}
      {showing && <DoorDisplay key={token} token={token} />}
      {token && signedIn && (
        <EmptyState
          icon={Monitor}
          title="Use this device as the display?"
          message={HAND_OVER_WARNING}
          action={{ label: 'Sign out and show', onPress: () => handOverToDisplay(token) }}
        />
      )}
      {!token && (
        <EmptyState
          icon={Monitor}
          title="This device is not a display yet"
          message="Open a display link here. The owner makes one under Queue, by tapping the code."
        />
      )}
      {!showing && (
        <Button
          variant="text"
          label={signedIn ? 'Back to the console' : 'Go to sign in'}
          onPress={() => router.replace(signedIn ? '/' : '/sign-in')}
          style={styles.back}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, back: { margin: space.lg } });
