import { anOrder } from '@test/records';
import { arrangeCards, searchOrders, typedOrderNumber, waitingSince } from './board';
import { dishesToCook } from './toCook';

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

test('a ready order has waited since it was ready', () => {
  const history = [
    { state: 'new', at: at(1) },
    { state: 'ready', at: at(9) },
  ];
  expect(waitingSince(order(1, { state: 'preparing', history }))).toBe(at(1));
  expect(waitingSince(order(1, { state: 'ready', history }))).toBe(at(9));
});

test('To cook sums each dish, and never folds options or a note into the plain ones', () => {
  const large = { id: 'large', name: 'Large' };
  const hot = { id: 'hot', name: 'Hot' };
  const line = (itemId, qty, more = {}) => ({
    ...{ itemId, name: itemId, qty, note: '', options: [] },
    ...more,
  });
  const dishes = dishesToCook([
    order(3, { lines: [line('tea', 1), line('soup', 1, { options: [hot, large] })] }),
    order(1, { lines: [line('soup', 2), line('soup', 51, { options: [large, hot] })] }),
    order(2, { lines: [line('soup', 1)], note: 'No peanuts' }),
    order(4, { lines: [line('soup', 9)], state: 'ready' }),
  ]);
  expect(dishes).toMatchObject([
    {
      name: 'soup',
      qty: 55,
      since: at(1),
      variants: [
        { qty: 2, options: '', note: '', orderNumbers: ['1'] },
        { qty: 52, options: 'Large · Hot', orderNumbers: ['1', '3'] },
        { qty: 1, note: 'No peanuts', orderNumbers: ['2'] },
      ],
    },
    { name: 'tea', qty: 1 },
  ]);
});
