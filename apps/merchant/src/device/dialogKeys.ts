import { BackHandler, Keyboard, type View } from 'react-native';

/** Listens for Android's Back. The handler says whether it took the press. */
export function onDismissKey(handler: () => boolean): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
  return () => subscription.remove();
}

/** A dialog's ref: the keyboard of one of its fields leaves with it. */
export function focusDialog(dialog: View | null): void {
  if (!dialog) Keyboard.dismiss();
}

/** The keyboard of a field beneath would cover a dialog that opens above it. */
export function makeRoomForDialog(): void {
  Keyboard.dismiss();
}
