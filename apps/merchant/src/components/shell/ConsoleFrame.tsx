import type { ReactElement, ReactNode } from 'react';
import { useCategories, useMenuItems, useOptionGroups, useTables } from '@/api/lists';
import { useStoreStatus } from '@/api/storeStatus';
import { AccountLoading } from '@/components/account/AccountLoading';
import { Column, Row } from '@/components/ui';
import { useAccount } from '@/state/account';
import { useStoreLink } from '@/sync/useStoreLink';
import { useWidthClass } from '@/theme';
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
  useStoreLink();
  // Keeps this device's clock in step with the server's, whichever screen is shown.
  useStoreStatus();
  return (
    <>
      {alarm}
      <Row grow gap="none" align="stretch">
        {expanded && <SideRail />}
        <Column grow>{children}</Column>
      </Row>
      {/* Last, so that the orders are asked for before the menu. */}
      <OrderEntryLists />
    </>
  );
}

/** Keeps at hand what taking an order needs, so that its screen never opens on a spinner. */
function OrderEntryLists(): null {
  useTables();
  useCategories();
  useMenuItems();
  useOptionGroups();
  return null;
}
