import { Refusal, whyNameIsTaken } from '@roq/domain';

export function requireFreeName(
  all: { id: string; name: string }[],
  name: string,
  ownId?: string,
): void {
  const others = all.filter(({ id }) => id !== ownId);
  const why = whyNameIsTaken(name, others);
  if (why) throw new Refusal('name_taken', why);
}
