import { getOutcome, getResult } from '@test/evaluate';
import { getBandAtTotal, getResultAtTotal, listRatesAtTotal } from '@test/scores';

import { ransonDefinition } from './definition';

describe.each(['nonBiliary', 'biliary'])('%s form', (variant) => {
  test.each([
    [2, 'Pancreatite grave improvável'],
    [3, 'Pancreatite grave provável'],
  ])('classifies a total of %d as %s', (totalPoints, expectedBand) => {
    expect(getBandAtTotal(ransonDefinition, totalPoints, { variant })).toBe(expectedBand);
  });

  test('has no reassuring band before 48 h', () => {
    const { classification } = getResult(ransonDefinition, {
      variant,
      [`${variant}Admission`]: 'age,ast',
    });

    expect(classification.band).toMatchObject({ label: 'Escore parcial', severity: 'neutral' });
  });

  test('shows severity before 48 h once three criteria are met', () => {
    const { classification } = getResult(ransonDefinition, {
      variant,
      [`${variant}Admission`]: 'age,ast,ldh',
    });

    expect(classification.band).toMatchObject({
      label: 'Escore parcial, grave provável',
      severity: 'critical',
    });
  });

  test('reports no mortality before 48 h', () => {
    const result = getResult(ransonDefinition, { variant, [`${variant}Admission`]: 'none' });

    expect(JSON.stringify(result)).not.toContain('%');
  });
});

test.each([
  [2, ['≈ 2%']],
  [3, ['15%']],
  [4, ['15%']],
  [5, ['40%']],
  [6, ['40%']],
  [7, ['≈ 100%']],
])('reports the non-biliary mortality of a total of %d', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(ransonDefinition, totalPoints)).toEqual(expectedRates);
});

test.each([
  [2, ['1,8%']],
  [3, ['11%']],
  [4, ['11%']],
  [5, ['33%']],
  [6, ['33%']],
  [7, ['≈ 100%']],
])('reports the biliary mortality of a total of %d', (totalPoints, expectedRates) => {
  expect(listRatesAtTotal(ransonDefinition, totalPoints, { variant: 'biliary' })).toEqual(
    expectedRates,
  );
});

test('completes the score when no 48 h criterion is met', () => {
  const entries = { nonBiliaryAdmission: 'age', nonBiliaryFollowUp: 'none' };

  expect(getResult(ransonDefinition, entries)).toMatchObject({
    title: 'Total',
    value: 1,
    unit: 'de 11',
  });
});

test('has ten criteria in the biliary form', () => {
  expect(getResultAtTotal(ransonDefinition, 10, { variant: 'biliary' })).toMatchObject({
    variant: 'Biliar',
    unit: 'de 10',
  });
});

test('does not carry ticks over to the other form', () => {
  expect(getOutcome(ransonDefinition, { variant: 'biliary', nonBiliaryAdmission: 'age' })).toEqual({
    status: 'incomplete',
    missingKeys: ['biliaryAdmission'],
  });
});
