import { nameKey, Refusal } from '@roq/domain';

/** Two tables or categories whose names differ only in case or spacing would be mistaken. */
export function requireFreeName(
  others: { id: string; name: string }[],
  name: string,
  ownId?: string,
): void {
  const taken = others.find((other) => other.id !== ownId && nameKey(other.name) === nameKey(name));
  if (taken) throw new Refusal('name_taken', `There is already one named ${taken.name}.`);
}
