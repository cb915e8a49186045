// Release 0.1.0 wrote this shop at 00:30 on a Saturday, in the middle of Friday's service, and
// `shown` is what it answered then.
import { fileURLToPath } from 'node:url';
import { sumOfTotals } from '@roq/domain';
import { expect } from 'vitest';
import { readLines } from '../../src/backup/format';
import { loadRows } from '../../src/backup/load';
import { restore } from '../../src/backup/restore';
import { readSettings, type Settings } from '../../src/settings';
import { asLogin } from '../../src/storage/login';
import { beginSchemaChange, CREATE_MIGRATIONS_TABLE, migrate } from '../../src/storage/migrate';
import { openEngine } from '../../src/storage/open';
import { startWorld, testClock } from '../support/world';
import { test } from './fixture';
import shown from './mid-service/0.1.0.shown.json';

const FILE = fileURLToPath(new URL('mid-service/0.1.0.jsonl.gz', import.meta.url));
const FRIDAY = '2027-01-08';

/** Leaves the database as that release had it, for the server to upgrade as it starts. */
async function layDownAsReleased(settings: Settings, file: string) {
  const engine = await openEngine(settings);
  await asLogin(engine, async (client) => {
    await beginSchemaChange(client);
    await client.query(
      `DROP SCHEMA public CASCADE; CREATE SCHEMA public; ${CREATE_MIGRATIONS_TABLE}`,
    );
    await migrate(client, ['0001_first_release.sql']);
    const lines = readLines(file);
    await lines.next();
    await loadRows(client, lines, file);
    await client.query('COMMIT');
  }).finally(() => engine.close());
}

test.for([
  ['its database', layDownAsReleased],
  ['its backup', restore],
] as const)('a service goes on from %s', async ([, load], { database }) => {
  await load(readSettings(database.env), FILE);
  const clock = testClock('2027-01-09T00:30:00-05:00');
  const world = await startWorld({ env: database.env, clock });
  const { api } = await world.signIn('keeper@example.com');
  const history = (date: string, channel?: any) =>
    api.reports.history({ query: { date, channel } });

  for (const [date, channels] of Object.entries(shown.days)) {
    for (const [channel, expected] of Object.entries(channels)) {
      const { items, ...totals } = await history(date, channel === 'all' ? undefined : channel);
      expect({ ...totals, ids: items.map(({ id }) => id) }, `${date} ${channel}`).toMatchObject(
        expected,
      );
    }
  }
  const range = { from: '2027-01-07', to: '2027-01-09' };
  expect(await api.reports.queueSpend({ query: range })).toMatchObject(shown.report);
  const sales = await api.reports.sales({ query: range });
  for (const { date, totalCents } of sales.byDay) {
    expect(totalCents).toBe((await history(date)).totalCents);
  }
  expect(sumOfTotals(sales.dishes)).toBe(sales.subtotalCents);
  expect(sales.takenOff.every(({ reason, byEmail }) => reason && byEmail)).toBe(true);
  expect(Math.min(sales.bills, sales.takenOff.length)).toBeGreaterThan(0);
  expect((await api.reports.queueSpend({ query: range })).byWait).not.toEqual([]);
  const open = (await api.orders.list()).items;
  expect(open).toMatchObject(shown.open);
  expect(sumOfTotals((await api.bills.list()).items)).toBe(sumOfTotals(open));
  expect(open.map(({ serviceDate }) => serviceDate)).toEqual(open.map(() => FRIDAY));

  // The party that table 4's next guests were seated on top of is set aside, and still owes.
  const sittings = (await api.sittings.list()).items.map(({ table, tableIds, guests, bills }) => {
    const owed = sumOfTotals(bills.filter(({ state }) => state === 'open'));
    return `${table} ${tableIds.length ? 'seated' : 'aside'} ${guests} ${owed}`;
  });
  expect(sittings.sort()).toEqual([
    '1 seated 4 3750',
    '2 seated null 1950',
    '3 seated 2 0',
    '4 aside 2 2500',
    '4 seated 3 1250',
  ]);

  const before = (await history(FRIDAY)).totalCents;
  const [one, two] = (await api.tables.list()).items;
  const lines = [{ itemId: open[0].lines[0].itemId, qty: 1 }];
  const next = await api.orders.create({ body: { channel: 'dine_in', tableId: one.id, lines } });
  expect(next).toMatchObject({ date: FRIDAY, round: 4 });
  expect(Number(next.number)).toBeGreaterThan(
    Math.max(...open.map(({ number }) => Number(number))),
  );

  const orderIds = open.filter(({ tableId }) => tableId === two.id).map(({ id }) => id);
  await api.tables.checkout({ params: two, body: { orderIds, expectedTotalCents: 1950 } });
  const bill = await api.orders.bill({ params: next });
  await api.bills.checkout({ params: bill, body: { expectedTotalCents: 5000, markServed: true } });
  // Table 1's 6250 take the place of the 2000 that were typed early.
  expect((await history(FRIDAY)).totalCents).toBe(before + 1950 + 6250 - 2000);
  expect((await api.tables.list()).items.slice(0, 2)).toMatchObject([
    { sittingId: null },
    { sittingId: null },
  ]);

  const writtenOff = (await history(FRIDAY, 'takeout')).items.find(
    (order: any) => order.writeOffReason,
  )!;
  const old = await api.orders.bill({ params: writtenOff });
  expect(old).toMatchObject({
    state: 'written_off',
    lines: [{ name: 'Beef noodle soup', totalCents: 1250 }],
  });
  await api.bills.reopen({ params: old, body: { reason: 'They came after all' } });
  expect(await api.orders.get({ params: writtenOff })).toMatchObject({
    state: 'ready',
    paid: false,
  });

  // Every old checkout can be taken back and made again, and its day's bills come to the same.
  for (const date of Object.keys(shown.days)) {
    const { items, ordersCents } = await history(date);
    for (const params of items.filter((each: any) => each.paid && !each.writeOffReason)) {
      const { id, totalCents: expectedTotalCents } = await api.orders.bill({ params });
      await api.bills.reopen({ params: { id }, body: { reason: 'Checking' } });
      await api.bills.checkout({ params: { id }, body: { expectedTotalCents, markServed: true } });
    }
    expect((await history(date)).ordersCents, date).toBe(ordersCents);
  }
  await world.close();
});
