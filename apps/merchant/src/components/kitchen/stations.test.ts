import { aLine, anOrder } from '@test/records';
import {
  isInKitchen,
  kitchenSequence,
  recentlyFinished,
  stationsInUse,
  stationsOf,
} from './stations';
import { dishesToCook } from './toCook';

const at = (minute) => `2027-01-08T12:0${minute}:00.000Z`;
const order = (number, lines, changes = {}) =>
  anOrder({
    number: String(number),
    state: 'preparing',
    lines: lines.map((line, index) => aLine({ lineNo: index + 1, ...line })),
    ...changes,
  });

test("an order leaves the bar's screen when the bar has finished, unless it has news", () => {
  const lines = [{ station: 'Bar', state: 'done' }, { station: 'Wok' }, { station: null }];
  expect(isInKitchen(order(1, lines), ['Bar'])).toBe(false);
  expect(isInKitchen(order(1, lines), ['Wok'])).toBe(true);
  expect(isInKitchen(order(1, lines, { changes: [{ station: 'Bar' }] }), ['Bar'])).toBe(true);
  expect(isInKitchen(order(1, [{ station: null }], { state: 'new' }), [])).toBe(false);
});

test('a renamed station keeps its open lines, and then leaves its device on all stations', () => {
  const menu = [{ station: 'Grill' }, { station: null }, { station: 'Grill' }];
  expect(stationsOf(menu, [order(1, [{ station: 'Wok' }])])).toEqual(['Grill', 'Wok']);
  expect(stationsInUse(['Wok'], stationsOf(menu, []))).toEqual([]);
});

test('what is cooking comes by its due time, before the new, the held and those for later', () => {
  const orders = [
    order(1, [{}], { dueAt: at(1) }),
    order(2, [{ state: 'held' }], { dueAt: at(2) }),
    order(3, [{}], { state: 'new' }),
    order(4, [{}], { dueAt: at(9) }),
    order(5, [{}], { dueAt: at(4) }),
  ];
  const sorted = orders.sort(kitchenSequence([], ['order-1']));
  expect(sorted.map(({ number }) => number).join('')).toBe('54321');
});

test('a recall brings back the last course, and no order that has left the building', () => {
  const starter = { state: 'served', since: at(1) };
  const finished = recentlyFinished(
    [
      order(1, [starter, { state: 'done', since: at(4) }, { state: 'done', since: at(5) }]),
      order(2, [starter, { state: 'served', since: at(7) }], { state: 'ready' }),
      order(3, [{ state: 'done', since: at(8) }], { state: 'out_for_delivery' }),
      order(4, [{ state: 'done', since: at(9) }, {}]),
    ],
    [],
  );
  expect(
    finished.map(({ order, lines }) => [order.number, lines.map(({ lineNo }) => lineNo)]),
  ).toEqual([
    ['2', [2]],
    ['1', [2, 3]],
  ]);
});

test('To cook sums what is waiting here, and never folds options or a note into the plain ones', () => {
  const large = { id: 'large', name: 'Large' };
  const hot = { id: 'hot', name: 'Hot' };
  const dish = (itemId, qty, more = {}) => ({ itemId, name: itemId, qty, ...more });
  const dishes = dishesToCook(
    [
      order(1, [dish('rice', 1), dish('soup', 2), dish('soup', 51, { options: [large, hot] })]),
      order(2, [dish('soup', 1), dish('tea', 1, { station: 'Bar' })], { note: 'No peanuts' }),
      order(3, [dish('soup', 1, { options: [hot, large] })]),
      order(4, [dish('soup', 9, { state: 'done' }), dish('soup', 9, { state: 'held' })]),
    ],
    ['Kitchen'],
  );
  expect(dishes).toMatchObject([
    {
      name: 'soup',
      qty: 55,
      variants: [
        { qty: 2, options: '', note: '', orderNumbers: ['1'] },
        { qty: 52, options: 'Large · Hot', orderNumbers: ['1', '3'] },
        { qty: 1, note: 'No peanuts', orderNumbers: ['2'] },
      ],
    },
    { name: 'rice', qty: 1 },
  ]);
});
