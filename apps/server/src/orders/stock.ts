// What an order's changes do to the dishes' portions left.
import { isCooked, nameKey, portionsByItem, type OrderLine } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { takePortions } from '../menu/dishes';

export function meansSoldOut(reason: string): boolean {
  return /\bsold[ -]?out\b/.test(nameKey(reason));
}

/** Only what was taken from a count, and has not been cooked, goes back to it. */
export function isReturnable(line: OrderLine): boolean {
  return line.counted && !isCooked(line);
}

/** A negative `qty` returns portions. No count falls below nothing. */
export async function countPortions(
  writer: StoreWriter,
  lines: Pick<OrderLine, 'itemId' | 'qty'>[],
): Promise<void> {
  const portions = portionsByItem(lines.filter(({ qty }) => qty !== 0));
  for (const dish of await writer.findAll('menuItem', [...portions.keys()])) {
    takePortions(writer, dish, Math.min(portions.get(dish.id) ?? 0, dish.stock ?? 0));
  }
}

/** For lines that are called off whole. One with no station is done though nobody has touched it. */
export function returnPortions(writer: StoreWriter, lines: OrderLine[]): Promise<void> {
  const returned = lines
    .filter((line) =>
      line.station === null ? line.counted && line.state !== 'served' : isReturnable(line),
    )
    .map(({ itemId, qty }) => ({ itemId, qty: -qty }));
  return countPortions(writer, returned);
}
