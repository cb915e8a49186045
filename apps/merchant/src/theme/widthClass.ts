import { useWindowDimensions } from 'react-native';

/** A phone, a small tablet or a turned phone, and a screen with room for a rail and columns. */
export type WidthClass = 'compact' | 'medium' | 'expanded';

export function useWidthClass(): WidthClass {
  const { width } = useWindowDimensions();
  if (width < 600) return 'compact';
  return width < 900 ? 'medium' : 'expanded';
}
