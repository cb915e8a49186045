import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

export interface MenuFile {
  name: string;
  /** Undefined when the system does not say. */
  bytes?: number;
  form: () => FormData;
}

function formOf(uri: string): FormData {
  const form = new FormData();
  // React Native streams a form's file from its address, and takes this shape in place of a Blob.
  form.append('file', { uri, name: 'menu', type: 'application/octet-stream' } as unknown as Blob);
  return form;
}

/** Any file can be picked, since Android's apps disagree on a CSV's type. Null if none was. */
export async function pickMenuFile(): Promise<MenuFile | null> {
  const [asset] = (await getDocumentAsync()).assets ?? [];
  return asset ? { name: asset.name, bytes: asset.size, form: () => formOf(asset.uri) } : null;
}

export function pastedForm(text: string): FormData {
  const file = new File(Paths.cache, 'pasted-menu.txt');
  file.create({ overwrite: true });
  file.write(text);
  return formOf(file.uri);
}
