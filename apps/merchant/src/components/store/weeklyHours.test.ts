import { hoursSchema } from '@roq/domain';
import { isSameEveryDay, MONDAY_FIRST, spansOn, withSecondSpan, withSpans } from './weeklyHours';

test('closing one day leaves the others as they were', () => {
  const week = withSpans([], MONDAY_FIRST, [{ open: '10:00', close: '20:00' }]);
  const closedMonday = withSpans(week, [1], []);
  expect([isSameEveryDay(week), isSameEveryDay(closedMonday)]).toEqual([true, false]);
  expect(closedMonday[1]).toEqual({ weekday: 1, open: null, close: null });
  expect(spansOn(closedMonday, 2)).toEqual([{ open: '10:00', close: '20:00' }]);
});

test.each([
  ['11:00', '22:00'],
  ['07:00', '15:00'],
  ['18:00', '02:00'],
  ['09:00', '09:00'],
  ['14:00', '17:00'],
])('the second span proposed for %s to %s makes a valid week', (open, close) => {
  const week = withSpans([], MONDAY_FIRST, withSecondSpan({ open, close }));
  expect(hoursSchema.parse(week)).toHaveLength(14);
});
