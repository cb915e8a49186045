import { expect, test } from 'vitest';
import { menuForm } from './support/menus';
import { smallPhoto } from './support/photos';
import { line, openShop, type Shop } from './support/shop';
import { outcomeOf, refusal, useWorld } from './support/suite';

const world = useWorld();

const HEADER = 'Category,Dish,Size,Price,Description,Available\n';
const preview = ({ api }: Shop, file: string) => api.menuImports.preview({ body: menuForm(file) });
const menuOf = (shop: Shop) => shop.api.customer.menu({ params: shop });

async function bringIn(shop: Shop, file: string) {
  const { dishes } = await preview(shop, file);
  return shop.api.menuImports.create({ body: { dishes } });
}

test('a preview changes nothing, and an import reaches devices and customers', async () => {
  const shop = await openShop(world);
  const file = `${HEADER}MAINS,Laksa,Large,14.50,Coconut broth\nMAINS,Laksa,Small,11\nSweet,Mochi,,4,,No`;
  const before = await menuOf(shop);
  await preview(shop, file);
  expect(await menuOf(shop)).toEqual(before);

  const device = await shop.owner.listen();
  const phone = await (await shop.customer()).listen(shop.id);
  expect(await bringIn(shop, file)).toEqual({ added: 2, changed: 0, unchanged: 0 });
  expect(await device.waitFor('category')).toMatchObject({ name: 'Sweet', station: 'Kitchen' });
  const sizes = await phone.waitFor('optionGroup');
  const laksa = await phone.waitFor('menuItem');
  expect(laksa).toMatchObject({ priceCents: 1100, categoryId: shop.category.id, sort: 3 });
  expect(sizes.choices).toMatchObject([
    { name: 'Large', priceCents: 350, isDefault: false },
    { name: 'Small', priceCents: 0, isDefault: true },
  ]);
  const order = await shop.order({ lines: [line(laksa, 1, { optionIds: [sizes.choices[0].id] })] });
  expect(order.totalCents).toBe(1450);

  const after = await menuOf(shop);
  expect(after.items.find(({ name }) => name === 'Mochi').onSale).toBe(false);
  expect(await bringIn(shop, file)).toEqual({ added: 0, changed: 0, unchanged: 2 });
  expect(await menuOf(shop)).toEqual(after);

  await shop.api.menuItems.remove({ params: laksa });
  await bringIn(shop, file);
  expect((await menuOf(shop)).optionGroups).toMatchObject([{ name: 'Size: Laksa' }]);
});

test('a new price is shown first, and keeps photos, options and what is sold out', async () => {
  const shop = await openShop(world);
  const { api, dishes } = shop;
  await bringIn(shop, `${HEADER}Mains,Laksa,Small,11\nMains,Laksa,Large,14`);
  const [sizes] = (await api.optionGroups.list()).items;
  await api.optionGroups.setChoiceOnSale({
    params: { id: sizes.id, choiceId: sizes.choices[1].id },
    body: { onSale: false },
  });
  const extras = await api.optionGroups.create({
    body: {
      name: 'Extras',
      minChoices: 0,
      maxChoices: 1,
      choices: [{ name: 'Egg', priceCents: 100 }],
    },
  });
  const { url: photoUrl } = await api.media.upload({ body: smallPhoto });
  const kept = { photoUrl, optionGroupIds: [extras.id], description: 'Slow broth', stock: 0 };
  await api.menuItems.update({ params: dishes.noodles, body: kept });

  const file = `${HEADER}mains,BEEF noodle soup,,13,,Yes\nMains,Laksa,Large,15\nMains,Jasmine tea,,3.50`;
  expect((await preview(shop, file)).priceChanges).toMatchObject([
    { size: null, fromCents: 1250, toCents: 1300 },
    { name: 'Laksa', size: 'Large', fromCents: 1400, toCents: 1500 },
  ]);
  expect(await bringIn(shop, file)).toEqual({ added: 0, changed: 2, unchanged: 1 });
  expect(await api.menuItems.get({ params: dishes.noodles })).toMatchObject({
    ...kept,
    name: 'Beef noodle soup',
    priceCents: 1300,
    onSale: false,
    version: 3,
  });
  expect((await api.optionGroups.list()).items[0].choices).toEqual([
    sizes.choices[0],
    { ...sizes.choices[1], priceCents: 400, onSale: false },
  ]);
});

test('sizes that other dishes share keep their prices for those', async () => {
  const shop = await openShop(world);
  const choices = [
    { name: 'Small', priceCents: 0 },
    { name: 'Large', priceCents: 200 },
  ];
  const shared = await shop.api.optionGroups.create({
    body: { name: 'Bowl', minChoices: 1, maxChoices: 1, choices },
  });
  await shop.addDish('Pho', 1000, { optionGroupIds: [shared.id] });
  const params = await shop.addDish('Laksa', 1000, { optionGroupIds: [shared.id] });
  await bringIn(shop, `${HEADER}Mains,Laksa,Small,10\nMains,Laksa,Large,13`);
  const [untouched, own] = (await shop.api.optionGroups.list()).items;
  expect([untouched, own.choices[1].priceCents]).toEqual([shared, 300]);
  expect((await shop.api.menuItems.get({ params })).optionGroupIds).toEqual([own.id]);
});

test('a file with no categories finds its dishes where the owner put them', async () => {
  const shop = await openShop(world);
  expect(await bringIn(shop, 'Name,Price\nJasmine tea,4\nCola,3')).toMatchObject({
    added: 1,
    changed: 1,
  });
});

test('an import is all or nothing', async () => {
  const shop = await openShop(world);
  const before = await menuOf(shop);
  const dish = (name: string, more = {}) => ({ name, category: 'Sides', priceCents: 100, ...more });
  const many = (count: number, make) => Array.from({ length: count }, (_, n) => make(`${n}`));
  const outcomes = [];
  for (const last of [
    [dish('Caviar', { priceCents: 10_000_001 })],
    [dish(' RICE')],
    many(200, (category) => dish('Tea', { category })),
    many(1_997, dish),
  ]) {
    const dishes = [dish('Rice'), dish('Jasmine tea', { category: 'Mains' }), ...last];
    outcomes.push(await outcomeOf(shop.api.menuImports.create({ body: { dishes } })));
  }
  expect(outcomes.map((outcome) => outcome.slice(0, 3))).toEqual(['400', '400', '422', '422']);
  expect(await menuOf(shop)).toEqual(before);
});

test('a full menu of sized dishes with long descriptions fits', async () => {
  const shop = await openShop(world);
  const rows = Array.from({ length: 1_997 }, (_, n) => [
    `Course ${n % 100},Bowl ${n},Small,9,${'Broth. '.repeat(70)}`,
    `Course ${n % 100},Bowl ${n},Large,12`,
  ]);
  expect(await bringIn(shop, HEADER + rows.flat().join('\n'))).toMatchObject({ added: 1_997 });
  expect((await refusal(preview(shop, 'x'.repeat(5 * 2 ** 20 + 1)))).message).toBe(
    'A menu file can be at most 5 MB.',
  );
});

test('the export imports unchanged, here and elsewhere, and holds no formula', async () => {
  const [shop, other] = [await openShop(world), await openShop(world)];
  await bringIn(shop, `${HEADER}Mains,Laksa,Small,11\nMains,Laksa,Large,14`);
  await shop.addDish('=1+1', 100, { description: '<b>Hot</b> &amp; "sour";\nfor two' });
  await shop.addDish("'@home", 100, { description: '-5% on Mondays', onSale: false });
  await shop.addDish('牛肉麵🍜  شاورما', 0);
  await shop.addDish('Total', 120_000);

  const csv = await shop.api.menuItems.csv();
  expect(csv).toContain("Mains,'=1+1,");
  expect(csv).not.toMatch(/(^|,)"?[=+\-@]/m);
  expect(await preview(shop, csv)).toMatchObject({ problems: [], priceChanges: [] });
  expect(await bringIn(shop, csv)).toEqual({ added: 0, changed: 0, unchanged: 8 });
  await bringIn(other, csv);
  expect(await other.api.menuItems.csv()).toBe(csv);
});
