// What happens to an order after it is placed.
import {
  alreadyUpdated,
  canCheckOut,
  canMoveOrder,
  canWriteOff,
  isCooking,
  ORDER_STATE_LABELS,
  portionsByItem,
  Refusal,
  totalOf,
  type Order,
  type OrderLine,
  type OrderState,
} from '@roq/domain';
import type { MemberCaller } from '../http/callers';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';
import { takePortions } from '../menu/dishes';
import { freeIfSettled } from '../tables/seating';
import { alertStaff, pushRemovedLine, pushStage } from './pushes';
import { noteAnswered } from './reminders';

export async function orderInState(
  reader: StoreReader,
  id: string,
  expectedState: OrderState,
): Promise<Order> {
  const order = await reader.find('order', id);
  if (order.state !== expectedState) throw alreadyUpdated(order);
  return order;
}

function cannot(order: Order, action: string): Refusal {
  const state = ORDER_STATE_LABELS[order.state].toLowerCase();
  return new Refusal(
    'invalid_transition',
    `Order #${order.number} is ${state}, so it cannot ${action}.`,
  );
}

/** Takes the order through `states`, noting each and telling the customer. */
function advance(
  writer: StoreWriter,
  order: Order,
  states: OrderState[],
  staff: MemberCaller | undefined,
  changes?: Partial<Fields<'order'>>,
): Order {
  const state = states.at(-1);
  const steps = states.map((each) => ({
    state: each,
    at: writer.at,
    byMemberId: staff?.member.id ?? null,
  }));
  const advanced = writer.update('order', order, {
    ...changes,
    state,
    history: [...order.history, ...steps],
    archivedAt: state === 'archived' || state === 'cancelled' ? writer.at : null,
  });
  for (const each of states) pushStage(writer, advanced, each);
  if (order.state === 'new') noteAnswered(writer);
  return advanced;
}

async function returnPortions(writer: StoreWriter, lines: OrderLine[]): Promise<void> {
  const portions = portionsByItem(lines);
  const dishes = await writer
    .select('menuItem')
    .where('id', '=', anyOf([...portions.keys()]))
    .execute();
  for (const dish of dishes) takePortions(writer, dish, -(portions.get(dish.id) ?? 0));
}

/** Without `staff`, it is the customer who cancels. */
export async function cancelOrder(
  writer: StoreWriter,
  order: Order,
  cancelReason: string,
  staff?: MemberCaller,
): Promise<Order> {
  const cancelled = advance(writer, order, ['cancelled'], staff, { cancelReason });
  alertStaff(writer, 'order_cancelled', cancelled, staff?.sessionId);
  await returnPortions(writer, order.lines);
  return cancelled;
}

export async function moveOrder(
  writer: StoreWriter,
  order: Order,
  { next, reason }: { next: OrderState; reason?: string | null },
  staff: MemberCaller,
): Promise<Order> {
  if (!canMoveOrder(order, next))
    throw cannot(order, `become ${ORDER_STATE_LABELS[next].toLowerCase()}`);
  if (next === 'cancelled') return cancelOrder(writer, order, reason ?? '', staff);
  if (next === 'archived') return checkOut(writer, order, staff);
  return advance(writer, order, [next], staff);
}

/** A write-off skips "completed", and with it the customer's push. */
export function archive(
  writer: StoreWriter,
  order: Order,
  staff: MemberCaller,
  writeOffReason?: string,
): Order {
  if (!canCheckOut(order)) throw cannot(order, 'be checked out');
  if (writeOffReason && !canWriteOff(order)) throw cannot(order, 'be written off');
  const completes = !writeOffReason && order.state !== 'completed';
  return advance(writer, order, completes ? ['completed', 'archived'] : ['archived'], staff, {
    writeOffReason,
  });
}

export async function checkOut(
  writer: StoreWriter,
  order: Order,
  staff: MemberCaller,
  writeOffReason?: string,
): Promise<Order> {
  const archived = archive(writer, order, staff, writeOffReason);
  if (order.tableId) await freeIfSettled(writer, order.tableId);
  return archived;
}

export async function removeLine(
  writer: StoreWriter,
  order: Order,
  { lineNo, reason }: { lineNo: number; reason: string },
  staff: MemberCaller,
): Promise<Order> {
  if (order.removedLines.some((each) => each.lineNo === lineNo)) throw alreadyUpdated(order);
  if (!isCooking(order)) throw cannot(order, 'lose a line');
  const line = order.lines.find((each) => each.lineNo === lineNo);
  if (!line) throw new Refusal('not_found', 'The order has no such line.');
  const lines = order.lines.filter((each) => each !== line);
  if (lines.length === 0)
    throw new Refusal('last_line', 'This is the only line. Cancel the order instead.');

  const changed = writer.update('order', order, {
    lines,
    totalCents: totalOf(lines),
    removedLines: [
      ...order.removedLines,
      { ...line, reason, at: writer.at, byMemberId: staff.member.id },
    ],
  });
  pushRemovedLine(writer, changed, line, reason);
  await returnPortions(writer, [line]);
  return changed;
}
