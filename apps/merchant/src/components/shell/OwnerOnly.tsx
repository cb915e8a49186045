import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsOwner } from '@/api/store';

/** Sends staff who open an owner's screen by its address to the Dashboard. */
export function OwnerOnly({ children }: { children: ReactNode }): ReactNode {
  return useIsOwner() ? children : <Redirect href="/" />;
}
