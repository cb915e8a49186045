// Puts .br and .gz twins beside the files of a web build, which the server then sends as they are.
// Browsers accept Brotli only over HTTPS, so a shop's plain network needs the gzip.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const folder = process.argv[2]!;
const names = await readdir(folder, { recursive: true });

await Promise.all(
  names
    .filter((name) => /\.(js|css|wasm|ttf)$/.test(name))
    .map(async (name) => {
      const file = join(folder, name);
      const bytes = await readFile(file);
      const params = { [constants.BROTLI_PARAM_QUALITY]: 10 };
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
);
