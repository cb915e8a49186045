// The reports' CSV files: which rows and columns each has.
import {
  amountText,
  centsEach,
  COUNTED_BILL_STATE,
  sumOf,
  wallClock,
  type BillLine,
  type DateRange,
  type PaymentMethod,
  type QueueTicket,
} from '@roq/domain';
import { letOthersIn } from '../db/steps';
import type { StoreReader } from '../db/store-reader';
import { csvHeader, csvRows } from '../http/csv';
import { billsOn, ticketsOn, type BillWithLines } from './day-records';
import { datesIn } from './day-sums';
import { countedWait } from './queue-tally';

type Columns<Row> = Record<string, (row: Row) => unknown>;

interface Formats {
  time: (at: string | null) => string | null;
  amount: (cents: number | null) => string | null;
}

export type Export = (reader: StoreReader, range: DateRange) => AsyncGenerator<string>;

/** Written in parts, so that a year's file neither fills memory nor holds up orders. */
function exportOf<Source, Row>(
  partsOn: (reader: StoreReader, date: string) => AsyncIterable<Source[]>,
  rowsOf: (source: Source) => Row[],
  columnsOf: (formats: Formats) => Columns<Row>,
): Export {
  return async function* (reader, range) {
    const { zone, store } = reader;
    const columns: Columns<Row> = {
      ...columnsOf({
        time: (at) => at && wallClock(Date.parse(at), zone).slice(0, 16).replace('T', ' '),
        amount: (cents) => (cents === null ? null : amountText(cents, store.currency)),
      }),
      Currency: () => store.currency,
    };
    const cells = Object.values(columns);
    yield csvHeader(Object.keys(columns));
    for (const date of await datesIn(reader, range)) {
      for await (const part of partsOn(reader, date)) {
        await letOthersIn();
        yield csvRows(part.flatMap(rowsOf).map((row) => cells.map((cell) => cell(row))));
      }
      await letOthersIn();
    }
  };
}

export const spendCsv = exportOf<QueueTicket, QueueTicket>(
  ticketsOn,
  (ticket) => [ticket],
  ({ time, amount }) => ({
    Date: (ticket) => ticket.date,
    Number: (ticket) => ticket.number,
    Name: (ticket) => ticket.name,
    Guests: (ticket) => ticket.partySize,
    State: (ticket) => ticket.state,
    'Skip reason': (ticket) => ticket.skipReason,
    Table: (ticket) => ticket.table,
    Taken: (ticket) => time(ticket.takenAt),
    Called: (ticket) => time(ticket.firstCalledAt),
    'Quoted minutes': (ticket) => ticket.quotedWaitMinutes,
    'Waited minutes': countedWait,
    Spend: (ticket) => amount(ticket.spendCents),
    'Spend a guest': ({ spendCents, partySize }) =>
      amount(spendCents === null ? null : centsEach(spendCents, partySize)),
  }),
);

export const salesCsv = exportOf<BillWithLines, { bill: BillWithLines; line: BillLine }>(
  billsOn,
  (bill) =>
    bill.state === COUNTED_BILL_STATE ? (bill.lines ?? []).map((line) => ({ bill, line })) : [],
  ({ time, amount }) => ({
    Date: ({ bill }) => bill.serviceDate,
    Closed: ({ bill }) => time(bill.closedAt),
    Bill: ({ bill }) => bill.id,
    For: ({ bill }) => bill.heading,
    Channel: ({ bill }) => bill.channel,
    Dish: ({ line }) => line.name,
    Options: ({ line }) => line.options.join(', '),
    Quantity: ({ line }) => line.qty,
    Price: ({ line }) => amount(line.priceCents),
    Total: ({ line }) => amount(line.totalCents),
    'On the house': ({ line }) => line.compReason,
  }),
);

function paidBy({ payments }: BillWithLines, method: PaymentMethod): number | null {
  const paid = payments.filter((payment) => payment.method === method);
  return paid.length === 0 ? null : sumOf(paid, ({ cents }) => cents);
}

export const billsCsv = exportOf<BillWithLines, BillWithLines>(
  billsOn,
  (bill) => (bill.state === 'open' ? [] : [bill]),
  ({ time, amount }) => ({
    Date: (bill) => bill.serviceDate,
    Opened: (bill) => time(bill.openedAt),
    Closed: (bill) => time(bill.closedAt),
    Bill: (bill) => bill.id,
    For: (bill) => bill.heading,
    Channel: (bill) => bill.channel,
    State: (bill) => bill.state,
    Subtotal: (bill) => amount(bill.subtotalCents),
    Discount: (bill) => amount(bill.discountCents),
    Service: (bill) => amount(bill.serviceCents),
    'Delivery fee': (bill) => amount(bill.deliveryFeeCents),
    Tax: (bill) => amount(bill.taxCents),
    Total: (bill) => amount(bill.state === COUNTED_BILL_STATE ? bill.totalCents : 0),
    'Written off': (bill) => amount(bill.state === 'written_off' ? bill.totalCents : null),
    'In queue spend': (bill) => amount(bill.coveredCents),
    Cash: (bill) => amount(paidBy(bill, 'cash')),
    Card: (bill) => amount(paidBy(bill, 'card')),
    Other: (bill) => amount(paidBy(bill, 'other')),
    Tip: (bill) => amount(bill.tipCents),
    'On the house': (bill) => amount(bill.compCents),
    'Discount reason': (bill) => bill.discount?.reason,
    'Write-off reason': (bill) => bill.writeOffReason,
  }),
);
