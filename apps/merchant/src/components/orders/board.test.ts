import { aBill, aLine, anOrder } from '@test/records';
import { arrangeCards, searchOrders, typedOrderNumber, waitingSince } from './board';
import { amountOwed } from './useAmountOwed';

const at = (minute) => `2027-01-08T12:0${minute}:00.000Z`;
const order = (number, changes = {}) =>
  anOrder({ number: String(number), createdAt: at(number % 10), ...changes });
const numbers = (orders) => orders.map(({ number }) => Number(number));

test('new orders lead, and the oldest comes first otherwise', () => {
  const orders = [
    order(4),
    order(3, { state: 'ready' }),
    order(2),
    order(1, { state: 'accepted' }),
  ];
  expect(numbers(arrangeCards(orders, orders))).toEqual([2, 4, 1, 3]);
});

test('the promised time sorts, and not the time of ordering', () => {
  const orders = [
    order(1, { state: 'accepted', dueAt: at(9) }),
    order(2, { state: 'accepted', dueAt: at(5) }),
  ];
  expect(numbers(arrangeCards(orders, orders))).toEqual([2, 1]);
});

test('under a finger no card moves or leaves, and an arrival goes last', () => {
  const before = [order(1, { state: 'ready' }), order(2), order(3)];
  const now = [order(2, { state: 'accepted' }), order(3), order(4)];
  expect(numbers(arrangeCards(before, now))).toEqual([2, 3, 1, 4]);
});

test.each([
  [' 12 ', '12'],
  ['#12', '12'],
  ['No. 012', '12'],
  ['１２', '12'],
  ['١٢', '12'],
  ['12a', null],
  ['', null],
])('%j is read as order %j', (typed, number) => {
  expect(typedOrderNumber(typed)).toBe(number);
});

test('search goes by number, table or name', () => {
  const orders = [
    order(2, { table: '7' }),
    order(12, { table: 'Patio 2' }),
    order(21, { channel: 'takeout', table: null, customerName: 'Zoë 牛' }),
  ];
  const found = (query) => numbers(searchOrders(orders, query));
  expect(found('2')).toEqual([2, 12]);
  expect(found('#2')).toEqual([2]);
  expect(found('TABLE 7')).toEqual([2]);
  expect(found('patio')).toEqual([12]);
  expect(found('zoe')).toEqual([21]);
  expect(found('牛')).toEqual([21]);
  expect(found('1')).toEqual([]);
});

test.each([
  ['a new order, when it was placed', { state: 'new' }, 1],
  [
    'fired mains, when they were fired',
    { lines: [aLine({ state: 'served' }), aLine({ since: at(7) })] },
    7,
  ],
  ['a dish that is up, when it was done', { lines: [aLine({ state: 'done', since: at(6) })] }, 6],
  [
    'an order for later, when it was time to cook',
    { dueAt: at(9), lines: [aLine({ since: at(1) })] },
    4,
  ],
  [
    'a ready takeout, when it was ready',
    {
      channel: 'takeout',
      lines: [aLine({ state: 'done' })],
      history: [{ state: 'ready', at: at(8) }],
    },
    8,
  ],
])('the clock starts for %s', (_, changes, minute) => {
  expect(waitingSince(order(1, { state: 'preparing', ...changes }), 5)).toBe(at(minute));
});

test('an order owes its part of the charges, and nothing for what is on the house', () => {
  const taxed = aBill({ subtotalCents: 1250, taxCents: 125, totalCents: 1375 });
  const shared = aBill({ subtotalCents: 5000, taxCents: 500, totalCents: 5500 });
  const free = aLine({ shares: [{ billId: 'bill-1', qty: 1, compReason: 'Cold' }] });
  expect(amountOwed(order(1), [taxed], 'USD')).toBe(1375);
  expect(amountOwed(order(1), [shared], 'USD')).toBe(1375);
  expect(amountOwed(order(1, { lines: [free] }), [shared], 'USD')).toBe(0);
});
