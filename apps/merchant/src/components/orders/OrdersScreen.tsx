import { channelSchema } from '@roq/domain';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useOpenOrders } from '@/api/lists';
import { NotificationsBanner } from '@/components/alerts/NotificationsBanner';
import { PausedBanner } from '@/components/store/PauseControl';
import { TablesView } from '@/components/tables/TablesView';
import { IconButton, Loaded, Screen } from '@/components/ui';
import { turnBoardTo, useBoard } from '@/state/board';
import { BoardOrders } from './BoardOrders';
import { BoardToolbar, useSegment } from './BoardToolbar';

/** `/orders?channel=takeout` turns the board once, and then leaves it to the user. */
function useChannelLink(): void {
  const linked = channelSchema.safeParse(useLocalSearchParams().channel).data;
  // The router's own `setParams` throws while the app is starting.
  const navigation = useNavigation();
  useEffect(() => {
    if (!linked) return;
    turnBoardTo(linked);
    navigation.setParams({ channel: undefined } as never);
  }, [linked, navigation]);
}

function BoardActions(): ReactElement {
  const channel = channelSchema.safeParse(useSegment()).data;
  const params = channel ? { channel } : {};
  return (
    <>
      <IconButton icon={ScanLine} label="Scan" onPress={() => router.navigate('/scan')} />
      <IconButton
        icon={Plus}
        label="New order"
        onPress={() => router.navigate({ pathname: '/orders/new', params })}
      />
    </>
  );
}

function Toolbar(): ReactElement {
  return (
    <>
      <NotificationsBanner />
      <PausedBanner of="orders" />
      <BoardToolbar orders={useOpenOrders().data ?? []} />
    </>
  );
}

/** Follows the toolbar a moment later, so that a tap or a keystroke shows before a list is built. */
function Board(): ReactElement {
  const orders = useOpenOrders();
  const query = useDeferredValue(useBoard((board) => board.query?.trim() ?? ''));
  const visit = useDeferredValue(useBoard((board) => board.visit));
  const segment = useDeferredValue(useSegment());
  if (segment === 'tables' && !query) return <TablesView />;
  return (
    <Loaded query={orders}>
      {(open) => (
        <BoardOrders
          orders={open}
          segment={segment === 'tables' ? 'all' : segment}
          query={query}
          visit={visit}
        />
      )}
    </Loaded>
  );
}

export function OrdersScreen(): ReactElement {
  useChannelLink();
  return (
    <Screen wide scroll={false} title="Orders" actions={<BoardActions />} toolbar={<Toolbar />}>
      <Board />
    </Screen>
  );
}
