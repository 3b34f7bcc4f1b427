import { getResult } from '@test/evaluate';

import { mdrdDefinition } from './definition';

const WOMAN = { sex: 'female', ageYears: '60', creatinineMgDl: '1,0' };

test.each([
  ['female', '60', '1,0', '57'],
  ['male', '70', '2', '33'],
])('%s, %s years, creatinine %s gives %s', (sex, ageYears, creatinineMgDl, expected) => {
  expect(getResult(mdrdDefinition, { sex, ageYears, creatinineMgDl }).valueText).toBe(expected);
});

test('classifies the result by KDIGO', () => {
  expect(getResult(mdrdDefinition, WOMAN).classification.band.label).toBe('KDIGO G3a');
});

test('compares with the other two equations', () => {
  expect(getResult(mdrdDefinition, { ...WOMAN, weightKg: '72' }).summary).toBe(
    'CKD-EPI 2021: 64 · Cockcroft-Gault: 68',
  );
});
