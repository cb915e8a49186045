// The guests who take no table.
import { canCheckOut, HOUR, isoOf, nextStep } from '@roq/domain';
import { pick, playVisit } from '@roq/stand-in';
import type { Restaurant } from './restaurant';
import type { Story } from './timeline';

const MINUTES_BEFORE_STEP = [1, 2, 9, 6];

export async function* collectedOrder(
  { api, venue }: Restaurant,
  channel: 'takeout' | 'delivery',
): Story {
  const params = { id: await playVisit(venue, channel) };
  let order = await api.orders.get({ params });
  for (const minutes of MINUTES_BEFORE_STEP) {
    yield minutes;
    const expectedState = order.state;
    const [method, next] = [pick(['card', 'cash'] as const), nextStep(order)?.next ?? 'archived'];
    order = canCheckOut(order)
      ? await api.orders.checkout({ params, body: { expectedState, method } })
      : await api.orders.transition({ params, body: { expectedState, next } });
  }
}

/** A phone order for later, and a booking by phone. */
export async function* phoneCalls({ api, portionsFrom, table }: Restaurant, now: number): Story {
  const halfHour = HOUR / 2;
  const inHalfHours = (count: number): string =>
    isoOf((Math.ceil(now / halfHour) + count) * halfHour);
  await api.orders.create({
    body: {
      channel: 'takeout',
      customerName: 'Hana',
      phone: '555 0142',
      dueAt: inHalfHours(2),
      lines: portionsFrom('Rice', 3),
    },
  });
  yield 3;
  await api.reservations.create({
    body: {
      name: 'Okafor',
      partySize: 4,
      at: inHalfHours(1),
      phone: '555 0177',
      note: 'Birthday',
      tableId: table(6).id,
    },
  });
}

export async function* bookingRequest({ venue }: Restaurant, now: number): Story {
  yield 0;
  await playVisit(venue, 'reservation', { now });
}

/** The host gives a quote, since the played room is emptier than the line at its door suggests. */
export async function takeNumber(
  { api, venue }: Restaurant,
  partySize: number,
  waits: number,
): Promise<{ id: string }> {
  const params = { id: await playVisit(venue, 'queue', { partySize }) };
  const quotedWaitMinutes = 5 * Math.max(1, Math.round(waits / 5) + pick([-1, 0, 0, 1]));
  return api.tickets.update({ params, body: { quotedWaitMinutes } });
}

interface Queueing {
  guests: number;
  waits: number;
  /** At the counter a party gets no bill, so its spend is typed. */
  outcome: 'leaves' | 'noShow' | 'counter' | 'counterWithNoSpend';
}

export async function* queueing(restaurant: Restaurant, party: Queueing): Story {
  const { api } = restaurant;
  const params = await takeNumber(restaurant, party.guests, party.waits);
  yield party.waits;
  if (party.outcome === 'leaves') {
    const body = { expectedState: 'waiting', next: 'skipped', skipReason: 'left' } as const;
    return void (await api.tickets.transition({ params, body }));
  }
  await api.tickets.transition({ params, body: { expectedState: 'waiting', next: 'called' } });
  yield 2;
  const next = party.outcome === 'noShow' ? 'skipped' : 'served';
  await api.tickets.transition({ params, body: { expectedState: 'called', next } });
  if (party.outcome !== 'counter') return;
  yield 20;
  const spendCents = party.guests * pick([1450, 1700, 1850, 2100]);
  await api.tickets.setSpend({ params, body: { spendCents, expectedSpendCents: null } });
}
