import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { useUnsavedGuard } from '@/components/ui';
import { useLeave } from '@/lib/useLeave';

/** Guards unsaved input. After a save or a delete, `leave` shows the list and asks nothing. */
export function useLeaveEditor(dirty: boolean, list: Href): { left: boolean; leave: () => void } {
  const release = useUnsavedGuard(dirty);
  const [left, setLeft] = useState(false);
  const showList = useLeave(() => {
    setLeft(true);
    router.dismissTo(list);
  });

  function leave(): void {
    release();
    showList();
  }

  return { left, leave };
}
