// What a change of the calendar would do to the bookings that have been made.
import { BOOKED_STATES, localDate } from '@roq/domain';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';
import { checkedZoneName, zoneNamed } from '../zones';

async function futureBookingTimes(reader: StoreReader): Promise<number[]> {
  const bookings = await reader
    .from('reservation')
    .select('at')
    .where('at', '>', reader.at)
    .where('state', '=', anyOf(['pending' as const, ...BOOKED_STATES]))
    .orderBy('at')
    .execute();
  return bookings.map(({ at }) => Date.parse(at));
}

/** Those that another time zone would show at another hour. */
export async function countShiftedBookings(reader: StoreReader, timeZone: string): Promise<number> {
  const other = zoneNamed(checkedZoneName(timeZone));
  return (await futureBookingTimes(reader)).filter((at) => other(at) !== reader.zone(at)).length;
}

export async function countBookingsByDay(
  reader: StoreReader,
): Promise<{ date: string; bookings: number }[]> {
  const counts = new Map<string, number>();
  for (const at of await futureBookingTimes(reader)) {
    const date = localDate(at, reader.zone);
    counts.set(date, (counts.get(date) ?? 0) + 1);
  }
  return [...counts].map(([date, bookings]) => ({ date, bookings }));
}
