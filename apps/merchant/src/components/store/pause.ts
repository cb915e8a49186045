import { isPaused, PAUSABLE, pausableOf, type Pausable, type Service } from '@roq/domain';
import { useStore } from '@/api/store';
import { useFromNow } from '@/api/time';

export const PAUSABLE_LABELS: Record<Pausable, string> = {
  orders: 'Orders',
  queue: 'Queue numbers',
  reservations: 'Reservations',
};

/** "Orders, queue numbers and reservations" */
export function pausableWords(all: readonly Pausable[]): string {
  return all
    .map((each, at) => (at === 0 ? PAUSABLE_LABELS[each] : PAUSABLE_LABELS[each].toLowerCase()))
    .join(', ')
    .replace(/, (?!.*,)/, ' and ');
}

/** What the store has turned on, and which of that is paused now. */
export function usePause(): { offered: Pausable[]; paused: Pausable[] } {
  const store = useStore();
  const on = (Object.keys(store.services) as Service[]).filter((each) => store.services[each]);
  const offered = PAUSABLE.filter((what) => on.some((service) => pausableOf(service) === what));
  const lasts = useFromNow((now) => offered.some((what) => isPaused(store, what, now)));
  const paused = lasts ? offered.filter((what) => store.pauseCovers.includes(what)) : [];
  return { offered, paused };
}
