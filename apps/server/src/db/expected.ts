import { isDeepStrictEqual } from 'node:util';
import { alreadyUpdated } from '@roq/domain';

/** Field by field, not by version, so that a change to another field is no conflict. */
export function requireAsSeen<Current extends object>(
  current: Current,
  expected: Partial<NoInfer<Current>> = {},
): void {
  const unseen = Object.entries(expected).some(
    ([field, seen]) => !isDeepStrictEqual(current[field as keyof Current], seen),
  );
  if (unseen) throw alreadyUpdated(current);
}
