import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../limits';
import { CURRENCIES } from './currency';
import { amountText, formatMoney, parseMoney } from './money';

const seeded = { seed: 20270106, numRuns: 2_000 };

describe('a typed amount', () => {
  test.each([
    ['EUR', '12,50', 1250],
    ['EUR', '+1,50', 150],
    ['EUR', '+ €1.50', 150],
    ['EUR', '12.50', 1250],
    ['EUR', '€ 12.5', 1250],
    ['EUR', '12,50 €', 1250],
    ['EUR', ' eur 12,5 ', 1250],
    ['EUR', '1.234,50', 123450],
    ['EUR', '1,234.50', 123450],
    ['EUR', '1 234,50', 123450],
    ['EUR', '1\u202f234,50\u00a0€', 123450],
    ['EUR', '1 234', 123400],
    ['EUR', '1.234.567', 123456700],
    ['CHF', '1’234.50', 123450],
    ['USD', '19.99', 1999],
    ['USD', '1,200', 120000],
    ['EUR', '12,-', 1200],
    ['EUR', '1.200,– €', 120000],
    ['CHF', 'Fr. 12.--', 1200],
    ['IDR', '25.000', 2500000],
    ['IDR', 'Rp 150,000', 15000000],
    ['IDR', 'Rp. 25.000,-', 2500000],
    ['IDR', '25K', 2500000],
    ['COP', '$ 132.000', 13200000],
    ['UZS', '1 000 000 000', 100_000_000_000],
    ['IQD', '2.500', 2500000],
    ['USD', '$.50', 50],
    ['USD', '12.', 1200],
    ['USD', '0', 0],
    ['INR', 'Rs. 1,23,456.50', 12345650],
    ['INR', '१२.५०', 1250],
    ['EGP', '١٢٫٥٠', 1250],
    ['THB', '฿๑๒๐', 12000],
    ['JPY', '980', 980],
    ['JPY', '９８０', 980],
    ['JPY', '1,980', 1980],
    ['JPY', '￥１，９８０', 1980],
    ['JPY', '980円', 980],
    ['VND', '50.000', 50000],
    ['KWD', '1.255', 1255],
    ['KWD', '0,255', 255],
    ['KWD', '1,255.5', 1255500],
    ['USD', '', null],
    ['USD', '  ', null],
  ])('%s %j is %s', (currency, typed, cents) => {
    expect(parseMoney(typed, currency)).toEqual({ ok: true, cents });
  });

  test.each([
    ['USD', '-1', /negative/],
    ['USD', '6/7', /not an amount/],
    ['USD', 'abc', /not an amount/],
    ['USD', '1e3', /not an amount/],
    ['USD', '12 50', /not an amount/],
    ['USD', '1.2.3', /not an amount/],
    ['USD', '1,23,4', /not an amount/],
    ['USD', '.', /not an amount/],
    ['USD', '€12', /not an amount in USD/],
    ['EUR', '1.234', /two ways/],
    ['USD', '12.500', /two ways/],
    ['EUR', '12,500', /two ways/],
    ['USD', '2k', /not an amount/],
    ['IDR', '1.000.000.001', /most allowed/],
    ['KWD', '1,255', /two ways/],
    ['JPY', '980.5', /no decimals/],
    ['USD', '0.125', /only 2 decimals/],
    ['USD', '10000000.01', /most allowed/],
    ['USD', '9'.repeat(400), /most allowed/],
  ])('%s %j is refused, with the cause', (currency, typed, cause) => {
    expect(parseMoney(typed, currency)).toEqual({
      ok: false,
      message: expect.stringMatching(cause),
    });
  });

  test('is read back from both forms in which any currency shows it', () => {
    fc.assert(
      fc.property(fc.constantFrom(...CURRENCIES), fc.nat(LIMITS.spendCents), (currency, cents) => {
        // 2.500 in dinars is thousands, though two and a half would be written alike.
        fc.pre(currency !== 'IQD' || cents >= 1_000_000);
        expect(parseMoney(formatMoney(cents, currency), currency)).toEqual({ ok: true, cents });
        expect(parseMoney(amountText(cents, currency), currency)).toEqual({ ok: true, cents });
      }),
      seeded,
    );
  });

  test('whatever it is, gives a refusal or exactly the digits that were typed', () => {
    const nearMisses = fc.string({ unit: fc.constantFrom(...`0123456789.,' -$`), maxLength: 12 });
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(
        fc.constantFrom('USD', 'JPY', 'KWD'),
        fc.oneof(nearMisses, fc.string({ unit: 'binary' })),
        (currency, typed) => {
          const parsed = parseMoney(typed, currency);
          if (!parsed.ok || parsed.cents === null) return;
          expect(Number.isInteger(parsed.cents) && parsed.cents <= LIMITS.spendCents).toBe(true);
          if (/^[ -~]*$/.test(typed))
            expect(significant(String(parsed.cents))).toBe(significant(typed));
        },
      ),
      { ...seeded, numRuns: 20_000 },
    );
  });
});

test.each([
  ['USD', 123450, '$1,234.50'],
  ['USD', -5, '-$0.05'],
  ['JPY', 1980, '¥1,980'],
  ['IDR', 2500000, 'Rp\u00a025,000'],
  ['IDR', 2500050, 'Rp\u00a025,000.50'],
  ['KWD', 1255, 'KWD\u00a01.255'],
  ['USD', 2 ** 37, '$1,374,389,534.72'],
])('%s %d is shown as %s', (currency, cents, shown) => {
  expect(formatMoney(cents, currency)).toBe(shown);
});
