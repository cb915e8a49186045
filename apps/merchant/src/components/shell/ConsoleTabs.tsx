import { useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { trackTabsInFront } from '@/lib/navigation';
import { useWidthClass } from '@/theme';
import { TabBar } from './NavigationBar';
import { BillRehearsal, useWarmUp } from './warmUp';

/** The tab bar already keeps a screen clear of the home indicator. */
function AboveTabBar({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const bottom = useWidthClass() === 'expanded' ? insets.bottom : 0;
  return <SafeAreaInsetsContext value={{ ...insets, bottom }}>{children}</SafeAreaInsetsContext>;
}

export function ConsoleTabs(): ReactElement {
  const expanded = useWidthClass() === 'expanded';
  useFocusEffect(trackTabsInFront);
  const warmed = useWarmUp();
  return (
    <>
      <Tabs
        backBehavior="history"
        screenOptions={({ route }) => ({ headerShown: false, lazy: !warmed.includes(route.name) })}
        screenLayout={({ children }) => <AboveTabBar>{children}</AboveTabBar>}
        tabBar={(bar) => !expanded && <TabBar {...bar} />}
      />
      <BillRehearsal />
    </>
  );
}
