import type { Notice, NotificationPermission, Notifier } from './notificationTypes';

const shown = new Map<string, Notification>();
const openHandlers = new Set<(data: Notice['data']) => void>();

function permission(): NotificationPermission {
  if (!window.isSecureContext || !('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function withdraw(id: string): Promise<void> {
  shown.get(id)?.close();
  shown.delete(id);
}

export const notifier: Notifier = {
  asksUnprompted: false,
  permission: async () => permission(),
  async ask() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },
  systemAddress: async () => ({ lacking: 'browser' }),
  dropSystemToken: async () => undefined,
  async show({ id, title, body, data }) {
    if (permission() !== 'granted') return;
    await withdraw(id);
    try {
      const notification = new Notification(title, { body, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        void withdraw(id);
        openHandlers.forEach((handler) => handler(data));
      };
      shown.set(id, notification);
    } catch {
      // Chrome on Android shows notifications only from a service worker. The alarm still rings.
    }
  },
  withdraw,
  withdrawAll: async () => void (await Promise.all([...shown.keys()].map(withdraw))),
  async setBadge(count) {
    const title = document.title.replace(/^\(\d+\) /, '');
    document.title = count > 0 ? `(${count}) ${title}` : title;
    // Only an installed page has an icon to put a badge on.
    await navigator.setAppBadge?.(count).catch(() => undefined);
  },
  onRemote: () => () => undefined,
  onOpened(handler) {
    openHandlers.add(handler);
    return () => openHandlers.delete(handler);
  },
};
