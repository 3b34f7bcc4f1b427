import { findDetailRow, getResult } from '@test/evaluate';

import { cockcroftGaultDefinition } from './definition';
import { calculateDosingWeights } from './dosing-weights';

/** This man's clearance in mL/min equals his weight in kg. */
const MAN = { sex: 'male', ageYears: '68', creatinineMgDl: '1', weightKg: '100' };

function getClearance(entries, options?) {
  return getResult(cockcroftGaultDefinition, { ...MAN, ...entries }, options);
}

test.each([
  ['male', '100'],
  ['female', '85'],
])('applies the %s factor', (sex, expected) => {
  expect(getClearance({ sex }).valueText).toBe(expected);
});

test('converts a weight in pounds', () => {
  expect(getClearance({ weightKg: '154' }, { units: { weightKg: 'lb' } }).valueText).toBe('70');
});

test('has no KDIGO category', () => {
  expect(getClearance({}).classification).toBeUndefined();
});

test('compares with the other two equations', () => {
  expect(getClearance({}).summary).toBe('CKD-EPI 2021: 82 · MDRD: 74');
});

test('keeps the actual weight as the result when a height is given', () => {
  expect(getClearance({ heightCm: '177,8' })).toMatchObject({
    valueText: '100',
    variant: 'Peso real',
  });
});

test.each([
  ['male', 'Peso ideal', '73\u00A0kg', '73'],
  ['male', 'Peso ajustado', '83,8\u00A0kg', '84'],
  ['female', 'Peso ideal', '68,5\u00A0kg', '58'],
])('%s at 70 inches: %s is %s and gives %s', (sex, label, caption, valueText) => {
  expect(findDetailRow(getClearance({ sex, heightCm: '177,8' }), label)).toMatchObject({
    caption,
    valueText,
  });
});

test('has no adjusted weight under the ideal weight', () => {
  expect(
    findDetailRow(getClearance({ weightKg: '70', heightCm: '177,8' }), 'Peso ajustado'),
  ).toBeUndefined();
});

test.each([
  ['119,6', 0],
  ['120', 1],
])('%s kg at 200 cm raises %d obesity warnings', (weightKg, expectedCount) => {
  expect(getClearance({ weightKg, heightCm: '200' }).notices).toHaveLength(expectedCount);
});

test.each([
  [36, 140, 'actual'],
  [36.3, 140, 'ideal'],
  [50, 160, 'actual'],
  [63.7, 160, 'ideal'],
  [64, 160, 'adjusted'],
])(
  'the usual weight of a woman of %d kg and %d cm is the %s one',
  (weightKg, heightCm, expected) => {
    expect(calculateDosingWeights('female', { weightKg, heightCm }).usualBasis).toBe(expected);
  },
);

test.each([
  ['100', 'Pelo peso ideal: 73 · ajustado: 84\u00A0mL/min'],
  ['70', 'Pelo peso ideal: 73\u00A0mL/min'],
])('at %s kg, summarizes the other weights as clearances', (weightKg, expectedSummary) => {
  expect(getClearance({ weightKg, heightCm: '177,8' }).summary).toBe(expectedSummary);
});
