import { getBandAtTotal, listRatesAtTotal } from '@test/scores';

import { hasBledDefinition } from './definition';

test.each([
  [0, 'Baixo risco'],
  [1, 'Baixo risco'],
  [2, 'Risco moderado'],
  [3, 'Alto risco'],
  [9, 'Alto risco'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(hasBledDefinition, totalPoints)).toBe(expectedBand);
});

test.each([
  [0, ['1,1%']],
  [1, ['1,0%']],
  [2, ['1,9%']],
  [3, ['3,7%']],
  [4, ['8,7%']],
  [5, ['12,5%']],
  [6, ['sem dados']],
])('reports the bleeding rate of a total of %d', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(hasBledDefinition, totalPoints)).toEqual(expectedRates);
});
