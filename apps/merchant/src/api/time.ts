import {
  canStillUndo,
  localDate,
  localTime,
  serviceDateAt,
  type WeekdayHours,
  type Zone,
} from '@roq/domain';
import { useSyncExternalStore } from 'react';
import { serverNow, useClock, zoneOf } from '@/state/clock';
import { useStore } from './store';

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;
let tickedAt = 0;

/** One timer for the whole app, so that every running age moves in the same render. */
function onTick(listener: () => void): () => void {
  listeners.add(listener);
  ticker ??= setInterval(() => {
    tickedAt = serverNow();
    listeners.forEach((notify) => notify());
  }, 1000);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

function lastTick(): number {
  if (Math.abs(serverNow() - tickedAt) > 2000) tickedAt = serverNow();
  return tickedAt;
}

/** A number, string or boolean worked out from the server's time. Renders only when it changes. */
export function useFromNow<T extends number | string | boolean | null>(
  derive: (now: number) => T,
): T {
  return useSyncExternalStore(onTick, () => derive(lastTick()));
}

/** The server's time, each second. Call it in the smallest component that shows an age. */
export function useNow(): number {
  return useSyncExternalStore(onTick, lastTick);
}

/** The store's date, as `YYYY-MM-DD`. */
export function useToday(): string {
  const zone = useClock(zoneOf);
  return useFromNow((now) => localDate(now, zone));
}

let lastService: { hours: WeekdayHours[]; zone: Zone; now: number; date: string } | undefined;

/** Worked out once a tick, however many rows ask. */
function serviceDateNow(hours: WeekdayHours[], zone: Zone, now: number): string {
  if (lastService?.now !== now || lastService.hours !== hours || lastService.zone !== zone) {
    lastService = { hours, zone, now, date: serviceDateAt({ hours, zone }, now) };
  }
  return lastService.date;
}

/** The service day, which stays on the date of an evening that runs past midnight. */
export function useServiceDate(): string {
  const zone = useClock(zoneOf);
  const { hours } = useStore();
  return useFromNow((now) => serviceDateNow(hours, zone, now));
}

/** Whether a step that was taken at this time can still be taken back. */
export function useCanStillUndo(at: string | null | undefined): boolean {
  const zone = useClock(zoneOf);
  const { hours } = useStore();
  return useFromNow((now) => (at ? canStillUndo(at, { hours, zone }, now) : false));
}

type Instant = string | number;

interface StoreTime {
  zone: Zone;
  /** "18:42" */
  time: (at: Instant) => string;
  /** "Fri 8 Jan, 18:42" */
  dateTime: (at: Instant) => string;
  /** The time alone for today or this service, and with its day otherwise. */
  when: (at: Instant) => string;
}

export function useStoreTime(): StoreTime {
  const zone = useClock(zoneOf);
  const today = useToday();
  const service = useServiceDate();
  const { hours } = useStore();
  const time = (at: Instant): string => localTime(at, zone).format('HH:mm');
  const dateTime = (at: Instant): string => localTime(at, zone).format('ddd D MMM, HH:mm');
  const when = (at: Instant): string => {
    const instant = new Date(at).getTime();
    const current =
      localDate(instant, zone) === today || serviceDateAt({ hours, zone }, instant) === service;
    return current ? time(at) : dateTime(at);
  };
  return { zone, time, dateTime, when };
}
