// The device's half of the push gateway. The server has `send`.
import { pushSchema, type PushGateway } from '@roq/domain';
import { create } from 'zustand';
import { notifier } from '@/device/notifications';
import type { NotificationPermission } from '@/device/notificationTypes';
import { deviceStorage } from '@/device/storage';
import { randomKey } from '@/lib/randomKey';
import { useConnection } from '@/state/connection';
import { useSession } from '@/state/session';
import { api } from './client';
import { onPush } from './events';

/** Null until the system has been asked. */
export const useNotificationPermission = create<NotificationPermission | null>(() => null);

/** For a device that only its socket can reach. */
function localToken(): string {
  const token = deviceStorage.getString('pushToken') ?? `local:${randomKey()}`;
  deviceStorage.set('pushToken', token);
  return token;
}

const HAS_SYSTEM_TOKEN = 'hasSystemToken';
let dropping: Promise<unknown> | undefined;

async function systemToken(): Promise<string | null> {
  await dropping;
  const token = await notifier.systemToken();
  if (token) deviceStorage.set(HAS_SYSTEM_TOKEN, true);
  return token;
}

/**
 * A server that missed the sign-out goes on pushing, so the phone gives up its address itself.
 * That can need the internet: after a failure, the next call tries again.
 */
export function stopPushesIfSignedOut(): void {
  if (dropping || useSession.getState().token || !deviceStorage.contains(HAS_SYSTEM_TOKEN)) return;
  dropping = notifier
    .dropSystemToken()
    .then(() => deviceStorage.remove(HAS_SYSTEM_TOKEN))
    .catch(() => undefined)
    .finally(() => (dropping = undefined));
}

export const pushGateway: Pick<PushGateway, 'register' | 'onReceive'> = {
  async register() {
    let permission = await notifier.permission();
    if (permission === 'undetermined' && notifier.asksUnprompted) permission = await notifier.ask();
    useNotificationPermission.setState(permission, true);
    if (permission === 'denied') return null;
    return (await systemToken()) ?? localToken();
  },

  onReceive(handler) {
    const stopSocket = onPush(handler);
    const stopRelay = notifier.onRemote(({ id, title, body, data }) => {
      // The socket has brought the same push already.
      if (useConnection.getState().socketLive) return;
      const known = pushSchema.shape.data.safeParse(data).data;
      if (known) handler({ id, title, body, data: known, createdAt: new Date().toISOString() });
    });
    return () => {
      stopSocket();
      stopRelay();
    };
  },
};

/** Tells the server where this device's pushes go. */
export async function registerDevice(): Promise<void> {
  const pushToken = await pushGateway.register();
  if (pushToken) await api.devices.register({ body: { pushToken } });
}

export async function allowNotifications(): Promise<void> {
  useNotificationPermission.setState(await notifier.ask(), true);
}
