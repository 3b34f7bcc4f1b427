import { getResult } from '@test/evaluate';
import { getBandAtTotal, getResultAtTotal, listRatesAtTotal } from '@test/scores';

import { timiDefinition } from './definition';

describe('without ST elevation', () => {
  test.each([
    [0, 'Baixo risco'],
    [2, 'Baixo risco'],
    [3, 'Risco intermediário'],
    [4, 'Risco intermediário'],
    [5, 'Alto risco'],
    [7, 'Alto risco'],
  ])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
    expect(getBandAtTotal(timiDefinition, totalPoints)).toBe(expectedBand);
  });

  test.each([
    [0, ['4,7%']],
    [1, ['4,7%']],
    [2, ['8,3%']],
    [3, ['13,2%']],
    [4, ['19,9%']],
    [5, ['26,2%']],
    [6, ['40,9%']],
    [7, ['40,9%']],
  ])('reports the event rate of a total of %d', (totalPoints, expectedRates) => {
    expect(listRatesAtTotal(timiDefinition, totalPoints)).toEqual(expectedRates);
  });
});

describe('with ST elevation', () => {
  test.each([
    [0, 'Mortalidade de 0,8%'],
    [1, 'Mortalidade de 1,6%'],
    [2, 'Mortalidade de 2,2%'],
    [3, 'Mortalidade de 4,4%'],
    [4, 'Mortalidade de 7,3%'],
    [5, 'Mortalidade de 12,4%'],
    [6, 'Mortalidade de 16,1%'],
    [7, 'Mortalidade de 23,4%'],
    [8, 'Mortalidade de 26,8%'],
    [9, 'Mortalidade de 35,9%'],
    [14, 'Mortalidade de 35,9%'],
  ])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
    expect(getBandAtTotal(timiDefinition, totalPoints, { variant: 'stemi' })).toBe(expectedBand);
  });

  test.each([
    ['systolicUnder100', 3],
    ['heartRateOver100', 2],
    ['killipAtLeast2', 2],
    ['weightUnder67', 1],
  ])('scores %s as %d', (entry, expectedPoints) => {
    expect(
      getResult(timiDefinition, { variant: 'stemi', stemiAge: 'under65', stemiCriteria: entry })
        .value,
    ).toBe(expectedPoints);
  });

  test.each([
    ['from65', 2],
    ['from75', 3],
  ])('scores the age group %s as %d', (entry, expectedPoints) => {
    expect(
      getResult(timiDefinition, { variant: 'stemi', stemiCriteria: 'none', stemiAge: entry }).value,
    ).toBe(expectedPoints);
  });

  test('names the form and its maximum', () => {
    expect(getResultAtTotal(timiDefinition, 0, { variant: 'stemi' })).toMatchObject({
      variant: 'Com supra de ST',
      unit: 'de 14',
    });
  });
});

test.each([
  ['elevatedCardiacMarkers', 1],
  ['ageAtLeast65,stDeviation', 1],
  ['ageAtLeast65', 0],
  ['ageAtLeast65,stDeviation,elevatedCardiacMarkers', 0],
])(
  'with %s, warns %d time(s) that a low total hides ischaemia',
  (nstemiCriteria, expectedCount) => {
    expect(getResult(timiDefinition, { nstemiCriteria }).notices).toHaveLength(expectedCount);
  },
);
