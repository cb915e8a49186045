import { addDays, HOUR, MINUTE, sumOfTotals, type SalesReport } from '@roq/domain';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { everyDay, line, openShop, type Shop } from './support/shop';
import { outcomesOf, useWorld } from './support/suite';
import { order, pay, seatedParty, typeSpend } from './support/till';

const world = useWorld();
const DAY = '2027-01-06';

/** Each way of cutting the takings sums to History's days. */
async function sales({ api }: Shop, from = DAY, to = from): Promise<SalesReport> {
  const report = await api.reports.sales({ query: { from, to } });
  for (const { date, totalCents } of report.byDay) {
    expect(totalCents).toBe((await api.reports.history({ query: { date } })).totalCents);
  }
  for (const parts of [report.byDay, report.byHour, report.byMethod, report.byChannel]) {
    expect(sumOfTotals(parts)).toBe(report.totalCents);
  }
  expect(sumOfTotals(report.dishes)).toBe(report.subtotalCents);
  return report;
}

const rowsOf = (csv: string): any[] => parse(csv, { columns: true, bom: true });

describe('the takings', () => {
  test('are cut by way of paying, channel, hour and dish, with all that was taken off', async () => {
    const shop = await openShop(world);
    const { api, dishes } = shop;
    const waiter = await shop.addStaff();
    const charges = { taxPercent: 10, servicePercent: 20, deliveryFeeCents: 300 };
    await api.stores.update({ params: shop, body: { charges } });
    const table = await api.tables.create({ body: { name: '4' } });
    await api.sittings.create({ body: { tableIds: [table.id], guests: 3 } });
    const lines = [line(dishes.noodles, 2), line(dishes.tea, 3), line(dishes.dumplings)];
    const dinner = await order(shop, { channel: 'dine_in', tableId: table.id, lines });
    const round = { params: dinner.order };
    const step = () => world.clock.advance(MINUTE);
    await waiter.api.orders.removeLine({ ...round, body: { lineNo: 2, qty: 1, reason: 'Slip' } });
    step();
    await api.orders.markLines({ ...round, body: { lineNos: [3], state: 'done' } });
    await api.orders.removeLine({ ...round, body: { lineNo: 3, reason: 'Burnt' } });
    step();
    const comp = { orderId: dinner.order.id, lineNo: 2, qty: 2, reason: 'Came cold' };
    await waiter.api.bills.comp({ params: dinner.bill, body: comp });
    step();
    await waiter.api.bills.discount({
      params: dinner.bill,
      body: { percent: 20, reason: 'Regular' },
    });
    const payments = [
      { method: 'cash', cents: 640 },
      { method: 'card', cents: 2000 },
    ];
    await pay(shop, dinner.bill, { payments, tipCents: 400 });

    world.clock.advance(2 * HOUR);
    await pay(shop, (await order(shop, { channel: 'delivery', deliveryAddress: '1 Quay' })).bill);
    const unpaid = await order(shop);
    await shop.advance(unpaid.order, 'ready');
    await pay(shop, unpaid.bill, { writeOffReason: 'Never came' });
    step();
    const body = { expectedState: 'accepted', next: 'cancelled', reason: 'Rang back' } as const;
    await api.orders.transition({ params: (await order(shop)).order, body });
    await order(shop);
    await typeSpend(shop, await shop.servedParty(2), 800);

    const report = await sales(shop);
    expect(report).toMatchObject({
      totalCents: 2640 + 1705 + 800,
      bills: 2,
      guests: 5,
      discountCents: 500,
      compCents: 700,
      serviceCents: 400,
      deliveryFeeCents: 300,
      taxCents: 240 + 155,
      tipCents: 400,
      byMethod: [
        { method: 'cash', totalCents: 640 },
        { method: 'card', totalCents: 2000 },
        { method: 'not_recorded', totalCents: 1705 },
        { method: 'spend_without_bill', totalCents: 800 },
      ],
      byChannel: [
        { channel: 'dine_in', totalCents: 2640, bills: 1 },
        { channel: 'delivery', totalCents: 1705, bills: 1 },
        { channel: 'queue', totalCents: 800, bills: 0 },
      ],
      byHour: [
        { hour: 12, totalCents: 2640 },
        { hour: 13, totalCents: 0 },
        { hour: 14, totalCents: 2505 },
      ],
      dishes: [
        { name: 'Beef noodle soup', qty: 3, totalCents: 3750 },
        { name: 'Jasmine tea', qty: 2, totalCents: 0 },
      ],
    });
    const [owner, staff] = [shop.owner.email, waiter.email];
    expect(
      report.takenOff.map((each) => [each.kind, each.what, each.cents, each.reason, each.byEmail]),
    ).toEqual([
      ['cancelled', null, 1250, 'Rang back', owner],
      ['written_off', null, 1375, 'Never came', owner],
      ['discount', '20%', 500, 'Regular', staff],
      ['on_the_house', '2× Jasmine tea', 700, 'Came cold', staff],
      ['removed_after_cooking', '1× Pork dumplings', 900, 'Burnt', owner],
      ['removed', '1× Jasmine tea', 350, 'Slip', staff],
    ]);
    expect(sumOfTotals(report.takenOffByKind)).toBe(5075);
    const { takenOff } = await api.reports.sales({ query: { takenOff: 'discount' } });
    expect(takenOff).toMatchObject([{ heading: 'Table 4', billId: dinner.bill.id }]);

    expect(rowsOf(await api.reports.billsCsv())).toMatchObject([
      { For: 'Table 4', Total: '26.40', Cash: '6.40', Card: '20.00', Tip: '4.00', Other: '' },
      { Channel: 'delivery', Total: '17.05', 'Delivery fee': '3.00' },
      { State: 'written_off', Total: '0.00', 'Written off': '13.75' },
    ]);
    expect(rowsOf(await api.reports.salesCsv())).toMatchObject([
      { Dish: 'Beef noodle soup', Quantity: '2', Total: '25.00', Date: DAY },
      { Dish: 'Jasmine tea', Price: '3.50', Total: '0.00', 'On the house': 'Came cold' },
      { Dish: 'Beef noodle soup', Channel: 'delivery' },
    ]);
  });

  test("follow a queue party's spend, and a bill that is reopened weeks later", async () => {
    const shop = await openShop(world);
    const { ticket, bill } = await seatedParty(shop, 2, 4, 4);
    await pay(shop, bill, { payments: [{ method: 'card', cents: 5000 }] });
    expect(await sales(shop)).toMatchObject({
      totalCents: 5000,
      guests: 2,
      byMethod: [{ method: 'card' }],
    });
    await typeSpend(shop, ticket, 5500);
    expect((await sales(shop)).byMethod).toEqual([
      { method: 'card', totalCents: 5000 },
      { method: 'spend_adjustment', totalCents: 500 },
    ]);

    world.clock.set('2027-01-13T12:00:00Z');
    await world.runJobs();
    expect(await shop.api.reports.sales()).toMatchObject({ totalCents: 0, weekBeforeCents: 5500 });
    await shop.api.bills.reopen({ params: bill, body: { reason: 'Wrong table' } });
    expect(await sales(shop, '2027-01-01', '2027-01-13')).toMatchObject({
      totalCents: 0,
      dishes: [],
      takenOff: [{ kind: 'reopened', cents: 5000, reason: 'Wrong table' }],
    });
  });

  test('name who gave a discount on each part of a split bill, and forget an undone removal', async () => {
    const shop = await openShop(world);
    const { api } = shop;
    const { order: round, bill } = await seatedParty(shop, 2, 2, 3);
    await api.orders.removeLine({ params: round, body: { lineNo: 1, qty: 1, reason: 'Slip' } });
    expect((await sales(shop)).takenOff).toHaveLength(1);
    await api.orders.undo({ params: round, body: { expectedState: 'accepted' } });
    expect((await sales(shop)).takenOff).toEqual([]);

    await api.bills.discount({ params: bill, body: { cents: 300, reason: 'Regular' } });
    const lines = [{ orderId: round.id, lineNo: 1, qty: 1 }];
    await pay(shop, await api.bills.split({ params: bill, body: { lines } }));
    await pay(shop, bill);
    const { takenOff, guests, bills } = await sales(shop);
    expect([guests, bills]).toEqual([2, 2]);
    expect(takenOff.map(({ cents, byEmail }) => [cents, byEmail]).sort()).toEqual([
      [100, shop.owner.email],
      [200, shop.owner.email],
    ]);
  });

  test("stay on their evening past midnight, and a bill paid next day is in both days' lists", async () => {
    world.clock.set('2027-01-08T23:30:00Z');
    const [friday, saturday] = ['2027-01-08', '2027-01-09'];
    const shop = await openShop(world, { hours: everyDay('18:00', '02:00') });
    const { reports } = (await shop.addStaff()).api;
    await pay(shop, (await order(shop)).bill);
    const forgotten = await seatedParty(shop, 2, 2, 2);
    world.clock.set('2027-01-09T00:02:00Z');
    await typeSpend(shop, await shop.servedParty(), 700);

    world.clock.set('2027-01-09T02:30:00Z');
    const byHour = [
      { hour: 23, totalCents: 1250 },
      { hour: 0, totalCents: 700 },
    ];
    expect(await reports.sales()).toMatchObject({ to: friday, byHour, weekBeforeCents: null });
    expect(await reports.queueSpend()).toMatchObject({ to: friday, taken: 2, totalCents: 700 });
    expect(rowsOf(await reports.queueSpendCsv())).toMatchObject([
      { Date: friday },
      { Date: saturday },
    ]);

    world.clock.set('2027-01-09T19:00:00Z');
    await pay(shop, forgotten.bill, { payments: [{ method: 'cash', cents: 2500 }] });
    const closedOnOtherDays = [{ id: forgotten.bill.id, serviceDate: friday, closedOn: saturday }];
    expect(await sales(shop, friday)).toMatchObject({ totalCents: 4450, closedOnOtherDays });
    expect(await sales(shop, saturday)).toMatchObject({ totalCents: 0, closedOnOtherDays });
    expect((await sales(shop, friday, saturday)).closedOnOtherDays).toEqual([]);

    const query = { from: friday };
    expect(
      await outcomesOf(
        reports.sales({ query }),
        reports.salesCsv({ query }),
        reports.billsCsv({ query }),
      ),
    ).toEqual(Array(3).fill('403 forbidden'));
  });

  test('keep any name as text, in the sums and in a spreadsheet', async () => {
    const shop = await openShop(world);
    const names = ['=1+1', '__proto__', 'a,b', '牛肉麵🍜'];
    const lines = names.map((name, index) => ({ name, priceCents: 900 - index, qty: 1 }));
    await pay(shop, (await order(shop, { lines })).bill);
    expect((await sales(shop)).dishes.map(({ name }) => name)).toEqual(names);
    const rows = rowsOf(await shop.api.reports.salesCsv());
    expect(rows.map(({ Dish }) => Dish)).toEqual(["'=1+1", ...names.slice(1)]);
  });

  test('are not kept from before a payment that lands while they are summed', async () => {
    const shop = await openShop(world);
    const { everyStore } = world.server.services.database;
    const kept = everyStore.selectFrom('day_sums').select('sales').where('storeId', '=', shop.id);
    for (let paid = 1; paid <= 8; paid++) {
      const { bill } = await order(shop);
      await shop.api.tickets.create({ body: { partySize: 2 } });
      await Promise.all([shop.api.reports.sales(), pay(shop, bill), shop.api.reports.sales()]);
      expect((await sales(shop)).totalCents).toBe(paid * 1250);
    }

    await pay(shop, (await order(shop)).bill);
    expect(await kept.execute()).toEqual([{ sales: null }]);
    world.clock.set(`${addDays(DAY, 30)}T12:00:00Z`);
    await world.runJobs();
    expect((await kept.executeTakeFirstOrThrow()).sales).toContainEqual(['takings', 9, 11_250]);
  });
});
