import { getOutcome } from '@test/evaluate';
import { getBandAtTotal, getResultAtTotal } from '@test/scores';

import { cha2ds2VascDefinition } from './definition';

test.each([
  ['male', 0, 'Baixo risco'],
  ['male', 1, 'Considerar anticoagulação'],
  ['male', 2, 'Anticoagulação recomendada'],
  ['female', 1, 'Baixo risco'],
  ['female', 2, 'Considerar anticoagulação'],
  ['female', 3, 'Anticoagulação recomendada'],
])('classifies a %s patient with a total of %d as %s', (sex, totalPoints, expectedBand) => {
  expect(getBandAtTotal(cha2ds2VascDefinition, totalPoints, { sex })).toBe(expectedBand);
});

test.each([
  ['male', 0, 'AVC isquêmico 0,2% ao ano · CHA₂DS₂-VA 0'],
  ['female', 4, 'AVC isquêmico 4,8% ao ano · CHA₂DS₂-VA 3'],
  ['male', 8, 'AVC isquêmico 10,8% ao ano · CHA₂DS₂-VA 8'],
  ['female', 9, 'AVC isquêmico 12,2% ao ano · CHA₂DS₂-VA 8'],
])('summarizes a %s patient with a total of %d', (sex, totalPoints, expectedSummary) => {
  expect(getResultAtTotal(cha2ds2VascDefinition, totalPoints, { sex }).summary).toBe(
    expectedSummary,
  );
});

test('has no total while the history is unanswered', () => {
  expect(getOutcome(cha2ds2VascDefinition, { sex: 'male', age: 'under65' })).toEqual({
    status: 'incomplete',
    missingKeys: ['history'],
  });
});
