// The time that a caller asks for, as an instant.
import {
  addDays,
  HOUR,
  instantOf,
  isoOf,
  localDate,
  localTime,
  MINUTE,
  minutesOf,
  type Zone,
} from '@roq/domain';

const QUARTER = 15 * MINUTE;
/** A time that passed more recently is a slip, and must not quietly become tomorrow's. */
const JUST_PASSED = 6 * HOUR;

export function inAboutAnHour(now: number): string {
  return isoOf(Math.ceil((now + HOUR) / QUARTER) * QUARTER);
}

export function clockOf(dueAt: string, zone: Zone): { date: string; time: string } {
  const local = localTime(dueAt, zone);
  return { date: local.format('YYYY-MM-DD'), time: local.format('HH:mm') };
}

export function dueOn(date: string, time: string, zone: Zone): string {
  return isoOf(instantOf(date, minutesOf(time), zone));
}

/** "00:30", said at 23:30, is tomorrow. */
function comingDate(time: string, now: number, zone: Zone): string {
  const date = localDate(now - JUST_PASSED, zone);
  return instantOf(date, minutesOf(time), zone) < now - JUST_PASSED ? addDays(date, 1) : date;
}

/** Another time of day. Its date follows it, unless somebody has chosen a later one. */
export function withTime(dueAt: string, time: string, now: number, zone: Zone): string {
  const before = clockOf(dueAt, zone);
  const chosen = before.date > comingDate(before.time, now, zone);
  return dueOn(chosen ? before.date : comingDate(time, now, zone), time, zone);
}
