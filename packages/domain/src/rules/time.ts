// Store-local time without a zone database, so that the same code runs on a phone. The server
// derives a `Zone` from the zone's name; a device derives it from the offsets the server sends.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Minutes ahead of UTC at an instant, which is given in epoch milliseconds. */
export type Zone = (instant: number) => number;

export interface ZoneOffset {
  from: string;
  minutes: number;
}

/** `offsets` is in time order; the first also covers everything before it. */
export function zoneFromOffsets(offsets: ZoneOffset[]): Zone {
  const newestFirst = offsets
    .map(({ from, minutes }) => ({ from: Date.parse(from), minutes }))
    .reverse();
  return (instant) => (newestFirst.find(({ from }) => from <= instant) ?? offsets[0])?.minutes ?? 0;
}

export function isoOf(instant: number): string {
  return new Date(instant).toISOString();
}

/** The store's wall clock, to be read or formatted: `localTime(at, zone).format('HH:mm')`. */
export function localTime(instant: number | string, zone: Zone): dayjs.Dayjs {
  const moment = dayjs.utc(instant);
  return moment.add(zone(moment.valueOf()), 'minute');
}

/** The same as ISO text, which is much quicker to make. Its "Z" means nothing. */
export function wallClock(instant: number, zone: Zone): string {
  return isoOf(instant + zone(instant) * MINUTE);
}

export function localDate(instant: number, zone: Zone): string {
  return wallClock(instant, zone).slice(0, 10);
}

/**
 * When the wall clock shows `minutes` past the start of `date`. A time that happens twice gives
 * the first; one that is skipped gives the moment when the clocks jump over it.
 */
export function instantOf(date: string, minutes: number, zone: Zone): number {
  const wall = Date.parse(date) + minutes * MINUTE;
  const byOldOffset = wall - zone(wall - DAY) * MINUTE;
  const byNewOffset = wall - zone(wall + DAY) * MINUTE;
  const shows = (instant: number): boolean => instant + zone(instant) * MINUTE === wall;
  if (shows(byOldOffset)) return byOldOffset;
  let instant = byNewOffset;
  while (instant + zone(instant) * MINUTE < wall) instant += MINUTE;
  return instant;
}

/** The first instant of a local date, and the first of the next. */
export function dayBounds(date: string, zone: Zone): { start: string; end: string } {
  return {
    start: isoOf(instantOf(date, 0, zone)),
    end: isoOf(instantOf(addDays(date, 1), 0, zone)),
  };
}

export function addDays(date: string, days: number): string {
  return isoOf(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function formatDate(date: string, pattern = 'ddd D MMM'): string {
  return dayjs.utc(date).format(pattern);
}

/** A running age: "0:12", "13:05", "1:02:03". */
export function stopwatchText(milliseconds: number): string {
  const seconds = Math.max(0, Math.floor(milliseconds / 1000));
  const pad = (value: number): string => String(value).padStart(2, '0');
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}
