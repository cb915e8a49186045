// "Offline" means that our server does not answer. One failed request proves little, so it only
// prompts a health check, and that check decides.
import { createApi, type Api } from '@roq/client';
import { backoff } from '@/lib/backoff';
import { useConnection } from '@/state/connection';
import { useSession } from '@/state/session';
import { api } from './client';
import { refetchEverything } from './queryClient';

const CHECK_TIMEOUT = 4_000;

let checking: AbortController | undefined;
let retry: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

function isHealthy(client: Api, signal?: AbortSignal): Promise<boolean> {
  return client.system.health({ signal, timeout: CHECK_TIMEOUT }).then(
    // A Wi-Fi sign-in page answers 200 too.
    (answer) => answer?.status === 'ok',
    () => false,
  );
}

export function isServerAt(serverUrl: string): Promise<boolean> {
  return isHealthy(createApi({ baseUrl: () => serverUrl, token: () => null }));
}

export function stopCheckingServer(): void {
  clearTimeout(retry);
  checking?.abort();
  checking = undefined;
}

/** Asks now, and goes on asking with backoff for as long as there is no answer. */
export async function checkServer(): Promise<void> {
  stopCheckingServer();
  if (!useSession.getState().serverUrl) return;
  const { signal } = (checking = new AbortController());
  const reachable = await isHealthy(api, signal);
  if (signal.aborted) return;
  checking = undefined;

  const recovered = reachable && !useConnection.getState().reachable;
  useConnection.setState({ reachable });
  if (reachable) failures = 0;
  else retry = setTimeout(checkServer, backoff(failures++));
  if (recovered) void refetchEverything();
}

/** A request failed, or the socket dropped. */
export function recheckIfOnline(): void {
  if (!checking && useConnection.getState().reachable) void checkServer();
}

/** Something got through, so there is no need to wait for the next check. */
export function recheckIfOffline(): void {
  if (!checking && !useConnection.getState().reachable) void checkServer();
}
