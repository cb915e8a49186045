/* global self */
// Sends the API's requests straight to the network, where the browser can. In Chromium, one that
// passes through the old worker while it stops would hold the new one back for minutes.
self.addEventListener('install', (event) => {
  const ownFiles = { urlPattern: `${self.registration.scope}*` };
  event.addRoutes?.([
    { condition: { requestDestination: 'image' }, source: 'fetch-event' },
    { condition: { not: ownFiles }, source: 'network' },
  ]);
});
