import { Refusal, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { aBill, aLine, aMe, anOrder, aSalesReport, aStatus, aStore, aTicket } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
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
  const lines = [aLine({ state: 'served' })];
  const eaten = anOrder({
    number: '3',
    state: 'ready',
    channel: 'dine_in',
    sittingId: 'party',
    lines,
  });
  const orders = [anOrder({ state: 'preparing' }), eaten];
  server.on(routes.orders.list, () => page(orders));
  await renderApp();
  await act(() => server.sockets[0].accept());
  await screen.findByText('Live');
  await act(() => server.sockets[0].receive({ type: 'order', data: anOrder({ number: '2' }) }));
  await screen.findByLabelText('1 new');
  expect(screen.getByLabelText('1 preparing')).toBeOnTheScreen();
  expect(screen.queryByLabelText('1 ready')).toBeNull();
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
  expect(server.sentTo(routes.stores.update)[1].body.expected).toEqual({
    services: { queue: false },
  });
  expect(screen.getByRole('switch', { name: 'Queue' })).not.toBeChecked();
});

test("at 02:30 the figures are last night's, and at noon nothing is left of it", async () => {
  const hours = [{ weekday: 5, open: '18:00', close: '02:00' }];
  const [friday, saturday] = ['2027-01-08', '2027-01-09'];
  let now = `${saturday}T02:30:00.000Z`;
  const served = { date: saturday, serviceDate: friday, state: 'served', closedAt: now } as const;
  server.on(routes.auth.me, () => ({ ...aMe(), store: aStore({ hours }) }));
  server.on(routes.stores.status, () => aStatus({ now, today: saturday }));
  server.on(routes.tickets.list, () => page([aTicket(served)]));
  server.on(routes.reports.sales, ({ query }) =>
    aSalesReport({ ...query, totalCents: query.to === friday ? 341_280 : 0 }),
  );
  await renderApp();
  await pass(2000);
  await screen.findByText('$3,412.80');
  await screen.findByText('1 served party has no spend');
  expect(server.sentTo(routes.reservations.list).at(-1).query.date).toBe(friday);

  now = `${saturday}T12:00:00.000Z`;
  // Connecting reads the server's clock again.
  await act(() => server.sockets[0].accept());
  await pass(2000);
  await screen.findByText('$0.00');
  expect(screen.queryByText(/no spend/)).toBeNull();
});

test('the takings follow each bill, but are not asked for behind another screen', async () => {
  let totalCents = 1000;
  server.on(routes.reports.sales, ({ query }) => aSalesReport({ ...query, totalCents }));
  await renderApp();
  await act(() => server.sockets[0].accept());
  await screen.findByText('$10.00');
  const payAnother = async () => {
    totalCents += 1000;
    const data = aBill({ id: `bill-${totalCents}`, state: 'paid' });
    await act(() => server.sockets[0].receive({ type: 'bill', data }));
    await pass(1000);
  };
  await payAnother();
  await screen.findByText('$20.00');

  await tap('More', 'tab');
  const asked = server.sentTo(routes.reports.sales).length;
  await payAnother();
  expect(server.sentTo(routes.reports.sales)).toHaveLength(asked);
  await tap(/Dashboard$/, 'link');
  await screen.findByText('$30.00');
});

test('a new owner is offered tables only once dine-in is on', async () => {
  const off = { dineIn: false, takeout: false, delivery: false, reservations: false, queue: false };
  let store = aStore({ services: off });
  server.on(routes.auth.me, () => ({ ...aMe(), store }));
  server.on(routes.stores.update, ({ body }) => {
    store = aStore({
      services: { ...store.services, ...body.services },
      version: store.version + 1,
    });
    return store;
  });
  await renderApp();
  await fireEvent.press(screen.getByRole('switch', { name: 'Takeout' }));
  await pass(1000);
  expect(screen.queryByText(/tables/i)).toBeNull();
  await fireEvent.press(screen.getByRole('switch', { name: 'Dine-in' }));
  await screen.findByText('Set up tables');
});
