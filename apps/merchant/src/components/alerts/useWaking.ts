import { Platform } from 'react-native';
import { useNotificationPermission, useWakePath } from '@/sync/pushGateway';

interface Waking {
  row: { label: string; tone: 'good' | 'accent' | 'quiet'; detail: string };
  /** A relayed push should reach this device. */
  expected?: boolean;
  /** Asking the system and the server again may give another answer. */
  mayChange?: boolean;
}

const PUSH_SERVICE = Platform.OS === 'ios' ? 'Apple' : 'Google';

function notWoken(why: string): Waking {
  return { row: { label: 'Not woken', tone: 'accent', detail: `${why} Keep the app open.` } };
}

/** Whether an order can wake this device when it is locked, or the first reason why it cannot. */
export function useWaking(): Waking {
  const permission = useNotificationPermission();
  const { address, relay } = useWakePath();
  const lacking = address && 'lacking' in address ? address : undefined;

  if (Platform.OS === 'web') return notWoken('A browser sleeps with the device.');
  if (lacking?.lacking === 'credentials') return notWoken('This app was built without push.');
  if (relay === false) return notWoken('Your server has no push relay.');
  if (permission && permission !== 'granted') return notWoken('Notifications are off.');
  if (lacking?.lacking === 'answer') {
    const said = lacking.error ? ` (${lacking.error})` : '';
    const why = `${PUSH_SERVICE} gave this device no address${said}. It needs the internet.`;
    return { ...notWoken(why), mayChange: true };
  }
  if (!address || !relay) {
    const detail = 'The server has not confirmed this device yet.';
    return { row: { label: 'Unknown', tone: 'quiet', detail }, mayChange: true };
  }
  const detail = "Through your server's push relay. Send a test alert to be sure.";
  return { row: { label: 'Set up', tone: 'good', detail }, expected: true };
}
