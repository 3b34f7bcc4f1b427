import { getBandAtTotal, listRatesAtTotal } from '@test/scores';

import { curb65Definition } from './definition';

test.each([
  [0, 'Baixo risco'],
  [1, 'Baixo risco'],
  [2, 'Risco intermediário'],
  [3, 'Alto risco'],
  [5, 'Alto risco'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(curb65Definition, totalPoints)).toBe(expectedBand);
});

test.each([
  [0, ['1,5%', '0,6%']],
  [1, ['1,5%', '2,7%']],
  [2, ['9,2%', '6,8%']],
  [3, ['22%', '14,0%']],
  [4, ['22%', '27,8%']],
  [5, ['22%', '27,8%']],
])('reports the mortality of a total of %d in both cohorts', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(curb65Definition, totalPoints)).toEqual(expectedRates);
});
