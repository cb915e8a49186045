import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Covers its parent and takes every tap. A phone drops an empty view unless it is told not to. */
export function TapCatcher(): ReactElement {
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
