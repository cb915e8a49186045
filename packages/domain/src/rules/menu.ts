import { LIMITS } from '../limits';
import type { MenuItem, MenuItemChange, OptionGroup } from '../schemas/menu';

export type Availability = Pick<MenuItem, 'onSale' | 'offSaleReason' | 'stock' | 'backOnSaleAt'>;

/** The only parts of a dish that staff may change. */
export const AVAILABILITY_FIELDS: (keyof MenuItemChange)[] = [
  'onSale',
  'stock',
  'untilNextOpeningDay',
];

/** Off sale for a reason that no count undoes. */
function isHeldBack({ offSaleReason: reason }: Availability): boolean {
  return reason !== null && reason !== 'sold_out' && reason !== 'ran_out';
}

/** Whether it would be on sale but for its portions, or its choices. */
function isOffered({ offSaleReason: reason }: Availability): boolean {
  return reason === null || reason === 'sold_out' || reason === 'no_choice';
}

export function isSoldOut({ offSaleReason: reason }: Availability): boolean {
  return reason === 'sold_out' || reason === 'ran_out' || reason === 'no_choice';
}

function byCount(stock: number | null, atZero: 'sold_out' | 'ran_out'): Availability {
  const offSaleReason = stock === 0 ? atZero : null;
  return { onSale: stock !== 0, offSaleReason, stock, backOnSaleAt: null };
}

function keptOff(
  { offSaleReason, backOnSaleAt }: Availability,
  stock: number | null,
): Availability {
  return { onSale: false, offSaleReason, stock, backOnSaleAt };
}

/**
 * What a person does to one dish. Putting a sold-out dish back on sale drops its count of zero, so
 * that one tap is always enough.
 */
export function changeAvailability(
  item: Availability,
  change: { onSale?: boolean; stock?: number | null; backOnSaleAt?: string | null },
): Availability {
  const { onSale, backOnSaleAt = null } = change;
  const keptStock = onSale && item.stock === 0 ? null : item.stock;
  const stock = change.stock === undefined ? keptStock : change.stock;
  if (onSale === false && !isPublic(item)) return keptOff(item, stock);
  if (onSale === false) return { onSale, offSaleReason: 'taken_off', stock, backOnSaleAt };
  if (onSale || item.onSale) return byCount(stock, 'ran_out');
  // A dish that runs out while its category or its choices are off must not come back with them.
  const ranOut =
    change.stock === 0 &&
    (item.offSaleReason === 'category_off' || item.offSaleReason === 'no_choice');
  const staysOff = change.stock === undefined || (isHeldBack(item) && !ranOut);
  return staysOff ? keptOff(item, stock) : byCount(stock, 'ran_out');
}

/** What an order does by taking portions or, when negative, returning them. Null for nothing. */
export function afterPortions(item: Availability, portions: number): Availability | null {
  // Whoever counted none has seen the kitchen, so a cancelled order brings no portion back.
  if (item.stock === null || item.offSaleReason === 'ran_out') return null;
  const stock = Math.min(item.stock - portions, LIMITS.stock);
  return isHeldBack(item) ? keptOff(item, stock) : byCount(stock, 'sold_out');
}

/** What its category's switch does to a dish: nothing, which is null, if a person took it off. */
export function afterCategorySwitch(item: Availability, onSale: boolean): Availability | null {
  const { offSaleReason, stock } = item;
  if (onSale) return offSaleReason === 'category_off' ? byCount(stock, 'sold_out') : null;
  if (!isOffered(item)) return null;
  return { onSale, offSaleReason: 'category_off', stock, backOnSaleAt: null };
}

/** Too few of its choices are on sale for an order to be made with it. */
export function isUsedUp({ minChoices, choices }: OptionGroup): boolean {
  return choices.filter(({ onSale }) => onSale).length < minChoices;
}

/** A dish is sold out for as long as one of its option groups is used up. */
export function afterChoices(item: Availability, anyUsedUp: boolean): Availability {
  if (!isOffered(item)) return keptOff(item, item.stock);
  if (!anyUsedUp) return byCount(item.stock, 'sold_out');
  return { onSale: false, offSaleReason: 'no_choice', stock: item.stock, backOnSaleAt: null };
}

/** Customers see a dish that is off sale, but not a copy that is still being edited. */
export function isPublic({ offSaleReason }: Availability): boolean {
  return offSaleReason !== 'draft';
}

/** The choices that a dish starts with. One that is sold out is left for a person to replace. */
export function defaultOptionIds(groups: OptionGroup[]): string[] {
  return groups.flatMap(({ choices }) =>
    choices.filter(({ isDefault, onSale }) => isDefault && onSale).map(({ id }) => id),
  );
}

export function bySort(a: { sort: number; id: string }, b: { sort: number; id: string }): number {
  return a.sort - b.sort || (a.id < b.id ? -1 : 1);
}
