// expo-file-system brings its own stand-in, in memory. The others keep their files in it.
import { File, Paths } from 'expo-file-system';

let files = 0;

export function cacheFile(folder: string, extension: string, content: string | Uint8Array) {
  const file = new File(Paths.cache, folder, `${++files}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

export const bytesAt = async (uri: string) => Buffer.from(await new File(uri).bytes());
export const fileExists = (uri: string) => uri.startsWith('file:') && new File(uri).exists;
