import { describe, expect, test } from 'vitest';
import { hoursSchema } from '../schemas/store';
import {
  closedReason,
  isBookable,
  nextClosing,
  nextOpening,
  nextOpeningDay,
  type Calendar,
} from './hours';
import { dayBounds, instantOf, isoOf, zoneFromOffsets } from './time';

// 2027-01-07 is a Thursday.
const [THURSDAY, FRIDAY, SATURDAY] = [4, 5, 6];
const span = (weekday: number, open: string, close: string) => ({ weekday, open, close });
const at = (dayAndTime: string) => Date.parse(`2027-01-${dayAndTime}Z`);
const calendar = (hours: Calendar['hours'], ...holidays: [string, string][]): Calendar => ({
  hours,
  zone: () => 0,
  holidays: holidays.map(([start, end]) => ({
    startDate: `2027-01-${start}`,
    endDate: `2027-01-${end}`,
  })),
});
const openAt = (store: Calendar, ...times: string[]) =>
  times.map((time) => closedReason(store, at(time)) === null);
const everyNight = [0, 1, 2, 3, 4, 5, 6].map((weekday) => span(weekday, '18:00', '02:00'));

describe('a store is open', () => {
  test('from its opening minute until just before its closing one, and 0 is Sunday', () => {
    expect(
      openAt(
        calendar([span(0, '10:00', '20:00')]),
        '10T09:59',
        '10T10:00',
        '10T19:59',
        '10T20:00',
        '11T12:00',
      ),
    ).toEqual([false, true, true, false, false]);
  });

  test('past midnight, on the day after the span starts', () => {
    const store = calendar([
      { weekday: THURSDAY, open: null, close: null },
      span(FRIDAY, '18:00', '02:00'),
    ]);
    expect(openAt(store, '09T01:30', '08T01:30', '09T02:00')).toEqual([true, false, false]);
  });

  test('for 24 hours when open equals close', () => {
    expect(
      openAt(
        calendar([span(FRIDAY, '06:00', '06:00')]),
        '08T05:59',
        '08T06:00',
        '09T05:59',
        '09T06:00',
      ),
    ).toEqual([false, true, true, false]);
  });

  test('in each of two spans, and not between them', () => {
    const store = calendar([span(FRIDAY, '18:00', '22:00'), span(FRIDAY, '11:00', '14:00')]);
    expect(openAt(store, '08T12:00', '08T15:00', '08T19:00')).toEqual([true, false, true]);
    expect(nextOpening(store, at('08T15:00'))).toBe(at('08T18:00'));
    expect(nextOpeningDay(store, at('08T12:00'))).toBe(at('15T11:00'));
  });

  test('on neither end of a holiday, nor in the tail of a span that starts on one', () => {
    const store = calendar(everyNight, ['08', '09']);
    expect(
      openAt(store, '07T23:59', '08T00:30', '08T19:00', '09T19:00', '10T01:00', '10T18:00'),
    ).toEqual([true, false, false, false, false, true]);
    expect(
      ['08T12:00', '10T01:00', '10T12:00'].map((time) => closedReason(store, at(time))),
    ).toEqual(['holiday', 'holiday', 'outside_hours']);
  });
});

test('spans that touch have no closing between them', () => {
  const always = everyNight.map(({ weekday }) => span(weekday, '00:00', '00:00'));
  expect(nextClosing(calendar(everyNight), at('08T19:00'))).toBe(at('09T02:00'));
  expect(nextClosing(calendar(always), at('08T19:00'))).toBeNull();
  expect(nextClosing(calendar(always, ['10', '10']), at('08T19:00'))).toBe(at('10T00:00'));
});

test('after midnight, the next opening day is that same evening', () => {
  expect(nextOpeningDay(calendar(everyNight), at('09T01:00'))).toBe(at('09T18:00'));
  expect(nextOpeningDay(calendar([]), at('09T01:00'))).toBeNull();
});

test('clearing up after a late closing still belongs to the night before', () => {
  const untilMidnight = everyNight.map(({ weekday }) => span(weekday, '11:00', '00:00'));
  expect(nextOpeningDay(calendar(everyNight), at('09T02:10'))).toBe(at('09T18:00'));
  expect(nextOpeningDay(calendar(untilMidnight), at('09T00:10'))).toBe(at('09T11:00'));
  expect(nextOpeningDay(calendar(untilMidnight), at('09T09:00'))).toBe(at('10T11:00'));
  const untilEleven = everyNight.map(({ weekday }) => span(weekday, '11:00', '23:00'));
  expect(nextOpeningDay(calendar(untilEleven), at('09T00:30'))).toBe(at('09T11:00'));
});

test("a booking needs a day that opens, or the tail of the night before's", () => {
  const store = calendar([span(FRIDAY, '18:00', '02:00')]);
  expect(['08T12:00', '09T01:00', '09T19:00'].map((time) => isBookable(store, at(time)))).toEqual([
    true,
    true,
    false,
  ]);
});

test.each([
  [[span(FRIDAY, '11:00', '14:00'), span(FRIDAY, '13:00', '22:00')], false],
  [[span(FRIDAY, '11:00', '14:00'), span(FRIDAY, '11:00', '14:00')], false],
  [[span(SATURDAY, '18:00', '02:00'), span(0, '01:00', '05:00')], false],
  [[span(FRIDAY, '11:00', '14:00'), span(FRIDAY, '14:00', '22:00')], true],
  [[{ weekday: FRIDAY, open: '11:00', close: null }], false],
])('the hours %j are valid: %s', (hours, valid) => {
  expect(hoursSchema.safeParse(hours).success).toBe(valid);
});

test('a change of the clocks makes a short day and a long one', () => {
  const newYork = zoneFromOffsets([
    { from: '2027-01-01T00:00:00Z', minutes: -300 },
    { from: '2027-03-14T07:00:00Z', minutes: -240 },
    { from: '2027-11-07T06:00:00Z', minutes: -300 },
  ]);
  expect(dayBounds('2027-03-14', newYork)).toEqual({
    start: '2027-03-14T05:00:00.000Z',
    end: '2027-03-15T04:00:00.000Z',
  });
  expect(dayBounds('2027-11-07', newYork)).toEqual({
    start: '2027-11-07T04:00:00.000Z',
    end: '2027-11-08T05:00:00.000Z',
  });
  expect(isoOf(instantOf('2027-03-14', 150, newYork))).toBe('2027-03-14T07:00:00.000Z');
  expect(isoOf(instantOf('2027-11-07', 90, newYork))).toBe('2027-11-07T05:30:00.000Z');
});
