import { alreadyUpdated, routes } from '@roq/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { page, server } from '@test/fakeServer';
import { anOrder, aTicket } from '@test/records';
import { pass } from '@test/renderApp';
import { act, renderHook } from '@testing-library/react-native';
import { toast } from '@/lib/toast';
import { beginSession } from '@/state/session';
import { api } from '@/sync/client';
import { applyEvent } from '@/sync/events';
import { keepOfflineCopy, restoreOfflineCopy } from '@/sync/offlineCopy';
import { queryClient, refetchEverything } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { useOpenOrders, useTickets } from './lists';
import { useAction } from './useAction';

const [first, second, third] = ['1', '2', '3'].map((number) => anOrder({ number }));
const accepted = { ...first, state: 'accepted', version: 2 } as const;
const wrapper = ({ children }) => (
  <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
);
const hear = (data) => act(async () => applyEvent({ type: 'order', data }));

async function watch(hook) {
  const { result } = await renderHook(hook, { wrapper });
  await pass(1);
  return result;
}

async function watchOrders(orders) {
  server.on(routes.orders.list, () => page(orders));
  return watch(() => useOpenOrders().data);
}

beforeEach(() => {
  jest.useFakeTimers();
  beginSession('token');
});

test('every page is read', async () => {
  server.on(routes.orders.list, ({ query }) =>
    query.cursor ? page([second]) : { items: [first], nextCursor: 'more' },
  );
  expect((await watch(() => useOpenOrders().data)).current).toEqual([first, second]);
});

test('a slow list undoes nothing that happened while it was on its way', async () => {
  const list = await watchOrders([first, second]);
  let answer;
  server.on(routes.orders.list, () => new Promise((resolve) => (answer = resolve)));
  await pass(10_000);

  await hear(accepted);
  await hear({ ...second, state: 'cancelled', archivedAt: second.createdAt, version: 2 });
  await hear(third);
  answer(page([first, second]));
  await pass(1);
  expect(list.current).toEqual([accepted, third]);
});

test('an order that comes during the very first load is kept', async () => {
  let answer;
  server.on(routes.orders.list, () => new Promise((resolve) => (answer = resolve)));
  const list = await watch(() => useOpenOrders().data);
  await hear(second);
  answer(page([first]));
  await pass(1);
  expect(list.current).toEqual([first, second]);
});

test('a first load that began before the socket was ready is repeated', async () => {
  let answer;
  server.on(routes.orders.list, () => new Promise((resolve) => (answer = resolve)));
  const list = await watch(() => useOpenOrders().data);
  void refetchEverything();
  server.on(routes.orders.list, () => page([first]));
  answer(page([]));
  await pass(1);
  expect(list.current).toEqual([first]);
});

test('repeats and late events make one card, and leave the others untouched', async () => {
  const list = await watchOrders([first, second]);
  const untouched = list.current[1];
  for (const order of [accepted, accepted, first]) await hear(order);
  server.on(routes.orders.list, () => page([accepted, { ...second }]));
  await pass(10_001);
  expect(list.current).toEqual([accepted, second]);
  expect(list.current[1]).toBe(untouched);
});

test('a poll drops an order whose last event was lost, and never revives a removed one', async () => {
  const list = await watchOrders([first]);
  await hear(second);
  await act(async () => applyEvent({ type: 'removed', data: { type: 'order', id: first.id } }));
  await pass(10_001);
  expect(list.current).toEqual([]);
});

test("a change to last week's ticket leaves today's queue alone", async () => {
  const list = await watch(() => useTickets().data);
  const servedAgo = (number, hours) => {
    const closedAt = new Date(Date.now() - hours * 3_600_000).toISOString();
    return aTicket({ number, state: 'served', date: '2020-01-01', closedAt });
  };
  const [lastWeek, lastNight] = [servedAgo(1, 7 * 24), servedAgo(2, 3)];
  await act(async () => [lastWeek, lastNight].map((data) => applyEvent({ type: 'ticket', data })));
  await pass(1);
  expect(list.current).toEqual([lastNight]);
});

test('the last list is there after a restart', async () => {
  const stop = keepOfflineCopy();
  await watchOrders([first]);
  stop();
  queryClient.clear();
  restoreOfflineCopy();
  expect(queryClient.getQueryData(keys.list('order'))).toEqual([first]);
});

describe('a write', () => {
  const useCreate = () =>
    useAction({ send: (body: any, once) => api.orders.create({ body, ...once }), saves: 'order' });

  test('goes once for a double tap, and keeps its key until it is answered', async () => {
    const action = await watch(useCreate);
    const run = () => action.current.run({ note: 'same' });
    await act(() => Promise.all([run(), run()]));
    server.on(routes.orders.create, () => first);
    await act(run);
    await act(run);
    await pass(1);
    const [lost, retry, next, ...more] = server
      .sentTo(routes.orders.create)
      .map(({ headers }) => headers['Idempotency-Key']);
    expect(retry).toBe(lost);
    expect(next).not.toBe(lost);
    expect(more).toEqual([]);
  });

  test("that loses to another device says so, and shows that device's change", async () => {
    const list = await watchOrders([first]);
    const shown = jest.spyOn(toast, 'error');
    server.on(routes.orders.create, () => {
      throw alreadyUpdated(accepted);
    });
    const action = await watch(useCreate);
    await act(() => action.current.run({}));
    await pass(1);
    expect(shown).toHaveBeenCalledWith('Already updated');
    expect(list.current).toEqual([accepted]);
  });
});
