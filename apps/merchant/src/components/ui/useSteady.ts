import { useState } from 'react';
import { useTapping } from '@/lib/tapGuard';

/** `value`, or what it was when the present run of taps began, so that the next target stays put. */
export function useSteady<T>(value: T): T {
  const [kept, keep] = useState(value);
  // A tap by itself renders nothing.
  const held = useTapping((tapping) => tapping && kept !== value);
  if (!held && kept !== value) keep(value);
  return held ? kept : value;
}
