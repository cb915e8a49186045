// From what is asked for to an order's lines, for a new order and for one that is added to.
import {
  categoryReturnsAt,
  DAY,
  formatMoney,
  isoOf,
  localTime,
  maxPriceCents,
  portionsByItem,
  priceCart,
  Refusal,
  requireAmountWithin,
  totalOf,
  type Calendar,
  type Category,
  type Channel,
  type MenuItem,
  type OptionGroup,
  type OrderLine,
  type StaffLine,
} from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import { withFieldsOf } from '../db/records';
import type { Db } from '../db/schema';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { StoreWriter } from '../db/store-writer';
import { takePortions } from '../menu/dishes';
import { calendarOf } from '../stores/opening';

/** The part of the menu that some lines name. */
export interface MenuPart {
  items: Map<string, MenuItem & Pick<Category, 'station' | 'hours'>>;
  optionGroups: Map<string, OptionGroup>;
  deletedNames: Map<string, string>;
}

export type Moment = Pick<StoreReader, 'store' | 'now' | 'at' | 'zone'> & { calendar: Calendar };

export async function momentOf(reader: StoreReader): Promise<Moment> {
  const { store, now, at, zone } = reader;
  return { store, now, at, zone, calendar: await calendarOf(reader) };
}

export async function readMenuPart(
  db: Db,
  storeId: string,
  lines: Pick<StaffLine, 'itemId'>[],
): Promise<MenuPart> {
  const itemIds = [...new Set(lines.flatMap(({ itemId }) => itemId ?? []))];
  const ofTheStore = sql<SqlBool>`"storeId" = ${storeId}`;
  const items = await withFieldsOf('menuItem', db.selectFrom('menu_items'))
    .innerJoin('categories', 'categories.id', 'menu_items.categoryId')
    .select(['categories.station', 'categories.hours'])
    .where('menu_items.storeId', '=', storeId)
    .where('menu_items.id', '=', anyOf(itemIds))
    .execute();

  const groupIds = items.flatMap((item) => item.optionGroupIds);
  const [groups, deleted] = await Promise.all([
    groupIds.length > 0
      ? withFieldsOf('optionGroup', db.selectFrom('option_groups'))
          .where(ofTheStore)
          .where('id', '=', anyOf(groupIds))
          .execute()
      : [],
    items.length < itemIds.length
      ? db
          .selectFrom('deleted_dishes')
          .select(['id', 'name'])
          .where(ofTheStore)
          .where('id', '=', anyOf(itemIds))
          .execute()
      : [],
  ]);
  return {
    items: new Map(items.map((item) => [item.id, item])),
    optionGroups: new Map(groups.map((group) => [group.id, group])),
    deletedNames: new Map(deleted.map(({ id, name }) => [id, name])),
  };
}

function requireServedNow(
  { now, zone, calendar }: Moment,
  menu: MenuPart,
  asked: StaffLine[],
): void {
  for (const { itemId } of asked) {
    const item = menu.items.get(itemId ?? '');
    const returnsAt = item && categoryReturnsAt(item, calendar, now);
    if (!item || !returnsAt) continue;
    const when = localTime(returnsAt, zone).format(
      returnsAt - now < 6 * DAY ? 'ddd HH:mm' : 'D MMM HH:mm',
    );
    throw new Refusal('item_unavailable', `${item.name} is not served again until ${when}.`, {
      items: [{ itemId, name: item.name, left: 0, returnsAt: isoOf(returnsAt) }],
    });
  }
}

/** Throws a `Refusal` for what cannot be had. The lines are on no bill yet. */
export function linesFor(
  moment: Moment,
  menu: MenuPart,
  request: { channel: Channel; lines: StaffLine[]; expectedTotalCents?: number },
): OrderLine[] {
  const { currency } = moment.store;
  const priced = priceCart(request.lines, request.channel, menu);
  requireServedNow(moment, menu, request.lines);
  const totalCents = totalOf(priced);
  if ((request.expectedTotalCents ?? totalCents) !== totalCents) {
    const message = `A price has changed. The total is now ${formatMoney(totalCents, currency)}.`;
    throw new Refusal('price_changed', message, { totalCents, lines: priced });
  }
  return priced.map((line, index) => {
    const { held, station = null } = request.lines[index] as StaffLine;
    const item = menu.items.get(line.itemId ?? '');
    if (!item) requireAmountWithin('priceCents', line.priceCents, maxPriceCents(currency));
    return Object.assign(line, {
      station: item ? item.station : station,
      state: held ? ('held' as const) : ('waiting' as const),
      since: moment.at,
      counted: item !== undefined && item.stock !== null,
      shares: [],
    });
  });
}

export function onBill(billId: string, lines: OrderLine[]): OrderLine[] {
  return lines.map((line) => ({ ...line, shares: [{ billId, qty: line.qty, compReason: null }] }));
}

/** Keeps `menu` true as well, for the next order that is decided with it. */
export function takeFromCounts(writer: StoreWriter, menu: MenuPart, lines: OrderLine[]): void {
  for (const [itemId, portions] of portionsByItem(lines)) {
    const item = menu.items.get(itemId);
    if (item && item.stock !== null) Object.assign(item, takePortions(writer, item, portions));
  }
}
