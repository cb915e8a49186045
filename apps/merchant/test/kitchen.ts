import { routes, type Order } from '@roq/domain';
import { act } from '@testing-library/react-native';
import { page, server } from './fakeServer';
import { pass, renderApp } from './renderApp';

/** The app on a live socket, with a server that holds these orders. */
export async function openKitchen(url: string, initial: Order[] = []) {
  const orders = new Map(initial.map((order) => [order.id, order]));
  const open = () => [...orders.values()].filter(({ archivedAt }) => !archivedAt);
  server.on(routes.orders.list, () => page(open()));
  server.on(routes.orders.get, ({ url }) => orders.get(url.split('/').at(-1)));
  await renderApp(url);
  const socket = server.sockets.at(-1);
  socket.send = () => socket.receive({ type: 'pong' });
  await act(() => socket.accept());
  await pass(100);

  async function emit(type: string, data: object) {
    await act(() => socket.receive({ type, data }));
    await pass(50);
  }

  /** Changes an order on the server, and tells nobody. */
  function save(order: Order, changes: Partial<Order> = {}) {
    const before = orders.get(order.id);
    const saved = { ...(before ?? order), ...changes, version: (before?.version ?? 0) + 1 };
    orders.set(order.id, saved);
    return saved;
  }

  return {
    emit,
    save,
    change: (order: Order, changes?: Partial<Order>) => emit('order', save(order, changes)),
    push: (kind: string, title: string, orderId?: string) =>
      emit('push', { id: title, title, body: '', data: { kind, orderId } }),
  };
}
