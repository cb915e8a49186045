import { Platform } from 'react-native';
import { nativeError, onIos, phone } from './phone';

export const AndroidImportance = { NONE: 2, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };

const allowed = async () => ({
  granted: true,
  status: 'granted',
  canAskAgain: true,
  expires: 'never',
});
export const getPermissionsAsync = jest.fn(allowed);
export const requestPermissionsAsync = jest.fn(allowed);

const channels = new Map();
export const setNotificationChannelAsync = jest.fn(async (id, channel) => {
  if (!channels.has(id)) channels.set(id, { id, ...channel });
  return getNotificationChannelAsync(id);
});
export async function getNotificationChannelAsync(id) {
  const channel = channels.get(id) ?? null;
  const off = phone.alarmChannelOff && channel?.sound === 'alarm.wav';
  return off ? { ...channel, importance: AndroidImportance.NONE } : channel;
}

export const getDevicePushTokenAsync = jest.fn(async () => {
  if (phone.push === 'not built in') {
    throw onIos
      ? nativeError(
          'ERR_UNEXPECTED',
          'no valid “aps-environment” entitlement string found for application',
        )
      : nativeError(
          'E_REGISTRATION_FAILED',
          'Unable to get Firebase Messaging instance. Did you configure `googleServicesFile` path in app config?',
        );
  }
  if (phone.push === 'no internet') {
    if (onIos) await new Promise(() => undefined);
    throw nativeError('E_REGISTRATION_FAILED', 'Fetching the token failed: SERVICE_NOT_AVAILABLE');
  }
  return { type: Platform.OS, data: 'token' };
});
export const unregisterForNotificationsAsync = jest.fn(async () => null);

export const setNotificationHandler = jest.fn();
export const scheduleNotificationAsync = jest.fn(async ({ identifier }) => identifier);
export const dismissNotificationAsync = jest.fn(async () => undefined);
export const dismissAllNotificationsAsync = jest.fn(async () => undefined);
export const setBadgeCountAsync = jest.fn(async () => true);
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));

const receivers = new Set<(notification: object) => void>();
export const addNotificationReceivedListener = jest.fn((receiver) => {
  receivers.add(receiver);
  return { remove: () => void receivers.delete(receiver) };
});

/** Apple or Google delivers a relay's message to the app in front. */
export function deliverPush({ id = 'push', title = null, body = null, data }) {
  const trigger = onIos
    ? { type: 'push', payload: { aps: { alert: { title, body } }, body: data } }
    : { type: 'push', remoteMessage: { data, notification: { title, body } } };
  const request = { identifier: id, content: { title, body, data }, trigger };
  receivers.forEach((receiver) => receiver({ date: Date.now(), request }));
}
