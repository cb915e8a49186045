import { parseMoney } from '@roq/domain';
import { afterKey, entryOf, ERASE, keyRows } from './amountEntry';

function press(currency, keys, start = entryOf(null, currency)) {
  return keys.reduce((entry, key) => afterKey(entry, key, currency) ?? entry, start).text;
}

test.each([
  ['USD', '86.50', '86.50', 8650],
  ['USD', '.5', '0.5', 50],
  ['USD', '007', '7', 700],
  ['USD', '00', '0', 0],
  ['USD', '1.2.3', '1.23', 123],
  ['USD', '12.345', '12.34', 1234],
  ['USD', '12.500', '12.50', 1250],
  ['USD', '999999999', '9999999', 999_999_900],
  ['KWD', '1.2555', '1.255', 1255],
  ['KWD', '1.255.', '1.255', 1255],
  ['JPY', '1980', '1980', 1980],
])('%s: the keys %s read %s', (currency, keys, text, cents) => {
  expect(press(currency, [...keys])).toBe(text);
  expect(parseMoney(text, currency)).toEqual({ ok: true, cents });
});

test('a currency with no decimals has a double zero in place of the point', () => {
  expect(keyRows('JPY').flat()).not.toContain('.');
  expect(press('JPY', ['00', '3', '00'])).toBe('300');
  expect(keyRows('KWD').flat()).toContain('.');
});

test('a digit replaces an offered amount, and Erase edits it', () => {
  expect(press('USD', ['4'], entryOf(8650, 'USD'))).toBe('4');
  expect(press('USD', [ERASE, '5'], entryOf(8650, 'USD'))).toBe('86.55');
});

test('erasing a zero leaves nothing, which is not recorded', () => {
  expect(parseMoney(press('USD', ['0', ERASE]), 'USD')).toEqual({ ok: true, cents: null });
});

test('keys carry on from a pasted amount', () => {
  expect(press('EUR', ['5', '9'], { text: '€ 1.234,5', offered: false })).toBe('€ 1.234,55');
});

test('rupiah are typed in thousands', () => {
  expect(keyRows('IDR').at(-1)).toEqual(['000', '0', ERASE]);
  expect(press('IDR', ['2', '5', '000', '000'])).toBe('25000000');
  expect(entryOf(2_500_000, 'IDR').text).toBe('25000');
});
