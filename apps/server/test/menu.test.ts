import { describe, expect, test } from 'vitest';
import { everyDay, line, openShop } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();

describe('a counted dish', () => {
  test('sells its last portion once, and gets it back from a cancelled order', async () => {
    const shop = await openShop(world);
    const params = await shop.addDish('Wontons', 850, { stock: 1 });
    const buy = () => shop.order({ lines: [line(params)] });
    const cancelOpenOrder = async () => {
      const [order] = (await shop.api.orders.list()).items;
      await shop.api.orders.transition({
        params: order!,
        body: { expectedState: 'new', next: 'cancelled', reason: 'Left' },
      });
      return shop.api.menuItems.get({ params });
    };

    expect(await outcomesOf(buy(), buy())).toEqual(['422 item_unavailable', 'ok']);
    expect(await shop.api.menuItems.get({ params })).toMatchObject({
      stock: 0,
      onSale: false,
      offSaleReason: 'sold_out',
    });
    expect(await cancelOpenOrder()).toMatchObject({ stock: 1, onSale: true });

    await buy();
    await shop.api.menuItems.update({ params, body: { onSale: false } });
    expect(await cancelOpenOrder()).toMatchObject({
      stock: 1,
      onSale: false,
      offSaleReason: 'taken_off',
    });
  });

  test('adds up its lines, and loses no portion to an order that is refused', async () => {
    const shop = await openShop(world);
    const params = await shop.addDish('Wontons', 850, { stock: 3 });
    expect((await refusal(shop.order({ lines: [line(params, 2), line(params, 2)] }))).message).toBe(
      'Wontons: only 3 left.',
    );
    await refusal(shop.order({ lines: [line(params)], expectedTotalCents: 1 }));
    expect((await shop.api.menuItems.get({ params })).stock).toBe(3);
  });

  test('that sold out goes back on sale with one tap, but not with its whole category', async () => {
    const shop = await openShop(world);
    const params = await shop.addDish('Wontons', 850, { stock: 0 });
    const setCategory = async (onSale: boolean) =>
      (await shop.api.categories.setOnSale({ params: shop.category, body: { onSale } })).items.map(
        (dish) => dish.onSale,
      );
    expect(await setCategory(false)).toEqual([false, false, false, false]);
    expect(await setCategory(true)).toEqual([true, true, true, false]);
    expect(await shop.api.menuItems.update({ params, body: { onSale: true } })).toMatchObject({
      onSale: true,
      stock: null,
    });
  });
});

test('staff take a dish off until the next opening day, and can change nothing else', async () => {
  const shop = await openShop(world, { hours: everyDay('10:00', '20:00') });
  const [{ api }, params] = [await shop.addStaff(), shop.dishes.noodles];
  await shop.api.holidays.create({ body: { startDate: '2027-01-07', endDate: '2027-01-07' } });
  expect(
    await outcomeOf(api.menuItems.update({ params, body: { onSale: false, priceCents: 1 } })),
  ).toBe('403 forbidden');
  expect(await api.menuItems.update({ params, body: { untilNextOpeningDay: true } })).toMatchObject(
    { onSale: false, backOnSaleAt: '2027-01-08T10:00:00.000Z' },
  );

  const onSaleAt = async (instant: string) => {
    world.clock.set(instant);
    await world.runJobs();
    return (await api.menuItems.get({ params })).onSale;
  };
  expect([await onSaleAt('2027-01-08T09:59:00Z'), await onSaleAt('2027-01-08T10:00:00Z')]).toEqual([
    false,
    true,
  ]);
});

test('two editors keep both changes, unless they change the same field', async () => {
  const { api, dishes } = await openShop(world);
  const params = dishes.noodles;
  await api.menuItems.update({
    params,
    body: { priceCents: 1300, expected: { priceCents: 1250 } },
  });
  const renamed = await api.menuItems.update({
    params,
    body: {
      name: 'Soup',
      channels: ['takeout'],
      expected: { name: params.name, channels: params.channels },
    },
  });
  expect(renamed).toMatchObject({ name: 'Soup', priceCents: 1300 });
  expect(
    await refusal(
      api.menuItems.update({ params, body: { priceCents: 1500, expected: { priceCents: 1250 } } }),
    ),
  ).toMatchObject({ status: 409, details: { current: renamed } });
});

test('options are checked, priced into the line and frozen with it', async () => {
  const shop = await openShop(world);
  const { optionGroups, menuItems } = shop.api;
  const choices = [
    { name: 'Regular', priceCents: 0 },
    { name: 'Large', priceCents: 200 },
  ];
  const size = await optionGroups.create({
    body: { name: 'Size', minChoices: 1, maxChoices: 1, choices },
  });
  const [regular, large] = size.choices.map(({ id }) => id) as [string, string];
  const { noodles, tea } = shop.dishes;
  await menuItems.update({ params: noodles, body: { optionGroupIds: [size.id] } });
  const order = (...optionIds: string[]) =>
    shop.order({ lines: [line(noodles, 2, { optionIds })] });

  const placed = await order(large);
  expect(placed).toMatchObject({
    totalCents: 2900,
    lines: [{ priceCents: 1450, options: [{ name: 'Large' }] }],
  });
  expect(
    await outcomesOf(
      order(),
      order(regular, large),
      shop.order({ lines: [line(tea, 1, { optionIds: [large] })] }),
    ),
  ).toEqual(Array(3).fill('422 invalid_options'));

  await optionGroups.setChoiceOnSale({
    params: { id: size.id, choiceId: large },
    body: { onSale: false },
  });
  expect(await outcomeOf(order(large))).toBe('422 item_unavailable');
  expect(
    await outcomeOf(
      optionGroups.update({ params: size, body: { name: 'Bowl', expectedVersion: size.version } }),
    ),
  ).toBe('409 already_updated');
  expect(await outcomeOf(optionGroups.update({ params: size, body: { minChoices: 2 } }))).toBe(
    '400 invalid_request',
  );
  const edited = await optionGroups.update({
    params: size,
    body: { choices: [{ id: large, name: 'Huge', priceCents: 300 }] },
  });
  expect(edited.choices).toEqual([
    { id: large, name: 'Huge', priceCents: 300, onSale: false, isDefault: false },
  ]);

  await optionGroups.remove({ params: size });
  expect((await menuItems.get({ params: noodles })).optionGroupIds).toEqual([]);
  expect((await shop.api.orders.get({ params: placed })).lines).toMatchObject(placed.lines);
});

test('dishes are reordered and duplicated, and a category is deleted only when empty', async () => {
  const { api, category, dishes } = await openShop(world);
  await api.categories.reorderItems({ params: category, body: { ids: [dishes.tea.id] } });
  expect(await api.menuItems.duplicate({ params: dishes.tea })).toMatchObject({
    onSale: false,
    priceCents: 350,
  });
  expect((await api.menuItems.list()).items.map(({ name }) => name)).toEqual([
    'Jasmine tea',
    'Jasmine tea (copy)',
    'Beef noodle soup',
    'Pork dumplings',
  ]);

  const drinks = await api.categories.create({ body: { name: 'Drinks' } });
  expect(await outcomeOf(api.categories.create({ body: { name: ' DRINKS' } }))).toBe(
    '422 name_taken',
  );
  expect(
    (await api.categories.reorder({ body: { ids: [drinks.id, category.id] } })).items.map(
      ({ name }) => name,
    ),
  ).toEqual(['Drinks', 'Mains']);
  expect(await outcomeOf(api.categories.remove({ params: category }))).toBe(
    '422 category_not_empty',
  );
  await api.categories.remove({ params: drinks });
  expect((await api.categories.list()).items).toHaveLength(1);
});

test('an edit reaches devices and customers, and changes the ETag', async () => {
  const shop = await openShop(world);
  const [device, phone] = [
    await shop.owner.listen(),
    await (await shop.customer()).listen(shop.id),
  ];
  const fetchMenu = (etag = '') =>
    fetch(`${world.url}/customer/stores/${shop.id}/menu`, { headers: { 'If-None-Match': etag } });
  const etag = (await fetchMenu()).headers.get('ETag')!;
  await shop.order();
  expect((await fetchMenu(etag)).status).toBe(304);

  await shop.api.menuItems.update({ params: shop.dishes.tea, body: { priceCents: 400, stock: 5 } });
  expect(await device.waitFor('menuItem')).toMatchObject({ priceCents: 400, stock: 5, version: 2 });
  const seen = await phone.waitFor('menuItem');
  expect([seen.priceCents, 'stock' in seen]).toEqual([400, false]);
  expect((await fetchMenu(etag)).status).toBe(200);
});
