import { Refusal, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { anOrder, aStatus, aStore } from '@test/records';
import { pass, renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

test("times are the store's, whatever this device's clock and zone say", async () => {
  server.on(routes.stores.status, () =>
    aStatus({
      now: '2031-01-07T23:00:00.000Z',
      open: false,
      closedReason: 'outside_hours',
      nextOpenAt: '2031-01-08T01:00:00.000Z',
      offsets: [{ from: '2030-01-01T00:00:00.000Z', minutes: 540 }],
    }),
  );
  await renderApp();
  await screen.findByText('Closed now (outside hours)');
  await screen.findByText('Opens again 10:00');
});

test('counts and the badge follow the socket', async () => {
  const orders = [anOrder({ state: 'preparing' })];
  server.on(routes.orders.list, () => page(orders));
  await renderApp();
  await act(() => server.sockets[0].accept());
  await screen.findByText('Live');
  await act(() => server.sockets[0].receive({ type: 'order', data: anOrder({ number: '2' }) }));
  await screen.findByLabelText('1 new');
  expect(screen.getByLabelText('1 preparing')).toBeOnTheScreen();
  await screen.findByRole('tab', { name: 'Orders, 1 new' });
});

test('a switch moves at once, shows a spinner while the server is slow, and returns if refused', async () => {
  let refuse;
  server.on(routes.stores.update, () => new Promise((_, reject) => (refuse = reject)));
  await renderApp();
  const queue = () => screen.getByRole('switch', { name: 'Queue' });
  await fireEvent.press(queue());
  await pass(1500);
  expect(queue()).not.toBeChecked();
  expect(screen.getByLabelText('Waiting for the server')).toBeOnTheScreen();

  refuse(new Refusal('rate_limited', 'Too many requests.'));
  await screen.findByText('Too many requests.');
  await pass(10);
  expect(queue()).toBeChecked();
  expect(screen.queryByLabelText('Waiting for the server')).toBeNull();
});

test('three quick taps on a switch reach a slow server one by one', async () => {
  let version = 1;
  server.on(routes.stores.update, async ({ body }) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return aStore({ services: { ...aStore().services, ...body.services }, version: ++version });
  });
  await renderApp();
  const sent = () => server.sentTo(routes.stores.update).map(({ body }) => body.services.queue);
  for (let taps = 0; taps < 3; taps++) {
    await fireEvent.press(screen.getByRole('switch', { name: 'Queue' }));
    await pass(100);
  }
  expect(sent()).toEqual([false]);
  await pass(3000);
  expect(sent()).toEqual([false, true, false]);
  expect(screen.getByRole('switch', { name: 'Queue' })).not.toBeChecked();
});
