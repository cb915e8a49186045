// An order that a waiter is putting together. Every change is a pure function of the draft.
import {
  LIMITS,
  type Channel,
  type Order,
  type OrderRequest,
  type PricedLine,
  type StaffLine,
} from '@roq/domain';

export interface DraftLine {
  /** Null for something that is not on the menu. */
  itemId: string | null;
  /** Kept so that a dish which leaves the menu can still be named. */
  name: string;
  /** For one, with its options, as the waiter last agreed to it. */
  quotedCents: number;
  qty: number;
  optionIds: string[];
  note: string;
  held?: boolean;
  /** Where something that is not on the menu is made. */
  station?: string | null;
}

/** Both are null until a table is chosen. At a free table there is no party yet. */
export interface Seat {
  tableId: string | null;
  sittingId: string | null;
}

export const NO_SEAT: Seat = { tableId: null, sittingId: null };

export interface Draft extends Seat {
  channel: Channel;
  /** Typed by hand in a store that has no tables. */
  tableName: string;
  customerName: string;
  phone: string;
  deliveryAddress: string;
  /** Null for as soon as possible. */
  dueAt: string | null;
  note: string;
  lines: DraftLine[];
  /**
   * A request that was sent and has had no verdict. The kitchen may have it, so the draft is
   * frozen until this very request is repeated and answered: an edited one would be a second order.
   */
  attempt: { key: string; body: OrderRequest; addToId?: string } | null;
}

export function emptyDraft(channel: Channel, seat = NO_SEAT): Draft {
  return {
    ...seat,
    channel,
    tableName: '',
    customerName: '',
    phone: '',
    deliveryAddress: '',
    dueAt: null,
    note: '',
    lines: [],
    attempt: null,
  };
}

export function isBlank(draft: Draft): boolean {
  const { lines, tableName, customerName, phone, deliveryAddress, note } = draft;
  return lines.length === 0 && !(tableName || customerName || phone || deliveryAddress || note);
}

/** A line that was sent before, to be made the same way again. */
export function repeatOf(line: PricedLine & { station?: string | null }): DraftLine {
  const { itemId, name, priceCents, qty, options, note, station } = line;
  const optionIds = options.map(({ id }) => id);
  return { itemId, name, quotedCents: priceCents, qty, optionIds, note, station };
}

/** A cancelled order, to be sent anew. A time that it was promised for is kept while it is ahead. */
export function copyOf(order: Order, dueLater: boolean): Draft {
  const { channel, tableId, sittingId, table, customerName, phone, deliveryAddress } = order;
  return {
    ...emptyDraft(channel, { tableId, sittingId }),
    tableName: tableId ? '' : (table ?? ''),
    customerName: customerName ?? '',
    phone: phone ?? '',
    deliveryAddress: deliveryAddress ?? '',
    dueAt: dueLater ? order.dueAt : null,
    note: order.note,
    lines: order.lines.map((line) => ({ ...repeatOf(line), held: line.state === 'held' })),
  };
}

/** The same for lines that are made alike. */
export function recipeOf({ itemId, name, quotedCents, optionIds, note, held }: DraftLine): string {
  return JSON.stringify([itemId ?? [name, quotedCents], [...optionIds].sort(), note, !!held]);
}

/** The same dish, made the same way, joins its line while that line has room. */
export function addLine(draft: Draft, added: DraftLine): Draft {
  const twin = draft.lines.find(
    (line) => recipeOf(line) === recipeOf(added) && line.qty + added.qty <= LIMITS.qty,
  );
  if (!twin) return { ...draft, lines: [...draft.lines, added] };
  return changeLine(draft, draft.lines.indexOf(twin), { qty: twin.qty + added.qty });
}

/** A line with no portions left goes. */
export function changeLine(draft: Draft, index: number, change: Partial<DraftLine>): Draft {
  const lines = draft.lines.map((line, at) => (at === index ? { ...line, ...change } : line));
  return { ...draft, lines: lines.filter((line) => line.qty > 0) };
}

/** Takes a portion from the dish's newest line, which undoes a slip of the thumb. */
export function removePortion(draft: Draft, itemId: string): Draft {
  const index = draft.lines.map((line) => line.itemId).lastIndexOf(itemId);
  const line = draft.lines[index];
  return line ? changeLine(draft, index, { qty: line.qty - 1 }) : draft;
}

export function staffLineOf(line: DraftLine, channel: Channel): StaffLine {
  const { itemId, name, quotedCents, qty, optionIds, note, held, station } = line;
  return {
    ...(itemId ? { itemId, optionIds } : { name, priceCents: quotedCents, station }),
    qty,
    note,
    ...(held && channel === 'dine_in' && { held }),
  };
}

function whoFor(draft: Draft): Partial<OrderRequest> {
  const { channel, sittingId, tableId, tableName, customerName, phone, dueAt } = draft;
  if (channel !== 'dine_in') {
    return {
      customerName: customerName.trim() || null,
      phone: phone.trim() || null,
      dueAt,
      ...(channel === 'delivery' && { deliveryAddress: draft.deliveryAddress }),
    };
  }
  if (sittingId) return { sittingId };
  return tableId ? { tableId } : { table: tableName.trim() || null };
}

/** Fields that were typed for another channel stay in the draft, and out of the request. */
export function requestOf(draft: Draft, expectedTotalCents: number): OrderRequest {
  const { channel, note } = draft;
  const lines = draft.lines.map((line) => staffLineOf(line, channel));
  return { channel, ...whoFor(draft), note, expectedTotalCents, lines };
}

/** Added lines have no note in common, so the draft's goes on the first of them. */
export function additionOf({
  lines,
  note,
  expectedTotalCents,
}: OrderRequest): Pick<OrderRequest, 'lines' | 'expectedTotalCents'> {
  const noted = (line: StaffLine): StaffLine => ({
    ...line,
    note: [line.note, note?.trim()].filter(Boolean).join(' · '),
  });
  return { expectedTotalCents, lines: lines.map((line, at) => (at === 0 ? noted(line) : line)) };
}
