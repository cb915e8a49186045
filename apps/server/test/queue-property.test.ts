// Random evenings, with several devices acting at once, checked against sums made here.
import { ApiError, type Api } from '@roq/client';
import { addDays, HOUR, MINUTE, type QueueTicket, type TicketState } from '@roq/domain';
import type { Customer } from '@roq/stand-in';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openShop } from './support/shop';
import { useWorld } from './support/suite';

const world = useWorld();

const ACTS = [
  'take',
  'take',
  'take',
  'callNext',
  'callNext',
  'callAgain',
  'serve',
  'serve',
  'skip',
  'restore',
  'leave',
  'spend',
  'spend',
  'spend',
  'clear',
  'resize',
] as const;
const act = fc.record({
  kind: fc.constantFrom(...ACTS),
  which: fc.nat(2),
  size: fc.integer({ min: 1, max: 8 }),
  cents: fc.nat(1_000_000_000),
});
const moment = fc.record({
  pause: fc.constantFrom(MINUTE, MINUTE, 7 * MINUTE, 7 * MINUTE, 20 * MINUTE, 5 * HOUR),
  acts: fc.array(act, { minLength: 1, maxLength: 3 }),
});
type Act = typeof act extends fc.Arbitrary<infer Value> ? Value : never;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

async function playEvening(moments: { pause: number; acts: Act[] }[]) {
  world.clock.set('2027-01-06T14:30:00Z');
  const shop = await openShop(world, { timeZone: 'Asia/Tokyo' });
  const devices = [shop.api, (await shop.addStaff()).api, (await shop.addStaff()).api];
  const guests = new Map<string, Customer>();
  const calls: string[] = [];
  /** The newest acknowledged state of each ticket. */
  const acknowledged = new Map<string, QueueTicket>();

  async function perform(
    { tickets }: Api,
    { kind, which, size, cents }: Act,
    seen: QueueTicket[],
  ): Promise<QueueTicket | undefined> {
    const among = async (
      states: TicketState[],
      change: (params: QueueTicket) => Promise<QueueTicket>,
    ) => {
      const candidates = seen.filter(({ state }) => states.includes(state));
      const ticket = candidates.at(-1 - (which % candidates.length));
      return ticket && change(ticket);
    };
    const move = (from: TicketState[], next: TicketState) =>
      among(from, (params) =>
        tickets.transition({ params, body: { expectedState: params.state, next } }),
      );
    switch (kind) {
      case 'take': {
        const guest = await shop.customer();
        const params = await shop.takeNumber(size, guest);
        guests.set(params.id, guest);
        return tickets.get({ params });
      }
      case 'callNext':
        return tickets.callNext();
      case 'callAgain':
        return among(['called'], (params) =>
          tickets.callAgain({ params, body: { expectedCalls: params.calls } }),
        );
      case 'serve':
        return move(['called'], 'served');
      case 'skip':
        return move(['waiting', 'called'], 'skipped');
      case 'restore':
        return move(['skipped'], 'waiting');
      case 'leave':
        return among(['waiting'], async (params) =>
          tickets.get({ params: await guests.get(params.id)!.api.customer.leaveLine({ params }) }),
        );
      case 'spend':
      case 'clear':
        return among(['served'], (params) =>
          tickets.setSpend({
            params,
            body: {
              spendCents: kind === 'spend' ? cents : null,
              expectedSpendCents: params.spendCents,
            },
          }),
        );
      case 'resize':
        return among(['waiting', 'served', 'skipped'], (params) =>
          tickets.update({ params, body: { partySize: size } }),
        );
    }
  }

  for (const { pause, acts } of moments) {
    world.clock.advance(pause);
    const seen = [...acknowledged.values()];
    await Promise.all(
      acts.map(async (each, device) => {
        const ticket = await perform(devices[device]!, each, seen).catch((error: unknown) => {
          if (!(error instanceof ApiError && [409, 422].includes(error.status))) throw error;
        });
        if (!ticket) return;
        if (each.kind.startsWith('call')) calls.push(ticket.id);
        if (ticket.version > (acknowledged.get(ticket.id)?.version ?? 0))
          acknowledged.set(ticket.id, ticket);
      }),
    );
    // Keeps the day's sums, which the next change to a ticket must then empty.
    await shop.api.reports.queueSpend();
  }
  return { api: shop.api, guests, calls, tickets: [...acknowledged.values()] };
}

test('numbers never repeat, no push doubles, and the report, the CSV and History agree', async () => {
  const covered = { spends: 0, midnights: 0 };
  await fc.assert(
    fc.asyncProperty(fc.array(moment, { minLength: 40, maxLength: 50 }), async (moments) => {
      const { api, guests, calls, tickets } = await playEvening(moments);
      for (const { id } of tickets) {
        const titles = await guests.get(id)!.pushTitles();
        const turns = titles.filter((title) => title === "It's your turn").length;
        expect(turns).toBe(calls.filter((called) => called === id).length);
        expect(titles.length - turns).toBeLessThanOrEqual(1);
      }

      const dates = new Set(tickets.map(({ date }) => date));
      for (const date of dates) {
        const thatDay = tickets.filter((ticket) => ticket.date === date);
        expect(thatDay.map(({ number }) => number).sort((a, b) => a - b)).toEqual(
          thatDay.map((_, index) => index + 1),
        );
        expect((await api.reports.history({ query: { date } })).totalCents).toBe(
          sum(thatDay.map(({ spendCents }) => spendCents ?? 0)),
        );
      }

      const spent = tickets.filter(({ spendCents }) => spendCents !== null);
      const totalCents = sum(spent.map(({ spendCents }) => spendCents!));
      const query = { from: '2027-01-06', to: addDays('2027-01-06', 20) };
      const report = await api.reports.queueSpend({ query });
      expect(report).toMatchObject({
        totalCents,
        taken: tickets.length,
        parties: spent.length,
        guests: sum(spent.map(({ partySize }) => partySize)),
        missing: tickets.filter(({ state }) => state === 'served').length - spent.length,
      });
      for (const bars of [report.byDay, report.byHour, report.byPartySize])
        expect(sum(bars.map((bar) => bar.totalCents))).toBe(totalCents);

      const rows = (await api.reports.queueSpendCsv({ query })).trim().split('\r\n').slice(1);
      expect(rows).toHaveLength(tickets.length);
      expect(sum(rows.map((row) => Number(row.split(',')[11]!.replace('.', ''))))).toBe(totalCents);
      covered.spends += spent.length;
      covered.midnights += dates.size - 1;
    }),
    { seed: 20270106, numRuns: 8, endOnFailure: true },
  );
  expect(Math.min(covered.spends, covered.midnights)).toBeGreaterThan(5);
});
