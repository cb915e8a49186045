import { use, useDeferredValue } from 'react';
import { InReach } from './Tappable';

/** What is out of sight follows its data at leisure, so that it never holds up what shows. */
export function useUnhurried<T>(value: T): T {
  const inReach = use(InReach);
  const lagging = useDeferredValue(value);
  return value === lagging || inReach() ? value : lagging;
}
