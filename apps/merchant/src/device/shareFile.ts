import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface SharedFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8 when it is text. */
  content: string | Uint8Array<ArrayBuffer>;
}

/** Hands a file to the system's share sheet. */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // A name can hold a table's, such as "7/8", which must not be read as a path or an address.
  const file = new File(Paths.cache, name.replace(/[\\/:*?"<>|#%]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
