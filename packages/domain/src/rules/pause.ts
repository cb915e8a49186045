import type { Service, Store } from '../schemas/store';

export const PAUSE_MINUTES = [15, 30, 60] as const;
export const PAUSABLE = ['orders', 'queue', 'reservations'] as const;
export type Pausable = (typeof PAUSABLE)[number];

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
