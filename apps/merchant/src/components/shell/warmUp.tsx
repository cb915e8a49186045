// The screens of a service are built ahead, out of sight, so that a tap only has to show them.
import { router, useFocusEffect, useIsFocused, useNavigation } from 'expo-router';
import {
  Activity,
  useCallback,
  useDeferredValue,
  useEffect,
  useState,
  type ReactNode,
} from 'react';
import { shownList } from '@/api/lists';
import { BillScreen } from '@/components/bill/BillScreen';
import { useKitchenInFront } from '@/components/kitchen/inFront';
import { allowSpareTime, inSpareTime, useSpareTime } from '@/lib/spareTime';

const TABS = ['queue', 'menu', 'orders', 'kitchen'];

interface StackState {
  preloadedRoutes?: unknown[];
}

/** For the tabs' layout. Returns the tabs that it is time to mount. */
export function useWarmUp(): string[] {
  const [tabs, setTabs] = useState<string[]>([]);
  const cooking = useKitchenInFront(Boolean);
  useFocusEffect(useCallback(() => (cooking ? undefined : allowSpareTime()), [cooking]));
  useOrderEntryAhead();
  useEffect(() => {
    const jobs = TABS.map((tab) => inSpareTime(() => setTabs((before) => [...before, tab])));
    return () => jobs.forEach((withdraw) => withdraw());
  }, []);
  return tabs;
}

/**
 * It serves one visit, and is then built afresh. Open it with `push` or `navigate`, since `replace`
 * would not hand it its params. No other screen may be prefetched: opening the second of two
 * reorders them, which react-native-screens on Android takes for the closing of one.
 */
function useOrderEntryAhead(): void {
  const stack = useNavigation();
  useFocusEffect(
    useCallback(() => {
      if ((stack.getState() as StackState).preloadedRoutes?.length) return;
      return inSpareTime(() => router.prefetch('/orders/new'));
    }, [stack]),
  );
}

/** Nobody knows whose bill will be wanted, so one is drawn unseen, to load its code, and dropped. */
export function BillRehearsal(): ReactNode {
  const [stage, setStage] = useState<'before' | 'drawn' | 'dropped'>('before');
  useSpareTime(stage === 'before', () => setStage('drawn'));
  useSpareTime(stage === 'drawn', () => setStage('dropped'));
  if (stage !== 'drawn') return null;
  const sittingId = shownList('bill')?.find((bill) => bill.sittingId)?.sittingId;
  return <Activity mode="hidden">{sittingId && <BillScreen sittingId={sittingId} />}</Activity>;
}

/** The router draws a screen in one go. One that is out of sight gives way to taps instead. */
export function UnhurriedScreen({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return (useDeferredValue(true, focused) || focused) && children;
}
