import { describe, expect, test } from 'vitest';
import { learnMealLengths, learnPatience } from './habits';
import { partyForTable, tableOffers, type Room, type RoomBooking } from './room';
import { isoOf, MINUTE } from './time';
import { estimateWaits } from './wait-estimate';

const NOW = Date.parse('2027-01-06T19:00:00Z');
const inMinutes = (minutes: number) => isoOf(NOW + minutes * MINUTE);
const parties = (...sizes: number[]) =>
  sizes.map((partySize) => ({ partySize, takenAt: inMinutes(0) }));

/** Each table is its seats and, if taken, the minutes since its party sat down. */
function roomOf(tables: [number | null, number?][], bookings: RoomBooking[] = []): Room {
  return {
    tables: tables.map(([seats, eaten], index) => ({
      id: String(index),
      seats,
      party: eaten === undefined ? null : { guests: seats, since: NOW - eaten * MINUTE },
    })),
    bookings,
    mealLengths: learnMealLengths([]),
  };
}
const waits = (room: Room, ...sizes: number[]) =>
  estimateWaits(room, parties(...sizes), learnPatience([]), NOW);
const about = (minutes: number) => expect.toSatisfy((wait) => Math.abs(wait - minutes) <= 6);

describe('a free table', () => {
  const suited = (seats: number | null, ...sizes: number[]) =>
    partyForTable({ seats }, parties(...sizes), seats ? [2, 4, 6] : [Infinity])?.partySize;

  test('goes to the first party that needs its size, or else to the first that fits', () => {
    expect(suited(4, 6, 2, 4)).toBe(4);
    expect(suited(4, 6, 2, 1)).toBe(2);
    expect(suited(4, 6, 5)).toBeUndefined();
    expect(suited(null, 12, 2)).toBe(12);
  });

  test('is offered to one party, the smallest table first', () => {
    const offers = tableOffers(roomOf([[6], [4, 10], [2], [2]]), parties(2, 4), NOW);
    expect([...offers].map(([id, { partySize }]) => [id, partySize])).toEqual([
      ['2', 2],
      ['0', 4],
    ]);
  });

  test.each([
    [45, 0],
    [-20, 0],
    [75, 1],
    [-40, 1],
  ])('booked %i minutes from now is offered %i times', (minutes, count) => {
    const room = roomOf([[4]], [{ at: inMinutes(minutes), partySize: 4, tableId: '0' }]);
    expect(tableOffers(room, parties(4), NOW).size).toBe(count);
  });
});

describe('the estimate', () => {
  test('counts only those ahead for that size', () => {
    const room = roomOf([[2], [6, 10]]);
    expect(waits(room, 6, 2, 2)).toEqual([about(60), 0, about(50)]);
  });

  test('waits out a booking, with or without a table', () => {
    for (const tableId of ['0', null]) {
      const room = roomOf([[4, 30]], [{ at: inMinutes(5), partySize: 4, tableId }]);
      expect(waits(room, 4)).toEqual([about(90)]);
    }
  });

  test('expects a table that nobody freed to be free soon', () => {
    expect(waits(roomOf([[2, 900]]), 2)).toEqual([about(8)]);
  });

  test('joins tables for a large party, and passes over one that could never sit', () => {
    const room = roomOf([[4], [4, 40]]);
    expect(waits(room, 200, 8)).toEqual([null, about(20)]);
  });
});

describe("a store's habits", () => {
  const meals = (count: number, guests: number, minutes: number) =>
    Array.from({ length: count }, () => ({ guests, minutes }));

  test('follow its meals, also for sizes that it has not seated', () => {
    expect(learnMealLengths([])).toEqual([50, 60, 70]);
    expect(learnMealLengths(meals(40, 2, 25))).toEqual([25, 31, 37]);
  });

  test('are hardly moved by slips and by tables that were freed late', () => {
    const odd = [...meals(10, 2, 1), ...meals(3, 2, 180), ...meals(30, 2, 240)];
    expect(learnMealLengths([...meals(40, 2, 25), ...odd])[0]).toBe(27);
  });

  test('show less patience when parties leave, and more when they stay', () => {
    const after = (gaveUp: boolean) => learnPatience(Array(30).fill({ minutes: 30, gaveUp }));
    expect([after(true), learnPatience([]), after(false)]).toEqual([42, 120, 167]);
  });
});
