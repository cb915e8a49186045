import { describe, expect, test } from 'vitest';
import { everyDay, openShop, type Shop } from './support/shop';
import { outcomeOf, outcomesOf, refusal, useWorld } from './support/suite';

const world = useWorld();

test('of two saves of the hours, the second is refused, but not for a change to something else', async () => {
  const { api, store } = await openShop(world);
  const save = (close: string) =>
    api.stores.update({
      params: store,
      body: { hours: everyDay('10:00', close), expected: { hours: store.hours } },
    });
  await api.stores.update({ params: store, body: { services: { queue: false } } });
  expect(await outcomesOf(save('20:00'), save('22:00'))).toEqual(['409 already_updated', 'ok']);
  expect((await refusal(save('23:00'))).details).toEqual({
    current: await api.stores.get({ params: store }),
  });
});

test("of two saves of an announcement's text, the second is refused", async () => {
  const { api } = await openShop(world);
  const params = await api.announcements.create({ body: { title: 'News', body: 'Soup' } });
  const save = (body: string) =>
    api.announcements.update({ params, body: { body, expected: { body: 'Soup' } } });
  await api.announcements.update({ params, body: { title: 'This week' } });
  expect(await outcomesOf(save('Stew'), save('Pie'))).toEqual(['409 already_updated', 'ok']);
});

describe('another currency', () => {
  const changeTo = ({ api, store }: Shop, currency: string) =>
    api.stores.update({ params: store, body: { currency } });
  const addSize = ({ api }: Shop, priceCents: number) =>
    api.optionGroups.create({
      body: {
        name: 'Size',
        minChoices: 0,
        maxChoices: 1,
        choices: [{ name: 'Large', priceCents }],
      },
    });
  async function prices({ api, store }: Shop) {
    const { currency, items, optionGroups } = await api.customer.menu({ params: store });
    const priced = [...items, ...optionGroups.flatMap(({ choices }) => choices)];
    return [currency, ...priced.map(({ priceCents }) => priceCents)];
  }

  test('keeps the amounts as they were typed', async () => {
    const shop = await openShop(world, { currency: 'JPY' });
    await addSize(shop, 200);
    await changeTo(shop, 'KWD');
    expect(await prices(shop)).toEqual(['KWD', 1_250_000, 900_000, 350_000, 200_000]);
    await changeTo(shop, 'USD');
    expect(await prices(shop)).toEqual(['USD', 125_000, 90_000, 35_000, 20_000]);
  });

  test('that cannot hold a price is refused, and changes nothing', async () => {
    const shop = await openShop(world);
    await addSize(shop, 275);
    expect(await refusal(changeTo(shop, 'JPY'))).toMatchObject({
      status: 422,
      message:
        'Beef noodle soup costs 12.50, which is not possible in JPY. Change that price first, and 2 others like it.',
    });
    await shop.addDish('Banquet', 2_000_000);
    expect(await outcomeOf(changeTo(shop, 'KWD'))).toBe('422 prices_do_not_fit');
    expect(await prices(shop)).toEqual(['USD', 1250, 900, 350, 2_000_000, 275]);
  });
});
