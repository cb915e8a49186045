import { useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { useIsOwner } from '@/api/store';
import { goToTab } from '@/lib/navigation';

/** Sends staff who open an owner's screen by its address to the Dashboard. */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  const isOwner = useIsOwner();
  // A redirect would put a second set of tabs above the first.
  useFocusEffect(
    useCallback(() => {
      if (!isOwner) goToTab('/');
    }, [isOwner]),
  );
  return isOwner ? children : null;
}
