// Whether an order is taken, and what it then holds. Nothing here reads or writes.
import {
  CHANNEL_SERVICES,
  formatMoney,
  nameKey,
  normalizeSecret,
  notFound,
  parseCode,
  partyAt,
  priceCart,
  Refusal,
  totalOf,
  type Calendar,
  type MenuItem,
  type OptionGroup,
  type OrderRequest,
  type Table,
} from '@roq/domain';
import type { MemberCaller } from '../http/callers';
import type { Attempt } from '../db/idempotency';
import type { Customer } from '../db/schema';
import type { StoreReader } from '../db/store-reader';
import type { Fields } from '../db/store-writer';
import { requireOpen } from '../stores/opening';

/** An order from a customer or from staff. */
export interface Placement {
  request: OrderRequest;
  attempt: Attempt | undefined;
  customer?: Customer;
  staff?: MemberCaller;
}

export type TableInUse = Table & { lastRound: number | null };

/** The store as an order finds it. */
export interface OrderDesk extends Pick<StoreReader, 'store' | 'now' | 'at' | 'today'> {
  calendar: Calendar;
  items: Map<string, MenuItem>;
  optionGroups: Map<string, OptionGroup>;
  deletedNames: Map<string, string>;
  /** Those that the requests name, or all of them when a dine-in request names none. */
  tables: TableInUse[];
  lastNumber: number;
}

export type DecidedOrder = Omit<Fields<'order'>, 'pickupCode'>;

export function tableSecretOf(tableCode: string): string {
  return parseCode(tableCode)?.secret ?? normalizeSecret(tableCode);
}

/** A customer proves the table with its code. Staff name it, or take the order at the counter. */
function tableFor({ tables }: OrderDesk, { request, staff }: Placement): TableInUse | undefined {
  const { channel, tableId, tableCode, table: name } = request;
  if (channel !== 'dine_in') return undefined;
  if (tableId) {
    const table = tables.find(({ id }) => id === tableId);
    if (!table) throw notFound('table');
    return table;
  }
  if (staff && !tableCode)
    return tables.find((table) => nameKey(table.name) === nameKey(name ?? ''));
  const secret = tableSecretOf(tableCode ?? '');
  const table = tables.find(({ code }) => code === secret);
  if (!table && (tableCode || tables.length > 0)) {
    throw new Refusal('invalid_code', 'Scan the code on your table to order.');
  }
  return table;
}

/** Throws a `Refusal` for an order that cannot be taken. */
export function decideOrder(desk: OrderDesk, placement: Placement): DecidedOrder {
  const { request, customer, staff } = placement;
  const { channel, expectedTotalCents } = request;
  requireOpen(desk, desk.calendar, CHANNEL_SERVICES[channel], staff ? 'staff' : 'customer');
  const table = tableFor(desk, placement);
  const lines = priceCart(request.lines, channel, desk);
  const totalCents = totalOf(lines);
  if (expectedTotalCents !== undefined && expectedTotalCents !== totalCents) {
    const message = `A price has changed. The total is now ${formatMoney(totalCents, desk.store.currency)}.`;
    throw new Refusal('price_changed', message, { totalCents, lines });
  }

  const state = staff ? 'accepted' : 'new';
  return {
    number: String(desk.lastNumber + 1),
    date: desk.today,
    channel,
    table: table?.name ?? ((channel === 'dine_in' && request.table) || null),
    tableId: table?.id ?? null,
    round: table ? (table.lastRound ?? 0) + 1 : null,
    ticketId: (table && partyAt(table, desk.now)?.ticketId) ?? null,
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? (request.customerName || null),
    customerPushToken: customer?.pushToken ?? null,
    deliveryAddress: (channel === 'delivery' && request.deliveryAddress) || null,
    note: request.note ?? '',
    lines,
    removedLines: [],
    totalCents,
    state,
    history: [{ state, at: desk.at, byMemberId: staff?.member.id ?? null }],
    cancelReason: null,
    writeOffReason: null,
    createdAt: desk.at,
    archivedAt: null,
  };
}
