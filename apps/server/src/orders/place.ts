import {
  CHANNEL_SERVICES,
  formatMoney,
  nameKey,
  notFound,
  partyAt,
  portionsByItem,
  priceCart,
  Refusal,
  totalOf,
  type MenuItem,
  type Order,
  type OrderRequest,
} from '@roq/domain';
import type { MemberCaller } from '../accounts/callers';
import type { Database } from '../db/database';
import { keep, keptAnswers, replay, type Attempt } from '../db/idempotency';
import type { Customer } from '../db/schema';
import { takePortions } from '../menu/dishes';
import { newCode } from '../secrets';
import { requireOpen } from '../stores/opening';
import { openDesks, tableSecretOf, type OrderDesk, type TableInUse } from './order-desk';
import { alertStaff } from './pushes';

/** An order from a customer or from staff. */
export interface Placement {
  storeId: string;
  request: OrderRequest;
  attempt: Attempt | undefined;
  customer?: Customer;
  staff?: MemberCaller;
}

/** One outcome for each placement. A refusal affects no other order of the batch. */
export function placeOrders(
  database: Database,
  placements: Placement[],
): Promise<(Order | Refusal)[]> {
  const storeIds = [...new Set(placements.map(({ storeId }) => storeId))];
  return database.transact(storeIds, async (transaction) => {
    const [desks, answers] = await Promise.all([
      openDesks(database, transaction, storeIds, placements),
      keptAnswers(
        transaction.db,
        placements.flatMap(({ attempt }) => attempt ?? []),
      ),
    ]);

    const outcomes = placements.map((placement) => {
      const { storeId, attempt } = placement;
      try {
        const desk = desks.get(storeId);
        if (!desk) throw notFound('store');
        const kept = attempt && answers.get(attempt.keyHash);
        if (kept) return replay<Order>(kept, attempt);
        const order = placeOrder(desk, placement);
        if (attempt)
          answers.set(
            attempt.keyHash,
            keep({ transaction, storeId, at: order.createdAt }, attempt, order),
          );
        return order;
      } catch (error) {
        if (error instanceof Refusal) return error;
        throw error;
      }
    });
    if (outcomes.every((outcome) => outcome instanceof Refusal)) transaction.discard();
    return outcomes;
  });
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

/** Every check comes before the first write, so a refusal leaves nothing behind. */
function placeOrder(desk: OrderDesk, placement: Placement): Order {
  const { writer } = desk;
  const { request, customer, staff } = placement;
  const { channel, expectedTotalCents } = request;
  requireOpen(writer, desk.calendar, CHANNEL_SERVICES[channel], staff ? 'staff' : 'customer');
  const table = tableFor(desk, placement);
  const lines = priceCart(request.lines, channel, desk);
  const totalCents = totalOf(lines);
  if (expectedTotalCents !== undefined && expectedTotalCents !== totalCents) {
    const message = `A price has changed. The total is now ${formatMoney(totalCents, writer.store.currency)}.`;
    throw new Refusal('price_changed', message, { totalCents, lines });
  }

  for (const [itemId, portions] of portionsByItem(lines)) {
    desk.items.set(itemId, takePortions(writer, desk.items.get(itemId) as MenuItem, portions));
  }
  if (table) table.lastRound = (table.lastRound ?? 0) + 1;
  const state = staff ? 'accepted' : 'new';
  const order = writer.insert('order', {
    number: String(++desk.lastNumber),
    date: writer.today,
    channel,
    table: table?.name ?? ((channel === 'dine_in' && request.table) || null),
    tableId: table?.id ?? null,
    round: table?.lastRound ?? null,
    ticketId: (table && partyAt(table, writer.now)?.ticketId) ?? null,
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? (request.customerName || null),
    customerPushToken: customer?.pushToken ?? null,
    deliveryAddress: (channel === 'delivery' && request.deliveryAddress) || null,
    note: request.note ?? '',
    lines,
    removedLines: [],
    totalCents,
    state,
    history: [{ state, at: writer.at, byMemberId: staff?.member.id ?? null }],
    pickupCode: newCode(),
    cancelReason: null,
    writeOffReason: null,
    createdAt: writer.at,
    archivedAt: null,
  });
  alertStaff(writer, staff ? 'staff_order' : 'new_order', order, staff?.sessionId);
  return order;
}
