import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { DOUBLE_TAP, useBars, useJustChanged } from './steadiness';
import { TapCatcher } from './TapCatcher';

/** Outlasts a button's own guard, so that a tap which gets through is never dropped. */
const SHIELDED = DOUBLE_TAP + 50;

/** Takes every tap for a moment after `watch` changes: it was aimed at what stood here before. */
export function TapShield({
  watch,
  children,
  ...rest
}: ViewProps & { watch: unknown }): ReactElement {
  const shielded = useJustChanged('', watch, SHIELDED);
  return (
    <View {...rest}>
      {children}
      {shielded && <TapCatcher />}
    </View>
  );
}

/** Takes the taps on its parent for a moment after a bar has pushed the screen down or let it up. */
export function ShiftShield(): ReactElement | null {
  const shifts = useBars((bars) => bars.shifts);
  return useJustChanged('', shifts, SHIELDED) ? <TapCatcher /> : null;
}
