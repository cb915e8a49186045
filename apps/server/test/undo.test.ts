import { MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { roomWithStations } from './support/dining-room';
import { line } from './support/shop';
import { outcomeOf, outcomesOf, useWorld } from './support/suite';

const world = useWorld();

describe('undo', () => {
  test('takes "Ready" back once, tells the customer, and keeps both steps', async () => {
    const room = await roomWithStations(world);
    const guest = await room.customer();
    const params = await room.advance(await room.order({}, guest), 'ready');
    const undo = () => room.api.orders.undo({ params, body: { expectedState: 'ready' } });
    expect(await outcomesOf(undo(), undo())).toEqual(['409 already_updated', 'ok']);
    expect(await room.orderNow(params)).toMatchObject({
      state: 'preparing',
      lines: [{ state: 'waiting' }],
    });
    const { history, steps } = await room.advance(params, 'ready');
    expect(history.map(({ state }) => state).slice(2)).toEqual([
      'preparing',
      'ready',
      'preparing',
      'ready',
    ]);
    expect(steps.map(({ text }) => text).slice(2)).toEqual(['Ready', 'Undid: Ready', 'Ready']);
    expect((await guest.pushTitles()).slice(2)).toEqual([
      'Ready for pickup',
      'Being prepared',
      'Ready for pickup',
    ]);
  });

  test('walks every step back, from the archive to accepted and no further', async () => {
    const room = await roomWithStations(world);
    const params = await room.advance(
      await room.order({ lines: [line(room.beer, 2), line(room.dishes.tea)] }),
      'accepted',
    );
    const { orders } = room.api;
    const snapshot = async () => {
      const { state, lines, removedLines, totalCents, paid } = await room.orderNow(params);
      const [stock, owed] = [
        (await room.dishNow(room.beer)).stock,
        (await room.billOf(params)).totalCents,
      ];
      return {
        state,
        lines,
        removedLines,
        totalCents,
        paid,
        stock,
        owed,
        takings: await room.takings(),
      };
    };
    const before = [];
    for (const step of [
      () => orders.addLines({ params, body: { lines: [line(room.beer)] } }),
      () => orders.changeLine({ params: { id: params.id, lineNo: 1 }, body: { qty: 4 } }),
      () => orders.removeLine({ params, body: { lineNo: 1, qty: 3, reason: 'Too many' } }),
      () => room.mark(params, 'done', 1),
      () => orders.removeLine({ params, body: { lineNo: 2, reason: 'Not wanted' } }),
      () => room.advance(params, 'ready'),
      () => orders.checkout({ params, body: { expectedState: 'ready' } }),
    ]) {
      before.unshift(await snapshot());
      world.clock.advance(MINUTE);
      await step();
    }
    for (const expected of before) {
      await room.undo(params);
      expect(await snapshot()).toEqual(expected);
    }
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
  });

  test('is refused for a step that another has followed, for a cancellation, and the next day', async () => {
    const room = await roomWithStations(world);
    const params = await room.enter(room.one, [
      line(room.beer),
      line(room.dishes.tea),
      line(room.dishes.noodles),
    ]);
    await room.mark(params, 'done', 1);
    await room.mark(params, 'done', 2);
    const stale = room.api.orders.undo({ params, body: { expectedState: 'preparing', stepNo: 0 } });
    expect(await outcomeOf(stale)).toBe('409 already_updated');
    world.clock.set('2027-01-07T00:01:00Z');
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
    await room.api.orders.transition({
      params,
      body: { expectedState: 'preparing', next: 'cancelled', reason: 'Left' },
    });
    expect(await outcomeOf(room.undo(params))).toBe('422 cannot_undo');
  });
});
