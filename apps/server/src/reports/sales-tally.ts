import { COUNTED_BILL_STATE, sumOf, type TakenOff, type Zone } from '@roq/domain';
import type { DayRecords } from './day-records';
import { serviceHour, Tally } from './tally';

const BILL_AMOUNTS = [
  'subtotalCents',
  'discountCents',
  'compCents',
  'serviceCents',
  'deliveryFeeCents',
  'taxCents',
  'tipCents',
] as const;

export type SalesSum =
  | (typeof BILL_AMOUNTS)[number]
  | 'takings'
  | 'guests'
  | 'method'
  | 'channel'
  | 'hour'
  | 'dish'
  | 'takenOff';

/** The takings are History's: the paid bills and the spends, less what a spend stands in for. */
export function tallySales(
  { bills, tickets, sittings }: DayRecords,
  takenOff: TakenOff[],
  zone: Zone,
): Tally<SalesSum> {
  const tally = new Tally<SalesSum>();
  const paid = bills.filter(({ state }) => state === COUNTED_BILL_STATE);
  for (const bill of paid) {
    const { totalCents, coveredCents, payments } = bill;
    const hour = serviceHour(bill.openedAt, bill.serviceDate, zone);
    tally.add('takings', 1, totalCents - coveredCents);
    tally.add(['hour', hour], 1, totalCents - coveredCents);
    tally.add(['channel', bill.channel], 1, totalCents);
    tally.add(['channel', 'queue'], 0, -coveredCents);
    for (const { method, cents } of payments) tally.add(['method', method], 1, cents);
    tally.add(['method', 'not_recorded'], 1, totalCents - sumOf(payments, ({ cents }) => cents));
    tally.add(['method', 'spend_adjustment'], 0, -coveredCents);
    for (const amount of BILL_AMOUNTS) tally.add(amount, 1, bill[amount]);
    for (const line of bill.lines ?? []) tally.add(['dish', line.name], line.qty, line.totalCents);
  }

  const billed = new Set(paid.flatMap(({ sittingId }) => sittingId ?? []));
  const counted = new Set<string | null>();
  for (const { id, guests } of sittings) {
    if (!billed.has(id) || guests === null) continue;
    tally.add('guests', guests);
    counted.add(id);
  }
  for (const { spendCents, sittingId, partySize, serviceDate, closedAt, takenAt } of tickets) {
    if (spendCents === null) continue;
    const hasBill = sittingId !== null && billed.has(sittingId);
    tally.add('takings', 0, spendCents);
    tally.add(['hour', serviceHour(closedAt ?? takenAt, serviceDate, zone)], 0, spendCents);
    tally.add(['channel', 'queue'], 0, spendCents);
    tally.add(['method', hasBill ? 'spend_adjustment' : 'spend_without_bill'], 1, spendCents);
    if (!counted.has(sittingId)) tally.add('guests', partySize);
  }

  tally.add('takenOff', takenOff.length);
  for (const { kind, cents } of takenOff) tally.add(['takenOff', kind], 1, cents);
  return tally;
}
