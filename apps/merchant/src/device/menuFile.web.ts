import { getDocumentAsync } from 'expo-document-picker';
import type { MenuFile } from './menuFile';

function formOf(content: Blob): FormData {
  const form = new FormData();
  form.append('file', content, 'menu');
  return form;
}

export async function pickMenuFile(): Promise<MenuFile | null> {
  const { assets } = await getDocumentAsync({
    type: ['.csv', '.tsv', '.txt', '.xlsx'],
    base64: false,
  });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, bytes: file.size, form: () => formOf(file) } : null;
}

export function pastedForm(text: string): FormData {
  return formOf(new Blob([text]));
}
