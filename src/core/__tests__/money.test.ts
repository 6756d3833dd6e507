import * as fc from 'fast-check';

import { applyKeypadKey } from '../keypad';
import { formatAmount, formatHkd, parseAmount, sumHkd } from '../money';

test.each([
  ['87.5', 87.5],
  ['８７．５', 87.5],
  ['87。5', 87.5],
  ['$87.5', 87.5],
  ['1,200', 1200],
  ['87,5', 87.5],
  [' HK$ 1,046.50 ', 1046.5],
  ['＄１，２００', 1200],
  ['120蚊', 120],
  ['.5', 0.5],
  ['29.', 29],
  ['29.00', 29],
  ['1 200', 1200],
])('parseAmount reads %j as %d', (text, value) => {
  expect(parseAmount(text)).toEqual({ ok: true, value });
});

test.each([
  ['-5', 'negative'],
  ['$-5', 'negative'],
  ['', 'required'],
  ['abc', 'notNumber'],
  ['1e3', 'notNumber'],
  ['1,2,3', 'notNumber'],
  ['87.55', 'tooPrecise'],
  ['1.200', 'tooPrecise'],
  ['1000000', 'tooLarge'],
])('parseAmount refuses %j as %s', (text, problem) => {
  expect(parseAmount(text)).toEqual({ ok: false, problem });
});

test('a formatted amount parses back to itself', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 0, max: 9_999_999 }), (tenths) => {
      expect(parseAmount(formatHkd(tenths / 10))).toEqual({ ok: true, value: tenths / 10 });
    }),
  );
});

test('a sum has no floating-point error', () => {
  expect(sumHkd([0.1, 0.2, 31.1, 33.2])).toBe(64.6);
});

test('a negative amount has its sign before the digits', () => {
  expect(formatAmount(-1875.5)).toBe('−1,875.5');
});

test.each([
  ['1 0 2 . 5', '102.5'],
  ['. 5', '0.5'],
  ['0 0 7', '7'],
  ['1 . 2 3 .', '1.2'],
  ['1 2 delete 3', '13'],
  ['1 2 3 4 5 6', '12345'],
])('the keys %s give %s', (keys, expected) => {
  expect(keys.split(' ').reduce(applyKeypadKey, '')).toBe(expected);
});
