import { workOut } from './paymentParts';

const amounts = (typed, total, currency = 'USD') =>
  workOut(
    typed.map((text) => ({ method: 'card', typed: text })),
    total,
    currency,
  ).map(({ cents, error }) => error ?? cents);

test('what nobody has typed is shared evenly', () => {
  expect(amounts([undefined, undefined, undefined], 1000)).toEqual([334, 333, 333]);
  expect(amounts([undefined, '2,5', undefined], 1001)).toEqual([376, 250, 375]);
  expect(amounts([undefined, undefined], 1001, 'JPY')).toEqual([501, 500]);
});

test('an amount above the bill leaves nothing for the others, and one that is unclear says why', () => {
  expect(amounts(['12', undefined], 1000)).toEqual([1200, 0]);
  expect(amounts(['1.234', undefined], 1000)[0]).toMatch(/two ways/);
});
