import { getResult } from '@test/evaluate';
import { getBandAtTotal, listRatesAtTotal } from '@test/scores';

import { heartDefinition } from './definition';

test.each([
  [0, 'Baixo risco'],
  [3, 'Baixo risco'],
  [4, 'Risco moderado'],
  [6, 'Risco moderado'],
  [7, 'Alto risco'],
  [10, 'Alto risco'],
])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
  expect(getBandAtTotal(heartDefinition, totalPoints)).toBe(expectedBand);
});

test.each([
  [3, ['1,7%']],
  [4, ['16,6%']],
  [7, ['50,1%']],
])('reports the event rate of a total of %d', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(heartDefinition, totalPoints)).toEqual(expectedRates);
});

test('gives known atherosclerotic disease the two risk factor points', () => {
  const entries = { history: '0', ecg: '0', age: '0', troponin: '0' };

  expect(
    getResult(heartDefinition, { ...entries, riskFactors: 'atheroscleroticDisease' }).value,
  ).toBe(2);
});

test.each([
  [{ troponin: '1' }, 1],
  [{ ecg: '2' }, 1],
  [{ ecg: '1' }, 0],
  [{ ecg: '2', troponin: '2' }, 0],
])('with only %j, warns %d time(s) that a low total hides ischaemia', (entries, expectedCount) => {
  const zeroEntries = { history: '0', ecg: '0', age: '0', riskFactors: '0', troponin: '0' };

  expect(getResult(heartDefinition, { ...zeroEntries, ...entries }).notices).toHaveLength(
    expectedCount,
  );
});
