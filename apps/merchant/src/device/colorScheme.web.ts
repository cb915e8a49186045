import { useSyncExternalStore } from 'react';

// Our own query. Chromium reports no change to one that was read in the meantime, and every screen
// that mounts reads react-native-web's.
const dark = matchMedia('(prefers-color-scheme: dark)');

function onChange(listener: () => void): () => void {
  dark.addEventListener('change', listener);
  return () => dark.removeEventListener('change', listener);
}

export function useColorScheme(): 'dark' | 'light' {
  return useSyncExternalStore(onChange, () => (dark.matches ? 'dark' : 'light'));
}
