import { File } from 'expo-file-system';

/** Null once the system has cleared the file from its cache. */
export async function photoForm(uri: string): Promise<FormData | null> {
  if (!new File(uri).exists) return null;
  const form = new FormData();
  // React Native streams a form's file from its address, and takes this shape in place of a Blob.
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
