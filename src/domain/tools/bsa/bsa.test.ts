import { getOutcome, getResult } from '@test/evaluate';

import { bsaDefinition } from './definition';

test.each([
  ['80', '180', '2,00'],
  ['70', '170', '1,82'],
  ['3,2', '50', '0,21'],
])('%s kg and %s cm give %s m²', (weightKg, heightCm, expected) => {
  expect(getResult(bsaDefinition, { weightKg, heightCm }).valueText).toBe(expected);
});

test.each([
  ['80', '180'],
  ['0,6', '30'],
])('has no warning for %s kg and %s cm', (weightKg, heightCm) => {
  expect(getResult(bsaDefinition, { weightKg, heightCm }).notices).toEqual([]);
});

test('warns when weight and height are implausible together', () => {
  expect(getResult(bsaDefinition, { weightKg: '7', heightCm: '170' }).notices).toMatchObject([
    { severity: 'warning' },
  ]);
});

test('names grams as the cause of a weight of 3200', () => {
  expect(getOutcome(bsaDefinition, { weightKg: '3200' }).errors.weightKg).toContain(
    'Não use gramas',
  );
});
