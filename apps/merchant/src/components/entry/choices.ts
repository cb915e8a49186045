import { defaultOptionIds, type MenuIndex, type MenuItem, type OptionGroup } from '@roq/domain';
import type { DraftLine } from './draft';

export function groupsOf(itemId: string | null, menu: MenuIndex): OptionGroup[] {
  const groupIds = menu.items.get(itemId ?? '')?.optionGroupIds ?? [];
  return groupIds.flatMap((id) => menu.optionGroups.get(id) ?? []);
}

/** One portion, made the usual way. */
export function lineOf({ id, name, priceCents }: MenuItem, menu: MenuIndex): DraftLine {
  const groups = groupsOf(id, menu);
  const optionIds = defaultOptionIds(groups);
  const quotedCents = choicesOf(optionIds, groups).reduce(
    (sum, choice) => sum + choice.priceCents,
    priceCents,
  );
  return { itemId: id, name, quotedCents, qty: 1, optionIds, note: '' };
}

export function choicesOf(optionIds: string[], groups: OptionGroup[]): OptionGroup['choices'] {
  return groups.flatMap(({ choices }) => choices.filter(({ id }) => optionIds.includes(id)));
}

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
