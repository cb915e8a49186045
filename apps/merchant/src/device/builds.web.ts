// The service worker holds one whole build. A new one takes over once it has all of its files.
import { MINUTE } from '@roq/domain';
import { create } from 'zustand';

export const useNewBuildReady = create<boolean>(() => false);

export function switchToNewBuild(): void {
  location.reload();
}

function offerNewBuild(): void {
  // A reload can mute the alarm until the next tap, so a page in use chooses its own moment.
  if (navigator.userActivation?.hasBeenActive === false) switchToNewBuild();
  else useNewBuildReady.setState(true, true);
}

/** Without a worker, as on plain HTTP, the console loads from the server each time. */
export function keepBuildOffline(): void {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;

  let earlier = workers.controller;
  workers.addEventListener('controllerchange', () => {
    if (earlier) offerNewBuild();
    earlier = workers.controller;
  });
  workers
    .register(`${process.env.EXPO_BASE_URL}/sw.js`)
    // By itself a browser looks when a page loads, and a counter's page stays open for weeks.
    .then((registration) => setInterval(() => registration.update().catch(() => undefined), MINUTE))
    .catch(() => undefined);
}
