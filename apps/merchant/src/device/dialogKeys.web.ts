/** Listens for Escape. The handler says whether it took the press. */
export function onDismissKey(handler: () => boolean): () => void {
  function listener(event: KeyboardEvent): void {
    if (event.key === 'Escape' && handler()) event.stopImmediatePropagation();
  }
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}

const openers: (HTMLElement | null)[] = [];

/** A dialog's ref: moves the focus into it, and back to its opener when it closes. */
export function focusDialog(dialog: HTMLElement | null): void {
  if (dialog) {
    openers.push(document.activeElement as HTMLElement | null);
    if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
    return;
  }
  const opener = openers.pop();
  // The opener is inert until the next paint.
  requestAnimationFrame(() => {
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  });
}

/** Moving the focus to the dialog already puts a browser's keyboard away. */
export function makeRoomForDialog(): void {}
