import { getResult } from '@test/evaluate';
import { getBandAtTotal, getResultAtTotal, listRatesAtTotal } from '@test/scores';

import { wellsPeDefinition } from './definition';

test.each([
  [0, 'Probabilidade baixa'],
  [1.5, 'Probabilidade baixa'],
  [2, 'Probabilidade moderada'],
  [6, 'Probabilidade moderada'],
  [6.5, 'Probabilidade alta'],
  [12.5, 'Probabilidade alta'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(wellsPeDefinition, totalPoints)).toBe(expectedBand);
});

test.each([
  [4, 'TEP improvável'],
  [4.5, 'TEP provável'],
])('reads a total of %d as %s in the two-level model', (totalPoints, expectedText) => {
  expect(getResultAtTotal(wellsPeDefinition, totalPoints).summary).toContain(expectedText);
});

test.each([
  [1.5, ['1,3%', '12,1%']],
  [4, ['16,2%', '12,1%']],
  [4.5, ['16,2%', '37,1%']],
  [6.5, ['37,5%', '37,1%']],
])('reports the prevalence at a total of %d in both models', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(wellsPeDefinition, totalPoints)).toEqual(expectedRates);
});

test.each([
  ['dvtSigns', 3],
  ['peMostLikely', 3],
  ['heartRateOver100', 1.5],
  ['immobilizationOrSurgery', 1.5],
  ['previousDvtOrPe', 1.5],
  ['hemoptysis', 1],
  ['malignancy', 1],
])('scores %s as %d', (entry, expectedPoints) => {
  expect(getResult(wellsPeDefinition, { criteria: entry }).value).toBe(expectedPoints);
});

test('keeps half points in the displayed total', () => {
  expect(getResultAtTotal(wellsPeDefinition, 4.5)).toMatchObject({
    valueText: '4,5',
    unit: 'de 12,5',
  });
});
