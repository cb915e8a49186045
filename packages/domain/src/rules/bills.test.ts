import fc from 'fast-check';
import { expect, test } from 'vitest';
import { billTotals, shareOut, splitEvenly, splitTotals } from './bills';

const charges = { taxPercent: 8.875, servicePercent: 12.5, deliveryFeeCents: 0 };
const dinner = (subtotalCents: number, percent: number, currency: string) =>
  billTotals(
    { channel: 'dine_in', charges, subtotalCents, discount: { percent, cents: null, reason: '' } },
    currency,
  );

test('each step rounds half up, to the smallest unit that the currency shows', () => {
  expect(Object.values(dinner(4550, 10, 'USD'))).toEqual([4550, 455, 512, 0, 409, 5016]);
  expect(dinner(1005, 10, 'USD').discountCents).toBe(101);
  expect(Object.values(dinner(455_000, 10, 'IDR'))).toEqual([
    455_000, 45_500, 51_200, 0, 40_900, 501_600,
  ]);
  expect(dinner(198_000_000_000_004, 0, 'USD').serviceCents).toBe(24_750_000_000_001);
});

test('a share-out gives the spare units to the largest remainders', () => {
  expect(splitEvenly(1000, 3, 'USD')).toEqual([334, 333, 333]);
  expect(splitEvenly(100_000, 3, 'IDR')).toEqual([33_400, 33_300, 33_300]);
  expect(shareOut(10, [1, 2, 0], 'USD')).toEqual([3, 7, 0]);
});

test('the sides of a split sum to the whole, and none is below nothing', () => {
  const cents = fc.nat(20_000);
  fc.assert(
    fc.property(
      cents,
      cents,
      fc.nat(100),
      fc.constantFrom('USD', 'IDR'),
      (a, b, percent, currency) => {
        const whole = dinner(a + b, percent, currency);
        const [rest, part] = splitTotals(whole, b, currency);
        for (const field of Object.keys(whole) as (keyof typeof whole)[]) {
          expect(rest[field] + part[field]).toBe(whole[field]);
          expect(Math.min(rest[field], part[field])).toBeGreaterThanOrEqual(0);
        }
      },
    ),
    { seed: 12, numRuns: 2000 },
  );
});
