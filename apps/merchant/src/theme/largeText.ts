import { useWindowDimensions } from 'react-native';

/** A phone scales text and not boxes, so from this size on, neighbours in a row stack. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale >= 1.3;
}
