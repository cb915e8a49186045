// An invented restaurant, set up through the same API that the app uses.
import type { Api } from '@roq/client';
import { CHANNELS, formatCode, WEEKDAYS, type StaffLine, type Table } from '@roq/domain';
import { chooseOptions, Customer, occasionalNote, pick, type Venue } from '@roq/stand-in';

export interface Restaurant {
  /** The owner's. */
  api: Api;
  venue: Venue;
  table: (number: number) => Table;
  /** So many portions of a category's dishes, picked at random. */
  portionsFrom: (category: string, count: number) => StaffLine[];
}

/** Of tables 1 to 12. */
const SEATS = [2, 4, 2, 2, 4, 4, 6, 4, 4, 6, 2, 2];

export function seatsAt(table: number): number {
  return SEATS[table - 1] as number;
}

const STATIONS: Record<string, string> = {
  Noodles: 'Wok',
  'Small plates': 'Steamer',
  Rice: 'Wok',
  Drinks: 'Bar',
};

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
      isDefault: choice === 'Regular',
    }));
    groupIds.set(name, (await api.optionGroups.create({ body: { ...group, name, choices } })).id);
  }
  for (const [category, dishes] of Object.entries(MENU)) {
    const { id: categoryId } = await api.categories.create({
      body: { name: category, station: STATIONS[category] },
    });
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

/** It never closes. Its day turns at midnight, unless that would cut the played evening in two. */
function dayTurnsAt(timeZone: string): string {
  const hour = new Date().toLocaleString('en-GB', { timeZone, hour: '2-digit' });
  return Number(hour) < 4 ? '06:00' : '00:00';
}

export async function openRestaurant(
  api: Api,
  serverUrl: string,
  timeZone: string,
): Promise<Restaurant> {
  const turn = dayTurnsAt(timeZone);
  const hours = WEEKDAYS.map((_, weekday) => ({ weekday, open: turn, close: turn }));
  const { id, queueCode } = await api.stores.create({
    body: { name: 'Juniper Noodle Bar', timeZone, capacity: 40, hours },
  });
  const services = { dineIn: true, takeout: true, delivery: true, reservations: true, queue: true };
  const charges = { taxPercent: 8.875, servicePercent: 12.5, deliveryFeeCents: 350 };
  await api.stores.update({ params: { id }, body: { services, charges } });
  await addMenu(api);
  await api.announcements.create({
    body: {
      title: 'New: chili oil wontons',
      body: 'A small batch each day, until they are gone.',
      published: true,
    },
  });
  const tables: Table[] = [];
  for (const seats of SEATS) {
    tables.push(await api.tables.create({ body: { name: String(tables.length + 1), seats } }));
  }
  const menu = await (await Customer.arrive(serverUrl)).menu(id);
  return {
    api,
    venue: {
      serverUrl,
      storeId: id,
      queueCode: formatCode({ kind: 'queue', id, secret: queueCode }),
      tableCodes: tables.map(({ code }) => formatCode({ kind: 'table', id, secret: code })),
    },
    table: (number) => tables[number - 1] as Table,
    portionsFrom(category, count) {
      const categoryId = menu.categories.find(({ name }) => name === category)?.id;
      const offered = menu.items.filter((dish) => dish.onSale && dish.categoryId === categoryId);
      const picked = Array.from({ length: count }, () => pick(offered));
      return [...new Set(picked)].map((dish) => ({
        itemId: dish.id,
        qty: picked.filter((each) => each === dish).length,
        note: category === 'Drinks' ? undefined : occasionalNote(),
        optionIds: chooseOptions(menu, dish, true),
      }));
    },
  };
}

/** Only once the past is played, whose random carts could ask for more than is left. */
export async function countPortions(api: Api): Promise<void> {
  const { items } = await api.menuItems.list();
  for (const params of items.filter(({ name }) => name === 'Chili oil wontons')) {
    await api.menuItems.update({ params, body: { stock: 8 } });
  }
}
