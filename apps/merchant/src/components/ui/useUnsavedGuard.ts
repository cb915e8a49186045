import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { warnBeforeUnload } from '@/device/unload';
import { confirmDiscard } from './confirm';

/**
 * Asks before a screen with unsaved input is left. Call the returned function after a save or a
 * delete, just before navigating away, to leave without the question.
 */
export function useUnsavedGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    released.current = false;
    return dirty ? warnBeforeUnload() : undefined;
  }, [dirty]);

  return () => {
    released.current = true;
  };
}
