import { Refusal, routes } from '@roq/domain';
import { pressBack, testOnAndroid } from '@test/backButton';
import { page, server } from '@test/fakeServer';
import { aLine, aMe, anOrder, aStore } from '@test/records';
import { pass, renderApp, tap } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { accountStorage } from '@/device/storage';
import { endSession } from '@/state/session';
import { refreshMe } from '@/sync/queryClient';
import { queryClient } from '@/sync/queryClient';
import { keys } from '@/sync/queryKeys';
import { COUNTER, savedDraft } from './savedDrafts';

const category = { id: 'drinks', name: 'Drinks', station: null, hours: null, sort: 0, version: 1 };
const tea: any = {
  id: '00000000-0000-4000-8000-000000000001',
  version: 1,
  categoryId: category.id,
  name: 'Jasmine tea',
  description: '',
  priceCents: 350,
  channels: ['takeout'],
  optionGroupIds: [],
  onSale: true,
  stock: null,
};

async function press(name: string | RegExp) {
  await fireEvent.press(screen.getByRole('button', { name }));
  await pass(10);
  await pass(500);
}

async function takeAnOrder(dish = tea, hours = null) {
  server.on(routes.categories.list, () => page([{ ...category, hours }]));
  server.on(routes.menuItems.list, () => page([dish]));
  await renderApp('/orders/new?channel=takeout');
  await press(/^Jasmine tea/);
}

it('repeats the very same request after a failure that proves nothing', async () => {
  await takeAnOrder();
  server.on(routes.orders.create, () => {
    throw new Refusal('internal', 'Something went wrong.');
  });
  await press('Send · $3.50');
  expect(screen.getByText('This order may have reached the kitchen')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Increase Jasmine tea' })).toBeDisabled();

  server.on(routes.orders.create, () => anOrder({ state: 'accepted' }));
  await press('Send again');
  const [first, second] = server.sentTo(routes.orders.create);
  expect(second.body).toEqual(first.body);
  expect(second.headers['Idempotency-Key']).toBe(first.headers['Idempotency-Key']);
  expect(savedDraft(COUNTER)).toBeUndefined();
  // The answer was a replay: the server's list says that the order has been closed since.
  expect(queryClient.getQueryData(keys.list('order'))).toEqual([]);
});

it('shows a price that the server had first, and sends the new total under a new key', async () => {
  await takeAnOrder();
  server.on(routes.menuItems.list, () => page([{ ...tea, priceCents: 400, version: 2 }]));
  server.on(routes.orders.create, () => {
    throw new Refusal('price_changed', 'A price has changed.');
  });
  await press('Send · $3.50');
  expect(screen.getByText('Price changed from $3.50 to $4.00 each.')).toBeTruthy();

  await press('Send · $4.00');
  const [first, second] = server.sentTo(routes.orders.create);
  expect(second.body.expectedTotalCents).toBe(400);
  expect(second.headers['Idempotency-Key']).not.toBe(first.headers['Idempotency-Key']);
});

describe('a typed quantity', () => {
  const field = () => screen.getByLabelText('Number of Jasmine tea');

  async function type(text: string) {
    for (let length = 1; length <= text.length; length++) {
      await fireEvent.changeText(field(), text.slice(0, length));
    }
  }

  beforeEach(async () => {
    await takeAnOrder({ ...tea, stock: 46 });
  });

  it.each(['250', '2,5'])('of %s is refused whole, and no part of it is kept', async (text) => {
    await type(text);
    expect(field()).toHaveDisplayValue(text);
    expect(savedDraft(COUNTER).lines[0].qty).toBe(1);
    await fireEvent(field(), 'blur');
    expect(field()).toHaveDisplayValue('1');
  });

  it('above the portions left can be put right in place', async () => {
    await type('47');
    expect(screen.getByText('Jasmine tea: only 46 left.')).toBeTruthy();
    await press('Decrease Jasmine tea');
    expect(screen.getByRole('button', { name: 'Send · $161.00' })).toBeEnabled();
  });
});

it('takes a dish off sale when the hours of its category end', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:59:30Z') });
  await takeAnOrder(
    tea,
    [5, 6].map((weekday) => ({ weekday, open: '07:00', close: '11:00' })),
  );
  expect(screen.getByRole('button', { name: 'Send · $3.50' })).toBeEnabled();
  await pass(31_000);
  expect(screen.getByText('Back tomorrow')).toBeTruthy();
  expect(screen.getByText('Jasmine tea is not available.')).toBeTruthy();
  expect(screen.getByRole('button', { name: /^Send/ })).toBeDisabled();
});

it('offers Cancel when another device has removed the other line unseen', async () => {
  const lines = [aLine(), aLine({ lineNo: 2, name: 'Jasmine tea' })];
  let order = anOrder({ state: 'accepted', lines });
  server.on(routes.orders.get, () => order);
  server.on(routes.orders.removeLine, () => {
    order = { ...order, lines: lines.slice(1), version: 2 };
    throw new Refusal('last_line', 'This is the only line. Cancel the order instead.');
  });
  server.on(routes.orders.transition, () => ({ ...order, state: 'cancelled', version: 3 }));
  await renderApp(`/orders/${order.id}`);
  await pass(500);
  await press(/Jasmine tea/);
  await press('Remove');
  await press('Customer asked');
  expect(screen.getByText('That is all of order 1. Cancel the order? Say why.')).toBeTruthy();
  await press('Customer asked');
  expect(server.sentTo(routes.orders.transition)).toMatchObject([
    { body: { next: 'cancelled', reason: 'Customer asked' } },
  ]);
});

it('wipes drafts at sign-out', async () => {
  await takeAnOrder();
  expect(accountStorage.getString('orderDrafts')).toContain('Jasmine tea');
  await act(async () => endSession());
  expect(savedDraft(COUNTER)).toBeUndefined();
  expect(accountStorage.getString('orderDrafts')).toBeUndefined();
});

it('takes no draft along to another store', async () => {
  await takeAnOrder();
  server.on(routes.auth.me, () => ({ ...aMe(), store: aStore({ id: 'another' }) }));
  await act(refreshMe);
  expect(savedDraft(COUNTER)).toBeUndefined();
});

testOnAndroid('Back leads from the review to the menu', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });
  await takeAnOrder();
  await press(/^Review/);
  expect(screen.getByLabelText('Note for the kitchen')).toBeOnTheScreen();
  await pressBack();
  expect(screen.queryByLabelText('Note for the kitchen')).toBeNull();
  expect(screen.getByRole('button', { name: /^Review/ })).toBeOnTheScreen();
});

it('shows a takeaway counter no dine-in and no tables', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });
  const services = { ...aStore().services, dineIn: false, delivery: false };
  const store = aStore({ services: { ...services, queue: false, reservations: false } });
  server.on(routes.auth.me, () => ({ ...aMe(), store }));
  await renderApp('/more');
  expect(screen.queryByText('Tables')).toBeNull();
  await tap('Orders', 'tab');
  expect(screen.getByRole('tab', { name: /^Takeout/ })).toBeSelected();
  await tap(/^Dine-in/, 'tab');
  await tap('New order');
  expect(screen.getByText('New order')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Dine-in|Table)/)).toBeNull();
});
