import { alreadyUpdated, MINUTE, routes } from '@roq/domain';
import { page, server } from '@test/fakeServer';
import { touch } from '@test/finger';
import { openKitchen } from '@test/kitchen';
import { phone } from '@test/native/phone';
import { aBill, aLine, anOrder } from '@test/records';
import { pass, tap } from '@test/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { palettes } from '@/theme';

const mockRendered = jest.fn();

// Each card asks for its edge once a render.
jest.mock('./OrderAge', () => {
  const actual = jest.requireActual('./OrderAge');
  return { ...actual, useEdge: (order) => (mockRendered(order.number), actual.useEdge(order)) };
});

const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE).toISOString();
const order = (number, changes = {}) =>
  anOrder({
    number: String(number),
    createdAt: inMinutes(0),
    lines: [aLine({ since: inMinutes(0) })],
    ...changes,
  });
const card = (number) => within(screen.getByTestId(`order-${number}`));

test('an event renders only its own card, and the tick only the ages', async () => {
  const orders = Array.from({ length: 200 }, (_, at) =>
    order(at + 1, { state: 'accepted', dueAt: inMinutes(10 + at / 100) }),
  );
  const kitchen = await openKitchen('/orders', orders);
  expect(screen.getAllByTestId(/^order-/).length).toBeLessThan(30);
  // The kitchen's cards are built meanwhile, and are counted too.
  for (let step = 0; step < 20; step++) await pass(250);

  mockRendered.mockClear();
  await kitchen.change(orders[2], { state: 'preparing' });
  expect(card(3).getByRole('button', { name: 'Ready' })).toBeEnabled();
  expect(new Set(mockRendered.mock.calls.flat())).toEqual(new Set(['3']));

  mockRendered.mockClear();
  await kitchen.change(order(201, { state: 'accepted', dueAt: inMinutes(14) }));
  await kitchen.emit('menuItem', { id: 'other', version: 1, sort: 0, onSale: false });
  const age = card(1).getByText(/^0:\d\d$/).props.children;
  await pass(11_000);
  expect(card(1).queryByText(age)).toBeNull();
  expect(mockRendered).not.toHaveBeenCalled();
});

test('the age turns amber five minutes before the promised time, and red after it', async () => {
  const due = (number, minutes) => order(number, { state: 'preparing', dueAt: inMinutes(minutes) });
  await openKitchen('/orders', [due(1, -0.1), due(2, 4.9), due(3, 5.5)]);
  const { late, accent, quiet } = palettes.light;
  expect(card(1).getByText(/^0:/)).toHaveStyle({ color: late });
  expect(card(2).getByText(/^0:/)).toHaveStyle({ color: accent });
  expect(card(3).getByText(/^0:/)).toHaveStyle({ color: quiet });
});

test('a card says Later, Paid, Packed or an earlier day, and a served round has none', async () => {
  const cooked = (state) => ({ lines: [aLine({ state })] });
  await openKitchen('/orders', [
    order(1, { state: 'accepted', dueAt: inMinutes(17) }),
    order(2, { state: 'ready', paid: true, ...cooked('served') }),
    order(3, { date: '2020-01-02' }),
    order(4, { state: 'ready', sittingId: 'party', ...cooked('served') }),
    order(5, { state: 'preparing', channel: 'delivery', ...cooked('done') }),
  ]);
  const shown = () => screen.getAllByTestId(/^order-/).map(({ props }) => props.testID);
  expect(shown().sort()).toEqual(['order-1', 'order-2', 'order-3', 'order-5']);
  expect(screen.getByRole('heading', { name: 'Later' })).toBeOnTheScreen();
  expect(card(2).getByText('Paid')).toBeOnTheScreen();
  expect(card(2).getByRole('button', { name: 'Hand over' })).toBeEnabled();
  expect(card(3).getByText(/^Thu 2 Jan/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Tables' })).toBeNull();
  await pass(MINUTE + 2000);
  expect(screen.queryByText('Later')).toBeNull();

  expect(card(5).getByText('Packed')).toBeOnTheScreen();
  expect(card(5).getByRole('button', { name: 'Out for delivery' })).toBeEnabled();
});

test("a stranger's round shows the running bill, and can start a new party", async () => {
  const round = order(1, { sittingId: 'party', newcomer: true });
  const bill = aBill({ sittingId: 'party', subtotalCents: 3650, totalCents: 3650 });
  server.on(routes.bills.list, () => page([bill]));
  const kitchen = await openKitchen('/orders', [round]);
  const steps = [{ kind: 'moved', text: 'Moved to a new party', at: round.createdAt, before: {} }];
  server.on(routes.orders.newParty, () => kitchen.save(round, { newcomer: false, steps }));
  expect(card(1).getByText(/already owes \$24\.00/)).toBeOnTheScreen();
  await tap('New party');
  await screen.findByRole('button', { name: 'Undo' });
  expect(card(1).getAllByRole('button')).toHaveLength(1);
});

test('the phone number is dialled without its spaces and its extension', async () => {
  const first = order(1, { phone: '+1 (555) ０10-2030 ext. 4' });
  await openKitchen(`/orders/${first.id}`, [first]);
  await tap(/^Call /);
  expect(phone.opened).toEqual(['tel:+15550102030']);
});

test('the order that took the last portion gets no warning, and one that lacks its dish does', async () => {
  const kitchen = await openKitchen('/orders', [order(1)]);
  const dish = { id: 'dish', sort: 0, onSale: false };
  await kitchen.emit('menuItem', { ...dish, version: 1, offSaleReason: 'sold_out' });
  expect(screen.queryByText(/sold out/)).toBeNull();
  await kitchen.emit('menuItem', { ...dish, version: 2, offSaleReason: 'taken_off' });
  await screen.findByText('This dish is now sold out');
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
  ['Write off', 'Write it off', 'ready', 'archived'],
])('the sheet of "%s" stays when another device is first', async (open, confirm, state, next) => {
  const first = order(1, { state });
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
