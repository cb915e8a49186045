import { Refusal } from '@roq/domain';

/** `count` is how many the store would have. */
export function requireWithin(count: number, limit: number, plural: string): void {
  if (count > limit)
    throw new Refusal('limit_reached', `A store can have at most ${limit} ${plural}.`);
}
