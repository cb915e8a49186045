// A restaurant in service, driven through the public API of a server that may be failing.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError, createApi, hasCode, type Api } from '@roq/client';
import { smallPhoto } from '../support/photos';
import type { Roq } from '../support/process';
import { ALL_ON, everyDay } from '../support/shop';

const OWNER = 'owner@example.com';

const apiAt = (url: string, token: string | null = null) =>
  createApi({ baseUrl: () => url, token: () => token });

/** Signs in with the code that the server prints. */
export async function signIn(server: Roq) {
  const url = await server.url();
  await apiAt(url).auth.requestCode({ body: { email: OWNER } });
  const code = await server.printed(/Subject:.*?\b(\d{6})\b/);
  return (await apiAt(url).auth.verifyCode({ body: { email: OWNER, code } })).token;
}

export type Shop = Awaited<ReturnType<typeof openShop>>;

export async function openShop(url: string, token: string) {
  const api = apiAt(url, token);
  const hours = everyDay('00:00', '00:00');
  const { id } = await api.stores.create({
    body: { name: 'Noodle Bar', timeZone: 'UTC', capacity: 40, hours },
  });
  const store = await api.stores.update({ params: { id }, body: { services: ALL_ON } });
  const category = await api.categories.create({ body: { name: 'Noodles' } });
  const dish = await api.menuItems.create({
    body: { categoryId: category.id, name: '牛肉麵🍜', priceCents: 1250, channels: ['takeout'] },
  });
  return { url, token, api, store, dish };
}

export async function addPhoto({ api, dish }: Shop) {
  const { url } = await api.media.upload({ body: smallPhoto });
  await api.menuItems.update({ params: { id: dish.id }, body: { photoUrl: url } });
  return url;
}

export function cart({ dish }: Shop, note?: string) {
  return { channel: 'takeout' as const, note, lines: [{ itemId: dish.id, qty: 2 }] };
}

/** Repeats a request until the server answers it, as a device does. */
export async function insist<T>(request: () => Promise<T>): Promise<T> {
  for (;;) {
    try {
      return await request();
    } catch (error) {
      const outage = hasCode(error, 'unreachable') || (error as ApiError).status === 503;
      if (!outage) throw error;
      await sleep(50);
    }
  }
}

/** A conflict on a repeated change means that an earlier, unanswered try went through. */
function change(request: () => Promise<unknown>) {
  let tries = 0;
  return insist(() => (tries++, request())).catch((error) => {
    if (!(error instanceof ApiError && error.status === 409 && tries > 1)) throw error;
  });
}

export type Visit = Awaited<ReturnType<typeof visit>>;

/** One customer queues, is served, spends and collects an order, each step acknowledged. */
export async function visit(shop: Shop, spendCents: number) {
  const { api, store } = shop;
  const pushToken = `phone-${randomUUID()}`;
  const session = await insist(() => api.customer.startSession({ body: { pushToken } }));
  const { customer } = apiAt(shop.url, session.token);
  const once = { params: { id: store.id }, idempotencyKey: randomUUID() };

  const code = `q:${store.id}:${store.queueCode}`;
  const ticket = await insist(() => customer.takeTicket({ ...once, body: { code, partySize: 2 } }));
  const order = await insist(() => customer.placeOrder({ ...once, body: cart(shop) }));

  const ofTicket = { params: { id: ticket.id } };
  for (const [expectedState, next] of [
    ['waiting', 'called'],
    ['called', 'served'],
  ] as const) {
    await change(() => api.tickets.transition({ ...ofTicket, body: { expectedState, next } }));
  }
  await change(() =>
    api.tickets.setSpend({ ...ofTicket, body: { spendCents, expectedSpendCents: null } }),
  );

  const ofOrder = { params: { id: order.id } };
  for (const [expectedState, next] of [
    ['new', 'accepted'],
    ['accepted', 'preparing'],
    ['preparing', 'ready'],
  ] as const) {
    await change(() => api.orders.transition({ ...ofOrder, body: { expectedState, next } }));
  }
  await change(() => api.orders.checkout({ ...ofOrder, body: { expectedState: 'ready' } }));

  return { pushToken, orderId: order.id, ticketId: ticket.id, spendCents };
}

/** What the server holds of a visit. Of a whole one, this equals `whole(visit)`. */
export async function recorded(api: Api, { orderId, ticketId }: Visit) {
  const order = await api.orders.get({ params: { id: orderId } });
  const ticket = await api.tickets.get({ params: { id: ticketId } });
  return {
    states: order.history.map(({ state }) => state),
    totalCents: order.totalCents,
    ticket: ticket.state,
    spends: ticket.spendHistory.map(({ toCents }) => toCents),
  };
}

export function whole({ spendCents }: Visit) {
  return {
    states: ['new', 'accepted', 'preparing', 'ready', 'completed', 'archived'],
    totalCents: 2500,
    ticket: 'served',
    spends: [spendCents],
  };
}
