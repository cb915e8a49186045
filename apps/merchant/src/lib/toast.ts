import Toast from 'react-native-toast-message';

export type NoticeTone = 'success' | 'info' | 'error';

export interface ToastOptions {
  detail?: string;
  /** One follow-up, such as Undo or Retry. */
  action?: { label: string; onPress: () => void };
}

let hiding: ReturnType<typeof setTimeout> | undefined;

function show(type: NoticeTone, text1: string, options: ToastOptions = {}): void {
  const needsReading = type === 'error' || options.action !== undefined;
  Toast.show({ type, text1, props: options, autoHide: false });
  // The library restarts its own timer a render late, so the last notice's could hide this one.
  clearTimeout(hiding);
  hiding = setTimeout(() => Toast.hide(), needsReading ? 6000 : 3000);
}

/** Short notices. Errors, and notices with an action, stay longer. */
export const toast = {
  success: (message: string, options?: ToastOptions): void => show('success', message, options),
  info: (message: string, options?: ToastOptions): void => show('info', message, options),
  error: (message: string, options?: ToastOptions): void => show('error', message, options),
};
