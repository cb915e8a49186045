import { alreadyUpdated, MINUTE, routes } from '@roq/domain';
import { server } from '@test/fakeServer';
import { touch } from '@test/finger';
import { openKitchen } from '@test/kitchen';
import { anOrder } from '@test/records';
import { pass, tap } from '@test/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { palettes } from '@/theme';

const mockRendered = jest.fn();

// Each card asks for its edge once a render.
jest.mock('./OrderAge', () => {
  const actual = jest.requireActual('./OrderAge');
  return { ...actual, useEdge: (order) => (mockRendered(order.number), actual.useEdge(order)) };
});

const order = (number, changes = {}) =>
  anOrder({ number: String(number), createdAt: new Date().toISOString(), ...changes });
const card = (number) => within(screen.getByTestId(`order-${number}`));

test('an event renders only its own card, and the tick only the ages', async () => {
  const orders = Array.from({ length: 200 }, (_, at) => order(at + 1, { state: 'accepted' }));
  const kitchen = await openKitchen('/orders', orders);
  expect(screen.getAllByTestId(/^order-/).length).toBeLessThan(30);

  mockRendered.mockClear();
  await kitchen.change(orders[2], { state: 'preparing' });
  expect(card(3).getByRole('button', { name: 'Ready' })).toBeEnabled();
  expect(new Set(mockRendered.mock.calls.flat())).toEqual(new Set(['3']));

  mockRendered.mockClear();
  await kitchen.change(order(201, { state: 'accepted' }));
  await kitchen.emit('menuItem', { id: 'other', version: 1, sort: 0, onSale: false });
  const age = card(1).getByText(/^0:\d\d$/).props.children;
  await pass(11_000);
  expect(card(1).queryByText(age)).toBeNull();
  expect(mockRendered).not.toHaveBeenCalled();
});

test('the age turns amber at 6 minutes and red at 12', async () => {
  const aged = (number, minutes) =>
    order(number, {
      state: 'preparing',
      createdAt: new Date(Date.now() - minutes * MINUTE).toISOString(),
    });
  await openKitchen('/orders', [aged(1, 12.1), aged(2, 6.1), aged(3, 5.5)]);
  const { late, accent, quiet } = palettes.light;
  expect(card(1).getByText(/^12:/)).toHaveStyle({ color: late });
  expect(card(2).getByText(/^6:/)).toHaveStyle({ color: accent });
  expect(card(3).getByText(/^5:/)).toHaveStyle({ color: quiet });
});

test('a second tap takes no second step, however soon the server answers', async () => {
  const first = order(1);
  const kitchen = await openKitchen('/orders', [first]);
  server.on(routes.orders.transition, ({ body }) => kitchen.save(first, { state: body.next }));

  for (const gap of [0, 50, 300]) {
    await pass(gap);
    await touch(card(1).getByRole('button'));
  }
  expect(server.sentTo(routes.orders.transition).map(({ body }) => body)).toEqual([
    { expectedState: 'new', next: 'accepted' },
  ]);
  await pass(1000);
  expect(card(1).getByRole('button', { name: 'Start preparing' })).toBeEnabled();
});

test('a step that another device took first says so, and shows what it did', async () => {
  const first = order(1);
  const kitchen = await openKitchen('/orders', [first]);
  server.on(routes.orders.transition, () => {
    throw alreadyUpdated(kitchen.save(first, { state: 'preparing' }));
  });
  await fireEvent.press(card(1).getByRole('button', { name: 'Accept' }));
  await screen.findByText('Already updated');
  await pass(1000);
  expect(card(1).getByRole('button', { name: 'Ready' })).toBeEnabled();
});

test('a cancellation needs a reason, and a failed one keeps it', async () => {
  const first = order(1);
  const kitchen = await openKitchen(`/orders/${first.id}`, [first]);
  const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
  await press('Cancel');
  await fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  await press('Cancel the order');
  await screen.findByText('Give a reason.');
  expect(server.sentTo(routes.orders.transition)).toEqual([]);

  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Burnt ');
  await press('Cancel the order');
  await screen.findByText('The server could not be reached.');
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Burnt ');

  server.on(routes.orders.transition, ({ body }) =>
    kitchen.save(first, {
      state: 'cancelled',
      cancelReason: body.reason,
      archivedAt: new Date().toISOString(),
    }),
  );
  await pass(3000);
  await press('Cancel the order');
  await screen.findByText('It counts in no total.');
  await pass(3000);
  expect(screen.queryByTestId('cancellations')).toBeNull();
});

test.each([
  ['Cancel', 'Cancel the order', 'preparing', 'ready'],
  ['Remove Tea', 'Remove the line', 'preparing', 'ready'],
  ['Write off', 'Write it off', 'ready', 'archived'],
])('the sheet of "%s" stays when another device is first', async (open, confirm, state, next) => {
  const [line] = order(1).lines;
  const first = order(1, { state, lines: [line, { ...line, lineNo: 2, name: 'Tea' }] });
  const kitchen = await openKitchen(`/orders/${first.id}`, [first]);
  await tap(open);
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Burnt');
  await kitchen.change(first, { state: next });
  await pass(1000);
  expect(screen.getByText('Already updated')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: confirm })).toBeDisabled();
  await tap('Close');
  expect(screen.queryByText('Already updated')).toBeNull();
});
