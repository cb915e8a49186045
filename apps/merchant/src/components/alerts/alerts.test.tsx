import { HOUR, MINUTE, routes } from '@roq/domain';
import { server } from '@test/fakeServer';
import { openKitchen } from '@test/kitchen';
import { phone } from '@test/native/phone';
import { anOrder, aStatus, aStore } from '@test/records';
import { pass } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { signOut } from '@/api/account';
import { haptics } from '@/device/haptics';
import { speaker } from '@/device/sound';
import { deviceStorage } from '@/device/storage';

const [a, b] = [
  anOrder({ number: '1' }),
  anOrder({ number: '2', channel: 'takeout', table: null }),
];
const player = Audio.createAudioPlayer('alarm.wav');
const ring = jest.spyOn(speaker, 'ring');
const stopRinging = jest.spyOn(speaker, 'stopRinging');
const play = jest.spyOn(speaker, 'play');
const buzz = jest.spyOn(haptics, 'warning');
const shown = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
const lastCall = (spy) => spy.mock.invocationCallOrder.at(-1) ?? 0;
const ringing = () => lastCall(ring) > lastCall(stopRinging);
const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

// On Android, a badge of 0 dismisses every notification.
const expectBadge = (count) =>
  expect(Notifications.setBadgeCountAsync.mock.lastCall).toEqual(
    Platform.OS === 'ios' ? [count] : undefined,
  );

const appStateListeners = new Set<(state: string) => void>();

async function moveTo(state) {
  AppState.currentState = state;
  await act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await pass(50);
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener: any) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  };
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
});

test('orders from before the app opened ring on any tab, in silent mode, until the last is accepted', async () => {
  const kitchen = await openKitchen('/menu', [a, b]);
  expect(ringing()).toBe(true);
  expect(Audio.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
  expect(player.volume).toBe(1);
  expect(screen.getByText('2 new orders')).toBeOnTheScreen();
  expectBadge(2);

  await kitchen.change(a, { state: 'accepted' });
  buzz.mockClear();
  await pass(6000);
  expect(ringing()).toBe(true);
  expect(buzz).toHaveBeenCalledTimes(2);

  await press(/new order.*View/);
  await screen.findByTestId('order-2');

  await kitchen.change(b, { state: 'accepted' });
  expect(ringing()).toBe(false);
  expect(player.pause).toHaveBeenCalled();
  expect(screen.queryByTestId('alarm')).toBeNull();
  expectBadge(0);
});

test('quiet lasts a minute, and ends early when another order comes', async () => {
  const kitchen = await openKitchen('/more', [a]);
  await press('Quiet for a minute');
  await pass(MINUTE - 1000);
  expect(ringing()).toBe(false);
  await pass(1000);
  expect(ringing()).toBe(true);

  await press('Quiet for a minute');
  expect(ringing()).toBe(false);
  await kitchen.change(b);
  expect(ringing()).toBe(true);
  await kitchen.change(b, { state: 'accepted' });
  expect(ringing()).toBe(true);
});

test('signing out offline stops the alarm, clears the notices and gives up the push token', async () => {
  await openKitchen('/more', [a]);
  const unregister = Notifications.unregisterForNotificationsAsync;
  unregister.mockRejectedValueOnce(new Error('No internet'));
  server.down = true;
  await act(async () => signOut());
  expect(ringing()).toBe(false);
  expectBadge(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  await moveTo('active');
  await moveTo('active');
  expect(unregister).toHaveBeenCalledTimes(2);
});

test('a refused audio session costs one ring, and the player is never left looping', async () => {
  player.play.mockImplementationOnce(() => {
    throw new Error('Session activation failed');
  });
  await openKitchen('/more', [a]);
  await pass(3000);
  expect(screen.getByText('1 new order')).toBeOnTheScreen();
  expect(player.play).toHaveBeenCalledTimes(2);
  expect(player.loop).toBeUndefined();
});

test('a tap that starts the app opens the order that the push names', async () => {
  const content = { data: { kind: 'new_order', orderId: b.id } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  await openKitchen('/', [a, b]);
  await screen.findByRole('heading', { name: 'Order 2' });
});

test('in the background, an order raises one notification, which leads to it and leaves with it', async () => {
  const kitchen = await openKitchen('/more');
  await moveTo('background');
  await kitchen.change(b);
  await kitchen.push('new_order', 'New order', b.id);
  expect(shown()).toEqual([
    {
      identifier: 'new-orders',
      content: expect.objectContaining({
        title: '1 new order',
        body: '#2 Takeout',
        sound: 'alarm.wav',
      }),
      trigger: Platform.OS === 'android' ? { channelId: 'new-orders-v1' } : null,
    },
  ]);
  await kitchen.push('order_reminder', 'Still waiting', b.id);
  expect(shown()).toHaveLength(2);

  await moveTo('active');
  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => onTap({ notification: { request: shown()[0] } }));
  await screen.findByTestId('order-2');

  Notifications.dismissNotificationAsync.mockClear();
  await kitchen.change(b, { state: 'accepted' });
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('new-orders');
  expect(shown()).toHaveLength(2);
});

test('with the socket down, a relayed push fetches its order, which then rings', async () => {
  const kitchen = await openKitchen('/more');
  await act(() => server.sockets.at(-1).onclose({ code: 1006 }));
  kitchen.save(a);
  const id = '00000000-0000-4000-8000-000000000000';
  const content = { title: 'New order', data: { kind: 'new_order', storeId: id, orderId: id } };
  const [onRemote] = Notifications.addNotificationReceivedListener.mock.lastCall;
  await act(() => onRemote({ request: { content, trigger: { type: 'push' } } }));
  await pass(50);
  expect(ringing()).toBe(true);
});

test('only a recent cancellation tells the kitchen to stop, and it stays until it is seen', async () => {
  const orders = ['1', '2', '3'].map((number) => anOrder({ number, state: 'preparing' }));
  const kitchen = await openKitchen('/more', orders);
  const ago = (milliseconds) => new Date(Date.now() - milliseconds).toISOString();
  kitchen.save(orders[0], { state: 'cancelled', archivedAt: ago(0) });
  kitchen.save(orders[1], { state: 'archived', archivedAt: ago(0) });
  kitchen.save(orders[2], { state: 'cancelled', archivedAt: ago(2 * HOUR) });
  await pass(11_000);
  await pass(20_000);
  expect(screen.getByText('#1 cancelled. Stop cooking it.')).toBeOnTheScreen();
  expect(play.mock.calls).toEqual([['cancelled', 1]]);
  await press('Got it');
  expect(screen.queryByTestId('cancellations')).toBeNull();
});

test("the device asks once its channels exist, and registers the system's token", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' });
  await openKitchen('/more');
  expect(server.sentTo(routes.devices.register)[0].body).toEqual({
    pushToken: `${Platform.OS}:token`,
  });
  const channels = Notifications.setNotificationChannelAsync;
  expect(lastCall(channels)).toBeLessThan(lastCall(Notifications.requestPermissionsAsync));
  expect(channels.mock.calls[0]).toEqual(
    Platform.OS === 'android'
      ? ['new-orders-v1', expect.objectContaining({ sound: 'alarm.wav' })]
      : undefined,
  );
});

test('a new Android phone, which reports a refusal before any question, is asked once', async () => {
  deviceStorage.clearAll();
  const refused = { granted: false, status: 'denied', canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(refused);
  Notifications.requestPermissionsAsync.mockResolvedValueOnce(refused);
  await openKitchen('/orders');
  await moveTo('active');
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('The store may miss orders.')).toBeOnTheScreen();
});

test('denied notifications warn until they are allowed in settings, and orders still ring', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'denied' });
  await openKitchen('/orders', [a]);
  expect(screen.getByText('The store may miss orders.')).toBeOnTheScreen();
  expect(server.sentTo(routes.devices.register)).toEqual([]);
  expect(ringing()).toBe(true);
  await press('Turn on');
  expect(Linking.openSettings).toHaveBeenCalled();

  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
  phone.push = 'not built in';
  await moveTo('active');
  expect(screen.queryByText('The store may miss orders.')).toBeNull();
  expect(server.sentTo(routes.devices.register)[0].body.pushToken).toMatch(/^local:/);
});

test('the screen stays awake past closing time, until every service is off', async () => {
  const kitchen = await openKitchen('/more');
  server.on(routes.stores.status, () => aStatus({ open: false, closedReason: 'outside_hours' }));
  await pass(MINUTE + 1000);
  expect(phone.staysAwake).toBe(true);
  await kitchen.emit('store', aStore({ services: { dineIn: false }, version: 2 }));
  expect(phone.staysAwake).toBe(false);
});
