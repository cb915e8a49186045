import { expect, test } from 'vitest';
import { email, signInCode } from '../schemas/account';
import { name } from '../schemas/common';
import { matchesSearch, parseCount, parsePercent } from './text';

test('an address and a code are the same however they are typed', () => {
  expect(email.parse('  Ana@Example.COM ')).toBe('ana@example.com');
  expect(email.parse('ａｎａ＠example.com\u200b')).toBe('ana@example.com');
  expect(
    ['123 456', '123-456', '１２３４５６', '١٢٣٤٥٦'].map((typed) => signInCode.parse(typed)),
  ).toEqual(Array(4).fill('123456'));
});

test.each([
  'ana',
  'ana@example',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
  'Ana <a@example.com>',
])('%j is not an address', (typed) => {
  expect(email.safeParse(typed).success).toBe(false);
});

test('a name is counted in characters, and must be storable', () => {
  expect(
    ['🍜'.repeat(120), '🍜'.repeat(121), 'a\0', '\ud83c', '  '].map(
      (typed) => name.safeParse(typed).success,
    ),
  ).toEqual([true, false, false, false, false]);
});

test('a search ignores case, accents, width and the order of words', () => {
  expect(
    ['creme', ' BRÛLÉE  crème', 'ＣＲＥＭＥ', '肉', 'tea'].map((query) =>
      matchesSearch(query, 'Crème brûlée', '牛肉麵'),
    ),
  ).toEqual([true, true, true, true, false]);
});

test('a count is whole digits in any script', () => {
  expect([' 12', '１２', '١٢', '1.5', '-1', ''].map(parseCount)).toEqual([
    12,
    12,
    12,
    null,
    null,
    null,
  ]);
});

test.each([
  ['dau hu', 'Đậu hũ'],
  ['smorrebrod', 'Smørrebrød'],
  ['weisswurst', 'Weißwurst'],
  ['golabki', 'Gołąbki'],
  ["chef's", 'Chef’s'],
  ['chefs', 'Chef’s'],
  ['らーめん', 'ラーメン'],
  ['ｷﾞｮｳｻﾞ', 'ぎょうざ'],
])('searching %j finds %s', (query, dish) => {
  expect([matchesSearch(query, dish), matchesSearch(query, 'Tea')]).toEqual([true, false]);
});

test('a percentage takes either decimal mark, any script, and its sign on either side', () => {
  const typed = ['8,875', ' 12.5 %', '１０％', '%5', '١٢٫٥', '.5'];
  expect(typed.map(parsePercent)).toEqual([8.875, 12.5, 10, 5, 12.5, 0.5]);
  expect(['', '-5', '1,2,3', 'ten', '1e2'].map(parsePercent)).toEqual(Array(5).fill(null));
});
