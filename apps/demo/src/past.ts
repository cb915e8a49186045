// Plays the last two weeks and the last few hours, so that the board and the reports have a past.
import type { Api } from '@roq/client';
import { DAY, HOUR, MINUTE, nextStep, type OrderState } from '@roq/domain';
import { pick, playVisit, type Venue, type Visit } from '@roq/stand-in';

const PAST_DAYS = 14;

/** The server's clock, which can be held in the past. */
export class DemoClock {
  private heldAt: number | null = Date.now() - (PAST_DAYS + 1) * DAY;

  now(): number {
    return this.heldAt ?? Date.now();
  }

  hold(instant: number | null): void {
    this.heldAt = instant;
  }
}

export async function playPast(api: Api, venue: Venue, clock: DemoClock): Promise<void> {
  const start = Date.now();
  const visit = (kind: Visit): Promise<string> => playVisit(venue, kind, clock.now());

  async function orderUntil(kind: Visit, state: OrderState): Promise<void> {
    const params = { id: await visit(kind) };
    let order = await api.orders.get({ params });
    for (let step; order.state !== state && (step = nextStep(order));) {
      order = await api.orders.transition({
        params,
        body: { expectedState: order.state, next: step.next },
      });
    }
  }

  async function queuedParty(
    takenAt: number,
    outcome: 'spend' | 'no_spend' | 'skipped',
  ): Promise<void> {
    clock.hold(takenAt);
    const params = { id: await visit('queue') };
    clock.hold(takenAt + pick([3, 4, 5, 6, 8]) * MINUTE);
    const { partySize } = await api.tickets.callNext();
    const next = outcome === 'skipped' ? 'skipped' : 'served';
    await api.tickets.transition({ params, body: { expectedState: 'called', next } });
    if (outcome !== 'spend') return;
    const spendCents = partySize * pick([1450, 1700, 1850, 2100, 2450]);
    await api.tickets.setSpend({ params, body: { spendCents, expectedSpendCents: null } });
  }

  for (let daysAgo = PAST_DAYS; daysAgo >= 0; daysAgo--) {
    const parties = daysAgo === 0 ? 14 : pick([5, 7, 8, 10]);
    const end = start - daysAgo * DAY - 12 * MINUTE;
    for (let left = parties; left > 0; left--) {
      const outcome = daysAgo === 0 && left <= 2 ? 'no_spend' : left === 6 ? 'skipped' : 'spend';
      await queuedParty(end - (left * left * HOUR) / 60 - left * 9 * MINUTE, outcome);
    }
    await orderUntil(pick(['takeout', 'delivery', 'dine_in']), 'archived');
  }

  const board: [minutesAgo: number, Visit, OrderState?][] = [
    [13, 'dine_in', 'preparing'],
    [11, 'takeout', 'ready'],
    [10, 'queue'],
    [9, 'queue'],
    [8, 'reservation'],
    [7, 'delivery', 'preparing'],
    [5, 'queue'],
    [4, 'dine_in', 'accepted'],
    [2, 'queue'],
    [0.2, 'dine_in', 'new'],
  ];
  for (const [minutesAgo, kind, state] of board) {
    clock.hold(start - minutesAgo * MINUTE);
    await (state ? orderUntil(kind, state) : visit(kind));
  }
  clock.hold(null);
  await api.tickets.callNext();
}
