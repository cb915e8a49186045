import { useIsRestoring } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useDaysOff } from '@/api/daysOff';
import { useCategories, useMenuItems, useOptionGroups, useTables } from '@/api/lists';
import { useStoreStatus } from '@/api/storeStatus';
import { AccountLoading } from '@/components/account/AccountLoading';
import { Column, Row } from '@/components/ui';
import { useAccount } from '@/state/account';
import { usePreferences } from '@/state/preferences';
import { useStoreLink } from '@/sync/useStoreLink';
import { useWidthClass } from '@/theme';
import { JOBS } from './jobs';
import { SideRail } from './NavigationBar';

interface ConsoleFrameProps {
  /** Runs behind every screen, for as long as somebody is signed in to a store. */
  alarm?: ReactNode;
  children: ReactNode;
}

export function ConsoleFrame(props: ConsoleFrameProps): ReactElement {
  const storeId = useAccount(({ me }) => me?.store?.id);
  return storeId ? <StoreFrame key={storeId} {...props} /> : <AccountLoading />;
}

function StoreFrame({ alarm, children }: ConsoleFrameProps): ReactElement {
  const expanded = useWidthClass() === 'expanded';
  const started = !useIsRestoring();
  // Keeps this device's clock in step with the server's, whichever screen is shown.
  useStoreStatus();
  return (
    <>
      {/* First, so that a tap on a notification has the last word. */}
      <OpeningScreen />
      {started && <StoreLink />}
      {started && alarm}
      <Row grow gap="none" align="stretch">
        {expanded && <SideRail />}
        <Column grow>{children}</Column>
      </Row>
      {/* Last, so that the orders are asked for before the menu. */}
      {started && <OrderEntryLists />}
    </>
  );
}

function StoreLink(): null {
  useStoreLink();
  return null;
}

/** An app that starts with no address goes to the screen of this device's job. */
function OpeningScreen(): null {
  const [startedAt] = useState(usePathname());
  useEffect(() => {
    const { opens } = JOBS[usePreferences.getState().job];
    if (startedAt === '/' && opens !== '/') router.navigate(opens);
  }, [startedAt]);
  return null;
}

/** Keeps at hand what taking an order needs, so that its screen never opens on a spinner. */
function OrderEntryLists(): null {
  useTables();
  useCategories();
  useMenuItems();
  useOptionGroups();
  useDaysOff();
  return null;
}
