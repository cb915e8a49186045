import { isCooking, oldestFirst, type Order, type OrderLine } from '@roq/domain';

/** The portions of a dish that are cooked the same way. */
export interface Variant {
  key: string;
  options: string;
  note: string;
  qty: number;
  orderNumbers: string[];
}

export interface DishToCook {
  itemId: string;
  name: string;
  qty: number;
  /** When the oldest order that waits for it was placed. */
  since: string;
  variants: Variant[];
}

export function optionsText({ options }: OrderLine): string {
  return options.map(({ name }) => name).join(' · ');
}

/** Sums each dish over the orders that are not ready. The longest wait comes first. */
export function dishesToCook(orders: Order[]): DishToCook[] {
  const dishes = new Map<string, DishToCook>();
  for (const { lines, number, createdAt, note: orderNote } of orders
    .filter(isCooking)
    .sort(oldestFirst)) {
    for (const line of lines) {
      const { itemId, name, qty } = line;
      const dish = dishes.get(itemId) ?? { itemId, name, qty: 0, since: createdAt, variants: [] };
      dishes.set(itemId, dish);
      dish.qty += qty;

      // An allergy is often written on the order, and it holds for each of its dishes.
      const note = [line.note, orderNote].filter(Boolean).join(' · ');
      const key = JSON.stringify([line.options.map(({ id }) => id).sort(), note]);
      let variant = dish.variants.find((each) => each.key === key);
      if (!variant) {
        variant = { key, options: optionsText(line), note, qty: 0, orderNumbers: [] };
        dish.variants.push(variant);
      }
      variant.qty += qty;
      if (!variant.orderNumbers.includes(number)) variant.orderNumbers.push(number);
    }
  }
  return [...dishes.values()];
}
