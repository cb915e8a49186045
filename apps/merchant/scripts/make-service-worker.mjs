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

// There is no runtime caching, so the API's answers never pass through a cache.
const { warnings } = await generateSW({
  globDirectory: folder,
  // The packages' fonts and the QR decoder lie under `.pnpm` and `node_modules`.
  globPatterns: ['_expo/**', 'assets/**', 'assets/**/.pnpm/**'],
  globIgnores: ['**/*.{br,gz,map}'],
  dontCacheBustURLsMatching: /./,
  maximumFileSizeToCacheInBytes: 20_000_000,
  navigateFallback: page,
  importScripts: ['sw-routes.js'],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: join(folder, 'sw.js'),
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));
