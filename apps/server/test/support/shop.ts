// A store that is open for business, with shorthand for what tests do in it again and again.
import type { Api } from '@roq/client';
import {
  formatCode,
  nextStep,
  type CartLine,
  type MenuItem,
  type OrderState,
  type Services,
} from '@roq/domain';
import { Customer } from '@roq/stand-in';
import type { World } from './world';

export const ALL_ON: Services = {
  dineIn: true,
  takeout: true,
  delivery: true,
  reservations: true,
  queue: true,
};

export function everyDay(open: string, close: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, open, close }));
}

export type ShopOptions = Partial<Parameters<Api['stores']['create']>[0]['body']> & {
  services?: Partial<Services>;
};
type OrderBody = Parameters<Customer['order']>[1];

export function line(dish: Pick<MenuItem, 'id'>, qty = 1, more: Partial<CartLine> = {}): CartLine {
  return { itemId: dish.id, qty, ...more };
}

/** Open around the clock, with every service on and three dishes. */
export async function openShop(world: World, { services = ALL_ON, ...settings }: ShopOptions = {}) {
  const owner = await world.signIn();
  const { api } = owner;
  const { id } = await api.stores.create({
    body: {
      name: 'Juniper Noodle Bar',
      timeZone: world.timeZone,
      capacity: 20,
      hours: everyDay('00:00', '00:00'),
      ...settings,
    },
  });
  const store = await api.stores.update({ params: { id }, body: { services } });
  const category = await api.categories.create({ body: { name: 'Mains' } });

  const addDish = (name: string, priceCents: number, more: Partial<MenuItem> = {}) =>
    api.menuItems.create({
      body: {
        categoryId: category.id,
        name,
        priceCents,
        channels: ['dine_in', 'takeout', 'delivery'],
        ...more,
      },
    });
  const dishes = {
    noodles: await addDish('Beef noodle soup', 1250),
    dumplings: await addDish('Pork dumplings', 900),
    tea: await addDish('Jasmine tea', 350),
  };
  const customer = (name?: string) =>
    Customer.arrive(world.url, { name, pushToken: `push-${crypto.randomUUID()}` });
  const queueCode = formatCode({ kind: 'queue', id, secret: store.queueCode });

  return {
    id,
    store,
    owner,
    /** The owner's. */
    api,
    category,
    dishes,
    queueCode,
    addDish,
    customer,

    async addStaff() {
      const staff = await world.signIn();
      const invite = await api.invites.create({ body: { email: staff.email } });
      return {
        ...staff,
        member: await staff.api.invites.accept({ body: { inviteId: invite.id } }),
      };
    },

    /** One bowl of noodles to take out, from a new customer, unless told otherwise. */
    async order(body: Partial<OrderBody> = {}, by?: Customer) {
      const deliveryAddress = body.channel === 'delivery' ? '12 Harbour Road' : undefined;
      return (by ?? (await customer())).order(id, {
        channel: 'takeout',
        deliveryAddress,
        lines: [line(dishes.noodles)],
        ...body,
      });
    },

    /** Steps an order forward until it is in `state`. */
    async advance({ id: orderId }: { id: string }, state: OrderState) {
      const params = { id: orderId };
      let order = await api.orders.get({ params });
      while (order.state !== state) {
        order = await api.orders.transition({
          params,
          body: { expectedState: order.state, next: nextStep(order)!.next },
        });
      }
      return order;
    },

    async takeNumber(partySize = 2, by?: Customer) {
      return (by ?? (await customer())).takeNumber(queueCode, partySize);
    },

    /** A walk-in who has been called and served. */
    async servedParty(partySize = 2, tableId?: string) {
      const params = { id: (await api.tickets.create({ body: { partySize } })).id };
      await api.tickets.transition({ params, body: { expectedState: 'waiting', next: 'called' } });
      return api.tickets.transition({
        params,
        body: { expectedState: 'called', next: 'served', tableId },
      });
    },
  };
}

export type Shop = Awaited<ReturnType<typeof openShop>>;
