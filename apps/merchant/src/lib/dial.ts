import { plainText } from '@roq/domain';
import { openURL } from 'expo-linking';
import { toast } from './toast';

export function dial(typed: string): void {
  // What follows the number, such as "ext. 4", must not be dialled as part of it.
  const [number = ''] = /\+?\d[\d\s().\-/]*/.exec(plainText(typed)) ?? [];
  openURL(`tel:${number.replace(/[^\d+]/g, '')}`).catch(() =>
    toast.error('This device cannot make calls', { detail: typed }),
  );
}
