import { addDays, DAY, HOUR, instantOf, localDate, minutesOf, weekdayOf, type Zone } from './time';

export const WEEKDAYS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;
const LOOK_AHEAD_DAYS = 400;
/** How long after a closing staff are taken to be still clearing up from it. */
const CLEARING_UP = 3 * HOUR;

interface WeekdayHours {
  weekday: number;
  open: string | null;
  close: string | null;
}

interface DaysOff {
  startDate: string;
  endDate: string;
}

/** All that decides when a store is open. */
export interface Calendar {
  hours: WeekdayHours[];
  holidays: DaysOff[];
  zone: Zone;
}

/** One stretch of service. `date` is the day that it belongs to, even after midnight. */
interface Opening {
  date: string;
  start: number;
  end: number;
}

/** Minutes from the start of the weekday. A close at or before the open falls on the next day. */
function spanOf({ open, close }: WeekdayHours): [start: number, end: number] | null {
  if (open === null || close === null) return null;
  const [start, end] = [minutesOf(open), minutesOf(close)];
  return [start, end > start ? end : end + DAY_MINUTES];
}

/** The weekday of an entry that starts inside another, if any does. */
export function overlappingWeekday(hours: WeekdayHours[]): number | null {
  const spans = hours.flatMap((entry) => {
    const span = spanOf(entry);
    if (!span) return [];
    const start = entry.weekday * DAY_MINUTES + span[0];
    return [{ weekday: entry.weekday, start, length: span[1] - span[0] }];
  });
  const clash = spans.find((span) =>
    spans.some(
      (other) =>
        other !== span && (span.start - other.start + WEEK_MINUTES) % WEEK_MINUTES < other.length,
    ),
  );
  return clash?.weekday ?? null;
}

function holidayOn<Range extends DaysOff>(holidays: Range[], date: string): Range | undefined {
  return holidays.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

function openingsOn({ hours, holidays, zone }: Calendar, date: string): Opening[] {
  if (holidayOn(holidays, date)) return [];
  const weekday = weekdayOf(date);
  const latestEnd = holidayOn(holidays, addDays(date, 1)) ? DAY_MINUTES : Infinity;
  return hours
    .flatMap((entry) => {
      const span = entry.weekday === weekday ? spanOf(entry) : null;
      if (!span) return [];
      const start = instantOf(date, span[0], zone);
      return [{ date, start, end: instantOf(date, Math.min(span[1], latestEnd), zone) }];
    })
    .filter(({ start, end }) => start < end)
    .sort((a, b) => a.start - b.start);
}

function openingAt(calendar: Calendar, instant: number): Opening | undefined {
  const today = localDate(instant, calendar.zone);
  const covers = ({ start, end }: Opening): boolean => start <= instant && instant < end;
  return (
    openingsOn(calendar, today).find(covers) ??
    openingsOn(calendar, addDays(today, -1)).find(covers)
  );
}

/** When an open store next closes, across spans that touch. Null if not within a week. */
export function nextClosing(calendar: Calendar, now: number): number | null {
  let instant = now;
  for (let opening; (opening = openingAt(calendar, instant)); instant = opening.end) {
    if (opening.end > now + 7 * DAY) return null;
  }
  return instant === now ? null : instant;
}

function firstOpening(calendar: Calendar, fromDate: string, after: number): number | null {
  for (let days = 0; days < LOOK_AHEAD_DAYS; days++) {
    const opening = openingsOn(calendar, addDays(fromDate, days)).find(
      ({ start }) => start > after,
    );
    if (opening) return opening.start;
  }
  return null;
}

export function nextOpening(calendar: Calendar, now: number): number | null {
  return firstOpening(calendar, localDate(now, calendar.zone), now);
}

/**
 * The date on which the latest span began, until three hours after it closes; otherwise the local
 * date. Holidays play no part: nothing is ordered in a span that they close.
 */
export function serviceDateAt(
  { hours, zone }: Omit<Calendar, 'holidays'>,
  instant: number,
): string {
  const today = localDate(instant, zone);
  for (const days of [0, -1, -2]) {
    const latest = openingsOn({ hours, zone, holidays: [] }, addDays(today, days)).findLast(
      ({ start }) => start <= instant,
    );
    if (latest) return instant < latest.end + CLEARING_UP ? latest.date : today;
  }
  return today;
}

/** The first opening of a later service day: this evening's second span does not count. */
export function nextOpeningDay(calendar: Calendar, now: number): number | null {
  return firstOpening(calendar, addDays(serviceDateAt(calendar, now), 1), now);
}

export function isBookable(calendar: Calendar, instant: number): boolean {
  const opensThatDay = openingsOn(calendar, localDate(instant, calendar.zone)).length > 0;
  return opensThatDay || openingAt(calendar, instant) !== undefined;
}

export function closedReason(calendar: Calendar, now: number): 'holiday' | 'outside_hours' | null {
  if (openingAt(calendar, now)) return null;
  const holiday = holidayOn(calendar.holidays, localDate(now, calendar.zone));
  const usuallyOpen = openingAt({ ...calendar, holidays: [] }, now);
  return holiday || usuallyOpen ? 'holiday' : 'outside_hours';
}

export function byStartDate(a: { startDate: string }, b: { startDate: string }): number {
  return a.startDate.localeCompare(b.startDate);
}
