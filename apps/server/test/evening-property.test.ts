// Random evenings, each step perhaps raced by a second device, against a ledger that knows only
// what was asked for and what was answered with success.
import {
  MINUTE,
  undoableStep,
  type BilledSitting,
  type ItemizedBill,
  type Order,
} from '@roq/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { diningRoom } from './support/dining-room';
import { everyDay, line } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();
const FRIDAY = '2027-01-08';
const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const reason = 'Asked for';

// prettier-ignore
const ACTS = [
  'seat', 'seat', 'order', 'order', 'order', 'order', 'add', 'moveParty', 'moveRound', 'join', 'undoParty', 'split', 'split',
  'merge', 'remove', 'cancel', 'comp', 'discount', 'pay', 'pay', 'payRound', 'writeOff', 'reopen', 'leave',
  'undoRound', 'undoRound', 'serve', 'resize',
] as const;
const stepOf = fc.record({
  act: fc.constantFrom(...ACTS),
  a: fc.nat(999),
  b: fc.nat(999),
  raced: fc.boolean(),
});

async function openEvening() {
  world.clock.set(`${FRIDAY}T23:20:00Z`);
  const room = await diningRoom(world, { hours: everyDay('18:00', '04:00') });
  const { api, dishes } = room;
  await api.stores.update({
    params: room,
    body: { charges: { taxPercent: 8.875, servicePercent: 12.5 } },
  });
  const tables = [room.one, room.two, room.three];
  const seen = {
    sittings: [] as BilledSitting[],
    bills: [] as ItemizedBill[],
    orders: [] as Order[],
  };
  const sittingIds = new Set<string>();
  /** Portions that should be on a bill, by order and line; and the till, by bill. */
  const [portions, till] = [new Map<string, number>(), new Map<string, number>()];
  const count = (key: string, qty: number) => portions.set(key, (portions.get(key) ?? 0) + qty);
  const forget = ({ id }: Order) => {
    for (const key of portions.keys()) if (key.startsWith(id)) portions.delete(key);
  };
  const outcomes = new Set<string>();

  function actOf({ act, a, b }: { act: (typeof ACTS)[number]; a: number; b: number }) {
    const pick = <Item>(items: Item[], by = a) => items[by % items.length] as Item | undefined;
    const table = pick(tables, b)!;
    const parties = seen.sittings.filter(({ endedAt }) => !endedAt);
    const [party, other] = [
      pick(parties),
      pick(
        parties.filter((each) => each !== pick(parties)),
        b,
      ),
    ];
    const openBills = seen.bills.filter(({ state }) => state === 'open');
    const bill = pick(openBills);
    const portion = bill && pick(bill.lines, b);
    const order = pick(seen.orders.filter(({ archivedAt }) => !archivedAt));
    const lines = [line(dishes.tea, 1 + (a % 3)), line(dishes.noodles)];
    const close = async (body: object) => {
      const closed = await api.bills.checkout({
        params: bill!,
        body: { expectedTotalCents: bill!.totalCents, ...body },
      });
      if (closed.state === 'paid') till.set(closed.id, bill!.totalCents);
    };
    const sibling = openBills.find((each) => each !== bill && each.sittingId === bill!.sittingId);
    const closed = pick(
      seen.bills.filter(({ state, lines }) => state !== 'open' && lines.length > 0),
    );

    return {
      seat: async () => {
        const params = await api.tickets.create({ body: { partySize: 1 + (a % 5) } });
        await api.tickets.transition({
          params,
          body: { expectedState: 'waiting', next: 'called' },
        });
        const occupied = a % 2 ? 'join' : 'set_aside';
        const body = {
          expectedState: 'called',
          next: 'served',
          tableId: table.id,
          occupied,
        } as const;
        sittingIds.add((await api.tickets.transition({ params, body })).sittingId!);
      },
      order: async () => {
        const { id, sittingId } = await room.enter(table, lines);
        sittingIds.add(sittingId!);
        lines.forEach(({ qty }, index) => count(`${id} ${index + 1}`, qty));
      },
      add:
        order &&
        (async () => {
          const added = await api.orders.addLines({ params: order, body: { lines: [lines[0]] } });
          count(`${order.id} ${added.lines.at(-1)!.lineNo}`, lines[0].qty);
        }),
      moveParty:
        party && (() => api.sittings.move({ params: party, body: { tableIds: [table.id] } })),
      moveRound:
        order &&
        (async () => {
          sittingIds.add(
            (await api.orders.move({ params: order, body: { toTableId: table.id } })).sittingId!,
          );
        }),
      join:
        other && (() => api.sittings.merge({ params: party!, body: { intoSittingId: other.id } })),
      undoParty: party && (() => api.sittings.undo({ params: party, body: {} })),
      leave: party && (() => api.sittings.leave({ params: party, body: { setAside: true } })),
      split:
        portion &&
        (() => api.bills.split({ params: bill, body: { lines: [{ ...portion, qty: 1 }] } })),
      merge:
        sibling && (() => api.bills.merge({ params: bill!, body: { intoBillId: sibling.id } })),
      remove:
        portion &&
        (async () => {
          const { orderId, lineNo } = portion;
          await api.orders.removeLine({
            params: { id: orderId },
            body: { lineNo, qty: 1, reason },
          });
          count(`${orderId} ${lineNo}`, -1);
        }),
      cancel:
        order &&
        (async () => {
          await api.orders.transition({
            params: order,
            body: { expectedState: order.state, next: 'cancelled', reason },
          });
          forget(order);
        }),
      comp:
        portion && (() => api.bills.comp({ params: bill, body: { ...portion, qty: 1, reason } })),
      discount:
        bill &&
        (() =>
          api.bills.discount({
            params: bill,
            body: { reason, ...(a % 2 ? { percent: b % 60 } : { cents: b }) },
          })),
      pay: bill && (() => close({ markServed: a % 4 > 0, stillSeated: b % 4 === 0 })),
      writeOff: bill && (() => close({ writeOffReason: reason })),
      payRound:
        order &&
        (async () => {
          await api.orders.markLines({
            params: order,
            body: { lineNos: order.lines.map(({ lineNo }) => lineNo), state: 'done' },
          });
          const { lines: paid } = await api.orders.checkout({
            params: order,
            body: { expectedState: 'ready' },
          });
          for (const { billId: id } of paid.flatMap(({ shares }) => shares)) {
            const { state, totalCents } = await api.bills.get({ params: { id } });
            if (state === 'paid' && !till.has(id)) till.set(id, totalCents);
          }
        }),
      serve:
        order &&
        (() =>
          api.orders.markLines({
            params: order,
            body: { lineNos: [pick(order.lines, b)!.lineNo], state: 'served' },
          })),
      resize:
        order &&
        (async () => {
          const [{ lineNo }, qty] = [pick(order.lines, b)!, 1 + (a % 3)];
          const params = { id: order.id, lineNo };
          const { lines } = await api.orders.changeLine({ params, body: { qty } });
          const further = lines.length > order.lines.length && lines.at(-1);
          const more = qty - pick(order.lines, b)!.qty;
          portions.set(`${order.id} ${further ? further.lineNo : lineNo}`, further ? more : qty);
        }),
      undoRound:
        order &&
        (async () => {
          const body = { expectedState: order.state, stepNo: undoableStep(order.steps)?.stepNo };
          const undone = await api.orders.undo({ params: order, body });
          forget(order);
          for (const { lineNo, qty } of undone.lines) count(`${order.id} ${lineNo}`, qty);
        }),
      reopen:
        closed &&
        (async () => {
          await api.bills.reopen({ params: closed, body: { reason } });
          till.delete(closed.id);
        }),
    }[act];
  }

  async function check() {
    const [history, report, board, tickets, tablesNow, ...sittings] = await Promise.all([
      api.reports.history({ query: { date: FRIDAY } }),
      api.reports.queueSpend({ query: { from: FRIDAY, to: FRIDAY } }),
      api.orders.list(),
      api.tickets.list(),
      api.tables.list(),
      ...[...sittingIds].map((id) => api.sittings.get({ params: { id } })),
    ]);
    Object.assign(seen, {
      sittings,
      bills: sittings.flatMap(({ bills }) => bills),
      orders: board.items,
    });

    const billed = new Map<string, number>();
    for (const { orderId, lineNo, qty } of seen.bills.flatMap(({ lines }) => lines)) {
      billed.set(`${orderId} ${lineNo}`, (billed.get(`${orderId} ${lineNo}`) ?? 0) + qty);
    }
    expect(billed).toEqual(new Map([...portions].filter(([, qty]) => qty > 0)));

    for (const bill of seen.bills) {
      const { subtotalCents, discountCents, serviceCents, taxCents, totalCents } = bill;
      expect(subtotalCents).toBe(
        sum(bill.lines.map((each) => (each.compReason ? 0 : each.priceCents * each.qty))),
      );
      expect(totalCents).toBe(subtotalCents - discountCents + serviceCents + taxCents);
      // A part of a split can be a few units off its own rounding.
      expect(Math.abs(totalCents - (subtotalCents - discountCents) * 1.125 * 1.08875)).toBeLessThan(
        4,
      );
      expect(bill.state === 'paid' ? totalCents : 0).toBe(till.get(bill.id) ?? 0);
      if (bill.state !== 'open') continue;
      for (const { orderId } of bill.lines)
        expect(board.items.find(({ id }) => id === orderId)?.paid).toBe(false);
    }
    expect(history.totalCents).toBe(sum([...till.values()]));
    expect([report.totalCents, history.spendCents]).toEqual(
      Array(2).fill(sum(tickets.items.map(({ spendCents }) => spendCents ?? 0))),
    );

    for (const { id, bills, endedAt, tableIds, ticketIds, joinedIntoId } of sittings) {
      const owes = bills.some(({ state }) => state === 'open');
      expect(owes && endedAt !== null).toBe(false);
      expect(
        tablesNow.items
          .filter(({ sittingId }) => sittingId === id)
          .map((table) => table.id)
          .sort(),
      ).toEqual([...tableIds].sort());
      if (joinedIntoId || ticketIds.length === 0) continue;
      const spends = ticketIds.map(
        (ticketId) => tickets.items.find((each) => each.id === ticketId)!.spendCents,
      );
      if (owes || bills.length === 0) expect(spends).toEqual(spends.map(() => null));
      else expect(sum(spends as number[])).toBe(sum(bills.map((bill) => till.get(bill.id) ?? 0)));
    }
  }

  async function play(step: Parameters<typeof actOf>[0] & { raced: boolean }) {
    const act = actOf(step);
    if (!act) return;
    world.clock.advance(2 * MINUTE);
    for (const outcome of await Promise.all(
      (step.raced ? [act(), act()] : [act()]).map(outcomeOf),
    )) {
      expect(outcome).not.toMatch(/^5/);
      if (outcome === 'ok') outcomes.add(step.act);
    }
    await check();
  }
  return { play, outcomes };
}

test('every portion is on one bill, and History, the bills and the spends agree', async () => {
  const succeeded = new Set<string>();
  await fc.assert(
    fc.asyncProperty(fc.array(stepOf, { minLength: 60, maxLength: 60 }), async (steps) => {
      const { play, outcomes } = await openEvening();
      for (const step of steps) await play(step);
      for (const act of outcomes) succeeded.add(act);
    }),
    { seed: 8, numRuns: Number(process.env.EVENINGS ?? 6), endOnFailure: true },
  );
  expect([...succeeded].sort()).toEqual([...new Set(ACTS)].sort());
});
