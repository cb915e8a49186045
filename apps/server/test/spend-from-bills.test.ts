import { expect, test } from 'vitest';
import { diningRoom } from './support/dining-room';
import { useWorld } from './support/suite';

const world = useWorld();

async function seatedParty() {
  const room = await diningRoom(world);
  const ticket = await room.servedParty(2, room.one.id);
  const spend = async () => (await room.ticketNow(ticket)).spendCents;
  const type = async (spendCents: number) =>
    room.api.tickets.setSpend({
      params: ticket,
      body: { spendCents, expectedSpendCents: await spend() },
    });
  return { ...room, ticket, spend, type };
}

test('a spend fills itself when the last bill closes, and is cleared while it is reopened', async () => {
  const room = await seatedParty();
  const [first, second] = [await room.enter(room.one, 3016), await room.enter(room.one, 2000)];
  await room.advance(first, 'archived');
  expect([await room.spend(), await room.takings()]).toEqual([null, 3016]);
  const params = await room.pay(second);
  expect(await room.ticketNow(room.ticket)).toMatchObject({
    spendCents: 5016,
    spendSource: 'bill',
  });
  expect([await room.takings(), (await room.api.reports.queueSpend()).totalCents]).toEqual([
    5016, 5016,
  ]);

  await room.api.bills.reopen({ params, body: { reason: 'Card refused' } });
  expect([await room.spend(), await room.takings()]).toEqual([null, 3016]);
  await room.pay(second, { writeOffReason: 'Left without paying' });
  expect([await room.spend(), await room.takings()]).toEqual([3016, 3016]);
});

test('a party whose only bill is written off spent 0', async () => {
  const room = await seatedParty();
  const order = await room.enter(room.one, 900);
  await room.type(900);
  await room.pay(order, { markServed: false, writeOffReason: 'Walked out' });
  expect([await room.spend(), await room.takings()]).toEqual([0, 0]);
  expect(await room.orderNow(order)).toMatchObject({
    state: 'archived',
    writeOffReason: 'Walked out',
  });
});

test('a spend typed early gives way to the bills', async () => {
  const room = await seatedParty();
  const order = await room.enter(room.one, 2000);
  await room.type(2000);
  await room.enter(room.one, 3000);
  await room.pay(order);
  expect((await room.ticketNow(room.ticket)).spendHistory).toMatchObject([
    { toCents: 2000, byEmail: room.owner.email },
    { fromCents: 2000, toCents: null, byEmail: null },
    { toCents: 5000, byEmail: null },
  ]);
  expect(await room.takings()).toBe(5000);
});

test.each(['open', 'closed'])(
  'a spend typed over bills that are %s stands in for them',
  async (state) => {
    const room = await seatedParty();
    const order = await room.enter(room.one, 5000);
    if (state === 'closed') await room.pay(order);
    await room.type(5500);
    if (state === 'open') await room.pay(order);
    const day = (channel?: 'dine_in' | 'queue') => room.api.reports.history({ query: { channel } });
    expect(await day()).toMatchObject({
      totalCents: 5500,
      ordersCents: 5000,
      spendCents: 5500,
      adjustmentCents: -5000,
    });
    expect([(await day('dine_in')).totalCents, (await day('queue')).totalCents]).toEqual([
      5000, 5500,
    ]);
  },
);

test("joined parties share a bill by their guests, and walk-ins' share is nobody's spend", async () => {
  const room = await seatedParty();
  const four = await room.servedParty(4, room.two.id);
  const into = { intoSittingId: four.sittingId! };
  await room.api.sittings.merge({ params: { id: room.ticket.sittingId! }, body: into });
  const params = await room.pay(await room.enter(room.one, 9000));
  const spends = async () => [
    await room.spend(),
    (await room.ticketNow(four)).spendCents,
    await room.takings(),
  ];
  expect(await spends()).toEqual([3000, 6000, 9000]);

  await room.api.bills.reopen({ params, body: { reason: 'Friends came' } });
  const walkIns = await room.api.sittings.create({
    body: { tableIds: [room.three.id], guests: 3 },
  });
  await room.api.sittings.merge({ params: walkIns, body: into });
  await room.payBill(params);
  expect(await spends()).toEqual([2000, 4000, 9000]);
  await room.api.tickets.update({ params: four, body: { partySize: 5 } });
  expect(await spends()).toEqual([1800, 4500, 9000]);
});
