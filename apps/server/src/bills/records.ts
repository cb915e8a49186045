// Opening, closing and reading a bill's record.
import {
  billHeading,
  billLinesOf,
  billTotals,
  type Bill,
  type BilledSitting,
  type BillLine,
  type ItemizedBill,
  type Order,
  type Sitting,
} from '@roq/domain';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import type { Fields, StoreWriter } from '../db/store-writer';

type Billed = Pick<Order, 'id' | 'channel' | 'number' | 'table' | 'serviceDate'>;

/** A part that was split off is somebody's own, so no later round lands on it. */
export function receivingBillOf(openBills: Bill[]): Bill | undefined {
  return openBills.findLast(({ splitFromId }) => splitFromId === null);
}

export function openBill(
  writer: StoreWriter,
  order: Billed,
  sitting: Sitting | null,
  subtotalCents = 0,
): Bill {
  const { charges, currency } = writer.store;
  const { channel } = order;
  const fields: Fields<'bill'> = {
    state: 'open',
    serviceDate: (sitting ?? order).serviceDate,
    channel,
    heading: billHeading(sitting ? { ...order, table: sitting.table } : order),
    sittingId: sitting?.id ?? null,
    orderId: sitting ? null : order.id,
    splitFromId: null,
    charges,
    discount: null,
    compCents: 0,
    payments: [],
    tipCents: 0,
    coveredCents: 0,
    writeOffReason: null,
    openedAt: writer.at,
    closedAt: null,
    closedOn: null,
    steps: [],
    ...billTotals({ channel, charges, discount: null, subtotalCents }, currency),
  };
  return writer.insert('bill', fields);
}

export type Closing = Partial<Pick<Bill, 'payments' | 'tipCents'>> & { writeOffReason?: string };

export function closeBill(
  writer: StoreWriter,
  bill: Bill,
  lines: BillLine[],
  { payments, tipCents, writeOffReason }: Closing,
): Bill {
  const cents = bill.totalCents;
  const step = writeOffReason
    ? writer.step('written_off', 'Written off', { cents, reason: writeOffReason })
    : writer.step('paid', 'Paid', { cents });
  return writer.update('bill', bill, {
    state: writeOffReason ? 'written_off' : 'paid',
    payments,
    tipCents,
    writeOffReason,
    lines,
    closedAt: writer.at,
    closedOn: writer.serviceDate,
    steps: [...bill.steps, step],
  });
}

export async function readBill(reader: StoreReader, id: string): Promise<ItemizedBill> {
  const [bill, kept] = await Promise.all([
    reader.find('bill', id),
    reader.from('bill').select('lines').where('id', '=', id).executeTakeFirst(),
  ]);
  if (kept?.lines) return { ...bill, lines: kept.lines };
  const orders = reader.select('order').orderBy('id');
  const own = bill.sittingId
    ? orders.where('sittingId', '=', bill.sittingId)
    : orders.where('id', '=', bill.orderId);
  return { ...bill, lines: billLinesOf(id, await own.execute()) };
}

export async function withBills(
  reader: StoreReader,
  sittings: Sitting[],
): Promise<BilledSitting[]> {
  const ids = anyOf(sittings.map(({ id }) => id));
  const [bills, orders] = await Promise.all([
    reader.select('bill').where('sittingId', '=', ids).orderBy('id').execute(),
    reader.select('order').where('sittingId', '=', ids).orderBy('id').execute(),
  ]);
  return sittings.map((sitting) => {
    const isOwn = ({ sittingId }: Bill | Order): boolean => sittingId === sitting.id;
    const rounds = orders.filter(isOwn);
    const itemize = (bill: Bill): ItemizedBill => ({
      ...bill,
      lines: billLinesOf(bill.id, rounds),
    });
    return { ...sitting, bills: bills.filter(isOwn).map(itemize) };
  });
}

export async function readSitting(reader: StoreReader, id: string): Promise<BilledSitting> {
  return (await withBills(reader, [await reader.find('sitting', id)]))[0] as BilledSitting;
}
