// What a made-up customer chooses.
import {
  isOrderable,
  type CartLine,
  type Channel,
  type PublicMenu,
  type PublicMenuItem,
} from '@roq/domain';

const NOTES = ['No peanuts (allergy)', 'No coriander', 'Sauce on the side', 'To share', '少辣'];

export function pick<Item>(items: readonly Item[]): Item {
  return items[Math.floor(Math.random() * items.length)] as Item;
}

export function occasionalNote(): string | undefined {
  return Math.random() < 0.12 ? pick(NOTES) : undefined;
}

/** Enough choices from each of the dish's option groups and, with `extras`, sometimes one more. */
export function chooseOptions(menu: PublicMenu, dish: PublicMenuItem, extras = false): string[] {
  return menu.optionGroups
    .filter((group) => dish.optionGroupIds.includes(group.id))
    .flatMap(({ choices, minChoices, maxChoices }) => {
      const offered = choices.filter((choice) => choice.onSale);
      if (!extras) return offered.slice(0, minChoices);
      const count = Math.min(maxChoices, minChoices + pick([0, 0, 1]));
      return offered.sort(() => Math.random() - 0.5).slice(0, count);
    })
    .map((choice) => choice.id);
}

export function randomCart(menu: PublicMenu, channel: Channel): CartLine[] {
  const offered = menu.items.filter((dish) => isOrderable(dish, channel));
  if (offered.length === 0) throw new Error('Nothing on the menu is on sale for that channel.');
  const dishes = new Set(Array.from({ length: pick([1, 2, 2, 3, 3, 4]) }, () => pick(offered)));
  return [...dishes].map((dish) => ({
    itemId: dish.id,
    qty: pick([1, 1, 1, 2, 2, 3]),
    note: occasionalNote(),
    optionIds: chooseOptions(menu, dish, true),
  }));
}
