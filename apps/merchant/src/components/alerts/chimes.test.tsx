import { MINUTE, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { openKitchen } from '@test/kitchen';
import { aLine, anOrder } from '@test/records';
import { pass, tap } from '@test/renderApp';
import { act, screen } from '@testing-library/react-native';
import { speaker } from '@/device/sound';
import { usePreferences } from '@/state/preferences';

const play = jest.spyOn(speaker, 'play');
const ring = jest.spyOn(speaker, 'ring');
const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();
const lines = (wok, bar) => [
  aLine({ state: wok, station: 'Wok' }),
  aLine({ state: bar, station: 'Bar', lineNo: 2, name: 'Plum soda', qty: 2 }),
];
const round = (changes = {}) =>
  anOrder({
    state: 'accepted',
    lines: lines('waiting', 'waiting'),
    createdAt: inMinutes(0),
    ...changes,
  });
const change = {
  id: 'change',
  station: 'Wok',
  kind: 'changed',
  lineNo: 1,
  was: '2',
  at: inMinutes(0),
};

/** What has been played since this was last asked. */
function heard() {
  const names = play.mock.calls.map(([name]) => name);
  play.mockClear();
  return names;
}

const dropSocket = () => act(() => server.sockets.at(-1).onclose({ code: 1006 }));

beforeEach(() => {
  jest.clearAllMocks();
  usePreferences.setState({ job: 'everything', stations: [] });
});

test.each([
  ['everything', [], ['chime', 'changed', 'up', 'chime', 'chime']],
  ['floor', [], [null, null, 'up', null, null]],
  ['kitchen', ['Wok'], [null, 'changed', null, 'chime', null]],
  ['kitchen', ['Bar'], ['chime', null, null, null, null]],
  ['door', [], [null, null, null, null, 'chime']],
])(
  'a polling device with the job "%s" %j plays its own chimes, once',
  async (job, stations, expected) => {
    usePreferences.setState({ job, stations });
    const category = (station) => ({ id: station, version: 1, sort: 0, station });
    server.on(routes.categories.list, () => page([category('Wok'), category('Bar')]));
    const kitchen = await openKitchen('/more');
    await dropSocket();
    const order = round({ customerId: null, lines: lines('held', 'waiting') });
    const request = {
      id: 'request',
      version: 1,
      state: 'pending',
      name: 'Mei',
      partySize: 2,
      at: inMinutes(90),
    };
    const sounds = [];
    for (const happen of [
      () => kitchen.save(order),
      () => kitchen.save(order, { changes: [change] }),
      () => kitchen.save(order, { lines: lines('held', 'done') }),
      () => kitchen.save(order, { lines: lines('waiting', 'done') }),
      () => server.on(routes.reservations.pending, () => page([request])),
    ]) {
      happen();
      await pass(21_000);
      sounds.push(heard().join() || null);
    }
    expect(sounds).toEqual(expected);
    expect(ring).not.toHaveBeenCalled();

    kitchen.save(anOrder({ number: '2' }));
    await pass(11_000);
    expect([ring.mock.calls.length > 0, heard()]).toEqual([true, []]);
  },
);

test('a staff order that comes by socket, push and poll chimes once', async () => {
  const kitchen = await openKitchen('/more');
  const order = round({ customerId: null });
  await kitchen.change(order);
  await kitchen.push('staff_order', 'Order 1 entered', order.id);
  expect(screen.getByText('Order 1 entered')).toBeOnTheScreen();
  await pass(11_000);
  expect(heard()).toEqual(['chime']);
});

test('a device does not chime for its own step, even when the event outruns the answer', async () => {
  const order = round({ state: 'preparing' });
  const kitchen = await openKitchen('/orders', [order]);
  server.on(routes.orders.transition, async () => {
    const data = kitchen.save(order, { state: 'ready', lines: lines('done', 'done') });
    server.sockets.at(-1).receive({ type: 'order', data });
    await new Promise((resolve) => setTimeout(resolve, 500));
    return data;
  });
  await tap('Ready');
  await pass(11_000);
  expect(screen.getByText('Table 7: 3 dishes ready')).toBeOnTheScreen();
  expect(heard()).toEqual([]);
});

test('an order for later chimes when it is time to cook', async () => {
  await openKitchen('/more', [round({ dueAt: inMinutes(17) })]);
  await pass(30_000);
  expect(heard()).toEqual([]);
  await pass(MINUTE);
  expect(heard()).toEqual(['chime']);
});

test('a floor device opens on the board, and lists what was up before it opened until it is served', async () => {
  usePreferences.setState({ job: 'floor' });
  const orders = ['1', '2'].map((number) =>
    round({ number, table: number, lines: lines('waiting', 'done') }),
  );
  const kitchen = await openKitchen('/', orders);
  expect(screen.getByRole('heading', { name: 'Orders' })).toBeOnTheScreen();
  expect(heard()).toEqual(['up']);
  server.on(routes.orders.markLines, () =>
    kitchen.save(orders[0], { lines: lines('waiting', 'served') }),
  );
  await tap('Served');
  expect(server.sentTo(routes.orders.markLines)).toMatchObject([
    {
      url: '/orders/order-1/mark-lines',
      body: { lineNos: [2], state: 'served', expectedStates: ['done'] },
    },
  ]);
  await tap(/^Table 2: 2 dishes ready/);
  expect(screen.getAllByTestId(/^pass-/)).toHaveLength(1);
});

test('a test alert reaches a polling device by the next poll, once', async () => {
  await openKitchen('/alerts');
  await dropSocket();
  await pass(1000);
  const push = {
    id: 'test',
    title: 'Test alert',
    body: '',
    data: { kind: 'test' },
    createdAt: inMinutes(0),
  };
  server.on(routes.devices.testAlert, () => {
    server.on(routes.devices.testAlerts, () => page([push]));
    return push;
  });
  await tap('Send a test alert');
  await pass(10_000);
  expect(screen.getByText('It came straight from the server.')).toBeOnTheScreen();
  await pass(21_000);
  expect(heard()).toEqual(['alarm']);
});
