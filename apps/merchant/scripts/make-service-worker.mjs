// Adds the service worker that lets the web console load while its server is down.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const folder = process.argv[2];

// Every other file has its hash in its name. With the page named so too, a server that has moved
// on to another build fails the worker's installation, rather than lend it a page of that build.
const html = await readFile(join(folder, 'index.html'));
const page = `_expo/page-${createHash('sha256').update(html).digest('hex').slice(0, 32)}.html`;
await writeFile(join(folder, page), html);

const { warnings } = await generateSW({
  globDirectory: folder,
  // The packages' fonts and the QR decoder lie under `.pnpm` and `node_modules`.
  globPatterns: ['_expo/**', 'assets/**', 'assets/**/.pnpm/**'],
  globIgnores: ['**/*.{br,gz,map}'],
  dontCacheBustURLsMatching: /./,
  maximumFileSizeToCacheInBytes: 20_000_000,
  navigateFallback: page,
  // Of the API's answers only photos are kept, in a cache that signing out deletes.
  runtimeCaching: [
    {
      urlPattern: /\/media\//,
      handler: 'CacheFirst',
      options: { cacheName: 'photos', expiration: { maxEntries: 2000 } },
    },
  ],
  importScripts: ['sw-routes.js'],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: join(folder, 'sw.js'),
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
