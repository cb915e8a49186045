import {
  BOOKED_STATES,
  dayBounds,
  exceedsCapacity,
  localDate,
  Refusal,
  type Reservation,
} from '@roq/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/sql';
import type { StoreReader } from '../db/store-reader';

type Party = Pick<Reservation, 'partySize' | 'at'>;

export async function occupancyOn(
  reader: StoreReader,
  date: string,
): Promise<{ bookedGuests: number; capacity: number }> {
  const { start, end } = dayBounds(date, reader.zone);
  const { bookedGuests } = await reader
    .from('reservation')
    .select(sql<number>`coalesce(sum("partySize"), 0)`.as('bookedGuests'))
    .where('at', '>=', start)
    .where('at', '<', end)
    .where('state', '=', anyOf(BOOKED_STATES))
    .executeTakeFirstOrThrow();
  return { bookedGuests, capacity: reader.store.capacity };
}

/** `counted` is the same booking as the totals hold it now. One that adds no guest always passes. */
export async function requireCapacity(
  reader: StoreReader,
  party: Party,
  counted?: Party,
): Promise<void> {
  const dayOf = ({ at }: Party): string => localDate(Date.parse(at), reader.zone);
  const sameDay = counted && dayOf(counted) === dayOf(party);
  const partySize = party.partySize - (sameDay ? counted.partySize : 0);
  const day = await occupancyOn(reader, dayOf(party));
  if (partySize <= 0 || !exceedsCapacity({ partySize }, day)) return;
  throw new Refusal(
    'over_capacity',
    `That would make ${day.bookedGuests + partySize} guests, above the capacity of ${day.capacity}.`,
    day,
  );
}
