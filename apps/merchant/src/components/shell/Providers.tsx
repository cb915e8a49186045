import { QueryClientProvider } from '@tanstack/react-query';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { NoticeSlot } from '@/components/ui/Notices';
import { Coverable } from '@/components/ui/Overlay';
import { queryClient } from '@/sync/queryClient';
import { makeStyles, palettes, useScheme } from '@/theme';
import { navigationTheme, paperTheme } from '@/theme/libraryThemes';
import { AlertStrip, StripRoom } from './AlertStrip';

/** Everything a screen stands on. It keeps all of them clear of the status bar and the keyboard. */
export function Providers({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const scheme = useScheme();
  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme]);

  return (
    <GestureHandlerRootView style={styles.page}>
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={navigationTheme(scheme)}>
          <PaperProvider theme={paperTheme(scheme)}>
            <Coverable>
              <KeyboardAvoidingView behavior="padding" style={styles.page}>
                <SafeAreaView edges={['top', 'left', 'right']} style={styles.page}>
                  <StripRoom />
                  <NoticeSlot fallback />
                  {children}
                </SafeAreaView>
              </KeyboardAvoidingView>
            </Coverable>
            <ConfirmDialog />
          </PaperProvider>
        </ThemeProvider>
      </QueryClientProvider>
      <AlertStrip />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
