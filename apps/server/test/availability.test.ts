import { expect, test } from 'vitest';
import { line, openShop, type Shop } from './support/shop';
import { useWorld } from './support/suite';

const world = useWorld();

function cancel({ api }: Shop, params: { id: string }) {
  const body = { expectedState: 'new', next: 'cancelled', reason: 'Sold out' } as const;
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
