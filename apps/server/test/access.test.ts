import { formatCode, type DisplayEvent } from '@roq/domain';
import { listen } from '@roq/stand-in';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { furnish } from './support/furnish';
import { operationsOf, query, rowsOf, send, tableNames } from './support/raw';
import { routeRules, type Rule } from './support/route-rules';
import { line, openShop } from './support/shop';
import { outcomeOf, useWorld } from './support/suite';

const world = useWorld();

// A status that must come back, IN for a caller who is let in, or OWN for one who acts only on
// what is their own: they get 404 for a record of this shop, and otherwise neither see nor change it.
const [IN, OWN] = ['in', 'own'];
// prettier-ignore
const CALLERS =  ['nobody', 'removed', 'display', 'customer', 'otherCustomer', 'removedAndBack', 'otherOwner', 'staff', 'owner'] as const;
// prettier-ignore
const EXPECTED: Record<Rule, (number | string)[]> = {
  public:        [IN,       IN,        IN,        IN,         IN,              IN,               IN,           IN,      IN],
  account:       [401,      401,       401,       401,        401,             OWN,              OWN,          IN,      IN],
  'own account': [401,      401,       401,       401,        401,             404,              404,          404,     null],
  staff:         [401,      401,       401,       401,        401,             403,              OWN,          IN,      IN],
  owner:         [401,      401,       401,       401,        401,             403,              OWN,          403,     IN],
  customer:      [401,      401,       401,       IN,         IN,              401,              401,          401,     401],
  'own record':  [401,      401,       401,       IN,         404,             401,              401,          401,     401],
  display:       [401,      401,       IN,        401,        401,             401,              401,          401,     401],
};

test('every route lets in exactly those whom its rule names', async () => {
  const [shop, other] = [await furnish(world), await openShop(world)];
  const removed = await shop.addStaff();
  await shop.api.members.remove({ params: { id: removed.member.id } });
  const tokens = {
    nobody: undefined,
    removed: removed.token,
    display: shop.display.token,
    customer: shop.guest.session.token,
    otherCustomer: (await shop.customer()).session.token,
    removedAndBack: (await world.signIn(removed.email)).token,
    otherOwner: other.owner.token,
    staff: shop.staff.token,
    owner: shop.owner.token,
  };
  const rules = routeRules(shop);
  const operations = (await operationsOf(world.url)).map(([name]) => name);
  expect(Object.keys(rules).sort()).toEqual(operations.toSorted());

  const secrets = [shop.id, shop.round.id, shop.ticket.id, shop.owner.email, 'Mina'];
  const calls = operations.flatMap((operation) =>
    CALLERS.map((caller, column) => {
      const [rule, request] = rules[operation];
      const label = `${operation} as ${caller}`;
      const call = () => send(world.url, operation, { ...request, token: tokens[caller] });
      return { label, call, expected: EXPECTED[rule][column], namesRecord: !!request?.params };
    }),
  );
  // Some calls take a bill's lines away. Leaving or opening a store, and then signing out, change
  // who the caller is.
  const turn = ({ label }) =>
    [/orders\/\{id\}\/(move|cancel)/, /members\/leave/, /sign-out|POST \/stores as/].findIndex(
      (last) => last.test(label),
    );
  calls.sort((a, b) => turn(a) - turn(b));

  await world.runJobs();
  const before = await rowsOf(world, shop.id);
  for (const { label, call, expected } of calls.filter((each) => Number(each.expected))) {
    expect.soft((await call()).status, label).toBe(expected);
  }
  for (const { label, call, namesRecord } of calls.filter((each) => each.expected === OWN)) {
    const { status, text } = await call();
    if (namesRecord) expect.soft(status, label).toBe(404);
    else expect.soft([200, 201, 404, 409, 422], label).toContain(status);
    for (const secret of secrets) expect.soft(text, label).not.toContain(secret);
  }
  expect(await rowsOf(world, shop.id)).toEqual(before);

  for (const { label, call } of calls.filter((each) => each.expected === IN)) {
    const { status, json } = await call();
    if (json?.code !== 'wrong_code') expect.soft([200, 201, 409, 422], label).toContain(status);
  }
});

test('staff may count a dish but not edit it, and see only today in reports', async () => {
  const shop = await openShop(world);
  const { api } = await shop.addStaff();
  const params = { id: shop.dishes.tea.id };
  const query = { from: '2027-01-05', to: '2027-01-06' };
  for (const call of [
    () => api.menuItems.update({ params, body: { onSale: true, priceCents: 1 } }),
    () => api.reports.queueSpend({ query }),
    () => api.reports.queueSpendCsv({ query }),
  ]) {
    expect(await outcomeOf(call())).toBe('403 forbidden');
  }
});

test("another store's ids inside a body are unknown", async () => {
  const [mine, theirs] = [await furnish(world), await furnish(world)];
  await mine.api.tickets.callNext();
  const rules = routeRules(mine);
  const dineIn = { channel: 'dine_in' };
  const lines = [line(theirs.dishes.tea)];
  const theirTable = formatCode({ kind: 'table', id: theirs.id, secret: theirs.table.code });
  const dishFields = [
    { categoryId: theirs.category.id },
    { optionGroupIds: [theirs.group.id] },
    { photoUrl: theirs.photo.url },
  ];
  const cases = [
    ...dishFields.map((fields) => ['POST /menu-items', fields, 'not_found']),
    ...dishFields.map((fields) => ['PATCH /menu-items/{id}', fields, 'not_found']),
    ['POST /announcements', { photoUrl: theirs.photo.url }, 'not_found'],
    ['PATCH /announcements/{id}', { photoUrl: theirs.photo.url }, 'not_found'],
    ['PUT /categories/sequence', { ids: [theirs.category.id] }, 'not_found'],
    ['PUT /categories/{id}/sequence', { ids: [theirs.dishes.tea.id] }, 'not_found'],
    ['POST /orders', { ...dineIn, tableId: theirs.table.id }, 'not_found'],
    ['POST /orders', { lines }, 'item_unavailable'],
    ['POST /tables/{id}/move', { toTableId: theirs.freeTable.id }, 'not_found'],
    ['POST /tables/{id}/checkout', { orderIds: [theirs.round.id] }, 'already_updated'],
    ['POST /queue-tickets/{id}/transition', { tableId: theirs.table.id }, 'not_found'],
    ['POST /customer/stores/{id}/orders', { lines }, 'item_unavailable'],
    ['POST /customer/stores/{id}/orders', { ...dineIn, tableCode: theirTable }, 'invalid_code'],
    ['POST /customer/stores/{id}/orders', { ...dineIn, tableId: mine.table.id }, 'invalid_code'],
    [
      'POST /customer/stores/{id}/orders',
      { lines: [line(mine.dishes.tea, 1, { optionIds: [theirs.group.choices[0].id] })] },
      'invalid_options',
    ],
    ['POST /customer/stores/{id}/queue-tickets', { code: theirs.queueCode }, 'invalid_code'],
  ] as [string, object, string][];

  const before = await rowsOf(world);
  for (const [operation, fields, code] of cases) {
    const [rule, request] = rules[operation];
    const token = rule === 'customer' ? mine.guest.session.token : mine.owner.token;
    const body = { ...(request.body as object), ...fields };
    const { json, text } = await send(world.url, operation, { ...request, token, body });
    expect.soft(json.code, `${operation} ${JSON.stringify(fields)}`).toBe(code);
    if (code === 'item_unavailable') expect.soft(text).not.toContain(theirs.dishes.tea.name);
  }
  expect(await rowsOf(world)).toEqual(before);

  // Orders that arrive together share a transaction, which sees both stores.
  const together = [theirs.order({ lines }, theirs.guest), mine.order({ lines }, mine.guest)];
  expect(await Promise.all(together.map(outcomeOf))).toEqual(['ok', '422 item_unavailable']);
});

describe('sockets', () => {
  const typesOf = ({ events }) => [...new Set(events.map(({ type }) => type))].sort();

  test('each hears only what its caller could read', async () => {
    const [shop, other] = [await furnish(world), await openShop(world)];
    const { api } = shop;
    const sockets = {
      owner: await shop.owner.listen(),
      staff: await shop.staff.listen(),
      otherOwner: await listen(world.url, { token: other.owner.token, storeId: shop.id }),
      guest: await shop.guest.listen(shop.id),
      bystander: await (await shop.customer()).listen(shop.id),
      display: await listen<DisplayEvent>(world.url, { token: shop.display.token }),
    };

    await shop.addStaff();
    await api.invites.remove({ params: { id: shop.invite.id } });
    await api.displays.create({ body: { name: 'Side door' } });
    await api.stores.rotateQueueCode({ params: { id: shop.id } });
    await api.tables.rotateCode({ params: { id: shop.table.id } });
    await api.announcements.create({ body: { title: 'A draft' } });
    await api.menuItems.update({ params: { id: shop.dishes.tea.id }, body: { stock: 4 } });
    await shop.advance(shop.round, 'accepted');
    await api.tickets.callNext();
    await sockets.guest.waitFor('ticket', ({ state }) => state === 'called');
    await Promise.all(Object.values(sockets).map((socket) => socket.caughtUp()));

    const forStaff = ['announcement', 'menuItem', 'order', 'store', 'table', 'ticket'];
    expect(typesOf(sockets.staff)).toEqual(forStaff);
    expect(typesOf(sockets.owner)).toEqual(
      [...forStaff, 'display', 'invite', 'member', 'removed'].sort(),
    );
    expect(typesOf(sockets.otherOwner)).toEqual([]);
    expect(typesOf(sockets.guest)).toEqual(['menuItem', 'order', 'push', 'store', 'ticket']);
    expect(typesOf(sockets.bystander)).toEqual(['menuItem', 'store']);
    expect(typesOf(sockets.display)).toEqual(['board']);
    for (const { events } of [sockets.guest, sockets.bystander, sockets.display]) {
      expect(JSON.stringify(events)).not.toMatch(/queueCode|stock|byMemberId|PushToken|Mina/);
    }
  });

  test('a wrong hello is turned away', async () => {
    const hello = (token: unknown) => listen(world.url, { token } as never);
    for (const token of ['', 'account_x', 'customer_x', 'display_x']) {
      await expect(hello(token)).rejects.toThrow('4401');
    }
    await expect(hello((await world.signIn()).token)).rejects.toThrow('4403');
    await expect(hello(7)).rejects.toThrow('4400');
    await expect(hello('x'.repeat(2_000))).rejects.toThrow('1009');
  });

  test('one closes as its rights end or change', async () => {
    const { api, ...shop } = await furnish(world);
    const [staff, colleague, owner] = await Promise.all(
      [shop.staff, shop.colleague, shop.owner].map((each) => each.listen()),
    );
    const display = await listen(world.url, { token: shop.display.token });

    await api.members.remove({ params: { id: shop.staff.member.id } });
    await api.members.update({ params: { id: shop.colleague.member.id }, body: { role: 'owner' } });
    await api.displays.remove({ params: { id: shop.display.id } });
    await api.auth.signOut();
    const codes = await Promise.all([staff, colleague, display, owner].map(({ closed }) => closed));
    expect(codes).toEqual([4401, 1013, 4401, 4401]);
  });
});

describe('row-level security', () => {
  const ACCOUNT_TABLES =
    'capped_acts customers devices passkey_challenges passkeys schema_migrations sessions sign_in_codes users';

  test('is forced on every table but those of accounts, for a role that it binds', async () => {
    const open = await query(
      world,
      `SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'v', 'm')
       AND NOT (relrowsecurity AND relforcerowsecurity) ORDER BY relname::text COLLATE "C"`,
    );
    expect(open.map(({ relname }) => relname).join(' ')).toBe(ACCOUNT_TABLES);
    expect(
      await query(
        world,
        'SELECT rolsuper, rolbypassrls FROM pg_roles WHERE rolname = current_user',
      ),
    ).toEqual([{ rolsuper: false, rolbypassrls: false }]);
  });

  test("a query with no filter neither sees nor changes another store's rows", async () => {
    const [mine, theirs] = [await furnish(world), await furnish(world)];
    const { database } = world.server.services;
    const before = await rowsOf(world, theirs.id);
    const tables = (await tableNames(world)).filter((name) => !ACCOUNT_TABLES.includes(name));

    for (const table of tables) {
      const select = sql.raw<object>(`SELECT * FROM ${table}`);
      const { rows } = await select.execute(database.within([mine.id]));
      expect(JSON.stringify(rows), table).not.toContain(theirs.id);
      expect((await select.execute(database.within([]))).rows, table).toEqual([]);
    }
    const giveAway = database.writeStore(mine.id, ({ db }) =>
      db.updateTable('holidays').set({ storeId: theirs.id }).execute(),
    );
    await expect(giveAway).rejects.toThrow('row-level security');
    await database.writeStore(mine.id, ({ db }) => db.deleteFrom('stores').execute());
    expect(await rowsOf(world, mine.id)).toEqual([]);
    expect(await rowsOf(world, theirs.id)).toEqual(before);
  });
});
