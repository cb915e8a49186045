// All that one party has ordered and owes: a sitting, or an order that has none. A use case reads
// it, changes orders and bills, and calls `settle`, which works out all that follows.
import {
  billIdsOf,
  billLinesOf,
  billTotals,
  COUNTED_BILL_STATE,
  Refusal,
  sumOfTotals,
  sumsOfLines,
  type Bill,
  type Order,
  type Share,
  type Sitting,
} from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { endSitting } from '../sittings/place';
import { closeBill, openBill, receivingBillOf } from './records';
import { followBills } from './spend';

type Owner = { sittingId: string } | { orderId: string };

export function billClosed(): Refusal {
  return new Refusal('bill_closed', 'Its bill is closed. Reopen the bill first.');
}

function chargedTotal(bills: Bill[]): number {
  return sumOfTotals(bills.filter(({ state }) => state !== 'written_off'));
}

export class Billing {
  /** As it was read, since `bills` also gains those that a use case opens. */
  private readonly chargedBefore: number;

  private constructor(
    readonly writer: StoreWriter,
    private readonly owner: Owner,
    readonly sitting: Sitting | null,
    readonly orders: Order[],
    readonly bills: Bill[],
  ) {
    this.chargedBefore = chargedTotal(bills);
  }

  private static async read(writer: StoreWriter, owner: Owner): Promise<Billing> {
    const orders = writer.select('order').orderBy('id');
    const bills = writer.select('bill').orderBy('id');
    const records = await Promise.all(
      'sittingId' in owner
        ? ([
            writer.find('sitting', owner.sittingId),
            orders.where('sittingId', '=', owner.sittingId).execute(),
            bills.where('sittingId', '=', owner.sittingId).execute(),
          ] as const)
        : ([
            null,
            orders.where('id', '=', owner.orderId).where('sittingId', 'is', null).execute(),
            bills.where('orderId', '=', owner.orderId).execute(),
          ] as const),
    );
    return new Billing(writer, owner, records[0], records[1], records[2]);
  }

  static ofSitting(writer: StoreWriter, sittingId: string): Promise<SittingBilling> {
    return Billing.read(writer, { sittingId }) as Promise<SittingBilling>;
  }

  static ofOrder(writer: StoreWriter, { id, sittingId }: Order): Promise<Billing> {
    return Billing.read(writer, sittingId ? { sittingId } : { orderId: id });
  }

  static ofBill(writer: StoreWriter, { sittingId, orderId }: Bill): Promise<Billing> {
    return Billing.read(writer, sittingId ? { sittingId } : { orderId: orderId as string });
  }

  get openBills(): Bill[] {
    return this.bills
      .map((bill) => this.writer.latest(bill))
      .filter(({ state }) => state === 'open');
  }

  get openOrders(): Order[] {
    return this.currentOrders.filter(({ archivedAt }) => archivedAt === null);
  }

  get owedCents(): number {
    return sumOfTotals(this.openBills);
  }

  /** Whether a real checkout has happened, as against a bill that was emptied. */
  get hasClosedBill(): boolean {
    return this.bills.some(
      ({ state, totalCents }) =>
        state === COUNTED_BILL_STATE || (state !== 'open' && totalCents > 0),
    );
  }

  private get currentOrders(): Order[] {
    return this.orders.map((order) => this.writer.latest(order));
  }

  ordersOn(bill: Bill): Order[] {
    return this.currentOrders.filter((order) => billIdsOf(order).includes(bill.id));
  }

  isOpen({ billId }: Pick<Share, 'billId'>): boolean {
    return this.openBills.some(({ id }) => id === billId);
  }

  /** They are on bills, and none of those is open. */
  arePaid(lines: Order['lines']): boolean {
    const billIds = billIdsOf({ lines });
    return billIds.length > 0 && !billIds.some((billId) => this.isOpen({ billId }));
  }

  /** A bill of a party that has gone would show at no table. */
  requirePresent(): void {
    if (this.sitting?.endedAt) throw new Refusal('bill_closed', 'This party has paid and left.');
  }

  /** Refuses unless all of these lines can still be changed. */
  requireUnpaid(lines: Order['lines']): void {
    if (!lines.every(({ shares }) => shares.every((share) => this.isOpen(share)))) {
      throw billClosed();
    }
  }

  /** Where further lines go. A party can run up a new bill after paying; a lone order cannot. */
  receivingBill(order: Order): Bill {
    const open = receivingBillOf(this.openBills) ?? (this.sitting ? undefined : this.openBills[0]);
    if (open) return open;
    if (!this.sitting && this.hasClosedBill) throw billClosed();
    const bill = openBill(this.writer, order, this.sitting && this.writer.latest(this.sitting));
    this.bills.push(bill);
    return bill;
  }

  /** Reprices the open bills, and brings `paid`, the spend and the sitting's end into line. */
  async settle(): Promise<Billing> {
    const { writer } = this;
    const read = await Billing.read(writer, this.owner);
    const bills = read.bills.flatMap((bill) => read.reprice(bill) ?? []);
    const now = new Billing(writer, this.owner, read.sitting, read.orders, bills);
    for (const order of now.orders) {
      const paid = now.arePaid(order.lines);
      if (paid !== order.paid) writer.update('order', order, { paid });
    }
    if (!now.sitting) return now;

    const reopened = this.bills.some(
      ({ id, state }) => state !== 'open' && now.isOpen({ billId: id }),
    );
    const changed =
      reopened ||
      chargedTotal(bills) !== this.chargedBefore ||
      String(now.sitting.ticketIds) !== String(this.sitting?.ticketIds);
    await followBills(writer, now.sitting, bills, changed);
    if (now.isOver(now.sitting)) await endSitting(writer, now.sitting);
    return now;
  }

  /** Null for a bill that is gone. One whose lines are as they were keeps its share of a split. */
  private reprice(bill: Bill): Bill | null {
    const { writer } = this;
    if (bill.state !== 'open') return bill;
    const lines = billLinesOf(bill.id, this.orders);
    if (lines.length === 0) {
      if (!bill.steps.some(({ kind }) => kind === 'reopened')) {
        writer.remove('bill', bill);
        return null;
      }
      // Money was taken for it once, so the day's summary must still tell its story.
      const charges = { ...bill.charges, deliveryFeeCents: 0 };
      const nothing = billTotals({ ...bill, charges, subtotalCents: 0 }, writer.store.currency);
      const emptied = writer.update('bill', bill, { ...nothing, compCents: 0 });
      return closeBill(writer, emptied, [], { writeOffReason: 'Nothing is left on it' });
    }
    const { subtotalCents, compCents } = sumsOfLines(lines);
    if (subtotalCents === bill.subtotalCents && compCents === bill.compCents) return bill;
    const totals = billTotals({ ...bill, subtotalCents }, writer.store.currency);
    return writer.update('bill', bill, { ...totals, compCents });
  }

  private isOver({ endedAt, tableIds, stillSeated, openedByOrder }: Sitting): boolean {
    if (endedAt !== null || this.openBills.length > 0) return false;
    if (tableIds.length === 0) return true;
    if (this.openOrders.length > 0) return false;
    return this.hasClosedBill ? !stillSeated : openedByOrder;
  }
}

export type SittingBilling = Billing & { sitting: Sitting };
