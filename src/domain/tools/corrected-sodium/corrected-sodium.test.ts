import { getResult } from '@test/evaluate';

import { correctedSodiumDefinition } from './definition';

function getSodium(sodiumMeqL, glucoseMgDl, options?) {
  return getResult(correctedSodiumDefinition, { sodiumMeqL, glucoseMgDl }, options);
}

test('gives Katz as the result, with Hillier beside it', () => {
  expect(getSodium('126', '600')).toMatchObject({
    valueText: '134',
    summary: 'Hillier, fator 2,4: 138\u00A0mEq/L',
  });
});

test('says when the methods disagree on the band', () => {
  expect(getSodium('126', '600').notices[0].text).toBe(
    'Os métodos divergem quanto à faixa: “Hiponatremia” por Katz e “Normal” por Hillier.',
  );
});

test('has no notice when the methods agree', () => {
  expect(getSodium('136', '300').notices).toEqual([]);
});

test('does not lower the sodium when glucose is under 100 mg/dL', () => {
  expect(getSodium('135', '40').valueText).toBe('135');
});

test('converts glucose in mmol/L', () => {
  expect(getSodium('126', '33,3', { units: { glucoseMgDl: 'mmol/L' } }).valueText).toBe('134');
});

test.each([
  ['134', 'Hiponatremia'],
  ['135', 'Normal'],
  ['145', 'Normal'],
  ['146', 'Hipernatremia'],
])('%s mEq/L is %s', (sodiumMeqL, expected) => {
  expect(getSodium(sodiumMeqL, '100').classification.band.label).toBe(expected);
});
