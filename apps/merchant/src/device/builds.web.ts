// The service worker holds one whole build. A new one waits beside it until a page switches.
import { MINUTE } from '@roq/domain';
import { create } from 'zustand';

let registration: ServiceWorkerRegistration | undefined;

export const useNewBuildReady = create<boolean>(() => false);

export function switchToNewBuild(): void {
  const waiting = registration?.waiting;
  // Another tab has made the switch.
  if (!waiting) return location.reload();
  waiting.addEventListener('statechange', () => waiting.state === 'activated' && location.reload());
  waiting.postMessage({ type: 'SKIP_WAITING' });
}

function offerWaitingBuild(): void {
  // The very first worker waits for a moment too, with none before it.
  if (!registration?.waiting || !registration.active) return;
  // A reload mutes the alarm until the next tap, so a page that is in use chooses its own moment.
  if (navigator.userActivation?.hasBeenActive === false) switchToNewBuild();
  else useNewBuildReady.setState(true, true);
}

function watchForBuilds(registered: ServiceWorkerRegistration): void {
  registration = registered;
  const follow = (): void =>
    registered.installing?.addEventListener('statechange', offerWaitingBuild);
  registered.addEventListener('updatefound', follow);
  follow();
  offerWaitingBuild();
  // By itself a browser looks only when a page loads, and a counter's page stays open for weeks.
  setInterval(() => registered.update().catch(() => undefined), MINUTE);
}

/** Without a worker, as on plain HTTP, the console loads from the server each time. */
export function keepBuildOffline(): void {
  if (__DEV__) return;
  navigator.serviceWorker
    ?.register(`${process.env.EXPO_BASE_URL}/sw.js`)
    .then(watchForBuilds)
    .catch(() => undefined);
}
