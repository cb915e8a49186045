import {
  DAY,
  isoOf,
  MINUTE,
  Refusal,
  zoneFromOffsets,
  type Zone,
  type ZoneOffset,
} from '@roq/domain';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';

dayjs.extend(utc);
dayjs.extend(timezone);

// No zone changes its offset twice within this.
const PROBE_STEP = 14 * DAY;

// Asking dayjs takes longer than placing an order, so each year's offsets are worked out once.
const years = new LRUCache<string, { offsets: ZoneOffset[]; zone: Zone }>({ max: 2_000 });

function yearOf(name: string, year: number): { offsets: ZoneOffset[]; zone: Zone } {
  const key = `${name} ${year}`;
  const known = years.get(key);
  if (known) return known;

  const offsetAt = (instant: number): number => dayjs(instant).tz(name).utcOffset();
  const [start, end] = [Date.UTC(year, 0), Date.UTC(year + 1, 0)];
  let minutes = offsetAt(start);
  const offsets = [{ from: isoOf(start), minutes }];
  for (let probe = start; probe < end; probe += PROBE_STEP) {
    let [before, after] = [probe, Math.min(probe + PROBE_STEP, end)];
    if (offsetAt(after) === minutes) continue;
    while (after - before > MINUTE) {
      const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
      if (offsetAt(middle) === minutes) before = middle;
      else after = middle;
    }
    minutes = offsetAt(after);
    offsets.push({ from: isoOf(after), minutes });
  }
  const found = { offsets, zone: zoneFromOffsets(offsets) };
  years.set(key, found);
  return found;
}

export function zoneNamed(name: string): Zone {
  return (instant) => yearOf(name, new Date(instant).getUTCFullYear()).zone(instant);
}

/** The changes of offset in the years from one instant to another, for a device to rebuild. */
export function zoneOffsets(name: string, from: number, to: number): ZoneOffset[] {
  const [first, last] = [new Date(from).getUTCFullYear(), new Date(to).getUTCFullYear()];
  return Array.from({ length: last - first + 1 }, (_, index) => yearOf(name, first + index).offsets)
    .flat()
    .filter(({ minutes }, index, all) => minutes !== all[index - 1]?.minutes);
}

/** "america/new york" gives "America/New_York". */
export function checkedZoneName(typed: string): string {
  const timeZone = typed.replaceAll(' ', '_');
  try {
    const canonical = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    // Intl swaps some current names for old ones, such as Asia/Calcutta; the owner's stays.
    return canonical.toLowerCase() === timeZone.toLowerCase() ? canonical : timeZone;
  } catch {
    throw new Refusal('invalid_request', 'timeZone: Use an IANA name, such as Europe/Paris.');
  }
}
