// The three ways to check out: a bill, one order, and all that is at a table.
import {
  billIdsOf,
  billLinesOf,
  canCheckOut,
  canWriteOff,
  formatMoney,
  maxSpendCents,
  ORDER_STATE_LABELS,
  Refusal,
  requireAmountWithin,
  sumOf,
  sumOfTotals,
  type Bill,
  type BillCheckout,
  type Order,
  type OrderCheckout,
  type ResponseOf,
  type Routes,
} from '@roq/domain';
import { billClosed, Billing } from '../bills/billing';
import { readBill, type Closing } from '../bills/records';
import { billOfTicket } from '../bills/spend';
import { partFor } from '../bills/splitting';
import type { StoreWriter } from '../db/store-writer';
import { markLines } from '../kitchen/marking';
import { archive, payBill } from '../orders/payment';
import { cannot } from '../orders/steps';

const BILL_CHANGED = 'The bill has changed';

function checkClosing({ store }: StoreWriter, bill: Bill, closing: Closing): void {
  const { payments = [], tipCents, writeOffReason } = closing;
  requireAmountWithin('tipCents', tipCents, maxSpendCents(store.currency));
  if (writeOffReason && (payments.length > 0 || tipCents)) {
    throw new Refusal('invalid_request', 'A bill that is written off has no payment and no tip.');
  }
  const paid = sumOf(payments, ({ cents }) => cents);
  if (payments.length === 0 || paid === bill.totalCents) return;
  const [given, owed] = [paid, bill.totalCents].map((cents) => formatMoney(cents, store.currency));
  throw new Refusal('payments_mismatch', `The payments come to ${given}, and the bill to ${owed}.`);
}

function keepSeat({ writer, sitting }: Billing, stillSeated: boolean): void {
  if (sitting) writer.update('sitting', sitting, { stillSeated });
}

export async function checkOutBill(
  writer: StoreWriter,
  id: string,
  { expectedTotalCents, markServed, stillSeated = false, ...closing }: BillCheckout,
): Promise<void> {
  const bill = await writer.find('bill', id);
  if (bill.state !== 'open' || bill.totalCents !== expectedTotalCents) {
    const message = bill.state === 'open' ? `${BILL_CHANGED}. Check it again.` : 'Already updated';
    throw new Refusal('already_updated', message, { current: await readBill(writer, id) });
  }
  checkClosing(writer, bill, closing);
  const billing = await Billing.ofBill(writer, bill);
  for (const order of markServed ? billing.ordersOn(bill) : []) {
    if (order.channel !== 'dine_in' || order.state === 'new') continue;
    const lineNos = billLinesOf(id, [order]).map(({ lineNo }) => lineNo);
    markLines(writer, order, { lineNos, state: 'served' }, { paidBillId: id });
  }
  payBill(billing, bill, closing);
  keepSeat(billing, stillSeated);
  await billing.settle();
}

/** Pays what is left of this order alone, and hands it over. */
export async function checkOutOrder(
  writer: StoreWriter,
  order: Order,
  { expectedTotalCents, method, tipCents, writeOffReason }: Omit<OrderCheckout, 'expectedState'>,
): Promise<Order> {
  if ((expectedTotalCents ?? order.totalCents) !== order.totalCents) {
    throw new Refusal('already_updated', `${BILL_CHANGED}. Check it again.`, { current: order });
  }
  if (!canCheckOut(order)) throw cannot(order, 'be checked out');
  if (writeOffReason && !canWriteOff(order)) throw cannot(order, 'be written off');

  const billing = await Billing.ofOrder(writer, order);
  const owed = billing.openBills.filter(({ id }) => billIdsOf(order).includes(id));
  if (owed.length === 0 && tipCents) throw billClosed();
  for (const [index, whole] of owed.entries()) {
    const bill = partFor(billing, whole, [order]);
    const payments = method ? [{ method, cents: bill.totalCents }] : [];
    const closing = { payments, tipCents: index === 0 ? tipCents : 0, writeOffReason };
    checkClosing(writer, bill, closing);
    payBill(billing, bill, closing, [order]);
  }
  if (owed.length === 0) archive(writer, order, { reason: writeOffReason });
  else keepSeat(billing, false);
  await billing.settle();
  return writer.latest(order);
}

function requireReady(rounds: Order[]): void {
  const cooking = rounds.filter((order) => !canCheckOut(order));
  if (cooking.length === 0) return;
  const holdUps = cooking.map(
    ({ number, round, state }) =>
      `round ${round} (#${number}) is ${ORDER_STATE_LABELS[state].toLowerCase()}`,
  );
  throw new Refusal('table_not_ready', `Not ready to check out: ${holdUps.join(', ')}.`, {
    orders: cooking,
  });
}

/** All of the rounds or none, and only if they are those that the waiter was looking at. */
export async function checkOutTable(
  writer: StoreWriter,
  tableId: string,
  seen: { orderIds: string[]; expectedTotalCents?: number },
): Promise<ResponseOf<Routes['tables']['checkout']>> {
  const table = await writer.find('table', tableId);
  const billing = table.sittingId ? await Billing.ofSitting(writer, table.sittingId) : undefined;
  const rounds = billing?.openOrders ?? [];
  const totalCents = sumOfTotals(rounds);

  const unseen = rounds.filter(({ id }) => !seen.orderIds.includes(id));
  const gone = seen.orderIds.some((id) => !rounds.some((round) => round.id === id));
  if (
    !billing ||
    unseen.length > 0 ||
    gone ||
    (seen.expectedTotalCents ?? totalCents) !== totalCents
  ) {
    const numbers = unseen.map(({ number }) => `#${number}`).join(', ');
    const news = numbers ? `${numbers} has just arrived` : BILL_CHANGED;
    throw new Refusal('already_updated', `${news}. Check the bill again.`, {
      current: table,
      orders: rounds,
      totalCents,
    });
  }
  requireReady(rounds);

  const { owedCents } = billing;
  for (const bill of billing.openBills) payBill(billing, bill, {});
  for (const paidBefore of billing.openOrders) archive(writer, paidBefore, {});
  keepSeat(billing, false);
  await billing.settle();
  const [ticket = null] = await writer.findAll('ticket', billing.sitting.ticketIds);
  return {
    orders: rounds.map((round) => writer.latest(round)),
    table: writer.latest(table),
    totalCents: owedCents,
    ticket,
    ticketBillCents: ticket ? (await billOfTicket(writer, ticket.id)).totalCents : 0,
  };
}
