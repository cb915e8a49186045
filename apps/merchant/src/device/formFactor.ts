import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

/** Android's own line between phones and tablets, on the screen's shorter side. */
const TABLET_FROM = 600;

function onResize(notify: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

/** By the whole screen, however it is held or split. It changes when a foldable is opened. */
export function useIsPhone(): boolean {
  return useSyncExternalStore(onResize, () => {
    const { width, height } = Dimensions.get('screen');
    return Math.min(width, height) < TABLET_FROM;
  });
}
