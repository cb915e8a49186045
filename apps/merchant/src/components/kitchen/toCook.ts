import type { Order } from '@roq/domain';
import { optionsText } from '@/components/orders/OrderLines';
import { linesToCook } from './stations';

/** The portions of a dish that are cooked the same way. */
export interface Variant {
  key: string;
  options: string;
  note: string;
  qty: number;
  orderNumbers: string[];
}

export interface DishToCook {
  /** Its id, or its name if it is not on the menu. */
  key: string;
  name: string;
  qty: number;
  variants: Variant[];
}

/** Sums each dish over the waiting lines of these orders. The most wanted comes first. */
export function dishesToCook(orders: Order[], stations: string[]): DishToCook[] {
  const dishes = new Map<string, DishToCook>();
  for (const order of orders) {
    for (const line of linesToCook(order, stations)) {
      const { name, qty } = line;
      const dishKey = line.itemId ?? name;
      const dish = dishes.get(dishKey) ?? { key: dishKey, name, qty: 0, variants: [] };
      dishes.set(dishKey, dish);
      dish.qty += qty;

      // An allergy is often written on the order, and it holds for each of its dishes.
      const note = [line.note, order.note].filter(Boolean).join(' · ');
      const key = JSON.stringify([line.options.map(({ id }) => id).sort(), note]);
      let variant = dish.variants.find((each) => each.key === key);
      if (!variant) {
        variant = { key, options: optionsText(line), note, qty: 0, orderNumbers: [] };
        dish.variants.push(variant);
      }
      variant.qty += qty;
      if (!variant.orderNumbers.includes(order.number)) variant.orderNumbers.push(order.number);
    }
  }
  return [...dishes.values()].sort((a, b) => b.qty - a.qty);
}
