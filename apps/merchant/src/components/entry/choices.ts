import type { OptionGroup } from '@roq/domain';

export function chosenIn(group: OptionGroup, optionIds: string[]): string[] {
  return optionIds.filter((id) => group.choices.some((choice) => choice.id === id));
}

/** In a group of one, a choice takes the place of the last. A required one cannot be unchosen. */
export function toggleChoice(optionIds: string[], group: OptionGroup, choiceId: string): string[] {
  const single = group.maxChoices === 1;
  if (optionIds.includes(choiceId)) {
    return single && group.minChoices === 1 ? optionIds : optionIds.filter((id) => id !== choiceId);
  }
  const replaced = single ? chosenIn(group, optionIds) : [];
  return [...optionIds.filter((id) => !replaced.includes(id)), choiceId];
}

/** Without the choices that have been deleted since, which nothing on screen could unchoose. */
export function stillOffered(optionIds: string[], groups: OptionGroup[]): string[] {
  return groups.flatMap((group) => chosenIn(group, optionIds));
}
