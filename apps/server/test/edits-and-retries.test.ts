import { expect, test } from 'vitest';
import { furnish } from './support/furnish';
import { rowsOf, send } from './support/raw';
import { routeRules } from './support/route-rules';
import { line, openShop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();

test('every PATCH refuses to replace a value that its editor has not seen', async () => {
  const shop = await furnish(world);
  const patches = Object.entries(routeRules(shop)).filter(([name]) => name.startsWith('PATCH'));
  expect(patches.length).toBeGreaterThan(10);
  const before = await rowsOf(world, shop.id);
  for (const [name, [, request]] of patches) {
    const change = { email: 'other@example.com', ...(request!.body as object) };
    // No record holds the new values yet, so claiming to have seen them is always out of date.
    const body = { ...change, expected: change };
    const { json } = await send(world.url, name, { ...request, body, token: shop.owner.token });
    expect(json, name).toMatchObject({
      code: 'already_updated',
      details: { current: { id: request!.params!.id } },
    });
  }
  expect(await rowsOf(world, shop.id)).toEqual(before);
});

test('`expected` can name a part of a field, or a part of a record', async () => {
  const { api, store, group, colleague } = await furnish(world);
  await api.stores.update({ params: store, body: { services: { queue: false } } });
  const edits = [
    () =>
      api.stores.update({
        params: store,
        body: { services: { takeout: false }, expected: { services: { takeout: true } } },
      }),
    () =>
      api.optionGroups.setChoiceOnSale({
        params: { id: group.id, choiceId: group.choices[0].id },
        body: { onSale: false, expected: { onSale: true } },
      }),
    () =>
      api.members.update({
        params: colleague.member,
        body: { role: 'owner', expected: { role: 'staff', active: true } },
      }),
  ];
  for (const edit of edits) {
    expect([await outcomeOf(edit()), await outcomeOf(edit())]).toEqual([
      'ok',
      '409 already_updated',
    ]);
  }
});

test('a POST that is repeated with its key gets the first answer, and changes nothing', async () => {
  const shop = await furnish(world);
  const records = async () =>
    (await rowsOf(world, shop.id)).filter((row) => !row.startsWith('stores '));
  const repeated = [];
  for (const [name, [rule, request]] of Object.entries(routeRules(shop))) {
    if (!name.startsWith('POST') || /public|account/.test(rule)) continue;
    const token = /staff|owner/.test(rule) ? shop.owner.token : shop.guest.session.token;
    const call = () =>
      send(world.url, name, { ...request, token, headers: { 'Idempotency-Key': 'k' } });
    const first = await call();
    if (first.status >= 400) continue;
    await world.runJobs();
    const before = await records();
    expect((await call()).json, name).toEqual(first.json);
    expect(await records(), name).toEqual(before);
    repeated.push(name);
  }
  expect(repeated).toEqual(
    expect.arrayContaining([
      'POST /orders/{id}/transition',
      'POST /customer/reservations/{id}/cancel',
    ]),
  );
});

test('a key that returns with another body shows staff what it made, and a customer nothing', async () => {
  const shop = await openShop(world);
  const add = (name: string) =>
    shop.api.categories.create({ body: { name }, idempotencyKey: 'form' });
  const first = await add('Soup');
  expect(await refusal(add('Soups'))).toMatchObject({ status: 409, details: { first } });

  const { api } = await shop.customer();
  const order = (qty: number) =>
    api.customer.placeOrder({
      params: shop.store,
      body: { channel: 'takeout', lines: [line(shop.dishes.tea, qty)] },
      idempotencyKey: 'cart',
    });
  await order(1);
  expect(await refusal(order(2))).toMatchObject({ status: 409, details: undefined });
});
