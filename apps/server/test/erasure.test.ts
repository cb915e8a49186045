import { DAY, isoOf } from '@roq/domain';
import { afterAll, expect, test } from 'vitest';
import { query } from './support/raw';
import { startRelay } from './support/receivers';
import { line, openShop, type Shop } from './support/shop';
import { useWorld } from './support/suite';

// Staff's pushes are queued only for a relay.
const relay = await startRelay();
afterAll(relay.close);
const world = useWorld({ env: relay.env });

const find = async ({ api }: Shop, search: string) =>
  (await api.guests.search({ query: { search } })).items;

test("a customer's details leave every closed record of one store, and the amounts stay", async () => {
  const [shop, other] = [await openShop(world), await openShop(world)];
  const [zoe, ben] = [await shop.customer('Zoë Marsh'), await shop.customer('Ben')];
  const delivered = await shop.advance(await shop.order({ channel: 'delivery' }, zoe), 'archived');
  const bens = await shop.advance(await shop.order({}, ben), 'archived');
  await zoe.api.customer.leaveLine({ params: await shop.takeNumber(2, zoe) });
  await zoe.reserve(shop.id, {
    name: 'Marsh party',
    partySize: 2,
    at: isoOf(world.clock.now() + DAY),
  });
  await other.order({}, zoe);
  world.clock.advance(2 * DAY);
  const open = await shop.order({ channel: 'delivery' }, zoe);
  const history = () => shop.api.reports.history({ query: { date: '2027-01-06' } });
  const { totalCents } = await history();

  const [found, ...more] = await find(shop, 'zoe');
  expect([found, more]).toMatchObject([
    { name: 'Zoë Marsh', address: '12 Harbour Road', records: 3 },
    [],
  ]);
  expect(await shop.api.guests.erase({ body: found })).toEqual({ erased: 3, stillOpen: 1 });
  expect((await shop.api.orders.get({ params: open })).deliveryAddress).toBe('12 Harbour Road');
  await shop.advance(open, 'archived');
  expect(await shop.api.guests.erase({ body: found })).toEqual({ erased: 1, stillOpen: 0 });

  for (const table of ['orders', 'queue_tickets', 'reservations', 'bills', 'sittings', 'outbox']) {
    const rows = await query(world, `SELECT * FROM ${table} WHERE "storeId" = '${shop.id}'`);
    expect(JSON.stringify(rows), table).not.toMatch(/Marsh|Harbour/);
  }
  expect((await shop.api.orders.get({ params: delivered })).totalCents).toBe(1250);
  expect((await history()).totalCents).toBe(totalCents);
  expect((await shop.api.orders.get({ params: bens })).customerName).toBe('Ben');
  expect(await find(other, 'marsh')).toHaveLength(1);
});

test('a phone that staff typed is one customer, however it was written and however long ago', async () => {
  const shop = await openShop(world);
  const at = (days: number) => isoOf(world.clock.now() + days * DAY);
  const book = (name: string, phone: string, days: number) =>
    shop.api.reservations.create({ body: { name, phone, partySize: 1, at: at(days) } });
  await book('Noor', '555 010-2030', 1);
  const { id } = await book('Filler', '111', 2);
  await book('N. Haddad', '(555) 0102030', 3);
  // More than one step of the search reads.
  await query(
    world,
    `INSERT INTO reservations SELECT copy.* FROM reservations model, generate_series(1, 450) n,
       json_populate_record(model, json_build_object('id', gen_random_uuid(), 'at', model.at + n * interval '1 s')) copy
     WHERE model.id = '${id}'`,
  );
  world.clock.advance(4 * DAY);

  expect(await find(shop, 'filler')).toMatchObject([{ records: 451 }]);
  const [found] = await find(shop, '５５５-0102');
  expect(await shop.api.guests.erase({ body: found })).toEqual({ erased: 2, stillOpen: 0 });
  expect(await find(shop, 'noor')).toEqual([]);
});

test('the answers that are kept for a retry lose the details too, and still stop a second order', async () => {
  const shop = await openShop(world);
  const details = {
    customerName: 'Zoë Marsh',
    phone: '555 0102',
    deliveryAddress: '12 Harbour Road',
  };
  const body = { channel: 'delivery' as const, lines: [line(shop.dishes.tea)], ...details };
  const enter = () => shop.api.orders.create({ body, idempotencyKey: 'first' });
  const { id } = await shop.advance(await enter(), 'archived');
  await shop.api.guests.erase({ body: (await find(shop, 'marsh'))[0] });
  expect(await enter()).toMatchObject({
    id,
    customerName: null,
    phone: null,
    deliveryAddress: null,
  });
});
