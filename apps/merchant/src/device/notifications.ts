import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notice, NotificationPermission, Notifier } from './notificationTypes';
import { systemAddress } from './pushAddress';
import { deviceStorage } from './storage';

// Android fixes a channel's sound when the channel is made, so a new sound needs a new id.
const ALARM = { channelId: 'new-orders-v1', name: 'New orders', sound: 'alarm.wav' };
const CHIME = { channelId: 'updates-v1', name: 'Other updates', sound: 'chime.wav' };
const ALARMING: unknown[] = ['new_order', 'order_reminder', 'order_cancelled', 'test'];
const ASKED = 'askedForNotifications';

// In front, the app sounds its own alarm. Only a test is meant to be seen as a notification too.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const shown = request.content.data?.kind === 'test';
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      shouldPlaySound: false,
      shouldSetBadge: false,
    };
  },
});

/** Android 13 and later ask for permission only once a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { channelId, name, sound } of [ALARM, CHIME]) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name,
      sound,
      importance: Notifications.AndroidImportance.MAX,
      vibrationPattern: [0, 400, 200, 400],
      // The alarm volume stays up when the ringer is turned down.
      audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
    });
  }
}

/** Android's settings can switch off one channel, and leave the app's permission on. */
async function isAlarmChannelOff(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(ALARM.channelId);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function permissionOf(
  answer: Notifications.NotificationPermissionsStatus,
): Promise<NotificationPermission> {
  // Not `granted`, which Android leaves true while its settings have notifications off.
  if (answer.status === 'granted') return (await isAlarmChannelOff()) ? 'denied' : 'granted';
  if (answer.status !== 'denied') return 'undetermined';
  // Android 13 and later give the same answer before their first question as after one refusal.
  return answer.canAskAgain && !deviceStorage.getBoolean(ASKED) ? 'undetermined' : 'denied';
}

function noticeOf({ request: { identifier, content } }: Notifications.Notification): Notice {
  const { title, body, data } = content;
  return { id: identifier, title: title ?? '', body: body ?? '', data: data ?? {} };
}

export const notifier: Notifier = {
  asksUnprompted: true,
  async permission() {
    await createChannels();
    return permissionOf(await Notifications.getPermissionsAsync());
  },
  async ask() {
    await createChannels();
    deviceStorage.set(ASKED, true);
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  systemAddress,
  dropSystemToken: () => Notifications.unregisterForNotificationsAsync(),
  async show({ id, title, body, data }) {
    const { channelId, sound } = ALARMING.includes(data.kind) ? ALARM : CHIME;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },
  withdraw: (id) => Notifications.dismissNotificationAsync(id),
  withdrawAll: () => Notifications.dismissAllNotificationsAsync(),
  async setBadge(count) {
    // Android's dot follows the notifications, and a count of 0 there would dismiss them all.
    if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
  },
  onRemote(handler) {
    const subscription = Notifications.addNotificationReceivedListener((notification) => {
      const { trigger } = notification.request;
      if (trigger && 'type' in trigger && trigger.type === 'push') handler(noticeOf(notification));
    });
    return () => subscription.remove();
  },
  onOpened(handler) {
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      handler(noticeOf(response.notification).data);
    }
    // The tap that started the app came before anyone was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
