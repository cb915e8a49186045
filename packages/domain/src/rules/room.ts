// The room as the host sees it, and which party each free table suits.
import type { QueueTicket } from '../schemas/queue';
import type { Sitting } from '../schemas/sitting';
import type { Table } from '../schemas/table';
import { usualMealMinutes, type MealLengths } from './habits';
import { holderOf } from './queue';
import { MINUTE } from './time';

/** A booked party that is later than this no longer keeps a table from the line. */
export const BOOKING_GRACE = 30 * MINUTE;

export interface RoomTable {
  id: string;
  /** With none, it fits any party. */
  seats: number | null;
  /** Who sits here, or has been called for it, and since when. */
  party: { guests: number | null; since: number } | null;
}

export interface RoomBooking {
  at: string;
  partySize: number;
  tableId: string | null;
}

export interface Room<Booking extends RoomBooking = RoomBooking> {
  tables: RoomTable[];
  /** Accepted and not yet seated, the earliest first. */
  bookings: Booking[];
  mealLengths: MealLengths;
}

interface RoomRecords<Booking> {
  tables: Pick<Table, 'id' | 'seats' | 'sittingId'>[];
  sittings: Pick<Sitting, 'id' | 'guests' | 'seatedAt'>[];
  called: Pick<QueueTicket, 'partySize' | 'heldTableIds'>[];
  bookings: Booking[];
  mealLengths: MealLengths;
}

export function roomOf<Booking extends RoomBooking>(
  { tables, sittings, called, bookings, mealLengths }: RoomRecords<Booking>,
  now: number,
): Room<Booking> {
  const sittingsById = new Map(sittings.map((sitting) => [sitting.id, sitting]));
  const partyAt = ({ id, sittingId }: (typeof tables)[number]): RoomTable['party'] => {
    const sitting = sittingId && sittingsById.get(sittingId);
    if (sitting) return { guests: sitting.guests, since: Date.parse(sitting.seatedAt) };
    const holder = holderOf(id, called);
    return sittingId || holder ? { guests: holder?.partySize ?? null, since: now } : null;
  };
  return {
    tables: tables.map((table) => ({ id: table.id, seats: table.seats, party: partyAt(table) })),
    // A booking whose table was deleted still needs one.
    bookings: bookings.map((booking) =>
      tables.some(({ id }) => id === booking.tableId) ? booking : { ...booking, tableId: null },
    ),
    mealLengths,
  };
}

type Seated = Pick<RoomTable, 'seats'>;

export function seatsOf({ seats }: Seated): number {
  return seats ?? Infinity;
}

export function seatsOfAll(tables: Seated[]): number {
  return tables.reduce((sum, table) => sum + seatsOf(table), 0);
}

/** The sizes of table in a room, smallest first. */
export function tableSizes(tables: Seated[]): number[] {
  return [...new Set(tables.map(seatsOf))].sort((a, b) => a - b);
}

export function hasSeats(tables: Seated[]): boolean {
  return tables.some(({ seats }) => seats !== null);
}

/** The first party for which this is the smallest size that fits, or else the first that fits. */
export function partyForTable<Party extends { partySize: number }>(
  table: Seated,
  waiting: Party[],
  sizes: number[],
): Party | undefined {
  const seats = seatsOf(table);
  const sizeBelow = sizes.findLast((size) => size < seats) ?? 0;
  return (
    waiting.find(({ partySize }) => partySize > sizeBelow && partySize <= seats) ??
    waiting.find(({ partySize }) => partySize <= seats)
  );
}

export function isStillExpected({ at }: RoomBooking, now: number): boolean {
  return Date.parse(at) >= now - BOOKING_GRACE;
}

/** The booking that a party seated here now would run into. */
export function bookingDueAt<Booking extends RoomBooking>(
  table: Omit<RoomTable, 'party'>,
  { bookings, mealLengths }: Omit<Room<Booking>, 'tables'>,
  now: number,
): Booking | undefined {
  const mealEnd = now + usualMealMinutes(mealLengths, table.seats) * MINUTE;
  return bookings.find(
    (booking) =>
      booking.tableId === table.id &&
      isStillExpected(booking, now) &&
      Date.parse(booking.at) <= mealEnd,
  );
}

/** The party for each free table, by the table's id. Small tables choose first; nobody gets two. */
export function tableOffers<Party extends { partySize: number }>(
  room: Room,
  waiting: Party[],
  now: number,
): Map<string, Party> {
  const sizes = tableSizes(room.tables);
  const free = room.tables.filter((table) => !table.party && !bookingDueAt(table, room, now));
  const offers = new Map<string, Party>();
  let unoffered = waiting;
  for (const table of sizes.flatMap((size) => free.filter((one) => seatsOf(one) === size))) {
    const party = partyForTable(table, unoffered, sizes);
    if (!party) continue;
    offers.set(table.id, party);
    unoffered = unoffered.filter((other) => other !== party);
  }
  return offers;
}
