// An invented restaurant, set up through the same API that the app uses.
import type { Api } from '@roq/client';
import { CHANNELS, formatCode, WEEKDAYS } from '@roq/domain';
import type { Venue } from '@roq/stand-in';

const OPTION_GROUPS = {
  Size: { minChoices: 1, maxChoices: 1, choices: { Regular: 0, Large: 200 } },
  Extras: {
    minChoices: 0,
    maxChoices: 3,
    choices: { 'Extra chili': 0, 'Soft egg': 150, 'Extra noodles': 250 },
  },
};

type Dish = [
  name: string,
  priceCents: number,
  description: string,
  more?: { options?: (keyof typeof OPTION_GROUPS)[]; onSale?: false },
];

const MENU: Record<string, Dish[]> = {
  Noodles: [
    [
      'Beef noodle soup 牛肉麵',
      1250,
      'Braised shin, pickled greens, hand-pulled noodles',
      { options: ['Size', 'Extras'] },
    ],
    ['Dan dan noodles', 1250, 'Pork, sesame paste, Sichuan pepper', { options: ['Extras'] }],
    ['Mushroom broth noodles', 1150, 'Three mushrooms and bok choy. Vegan', { options: ['Size'] }],
    ['Cold sesame noodles', 1100, 'Cucumber and toasted sesame', { onSale: false }],
  ],
  'Small plates': [
    ['Pork dumplings', 900, 'Six, pan-fried, with black vinegar'],
    ['Scallion pancake', 650, 'Flaky and crisp'],
    ['Chili oil wontons', 850, 'Prawn and pork'],
    ['Smashed cucumber', 550, 'Garlic and rice vinegar'],
  ],
  Rice: [
    ['Mapo tofu rice', 1200, 'Silken tofu, fermented bean paste'],
    ['Three-cup chicken', 1400, 'Basil, ginger and rice wine'],
  ],
  Drinks: [
    ['Jasmine tea', 350, 'A pot for one'],
    ['Plum soda', 400, 'Salted plum and lime'],
    ['Draft lager', 600, '400 ml'],
  ],
};

async function addMenu(api: Api): Promise<void> {
  const groupIds = new Map<string, string>();
  for (const [name, group] of Object.entries(OPTION_GROUPS)) {
    const choices = Object.entries(group.choices).map(([choice, priceCents]) => ({
      name: choice,
      priceCents,
    }));
    groupIds.set(name, (await api.optionGroups.create({ body: { ...group, name, choices } })).id);
  }
  for (const [category, dishes] of Object.entries(MENU)) {
    const { id: categoryId } = await api.categories.create({ body: { name: category } });
    for (const [name, priceCents, description, { options = [], ...more } = {}] of dishes) {
      const optionGroupIds = options.flatMap((group) => groupIds.get(group) ?? []);
      await api.menuItems.create({
        body: {
          categoryId,
          name,
          priceCents,
          description,
          channels: [...CHANNELS],
          optionGroupIds,
          ...more,
        },
      });
    }
  }
}

export async function openRestaurant(
  api: Api,
  serverUrl: string,
  timeZone: string,
): Promise<Venue> {
  const hours = WEEKDAYS.map((_, weekday) => ({ weekday, open: '00:00', close: '00:00' }));
  const { id, queueCode } = await api.stores.create({
    body: { name: 'Juniper Noodle Bar', timeZone, capacity: 40, hours },
  });
  const services = { dineIn: true, takeout: true, delivery: true, reservations: true, queue: true };
  await api.stores.update({ params: { id }, body: { services } });
  await addMenu(api);
  await api.announcements.create({
    body: {
      title: 'New: chili oil wontons',
      body: 'A small batch each day, until they are gone.',
      published: true,
    },
  });
  const tables = await api.tables.createRange({ body: { from: 1, to: 12 } });
  return {
    serverUrl,
    storeId: id,
    queueCode: formatCode({ kind: 'queue', id, secret: queueCode }),
    tableCodes: tables.items.map(({ code }) => formatCode({ kind: 'table', id, secret: code })),
  };
}

/** Only once the past is played, whose random carts could ask for more than is left. */
export async function countPortions(api: Api): Promise<void> {
  const { items } = await api.menuItems.list();
  for (const params of items.filter(({ name }) => name === 'Chili oil wontons')) {
    await api.menuItems.update({ params, body: { stock: 8 } });
  }
}
