// Bundles the `roq` command into dist/. Only what the root package depends on (native code and
// WebAssembly) stays outside, so an installed server runs the versions that were tested.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../../package.json';

rmSync('dist', { recursive: true, force: true });

const { metafile } = await build({
  entryPoints: ['src/cli/roq.ts', 'src/menu-import/workbook-reader.js'],
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  // The supervisor then loads none of the server.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: [...Object.keys(manifest.dependencies), 'pg-native'],
  metafile: true,
  logLevel: 'warning',
  banner: {
    js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
  },
});

const libraries = new Set(
  Object.keys(metafile.inputs).flatMap(
    (file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? [],
  ),
);
const notices = [...libraries].flatMap((folder) =>
  readdirSync(folder)
    .filter((file) => /^(licen[cs]e|notice)/i.test(file))
    .map((file) => `${folder.split('node_modules/').pop()}\n\n${readFileSync(join(folder, file))}`),
);
writeFileSync('dist/THIRD-PARTY-NOTICES.txt', notices.join(`\n${'-'.repeat(80)}\n`));
