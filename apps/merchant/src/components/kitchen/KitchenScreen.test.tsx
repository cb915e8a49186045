import { isoOf, routes } from '@roq/domain';
import { server } from '@test/fakeServer';
import { touch } from '@test/finger';
import { openKitchen } from '@test/kitchen';
import { aLine, anOrder } from '@test/records';
import { pass } from '@test/renderApp';
import { screen, within } from '@testing-library/react-native';

const mockRendered = jest.fn();

// Each card asks for its unconfirmed ticks once a render.
jest.mock('@/api/unconfirmedMarks', () => {
  const actual = jest.requireActual('@/api/unconfirmedMarks');
  return {
    ...actual,
    useShownOrder: (order) => (mockRendered(order.number), actual.useShownOrder(order)),
  };
});

const lines = (...states) =>
  states.map((state, index) => aLine({ state, lineNo: index + 1, name: `Dish ${index + 1}` }));
const order = (number, changes = {}) =>
  anOrder({
    number: String(number),
    state: 'accepted',
    lines: lines('waiting', 'waiting'),
    ...changes,
  });
const card = (number) => within(screen.getByTestId(`kitchen-${number}`));
const dish = (number, lineNo) =>
  card(number).getByRole('checkbox', { name: new RegExp(`Dish ${lineNo}`) });
const marksSent = () =>
  server.sentTo(routes.orders.markLines).map(({ body }) => [body.lineNos, body.state]);

/** Past the moment in which a control that has just come ignores a tap. */
async function openView(orders) {
  const kitchen = await openKitchen('/kitchen', orders);
  await pass(1000);
  return kitchen;
}

test('with 60 orders, a tick shows before the answer, and renders only its own order', async () => {
  const orders = Array.from({ length: 60 }, (_, at) => order(at + 1, { dueAt: isoOf(at) }));
  const kitchen = await openView(orders);
  expect(screen.getAllByTestId(/^kitchen-/).length).toBeGreaterThan(3);
  let answer;
  server.on(routes.orders.markLines, () => new Promise((resolve) => (answer = resolve)));

  mockRendered.mockClear();
  await touch(dish(2, 1));
  expect(dish(2, 1)).toBeChecked();
  const ticked = kitchen.save(orders[1], { state: 'preparing', lines: lines('done', 'waiting') });
  await kitchen.emit('order', ticked);
  answer(ticked);
  await pass(11_000);
  expect(dish(2, 1)).toBeChecked();
  expect(new Set(mockRendered.mock.calls.flat())).toEqual(new Set(['2']));
});

test('a double tap ticks once, and a tick that gets no answer is taken back and told', async () => {
  await openView([order(1)]);
  await touch(dish(1, 1));
  await touch(dish(1, 1));
  expect(marksSent()).toEqual([[[1], 'done']]);
  expect(screen.getByText('The server could not be reached.')).toBeOnTheScreen();
  expect(dish(1, 1)).not.toBeChecked();
});

test('a finished order keeps its place under the finger, then leaves, and can be recalled', async () => {
  const first = order(1, { lines: lines('waiting', 'waiting', 'served') });
  const kitchen = await openView([first, order(2)]);
  server.on(routes.orders.markLines, ({ body: { state } }) =>
    kitchen.save(first, {
      state: state === 'done' ? 'ready' : 'preparing',
      lines: lines(state, state, 'served'),
    }),
  );
  await touch(card(1).getByRole('button', { name: 'Done' }));
  expect(card(1).getByRole('button', { name: 'Done' })).toBeDisabled();
  await pass(2000);
  expect(screen.queryByTestId('kitchen-1')).toBeNull();

  await touch(screen.getByRole('button', { name: 'Recall Table 7' }));
  expect(dish(1, 2)).not.toBeChecked();
  expect(marksSent()).toEqual([
    [[1, 2], 'done'],
    [[1, 2], 'waiting'],
  ]);
});

test('a tap aimed at Done does not dismiss the change that has just come', async () => {
  const first = order(1);
  const kitchen = await openView([first]);
  const removal = {
    id: 'removal',
    station: 'Kitchen',
    kind: 'removed',
    lineNo: 3,
    was: '1× Mapo tofu',
    at: first.createdAt,
  };
  await kitchen.change(first, { changes: [removal] });
  await touch(card(1).getByRole('button'));
  expect(server.sentTo(routes.orders.acknowledge)).toEqual([]);
  expect(card(1).getByLabelText('Removed: 1× Mapo tofu')).toBeOnTheScreen();

  await pass(1000);
  server.on(routes.orders.acknowledge, () => kitchen.save(first, { changes: [] }));
  await touch(card(1).getByRole('button', { name: 'Seen' }));
  expect(server.sentTo(routes.orders.acknowledge)[0].body).toEqual({ changeIds: ['removal'] });
  expect(card(1).getByRole('button', { name: 'Done' })).toBeEnabled();
});

test('a name written right to left is kept apart from the next count', async () => {
  const named = ['كبسة', 'Soup'].map((name, at) => aLine({ lineNo: at + 1, itemId: name, name }));
  await openView([order(1, { lines: named })]);
  expect(screen.getByTestId('to-cook')).toHaveTextContent(/1 \u200e\u2068كبسة\u2069/);
});
