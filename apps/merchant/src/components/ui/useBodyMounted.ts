import { useDeferredValue, useEffect } from 'react';

let launching = true;

/**
 * False while a screen shows only its frame, which answers the tap that opened it. The app's first
 * screen answers no tap, so it comes whole.
 */
export function useBodyMounted(): boolean {
  useEffect(() => {
    launching = false;
  }, []);
  return useDeferredValue(true, launching);
}
