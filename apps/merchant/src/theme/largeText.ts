import { useWindowDimensions } from 'react-native';

/** A browser makes text large by zooming, which leaves a phone's window this narrow. */
const ZOOMED_BELOW = 340;

/** A phone scales text and not boxes, so from this size on, neighbours in a row stack. */
export function useLargeText(): boolean {
  const { fontScale, width } = useWindowDimensions();
  return fontScale >= 1.3 || width < ZOOMED_BELOW;
}
