// Nothing that stops a service may look like a quiet night.
import { Refusal, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { aMe, anOrder, aStatus, aStore } from '@test/records';
import { pass, renderApp } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';

const never = () => new Promise(() => undefined);

test('an order on the first page rings while the next is still loading', async () => {
  server.on(routes.orders.list, ({ query }) =>
    query.cursor ? never() : { items: [anOrder()], nextCursor: 'more' },
  );
  await renderApp('/more');
  await screen.findByText('1 new order');
});

test('orders that fail to load are neither empty nor Live, and one from the socket rings', async () => {
  server.on(routes.orders.list, () => {
    throw new Refusal('internal', 'Something went wrong.');
  });
  await renderApp('/orders');
  await act(() => server.sockets[0].accept());
  await pass(4_900);
  await act(() => server.sockets[0].receive({ type: 'pong' }));
  await pass(4_000);
  expect(screen.getByText('Orders could not be loaded')).toBeOnTheScreen();
  expect(screen.getByText('Not updated')).toBeOnTheScreen();
  expect(screen.queryByText('Live')).toBeNull();
  expect(screen.queryByText(/^No .*orders/)).toBeNull();

  const order = anOrder();
  await act(() => server.sockets[0].receive({ type: 'order', data: order }));
  await screen.findByText('1 new order');

  server.on(routes.orders.list, () => page([order]));
  await act(() => server.sockets[0].receive({ type: 'ready' }));
  await screen.findByText('Live');
});

test('a board that was empty does not say so once its list fails', async () => {
  await renderApp('/orders');
  await screen.findByText(/^No .*orders/);
  server.on(routes.orders.list, () => {
    throw new Refusal('internal', 'Something went wrong.');
  });
  await pass(15_000);
  expect(screen.getByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.queryByText(/^No .*orders/)).toBeNull();
});

test('the Dashboard warns the owner of the disk, and is not Open while paused', async () => {
  const store = aStore({
    pausedUntil: '2099-01-01T00:00:00.000Z',
    pauseCovers: ['orders', 'queue'],
  });
  server.on(routes.auth.me, () => ({ ...aMe(), store }));
  server.on(routes.system.warnings, () => page([{ kind: 'disk_low', title: 'Disk', detail: '' }]));
  await renderApp();
  await screen.findByText('Disk');
  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.queryByText('Open')).toBeNull();
  expect(screen.getByText(/^Orders and queue numbers paused until/)).toBeOnTheScreen();
});

test('a closing that is days away names its day', async () => {
  const offsets = [{ from: '2030-01-01T00:00:00.000Z', minutes: 0 }];
  server.on(routes.stores.status, () =>
    aStatus({ now: '2031-01-07T12:00:00.000Z', closesAt: '2031-01-11T00:00:00.000Z', offsets }),
  );
  await renderApp();
  await screen.findByText(/until Sat 11 Jan, 00:00$/);
});
