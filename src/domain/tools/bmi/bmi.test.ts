import { getEvaluation, getOutcome, getResult } from '@test/evaluate';

import { bmiDefinition } from './definition';

const ADULT = { ageGroup: 'adult', weightKg: '64', heightCm: '160' };

test('64 kg at 160 cm is overweight despite floating-point error', () => {
  expect(getResult(bmiDefinition, ADULT)).toMatchObject({
    valueText: '25,0',
    classification: { band: { label: 'Sobrepeso' } },
  });
});

test.each([
  ['adult', '73,6', 'Baixo peso'],
  ['adult', '74', 'Eutrofia'],
  ['adult', '99,6', 'Eutrofia'],
  ['adult', '100', 'Sobrepeso'],
  ['adult', '119,6', 'Sobrepeso'],
  ['adult', '120', 'Obesidade grau I'],
  ['adult', '139,6', 'Obesidade grau I'],
  ['adult', '140', 'Obesidade grau II'],
  ['adult', '159,6', 'Obesidade grau II'],
  ['adult', '160', 'Obesidade grau III'],
  ['elderly', '88', 'Baixo peso'],
  ['elderly', '88,4', 'Eutrofia'],
  ['elderly', '107,6', 'Eutrofia'],
  ['elderly', '108', 'Sobrepeso'],
])('%s, %s kg at 200 cm is %s', (ageGroup, weightKg, expected) => {
  expect(
    getResult(bmiDefinition, { ageGroup, weightKg, heightCm: '200' }).classification.band.label,
  ).toBe(expected);
});

test('converts pounds and inches', () => {
  const entries = { ...ADULT, weightKg: '150', heightCm: '65' };

  expect(
    getResult(bmiDefinition, entries, { units: { weightKg: 'lb', heightCm: 'in' } }).valueText,
  ).toBe('25,0');
});

test.each([
  ['adult', 'Eutrofia nesta altura: 47,4 a 63,7\u00A0kg'],
  ['elderly', 'Eutrofia nesta altura: 56,6 a 68,9\u00A0kg'],
])('gives the normal weights of an %s patient', (ageGroup, expected) => {
  expect(getResult(bmiDefinition, { ...ADULT, ageGroup }).summary).toBe(expected);
});

test.each([{}, { weightKg: '12', heightCm: '86' }])(
  'sends a child with the measurements %j to the growth curves',
  (entries) => {
    expect(getOutcome(bmiDefinition, { ageGroup: 'child', ...entries })).toMatchObject({
      status: 'notApplicable',
      alternative: { toolId: 'growth' },
    });
  },
);

test('lists no adult bands for a child', () => {
  expect(getEvaluation(bmiDefinition, { ageGroup: 'child' }).preview.bands).toEqual([]);
});

test('names metres as the cause of a height of 1,70', () => {
  expect(getOutcome(bmiDefinition, { ...ADULT, heightCm: '1,70' }).errors.heightCm).toContain(
    'Não use metros',
  );
});
