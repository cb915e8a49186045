import { matchesSearch, nameKey, plainText, type CartLine, type PublicMenu } from '@roq/domain';
import { chooseOptions } from '../appetite';

/** Reads "2x dumplings" or "tea". Part of a name is enough, if only one dish has it. */
export function cartLineFrom(typed: string, menu: PublicMenu): CartLine {
  const [, qty = '1', wanted = ''] = /^(?:(\d+) ?[x×] ?)?(.*)$/i.exec(plainText(typed)) ?? [];
  const exact = menu.items.filter(({ name }) => nameKey(name) === nameKey(wanted));
  const [dish, ...others] =
    exact.length > 0 ? exact : menu.items.filter(({ name }) => matchesSearch(wanted, name));
  if (!dish) throw new Error(`No dish matches "${wanted}".`);
  if (others.length > 0) {
    throw new Error(
      `"${wanted}" could be ${[dish, ...others].map(({ name }) => name).join(' or ')}.`,
    );
  }
  return { itemId: dish.id, qty: Number(qty), optionIds: chooseOptions(menu, dish) };
}
