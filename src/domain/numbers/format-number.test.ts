import { appendUnit, formatNumber, formatTrimmed } from './format-number';

test.each([
  [7420, 0, '7.420'],
  [1234567.5, 1, '1.234.567,5'],
  [64.495, 0, '64'],
  [1.005, 2, '1,01'],
  [-0.04, 2, '−0,04'],
  [-0.004, 2, '0,00'],
  [-2.5, 0, '−3'],
])('formats %d with %d decimals as %s', (value, decimals, expected) => {
  expect(formatNumber(value, decimals)).toBe(expected);
});

test.each([
  [1.5, '1,5'],
  [100, '100'],
  [1000, '1.000'],
  [0.105, '0,105'],
])('trims %d to %s', (value, expected) => {
  expect(formatTrimmed(value)).toBe(expected);
});

test('joins a number to its unit with a no-break space', () => {
  expect(appendUnit('70', 'kg')).toBe('70\u00A0kg');
});
