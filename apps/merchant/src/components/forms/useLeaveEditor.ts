import { useNavigation, type Href } from 'expo-router';
import { useState } from 'react';
import { useUnsavedGuard } from '@/components/ui';
import { goBack } from '@/lib/navigation';

/** Guards unsaved input. `leave` is for after a save or a delete, and asks nothing. */
export function useLeaveEditor(
  dirty: boolean,
  fallback: Href,
): { left: boolean; leave: () => void } {
  const navigation = useNavigation();
  const release = useUnsavedGuard(dirty);
  const [left, setLeft] = useState(false);

  function leave(): void {
    release();
    // A slow save can end after its editor was left, and must not close some other screen.
    if (!navigation.isFocused()) return;
    setLeft(true);
    goBack(fallback);
  }

  return { left, leave };
}
