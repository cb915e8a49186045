// A tally is a day's tickets as named sums. Tallies add up, so a report on a year reads 365 rows
// however many tickets there were. Medians come from the counts for each minute.
import { waitedMinutes, type QueueTicket } from '@roq/domain';
import type { StoreWriter } from '../db/store-writer';
import { asColumns } from '../db/sql';

export type Tally = Record<string, number>;

/** Sums that are kept for each value of something, under keys such as `wait:12`. */
export type Series =
  'wait' | 'quote' | 'quoteError' | 'hourCents' | 'hourParties' | 'sizeCents' | 'sizeParties';

export function tallyOf(ticket: QueueTicket): Tally {
  const { state, partySize, spendCents, hour, quotedWaitMinutes } = ticket;
  const tally: Tally = { taken: 1 };
  const count = (series: Series, value: number, amount = 1): void =>
    void (tally[`${series}:${value}`] = amount);

  if (state === 'served') tally.served = 1;
  if (state === 'skipped') {
    tally[ticket.skipReason === 'left' ? 'left' : 'skipped'] = 1;
    tally.lostGuests = partySize;
  }
  if (spendCents !== null) {
    Object.assign(tally, { cents: spendCents, parties: 1, guests: partySize });
    count('hourCents', hour, spendCents);
    count('hourParties', hour);
    count('sizeCents', partySize, spendCents);
    count('sizeParties', partySize);
  }
  const waited = waitedMinutes(ticket);
  if (waited !== null) count('wait', waited);
  if (waited !== null && quotedWaitMinutes !== null) {
    count('quote', quotedWaitMinutes);
    count('quoteError', Math.abs(waited - quotedWaitMinutes));
  }
  return tally;
}

export function addTally(sum: Tally, tally: Tally, sign = 1): Tally {
  for (const key in tally) sum[key] = (sum[key] ?? 0) + sign * (tally[key] ?? 0);
  return sum;
}

/** A series as `[value, sum]` pairs, by rising value. */
export function seriesOf(tally: Tally, series: Series): [number, number][] {
  return Object.entries(tally)
    .filter(([key, sum]) => sum !== 0 && key.startsWith(`${series}:`))
    .map(([key, sum]): [number, number] => [Number(key.slice(series.length + 1)), sum])
    .sort(([a], [b]) => a - b);
}

/** Every change to a ticket comes through here, in the same transaction. */
export async function retally(
  writer: StoreWriter,
  before: QueueTicket | null,
  after: QueueTicket,
): Promise<void> {
  const { db, transaction } = writer;
  const { storeId, serviceDate: date } = after;
  const day = await db
    .selectFrom('queue_days')
    .select('tally')
    .where('storeId', '=', storeId)
    .where('date', '=', date)
    .executeTakeFirst();
  const tally = addTally(
    addTally(day?.tally ?? {}, tallyOf(after)),
    before ? tallyOf(before) : {},
    -1,
  );
  transaction.write(
    db
      .insertInto('queue_days')
      .values(asColumns({ storeId, date, tally }))
      .onConflict((conflict) =>
        conflict.columns(['storeId', 'date']).doUpdateSet(asColumns({ tally })),
      ),
  );
}
