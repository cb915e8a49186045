import { router, useNavigation, type Href } from 'expo-router';
import { useState } from 'react';
import { useUnsavedGuard } from '@/components/ui';

/** Guards unsaved input. After a save or a delete, `leave` shows the list and asks nothing. */
export function useLeaveEditor(dirty: boolean, list: Href): { left: boolean; leave: () => void } {
  const navigation = useNavigation();
  const release = useUnsavedGuard(dirty);
  const [left, setLeft] = useState(false);

  function leave(): void {
    release();
    // A slow save can end after its editor was left, and must not close some other screen.
    if (!navigation.isFocused()) return;
    setLeft(true);
    router.dismissTo(list);
  }

  return { left, leave };
}
