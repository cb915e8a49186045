import type { Order, Reservation } from '@roq/domain';
import { useEffect, useRef } from 'react';
import { POLL_EVERY, shownList, usePendingReservations } from '@/api/lists';
import { useStore } from '@/api/store';
import { notifier } from '@/device/notifications';
import { toast } from '@/lib/toast';
import { serverNow } from '@/state/clock';
import { queryClient } from '@/sync/queryClient';
import { factOfRequest, factsOfOrder, soundFor, type Fact } from './facts';
import { useDuties, type Duties } from './duties';
import { inBackground, sound } from './notifications';

/** How long a chime waits to learn whether a write from this device caused it. */
const OWN_WRITE_WAIT = 2_000;

function tell(news: Fact[]): void {
  const name = soundFor(news);
  if (!name) return;
  sound(name);
  const latest = news.findLast((fact) => fact.toast)?.toast;
  if (latest) toast.info(latest.title, { detail: latest.body });
  if (!inBackground()) return;
  const notices = new Map(news.map(({ notification }) => [notification?.id, notification]));
  notices.forEach((notice) => notice && void notifier.show(notice));
}

function startChimes(duties: Duties, prepMinutes: number, opening: boolean): () => void {
  const ofOrder = (order: Order): Fact[] =>
    factsOfOrder(order, duties, { now: serverNow(), prepMinutes });
  const lists = [
    { type: 'order', facts: () => shownList('order')?.flatMap(ofOrder) },
    {
      type: 'reservation',
      facts: () => (duties.hosts ? shownList('reservation')?.map(factOfRequest) : []),
    },
  ];
  const known = new Map<string, Set<string>>();
  const causedHere = new Set<string>();
  let waiting: ReturnType<typeof setTimeout> | undefined;

  function look(): void {
    clearTimeout(waiting);
    waiting = undefined;
    const news = lists.flatMap(({ type, facts }) => {
      const [current, before] = [facts(), known.get(type)];
      if (!current) return [];
      known.set(type, new Set(current.map(({ key }) => key)));
      return current.filter(({ key, standing }) =>
        before ? !before.has(key) : opening && standing,
      );
    });
    tell(news.filter(({ key }) => !causedHere.has(key)));
    causedHere.clear();
  }

  // The event of a write can outrun its answer.
  function lookOnceSettled(): void {
    if (queryClient.isMutating() === 0) look();
    else waiting ??= setTimeout(look, OWN_WRITE_WAIT);
  }

  function noteAnswer(answer: Partial<Order & Reservation> | undefined): void {
    if (answer?.partySize) causedHere.add(factOfRequest(answer as Reservation).key);
    if (!answer?.pickupCode) return;
    const order = answer as Order;
    // A polling device can learn of somebody else's change from the answer to its own write.
    const changes = order.changes.filter(({ at }) => at === order.steps.at(-1)?.at);
    ofOrder({ ...order, changes }).forEach(({ key }) => causedHere.add(key));
  }

  look();
  // An order for later comes due with no change to any record.
  const clock = setInterval(lookOnceSettled, POLL_EVERY);
  const stops = [
    queryClient.getQueryCache().subscribe((event) => {
      const changed = event.type === 'updated' && event.action.type === 'success';
      if (changed && lists.some(({ type }) => type === event.query.queryKey[1])) lookOnceSettled();
    }),
    queryClient.getMutationCache().subscribe(({ type, mutation }) => {
      if (type !== 'updated' || mutation.state.status === 'pending') return;
      noteAnswer(mutation.state.data);
      lookOnceSettled();
    }),
  ];
  return () => {
    clearTimeout(waiting);
    clearInterval(clock);
    stops.forEach((stop) => stop());
  };
}

/** Plays the chimes of this device's job. */
export function Chimes(): null {
  const { cooks, stations, serves, hosts } = useDuties();
  const { prepMinutes } = useStore();
  const opening = useRef(true);
  // Keeps that list current, whichever screen shows.
  usePendingReservations(() => null);
  useEffect(() => {
    const stop = startChimes({ cooks, stations, serves, hosts }, prepMinutes, opening.current);
    opening.current = !shownList('order');
    return stop;
  }, [cooks, stations, serves, hosts, prepMinutes]);
  return null;
}
