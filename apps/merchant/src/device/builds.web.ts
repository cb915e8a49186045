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

/** The names of a build's scripts hold a hash of their content. */
async function lookForNewBuild(): Promise<void> {
  const answer = await fetch(`${process.env.EXPO_BASE_URL}/`, { cache: 'no-store' });
  const served = new DOMParser().parseFromString(await answer.text(), 'text/html');
  const running = Array.from(document.scripts, (script) => script.getAttribute('src'));
  const isNew = (script: Element): boolean => !running.includes(script.getAttribute('src'));
  if (answer.ok && Array.from(served.querySelectorAll('script[src*="/_expo/"]')).some(isNew))
    offerNewBuild();
}

/** Without a worker, as on plain HTTP, the console loads from the server each time. */
export function keepBuildOffline(): void {
  const workers = navigator.serviceWorker;
  if (__DEV__) return;
  if (!workers) return void setInterval(() => lookForNewBuild().catch(() => undefined), MINUTE);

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
