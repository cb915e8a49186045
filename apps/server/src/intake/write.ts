// Writes an order that has been decided. It refuses nothing, and keeps the desk true for the next
// order of the group. Its work does not grow with what the party has ordered before.
import { billTotals, type Order, type Sitting } from '@roq/domain';
import { Billing } from '../bills/billing';
import { openBill, receivingBillOf } from '../bills/records';
import { billsOf, followBills } from '../bills/spend';
import type { StoreWriter } from '../db/store-writer';
import { alertStaff } from '../orders/pushes';
import { newCode } from '../secrets';
import { nextRound, openSitting } from '../sittings/place';
import { vacate } from '../tables/leaving';
import type { DecidedOrder, OrderDesk, Seat } from './decide';
import { onBill, takeFromCounts } from './menu-lines';

async function partyAt(writer: StoreWriter, desk: OrderDesk, seat: Seat): Promise<Sitting> {
  if ('sitting' in seat) return seat.sitting;
  const { table, leftOver } = seat;
  if (leftOver) {
    await vacate(await Billing.ofSitting(writer, leftOver.id));
    desk.sittings.set(leftOver.id, writer.latest(leftOver));
  }
  const sitting = openSitting(writer, [table], { openedByOrder: true });
  desk.tables = desk.tables.map((each) => writer.latest(each));
  return sitting;
}

/** Answers with the id of the bill that the order's total is now on. */
function charge(
  writer: StoreWriter,
  desk: OrderDesk,
  order: DecidedOrder & { id: string },
  sitting: Sitting | null,
): string {
  const own = sitting ? desk.openBills.filter(({ sittingId }) => sittingId === sitting.id) : [];
  const running = receivingBillOf(own);
  if (!running) {
    const bill = openBill(writer, order, sitting, order.totalCents);
    if (sitting) desk.openBills.push(bill);
    return bill.id;
  }
  const bill = writer.latest(running);
  const subtotalCents = bill.subtotalCents + order.totalCents;
  return writer.update('bill', bill, billTotals({ ...bill, subtotalCents }, desk.store.currency))
    .id;
}

export async function writeOrder(
  writer: StoreWriter,
  desk: OrderDesk,
  decided: DecidedOrder,
  seat: Seat | undefined,
): Promise<Order> {
  const fields = Object.assign(decided, { id: writer.nextId(), pickupCode: newCode() });
  const sitting = seat ? await partyAt(writer, desk, seat) : null;
  if (sitting) {
    const { customerId } = fields;
    fields.newcomer =
      customerId !== null && sitting.rounds > 0 && desk.lastSittings.get(customerId) !== sitting.id;
    Object.assign(fields, nextRound(writer, sitting));
    desk.sittings.set(sitting.id, writer.latest(sitting));
    if (customerId) desk.lastSittings.set(customerId, sitting.id);
  }
  fields.lines = onBill(charge(writer, desk, fields, sitting), fields.lines);
  const order = writer.insert('order', fields, fields.id);
  desk.lastNumber = Number(order.number);
  takeFromCounts(writer, desk.menu, order.lines);

  if (sitting?.ticketIds.length) {
    await followBills(writer, sitting, await billsOf(writer, sitting.id), order.totalCents > 0);
  }
  const { actor } = writer;
  alertStaff(writer, actor ? 'staff_order' : 'new_order', order, actor?.sessionId);
  return order;
}
