import { Refusal, whyNameIsTaken } from '@roq/domain';

export function requireFreeName(
  all: { id: string; name: string }[],
  name: string,
  ownId?: string,
  keyOf?: (name: string) => string,
): void {
  // Records from before a name had to be free can keep the one that they share.
  if (all.some((record) => record.id === ownId && record.name === name)) return;
  const others = all.filter(({ id }) => id !== ownId);
  const why = whyNameIsTaken(name, others, keyOf);
  if (why) throw new Refusal('name_taken', why);
}
