import { addDays } from '@roq/domain';
import { dateBars, partySizeBars, shortAmount } from './bars';
import { changeWords, shareFigure } from './figures';

function days(count) {
  return Array.from({ length: count }, (_, index) => ({
    date: addDays('2027-01-06', index + 1 - count),
    totalCents: 1001 * index,
    parties: index,
  }));
}

const sum = (bars) => bars.reduce((total, bar) => total + bar.totalCents, 0);

test.each([
  [7, 'day', 7],
  [31, 'day', 31],
  [32, 'week', 5],
  [182, 'week', 26],
  [365, 'month', 13],
  [1100, 'month', 37],
])('%i days are drawn by %s, with no cent lost', (count, unit, length) => {
  const chart = dateBars(days(count));
  expect(chart.unit).toBe(unit);
  expect(chart.bars).toHaveLength(length);
  expect(sum(chart.bars)).toBe(sum(days(count)));
});

test('the newest week is whole, and a bar names the days that it holds', () => {
  const { bars } = dateBars(days(32));
  expect(bars[0].name).toBe('6 Dec – 9 Dec 2026');
  expect(bars.at(-1).name).toBe('31 Dec 2026 – 6 Jan 2027');
});

test('large parties share a bar', () => {
  const sizes = [2, 8, 40].map((partySize) => ({ partySize, totalCents: 100, parties: 1 }));
  expect(partySizeBars(sizes)).toMatchObject([
    { tick: '2', totalCents: 100 },
    { tick: '8+', totalCents: 200, detail: '2 parties' },
  ]);
});

test.each([
  [14_800, 'USD', '148'],
  [99_970, 'USD', '1k'],
  [1_234_567, 'JPY', '1.2M'],
  [1255, 'KWD', '1.3'],
])('%i %s stands above a bar as %s', (cents, currency, label) => {
  expect(shortAmount(cents, currency)).toBe(label);
});

test('a share is rounded to neither all nor none', () => {
  expect([0, 1 / 300, 299 / 300, 1].map(shareFigure)).toEqual(['0%', '<1%', '99%', '100%']);
});

test('there is no change from nothing', () => {
  expect([changeWords(5, 0), changeWords(150, 100), changeWords(0, 100)]).toEqual([
    null,
    'Up 50%',
    'Down 100%',
  ]);
});
