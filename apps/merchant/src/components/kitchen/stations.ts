// Which part of an order a device cooks. An empty list of stations means all of them.
import {
  isCooked,
  isCooking,
  type Category,
  type KitchenChange,
  type Order,
  type OrderLine,
} from '@roq/domain';
import { isNew, soonestDue } from '@/components/orders/board';

function isAmong(stations: string[], station: string | null): boolean {
  return station !== null && (stations.length === 0 || stations.includes(station));
}

export function linesAt({ lines }: Order, stations: string[]): OrderLine[] {
  return lines.filter(({ station }) => isAmong(stations, station));
}

export function linesToCook(order: Order, stations: string[]): OrderLine[] {
  return linesAt(order, stations).filter(({ state }) => state === 'waiting');
}

export function changesAt({ changes }: Order, stations: string[]): KitchenChange[] {
  return changes.filter(({ station }) => isAmong(stations, station));
}

/** It has something left to cook here, or news that nobody here has seen. */
export function isInKitchen(order: Order, stations: string[]): boolean {
  if (changesAt(order, stations).length > 0) return true;
  return isCooking(order) && !linesAt(order, stations).every(isCooked);
}

/** The menu's stations in its order, then those that only open orders still name. */
export function stationsOf(categories: Category[], orders: Order[]): string[] {
  const named = new Set<string | null>(categories.map(({ station }) => station));
  for (const { lines, changes } of orders) {
    for (const line of lines) if (!isCooked(line)) named.add(line.station);
    for (const { station } of changes) named.add(station);
  }
  return [...named].filter((station) => station !== null);
}

/** A device whose stations have all been renamed shows everything, and never nothing. */
export function stationsInUse(chosen: string[], all: string[]): string[] {
  return chosen.filter((station) => all.includes(station));
}

/** What is cooking comes first, by its due time. Then the new, the held, and those for later. */
export function kitchenSequence(stations: string[], later: string[]): typeof soonestDue {
  function rank(order: Order): number {
    if (later.includes(order.id)) return 3;
    if (isNew(order)) return 1;
    const wanted = linesToCook(order, stations).length + changesAt(order, stations).length;
    return wanted > 0 ? 0 : 2;
  }
  return (a, b) => rank(a) - rank(b) || soonestDue(a, b);
}

export interface Finished {
  order: Order;
  /** What a recall puts back. */
  lines: OrderLine[];
  at: string;
}

/** The orders whose part here was finished, the latest first. */
export function recentlyFinished(orders: Order[], stations: string[]): Finished[] {
  return orders
    .flatMap((order) => {
      const recallable = order.state === 'preparing' || order.state === 'ready';
      if (!recallable || linesToCook(order, stations).length > 0) return [];
      const cooked = linesAt(order, stations).filter(isCooked);
      // Starters that were served long ago do not come back with the mains.
      const done = cooked.filter(({ state }) => state === 'done');
      const at = (done.length > 0 ? done : cooked)
        .map(({ since }) => since)
        .sort()
        .at(-1);
      if (!at) return [];
      const lines = done.length > 0 ? done : cooked.filter(({ since }) => since === at);
      return { order, lines, at };
    })
    .sort((a, b) => b.at.localeCompare(a.at));
}
