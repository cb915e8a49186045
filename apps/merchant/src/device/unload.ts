/** A phone app has no tab to close. */
export function warnBeforeUnload(): () => void {
  return () => undefined;
}
