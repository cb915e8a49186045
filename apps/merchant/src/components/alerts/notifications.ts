// What this device does about pushes, and how it alerts from the background.
import { countOf, orderHeading, type Order, type Push } from '@roq/domain';
import { router } from 'expo-router';
import { AppState } from 'react-native';
import { watchOpenOrders } from '@/api/orderWatch';
import { isNew } from '@/components/orders/board';
import { haptics } from '@/device/haptics';
import { notifier } from '@/device/notifications';
import type { Notice } from '@/device/notificationTypes';
import { speaker } from '@/device/sound';
import type { SoundName } from '@/device/soundFiles';
import { goToTab } from '@/lib/navigation';
import { toast } from '@/lib/toast';
import { useConnection } from '@/state/connection';
import { usePreferences } from '@/state/preferences';
import { pushGateway } from '@/sync/pushGateway';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { showOrder } from './showOrder';

/** One notification stands for all the new orders, and leaves with the last of them. */
const NEW_ORDERS = 'new-orders';

export function inBackground(): boolean {
  return AppState.currentState === 'background';
}

export function sound(name: SoundName): void {
  speaker.play(name, usePreferences.getState().alarmVolume);
  haptics.warning();
}

function announce(waiting: Order[]): void {
  const [oldest] = waiting;
  if (!oldest || !inBackground()) return;
  void notifier.show({
    id: NEW_ORDERS,
    title: countOf(waiting.length, 'new order'),
    body: waiting
      .slice(0, 4)
      .map((order) => `#${order.number} ${orderHeading(order)}`)
      .join('\n'),
    data: { kind: 'new_order', orderId: oldest.id },
  });
}

/** In front, all but a test have a sound of their own, which does not depend on the push. */
function tell(push: Push): void {
  const isTest = push.data.kind === 'test';
  if (inBackground() || isTest) void notifier.show(push);
  if (!isTest) return;
  sound('alarm');
  toast.info(push.title, { detail: push.body });
}

/** Returns the function that stops it, and clears what it left on the device. */
export function startNotifications(): () => void {
  let waiting: Order[] = [];

  function onOrders(orders: Order[]): void {
    const before = waiting;
    waiting = orders.filter(isNew);
    void notifier.setBadge(waiting.length);
    if (waiting.length === 0) void notifier.withdraw(NEW_ORDERS);
    if (waiting.some(({ id }) => !before.some((known) => known.id === id))) announce(waiting);
  }

  function onPush(push: Push): void {
    const { kind, orderId } = push.data;
    const known = waiting.some(({ id }) => id === orderId);
    const reminder = kind === 'order_reminder';
    // A push only hints at an order. The list makes the card and the sound, so they come together.
    if (orderId && (!useConnection.getState().socketLive || (reminder && !known))) {
      void queryClient.invalidateQueries({ queryKey: keys.list('order') });
    }
    if (reminder) announce(waiting);
    else if (kind !== 'new_order') tell(push);
  }

  function onOpened({ kind, orderId }: Notice['data']): void {
    const named = waiting.find(({ id }) => id === orderId);
    if (kind === 'reservation_request') goToTab('/reservations');
    // It is no longer new, or a relay has woken the app before the list has it.
    else if (orderId && !named) router.push(`/orders/${encodeURIComponent(orderId)}`);
    else if (kind !== 'test') showOrder(named ?? waiting[0]);
  }

  const leaving = AppState.addEventListener('change', () => announce(waiting));
  const stops = [
    watchOpenOrders(onOrders),
    pushGateway.onReceive(onPush),
    notifier.onOpened(onOpened),
  ];
  return () => {
    leaving.remove();
    stops.forEach((stop) => stop());
    void notifier.setBadge(0);
    void notifier.withdrawAll();
  };
}
