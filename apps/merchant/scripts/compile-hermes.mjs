// Has the phones' engine compile the bundles in a folder. `expo export` can, but its optimiser takes
// eight times as long, and the result is thrown away here.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const COMPILERS = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

const system = `${process.platform} ${process.arch}`;
if (!COMPILERS[system]) {
  console.warn(`No Hermes compiler is published for ${system}, so the bundles were not compiled.`);
  process.exit(0);
}

const reactNative = createRequire(import.meta.url).resolve('react-native/package.json');
const hermes = createRequire(reactNative).resolve('hermes-compiler/package.json');
const compiler = join(hermes, '../hermesc', COMPILERS[system]);

const folder = process.argv[2];
const bundles = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.js'));
if (bundles.length === 0) throw new Error(`There is no bundle in ${folder}.`);
for (const name of bundles) {
  const bundle = join(folder, name);
  execFileSync(compiler, ['-w', '-O0', '-emit-binary', '-out', `${bundle}.hbc`, bundle], {
    stdio: 'inherit',
  });
  console.log(`Hermes compiled ${name}`);
}
