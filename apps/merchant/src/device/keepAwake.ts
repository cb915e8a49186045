import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** Keeps the screen on while `wanted`. A browser may refuse, and then its own time-out applies. */
export function useScreenAwake(wanted: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!wanted) return;
    const hold = (): void => void activateKeepAwakeAsync(tag).catch(() => undefined);
    hold();
    // A browser drops the lock whenever the page is hidden.
    const returns = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      returns.remove();
      deactivateKeepAwake(tag).catch(() => undefined);
    };
  }, [wanted, tag]);
}
