import { HOUR, MINUTE, type ReservationState, type TicketState } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { addRoom, lineUp, move, takenTables } from './support/room';
import { everyDay, line, openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();

const undo = ({ api }: Shop, { id }: { id: string }, expectedState: TicketState, stepNo?: number) =>
  api.tickets.undo({ params: { id }, body: { expectedState, stepNo } });
const orderAt = ({ api, dishes }: Shop, { id }: { id: string }) =>
  api.orders.create({ body: { channel: 'dine_in', tableId: id, lines: [line(dishes.noodles)] } });

describe('undoing a step of a ticket', () => {
  test('puts a wrongly called party in its old place, tells it, and counts no wait', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const [, wrong] = await lineUp(shop, 2, 2, 2);
    world.clock.advance(9 * MINUTE);
    await move(shop, wrong, 'waiting', 'called', { tableId: table.id });
    await shop.api.tickets.callAgain({ params: wrong, body: { expectedCalls: 1 } });

    const back = await undo(shop, wrong, 'called');
    expect(back).toMatchObject({
      state: 'waiting',
      calls: 0,
      firstCalledAt: null,
      heldTableIds: [],
    });
    expect(back.steps).toMatchObject([
      { text: 'Called for Table 1', undone: true, byEmail: shop.owner.email },
      { kind: 'undid' },
    ]);
    expect((await wrong.guest.api.customer.ticket({ params: wrong })).position).toBe(2);
    expect((await wrong.guest.pushTitles()).at(-1)).toBe('You are still in line');
    expect((await shop.api.reports.queueSpend()).medianWaitMinutes).toBeNull();
    expect(await outcomeOf(undo(shop, wrong, 'waiting'))).toBe('422 cannot_undo');
  });

  test('frees the table of a wrong "Served", and goes back one step for two devices', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const ticket = await shop.servedParty(2, table.id);
    expect(await outcomesOf(undo(shop, ticket, 'served'), undo(shop, ticket, 'served'))).toEqual([
      '409 already_updated',
      'ok',
    ]);
    expect(await shop.api.tickets.get({ params: ticket })).toMatchObject({
      state: 'called',
      tableId: null,
      sittingId: null,
      closedAt: null,
    });
    expect([await takenTables(shop), (await shop.api.sittings.list()).items]).toEqual([[], []]);
    expect((await shop.api.reports.queueSpend()).served).toBe(0);
    expect((await shop.servedParty(4, table.id)).table).toBe('1');
  });

  test('leaves seated the party that a wrong ticket was joined to', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 6);
    const first = await shop.servedParty(2, table.id);
    const [second] = await lineUp(shop, 4);
    await shop.api.tickets.callNext();
    await move(shop, second, 'called', 'served', { tableId: table.id, occupied: 'join' });
    await undo(shop, second, 'served');
    expect((await shop.api.sittings.list()).items).toMatchObject([
      { tableIds: [table.id], ticketIds: [first.id], guests: 2 },
    ]);
  });

  test('is refused, with the cause, once a served party has a spend or an order', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const [spent, ordered] = [await shop.servedParty(), await shop.servedParty(2, table.id)];
    await shop.api.tickets.setSpend({
      params: spent,
      body: { spendCents: 0, expectedSpendCents: null },
    });
    const params = await orderAt(shop, table);
    expect((await refusal(undo(shop, spent, 'served'))).message).toMatch(/has a spend/);
    expect((await refusal(undo(shop, ordered, 'served'))).message).toMatch(/has an order/);

    const body = { expectedState: params.state, next: 'cancelled', reason: 'Slip' } as const;
    await shop.api.orders.transition({ params, body });
    expect((await undo(shop, ordered, 'served')).state).toBe('called');
    expect(await takenTables(shop)).toEqual([]);
  });

  test('gives a skipped party its call back, and its table unless that has gone', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const [party] = await lineUp(shop, 4, 4);
    const callForTable = () => shop.api.tickets.callNext({ body: { tableId: table.id } });
    await callForTable();
    await move(shop, party, 'called', 'skipped');
    expect((await undo(shop, party, 'skipped')).heldTableIds).toEqual([table.id]);
    await move(shop, party, 'called', 'skipped');
    await callForTable();
    expect(await outcomeOf(undo(shop, party, 'skipped', 1))).toBe('409 already_updated');
    expect(await undo(shop, party, 'skipped')).toMatchObject({ state: 'called', heldTableIds: [] });
  });

  test("takes back a restore, but not a customer's own leaving", async () => {
    const shop = await openShop(world);
    const [party] = await lineUp(shop, 2);
    await party.guest.api.customer.leaveLine({ params: party });
    await move(shop, party, 'skipped', 'waiting');
    expect(await undo(shop, party, 'waiting')).toMatchObject({ skipReason: 'left' });
    expect(await outcomeOf(undo(shop, party, 'skipped'))).toBe('422 cannot_undo');
  });

  test('lasts for the rest of the service day, or four hours', async () => {
    const shop = await openShop(world, { hours: everyDay('10:00', '02:00') });
    const [one, other] = [await shop.servedParty(), await shop.servedParty()];
    world.clock.advance(16 * HOUR);
    expect((await undo(shop, one, 'served')).state).toBe('called');
    world.clock.advance(2 * HOUR);
    expect(await outcomeOf(undo(shop, other, 'served'))).toBe('422 cannot_undo');
  });
});

describe('undoing a step of a reservation', () => {
  const at = '2027-01-06T13:00:00Z';
  const step = ({ api }: Shop, params, next: ReservationState, more = {}) =>
    api.reservations.transition({ params, body: { expectedState: params.state, next, ...more } });
  const back = ({ api }: Shop, params) =>
    api.reservations.undo({ params, body: { expectedState: params.state } });

  test('takes back each answer, and tells the customer, who sees no staff history', async () => {
    const shop = await openShop(world);
    const guest = await shop.customer();
    const phone = await guest.listen(shop.id);
    const request = await guest.reserve(shop.id, { name: 'Ito', partySize: 4, at });
    await back(shop, await step(shop, request, 'declined'));
    const accepted = await step(shop, request, 'accepted');
    await back(shop, await step(shop, accepted, 'cancelled'));
    await back(shop, await step(shop, accepted, 'no_show'));
    expect(await outcomesOf(back(shop, accepted), back(shop, accepted))).toEqual([
      '409 already_updated',
      'ok',
    ]);
    expect(await guest.pushTitles()).toEqual(
      ['declined', 'pending', 'accepted', 'cancelled', 'accepted', 'pending'].map(
        (state) => `Reservation ${state}`,
      ),
    );
    await phone.waitFor('reservation', ({ state }) => state === 'no_show');
    const cancelled = await guest.api.customer.cancelReservation({ params: request });
    expect(JSON.stringify([phone.events, cancelled])).not.toContain(shop.owner.email);
    expect(await outcomeOf(back(shop, cancelled))).toBe('422 cannot_undo');
  });

  test('frees the table of a wrong seating, until the party has ordered', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const body = { name: 'Ito', partySize: 4, at, tableId: table.id };
    const booking = await shop.api.reservations.create({ body });
    const seated = await step(shop, booking, 'seated');
    expect((await shop.api.sittings.list()).items).toMatchObject([
      { id: seated.sittingId, tableIds: [table.id], guests: 4 },
    ]);
    expect(await back(shop, seated)).toMatchObject({ state: 'accepted', sittingId: null });
    expect(await takenTables(shop)).toEqual([]);
    await step(shop, booking, 'seated');
    await orderAt(shop, table);
    expect(await outcomeOf(back(shop, seated))).toBe('422 cannot_undo');
  });
});
