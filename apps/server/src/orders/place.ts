// Taking orders: read the desk, decide each order, and write those that are taken.
import { portionsByItem, Refusal, type MenuItem, type Order } from '@roq/domain';
import type { Database } from '../db/database';
import { GroupCommit } from '../db/group-commit';
import { keep, keptAnswers, replay } from '../db/idempotency';
import type { StoreWriter } from '../db/store-writer';
import { takePortions } from '../menu/dishes';
import { newCode } from '../secrets';
import { decideOrder, type DecidedOrder, type OrderDesk, type Placement } from './decide';
import { openDesk } from './order-desk';
import { alertStaff } from './pushes';

/** Keeps the desk true as well, for the next order of the group. It must refuse nothing. */
function writeOrder(
  writer: StoreWriter,
  desk: OrderDesk,
  decided: DecidedOrder,
  { staff }: Placement,
): Order {
  const order = writer.insert('order', { pickupCode: newCode(), ...decided });
  for (const [itemId, portions] of portionsByItem(order.lines)) {
    desk.items.set(itemId, takePortions(writer, desk.items.get(itemId) as MenuItem, portions));
  }
  desk.lastNumber = Number(order.number);
  const table = desk.tables.find(({ id }) => id === order.tableId);
  if (table) table.lastRound = order.round;
  alertStaff(writer, staff ? 'staff_order' : 'new_order', order, staff?.sessionId);
  return order;
}

/** One outcome for each placement. A refusal affects no other order of the group. */
function placeOrders(
  database: Database,
  storeId: string,
  placements: Placement[],
): Promise<(Order | Refusal)[]> {
  return database.transact([storeId], async (transaction) => {
    const requests = placements.map(({ request }) => request);
    const attempts = placements.flatMap(({ attempt }) => attempt ?? []);
    const [{ writer, desk }, answers] = await Promise.all([
      openDesk(database, transaction, storeId, requests),
      keptAnswers(transaction.db, attempts),
    ]);

    const keeper = { transaction, storeId, at: writer.at };
    const outcomes = placements.map((placement) => {
      const { attempt } = placement;
      try {
        const kept = attempt && answers.get(attempt.keyHash);
        if (kept) return replay<Order>(kept, attempt);
        const order = writeOrder(writer, desk, decideOrder(desk, placement), placement);
        if (attempt) answers.set(attempt.keyHash, keep(keeper, attempt, order));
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

export function orderIntake(database: Database): GroupCommit<Placement, Order> {
  return new GroupCommit<Placement, Order>((storeId, placements) =>
    placeOrders(database, storeId, placements),
  );
}
