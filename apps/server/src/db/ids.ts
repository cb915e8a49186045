// An id starts with a time, which keeps indexes compact. A clock can be set back, so where ids give
// an order they come from `StoreWriter.nextId` or `idAfter`, which never go back.
import { v7 } from 'uuid';

/** In no reliable order. */
export function newId(): string {
  return v7();
}

/** Sorts by `time`, and then by `turn`. */
export function idAt(time: number, turn: number): string {
  return v7({ msecs: time, seq: turn });
}

/** Sorts after `latest`, whatever the clock says. */
export function idAfter(latest: string | undefined, now: number): string {
  const timeOfLatest = latest ? parseInt(latest.replace('-', '').slice(0, 12), 16) : 0;
  return idAt(Math.max(Math.floor(now), timeOfLatest + 1), 0);
}
