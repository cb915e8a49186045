import { CHANNELS, type Channel } from '@roq/domain';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useOpenOrders } from '@/api/lists';
import { useHasTables } from '@/api/room';
import { NotificationsBanner } from '@/components/alerts/NotificationsBanner';
import { PausedBanner } from '@/components/store/PauseControl';
import { TablesView } from '@/components/tables/TablesView';
import { IconButton, Layer, Loaded, Screen } from '@/components/ui';
import { useSpareTime } from '@/lib/spareTime';
import { turnBoardTo, useBoard } from '@/state/board';
import { BoardOrders } from './BoardOrders';
import { BoardToolbar, useSegment } from './BoardToolbar';

function asChannel(value: unknown): Channel | undefined {
  return CHANNELS.find((channel) => channel === value);
}

/** `/orders?channel=takeout` turns the board once, and then leaves it to the user. */
function useChannelLink(): void {
  const linked = asChannel(useLocalSearchParams().channel);
  // The router's own `setParams` throws while the app is starting.
  const navigation = useNavigation();
  useEffect(() => {
    if (!linked) return;
    turnBoardTo(linked);
    navigation.setParams({ channel: undefined } as never);
  }, [linked, navigation]);
}

function BoardActions(): ReactElement {
  const channel = asChannel(useSegment());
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

/** The tables stay built behind the cards. */
function Tables({ shown }: { shown: boolean }): ReactElement | null {
  const [built, setBuilt] = useState(false);
  if (shown && !built) setBuilt(true);
  const hasTables = useHasTables() ?? false;
  useSpareTime(hasTables && !built, () => setBuilt(true));
  return built ? (
    <Layer concealed={!shown}>
      <TablesView shown={shown} />
    </Layer>
  ) : null;
}

/** The cards follow the toolbar a moment later, so that a tap or a keystroke shows first. */
function Board(): ReactElement {
  const orders = useOpenOrders();
  const typed = useBoard((board) => board.query?.trim() ?? '');
  const chosen = useSegment();
  const query = useDeferredValue(typed);
  const visit = useDeferredValue(useBoard((board) => board.visit));
  const segment = useDeferredValue(chosen);
  const hasCards = segment !== 'tables' || query !== '';
  const atTables = !hasCards || (chosen === 'tables' && !typed);
  return (
    <>
      {hasCards && (
        <Layer concealed={atTables}>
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
        </Layer>
      )}
      <Tables shown={atTables} />
    </>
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
