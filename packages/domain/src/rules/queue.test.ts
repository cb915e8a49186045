import { expect, test } from 'vitest';
import { currentTicket } from './queue';
import { waitOfNewParty, sizeBands } from './quotes';
import { guestsAround } from './reservations';
import { roomOf } from './room';

const at = (serviceDate: string, instant: string) => ({ serviceDate, now: Date.parse(instant) });

test("last night's number is current until its service is over, and not the next morning", () => {
  const takenAt = '2027-01-09T00:10:00.000Z';
  const ticket: any = { serviceDate: '2027-01-08', state: 'served', takenAt, calledAt: takenAt };
  expect(currentTicket([ticket], at('2027-01-08', '2027-01-09T04:30Z'))).toBe(ticket);
  expect(currentTicket([ticket], at('2027-01-09', '2027-01-09T09:00Z'))).toBeUndefined();
});

test('a party that was called for no table is still ahead for one', () => {
  const now = Date.parse('2027-01-08T19:00Z');
  const quoteAfter = (called) => {
    const tables = [{ id: 'table', seats: 2, sittingId: null }];
    const room = roomOf(
      { tables, called, sittings: [], bookings: [], mealLengths: [50, 60, 70] },
      now,
    );
    return waitOfNewParty({ room, patienceMinutes: 600 }, { called, waiting: [] }, 2, now);
  };
  const party = { partySize: 2, takenAt: '2027-01-08T18:59:00Z' };
  expect(quoteAfter([])).toBe(0);
  expect(quoteAfter([{ ...party, heldTableIds: [] }])).toBeGreaterThan(40);
  expect(quoteAfter([{ ...party, heldTableIds: ['table'] }])).toBeGreaterThan(40);
});

test('each size of table has a band of party sizes', () => {
  expect(sizeBands([6, 2, null, 2, 3].map((seats) => ({ seats })))).toEqual([
    { from: 1, to: 2 },
    { from: 3, to: 3 },
    { from: 4, to: 6 },
  ]);
});

test('the guests around an hour are those accepted or seated within an hour of it', () => {
  const bookings: any[] = [
    ['17:59', 'accepted', 1],
    ['18:00', 'seated', 2],
    ['19:30', 'pending', 4],
    ['20:00', 'accepted', 8],
  ].map(([time, state, partySize]) => ({ at: `2027-01-08T${time}Z`, state, partySize }));
  expect(guestsAround(bookings, Date.parse('2027-01-08T19:00Z'))).toBe(10);
});
