import type { MenuItem, MenuItemChange } from '../schemas/menu';

export type Availability = Pick<MenuItem, 'onSale' | 'offSaleReason' | 'stock' | 'backOnSaleAt'>;

/** The only parts of a dish that staff may change. */
export const AVAILABILITY_FIELDS: (keyof MenuItemChange)[] = [
  'onSale',
  'stock',
  'untilNextOpeningDay',
  'expected',
];

/**
 * A person's decision outranks the count: a returned portion never undoes "off sale". Putting a
 * sold-out dish back on sale drops its count of zero, so that one tap is always enough.
 */
export function changeAvailability(
  item: Availability,
  change: { onSale?: boolean; stock?: number | null; backOnSaleAt?: string | null },
): Availability {
  const keptStock = change.onSale && item.stock === 0 ? null : item.stock;
  const stock = change.stock === undefined ? keptStock : change.stock;
  const decided = change.onSale !== undefined;
  if (decided ? !change.onSale : item.offSaleReason === 'taken_off') {
    const backOnSaleAt = decided ? (change.backOnSaleAt ?? null) : item.backOnSaleAt;
    return { onSale: false, offSaleReason: 'taken_off', stock, backOnSaleAt };
  }
  const offSaleReason = stock === 0 ? 'sold_out' : null;
  return { onSale: stock !== 0, offSaleReason, stock, backOnSaleAt: null };
}

export function bySort(a: { sort: number; id: string }, b: { sort: number; id: string }): number {
  return a.sort - b.sort || (a.id < b.id ? -1 : 1);
}
