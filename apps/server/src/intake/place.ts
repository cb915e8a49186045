// Taking orders: read the desk, decide each order, and write those that are taken.
import { Refusal, type Order } from '@roq/domain';
import type { Database } from '../db/database';
import { GroupCommit } from '../db/group-commit';
import { keep, keptAnswers, replay } from '../db/idempotency';
import { orderWithinCaps } from '../unanswered/caps';
import { decideOrder, type Placement } from './decide';
import { openDesk } from './order-desk';
import { writeOrder } from './write';

function orRefusal<Result>(work: () => Result): Result | Refusal {
  try {
    return work();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}

/** One outcome for each placement. A refusal affects no other order of the group. */
function placeOrders(
  database: Database,
  storeId: string,
  placements: Placement[],
): Promise<(Order | Refusal)[]> {
  return database.transact([storeId], async (transaction) => {
    const attempts = placements.flatMap(({ attempt }) => attempt ?? []);
    const [{ writer, desk }, answers] = await Promise.all([
      openDesk(database, transaction, storeId, placements),
      keptAnswers(transaction.db, attempts),
    ]);
    const keeper = { transaction, storeId, at: writer.at };

    async function place(placement: Placement): Promise<Order | Refusal> {
      const { attempt } = placement;
      const kept = attempt && answers.get(attempt.keyHash);
      if (kept) return orRefusal(() => replay<Order>(kept, attempt));
      const decision = orRefusal(() => decideOrder(desk, placement));
      if (decision instanceof Refusal) return decision;
      writer.actor = placement.staff ?? null;
      const cart = { lines: decision.order.lines, dishes: desk.menu.items };
      const order = await orderWithinCaps(writer, placement.origin, cart, () =>
        writeOrder(writer, desk, decision.order, decision.seat),
      );
      if (order instanceof Refusal) return order;
      if (attempt) answers.set(attempt.keyHash, keep(keeper, attempt, order));
      return order;
    }

    const outcomes: (Order | Refusal)[] = [];
    for (const placement of placements) outcomes.push(await place(placement));
    if (outcomes.every((outcome) => outcome instanceof Refusal)) transaction.discard();
    return outcomes;
  });
}

export function orderIntake(database: Database): GroupCommit<Placement, Order> {
  return new GroupCommit<Placement, Order>((storeId, placements) =>
    placeOrders(database, storeId, placements),
  );
}
