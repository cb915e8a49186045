import { useWindowDimensions } from 'react-native';

/** A phone, a small tablet or a turned phone, and a screen with room for a rail and columns. */
export type WidthClass = 'compact' | 'medium' | 'expanded';

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions();
  if (width < 600) return 'compact';
  return width < 900 ? 'medium' : 'expanded';
}

/** How many tiles stand side by side. Larger text needs wider ones. */
export function useColumns(usual: Record<WidthClass, number>): number {
  const { fontScale } = useWindowDimensions();
  return Math.max(1, Math.round(usual[useWidthClass()] / Math.max(1, fontScale)));
}
