import { MINUTE } from '@roq/domain';
import { describe, expect, test } from 'vitest';
import { addRoom, lineUp, move, takenTables } from './support/room';
import { openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();

const callFor = ({ api }: Shop, { id }: { id: string }) =>
  api.tickets.callNext({ body: { tableId: id } });
const seat = ({ api }: Shop, { id }: { id: string }, guests: number) =>
  api.sittings.create({ body: { tableIds: [id], guests } });
const quote = async ({ api }: Shop, partySize: number) =>
  (await api.tickets.create({ body: { partySize } })).quotedWaitMinutes;

describe('a table that frees', () => {
  test('goes to the first party for which it is the smallest that fits, or else the first that fits', async () => {
    const shop = await openShop(world);
    const [, four, otherFour, lastFour] = await addRoom(shop, 2, 4, 4, 4, 6);
    await lineUp(shop, 6, 2, 4);
    expect(await callFor(shop, four)).toMatchObject({ number: 3, heldTableIds: [four.id] });
    expect((await callFor(shop, otherFour)).number).toBe(2);
    expect(await refusal(callFor(shop, lastFour))).toMatchObject({
      code: 'queue_empty',
      message: 'No waiting party fits Table 4.',
    });
    expect(await shop.api.tickets.callNext()).toMatchObject({ number: 1, heldTableIds: [] });
  });

  test('fits any party when it has no seats', async () => {
    const shop = await openShop(world);
    const [anySize] = await addRoom(shop, null);
    await lineUp(shop, 30, 2);
    expect((await callFor(shop, anySize)).number).toBe(1);
  });

  test('can be chosen by staff though it is booked', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const body = { name: 'Ito', partySize: 4, at: '2027-01-06T12:30:00Z', tableId: table.id };
    const booking = await shop.api.reservations.create({ body });
    expect((await shop.api.tickets.outlook()).bookings).toEqual([booking]);
    expect(await quote(shop, 4)).toBeGreaterThan(60);
    expect((await callFor(shop, table)).state).toBe('called');
  });
});

describe('a table that a party is called for', () => {
  test('is theirs with no second choice, and is given away once by two hosts', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 4);
    const [first, second] = await lineUp(shop, 4, 4);
    expect(await outcomesOf(callFor(shop, table), callFor(shop, table))).toEqual([
      '422 table_occupied',
      'ok',
    ]);
    expect(await move(shop, first, 'called', 'served')).toMatchObject({
      tableId: table.id,
      heldTableIds: [],
    });
    expect((await shop.api.sittings.list()).items).toMatchObject([
      { tableIds: [table.id], ticketIds: [first.id], guests: 4 },
    ]);
    expect(await outcomeOf(callFor(shop, table))).toBe('422 table_occupied');
    expect(await shop.api.tickets.get({ params: second })).toMatchObject({ state: 'waiting' });
  });

  test('is kept from tickets, walk-ins, bookings and moves, until the party is skipped', async () => {
    const shop = await openShop(world);
    const [table, other] = await addRoom(shop, 4, 4);
    const [holder, rival] = await lineUp(shop, 4, 4);
    const sitting = await seat(shop, other, 2);
    const booking = await shop.api.reservations.create({
      body: { name: 'Ito', partySize: 2, at: '2027-01-06T12:10:00Z' },
    });
    await callFor(shop, table);
    await shop.api.tickets.callNext();
    const tableId = table.id;
    for (const attempt of [
      () => move(shop, rival, 'called', 'served', { tableId }),
      () => seat(shop, table, 2),
      () => shop.api.sittings.move({ params: sitting, body: { tableIds: [tableId] } }),
      () =>
        shop.api.reservations.transition({
          params: booking,
          body: { expectedState: 'accepted', next: 'seated', tableId },
        }),
    ]) {
      expect(await refusal(attempt())).toMatchObject({
        code: 'table_occupied',
        message: 'Table 1 is held for number 1.',
      });
    }
    await move(shop, holder, 'called', 'skipped');
    expect((await move(shop, rival, 'called', 'served', { tableId })).table).toBe('1');
  });

  test('can be taken on purpose, or deleted, and the party keeps its call', async () => {
    const shop = await openShop(world);
    const [taken, deleted] = await addRoom(shop, 4, 4);
    const parties = await lineUp(shop, 4, 4);
    await callFor(shop, taken);
    await callFor(shop, deleted);
    await shop.api.sittings.create({ body: { tableIds: [taken.id], occupied: 'set_aside' } });
    await shop.api.tables.remove({ params: deleted });
    for (const params of parties) {
      expect(await shop.api.tickets.get({ params })).toMatchObject({
        state: 'called',
        heldTableIds: [],
      });
    }
  });

  test('is let go when the party sits elsewhere, and can be several for a large party', async () => {
    const shop = await openShop(world);
    const [one, two, three] = await addRoom(shop, 4, 4, 2);
    const [couple, large] = await lineUp(shop, 2, 8);
    await move(shop, couple, 'waiting', 'called', { tableId: one.id });
    await move(shop, couple, 'called', 'served', { tableId: three.id });
    await move(shop, large, 'waiting', 'called', { tableIds: [one.id, two.id] });
    expect((await move(shop, large, 'called', 'served')).table).toBe('1+2');
    expect(await takenTables(shop)).toEqual(['1', '2', '3']);
  });
});

describe('the estimate', () => {
  test('depends on who sits where and since when, and on who is ahead for that size', async () => {
    const shop = await openShop(world);
    const [two, six] = await addRoom(shop, 2, 6);
    await seat(shop, two, 2);
    world.clock.advance(40 * MINUTE);
    await seat(shop, six, 6);
    const [couple, party, secondParty] = [
      await quote(shop, 2),
      await quote(shop, 6),
      await quote(shop, 6),
    ];
    expect(couple).toBeLessThan(20);
    expect(party).toBeGreaterThan(50);
    expect(secondParty).toBeGreaterThan(party + 30);
    expect(await quote(shop, 30)).toBeNull();
  });

  test("learns how long this store's parties stay, and ignores a table that nobody freed", async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 2);
    for (const minutes of [20, 20, 20, 230, 20, 20, 20, 20, 20]) {
      const params = await seat(shop, table, 2);
      world.clock.advance(minutes * MINUTE);
      await shop.api.sittings.leave({ params });
    }
    await seat(shop, table, 2);
    const minutes = await quote(shop, 2);
    expect(minutes).toBeGreaterThanOrEqual(18);
    expect(minutes).toBeLessThanOrEqual(26);
  });

  test('follows the room on a customer’s phone', async () => {
    const shop = await openShop(world);
    const [table] = await addRoom(shop, 2);
    const params = await seat(shop, table, 2);
    const guest = await shop.customer();
    const ticket = await shop.takeNumber(2, guest);
    expect(ticket.estimatedWaitMinutes).toBeGreaterThan(40);
    const phone = await guest.listen(shop.id);
    await shop.api.sittings.leave({ params });
    const told = await phone.waitFor('ticket', (news) => news.estimatedWaitMinutes === 0);
    expect(told).toEqual(await guest.api.customer.ticket({ params: ticket }));
  });

  test('gives way to a quote that the host types, kept with a phone number and a note', async () => {
    const shop = await openShop(world);
    await addRoom(shop, 2);
    const body = { partySize: 2, quotedWaitMinutes: 25, phone: '+44 20 7946 0000', note: 'Pram' };
    const params = await shop.api.tickets.create({ body });
    expect(params).toMatchObject(body);
    const change = { quotedWaitMinutes: 40, phone: '', note: null };
    expect(await shop.api.tickets.update({ params, body: change })).toMatchObject({
      partySize: 2,
      quotedWaitMinutes: 40,
      phone: null,
      note: '',
    });
  });
});
