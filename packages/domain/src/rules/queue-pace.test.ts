import { expect, test } from 'vitest';
import { isoOf, MINUTE } from './time';
import { queuePace } from './queue-pace';

test('a slow line has a pace, which is forgotten between sittings', () => {
  const calls = [0, 40, 80, 120].map((minute) => ({
    takenAt: isoOf(0),
    firstCalledAt: isoOf(minute * MINUTE),
  }));
  expect(queuePace(calls, 130 * MINUTE)).toBe(40);
  expect(queuePace(calls, 300 * MINUTE)).toBeNull();
});
