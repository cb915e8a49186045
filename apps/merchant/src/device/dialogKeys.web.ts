/** Listens for Escape. The handler says whether it took the press. */
export function onDismissKey(handler: () => boolean): () => void {
  function listener(event: KeyboardEvent): void {
    if (event.key === 'Escape' && handler()) event.stopImmediatePropagation();
  }
  window.addEventListener('keydown', listener, true);
  return () => window.removeEventListener('keydown', listener, true);
}

/** A dialog's ref: moves the focus into it, and back to its opener when it closes. */
export function focusDialog(dialog: HTMLElement): () => void {
  const opener = document.activeElement as HTMLElement | null;
  if (!dialog.contains(opener)) dialog.focus({ preventScroll: true });
  // The opener is inert until the next paint.
  return () =>
    requestAnimationFrame(() => document.activeElement === document.body && opener?.focus());
}
