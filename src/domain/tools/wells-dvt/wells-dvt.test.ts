import { getResult } from '@test/evaluate';
import { getBandAtTotal, getResultAtTotal, listRatesAtTotal } from '@test/scores';

import { wellsDvtDefinition } from './definition';

test.each([
  [-2, 'Probabilidade baixa'],
  [0, 'Probabilidade baixa'],
  [1, 'Probabilidade moderada'],
  [2, 'Probabilidade moderada'],
  [3, 'Probabilidade alta'],
  [9, 'Probabilidade alta'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(wellsDvtDefinition, totalPoints)).toBe(expectedBand);
});

test.each([
  [1, 'TVP improvável'],
  [2, 'TVP provável'],
])('reads a total of %d as %s in the two-level model', (totalPoints, expectedText) => {
  expect(getResultAtTotal(wellsDvtDefinition, totalPoints).summary).toContain(expectedText);
});

test.each([
  [0, ['5%']],
  [1, ['17%']],
  [3, ['53%']],
])('reports the prevalence at a total of %d', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(wellsDvtDefinition, totalPoints)).toEqual(expectedRates);
});

test('subtracts two points for an alternative diagnosis', () => {
  expect(getResult(wellsDvtDefinition, { criteria: 'alternativeDiagnosisLikely' })).toMatchObject({
    value: -2,
    valueText: '−2',
  });
});
