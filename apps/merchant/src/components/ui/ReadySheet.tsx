import { IsRestoringProvider } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useSpareTime } from '@/lib/spareTime';
import { Raised } from './Overlay';

interface ReadySheetProps {
  open: boolean;
  /** A function, so that not even its code is loaded before there is time. */
  children: () => ReactElement;
}

/** A sheet that is built ahead, so that opening it only raises it. Each opening gets a fresh one. */
export function ReadySheet({ open, children }: ReadySheetProps): ReactNode {
  const [ready, setReady] = useState(false);
  if (open && ready) setReady(false);
  useSpareTime(!open && !ready, () => setReady(true));
  // Its queries ask for nothing and follow nothing until it is on its way up.
  const resting = useDeferredValue(ready);
  if (!open && !ready) return null;
  return (
    <Raised value={open}>
      <IsRestoringProvider value={ready || resting}>{children()}</IsRestoringProvider>
    </Raised>
  );
}
