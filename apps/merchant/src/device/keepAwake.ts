import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

/** Keeps the screen on while `wanted`. A browser may refuse, and then its own time-out applies. */
export function useScreenAwake(tag: 'service' | 'display', wanted: boolean): void {
  useEffect(() => {
    if (!wanted) return;
    const release = (): void => void deactivateKeepAwake(tag).catch(() => undefined);
    const hold = (): void => {
      // Android flags its window only for the first tag, and a tag can outlive the window.
      if (Platform.OS === 'android') release();
      activateKeepAwakeAsync(tag).catch(() => undefined);
    };
    hold();
    // A browser drops the lock whenever the page is hidden.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      returns.remove();
      release();
    };
  }, [wanted, tag]);
}
