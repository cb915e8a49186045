// Orders arrive and move while a thumb is on its way down. These keep its target where it was.
import { useEffect, useState } from 'react';
import { create } from 'zustand';

const HOLD = 1200;
/** Longer than the gap between the two taps of a double tap. */
export const DOUBLE_TAP = 450;
/** Also covers a tap that was aimed before the change could be seen. */
const REST = 700;

const useHeld = create<boolean>(() => false);
let release: ReturnType<typeof setTimeout> | undefined;

/** Keeps every steady value as it is, until the finger has been away for a moment. */
export function holdSteady(): void {
  useHeld.setState(true, true);
  clearTimeout(release);
  release = setTimeout(() => useHeld.setState(false, true), HOLD);
}

/** Props for a view that holds things steady at each touch, and leaves the touch to its children. */
export const holdOnTouch = {
  onStartShouldSetResponderCapture(): boolean {
    holdSteady();
    return false;
  },
};

/** The bars above every screen: how tall they are, and how often that has moved the screen. */
export const useBars = create<{ height?: number; shifts: number }>(() => ({ shifts: 0 }));

/** A smaller change leaves a finger on its target. */
const NUDGE = 12;

export function noteBarsHeight(height: number | undefined): void {
  useBars.setState(({ height: before, shifts }) => {
    const moved = before !== undefined && height !== undefined && Math.abs(height - before) > NUDGE;
    return { height, shifts: moved ? shifts + 1 : shifts };
  });
}

/** `value`, or what it was when the present hold began. */
export function useSteady<T>(value: T): T {
  const [kept, keep] = useState(value);
  // A touch by itself renders nothing.
  const held = useHeld((holding) => holding && kept !== value);
  if (!held && kept !== value) keep(value);
  return held ? kept : value;
}

/**
 * True for `milliseconds` after `value` changes in a way that `counts`, by default in any way.
 * A new `subject`, such as another order in a recycled card, starts afresh.
 */
export function useJustChanged<T>(
  subject: string,
  value: T,
  milliseconds = REST,
  counts: (before: T, after: T) => boolean = () => true,
): boolean {
  const [seen, see] = useState({ subject, value, recent: false });
  if (seen.subject !== subject) see({ subject, value, recent: false });
  else if (seen.value !== value) see({ subject, value, recent: counts(seen.value, value) });

  useEffect(() => {
    if (!seen.recent) return;
    const timer = setTimeout(() => see({ ...seen, recent: false }), milliseconds);
    return () => clearTimeout(timer);
  }, [seen, milliseconds]);
  return seen.recent;
}
