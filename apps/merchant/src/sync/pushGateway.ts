// The device's half of the push gateway. The server has `send`.
import { pushSchema, type PushGateway } from '@roq/domain';
import { create } from 'zustand';
import { notifier } from '@/device/notifications';
import type { NotificationPermission, SystemAddress } from '@/device/notificationTypes';
import { deviceStorage } from '@/device/storage';
import { randomKey } from '@/lib/randomKey';
import { useConnection } from '@/state/connection';
import { onSessionEnd, useSession } from '@/state/session';
import { api } from './client';
import { onPush } from './events';

/** Null until the system has been asked. */
export const useNotificationPermission = create<NotificationPermission | null>(() => null);

/** What waking this device depends on. Each is undefined until the system or the server has said. */
export const useWakePath = create<{ address?: SystemAddress; relay?: boolean }>(() => ({}));
onSessionEnd(() => useWakePath.setState({}, true));

/** For a device that only its socket can reach. */
function localToken(): string {
  const token = deviceStorage.getString('pushToken') ?? `local:${randomKey()}`;
  deviceStorage.set('pushToken', token);
  return token;
}

const SYSTEM_TOKEN = 'systemToken';
let dropping: Promise<unknown> | undefined;

async function systemAddress(): Promise<SystemAddress> {
  await dropping;
  const address = await notifier.systemAddress();
  if ('token' in address) deviceStorage.set(SYSTEM_TOKEN, address.token);
  // A moment without the internet must not cost the phone the address that it has.
  const token = deviceStorage.getString(SYSTEM_TOKEN);
  return token && 'lacking' in address && address.lacking === 'answer' ? { token } : address;
}

/**
 * A server that missed the sign-out goes on pushing, so the phone gives up its address itself.
 * That can need the internet: after a failure, the next call tries again.
 */
export function stopPushesIfSignedOut(): void {
  if (dropping || useSession.getState().token || !deviceStorage.contains(SYSTEM_TOKEN)) return;
  dropping = notifier
    .dropSystemToken()
    .then(() => deviceStorage.remove(SYSTEM_TOKEN))
    .catch(() => undefined)
    .finally(() => (dropping = undefined));
}

export const pushGateway: Pick<PushGateway, 'register' | 'onReceive'> = {
  async register() {
    let permission = await notifier.permission();
    if (permission === 'undetermined' && notifier.asksUnprompted) permission = await notifier.ask();
    useNotificationPermission.setState(permission, true);
    if (permission === 'denied') return null;
    const address = await systemAddress();
    useWakePath.setState({ address });
    return 'token' in address ? address.token : localToken();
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
  if (!pushToken || !useSession.getState().token) return;
  try {
    const { relay } = await api.devices.register({ body: { pushToken } });
    useWakePath.setState({ relay });
  } catch {
    // It is made up for at the next return to the app, or when the server is back in reach.
    useWakePath.setState({ relay: undefined });
  }
}

export async function allowNotifications(): Promise<void> {
  useNotificationPermission.setState(await notifier.ask(), true);
}
