// Two parties becoming one, and taking that back.
import { isDeepStrictEqual } from 'node:util';
import {
  billIdsOf,
  billTotals,
  Refusal,
  tableLabel,
  type Bill,
  type Discount,
  type Order,
  type Sitting,
  type SittingStep,
} from '@roq/domain';
import { Billing, type SittingBilling } from '../bills/billing';
import { carryReasons } from '../bills/reasons';
import { receivingBillOf } from '../bills/records';
import { mergeBills, partFor } from '../bills/splitting';
import type { Fields, StoreWriter } from '../db/store-writer';
import { holdTables, withStep } from '../sittings/place';
import { relocate, requireFree } from '../tables/relocate';

type Joined = NonNullable<NonNullable<SittingStep['before']>['joined']>;

/** What is closed stays on the day that it was counted on. */
function adopt(
  writer: StoreWriter,
  sitting: Sitting,
  orders: Order[],
  bills: Bill[],
  afterRound: number,
): void {
  const { id: sittingId, serviceDate } = sitting;
  orders.forEach((order, index) => {
    const round = afterRound + index + 1;
    writer.update('order', order, {
      sittingId,
      round,
      ...(!order.paid && !order.archivedAt && { serviceDate }),
    });
  });
  for (const bill of bills) {
    writer.update('bill', bill, { sittingId, ...(bill.state === 'open' && { serviceDate }) });
  }
}

/** Writes a sitting's changes once its orders and bills are its own, and works out what follows. */
async function regroup(
  before: SittingBilling,
  tableIds: string[],
  changes: Partial<Fields<'sitting'>>,
): Promise<void> {
  const { writer } = before;
  const tables = await writer.findAll('table', tableIds);
  const sitting = await relocate(
    await Billing.ofSitting(writer, before.sitting.id),
    tables,
    changes,
  );
  for (const ticket of await writer.findAll('ticket', sitting.ticketIds)) {
    if (ticket.sittingId !== sitting.id) writer.update('ticket', ticket, { sittingId: sitting.id });
  }
}

export async function joinParties(from: SittingBilling, into: SittingBilling): Promise<void> {
  const { writer } = into;
  const [other, sitting] = [from.sitting, into.sitting];
  if (other.id === sitting.id)
    throw new Refusal('invalid_transition', 'Choose another party to join.');

  const [theirs, ours] = [receivingBillOf(from.openBills), receivingBillOf(into.openBills)];
  if (theirs && ours) mergeBills(from, theirs, ours);
  const bills = from.bills.filter(({ id }) => !ours || id !== theirs?.id);
  adopt(writer, sitting, from.orders, bills, sitting.rounds);
  await holdTables(writer, other, [], { endedAt: writer.at, joinedIntoId: sitting.id });

  const joined: Joined = {
    sittingId: other.id,
    tableIds: other.tableIds,
    orderIds: from.orders.map(({ id }) => id),
    discounts: [ours, theirs, ours ? writer.latest(ours) : theirs].map(
      (bill) => bill?.discount ?? null,
    ),
  };
  const step = writer.step('joined', `Joined by ${tableLabel(other.table)}`);
  await regroup(into, [...sitting.tableIds, ...other.tableIds], {
    ticketIds: [...sitting.ticketIds, ...other.ticketIds],
    formerTableIds: [...new Set([...sitting.formerTableIds, ...other.formerTableIds])],
    guests: (sitting.guests ?? 0) + (other.guests ?? 0) || null,
    rounds: sitting.rounds + from.orders.length,
    openedByOrder: sitting.openedByOrder && other.openedByOrder,
    stillSeated: sitting.stillSeated || other.stillSeated,
    lastActiveAt: writer.at,
    steps: withStep(sitting, { ...step, before: { tableIds: sitting.tableIds, joined } }),
  });
  await into.settle();
}

function restoreDiscount(writer: StoreWriter, bill: Bill, discount: Discount | null): void {
  const totals = billTotals({ ...bill, discount }, writer.store.currency);
  writer.update('bill', bill, { ...totals, discount });
}

/** Answers with the other party's bills. A discount that has changed since is shared, as in a split. */
function divideBills(billing: Billing, orders: Order[], { discounts }: Joined): Bill[] {
  const { writer } = billing;
  const [ourDiscount = null, theirDiscount = null, jointDiscount] = discounts;
  const billIds = orders.flatMap(billIdsOf);
  return billing.bills
    .filter(({ id }) => billIds.includes(id))
    .map((bill) => {
      const part = partFor(billing, bill, orders);
      if (part === bill) return bill;
      if (bill.state !== 'open') {
        throw new Refusal('cannot_undo', 'The parties have paid a bill together. Reopen it first.');
      }
      if (!bill.splitFromId && isDeepStrictEqual(bill.discount, jointDiscount)) {
        restoreDiscount(writer, writer.latest(bill), ourDiscount);
        restoreDiscount(writer, part, theirDiscount);
      }
      return writer.update('bill', part, { splitFromId: bill.splitFromId });
    });
}

export async function partAgain(
  billing: SittingBilling,
  tableIds: string[],
  joined: Joined,
  steps: SittingStep[],
): Promise<void> {
  const { writer, sitting } = billing;
  const tables = await writer.findAll('table', [...tableIds, ...joined.tableIds]);
  await requireFree(writer, tables, sitting.id);
  const other = await Billing.ofSitting(writer, joined.sittingId);
  const orders = billing.orders.filter(({ id }) => joined.orderIds.includes(id));
  const bills = divideBills(billing, orders, joined);
  for (const bill of bills) carryReasons(billing, bill, orders);
  adopt(writer, other.sitting, orders, bills, 0);

  await regroup(billing, tableIds, {
    ticketIds: sitting.ticketIds.filter((id) => !other.sitting.ticketIds.includes(id)),
    guests: Math.max(0, (sitting.guests ?? 0) - (other.sitting.guests ?? 0)) || null,
    steps,
  });
  await regroup(other, joined.tableIds, {
    endedAt: null,
    joinedIntoId: null,
    lastActiveAt: writer.at,
  });
  await billing.settle();
  await other.settle();
}
