// Whether a store takes a request at this moment.
import {
  addDays,
  closedReason,
  DAY,
  isoOf,
  isPaused,
  nextClosing,
  nextOpening,
  pausableOf,
  Refusal,
  type Calendar,
  type Holiday,
  type Service,
  type StoreStatus,
} from '@roq/domain';
import type { StoreReader } from '../db/store-reader';
import { zoneOffsets } from '../zones';

const CLOSED_MESSAGES = {
  service_off: 'This service is turned off.',
  holiday: 'The store is closed for a holiday.',
  outside_hours: 'The store is closed now (outside hours).',
  paused: 'The store has paused this for a short while.',
  closed_day: 'The store is closed on that day.',
};
type Closure = keyof typeof CLOSED_MESSAGES;

export function storeClosed(reason: Closure): Refusal {
  return new Refusal('store_closed', CLOSED_MESSAGES[reason], { reason });
}

export function calendarWith({ store, zone }: StoreReader, holidays: Holiday[]): Calendar {
  return { hours: store.hours, holidays, zone };
}

/** Yesterday's holidays count too, for a span that runs past midnight. */
export async function calendarOf(reader: StoreReader): Promise<Calendar> {
  const holidays = await reader
    .select('holiday')
    .where('endDate', '>=', addDays(reader.today, -1))
    .execute();
  return calendarWith(reader, holidays);
}

/** Why a service takes nothing now, or null if it does. A pause holds only customers. */
export function closureOf(
  { store, now }: Pick<StoreReader, 'store' | 'now'>,
  calendar: Calendar,
  service: Service,
  by: 'customer' | 'staff',
): Closure | null {
  if (!store.services[service]) return 'service_off';
  const closed = service === 'reservations' ? null : closedReason(calendar, now);
  const paused = by === 'customer' && isPaused(store, pausableOf(service), now);
  return closed ?? (paused ? 'paused' : null);
}

export function requireOpen(...request: Parameters<typeof closureOf>): void {
  const closure = closureOf(...request);
  if (closure) throw storeClosed(closure);
}

export function openStatus(
  { now, at, today, serviceDate }: StoreReader,
  calendar: Calendar,
): Omit<StoreStatus, 'offsets'> {
  const reason = closedReason(calendar, now);
  const change = (reason ? nextOpening : nextClosing)(calendar, now);
  const changesAt = change === null ? null : isoOf(change);
  return {
    now: at,
    today,
    serviceDate,
    open: reason === null,
    closedReason: reason,
    closesAt: reason ? null : changesAt,
    nextOpenAt: reason ? changesAt : null,
  };
}

export async function statusOf(reader: StoreReader): Promise<StoreStatus> {
  const { store, now } = reader;
  const offsets = zoneOffsets(
    store.timeZone,
    Math.min(now, Date.parse(store.createdAt)),
    now + 731 * DAY,
  );
  return { ...openStatus(reader, await calendarOf(reader)), offsets };
}
