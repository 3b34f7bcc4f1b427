import fc from 'fast-check';

import { formatNumber } from './format-number';
import { canBecomeValid, parseNumber } from './parse-number';

const SAMPLING = { seed: 1972, numRuns: 1000 };

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  [' 1,5 ', 1.5],
  [',5', 0.5],
  ['2,', 2],
  ['-3', -3],
  ['−3,25', -3.25],
  ['+4', 4],
  ['007', 7],
  ['1.500', 1.5],
])('reads %j as %d', (text, expected) => {
  expect(parseNumber(text, { hasThousands: false })).toBe(expected);
});

test.each([
  ['1.500', 1500],
  ['1 500', 1500],
  ['12.500,5', 12500.5],
  ['1.250.000', 1250000],
  ['0.500', 0.5],
  ['1.5', 1.5],
  ['1,500', 1.5],
])('reads %j as %d in a field that reaches thousands', (text, expected) => {
  expect(parseNumber(text, { hasThousands: true })).toBe(expected);
});

test.each([
  '',
  '-',
  ',',
  '1,2,3',
  '1..5',
  '1 5',
  '12a',
  '1e3',
  '0x10',
  'Infinity',
  '70 kg',
  '1-2',
  '9'.repeat(400),
])('refuses %j', (text) => {
  expect(parseNumber(text, { hasThousands: true })).toBeNull();
});

test('reads back any formatted number', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (hundredths) => {
      expect(parseNumber(formatNumber(hundredths / 100, 2), { hasThousands: true })).toBe(
        hundredths / 100,
      );
    }),
    SAMPLING,
  );
});

test('reads a decimal comma and a decimal point alike', () => {
  fc.assert(
    fc.property(fc.nat(999), fc.nat(9999), (integerPart, fractionPart) => {
      expect(parseNumber(`${integerPart},${fractionPart}`, { hasThousands: false })).toBe(
        Number(`${integerPart}.${fractionPart}`),
      );
    }),
    SAMPLING,
  );
});

test('never drops a letter to make a number', () => {
  fc.assert(
    fc.property(
      fc.nat(999),
      fc.stringMatching(/^[a-zA-Z]$/),
      fc.nat(999),
      (prefix, letter, suffix) => {
        expect(parseNumber(`${prefix}${letter}${suffix}`, { hasThousands: true })).toBeNull();
      },
    ),
    SAMPLING,
  );
});

test.each([
  ['6', 18, 120, true],
  ['12', 18, 120, true],
  ['13', 18, 120, false],
  ['6,', 18, 120, false],
  ['121', 18, 120, false],
  ['0', 0.1, 20, true],
  ['0,', 0.1, 20, true],
  ['0,0', 0.1, 20, false],
  ['50', 0.1, 20, false],
  ['−', -30, 30, true],
  ['−', 0, 30, false],
])('whether %j can still reach %d to %d is %s', (text, min, max, expected) => {
  expect(canBecomeValid(text, { min, max, isInteger: false, hasThousands: false })).toBe(expected);
});
