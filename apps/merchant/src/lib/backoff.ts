/** From half a second up to eight, spread out so that a room of devices does not retry as one. */
export function backoff(failures: number): number {
  return Math.min(8_000, 500 * 2 ** failures) * (0.75 + Math.random() / 4);
}
