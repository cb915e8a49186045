// The screens of a service are built ahead, out of sight, so that a tap only has to show them.
import { router, useFocusEffect, useIsFocused, useNavigation, type Href } from 'expo-router';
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
import { allowSpareTime, inSpareTime, useSpareTime } from '@/lib/spareTime';

const TABS = ['queue', 'menu', 'orders'];

/**
 * By route name. Each serves one visit, and is then built afresh. Open them with `push` or
 * `navigate`: `replace` would keep the params that they were built with.
 */
const SCREENS: Record<string, Href> = {
  kitchen: '/kitchen',
  'orders/new': '/orders/new',
};

interface StackState {
  preloadedRoutes?: { name: string }[];
}

/** For the tabs' layout. Returns the tabs that it is time to mount. */
export function useWarmUp(): string[] {
  const [tabs, setTabs] = useState<string[]>([]);
  const stack = useNavigation();
  useFocusEffect(allowSpareTime);
  useEffect(() => all(TABS, (tab) => setTabs((before) => [...before, tab])), []);
  useFocusEffect(
    useCallback(() => {
      const { preloadedRoutes = [] } = stack.getState() as StackState;
      const missing = Object.entries(SCREENS).filter(([name]) =>
        preloadedRoutes.every((route) => route.name !== name),
      );
      return all(missing, ([, href]) => router.prefetch(href));
    }, [stack]),
  );
  return tabs;
}

function all<T>(items: T[], job: (item: T) => void): () => void {
  const withdrawals = items.map((item) => inSpareTime(() => job(item)));
  return () => withdrawals.forEach((withdraw) => withdraw());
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
