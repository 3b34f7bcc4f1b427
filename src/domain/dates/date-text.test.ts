import { applyDateMask, applyTimeMask, parseDate, parseTime } from './date-text';

test.each(['10/03/2025', '10032025', '10/3/2025', '10-03-2025', ' 10.03.2025 '])(
  'reads %j as a local calendar date',
  (text) => {
    expect(parseDate(text)).toEqual(new Date(2025, 2, 10));
  },
);

test.each([
  ['31/02/2025', 'nonexistent'],
  ['29/02/2025', 'nonexistent'],
  ['10/13/2025', 'nonexistent'],
  ['10/03/25', 'unfinished'],
  ['2025-03-10', 'malformed'],
  ['ontem', 'malformed'],
])('refuses the date %j as %s', (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each([
  ['07:41', 461],
  ['7h41', 461],
  ['0741', 461],
  ['24:00', 'nonexistent'],
  ['07:4', 'unfinished'],
])('reads the time %j as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each([
  ['10', '10'],
  ['100', '10/0'],
  ['10/032', '10/03/2'],
  ['10/0/2025', '10/0/2025'],
  ['10a', '10a'],
])('masks the date %j as %j', (text, expected) => {
  expect(applyDateMask(text)).toBe(expected);
});

test('masks a time from its third digit', () => {
  expect(applyTimeMask('074')).toBe('07:4');
});
