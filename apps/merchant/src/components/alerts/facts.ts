// A chime follows from a stored fact that this device has not met yet. So it also reaches a device
// that polls, or was away, and no push is needed for it.
import {
  isCooking,
  isForLater,
  linesUp,
  MINUTE,
  orderHeading,
  type Order,
  type Reservation,
} from '@roq/domain';
import { changesAt, linesToCook } from '@/components/kitchen/stations';
import { isNew } from '@/components/orders/board';
import { linesText } from '@/components/orders/OrderLines';
import type { Notice } from '@/device/notificationTypes';
import type { SoundName } from '@/device/soundFiles';
import type { Duties } from './duties';

export interface Fact {
  key: string;
  /** Null for what the alarm has told already. */
  sound: SoundName | null;
  /** It waits for a hand, so it also chimes when the app opens on it. */
  standing?: true;
  /** A short notice while the app is in front. */
  toast?: { title: string; body: string };
  /** For a device in the background, where no push says the same. */
  notification?: Notice;
}

/** An older order that comes into the list has been reopened. */
const JUST_ENTERED = 10 * MINUTE;

interface Moment {
  now: number;
  prepMinutes: number;
}

function about(order: Order, key: string, what: string, body: string): Notice {
  const data = { kind: 'staff_order', orderId: order.id } as const;
  return { id: key, title: `${orderHeading(order)}: ${what}`, body, data };
}

function kitchenFacts(order: Order, stations: string[], { now, prepMinutes }: Moment): Fact[] {
  const due = isCooking(order) && !isForLater(order, prepMinutes, now);
  const sound = isNew(order) ? null : 'chime';
  return [
    ...changesAt(order, stations).map(({ id }): Fact => {
      const notification = about(order, `changed ${order.id}`, 'changed', `#${order.number}`);
      return { key: `changed ${id}`, sound: 'changed', standing: true, notification };
    }),
    // Sent, fired, recalled, or come out from under "Later".
    ...(due ? linesToCook(order, stations) : []).map(({ lineNo }): Fact => ({
      key: `cook ${order.id} ${lineNo}`,
      sound,
    })),
  ];
}

/** Once for each station of an order, however many ticks its part takes. */
function passFacts(order: Order): Fact[] {
  const up = linesUp(order);
  const notification = about(order, `up ${order.id}`, 'ready to serve', linesText(up));
  return up.map(({ station }) => {
    return { key: `up ${order.id} ${station}`, sound: 'up', standing: true, notification };
  });
}

export function factsOfOrder(order: Order, duties: Duties, moment: Moment): Fact[] {
  const entered =
    order.customerId === null && moment.now - Date.parse(order.createdAt) < JUST_ENTERED;
  const toast = { title: `Order ${order.number} entered`, body: orderHeading(order) };
  return [
    ...(duties.cooks ? kitchenFacts(order, duties.stations, moment) : []),
    ...(duties.serves ? passFacts(order) : []),
    ...(duties.cooks && duties.serves && entered
      ? [{ key: `entered ${order.id}`, sound: 'chime', toast } as const]
      : []),
  ];
}

export function factOfRequest({ id, name, partySize }: Reservation): Fact {
  const toast = { title: 'Reservation request', body: `${name}, party of ${partySize}` };
  return { key: `request ${id}`, sound: 'chime', toast };
}

/** One sound at a time: the one that is costliest to miss. */
export function soundFor(facts: Fact[]): SoundName | undefined {
  return (['changed', 'up', 'chime'] as const).find((name) =>
    facts.some(({ sound }) => sound === name),
  );
}
