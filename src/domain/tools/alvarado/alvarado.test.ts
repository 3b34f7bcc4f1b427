import { getResult } from '@test/evaluate';
import { getBandAtTotal } from '@test/scores';

import { alvaradoDefinition } from './definition';

test.each([
  [0, 'Improvável'],
  [4, 'Improvável'],
  [5, 'Possível'],
  [6, 'Possível'],
  [7, 'Provável'],
  [8, 'Provável'],
  [9, 'Muito provável'],
  [10, 'Muito provável'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(alvaradoDefinition, totalPoints)).toBe(expectedBand);
});

test.each([
  ['rightLowerQuadrantTenderness', 2],
  ['leukocytosis', 2],
  ['reboundTenderness', 1],
])('scores %s as %d', (entry, expectedPoints) => {
  expect(getResult(alvaradoDefinition, { findings: entry }).value).toBe(expectedPoints);
});
