import {
  closedReason,
  DAY,
  isoOf,
  localTime,
  nextClosing,
  nextOpening,
  zoneFromOffsets,
} from '@roq/domain';
import { expect, test } from 'vitest';
import { checkedZoneName, zoneNamed, zoneOffsets } from './zones';

test('Vancouver stays on summer time, whatever rules this Node carries', () => {
  const now = Date.parse('2027-01-06T23:00Z');
  const onDevice = zoneFromOffsets(zoneOffsets('America/Vancouver', now, now + DAY));
  for (const zone of [zoneNamed('America/Vancouver'), onDevice]) {
    expect(localTime(now, zone).format('HH:mm')).toBe('16:00');
  }
});

test('a device agrees with the server in every zone, for two years', () => {
  const now = Date.parse('2027-01-06T23:00Z');
  const instants = Array.from({ length: 73 }, (_, step) => now + step * 10 * DAY);
  for (const name of Intl.supportedValuesOf('timeZone')) {
    const onDevice = zoneFromOffsets(zoneOffsets(name, now, now + 731 * DAY));
    expect(instants.map(onDevice), name).toEqual(instants.map(zoneNamed(name)));
  }
});

test('a closing or an opening that the clocks skip happens at the jump', () => {
  const calendar = (weekday: number, open: string, close: string) => ({
    hours: [{ weekday, open, close }],
    holidays: [],
    zone: zoneNamed('America/New_York'),
  });
  const jump = Date.parse('2027-03-14T07:00Z');
  expect(nextClosing(calendar(6, '18:00', '02:15'), jump - 1)).toBe(jump);
  expect(closedReason(calendar(6, '18:00', '02:15'), jump)).toBe('outside_hours');
  expect(nextOpening(calendar(0, '02:15', '09:00'), jump - 1)).toBe(jump);
  expect(isoOf(nextOpening(calendar(0, '02:15', '02:45'), jump - 1)!)).toBe(
    '2027-03-21T06:15:00.000Z',
  );
});

test('a name is tidied, and an unknown one is refused', () => {
  expect(['america/new york', 'asia/kolkata', 'utc'].map(checkedZoneName)).toEqual([
    'America/New_York',
    'Asia/Kolkata',
    'UTC',
  ]);
  expect(() => checkedZoneName('Mars/Olympus')).toThrow('Use an IANA name');
});
