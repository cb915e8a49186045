import {
  COUNTED_BILL_STATE,
  MINUTE,
  SITTING_IDLES_FOR,
  waitedMinutes,
  type QueueTicket,
} from '@roq/domain';
import type { DayRecords } from './day-records';
import { Tally } from './tally';

/** The minute at which each band of waits begins. */
export const WAIT_BANDS = [0, 10, 20, 30, 45, 60];

export type QueueSum =
  | 'taken'
  | 'served'
  | 'skipped'
  | 'left'
  | 'spend'
  | 'guests'
  | 'fromBills'
  | 'hour'
  | 'size'
  | 'lostSize'
  // Counts for each minute, which give the medians.
  | 'wait'
  | 'quote'
  | 'quoteError'
  // For each band of waits.
  | 'bandWaited'
  | 'bandLost'
  | 'bandSpend'
  | 'bandGuests'
  // For each size of table.
  | 'seatTakings'
  | 'seatMinutes';

/** An expired ticket was forgotten, so its times say nothing of the line. */
export function countedWait(ticket: QueueTicket): number | null {
  return ticket.skipReason === 'expired' ? null : waitedMinutes(ticket);
}

/** A party that gave up after five minutes may have done so because it was quoted an hour. */
function waitFaced(ticket: QueueTicket): number | null {
  const { skipReason, takenAt, closedAt, quotedWaitMinutes } = ticket;
  const waited = countedWait(ticket);
  if (waited !== null || closedAt === null || skipReason === 'expired') return waited;
  const stayed = Math.round((Date.parse(closedAt) - Date.parse(takenAt)) / MINUTE);
  return Math.max(stayed, quotedWaitMinutes ?? 0);
}

function addTicket(tally: Tally<QueueSum>, ticket: QueueTicket): void {
  const { state, partySize, spendCents, quotedWaitMinutes } = ticket;
  tally.add('taken', 1);
  if (state === 'served') tally.add('served', 1);
  if (state === 'skipped') {
    tally.add(ticket.skipReason === 'left' ? 'left' : 'skipped', 1);
    tally.add(['lostSize', partySize], 1);
  }
  if (spendCents !== null) {
    tally.add('spend', 1, spendCents);
    tally.add('guests', partySize);
    tally.add(['hour', ticket.hour + (ticket.date > ticket.serviceDate ? 24 : 0)], 1, spendCents);
    tally.add(['size', partySize], 1, spendCents);
    if (ticket.spendSource === 'bill') tally.add('fromBills', 1, spendCents);
  }

  const waited = countedWait(ticket);
  if (waited !== null) tally.add(['wait', waited], 1);
  if (waited !== null && quotedWaitMinutes !== null) {
    tally.add(['quote', quotedWaitMinutes], 1);
    tally.add(['quoteError', Math.abs(waited - quotedWaitMinutes)], 1);
  }

  const faced = waitFaced(ticket);
  if (faced === null) return;
  const band = WAIT_BANDS.findLast((from) => from <= faced) ?? 0;
  tally.add(['bandWaited', band], 1);
  if (state === 'skipped') tally.add(['bandLost', band], 1);
  if (spendCents === null) return;
  tally.add(['bandSpend', band], 1, spendCents);
  tally.add(['bandGuests', band], partySize);
}

function addSittings(tally: Tally<QueueSum>, { bills, tickets, sittings }: DayRecords): void {
  const takings = new Map<string | null, number>();
  const take = (sittingId: string | null, cents: number): unknown =>
    takings.set(sittingId, (takings.get(sittingId) ?? 0) + cents);
  for (const { state, sittingId, totalCents, coveredCents } of bills) {
    if (state === COUNTED_BILL_STATE) take(sittingId, totalCents - coveredCents);
  }
  for (const { sittingId, spendCents } of tickets) {
    if (spendCents !== null) take(sittingId, spendCents);
  }
  for (const { id, seats, seatedAt, endedAt } of sittings) {
    const cents = takings.get(id);
    if (cents === undefined || seats === null || endedAt === null) continue;
    const stay = Date.parse(endedAt) - Date.parse(seatedAt);
    // Nobody freed this table, so the length of the meal is not known.
    if (stay < 0 || stay >= SITTING_IDLES_FOR) continue;
    tally.add(['seatTakings', seats], 1, cents);
    tally.add(['seatMinutes', seats], Math.round(stay / MINUTE));
  }
}

export function tallyQueue(records: DayRecords): Tally<QueueSum> {
  const tally = new Tally<QueueSum>();
  for (const ticket of records.tickets) addTicket(tally, ticket);
  addSittings(tally, records);
  return tally;
}
