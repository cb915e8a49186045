import { expect, test } from 'vitest';
import { diningRoom } from './support/dining-room';
import { everyDay, line } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();
const [FRIDAY, SATURDAY] = ['2027-01-08', '2027-01-09'];
const at = (date: string, time: string) => world.clock.set(`${date}T${time}:00Z`);

function lateRoom() {
  at(FRIDAY, '23:55');
  return diningRoom(world, { hours: everyDay('18:00', '02:00') });
}

test("order numbers and takings run on past midnight, and a ticket's number does not", async () => {
  const room = await lateRoom();
  const first = await room.enter(room.one, 1000);
  await room.takeNumber();
  at(SATURDAY, '00:02');
  const ticket = await room.servedParty();
  expect(ticket).toMatchObject({ number: 1, date: SATURDAY, serviceDate: FRIDAY });
  await room.api.tickets.setSpend({
    params: ticket,
    body: { spendCents: 300, expectedSpendCents: null },
  });
  expect(await room.enter(room.one, 500)).toMatchObject({ number: '2', date: FRIDAY });
  at(SATURDAY, '00:40');
  await room.pay(first);

  at(SATURDAY, '02:30');
  expect(await room.api.reports.history()).toMatchObject({ date: FRIDAY, totalCents: 1800 });
  at(SATURDAY, '12:00');
  expect(await room.api.reports.history()).toMatchObject({
    date: SATURDAY,
    totalCents: 0,
    items: [],
  });
  at(SATURDAY, '18:00');
  expect(await room.enter(room.one, 500)).toMatchObject({ number: '1', date: SATURDAY });
});

test('a bill that was forgotten counts on its own day, whatever the hours have become', async () => {
  const room = await lateRoom();
  at(SATURDAY, '01:00');
  const order = await room.enter(room.one, 2400);
  await room.api.stores.update({ params: room, body: { hours: everyDay('10:00', '20:00') } });
  at(SATURDAY, '19:00');
  await world.runJobs();
  expect(await room.pay(order)).toMatchObject({ serviceDate: FRIDAY, closedOn: SATURDAY });
  expect([await room.takings(FRIDAY), await room.takings(SATURDAY)]).toEqual([2400, 0]);
});

test('a phone order counts on the day that it is due', async () => {
  const room = await lateRoom();
  const enter = (dueAt: string) =>
    room.api.orders.create({
      body: { channel: 'takeout', phone: '+1 555 0100', dueAt, lines: [line(room.dishes.noodles)] },
    });
  expect(await outcomeOf(enter(`${FRIDAY}T19:30:00Z`))).toBe('400 invalid_request');
  const order = await enter(`${SATURDAY}T19:30:00Z`);
  expect(order).toMatchObject({ date: FRIDAY, serviceDate: SATURDAY, phone: '+1 555 0100' });
  await room.pay(order);
  const days = async () => [await room.takings(FRIDAY), await room.takings(SATURDAY)];
  expect(await days()).toEqual([0, 1250]);

  await room.api.orders.update({ params: order, body: { dueAt: `${SATURDAY}T00:30:00Z` } });
  expect(await days()).toEqual([1250, 0]);
  expect((await room.undo(order)).dueAt).toBe(order.dueAt);
  expect(await days()).toEqual([0, 1250]);
});
