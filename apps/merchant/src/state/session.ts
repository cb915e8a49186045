import { create } from 'zustand';
import { host } from '@/device/host';
import { accountStorage, deviceStorage } from '@/device/storage';
import { tokenVault } from '@/device/tokenVault';

interface Session {
  /** An origin, with no slash at the end. Empty until a phone has been told where its server is. */
  serverUrl: string;
  token: string | null;
}

function savedSession(): Session {
  const savedUrl = host.ownServer ?? deviceStorage.getString('serverUrl');
  return {
    serverUrl: savedUrl ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    // The iOS keychain outlives an uninstall. A token is sent only to the server that issued it.
    token: savedUrl ? tokenVault.read('session') : null,
  };
}

export const useSession = create<Session>(savedSession);

export function chooseServer(serverUrl: string): void {
  endSession();
  deviceStorage.set('serverUrl', serverUrl);
  useSession.setState({ serverUrl });
}

export function beginSession(token: string): void {
  if (useSession.getState().token) useSession.setState({ token: null });
  accountStorage.clearAll();
  deviceStorage.set('serverUrl', useSession.getState().serverUrl);
  tokenVault.write('session', token);
  useSession.setState({ token });
}

/** Forgets the token and everything that this device kept for the account. */
export function endSession(): void {
  tokenVault.erase('session');
  useSession.setState({ token: null });
  accountStorage.clearAll();
}

/** For state that lives in memory and must not pass to the next person who signs in. */
export function onSessionEnd(forget: () => void): void {
  useSession.subscribe(({ token }, before) => {
    if (before.token && !token) forget();
  });
}
