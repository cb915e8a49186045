import { shareFile } from '@/device/shareFile';

export function shareCsv(name: string, text: string): Promise<void> {
  // Decoding a response may drop the byte-order mark, and Excel reads UTF-8 only after one.
  return shareFile({ name, mimeType: 'text/csv', content: text.replace(/^\ufeff?/, '\ufeff') });
}
