// What the store's waits are estimated from.
import {
  BOOKING_GRACE,
  DAY,
  HABITS_SAMPLE,
  hasSeats,
  HOUR,
  isoOf,
  learnMealLengths,
  learnPatience,
  MINUTE,
  PACE_CALLS,
  PACE_WINDOW,
  queuePace,
  roomOf,
  type Forecast,
  type QueueTicket,
  type RoomOutlook,
} from '@roq/domain';
import { sql, type SqlBool } from 'kysely';
import type { StoreReader } from '../db/store-reader';

const HABITS_LAST = 60 * DAY;
/** Past the longest wait, and the meal that follows it. */
const BOOKINGS_AHEAD = 6 * HOUR;

function minutesBetween(from: string, to: string | null): number {
  return (Date.parse(to ?? from) - Date.parse(from)) / MINUTE;
}

export async function readOutlook(reader: StoreReader): Promise<RoomOutlook> {
  const since = isoOf(reader.now - HABITS_LAST);
  const [meals, waits, bookings] = await Promise.all([
    reader
      .from('sitting')
      .select(['guests', 'seatedAt', 'endedAt'])
      .where('endedAt', '>', since)
      .where('joinedIntoId', 'is', null)
      // One that an order opened, and that was left with no bill, was junk or a wrong table.
      .where(
        sql<SqlBool>`(NOT "openedByOrder" OR (SELECT true FROM bills WHERE "sittingId" = sittings.id LIMIT 1))`,
      )
      .orderBy('endedAt', 'desc')
      .limit(HABITS_SAMPLE)
      .execute(),
    reader
      .from('ticket')
      .select(['takenAt', 'firstCalledAt', 'closedAt'])
      .where('closedAt', '>', since)
      .where('junk', '=', false)
      // Nobody knows how long the party of an expired ticket stayed.
      .where((eb) => eb('firstCalledAt', 'is not', null).or('skipReason', '!=', 'expired'))
      .orderBy('closedAt', 'desc')
      .limit(HABITS_SAMPLE)
      .execute(),
    reader
      .select('reservation')
      .where('at', '>=', isoOf(reader.now - BOOKING_GRACE))
      .where('at', '<', isoOf(reader.now + BOOKINGS_AHEAD))
      .where('state', '=', 'accepted')
      .orderBy('at')
      .execute(),
  ]);
  return {
    mealLengths: learnMealLengths(
      meals.map(({ guests, seatedAt, endedAt }) => ({
        guests,
        minutes: minutesBetween(seatedAt, endedAt),
      })),
    ),
    patienceMinutes: learnPatience(
      waits.map(({ takenAt, firstCalledAt, closedAt }) => ({
        minutes: minutesBetween(takenAt, firstCalledAt ?? closedAt),
        gaveUp: firstCalledAt === null,
      })),
    ),
    bookings,
  };
}

async function readPace(reader: StoreReader): Promise<number | null> {
  const calls = await reader
    .from('ticket')
    .select(['takenAt', 'firstCalledAt'])
    .where('firstCalledAt', '>=', isoOf(reader.now - PACE_WINDOW))
    .orderBy('firstCalledAt', 'desc')
    .limit(PACE_CALLS)
    .execute();
  return queuePace(calls, reader.now);
}

export async function readForecast(
  reader: StoreReader,
  called: Pick<QueueTicket, 'partySize' | 'heldTableIds'>[],
): Promise<Forecast> {
  const tables = await reader.from('table').select(['id', 'seats', 'sittingId']).execute();
  if (!hasSeats(tables)) return { pace: await readPace(reader) };
  const [{ patienceMinutes, ...outlook }, sittings] = await Promise.all([
    readOutlook(reader),
    reader
      .from('sitting')
      .select(['id', 'guests', 'seatedAt'])
      .where('endedAt', 'is', null)
      .execute(),
  ]);
  return { room: roomOf({ tables, sittings, called, ...outlook }, reader.now), patienceMinutes };
}
