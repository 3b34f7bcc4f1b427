import { findDetailRow, getOutcome, getResult } from '@test/evaluate';

import { ckdEpiDefinition } from './definition';

const WOMAN = { sex: 'female', ageYears: '60', creatinineMgDl: '1,0' };

test.each([
  ['female', '60', '1,5', '40'],
  ['female', '60', '1.5', '40'],
  ['female', '30', '0,5', '129'],
  ['male', '50', '0,7', '112'],
  ['male', '70', '2', '35'],
])('%s, %s years, creatinine %s gives %s', (sex, ageYears, creatinineMgDl, expected) => {
  expect(getResult(ckdEpiDefinition, { sex, ageYears, creatinineMgDl }).valueText).toBe(expected);
});

test('rounds 64.495 once, to 64', () => {
  expect(getResult(ckdEpiDefinition, WOMAN).valueText).toBe('64');
});

test('88,4 µmol/L gives 64', () => {
  const entries = { ...WOMAN, creatinineMgDl: '88,4' };

  expect(
    getResult(ckdEpiDefinition, entries, { units: { creatinineMgDl: 'µmol/L' } }).valueText,
  ).toBe('64');
});

test('classifies the result by KDIGO', () => {
  expect(getResult(ckdEpiDefinition, WOMAN).classification.band.label).toBe('KDIGO G2');
});

test('compares with MDRD alone without a weight', () => {
  expect(getResult(ckdEpiDefinition, WOMAN).summary).toBe('MDRD: 57');
});

test('gives MDRD its own KDIGO category', () => {
  expect(findDetailRow(getResult(ckdEpiDefinition, WOMAN), 'MDRD').status.label).toBe('G3a');
});

test('compares with Cockcroft-Gault too given a weight', () => {
  expect(getResult(ckdEpiDefinition, { ...WOMAN, weightKg: '72' }).summary).toBe(
    'MDRD: 57 · Cockcroft-Gault: 68',
  );
});

test.each([
  ['ageYears', '17', 'A equação só vale para adultos.'],
  ['creatinineMgDl', '50', '0,1 a 20'],
])('refuses %s of %s', (key, entry, expected) => {
  expect(getOutcome(ckdEpiDefinition, { ...WOMAN, [key]: entry }).errors[key]).toContain(expected);
});
