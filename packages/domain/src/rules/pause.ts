import type { Pausable, Service, Store } from '../schemas/store';

export function pausableOf(service: Service): Pausable {
  return service === 'queue' || service === 'reservations' ? service : 'orders';
}

export function isPaused(
  { pausedUntil, pauseCovers }: Pick<Store, 'pausedUntil' | 'pauseCovers'>,
  what: Pausable,
  now: number,
): boolean {
  return pausedUntil !== null && Date.parse(pausedUntil) > now && pauseCovers.includes(what);
}
