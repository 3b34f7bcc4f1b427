import { getBandAtTotal, getResultAtTotal } from '@test/scores';

import { qsofaDefinition } from './definition';

test.each([
  [0, 'Não exclui sepse'],
  [1, 'Não exclui sepse'],
  [2, 'Alto risco'],
  [3, 'Alto risco'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(qsofaDefinition, totalPoints)).toBe(expectedBand);
});

test('does not colour a low total as normal', () => {
  expect(getResultAtTotal(qsofaDefinition, 0).classification.band.severity).toBe('neutral');
});
