// Whether an order is taken, for which party, and what it then holds. Nothing here reads or writes.
import {
  alreadyUpdated,
  CHANNEL_SERVICES,
  isLeftOver,
  nameKey,
  normalizeSecret,
  notFound,
  parseCode,
  Refusal,
  serviceDateAt,
  totalOf,
  type Bill,
  type OrderRequest,
  type OrderState,
  type Sitting,
  type Table,
} from '@roq/domain';
import type { MemberCaller } from '../http/callers';
import type { Attempt } from '../db/idempotency';
import type { Customer } from '../db/schema';
import type { Fields } from '../db/store-writer';
import { checkedDueTime } from '../orders/progress';
import { promisedTime, runStates } from '../orders/steps';
import { requireOpen } from '../stores/opening';
import type { Origin } from '../unanswered/caps';
import { linesFor, type MenuPart, type Moment } from './menu-lines';

/** An order from a customer or from staff. */
export interface Placement {
  request: OrderRequest;
  attempt: Attempt | undefined;
  customer?: Customer;
  origin?: Origin;
  staff?: MemberCaller;
}

/** The store as an order finds it. */
export interface OrderDesk extends Moment {
  serviceDate: string;
  menu: MenuPart;
  /** Those that the requests name, or all of them when a dine-in request names none. */
  tables: Table[];
  sittings: Map<string, Sitting>;
  openBills: Bill[];
  /** By customer, the sitting in which they last ordered. */
  lastSittings: Map<string, string>;
  lastNumber: number;
}

/** A party that is there, or a table for a new one, from which `leftOver` must go first. */
export type Seat = { sitting: Sitting } | { table: Table; leftOver?: Sitting };

/** As it would be with no sitting, and with its lines on no bill yet. */
export type DecidedOrder = Omit<Fields<'order'>, 'pickupCode'>;

export function tableSecretOf(tableCode: string): string {
  return parseCode(tableCode)?.secret ?? normalizeSecret(tableCode);
}

/** A customer proves the table with its code. Staff name it, or take the order at the counter. */
function tableFor({ tables }: OrderDesk, { request, staff }: Placement): Table | undefined {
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

function seatFor(desk: OrderDesk, placement: Placement): Seat | undefined {
  const { request, customer } = placement;
  if (request.channel === 'dine_in' && request.sittingId) {
    const sitting = desk.sittings.get(request.sittingId);
    if (!sitting) throw notFound('sitting');
    if (sitting.endedAt) throw alreadyUpdated(sitting);
    return { sitting };
  }
  const table = tableFor(desk, placement);
  if (!table) return undefined;

  const isThere = (sitting: Sitting): boolean => {
    const owes = desk.openBills.some(
      (bill) => bill.sittingId === sitting.id && bill.totalCents > 0,
    );
    return sitting.tableIds.length > 0 && !isLeftOver(sitting, owes, desk);
  };
  // A guest whose party has moved may still have the old table's code on their phone.
  const own = desk.sittings.get(desk.lastSittings.get(customer?.id ?? '') ?? '');
  if (own?.formerTableIds.includes(table.id) && isThere(own)) return { sitting: own };
  const present = desk.sittings.get(table.sittingId ?? '');
  return present && isThere(present) ? { sitting: present } : { table, leftOver: present };
}

/** Throws a `Refusal` for an order that cannot be taken. */
export function decideOrder(
  desk: OrderDesk,
  placement: Placement,
): { order: DecidedOrder; seat: Seat | undefined } {
  const { request, customer, staff } = placement;
  const { channel } = request;
  requireOpen(desk, desk.calendar, CHANNEL_SERVICES[channel], staff ? 'staff' : 'customer');
  const seat = seatFor(desk, placement);
  const askedFor = request.dueAt ? checkedDueTime(desk, request.dueAt) : null;

  const first: OrderState = staff ? 'accepted' : 'new';
  const placed = { channel, state: first, paid: false, lines: linesFor(desk, desk.menu, request) };
  const { states, lines } = runStates(placed, [first], desk.at);
  const order: DecidedOrder = {
    number: String(desk.lastNumber + 1),
    date: desk.serviceDate,
    serviceDate: askedFor ? serviceDateAt(desk.calendar, Date.parse(askedFor)) : desk.serviceDate,
    channel,
    table: (channel === 'dine_in' && request.table) || null,
    tableId: null,
    sittingId: null,
    round: null,
    newcomer: false,
    ticketId: null,
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? (request.customerName || null),
    phone: request.phone || null,
    deliveryAddress: (channel === 'delivery' && request.deliveryAddress) || null,
    note: request.note ?? '',
    lines,
    removedLines: [],
    totalCents: totalOf(lines),
    paid: false,
    state: states.at(-1) ?? first,
    history: states.map((state) => ({ state, at: desk.at, byMemberId: staff?.member.id ?? null })),
    steps: [],
    changes: [],
    cancelReason: null,
    writeOffReason: null,
    junk: false,
    createdAt: desk.at,
    dueAt: askedFor ?? (staff ? promisedTime(desk) : null),
    archivedAt: null,
  };
  return { order, seat };
}
