import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useJustChanged } from '@/components/orders/steadiness';

export const DOUBLE_TAP = 500;

/** Lets no tap through for a moment after `watch` changes: it was aimed at what stood here before. */
export function TapShield({ watch, style, ...rest }: ViewProps & { watch: unknown }): ReactElement {
  const shielded = useJustChanged('', watch, DOUBLE_TAP);
  return <View {...rest} style={[style, shielded && styles.shielded]} />;
}

const styles = StyleSheet.create({ shielded: { pointerEvents: 'none' } });
