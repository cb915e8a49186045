import { useFocusEffect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { trackTabsInFront } from '@/lib/navigation';
import { useWidthClass } from '@/theme';
import { TabBar } from './NavigationBar';
import { BillRehearsal, useWarmUp } from './warmUp';

/** The kitchen view takes the whole window. It is a tab so that it stays built. */
const hasTabBar = (route?: { name: string }): boolean => route?.name !== 'kitchen';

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
        screenLayout={({ route, children }) =>
          hasTabBar(route) ? <AboveTabBar>{children}</AboveTabBar> : children
        }
        tabBar={(bar) =>
          !expanded && hasTabBar(bar.state.routes[bar.state.index]) && <TabBar {...bar} />
        }
      />
      <BillRehearsal />
    </>
  );
}
