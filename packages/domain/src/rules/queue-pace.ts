// The estimate of a store whose tables have no seats: the line keeps the pace of its calls.
import type { QueueTicket } from '../schemas/queue';
import { HOUR, MINUTE } from './time';

/** Most of a sitting: a small room makes too few calls in less to give a steady pace. */
export const PACE_WINDOW = 3 * HOUR;
export const PACE_CALLS = 60;
const FEWEST_GAPS = 3;

type Call = Pick<QueueTicket, 'takenAt' | 'firstCalledAt'>;

/**
 * Minutes that the line takes to move up one place, from the recent calls; null with too few.
 * A gap starts when the party was there to be called, so a lull does not read as a slow line.
 */
export function queuePace(tickets: Call[], now: number): number | null {
  const calls = tickets
    .flatMap(({ takenAt, firstCalledAt }) =>
      firstCalledAt ? [{ taken: Date.parse(takenAt), called: Date.parse(firstCalledAt) }] : [],
    )
    .filter(({ called }) => now - called <= PACE_WINDOW)
    .sort((a, b) => a.called - b.called)
    .slice(-PACE_CALLS);
  const gaps = calls.flatMap(({ taken, called }, index) => {
    const before = calls[index - 1];
    return before ? [called - Math.max(before.called, taken)] : [];
  });
  if (gaps.length < FEWEST_GAPS) return null;
  return gaps.reduce((sum, gap) => sum + gap, 0) / gaps.length / MINUTE;
}

/** `position` counts from 1. */
export function estimateWaitMinutes(position: number, pace: number | null): number | null {
  return pace === null ? null : Math.max(1, Math.round(position * pace));
}
