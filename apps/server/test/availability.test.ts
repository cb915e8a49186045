import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { query } from './support/raw';
import { everyDay, line, openShop, type Shop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();

function cancel({ api }: Shop, params: { id: string }) {
  const body = { expectedState: 'new', next: 'cancelled', reason: 'Left' } as const;
  return api.orders.transition({ params, body });
}

test('a dish that a person counted at 0 stays off as its orders go, until a new count', async () => {
  const shop = await openShop(world);
  const params = shop.dishes.noodles;
  const order = await shop.order({ lines: [line(params, 2)] });
  await shop.api.menuItems.update({ params, body: { stock: 0 } });
  await shop.api.menuItems.update({ params, body: { priceCents: 1300 } });
  await cancel(shop, order);
  expect(await shop.api.menuItems.get({ params })).toMatchObject({ onSale: false, stock: 0 });
  expect(await shop.api.menuItems.update({ params, body: { stock: 4 } })).toMatchObject({
    onSale: true,
    stock: 4,
  });
});

test('a category brings back only the dishes that it took off', async () => {
  const shop = await openShop(world);
  const { noodles, dumplings } = shop.dishes;
  const lastPortion = await shop.addDish('Wontons', 850, { stock: 1 });
  const order = await shop.order({ lines: [line(lastPortion)] });
  await shop.api.menuItems.update({ params: noodles, body: { onSale: false } });
  const { backOnSaleAt } = await shop.api.menuItems.update({
    params: dumplings,
    body: { untilNextOpeningDay: true },
  });
  await shop.api.menuItems.duplicate({ params: lastPortion });
  const setCategory = (onSale: boolean) =>
    shop.api.categories.setOnSale({ params: shop.category, body: { onSale } });
  const onSale = async () =>
    (await shop.api.menuItems.list()).items.filter((dish) => dish.onSale).map(({ name }) => name);

  await setCategory(false);
  await cancel(shop, order);
  expect(await onSale()).toEqual([]);
  await setCategory(true);
  expect(await onSale()).toEqual(['Jasmine tea', 'Wontons']);
  expect(await shop.api.menuItems.get({ params: dumplings })).toMatchObject({ backOnSaleAt });
});

test('customers see no copy of a dish until it is first on sale', async () => {
  const shop = await openShop(world);
  const params = await shop.api.menuItems.duplicate({ params: shop.dishes.tea });
  const listed = async () =>
    (await shop.api.customer.menu({ params: shop })).items.some(({ id }) => id === params.id);
  await shop.api.menuItems.update({ params, body: { name: 'Oolong tea', stock: 5 } });
  expect(await listed()).toBe(false);
  await shop.api.menuItems.update({ params, body: { onSale: true } });
  await shop.api.menuItems.update({ params, body: { onSale: false } });
  expect(await listed()).toBe(true);
});

describe('a dish that is off until the next opening day', () => {
  async function restingSoup(stock: number | null = null) {
    const shop = await openShop(world, { hours: everyDay('10:00', '20:00') });
    const params = await shop.addDish('Wontons', 850, { stock });
    await shop.api.menuItems.update({ params, body: { untilNextOpeningDay: true } });
    async function at(instant: string) {
      world.clock.set(instant);
      await world.runJobs();
      return shop.api.menuItems.get({ params });
    }
    const backAt = async () => (await shop.api.menuItems.get({ params })).backOnSaleAt;
    return { ...shop, params, at, backAt };
  }

  test('follows the hours, the time zone and the holidays', async () => {
    const { api, store, backAt, at } = await restingSoup();
    await api.stores.update({ params: store, body: { hours: everyDay('08:00', '20:00') } });
    expect(await backAt()).toBe('2027-01-07T08:00:00.000Z');
    await api.stores.update({ params: store, body: { timeZone: 'Europe/Paris' } });
    expect(await backAt()).toBe('2027-01-07T07:00:00.000Z');

    const params = await api.holidays.create({
      body: { startDate: '2027-01-07', endDate: '2027-01-08' },
    });
    expect(await backAt()).toBe('2027-01-09T07:00:00.000Z');
    await api.holidays.update({ params, body: { endDate: '2027-01-12' } });
    expect(await backAt()).toBe('2027-01-13T07:00:00.000Z');

    await at('2027-01-10T05:00:00Z');
    await api.holidays.remove({ params });
    expect(await backAt()).toBe('2027-01-10T07:00:00.000Z');
    expect(await at('2027-01-10T07:00:00Z')).toMatchObject({ onSale: true });
  });

  test("returns without yesterday's count, but with one that was typed meanwhile", async () => {
    const [stale, counted] = [await restingSoup(3), await restingSoup(3)];
    await counted.api.menuItems.update({ params: counted.params, body: { stock: 20 } });
    expect(await stale.at('2027-01-07T10:00:00Z')).toMatchObject({ onSale: true, stock: null });
    expect(await counted.at('2027-01-07T10:00:00Z')).toMatchObject({ onSale: true, stock: 20 });
  });

  test('stays hidden if it is a copy', async () => {
    const { api, id, params: original, at } = await restingSoup();
    const params = await api.menuItems.duplicate({ params: original });
    await api.menuItems.update({ params, body: { onSale: false } });
    await api.menuItems.update({ params, body: { untilNextOpeningDay: true } });
    await at('2027-01-07T10:00:00Z');
    const { items } = await api.customer.menu({ params: { id } });
    expect(items.map(({ name }) => name)).not.toContain('Wontons (copy)');
  });
});

test('a dish is sold out while staff have none of a required choice', async () => {
  const shop = await openShop(world);
  const staff = await shop.addStaff();
  const choices = ['Thin', 'Wide'].map((name) => ({ name, priceCents: 0 }));
  const group = await shop.api.optionGroups.create({
    body: { name: 'Noodle', minChoices: 1, maxChoices: 1, choices },
  });
  const optionGroupIds = [group.id];
  const params = await shop.addDish('Dan dan', 900, { optionGroupIds, stock: 1 });
  const takenOff = await shop.addDish('Laksa', 900, { optionGroupIds, onSale: false });
  const order = await shop.order({
    lines: [line(params, 1, { optionIds: [group.choices[0].id] })],
  });
  const offer = (index: number, onSale: boolean) =>
    staff.api.optionGroups.setChoiceOnSale({
      params: { id: group.id, choiceId: group.choices[index].id },
      body: { onSale },
    });
  const onSale = async ({ id }) =>
    (await shop.api.customer.menu({ params: shop })).items.find((dish) => dish.id === id).onSale;

  await offer(0, false);
  await offer(1, false);
  await cancel(shop, order);
  await shop.api.categories.setOnSale({ params: shop.category, body: { onSale: false } });
  await shop.api.categories.setOnSale({ params: shop.category, body: { onSale: true } });
  const added = await shop.addDish('Pad see ew', 900, { optionGroupIds });
  expect([await onSale(params), added.offSaleReason]).toEqual([false, 'no_choice']);
  expect(
    (await refusal(staff.api.menuItems.update({ params, body: { onSale: true } }))).message,
  ).toBe('Noodle is sold out. Put one of its choices back on sale first.');

  await offer(1, true);
  expect([await onSale(added), await onSale(takenOff)]).toEqual([true, false]);
  await offer(1, false);
  expect(await onSale(added)).toBe(false);
  await shop.api.optionGroups.remove({ params: group });
  expect(await onSale(added)).toBe(true);
});

test('two tables, or two option groups, cannot look the same', async () => {
  const { api } = await openShop(world);
  const group = { minChoices: 0, maxChoices: 1, choices: [{ name: 'Egg', priceCents: 0 }] };
  await api.tables.create({ body: { name: '1' } });
  await api.optionGroups.create({ body: { ...group, name: 'Extras' } });
  expect([
    await outcomeOf(api.tables.create({ body: { name: 'table 1' } })),
    await outcomeOf(api.optionGroups.create({ body: { ...group, name: ' EXTRAS' } })),
  ]).toEqual(['422 name_taken', '422 name_taken']);
});

test("outside its category's hours a dish is refused, and the menu says when it returns", async () => {
  const shop = await openShop(world, { timeZone: 'Europe/Paris' });
  const weekdays = everyDay('11:00', '14:00').slice(1, 6);
  await shop.api.categories.update({ params: shop.category, body: { hours: weekdays } });
  // Nothing is written between a step's read and the one before, so a stale copy would show.
  async function returnsAt(instant: string) {
    world.clock.set(instant);
    return (await shop.api.customer.menu({ params: shop })).categories[0].returnsAt;
  }
  expect(await returnsAt('2027-01-08T12:59:59Z')).toBeNull();
  expect(await returnsAt('2027-01-08T13:00:00Z')).toBe('2027-01-11T10:00:00.000Z');
  expect(await refusal(shop.order())).toMatchObject({
    code: 'item_unavailable',
    message: 'Beef noodle soup is not served again until Mon 11:00.',
  });
  const monday = { startDate: '2027-01-11', endDate: '2027-01-11' };
  const holiday = await shop.api.holidays.create({ body: monday });
  expect(await returnsAt('2027-01-08T13:00:00Z')).toBe('2027-01-12T10:00:00.000Z');
  expect((await refusal(shop.order())).message).toMatch(/until Tue 11:00/);
  await shop.api.holidays.remove({ params: holiday });
  expect(await returnsAt('2027-01-11T10:00:00Z')).toBeNull();
  expect(await outcomeOf(shop.order())).toBe('ok');
});

test('an upgrade sells out the dishes whose required choices already were', async () => {
  const shop = await openShop(world);
  const choices = [{ name: 'Thin', priceCents: 0, onSale: false }];
  for (const minChoices of [0, 1]) {
    const name = `At least ${minChoices}`;
    const { id } = await shop.api.optionGroups.create({
      body: { name, minChoices, maxChoices: 1, choices },
    });
    await shop.addDish(name, 900, { optionGroupIds: [id] });
  }
  const asReleased = `UPDATE menu_items SET "onSale" = true, "offSaleReason" = NULL`;
  await query(world, `${asReleased} WHERE "storeId" = '${shop.id}'`);

  const file = new URL('../migrations/0006_dish_availability.sql', import.meta.url);
  await query(world, /UPDATE menu_items dish[^;]+/.exec(readFileSync(file, 'utf8'))[0]);
  const offSale = (await shop.api.menuItems.list()).items.filter(({ onSale }) => !onSale);
  expect(offSale).toMatchObject([{ name: 'At least 1', offSaleReason: 'no_choice' }]);
});
