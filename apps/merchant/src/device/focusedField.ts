import {
  Platform,
  TextInput,
  type HostInstance,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

const MARGIN = 16;

/**
 * The `onLayout` of a scroller with fields. The keyboard shrinks it, and iOS alone then leaves the
 * focused field out of view. `automaticallyAdjustKeyboardInsets` would lift the field only to the
 * keyboard's edge, where the screen's footer covers it.
 */
export function revealFocusedField({ currentTarget }: LayoutChangeEvent): void {
  if (Platform.OS !== 'ios') return;
  const scroller = currentTarget as HostInstance & ScrollView;
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scroller.contains(field)) return;
  const hidden = field.getBoundingClientRect().bottom - scroller.getBoundingClientRect().bottom;
  if (hidden > 0) scroller.scrollTo({ y: scroller.scrollTop + hidden + MARGIN });
}
