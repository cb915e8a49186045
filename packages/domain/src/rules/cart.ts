// Pricing a cart against the menu: the server's check, and the running total of a draft.
import { Refusal } from '../errors';
import type { Channel, MenuItem, OptionGroup } from '../schemas/menu';
import type { PricedLine, StaffLine } from '../schemas/line';

export interface MenuIndex {
  items: ReadonlyMap<string, MenuItem>;
  optionGroups: ReadonlyMap<string, OptionGroup>;
  /** Lets a refusal name a dish that has been deleted. */
  deletedNames?: ReadonlyMap<string, string>;
}

export function isOrderable(
  item: Pick<MenuItem, 'onSale' | 'channels'>,
  channel: Channel,
): boolean {
  return item.onSale && item.channels.includes(channel);
}

export function portionsOf(lines: { qty: number }[]): number {
  return lines.reduce((sum, line) => sum + line.qty, 0);
}

export function portionsByItem(lines: Pick<StaffLine, 'itemId' | 'qty'>[]): Map<string, number> {
  const portions = new Map<string, number>();
  for (const { itemId, qty } of lines) {
    if (itemId) portions.set(itemId, (portions.get(itemId) ?? 0) + qty);
  }
  return portions;
}

/** "Choose 1", "Choose up to 3", "Choose 1 to 2". */
export function choiceRule({ minChoices, maxChoices }: OptionGroup): string {
  if (minChoices === maxChoices) return `Choose ${minChoices}`;
  return `Choose ${minChoices === 0 ? 'up' : minChoices} to ${maxChoices}`;
}

/** The cart's lines at today's prices. Throws a `Refusal` that names what cannot be had. */
export function priceCart(cart: StaffLine[], channel: Channel, menu: MenuIndex): PricedLine[] {
  const unavailable = [...portionsByItem(cart)].flatMap(([itemId, portions]) => {
    const item = menu.items.get(itemId);
    const orderable = item !== undefined && isOrderable(item, channel);
    if (orderable && portions <= (item.stock ?? Infinity)) return [];
    const name = item?.name ?? menu.deletedNames?.get(itemId) ?? null;
    return [{ itemId, name, left: orderable ? item.stock : 0 }];
  });
  if (unavailable.length > 0) {
    const sentences = unavailable.map(({ name, left }) => {
      if (name === null) return 'A dish is no longer on the menu.';
      return left ? `${name}: only ${left} left.` : `${name} is not available.`;
    });
    throw new Refusal('item_unavailable', [...new Set(sentences)].join(' '), {
      items: unavailable,
    });
  }
  return cart.map((line, index) => {
    const item = menu.items.get(line.itemId ?? '');
    const options = item ? chosenOptions(item, line.optionIds ?? [], menu) : [];
    const { name = '', priceCents = 0 } = item ?? line;
    return {
      lineNo: index + 1,
      itemId: item?.id ?? null,
      name,
      priceCents: options.reduce((sum, option) => sum + option.priceCents, priceCents),
      qty: line.qty,
      note: line.note ?? '',
      options,
    };
  });
}

/** A line keeps the choices in `kept`, even if they have sold out since. */
export function chosenOptions(
  item: MenuItem,
  optionIds: string[],
  menu: MenuIndex,
  kept: string[] = [],
): PricedLine['options'] {
  const details = { items: [{ itemId: item.id, name: item.name }] };
  const groups = item.optionGroupIds.flatMap((id) => menu.optionGroups.get(id) ?? []);
  const chosen = groups.flatMap((group) => {
    const choices = group.choices.filter((choice) => optionIds.includes(choice.id));
    const soldOut = choices.find((choice) => !choice.onSale && !kept.includes(choice.id));
    if (soldOut) {
      const message = `${soldOut.name} is sold out for ${item.name}.`;
      throw new Refusal('item_unavailable', message, { ...details, optionId: soldOut.id });
    }
    if (choices.length < group.minChoices || choices.length > group.maxChoices) {
      const message = `${item.name}, ${group.name}: ${choiceRule(group).toLowerCase()}.`;
      throw new Refusal('invalid_options', message, { ...details, optionGroupId: group.id });
    }
    return choices.map(({ id, name, priceCents }) => ({ id, name, priceCents }));
  });
  if (chosen.length < optionIds.length) {
    throw new Refusal('invalid_options', `An option is not offered with ${item.name}.`, details);
  }
  return chosen;
}
