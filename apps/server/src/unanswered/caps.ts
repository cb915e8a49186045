// Customers are anonymous, so what one of them, or one address, can leave unanswered is capped.
import {
  MINUTE,
  portionsByItem,
  rateLimited,
  Refusal,
  type MenuItem,
  type OrderLine,
  type UnansweredType,
} from '@roq/domain';
import type { FastifyRequest } from 'fastify';
import type { Customer } from '../db/schema';
import type { StoreWriter } from '../db/store-writer';
import { roomOf } from '../http/rate-limits';
import { digest } from '../secrets';
import type { Services } from '../services';
import { fromOrigin, isUnanswered } from './records';

// In one store. An address can be a full dining room on the restaurant's Wi-Fi.
const CAPS = {
  order: { customer: 5, network: 150, plural: 'orders' },
  ticket: { customer: 1, network: 100, plural: 'queue numbers' },
  reservation: { customer: 3, network: 100, plural: 'reservations' },
};
const DRAINED_DISHES = { customer: 3, network: 8 };

export interface Origin {
  customerId: string;
  network: string;
}

interface Asked {
  type: UnansweredType;
  /** The counted dishes of which an order takes more than half of what is left. */
  drainedIds: string[];
}

type Waiting = {
  id: string;
  customerId: string;
  network: string | null;
  drainedIds: string[] | null;
};

/** Undefined when nothing is capped. */
export function originOf(
  { settings }: Services,
  { caller, request }: { caller: Customer; request: FastifyRequest },
): Origin | undefined {
  return settings.rateLimit
    ? { customerId: caller.id, network: digest(roomOf(request)) }
    : undefined;
}

function readWaiting(writer: StoreWriter, type: UnansweredType): Promise<Waiting[]> {
  return writer
    .from(type as 'order')
    .select([
      'id',
      'customerId',
      fromOrigin('network').as('network'),
      fromOrigin('drainedIds').as('drainedIds'),
    ])
    .where(isUnanswered(writer, type))
    .$castTo<Waiting>()
    .execute();
}

function whyNot(
  waiting: Waiting[],
  origin: Origin,
  { type, drainedIds }: Asked,
): Refusal | undefined {
  const cap = CAPS[type];
  const shares = [
    ['customer', 'you', waiting.filter(({ customerId }) => customerId === origin.customerId)],
    ['network', 'this network', waiting.filter(({ network }) => network === origin.network)],
  ] as const;
  for (const [whose, who, theirs] of shares) {
    if (theirs.length >= cap[whose]) {
      const message = `Too many ${cap.plural} from ${who} are waiting for the store. Try again once it has answered.`;
      return rateLimited(message, MINUTE);
    }
    const drained = new Set([...drainedIds, ...theirs.flatMap((each) => each.drainedIds ?? [])]);
    if (drainedIds.length > 0 && drained.size > DRAINED_DISHES[whose]) {
      return new Refusal(
        'limit_reached',
        'This takes the last portions of too many dishes. Order some now and the rest once they are accepted, or ask the staff.',
        { itemIds: drainedIds },
      );
    }
  }
}

function noteOrigin(
  writer: StoreWriter,
  recordId: string,
  { network }: Origin,
  drainedIds: string[],
): void {
  const row = { recordId, storeId: writer.store.id, network, drainedIds, createdAt: writer.at };
  writer.transaction.insert('request_origins', row);
}

/** Refuses before anything is written, since an order shares its transaction with others. */
export async function orderWithinCaps<Order extends { id: string }>(
  writer: StoreWriter,
  origin: Origin | undefined,
  { lines, dishes }: { lines: OrderLine[]; dishes: Map<string, MenuItem> },
  write: () => Promise<Order>,
): Promise<Order | Refusal> {
  if (!origin) return write();
  const drainedIds = [...portionsByItem(lines)]
    .filter(([id, portions]) => 2 * portions > (dishes.get(id)?.stock ?? Infinity))
    .map(([id]) => id);
  const refusal = whyNot(await readWaiting(writer, 'order'), origin, { type: 'order', drainedIds });
  if (refusal) return refusal;
  const order = await write();
  noteOrigin(writer, order.id, origin, drainedIds);
  return order;
}

/** For a ticket or a booking that has just been made, and that a refusal rolls back. */
export async function requireWithinCaps(
  writer: StoreWriter,
  origin: Origin | undefined,
  type: 'ticket' | 'reservation',
  made: { id: string },
): Promise<void> {
  if (!origin) return;
  const waiting = await readWaiting(writer, type);
  // A customer who scans again gets the ticket that has been counted already.
  if (waiting.find(({ id }) => id === made.id)?.network !== null) return;
  const others = waiting.filter(({ id }) => id !== made.id);
  const refusal = whyNot(others, origin, { type, drainedIds: [] });
  if (refusal) throw refusal;
  noteOrigin(writer, made.id, origin, []);
}
