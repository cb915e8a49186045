import type { Customer } from '@roq/stand-in';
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

test('a store with a curly apostrophe is deleted by typing a straight one', async () => {
  const { api, store } = await openShop(world, { name: 'Joe’s – Grill' });
  expect(
    await outcomeOf(api.stores.remove({ params: store, body: { name: "joe's - grill" } })),
  ).toBe('ok');
});

test("future bookings are counted by the store's day, without the cancelled ones", async () => {
  const shop = await openShop(world, { timeZone: 'America/New_York' });
  const reserve = async (at: string, by?: Customer) =>
    (by ?? (await shop.customer())).reserve(shop.id, { name: 'Mina', partySize: 2, at });
  for (const at of ['2027-01-08T18:00:00Z', '2027-01-09T01:00:00Z', '2027-01-09T18:00:00Z'])
    await reserve(at);
  const guest = await shop.customer();
  await guest.api.customer.cancelReservation({
    params: await reserve('2027-01-10T18:00:00Z', guest),
  });
  expect((await shop.api.stores.bookedDays({ params: shop })).days).toEqual([
    { date: '2027-01-08', bookings: 2 },
    { date: '2027-01-09', bookings: 1 },
  ]);
});

test.each([
  ['when the store opens', everyDay('11:30', '22:00'), '2027-01-07T11:30+09:00'],
  ['at 09:00 on a closed day', everyDay('11:30', '22:00').slice(0, 2), '2027-01-07T09:00+09:00'],
])(
  'a scheduled announcement is pushed %s, though it was edited that night',
  async (_, hours, due) => {
    const shop = await openShop(world, { timeZone: 'Asia/Tokyo', hours });
    const fan = await shop.customer();
    await fan.api.customer.subscribe({ params: shop });
    const params = await shop.api.announcements.create({
      body: { title: 'Soup', startsOn: '2027-01-07', published: true },
    });
    world.clock.set(due);
    world.clock.advance(-1);
    await shop.api.announcements.update({ params, body: { title: 'Stew' } });
    await world.runJobs();
    expect(await fan.pushTitles()).toEqual([]);
    world.clock.advance(1);
    await world.runJobs();
    expect(await fan.pushTitles()).toEqual(['Stew']);
  },
);
