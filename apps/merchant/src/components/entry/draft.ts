// An order that a waiter is putting together. Every change is a pure function of the draft.
import { LIMITS, type Channel, type MenuItem, type OrderRequest } from '@roq/domain';

export interface DraftLine {
  itemId: string;
  /** Kept so that a dish which leaves the menu can still be named. */
  name: string;
  /** For one, with its options, as the waiter last agreed to it. */
  quotedCents: number;
  qty: number;
  optionIds: string[];
  note: string;
}

export interface Draft {
  channel: Channel;
  tableId: string | null;
  /** Typed by hand in a store that has no tables. */
  tableName: string;
  customerName: string;
  deliveryAddress: string;
  note: string;
  lines: DraftLine[];
  /**
   * A request that was sent and has had no verdict. The kitchen may have it, so the draft is
   * frozen until this very request is repeated and answered: an edited one would be a second order.
   */
  attempt: { key: string; body: OrderRequest } | null;
}

export function emptyDraft(channel: Channel, tableId: string | null = null): Draft {
  return {
    channel,
    tableId,
    tableName: '',
    customerName: '',
    deliveryAddress: '',
    note: '',
    lines: [],
    attempt: null,
  };
}

export function isBlank({ lines, tableName, customerName, deliveryAddress, note }: Draft): boolean {
  return lines.length === 0 && !(tableName || customerName || deliveryAddress || note);
}

/** One plain portion. */
export function lineOf({ id, name, priceCents }: MenuItem): DraftLine {
  return { itemId: id, name, quotedCents: priceCents, qty: 1, optionIds: [], note: '' };
}

function recipeOf({ itemId, optionIds, note }: DraftLine): string {
  return JSON.stringify([itemId, [...optionIds].sort(), note]);
}

/** The same dish, made the same way, joins its line while that line has room. */
export function addLine(draft: Draft, added: DraftLine): Draft {
  const twin = draft.lines.find(
    (line) => recipeOf(line) === recipeOf(added) && line.qty + added.qty <= LIMITS.qty,
  );
  if (!twin) return { ...draft, lines: [...draft.lines, added] };
  return replaceLine(draft, draft.lines.indexOf(twin), { ...twin, qty: twin.qty + added.qty });
}

/** A line with no portions left goes. */
export function replaceLine(draft: Draft, index: number, next: DraftLine): Draft {
  const lines = draft.lines.map((line, at) => (at === index ? next : line));
  return { ...draft, lines: lines.filter((line) => line.qty > 0) };
}

/** Takes a portion from the dish's newest line, which undoes a slip of the thumb. */
export function removePortion(draft: Draft, itemId: string): Draft {
  const index = draft.lines.map((line) => line.itemId).lastIndexOf(itemId);
  const line = draft.lines[index];
  return line ? replaceLine(draft, index, { ...line, qty: line.qty - 1 }) : draft;
}

/** Fields that were typed for another channel stay in the draft, and out of the request. */
export function requestOf(draft: Draft, expectedTotalCents: number): OrderRequest {
  const { channel, tableId, tableName, customerName, deliveryAddress, note } = draft;
  const seat = tableId ? { tableId } : { table: tableName.trim() || null };
  return {
    channel,
    ...(channel === 'dine_in' ? seat : { customerName: customerName.trim() || null }),
    ...(channel === 'delivery' && { deliveryAddress }),
    note,
    expectedTotalCents,
    lines: draft.lines.map(({ itemId, qty, optionIds, note }) => ({
      itemId,
      qty,
      optionIds,
      note,
    })),
  };
}
